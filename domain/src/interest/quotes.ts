import type { Bilingual, Language } from '../language';
import { type Pricing, formatListingPrice } from '../listing/pricing';
import { PACKS, type SellingUnit } from '../listing/terms';

export const QUOTE_NOTE_MAX = 300;
export const QUOTE_DAYS_MAX = 365;
const VAT_RATE = 0.16;

/** A supplier's answer to a request. */
export interface QuoteTerms {
    /** Null only when it comes from an offer whose price is "a convenir". */
    price: number | null;
    plusVat?: boolean;
    /** Until delivery. */
    days?: number;
    note?: string;
}

const isPack = (unit: SellingUnit): unit is NonNullable<Pricing['pack']> => PACKS.some((pack) => pack === unit);

/** "$85 por pieza más IVA" */
export const formatQuotePrice = ({ price, plusVat }: QuoteTerms, unit: SellingUnit, language: Language) =>
    formatListingPrice({ price, plusVat, ...(isPack(unit) ? { unit: 'piece', pack: unit } : { unit }) }, language);

const SAME_DAY: Bilingual = { es: 'Hoy mismo', en: 'Same day' };

export function formatDays(days: number, language: Language): string {
    if (days === 0) return SAME_DAY[language];
    return `${days} ${language === 'es' ? 'día' : 'day'}${days === 1 ? '' : 's'}`;
}

/** What the buyer would pay for one unit, so that prices with and without "más IVA" compare fairly. */
export const priceWithVat = ({ price, plusVat }: QuoteTerms) =>
    price !== null && plusVat ? Math.round(price * (1 + VAT_RATE) * 100) / 100 : price;
