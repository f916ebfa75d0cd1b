import type { Bilingual } from '../language';
import { ATTRIBUTES, type AttributeKey } from '../listing/attributes';

const FIELD_NAMES = {
    name: { es: 'Nombre', en: 'Name' },
    code: { es: 'Código', en: 'Code' },
    price: { es: 'Precio', en: 'Price' },
    unit: { es: 'Unidad', en: 'Unit' },
    stock: { es: 'Existencia', en: 'Stock' },
    wholesalePrice: { es: 'Precio de mayoreo', en: 'Wholesale price' },
    wholesaleFrom: { es: 'Mayoreo desde', en: 'Wholesale from' },
    salePrice: { es: 'Precio de oferta', en: 'Sale price' },
    description: { es: 'Descripción', en: 'Description' },
    category: { es: 'Categoría', en: 'Category' },
    condition: { es: 'Condición', en: 'Condition' },
    variant: { es: 'Variante', en: 'Variant' },
    plusVat: { es: 'Más IVA', en: 'Plus VAT' },
    available: { es: 'En venta', en: 'On sale' },
} as const satisfies Record<string, Bilingual>;

/** Columns that only exports have, ours or an online shop's. The app does not offer them as corrections. */
const EXPORT_NAMES = {
    listingId: { es: 'ID del anuncio', en: 'Listing ID' },
    kind: { es: 'Vendo o busco', en: 'Offer or request' },
    state: { es: 'Estado', en: 'State' },
    municipality: { es: 'Municipio', en: 'Municipality' },
    currency: { es: 'Moneda', en: 'Currency' },
    saleEnds: { es: 'Fin de la oferta', en: 'Sale ends' },
    group: { es: 'Grupo de variantes', en: 'Variant group' },
    productType: { es: 'Simple o con variantes', en: 'Simple or with variants' },
    optionName: { es: 'Nombre de la opción', en: 'Option name' },
    optionValue: { es: 'Valor de la opción', en: 'Option value' },
} as const satisfies Record<string, Bilingual>;

/** What a column of a price list means. */
export type ColumnRole = keyof typeof FIELD_NAMES | keyof typeof EXPORT_NAMES | AttributeKey;

export const COLUMN_ROLE_NAMES = {
    ...FIELD_NAMES,
    ...Object.fromEntries(ATTRIBUTES.map(({ key, label }) => [key, label])),
    ...EXPORT_NAMES,
} as Record<ColumnRole, Bilingual>;

export const COLUMN_ROLES = Object.keys(COLUMN_ROLE_NAMES) as ColumnRole[];
export const COMMON_COLUMN_ROLES = COLUMN_ROLES.filter((role) => !(role in EXPORT_NAMES));
