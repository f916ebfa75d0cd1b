import type { PriceBasis, PriceQuestion } from '@mercado-textil/domain';
import { PRICE_BASIS_NAMES } from '@mercado-textil/domain/amounts';
import { stateField } from '@mercado-textil/domain/api/fields';
import { CATEGORIES, CONDITIONS, KINDS, UNITS } from '@mercado-textil/domain/listing/terms';
import { z } from 'zod';
import { PHOTO_PROBLEMS } from '../constants/photoProblems';

const choices = z.array(z.object({ price: z.number(), unit: z.enum(UNITS).optional() }));
const basis = z.enum(Object.keys(PRICE_BASIS_NAMES) as PriceBasis[]);
const priceQuestion: z.ZodType<PriceQuestion> = z.union([
    z.object({ reason: z.literal('basis'), amount: z.number(), basis, choices }),
    z.object({ reason: z.enum(['ambiguous', 'several']), choices }),
]);

/** The wizard's answers, with amounts as they were typed. A stored field that no longer reads costs only itself. */
export const draftForm = z.object({
    kind: z.enum(KINDS).catch('offer'),
    category: z.enum(CATEGORIES).nullable().catch(null),
    subcategory: z.string().nullable().catch(null),
    title: z.string().catch(''),
    description: z.string().catch(''),
    attributes: z.record(z.string(), z.union([z.string(), z.boolean()])).catch({}),
    price: z.string().catch(''),
    /** What a pasted message left open. It must be answered before publishing. */
    priceQuestion: priceQuestion.nullable().catch(null),
    quantity: z.string().catch(''),
    /** Null, here and in `condition`, follows the subcategory. */
    unit: z.enum(UNITS).nullable().catch(null),
    condition: z.enum(CONDITIONS).nullable().catch(null),
    state: stateField.nullable().catch(null),
    municipality: z.string().catch(''),
});
export type DraftForm = z.output<typeof draftForm>;

const draftPhoto = z.object({
    id: z.string(),
    /** Null until it is uploaded. */
    url: z.string().nullable(),
    /** It came from this device, where a copy is kept, and not from a published listing. */
    local: z.boolean(),
    /** A refused file keeps its tile, to say why, and is never published. */
    problem: z.enum(PHOTO_PROBLEMS).optional(),
});
export type DraftPhoto = z.output<typeof draftPhoto>;

/** The listing under edit as the editor saw it, which tells what they changed. */
const editedListing = z.object({
    id: z.string(),
    published: z.boolean(),
    form: draftForm,
    photos: z.array(z.string()),
    expectedQuantity: z.number().nullable(),
});
export type EditedListing = z.output<typeof editedListing>;

export const DRAFT_VERSION = 1;

export const storedDraft = z.object({
    version: z.literal(DRAFT_VERSION),
    /** Its place in the store: one for a member's new listing, and one for each listing under edit. */
    slot: z.string(),
    ownerId: z.string(),
    idempotencyKey: z.string(),
    /** Publish was tried, so the listing may exist although no reply came. */
    sent: z.boolean().catch(false),
    /** The camera or gallery is open, and Android may close the app meanwhile. */
    picking: z.boolean().catch(false),
    step: z.number().int().min(0).max(3).catch(0),
    form: draftForm,
    photos: z.array(draftPhoto).catch([]),
    editing: editedListing.nullable(),
});
export type Draft = z.output<typeof storedDraft>;
