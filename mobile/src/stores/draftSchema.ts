import { stateField } from '@mercado-textil/domain/api/fields';
import { CATEGORIES, CONDITIONS, KINDS, PACKS, UNITS } from '@mercado-textil/domain/listing/terms';
import { z } from 'zod';
import { PHOTO_PROBLEMS } from '../constants/photoProblems';
import { newId } from '../utils/newId';
import { draftQuestions } from './draftQuestions';

/** The wizard's answers, with amounts as they were typed. An unreadable field falls back to its default. */
export const draftForm = z.object({
    kind: z.enum(KINDS).catch('offer'),
    category: z.enum(CATEGORIES).nullable().catch(null),
    subcategory: z.string().nullable().catch(null),
    title: z.string().catch(''),
    description: z.string().catch(''),
    attributes: z.record(z.string(), z.union([z.string(), z.boolean()])).catch({}),
    price: z.string().catch(''),
    priceTiers: z.array(z.object({ from: z.string(), price: z.string() })).catch([]),
    plusVat: z.boolean().catch(false),
    quantity: z.string().catch(''),
    /** Null, here and in `condition`, follows the subcategory. */
    unit: z.enum(UNITS).nullable().catch(null),
    condition: z.enum(CONDITIONS).nullable().catch(null),
    pack: z.enum(PACKS).nullable().catch(null),
    sku: z.string().catch(''),
    neededBy: z.iso.date().nullable().catch(null),
    state: stateField.nullable().catch(null),
    municipality: z.string().catch(''),
    ...draftQuestions,
    /** The fields read from a message or the title and not touched since, as `price` or `attributes.brand`. */
    filledIn: z.array(z.string()).catch([]),
});
export type DraftForm = z.output<typeof draftForm>;

const formOrBlank = draftForm.catch(() => draftForm.parse({}));
const photoUrls = z.array(z.string()).catch([]);

const draftPhoto = z.object({
    id: z.string(),
    /** Null until it is uploaded. */
    url: z.string().nullable().catch(null),
    /** It came from this device, where a copy is kept, and not from a published listing. */
    local: z.boolean().catch(true),
    /** Preparing it has been tried again after a restart. */
    resumed: z.boolean().optional().catch(true),
    /** A refused file keeps its tile, to say why, and is never published. */
    problem: z.enum(PHOTO_PROBLEMS).optional().catch('damaged'),
});
export type DraftPhoto = z.output<typeof draftPhoto>;

/** A listing as the poster last saw it, which tells what they have changed. */
const editedListing = z.object({
    id: z.string(),
    published: z.boolean().catch(true),
    form: formOrBlank,
    photos: photoUrls,
    expectedQuantity: z.number().nullable().catch(null),
});
export type EditedListing = z.output<typeof editedListing>;

/** An added field needs only a `catch`. Raise this when a field changes its meaning, and see `draftFormats.ts`. */
export const DRAFT_VERSION = 2;

export const storedDraft = z.object({
    version: z.literal(DRAFT_VERSION),
    /** Its place in the store: one for a member's new listing, and one for each listing under edit. */
    slot: z.string(),
    ownerId: z.string(),
    idempotencyKey: z.string().catch(newId),
    /** What was sent under that key, until it is known whether it arrived. A new listing has no `listingId`. */
    sent: z
        .object({ listingId: z.string().nullable(), form: draftForm.nullable(), photos: photoUrls })
        .nullable()
        .catch(null),
    /** The draft turned out to be published, but has been changed since: into a correction, or into the next listing. */
    publishedAs: editedListing.nullable().catch(null),
    /** The camera or gallery is open, and Android may close the app meanwhile. */
    picking: z.boolean().catch(false),
    step: z.number().int().min(0).max(3).catch(0),
    form: formOrBlank,
    photos: z
        .array(draftPhoto.nullable().catch(null))
        .transform((photos) => photos.filter((photo) => photo !== null))
        .catch([]),
    editing: editedListing.nullable().catch(null),
});
export type Draft = z.output<typeof storedDraft>;
