import { z } from 'zod';
import { parseIdentity, parseRfc } from '../input';
import { RISK_SIGNALS } from '../trust/warnings';
import { idField, instantField, pageOf, pageQuery, textField, typedField } from './fields';
import { listing, listingCard, poster } from './listings.api';
import { type FailureTable, contracts } from './route';

export const REPORT_REASONS = ['fraud', 'spam', 'offensive', 'wrong_category', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The longest note of a reporter or a reviewer. */
const NOTE_MAX = 500;

const noteField = textField({ max: NOTE_MAX, multiline: true })
    .nullish()
    .transform((note) => note ?? '');

const newReport = z.object({
    targetUserId: idField,
    listingId: idField.nullish(),
    reason: z.enum(REPORT_REASONS),
    note: noteField,
});

const report = z.object({
    id: idField,
    reporterId: idField,
    targetUserId: idField,
    listingId: idField.nullable(),
    reason: z.enum(REPORT_REASONS),
    note: z.string(),
    status: z.enum(['open', 'actioned', 'dismissed']),
    createdAt: instantField,
});
export type Report = z.output<typeof report>;

const block = z.object({ blockerId: idField, blockedId: idField, blocked: poster, createdAt: instantField });
export type Block = z.output<typeof block>;

const counterpart = poster.extend({ contactedAt: instantField });
export type Counterpart = z.output<typeof counterpart>;

const barInput = z.object({ identity: typedField(parseIdentity) });

export const verificationInput = z.object({ rfc: typedField(parseRfc) });

const verificationRequest = z.object({
    id: idField,
    userId: idField,
    rfc: z.string(),
    /** Needs a token. Null after review, when the document is deleted. */
    docPhotoUrl: z.string().nullable(),
    status: z.enum(['pending', 'approved', 'rejected']),
    reviewerNote: z.string().nullable(),
    createdAt: instantField,
});
export type VerificationRequest = z.output<typeof verificationRequest>;

export const verificationReview = z.object({ status: z.enum(['approved', 'rejected']), note: noteField });

/** What a moderator is told about an account. */
const standing = poster.extend({
    suspended: z.boolean(),
    /** False for the caller's own case, while there is another moderator to decide it. */
    canDecide: z.boolean(),
    /** Reports about the member or their listings. */
    reports: z.record(report.shape.status, z.number()),
});
export type Standing = z.output<typeof standing>;

const reviewedListing = listingCard.extend({ hiddenReason: listing.shape.hiddenReason });
export type ReviewedListing = z.output<typeof reviewedListing>;

const pendingVerification = verificationRequest.extend({
    member: standing,
    /** Another account is verified with this RFC, or is asking to be. */
    rfcInUse: z.boolean(),
});
export type PendingVerification = z.output<typeof pendingVerification>;

/** The open reports about one listing, or about one member. */
const reportCase = z.object({
    /** The id of its first report. */
    id: idField,
    member: standing,
    listing: reviewedListing.nullable(),
    reportCount: z.number(),
    /** The latest few. */
    reports: z.array(
        report.pick({ id: true, reason: true, note: true, createdAt: true }).extend({
            reporterName: z.string().nullable(),
        }),
    ),
});
export type ReportCase = z.output<typeof reportCase>;

const flagSignal = z.enum([...RISK_SIGNALS, 'verified_name']);
export type FlagSignal = z.output<typeof flagSignal>;

/** What the server found in one member's texts, and no moderator has seen yet. */
const flagCase = z.object({
    /** The id of its newest flag. */
    id: idField,
    member: standing,
    /** Newest first. `listing` is the first that held it, or null for the profile. */
    flags: z.array(
        z.object({ id: idField, signal: flagSignal, excerpt: z.string(), listing: reviewedListing.nullable() }),
    ),
    createdAt: instantField,
});
export type FlagCase = z.output<typeof flagCase>;

const hiddenListing = reviewedListing.extend({ member: standing });
export type HiddenListing = z.output<typeof hiddenListing>;

const queue = <Item extends z.ZodType>(summary: string, item: Item) => ({
    summary,
    query: pageQuery,
    response: pageOf(item),
});

export const trustRoutes = contracts({
    report: {
        summary: 'Report a member, or one of their listings',
        body: newReport,
        created: true,
        response: report,
    },
    counterparts: {
        summary:
            'The members I contacted or who contacted me, the latest first. A block hides none, so all can be reported',
        query: pageQuery,
        response: pageOf(counterpart),
    },
    blocks: {
        summary: 'The members I have blocked, newest first',
        query: pageQuery,
        response: pageOf(block),
    },
    block: {
        summary: 'Block a member. Blocking again changes nothing',
        body: z.object({ userId: idField }),
        created: true,
        response: block,
    },
    unblock: { summary: 'Lift my block' },
    myVerification: {
        summary: 'My latest verification request',
        response: z.object({ request: verificationRequest.nullable() }),
    },
    requestVerification: {
        summary: 'Ask for the badge. A new request replaces one that is pending or rejected',
        upload: true,
        body: verificationInput,
        created: true,
        response: verificationRequest,
    },
    verificationDocument: {
        summary: 'A pending request’s document, for its owner and moderators. A JPEG, unless JSON is asked for',
        response: z.object({ dataUrl: z.string() }),
    },
    pendingVerifications: queue('Verification requests to review, oldest first', pendingVerification),
    reviewVerification: {
        summary: 'Approve or reject a request, and delete its document',
        body: verificationReview,
        response: verificationRequest,
    },
    reportCases: queue('Open reports, grouped by what they are about, oldest first', reportCase),
    dismissReports: {
        summary: 'Dismiss every open report on this report’s target, and restore a listing that they hid',
    },
    flagCases: queue('Members whose texts ask for a deposit or hold a bank number or a link, oldest first', flagCase),
    clearFlags: { summary: 'Close a case, up to this flag. Buyers are still warned' },
    hiddenListings: queue('Hidden listings', hiddenListing),
    hideListing: {
        summary: 'Hide a listing, and uphold its reports',
    },
    restoreListing: {
        summary: 'Return a listing to its status before hiding, and dismiss its reports',
    },
    suspendedMembers: queue('Suspended members', standing),
    suspendMember: {
        summary: 'Suspend a member, and uphold the reports about them',
    },
    reinstateMember: {
        summary: 'Lift a suspension',
    },
    liftBar: { summary: 'Let a suspended account’s number or address be used again', body: barInput },
});

export const trustFailures = {
    own_account: {
        status: 403,
        es: 'No puedes hacer esto con tu propia cuenta ni con tus anuncios.',
        en: 'You cannot do this to your own account or listings.',
    },
    own_case: {
        status: 403,
        es: 'Este caso es tuyo, así que debe revisarlo otro moderador.',
        en: 'This case is your own, so another moderator must review it.',
    },
    report_target_mismatch: {
        status: 400,
        es: 'Ese anuncio no es de este usuario.',
        en: 'That listing does not belong to this user.',
    },
    already_reported: {
        status: 409,
        es: 'Hoy ya recibimos un reporte tuyo sobre este negocio. Lo vamos a revisar.',
        en: 'We already have your report about this business from today. We will review it.',
    },
    copy_of_hidden: {
        status: 409,
        es: 'Un anuncio tuyo con este título o estas fotos fue ocultado, y no se puede publicar otra vez mientras un moderador no lo restablezca.',
        en: 'A listing of yours with this title or these photos was hidden, and cannot be posted again unless a moderator restores it.',
    },
    name_protected: {
        status: 409,
        es: 'Ese nombre es igual o muy parecido al de un negocio verificado. Si el tuyo se llama así, agrégale tu municipio o tu apellido.',
        en: 'That name is the same as a verified business’s, or very close to it. If it is also yours, add your town or surname to it.',
    },
    name_misleading: {
        status: 400,
        es: 'El nombre no puede llevar palomitas, decir “verificado” ni ser el de esta app.',
        en: 'The name cannot have ticks, say “verified” or be this app’s.',
    },
    phone_barred: {
        status: 403,
        es: 'Este número lo usaba una cuenta suspendida. Si es tuyo, entra con él y el código que llega por SMS.',
        en: 'A suspended account used this number. If it is yours, sign in with it and the code sent by SMS.',
    },
    not_barred: { status: 404, es: 'Ese número o correo no está vetado.', en: 'That number or address is not barred.' },
    already_verified: { status: 409, es: 'Tu negocio ya está verificado.', en: 'Your business is already verified.' },
    already_reviewed: { status: 409, es: 'Esto ya fue revisado.', en: 'This has already been reviewed.' },
    request_withdrawn: {
        status: 404,
        es: 'Esta solicitud cambió o fue retirada.',
        en: 'This request has changed or was withdrawn.',
    },
} satisfies FailureTable;
