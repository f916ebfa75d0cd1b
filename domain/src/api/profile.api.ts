import { z } from 'zod';
import { ABOUT_MAX, BUSINESS_TYPES } from '../business';
import { parsePhone } from '../input';
import { LANGUAGES } from '../language';
import { idField, instantField, stateField, textField, typedField } from './fields';
import { contracts } from './route';

const VERIFICATION_STATES = ['none', 'pending', 'verified', 'rejected'] as const;
/** The notifications whose alerts a member can turn off. */
export const ALERT_TYPES = ['favorite', 'contact', 'match', 'saved_search', 'price_drop', 'favorite_sold'] as const;

export type VerificationState = (typeof VERIFICATION_STATES)[number];
export type AlertType = (typeof ALERT_TYPES)[number];

export const municipalityField = textField({ min: 1, max: 80 });

/** What Profile setup asks for. */
export const profileInput = z.object({
    businessName: textField({ min: 2, max: 80 }),
    businessType: z.enum(BUSINESS_TYPES),
    state: stateField,
    municipality: municipalityField,
    whatsapp: typedField(parsePhone),
    callPhone: typedField<string | null>((text) => (text.trim() ? parsePhone(text) : { value: null })).nullish(),
    logoUrl: z.string().max(500).nullish(),
    about: textField({ max: ABOUT_MAX, multiline: true }).optional(),
});

const profileChanges = profileInput
    .extend({ language: z.enum(LANGUAGES), alerts: z.partialRecord(z.enum(ALERT_TYPES), z.boolean()) })
    .partial();

export const user = z.object({
    id: idField,
    /** How the account signs in: its phone number or e-mail address. */
    authId: z.string(),
    /** Null, with the four fields after it, until the profile is set up. */
    businessName: z.string().nullable(),
    businessType: z.enum(BUSINESS_TYPES).nullable(),
    state: stateField.nullable(),
    municipality: z.string().nullable(),
    whatsapp: z.string().nullable(),
    callPhone: z.string().nullable(),
    logoUrl: z.string().nullable(),
    about: z.string(),
    verified: z.enum(VERIFICATION_STATES),
    role: z.enum(['member', 'moderator']),
    plan: z.literal('pro_launch'),
    status: z.enum(['active', 'suspended', 'deleted']),
    language: z.enum(LANGUAGES),
    alerts: z.record(z.enum(ALERT_TYPES), z.boolean()),
    createdAt: instantField,
});
export type User = z.output<typeof user>;

export const profileRoutes = contracts({
    me: { summary: 'My account', response: user },
    updateMe: {
        summary: 'Set up or edit my profile',
        body: profileChanges,
        response: user,
    },
    deleteMe: { summary: 'Delete my account' },
    municipalities: {
        summary: 'Municipalities already in use in a state',
        query: z.object({ state: stateField, q: textField({ max: 80 }).default('') }),
        response: z.object({ items: z.array(z.string()) }),
    },
});
