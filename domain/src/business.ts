import type { Language } from './language';

export const BUSINESS_TYPES = ['workshop', 'factory', 'distributor', 'supplier', 'other'] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];

export const BUSINESS_TYPE_NAMES: Record<Language, Record<BusinessType, string>> = {
    es: { workshop: 'Taller', factory: 'Fábrica', distributor: 'Distribuidor', supplier: 'Proveedor', other: 'Otro' },
    en: { workshop: 'Workshop', factory: 'Factory', distributor: 'Distributor', supplier: 'Supplier', other: 'Other' },
};

/** The length of the text in which a business describes itself. */
export const ABOUT_MAX = 300;
