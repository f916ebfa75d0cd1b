import { PRICE_TO_AGREE, formatMoney, formatQuantity, perUnit } from '../amounts';
import { quantityProblem } from '../input/amount';
import { INPUT_PROBLEMS } from '../input/problems';
import type { Bilingual, Language } from '../language';
import type { Pack, SellingUnit, Unit } from './terms';

export const MAX_PRICE_TIERS = 4;
/** A price that is "más IVA" times this is what the buyer pays. */
export const VAT_FACTOR = 1.16;

/** A volume price: what each unit costs to whoever takes `from` or more. */
export interface PriceTier {
    from: number;
    price: number;
}

export interface Pricing {
    price: number | null;
    unit: Unit;
    pack?: Pack | null;
    plusVat?: boolean;
    priceTiers?: readonly PriceTier[];
}

/** What a listing's price, stock and sales count. */
export const soldBy = ({ unit, pack }: Pick<Pricing, 'unit' | 'pack'>): SellingUnit => pack ?? unit;

/** The last tier that a quantity reaches. */
export const tierFor = ({ priceTiers = [] }: Pick<Pricing, 'priceTiers'>, quantity: number) =>
    priceTiers.filter(({ from }) => from <= quantity).pop();

/** What each unit costs at that quantity. */
export const priceFor = (pricing: Pick<Pricing, 'price' | 'priceTiers'>, quantity: number) =>
    tierFor(pricing, quantity)?.price ?? pricing.price;

const TIER_PROBLEMS = {
    noBasePrice: {
        es: 'Los precios de mayoreo necesitan un precio normal. Ponlo, o quítalos.',
        en: 'Volume prices need a regular price. Enter one, or remove them.',
    },
    notRising: {
        es: 'Cada cantidad de mayoreo debe ser mayor que la anterior.',
        en: 'Each volume quantity must be larger than the one before.',
    },
    notFalling: (above: number) => ({
        es: `El precio de mayoreo debe ser menor que ${formatMoney(above)}.`,
        en: `The volume price must be under ${formatMoney(above)}.`,
    }),
};

export interface TierProblem {
    index: number;
    field: keyof PriceTier;
    text: Bilingual;
}

/** The first thing wrong with the volume prices: quantities must rise, and prices fall from the base price. */
export function tierProblem({ price, unit, priceTiers = [] }: Pricing): TierProblem | undefined {
    for (const [index, tier] of priceTiers.entries()) {
        if (price === null) return { index, field: 'price', text: TIER_PROBLEMS.noBasePrice };
        const before = priceTiers[index - 1] ?? { from: 0, price };
        const problem = quantityProblem(tier.from, unit);
        if (problem) return { index, field: 'from', text: INPUT_PROBLEMS[problem] };
        if (tier.from <= before.from) return { index, field: 'from', text: TIER_PROBLEMS.notRising };
        if (tier.price >= before.price) return { index, field: 'price', text: TIER_PROBLEMS.notFalling(before.price) };
    }
    return undefined;
}

const PLUS_VAT: Bilingual = { es: 'más IVA', en: 'plus VAT' };
const FROM: Bilingual = { es: 'desde', en: 'from' };

export const vatSuffix = ({ plusVat }: Pick<Pricing, 'plusVat'>, language: Language) =>
    plusVat ? ` ${PLUS_VAT[language]}` : '';

/** What follows a price: "por gruesa más IVA". */
export const priceSuffix = (pricing: Pricing, language: Language) =>
    perUnit(soldBy(pricing), language) + vatSuffix(pricing, language);

/** "$80 por gruesa más IVA", or "A convenir" */
export function formatListingPrice(pricing: Pricing, language: Language, options?: { exact: boolean }): string {
    if (pricing.price === null) return PRICE_TO_AGREE[language];
    return `${formatMoney(pricing.price, options)} ${priceSuffix(pricing, language)}`;
}

/** "desde 50 metros" */
export const formatTierStart = (tier: PriceTier, unit: SellingUnit, language: Language) =>
    `${FROM[language]} ${formatQuantity(tier.from, unit, language)}`;

/** "$75 desde 50 metros" */
export const formatTier = (tier: PriceTier, unit: SellingUnit, language: Language) =>
    `${formatMoney(tier.price)} ${formatTierStart(tier, unit, language)}`;
