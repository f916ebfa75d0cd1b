import { isDeepStrictEqual } from 'node:util';
import {
    ATTRIBUTES,
    type Bilingual,
    CONDITION_NAMES,
    type Language,
    type ListingChanges,
    PRICE_TO_AGREE,
    findSubcategory,
    formatAttribute,
    formatMoney,
    formatNumber,
    formatTier,
    soldBy,
    stateName,
    unitName,
} from '@mercado-textil/domain';
import type { ListingRow } from '../../listings/listings.tables';
import { fieldName } from './problems';

/** The changes that would leave the listing different. */
export function differences<Changes extends ListingChanges>(changes: Changes, listing: ListingRow): Partial<Changes> {
    const current: Record<string, unknown> = { ...listing, quantity: listing.quantityLeft };
    const plain = (value: unknown) => JSON.parse(JSON.stringify(value ?? null)) as unknown;
    const changed = Object.entries(changes).filter(
        ([field, value]) => value !== undefined && !isDeepStrictEqual(plain(value), plain(current[field])),
    );
    return Object.fromEntries(changed) as Partial<Changes>;
}

const WORDS = {
    active: { es: 'Se reactiva', en: 'It is resumed' },
    paused: { es: 'Se pausa', en: 'It is paused' },
    description: { es: 'Cambia la descripción', en: 'The description changes' },
    photos: { es: 'Cambian las fotos', en: 'The photos change' },
    yes: { es: 'sí', en: 'yes' },
    no: { es: 'no', en: 'no' },
} satisfies Record<string, Bilingual>;

function shownFields(listing: ListingRow, language: Language): Record<string, string | null | undefined> {
    const { price, quantityLeft, condition, attributes } = listing;
    const details = ATTRIBUTES.map((attribute) => {
        const value = attributes[attribute.key];
        return [
            `attributes.${attribute.key}`,
            value === undefined ? null : formatAttribute(attribute, value, language),
        ];
    });
    return {
        price: price === null ? PRICE_TO_AGREE[language] : formatMoney(price),
        quantity: quantityLeft === null ? null : formatNumber(quantityLeft),
        title: listing.title,
        sku: listing.sku,
        unit: unitName(soldBy(listing), language),
        priceTiers: listing.priceTiers.map((tier) => formatTier(tier, soldBy(listing), language)).join(', '),
        plusVat: (listing.plusVat ? WORDS.yes : WORDS.no)[language],
        subcategory: findSubcategory(listing.category, listing.subcategory)?.name[language],
        condition: condition === 'na' ? null : CONDITION_NAMES[condition][language],
        state: stateName(listing.state),
        municipality: listing.municipality,
        ...Object.fromEntries(details),
    };
}

/** "Precio: $80 → $84", a line for each change. */
export function describeChanges(before: ListingRow, after: ListingRow, language: Language): string[] {
    const [old, current] = [shownFields(before, language), shownFields(after, language)];
    const fields = Object.keys(old).filter((field) => old[field] !== current[field]);
    return [
        ...(after.status !== before.status ? [WORDS[after.status === 'paused' ? 'paused' : 'active'][language]] : []),
        ...fields.map((field) => `${fieldName(field, language)}: ${old[field] || '—'} → ${current[field] || '—'}`),
        ...(after.description !== before.description ? [WORDS.description[language]] : []),
        ...(after.photos.join() !== before.photos.join() ? [WORDS.photos[language]] : []),
    ];
}
