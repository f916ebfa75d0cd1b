import { formatQuantity } from '../amounts';
import type { Bilingual, Language } from '../language';
import { ATTRIBUTES, type Attribute, type AttributeValue, type Attributes, formatAttribute } from './attributes';
import { colorName, joinColors, splitColors } from './colors';
import { type Pricing, formatListingPrice, formatTier, soldBy } from './pricing';
import type { Kind } from './terms';

export interface TradeTerms extends Pricing {
    kind?: Kind;
    sku?: string | null;
    neededBy?: string | null;
    attributes?: Attributes;
}

export const TERM_LABELS = {
    priceTiers: { es: 'Mayoreo', en: 'Volume prices' },
    colors: { es: 'Colores', en: 'Colors' },
    sku: { es: 'Clave', en: 'Code' },
    budget: { es: 'Presupuesto', en: 'Budget' },
    neededBy: { es: 'Para el', en: 'Needed by' },
} as const satisfies Record<string, Bilingual>;

const MONTHS: Bilingual = {
    es: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
    en: 'January February March April May June July August September October November December',
};

/** "Para el 15 de enero", from YYYY-MM-DD. A day has no time zone, so no `Date` is made of it. */
export function formatNeededBy(day: string, language: Language): string {
    const [, month = 0, date] = day.split('-').map(Number);
    const monthName = MONTHS[language].split(' ')[month - 1];
    return `${TERM_LABELS.neededBy[language]} ${language === 'es' ? `${date} de ${monthName}` : `${monthName} ${date}`}`;
}

/** An attribute's value as people read it. A minimum order counts what the listing is sold by. */
export const formatListingAttribute = (
    listing: Pricing,
    attribute: Attribute,
    value: AttributeValue,
    language: Language,
) =>
    attribute.key === 'minimumOrder'
        ? formatQuantity(Number(value), soldBy(listing), language)
        : formatAttribute(attribute, value, language);

/** A line for each term that a listing states beyond its price, as texts and pages show them. */
export function tradeTermLines(listing: TradeTerms, language: Language): string[] {
    const { priceTiers = [], attributes = {}, sku, neededBy } = listing;
    const colors = splitColors(String(attributes.color ?? '')).map((name) => colorName(name, language));
    const parts = ATTRIBUTES.filter(({ key }) => key === 'partNumber' || key === 'fits');
    const terms: [Bilingual, unknown][] = [
        [TERM_LABELS.priceTiers, priceTiers.map((tier) => formatTier(tier, soldBy(listing), language)).join('; ')],
        [TERM_LABELS.colors, colors.length > 1 && joinColors(colors)],
        ...parts.map(({ key, label }): [Bilingual, unknown] => [label, attributes[key]]),
        [TERM_LABELS.sku, sku],
    ];
    const lines = terms.filter(([, value]) => value).map(([label, value]) => `${label[language]}: ${value}`);
    return neededBy ? [...lines, formatNeededBy(neededBy, language)] : lines;
}

/** A listing's price where nothing else says that a request's is a budget: "Presupuesto: $80 por metro". */
export function formatAskedPrice(listing: TradeTerms, language: Language): string {
    const price = formatListingPrice(listing, language);
    return listing.kind === 'request' ? `${TERM_LABELS.budget[language]}: ${price}` : price;
}

/** A listing as a chat message names it: the title and price, then its terms. */
export const listingText = (listing: TradeTerms & { title: string }, language: Language) =>
    [`${listing.title} (${formatAskedPrice(listing, language)})`, ...tradeTermLines(listing, language)].join('\n');
