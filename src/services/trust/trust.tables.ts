import type { FlagSignal, Report, ReportReason, VerificationRequest } from '@mercado-textil/domain';
import type { Generated, Selectable } from 'kysely';

interface BlockTable {
    blockerId: string;
    blockedId: string;
    createdAt: Generated<Date>;
}

/** A member's latest request. Each new one gets a new id, so a review applies only to what the moderator saw. */
interface VerificationRequestTable {
    id: Generated<string>;
    userId: string;
    rfc: string;
    /** A private photo, kept only while the request is pending. */
    documentKey: string | null;
    status: Generated<VerificationRequest['status']>;
    reviewerNote: string | null;
    createdAt: Generated<Date>;
}
export type VerificationRow = Selectable<VerificationRequestTable>;

interface ReportTable {
    id: Generated<string>;
    /** These three become null when an account is deleted. */
    reporterId: string | null;
    targetUserId: string | null;
    listingId: string | null;
    /** The person who reported, as `personOf` gives them. */
    reporterKey: string;
    /** The same for a reported member who deleted the account, until they return. */
    formerSignIn: string | null;
    formerWhatsapp: string | null;
    reason: ReportReason;
    note: string;
    status: Generated<Report['status']>;
    day: string;
    createdAt: Generated<Date>;
}

/** When each suspension began, which orders the moderators' list. The rules read `users.status`. */
interface SuspensionTable {
    userId: string;
    createdAt: Generated<Date>;
}

/** A listing that was hidden and not restored. It stays when the owner removes the listing. */
interface TakedownTable {
    listingId: string;
    ownerId: string;
    reason: 'reports' | 'moderator';
    /** Of its photos, the cover first. Null if it was hidden before they were kept. */
    fingerprints: string[] | null;
}

export interface NewFlag {
    signal: FlagSignal;
    /** A member has one flag for each, however many of their texts repeat it. */
    evidence: string;
    excerpt: string;
    /** Where it was first found. Null for the profile or a quote. */
    listingId: string | null;
}

/** Something that a member wrote and a moderator should see. A member's open flags are one case. */
interface FlagTable extends NewFlag {
    id: Generated<string>;
    position: Generated<number>;
    userId: string;
    cleared: Generated<boolean>;
    createdAt: Generated<Date>;
}

export interface TrustTables {
    blocks: BlockTable;
    verificationRequests: VerificationRequestTable;
    reports: ReportTable;
    suspensions: SuspensionTable;
    takedowns: TakedownTable;
    flags: FlagTable;
}
