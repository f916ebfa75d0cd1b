import Big from 'big.js';
import { PRICE_PLACES } from '../amounts';
import type { Bilingual, Language } from '../language';
import { type Pricing, VAT_FACTOR, formatListingPrice, priceFor, soldBy } from '../listing/pricing';
import { PACKS, type SellingUnit } from '../listing/terms';

export const QUOTE_NOTE_MAX = 300;
export const QUOTE_DAYS_MAX = 365;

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

type Requested = Pricing & { quantityLeft: number | null };

/** What an offer asks for the quantity that a request wants, when the two count the same unit. */
export const offerPriceFor = (offer: Pricing, request: Requested) =>
    priceFor(offer, soldBy(offer) === soldBy(request) ? (request.quantityLeft ?? 0) : 0);

export type QuoteOrder = 'price' | 'days';

interface Answer {
    unit: SellingUnit;
    quote?: QuoteTerms;
}

export interface ComparedQuote<Of extends Answer> {
    answer: Of;
    quote: NonNullable<Of['quote']>;
    /** A price in another unit than the request's has no total, and is not ranked. */
    sameUnit: boolean;
    /** For the whole quantity, with VAT. */
    total: number | null;
    isCheapest: boolean;
    isFastest: boolean;
}

/** Whether a value is the least of several that differ. What was not stated is infinite. */
function leastAmong(values: number[]) {
    const stated = values.filter(Number.isFinite);
    const least = Math.min(...stated);
    return (value: number) => value === least && stated.some((other) => other > least);
}

/** Ranks a request's quotes by what the buyer would pay, so a price "más IVA" counts with its VAT. */
export function compareQuotes<Of extends Answer>(request: Requested, answers: Of[], order: QuoteOrder) {
    const rows = answers.flatMap((answer) => {
        const { quote } = answer;
        if (!quote) return [];
        const sameUnit = answer.unit === soldBy(request);
        const paid = sameUnit && quote.price !== null ? Big(quote.price).times(quote.plusVat ? VAT_FACTOR : 1) : null;
        const total =
            paid && request.quantityLeft ? paid.times(request.quantityLeft).round(PRICE_PLACES).toNumber() : null;
        return { answer, quote, sameUnit, total, price: paid?.toNumber() ?? Infinity, days: quote.days ?? Infinity };
    });
    const isCheapest = leastAmong(rows.map(({ price }) => price));
    const isFastest = leastAmong(rows.map(({ days }) => days));
    const tieBreak = order === 'price' ? 'days' : 'price';
    return rows
        .sort((one, other) => one[order] - other[order] || one[tieBreak] - other[tieBreak] || 0)
        .map(({ price, days, ...row }): ComparedQuote<Of> => ({
            ...row,
            isCheapest: isCheapest(price),
            isFastest: isFastest(days),
        }));
}
