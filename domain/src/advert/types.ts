import type { PriceBasis } from '../amounts';
import type { Attributes, Category, Condition, Kind, Unit } from '../listing';
import type { StateCode } from '../states';

/** The listing fields that a message stated. What it left unclear is absent. */
export interface AdvertDraft {
    kind?: Kind;
    category?: Category;
    subcategory?: string;
    title?: string;
    description?: string;
    price?: number;
    unit?: Unit;
    quantity?: number;
    condition?: Condition;
    state?: StateCode;
    attributes?: Attributes;
}

export interface PriceChoice {
    price: number;
    unit?: Unit;
}

/** A price that only the poster can settle. `choices` are the answers to offer, and may be none. */
export type PriceQuestion =
    /** "$120 la docena". The one choice is the price per unit, when that is exact to the centavo. */
    | { reason: 'basis'; amount: number; basis: PriceBasis; choices: PriceChoice[] }
    /** "15.000": the choices are its readings. */
    | { reason: 'ambiguous'; choices: PriceChoice[] }
    /** "Mayoreo $80, menudeo $95", a range, "desde $80", or one amount that may not be the price. */
    | { reason: 'several'; choices: PriceChoice[] };

/** One line of a price list, with its own question if it raises one. */
export type AdvertProduct = AdvertDraft & { priceQuestion?: PriceQuestion };

export interface Advert {
    draft: AdvertDraft;
    priceQuestion?: PriceQuestion;
    /** Present when the message is a price list. `draft` then has no price. */
    products?: AdvertProduct[];
}
