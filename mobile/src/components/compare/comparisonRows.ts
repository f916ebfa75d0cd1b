import type { Attribute, Language, Listing } from '@mercado-textil/domain';
import { formatQuantity } from '@mercado-textil/domain/amounts';
import { ATTRIBUTES } from '@mercado-textil/domain/listing/attributes';
import { formatTier, soldBy } from '@mercado-textil/domain/listing/pricing';
import { CONDITION_NAMES } from '@mercado-textil/domain/listing/terms';
import { TERM_LABELS, formatListingAttribute, formatNeededBy } from '@mercado-textil/domain/listing/tradeTerms';
import { stateName } from '@mercado-textil/domain/states';
import type { favorites } from '../../i18n/es/favorites';

type Words = (typeof favorites)['compare'];

interface ComparisonRow {
    label: string;
    /** One for each listing, empty where it does not say. */
    values: string[];
}

function attributeText(listing: Listing, attribute: Attribute, words: Words, language: Language): string {
    const value = listing.attributes[attribute.key];
    if (value === undefined || value === false) return '';
    if (value === true) return words.yes;
    return formatListingAttribute(listing, attribute, value, language);
}

/** The facts that at least one of the listings states. */
export function comparisonRows(
    listings: Listing[],
    notes: Record<string, string>,
    words: Words,
    language: Language,
): ComparisonRow[] {
    const row = (label: string, read: (listing: Listing) => string | false | 0 | null | undefined) => ({
        label,
        values: listings.map((listing) => read(listing) || ''),
    });
    return [
        row(TERM_LABELS.priceTiers[language], (listing) =>
            listing.priceTiers.map((tier) => formatTier(tier, soldBy(listing), language)).join('\n'),
        ),
        row(words.note, ({ id }) => notes[id] || (listings.some((other) => notes[other.id]) && words.noNote)),
        row(
            words.quantity,
            (listing) => listing.quantityLeft && formatQuantity(listing.quantityLeft, soldBy(listing), language),
        ),
        row(words.date, ({ neededBy }) => neededBy && formatNeededBy(neededBy, language)),
        row(words.condition, ({ condition }) => condition !== 'na' && CONDITION_NAMES[condition][language]),
        ...ATTRIBUTES.map((attribute) =>
            row(attribute.label[language], (listing) => attributeText(listing, attribute, words, language)),
        ),
        row(words.place, ({ municipality, state }) => `${municipality}\n${stateName(state)}`),
    ].filter(({ values }) => values.some(Boolean));
}

/** The offer on sale with the lowest price, when the prices are in the same unit and VAT terms and one is lowest. */
export function cheapestOf(listings: Listing[]): Listing | undefined {
    const priced = listings
        .filter(({ kind, status, price }) => kind === 'offer' && status === 'active' && price !== null)
        .sort((one, other) => (one.price ?? 0) - (other.price ?? 0));
    const [first, second] = priced;
    if (!first || !second || first.price === second.price) return undefined;
    return priced.every((other) => soldBy(other) === soldBy(first) && other.plusVat === first.plusVat)
        ? first
        : undefined;
}
