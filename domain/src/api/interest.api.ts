import { z } from 'zod';
import { QUICK_QUESTIONS } from '../interest';
import { CATEGORIES, PACKS, UNITS } from '../listing';
import { idField, instantField, listParam, optionalParam, pageOf, pageQuery, textField } from './fields';
import { CONTACT_TYPES, quoteInput, quoteTerms } from './leads.api';
import { listing, listingCard } from './listings.api';
import { ALERT_TYPES } from './profile.api';
import { type FailureTable, contracts } from './route';
import { SEARCH_TEXT_MAX } from './searchLimits';

const NOTIFICATION_TYPES = [...ALERT_TYPES, 'verification', 'moderation', 'reminder'] as const;
const FAVORITE_NOTE_MAX = 300;
const CHOSEN_COLOR_MAX = 400;
export const POSTERS_A_DAY = 100;
/** Counting unread notifications stops here. */
export const UNREAD_CAP = 100;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

const favoriteNote = textField({ max: FAVORITE_NOTE_MAX, multiline: true });

/** A listing that can no longer be opened shows as it was when it was saved. */
export const favorite = listingCard.extend({
    ...listing.pick({ canCall: true, warnings: true }).shape,
    businessName: z.string(),
    /** Only the member who saved it reads this. */
    note: z.string(),
    savedPrice: z.number().nullable(),
    savedUnit: z.enum(UNITS),
    savedPack: z.enum(PACKS).nullable(),
    savedPlusVat: z.boolean(),
    savedAt: instantField,
});
export type Favorite = z.output<typeof favorite>;

/** A listing that can no longer be opened shows as it was at the latest contact. */
const contactedListing = listingCard.extend({
    businessName: z.string(),
    contactedAt: instantField,
    /** The poster may write back. */
    allowReply: z.boolean(),
    /** My latest quote, on a request. Its price is for one `unit`. */
    quote: quoteTerms.extend({ unit: z.enum([...UNITS, ...PACKS]), offerId: idField.optional() }).optional(),
});
export type ContactedListing = z.output<typeof contactedListing>;

export const marks = z.object({ favorites: z.array(idField), contacted: z.array(idField) });
export type Marks = z.output<typeof marks>;

export const notification = z.object({
    id: idField,
    type: z.enum(NOTIFICATION_TYPES),
    listingId: idField.nullable(),
    /** The member who caused it. Null for a favorite, and once that account is deleted. */
    actorId: idField.nullable(),
    /** How many notices from that member share this row today. */
    count: z.number(),
    /** It stands for several listings, of which `listingId` is the latest. */
    manyListings: z.boolean(),
    text: z.string(),
    read: z.boolean(),
    createdAt: instantField,
});
export type Notification = z.output<typeof notification>;

/** What the socket's `notification` event carries. `alert` says whether it may interrupt the member. */
export type NotificationEvent = Notification & { alert: boolean };

const unread = z.number();

export const interestRoutes = contracts({
    recordEvent: {
        summary: 'Record a view or a contact. A contact needs a profile, and its reply carries the link to open',
        idempotent: true,
        body: z.object({
            listingId: idField,
            type: z.enum(['view', ...CONTACT_TYPES]),
            /** What a guest's views are counted by. */
            installId: z.string().min(1).max(200).optional(),
            question: z.enum(QUICK_QUESTIONS).optional(),
            /** Lets the poster write back. Each contact replaces the answer given with the one before. */
            allowReply: z.boolean().default(false),
            /** On an offer: one of its colors, and how much the buyer wants. */
            color: textField({ max: CHOSEN_COLOR_MAX }).optional(),
            quantity: z.number().optional(),
            /** On a request. It replaces the member's earlier quote. */
            quote: quoteInput.optional(),
        }),
        response: z.object({ url: z.string().optional() }),
    },
    myMarks: {
        summary: 'The ids of the listings that I saved or contacted',
        response: marks,
    },
    myContacted: {
        summary: 'Listings that I contacted, the latest first. `listingId` keeps only that one',
        query: pageQuery.extend({ listingId: optionalParam(idField) }),
        response: pageOf(contactedListing),
    },
    listFavorites: {
        summary: 'My favorites, the latest first. `q` is read as in the main search, and also finds my notes',
        query: pageQuery.extend({
            q: optionalParam(textField({ max: SEARCH_TEXT_MAX })),
            category: optionalParam(z.enum(CATEGORIES)),
            /** Keeps only these listings. */
            ids: listParam(idField),
        }),
        response: pageOf(favorite),
    },
    saveFavorite: {
        summary: 'Save a listing, or change its note. Within 10 minutes of a removal, it undoes that',
        body: z.object({ note: favoriteNote.optional() }),
        response: favorite,
    },
    removeFavorite: {
        summary: 'Remove a favorite',
    },
    listNotifications: {
        summary: `My notifications, newest first, and how many are unread (${UNREAD_CAP} at most)`,
        query: pageQuery,
        response: pageOf(notification).extend({ unread }),
    },
    markNotificationsRead: {
        summary: 'Mark one notification as read, or those up to an instant, or all',
        body: z.object({ id: idField.optional(), upTo: instantField.optional() }),
        response: z.object({ unread }),
    },
});

export const interestFailures = {
    install_id_required: {
        status: 400,
        es: 'Falta el identificador de la instalación.',
        en: 'The install id is missing.',
    },
    own_listing: { status: 403, es: 'Este anuncio es tuyo.', en: 'This is your own listing.' },
    listing_sold: { status: 409, es: 'Este anuncio ya se cerró.', en: 'This listing is closed.' },
    no_call_number: {
        status: 409,
        es: 'Este negocio no recibe llamadas. Escríbele por WhatsApp.',
        en: 'This business takes no calls. Write to them on WhatsApp.',
    },
    too_many_contacts: {
        status: 429,
        es: `Hoy ya contactaste a ${POSTERS_A_DAY} negocios. Mañana podrás contactar a más.`,
        en: `You have contacted ${POSTERS_A_DAY} businesses today. You can contact more tomorrow.`,
    },
} satisfies FailureTable;
