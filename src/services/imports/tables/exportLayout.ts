import {
    ATTRIBUTES,
    type AdvertDraft,
    CATEGORY_NAMES,
    COLUMN_ROLE_NAMES,
    CONDITION_NAMES,
    type ColumnRole,
    type Language,
    type ListingStatus,
    MAX_PRICE_TIERS,
    PRICE_TO_AGREE,
    type Pack,
    findSubcategory,
    stateName,
    unitName,
} from '@mercado-textil/domain';
import type { Cell, Column } from '../types';

/** A listing, or what a message said of one. */
export interface Exportable extends Omit<AdvertDraft, 'price' | 'pack' | 'quantity'> {
    id?: string;
    sku?: string | null;
    /** Text stands for a price that could not be settled. */
    price?: number | string | null;
    pack?: Pack | null;
    quantity?: number | null;
    status?: ListingStatus;
}

type Field = Column & { cellOf(listing: Exportable): Cell | undefined };

export const KIND_WORDS = { offer: { es: 'Vendo', en: 'Offer' }, request: { es: 'Busco', en: 'Request' } };
const YES = { es: 'Sí', en: 'Yes' };
const NO = { es: 'No', en: 'No' };
const SUBCATEGORY = { es: 'Subcategoría', en: 'Subcategory' };

function fieldsIn(language: Language): Field[] {
    const field = (role: ColumnRole, cellOf: Field['cellOf'], label = COLUMN_ROLE_NAMES[role][language]) => ({
        role,
        label,
        cellOf,
    });
    const yesOrNo = (flag?: boolean) => (flag === undefined ? null : (flag ? YES : NO)[language]);
    const tiers = Array.from({ length: MAX_PRICE_TIERS }, (_, index) => {
        const numbered = (role: ColumnRole) => `${COLUMN_ROLE_NAMES[role][language]} ${index + 1}`;
        return [
            field('wholesalePrice', ({ priceTiers }) => priceTiers?.[index]?.price, numbered('wholesalePrice')),
            field('wholesaleFrom', ({ priceTiers }) => priceTiers?.[index]?.from, numbered('wholesaleFrom')),
        ];
    });
    return [
        field('code', ({ sku }) => sku),
        field('name', ({ title }) => title),
        field('price', ({ price }) => (price === null ? PRICE_TO_AGREE[language] : price)),
        field('unit', ({ unit, pack }) => unit && unitName(pack ?? unit, language)),
        field('stock', ({ quantity }) => quantity),
        field('available', ({ status }) => status && yesOrNo(status === 'active')),
        field('plusVat', ({ plusVat }) => yesOrNo(plusVat)),
        ...tiers.flat(),
        field('category', ({ category }) => category && CATEGORY_NAMES[category].full[language]),
        field(
            'category',
            ({ category, subcategory = '' }) => category && findSubcategory(category, subcategory)?.name[language],
            SUBCATEGORY[language],
        ),
        field('condition', ({ condition = 'na' }) =>
            condition === 'na' ? null : CONDITION_NAMES[condition][language],
        ),
        field('description', ({ description }) => description),
        ...ATTRIBUTES.map(({ key }) =>
            field(key, ({ attributes }) => {
                const value = attributes?.[key];
                return typeof value === 'boolean' ? yesOrNo(value) : value;
            }),
        ),
        field('kind', ({ kind }) => kind && KIND_WORDS[kind][language]),
        field('state', ({ state }) => state && stateName(state)),
        field('municipality', ({ municipality }) => municipality),
        field('listingId', ({ id }) => id),
    ];
}

/** Listings as the columns and cells of our own price list. */
export function exportLayout(language: Language): { columns: Column[]; cellsOf(listing: Exportable): Cell[] } {
    const fields = fieldsIn(language);
    return {
        columns: fields.map(({ label, role }) => ({ label, role })),
        cellsOf: (listing) =>
            fields.map(({ cellOf }) => cellOf(listing) ?? null).map((cell) => (cell === '' ? null : cell)),
    };
}
