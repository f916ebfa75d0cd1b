import { type Received, type Report, type api, isPublished, marketDay } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { personOfMember } from '../accounts/subjects';
import { hide, unhide } from './hiding.service';
import { refuseOwnCase } from './impartiality';
import { holdBoth, lockListing, lockMember } from './locks';

const REPORTERS_TO_HIDE = 3;

/** What a report is about: its listing if it names one, else the member. */
export const targetOf = (table: string) =>
    sql<string>`coalesce(${sql.ref(`${table}.listingId`)}, ${sql.ref(`${table}.targetUserId`)})`;

/** Blocks and pauses are ignored on purpose: neither may be a way to escape a report. */
async function lockReportable(trx: Transaction, listingId: string, ownerId: string) {
    const listing = await lockListing(trx, listingId);
    if (!isPublished(listing.statusBeforeHiding ?? listing.status)) throw new Failure('listing_not_found');
    if (listing.ownerId !== ownerId) throw new Failure('report_target_mismatch', { field: 'listingId' });
    return listing;
}

/** Different people with an open report, less those whose earlier report on this listing was dismissed. */
async function countReporters({ db }: Transaction, listingId: string): Promise<number> {
    const reporters = await db
        .selectFrom('reports')
        .select('reporterKey')
        .where('listingId', '=', listingId)
        .groupBy('reporterKey')
        .having(sql<boolean>`bool_or(status = 'open') and not bool_or(status = 'dismissed')`)
        .limit(REPORTERS_TO_HIDE)
        .execute();
    return reporters.length;
}

/** Also brings the member's earlier reports under their current key. */
async function reporterKeyOf(trx: Transaction, reporterId: string): Promise<string> {
    const reporterKey = await personOfMember(trx, reporterId);
    await trx.db
        .updateTable('reports')
        .set({ reporterKey })
        .where('reporterId', '=', reporterId)
        .where('reporterKey', '<>', reporterKey)
        .execute();
    return reporterKey;
}

export function fileReport(
    context: Context,
    reporterId: string,
    input: Received<typeof api.report, 'body'>,
): Promise<Report> {
    return transact(context, async (trx) => {
        const { targetUserId, listingId = null, reason, note } = input;
        await holdBoth(trx, reporterId, targetUserId);
        // Reports about one member are filed in turn, so that the daily limit holds.
        await lockMember(trx, targetUserId);
        const listing = listingId ? await lockReportable(trx, listingId, targetUserId) : null;
        const today = { targetUserId, reporterKey: await reporterKeyOf(trx, reporterId), day: marketDay(new Date()) };
        const earlier = trx.db
            .selectFrom('reports')
            .select('id')
            .where((eb) => eb.and(today));
        if (await earlier.executeTakeFirst()) throw new Failure('already_reported');

        const report = { reporterId, targetUserId, listingId, reason, note };
        const { id, status, createdAt } = await trx.db
            .insertInto('reports')
            .values({ ...report, ...today })
            .returningAll()
            .executeTakeFirstOrThrow();
        if (listing && listing.status !== 'hidden' && (await countReporters(trx, listing.id)) >= REPORTERS_TO_HIDE) {
            await hide(trx, listing, 'reports');
        }
        return { id, ...report, status, createdAt: createdAt.toISOString() };
    });
}

export function dismissReports(context: Context, moderatorId: string, reportId: string): Promise<void> {
    return transact(context, async (trx) => {
        const report = trx.db.selectFrom('reports').select(['listingId', 'targetUserId', 'status']);
        const read = () => report.where('id', '=', reportId).executeTakeFirstOrThrow(() => new Failure('not_found'));
        const { listingId, targetUserId } = await read();
        if (!targetUserId) throw new Failure('not_found');
        await refuseOwnCase(trx, moderatorId, targetUserId);
        await lockMember(trx, targetUserId);
        // Read again under the lock, since another moderator may have decided meanwhile.
        if ((await read()).status !== 'open') throw new Failure('already_reviewed');

        const listing = listingId ? await lockListing(trx, listingId) : null;
        await trx.db
            .updateTable('reports')
            .set({ status: 'dismissed' })
            .where(targetOf('reports'), '=', listingId ?? targetUserId)
            .where('status', '=', 'open')
            .execute();
        const takedown = await trx.db
            .selectFrom('takedowns')
            .select('reason')
            .where('listingId', '=', listingId)
            .executeTakeFirst();
        if (listing && takedown?.reason === 'reports') await unhide(trx, listing);
    });
}
