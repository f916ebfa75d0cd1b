import type { Report, ReportReason, VerificationRequest } from '@mercado-textil/domain';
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
    reporterId: string;
    targetUserId: string;
    listingId: string | null;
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

export interface TrustTables {
    blocks: BlockTable;
    verificationRequests: VerificationRequestTable;
    reports: ReportTable;
    suspensions: SuspensionTable;
}
