import { type Received, type VerificationRequest, api } from '@mercado-textil/domain';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { enqueue } from '../../jobs/tasks';
import type { Viewer } from '../accounts/viewer.service';
import { notifyMembers } from '../interest/notifications.service';
import { readPrivatePhoto, storePhoto } from '../media/photos.service';
import { discardPhoto, releasePhoto, removeOwnerlessPhotos } from '../media/removal.service';
import { refuseOwnCase } from './impartiality';
import { lockMember } from './locks';
import type { VerificationRow } from './trust.tables';

export function toVerificationRequest({ publicUrl }: Context, row: VerificationRow): VerificationRequest {
    return {
        id: row.id,
        userId: row.userId,
        rfc: row.rfc,
        docPhotoUrl: row.documentKey && publicUrl + api.verificationDocument.path.replace(':id', row.id),
        status: row.status,
        reviewerNote: row.reviewerNote,
        createdAt: row.createdAt.toISOString(),
    };
}

/**
 * Takes away the badge and the request, whatever its status, so that nobody is approved under a name that the
 * moderator did not see. After the commit, `removeOwnerlessPhotos` removes the document's file.
 */
export async function withdrawVerification(trx: Transaction, userId: string): Promise<void> {
    await trx.db.updateTable('users').set({ verified: 'none' }).where('id', '=', userId).execute();
    const request = await trx.db
        .deleteFrom('verificationRequests')
        .where('userId', '=', userId)
        .returning('documentKey')
        .executeTakeFirst();
    if (request?.documentKey) await releasePhoto(trx, request.documentKey);
}

export async function requestVerification(
    context: Context,
    userId: string,
    rfc: string,
    document: Buffer,
): Promise<VerificationRequest> {
    const documentKey = await storePhoto(context, userId, document, { isPrivate: true });
    const request = await transact(context, async (trx) => {
        if ((await lockMember(trx, userId)).verified === 'verified') throw new Failure('already_verified');
        await withdrawVerification(trx, userId);
        await trx.db.updateTable('users').set({ verified: 'pending' }).where('id', '=', userId).execute();
        return trx.db
            .insertInto('verificationRequests')
            .values({ userId, rfc, documentKey })
            .returningAll()
            .executeTakeFirstOrThrow();
    }).catch(async (error: unknown) => {
        await discardPhoto(context, documentKey);
        throw error;
    });
    await removeOwnerlessPhotos(context);
    return toVerificationRequest(context, request);
}

export async function findVerification(context: Context, userId: string): Promise<VerificationRequest | null> {
    const row = await context.db
        .selectFrom('verificationRequests')
        .selectAll()
        .where('userId', '=', userId)
        .executeTakeFirst();
    return row ? toVerificationRequest(context, row) : null;
}

export async function readDocument(context: Context, viewer: Viewer, requestId: string): Promise<Buffer> {
    const request = await context.db
        .selectFrom('verificationRequests')
        .select('documentKey')
        .where('id', '=', requestId)
        .$if(viewer.role !== 'moderator', (query) => query.where('userId', '=', viewer.id))
        .executeTakeFirst();
    const document = request?.documentKey && (await readPrivatePhoto(context, request.documentKey));
    if (!document) throw new Failure('not_found');
    return document;
}

export async function reviewVerification(
    context: Context,
    moderatorId: string,
    requestId: string,
    { status, note }: Received<typeof api.reviewVerification, 'body'>,
): Promise<VerificationRequest> {
    const reviewed = await transact(context, async (trx) => {
        const request = trx.db.selectFrom('verificationRequests').selectAll().where('id', '=', requestId);
        const read = () => request.executeTakeFirstOrThrow(() => new Failure('request_withdrawn'));
        const { userId, documentKey } = await read();
        await refuseOwnCase(trx, moderatorId, userId);
        await lockMember(trx, userId);
        // Read again under the lock, since a change of name or another moderator may have come first.
        if ((await read()).status !== 'pending') throw new Failure('already_reviewed');

        await trx.db
            .updateTable('users')
            .set({ verified: status === 'approved' ? 'verified' : 'rejected' })
            .where('id', '=', userId)
            .execute();
        if (documentKey) await releasePhoto(trx, documentKey);
        if (status === 'approved') await enqueue(trx, 'business_verified', { userId });
        await notifyMembers(trx, [{ userId, type: 'verification', detail: { outcome: status, note } }]);
        return trx.db
            .updateTable('verificationRequests')
            .set({ status, reviewerNote: note || null, documentKey: null })
            .where('id', '=', requestId)
            .returningAll()
            .executeTakeFirstOrThrow();
    });
    await removeOwnerlessPhotos(context);
    return toVerificationRequest(context, reviewed);
}
