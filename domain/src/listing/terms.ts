import type { Bilingual } from '../language';

export const KINDS = ['offer', 'request'] as const;
export const CATEGORIES = ['machinery', 'fabrics', 'trims', 'services'] as const;
export const UNITS = ['piece', 'meter', 'kilo', 'roll', 'service'] as const;
/** With the unit `piece`, what one piece is. */
export const PACKS = ['dozen', 'gross', 'thousand', 'box', 'package', 'cone', 'lot'] as const;
export const CONDITIONS = ['new', 'used', 'na'] as const;
export const STATUSES = ['draft', 'active', 'paused', 'sold', 'hidden', 'removed'] as const;

export type Kind = (typeof KINDS)[number];
export type Category = (typeof CATEGORIES)[number];
export type Unit = (typeof UNITS)[number];
export type Pack = (typeof PACKS)[number];
export type SellingUnit = Unit | Pack;
export type Condition = (typeof CONDITIONS)[number];
export type ListingStatus = (typeof STATUSES)[number];

export const TITLE_LENGTH = { min: 5, max: 80 } as const;
export const DESCRIPTION_MAX = 2000;
export const SKU_MAX = 60;
export const MAX_PHOTOS: Record<Kind, number> = { offer: 10, request: 5 };
export const PHOTO_LIMITS = { longEdge: 1600, quality: 0.7, bytes: 15 * 1024 * 1024, pixels: 70_000_000 } as const;

/** A photo's copy for a phone's width, at about a fifth of its bytes. It takes an address or a file name. */
export const previewOf = (photo: string) => photo.replace(/\.jpg$/, '-preview.webp');

export const otherKind = (kind: Kind): Kind => (kind === 'offer' ? 'request' : 'offer');

export const CONDITION_NAMES: Record<Exclude<Condition, 'na'>, Bilingual> = {
    new: { es: 'Nuevo', en: 'New' },
    used: { es: 'Usado', en: 'Used' },
};
