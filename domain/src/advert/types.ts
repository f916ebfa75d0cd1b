import type { PriceBasis } from '../amounts';
import type { Attributes, Category, Condition, Kind, Pack, PriceTier, Unit } from '../listing';
import type { StateCode } from '../states';

/** The listing fields that a message stated. What it left unclear is absent. */
export interface AdvertDraft {
    kind?: Kind;
    category?: Category;
    subcategory?: string;
    title?: string;
    description?: string;
    price?: number;
    priceTiers?: PriceTier[];
    plusVat?: boolean;
    unit?: Unit;
    pack?: Pack;
    quantity?: number;
    condition?: Condition;
    state?: StateCode;
    municipality?: string;
    attributes?: Attributes;
}

/** An answer is the fields that choosing it sets. */
export type UnitChoice = { unit: Unit } & Pick<AdvertDraft, 'pack'>;
export type PriceChoice = { price: number } & Partial<UnitChoice>;
export type StockChoice = { quantity: number } & Partial<UnitChoice>;
export type ConditionChoice = { condition: 'new' | 'used' };
export type PlaceChoice = { state: StateCode; municipality?: string };

/** A price that only the poster can settle. `choices` are the answers to offer, and may be none. */
export type PriceQuestion =
    /** "$120 el ciento". The choices are the price per unit, when that is exact to the centavo, or for the lot. */
    | { reason: 'basis'; amount: number; basis: PriceBasis; choices: PriceChoice[] }
    /** "15.000": the choices are its readings. */
    | { reason: 'ambiguous'; choices: PriceChoice[] }
    /** A range, "desde $80", several amounts, or one amount that may not be the price. */
    | { reason: 'several'; choices: PriceChoice[] };

/** What the poster must be asked. A field that is asked about is absent from the draft. */
export interface AdvertQuestions {
    priceQuestion?: PriceQuestion;
    /** "Felpa $120": by the kilo or by the meter? `basis` is a unit that was named, but that no listing has: "el par". */
    unitQuestion?: { basis?: PriceBasis; choices: UnitChoice[] };
    /** "300 m azul, 200 m negro": are there 500 meters? */
    stockQuestion?: { choices: StockChoice[] };
    /** A machine is offered, and the message says neither new nor used, or says both. */
    conditionQuestion?: { choices: ConditionChoice[] };
    /** A place is named, but may not be where the goods are. */
    placeQuestion?: { choices: PlaceChoice[] };
}

/** One line of a price list, with its own questions. */
export type AdvertProduct = AdvertDraft & AdvertQuestions;

export interface Advert extends AdvertQuestions {
    draft: AdvertDraft;
    /** Present when the message is a price list. `draft` then has no price. */
    products?: AdvertProduct[];
}

/** What a bare title says about its goods. */
export type TitleReading = Pick<AdvertDraft, 'category' | 'subcategory' | 'condition' | 'attributes'>;
