import { z } from 'zod';
import { QUICK_QUESTIONS } from '../interest/quickQuestions';
import { QUOTE_DAYS_MAX, QUOTE_NOTE_MAX } from '../interest/quotes';
import { KINDS, PACKS, STATUSES, UNITS } from '../listing';
import { idField, instantField, optionalParam, pageOf, pageQuery, priceField, queryFlag, textField } from './fields';
import { listing, listingCard, poster } from './listings.api';
import { type FailureTable, contracts } from './route';

export const CONTACT_TYPES = ['contact_whatsapp', 'contact_call'] as const;
export type ContactType = (typeof CONTACT_TYPES)[number];

/** `price` is for one of the request's units. With `offerId`, it is for one of that offer's, and defaults to its price. */
export const quoteInput = z
    .object({
        price: priceField.optional(),
        plusVat: z.boolean().optional(),
        days: z.int().min(0).max(QUOTE_DAYS_MAX).optional(),
        note: textField({ max: QUOTE_NOTE_MAX, multiline: true }).optional(),
        offerId: idField.optional(),
    })
    .superRefine(({ price, offerId }, context) => {
        if (price === undefined && !offerId) context.addIssue({ code: 'custom', path: ['price'], input: '' });
    });
export type QuoteInput = z.output<typeof quoteInput>;

export const quoteTerms = z.object({
    price: z.number().nullable(),
    plusVat: z.boolean().optional(),
    days: z.number().optional(),
    note: z.string().optional(),
});

const quote = quoteTerms.extend({
    /** The supplier's offer, while the requester may open it. */
    offer: listingCard.optional(),
});

/** A member who made contact about a listing, however many times. It holds no phone number. */
const lead = poster.extend({
    /** Identifies the pair of member and listing. */
    id: z.string(),
    userId: idField,
    listing: z.object({ id: idField, kind: z.enum(KINDS), title: z.string(), status: z.enum(STATUSES) }),
    count: z.number(),
    contactedAt: instantField,
    /** How the latest contact was made. Null if it is older than this record. */
    type: z.enum(CONTACT_TYPES).nullable(),
    question: z.enum(QUICK_QUESTIONS).nullable(),
    color: z.string().nullable(),
    quantity: z.number().nullable(),
    /** What `quantity` and the quote's price count. */
    unit: z.enum([...UNITS, ...PACKS]),
    quote: quote.optional(),
    /** What to beware of in the quote's note or the member's profile. */
    warnings: listing.shape.warnings,
    canReply: z.boolean(),
    /** When the owner last wrote back, if that was after the latest contact. */
    repliedAt: instantField.nullable(),
    /** In the list of everyone, how many more of my listings this member made contact about. */
    otherListings: z.number().optional(),
});
export type Lead = z.output<typeof lead>;

export const leadRoutes = contracts({
    listingLeads: {
        summary: 'Who made contact about my listing, the latest first. `quoted` keeps those who sent a quote',
        query: pageQuery.extend({ quoted: optionalParam(queryFlag) }),
        response: pageOf(lead),
    },
    myLeads: {
        summary: 'Who made contact about any of my listings, one row a member. With `userId`, one row a listing',
        query: pageQuery.extend({ userId: optionalParam(idField) }),
        response: pageOf(lead),
    },
    replyToLead: {
        summary: 'The WhatsApp link to a member who made contact about my listing and allowed a reply',
        response: z.object({ url: z.string() }),
    },
    forbidReply: {
        summary: 'Take back my permission for the poster of a listing to write to me',
    },
});

export const leadFailures = {
    reply_not_allowed: {
        status: 403,
        es: 'Este negocio no autorizó que le escribas. Busca su mensaje en WhatsApp.',
        en: 'This business did not allow a reply. Look for their message in WhatsApp.',
    },
    color_not_offered: {
        status: 400,
        es: 'Ese color ya no está en el anuncio. Elige otro.',
        en: 'That color is no longer in the listing. Choose another.',
    },
    quote_needs_request: {
        status: 400,
        es: 'Solo se puede cotizar lo que alguien busca.',
        en: 'Only a request can be quoted.',
    },
    order_needs_offer: {
        status: 400,
        es: 'El color y la cantidad solo se eligen en una oferta.',
        en: 'A color and a quantity can be chosen only on an offer.',
    },
    quoted_offer_unavailable: {
        status: 400,
        es: 'Elige una de tus ofertas activas.',
        en: 'Choose one of your active offers.',
    },
} satisfies FailureTable;
