import { z } from 'zod';
import { BUSINESS_TYPES } from '../business';
import { type Attributes, CATEGORIES, CONDITIONS, KINDS, PACKS, STATUSES, UNITS } from '../listing';
import { RISK_SIGNALS } from '../trust/warnings';
import { idField, instantField, listParam, optionalParam, pageOf, pageQuery, stateField, textField } from './fields';
import { listingChanges, newListing } from './listingInput';
import { type FailureTable, contracts } from './route';
import { SEARCH_TEXT_MAX } from './searchLimits';

const attributeValues: z.ZodType<Attributes> = z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]));

/** What a list shows of a listing. It is the same for every viewer. */
export const listingCard = z.object({
    id: idField,
    ownerId: idField,
    kind: z.enum(KINDS),
    category: z.enum(CATEGORIES),
    subcategory: z.string(),
    title: z.string(),
    /** The card-size copy of the first photo. */
    thumbnail: z.string().nullable(),
    price: z.number().nullable(),
    priceTiers: z.array(z.object({ from: z.number(), price: z.number() })),
    plusVat: z.boolean(),
    unit: z.enum(UNITS),
    /** With the unit `piece`, what the price, the stock and sales count. */
    pack: z.enum(PACKS).nullable(),
    sku: z.string().nullable(),
    neededBy: z.iso.date().nullable(),
    quantityLeft: z.number().nullable(),
    condition: z.enum(CONDITIONS),
    state: stateField,
    municipality: z.string(),
    /** A card has only `color` and `partNumber`. */
    attributes: attributeValues,
    featured: z.boolean(),
    /** The poster has the badge. */
    verified: z.boolean(),
    status: z.enum(STATUSES),
    /** When it was published. */
    createdAt: instantField,
});
export type ListingCard = z.output<typeof listingCard>;

export const poster = z.object({
    id: idField,
    businessName: z.string(),
    businessType: z.enum(BUSINESS_TYPES),
    state: stateField,
    municipality: z.string(),
    logoUrl: z.string().nullable(),
    verified: z.boolean(),
    memberSince: instantField,
});
export type Poster = z.output<typeof poster>;

const warnings = z.array(z.enum(RISK_SIGNALS));

const business = poster.extend({ about: z.string(), warnings });
export type Business = z.output<typeof business>;

export const listing = listingCard.extend({
    description: z.string(),
    photos: z.array(z.string()),
    quantityInitial: z.number().nullable(),
    poster,
    /** What a buyer should beware of in its texts or its poster's. */
    warnings,
    canCall: z.boolean(),
    viewCount: z.number(),
    contactCount: z.number(),
    favoriteCount: z.number(),
    /** Why a hidden listing was hidden. */
    hiddenReason: z.enum(['reports', 'moderator']).nullable(),
    updatedAt: instantField,
    /** When the owner last changed it, or said that it is still available. */
    confirmedAt: instantField,
});
export type Listing = z.output<typeof listing>;

export const listingRoutes = contracts({
    getListing: {
        summary: 'One listing, with its poster. Records nothing',
        response: listing,
    },
    createListing: {
        summary: 'Post a listing',
        body: newListing,
        idempotent: true,
        created: true,
        response: listing,
    },
    updateListing: {
        summary: 'Edit, feature, pause, resume or mark sold. Any call confirms that it is still available',
        body: listingChanges,
        idempotent: true,
        response: listing,
    },
    deleteListing: {
        summary: 'Remove a listing',
        response: listing,
    },
    myListings: {
        summary: 'My listings, newest first, with their counts',
        query: pageQuery.extend({
            status: listParam(z.enum(STATUSES).exclude(['removed'])),
            kind: optionalParam(z.enum(KINDS)),
            q: optionalParam(textField({ max: SEARCH_TEXT_MAX })),
        }),
        response: pageOf(listing),
    },
    myListingCounts: {
        summary: 'How many listings I have in each status',
        response: z.record(z.enum(STATUSES).exclude(['removed']), z.number()),
    },
    getPoster: {
        summary: 'A poster’s public card, and what they say about their business',
        response: business,
    },
});

export const listingFailures = {
    listing_not_found: {
        status: 404,
        es: 'Este anuncio ya no está disponible.',
        en: 'This listing is no longer available.',
    },
    not_your_listing: {
        status: 403,
        es: 'Este anuncio es de otra persona.',
        en: 'This listing belongs to someone else.',
    },
    title_is_phone: {
        status: 400,
        es: 'Escribe en el título qué vendes o buscas. Tu número no se publica.',
        en: 'Say in the title what you sell or seek. Your number is not published.',
    },
    status_move_refused: {
        status: 409,
        es: 'El anuncio no puede pasar a ese estado desde el que tiene ahora.',
        en: 'The listing cannot move to that status from its current one.',
    },
    listing_closed: {
        status: 409,
        es: 'Un anuncio vendido u oculto ya no se puede editar.',
        en: 'A sold or hidden listing cannot be edited.',
    },
    stale_stock: {
        status: 409,
        es: 'La existencia cambió mientras editabas: ahora es {quantity}. Revísala y guarda de nuevo.',
        en: 'The stock changed while you were editing: it is now {quantity}. Check it and save again.',
    },
    stale_price: {
        status: 409,
        es: 'El precio cambió mientras editabas: ahora es {price}. Revísalo y guarda de nuevo.',
        en: 'The price changed while you were editing: it is now {price}. Check it and save again.',
    },
    sku_taken: {
        status: 409,
        es: 'Ya tienes otro anuncio con esa clave. Edita ese, o usa otra clave.',
        en: 'You already have another listing with that code. Edit that one, or use another code.',
    },
    fixed_by_sales: {
        status: 409,
        es: 'Este anuncio ya tiene ventas: debe seguir siendo una oferta con existencia y la misma unidad.',
        en: 'This listing has sales: it must stay an offer with stock and the same unit.',
    },
} satisfies FailureTable;
