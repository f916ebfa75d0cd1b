import { type Received, type Report, type api, marketDay } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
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
    const status = listing.statusBeforeHiding ?? listing.status;
    if (status === 'draft' || status === 'removed') throw new Failure('listing_not_found');
    if (listing.ownerId !== ownerId) throw new Failure('report_target_mismatch', { field: 'listingId' });
    return listing;
}

/** Different members with an open report, less those whose earlier report on this listing was dismissed. */
async function countReporters({ db }: Transaction, listingId: string): Promise<number> {
    const reporters = await db
        .selectFrom('reports')
        .select('reporterId')
        .where('listingId', '=', listingId)
        .groupBy('reporterId')
        .having(sql<boolean>`bool_or(status = 'open') and not bool_or(status = 'dismissed')`)
        .limit(REPORTERS_TO_HIDE)
        .execute();
    return reporters.length;
}

export function fileReport(
    context: Context,
    reporterId: string,
    input: Received<typeof api.report, 'body'>,
): Promise<Report> {
    return transact(context, async (trx) => {
        await holdBoth(trx, reporterId, input.targetUserId);
        const listing = input.listingId ? await lockReportable(trx, input.listingId, input.targetUserId) : null;
        const { day, createdAt, ...report } = await trx.db
            .insertInto('reports')
            .values({ ...input, reporterId, day: marketDay(new Date()) })
            .onConflict((conflict) => conflict.doNothing())
            .returningAll()
            .executeTakeFirstOrThrow(() => new Failure('already_reported'));

        if (listing && listing.status !== 'hidden' && (await countReporters(trx, listing.id)) >= REPORTERS_TO_HIDE) {
            await hide(trx, listing, 'reports');
        }
        return { ...report, createdAt: createdAt.toISOString() };
    });
}

export function dismissReports(context: Context, moderatorId: string, reportId: string): Promise<void> {
    return transact(context, async (trx) => {
        const report = trx.db.selectFrom('reports').select(['listingId', 'targetUserId', 'status']);
        const read = () => report.where('id', '=', reportId).executeTakeFirstOrThrow(() => new Failure('not_found'));
        const { listingId, targetUserId } = await read();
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
        if (listing?.hiddenReason === 'reports') await unhide(trx, listing);
    });
}
