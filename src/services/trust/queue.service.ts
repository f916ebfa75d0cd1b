import {
    type FlagCase,
    type HiddenListing,
    type Page,
    type PageQuery,
    type PendingVerification,
    type ReportCase,
    type ReviewedListing,
    type Standing,
    hidePhones,
} from '@mercado-textil/domain';
import { type NotNull, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import { selectCards, selectPosters, toCard, toPoster } from '../listings/presentation';
import { thumbnailUrl } from '../media/photoFiles';
import { newestFirst, oldestFirst } from '../paging';
import { mayDecide } from './impartiality';
import { targetOf } from './reports.service';
import { toVerificationRequest } from './verification.service';

const REPORTS_SHOWN = 10;

const anyId = (ids: (string | null)[]) => sql<string>`any(${ids}::uuid[])`;

async function readStandings(context: Context, moderatorId: string, ids: string[]): Promise<Map<string, Standing>> {
    const reports = (status: keyof Standing['reports']) =>
        sql<number>`(select count(*) from reports where target_user_id = users.id and reports.status = ${status})`;
    const rows = await selectPosters(context.db)
        .select([reports('open').as('open'), reports('actioned').as('actioned'), reports('dismissed').as('dismissed')])
        .where('users.id', '=', anyId(ids))
        .execute();
    const decidesOwnCase = await mayDecide(context, moderatorId, moderatorId);
    return new Map(
        rows.map(({ open, actioned, dismissed, ...row }) => [
            row.ownerId,
            {
                ...toPoster(context, row),
                logoUrl: row.logoKey && thumbnailUrl(context, row.logoKey, row.ownerStatus === 'suspended'),
                suspended: row.ownerStatus === 'suspended',
                canDecide: row.ownerId !== moderatorId || decidesOwnCase,
                reports: { open, actioned, dismissed },
            },
        ]),
    );
}

/** Gives each row its member's standing. A row whose member has just deleted the account is left out. */
async function withStandings<Row extends { userId: string }, Item>(
    context: Context,
    moderatorId: string,
    { items, nextCursor }: Page<Row>,
    present: (row: Row, member: Standing) => Item,
): Promise<Page<Item>> {
    const standings = await readStandings(
        context,
        moderatorId,
        items.map((row) => row.userId),
    );
    const presented = items.flatMap((row) => {
        const member = standings.get(row.userId);
        return member ? [present(row, member)] : [];
    });
    return { items: presented, nextCursor };
}

export async function listPendingVerifications(
    context: Context,
    moderatorId: string,
    page: PageQuery,
): Promise<Page<PendingVerification>> {
    const rfcInUse = sql<boolean>`exists (
        select from verification_requests other
        where other.rfc = request.rfc and other.id <> request.id and other.status <> 'rejected')`;
    const pending = context.db
        .selectFrom('verificationRequests as request')
        .selectAll()
        .select(rfcInUse.as('rfcInUse'))
        .where('status', '=', 'pending');
    return withStandings(
        context,
        moderatorId,
        await oldestFirst(pending, ['createdAt', 'id'], page),
        (row, member) => ({
            ...toVerificationRequest(context, row),
            rfcInUse: row.rfcInUse,
            member,
        }),
    );
}

async function readReviewedListings(context: Context, ids: (string | null)[]) {
    const rows = await selectCards(context.db)
        .select('listings.hiddenReason')
        .where('listings.id', '=', anyId(ids))
        .execute();
    return new Map<string | null, ReviewedListing>(
        rows.map((row) => [row.id, { ...toCard(context, row), hiddenReason: row.hiddenReason }]),
    );
}

/** A case is paged by its first report, so that later ones do not move it between pages. */
export async function listReportCases(
    context: Context,
    moderatorId: string,
    page: PageQuery,
): Promise<Page<ReportCase>> {
    const inCase = context.db
        .selectFrom('reports')
        .where(targetOf('reports'), '=', targetOf('opening'))
        .where('reports.status', '=', 'open');
    const earlier = inCase
        .select('reports.id')
        .where(sql<boolean>`(reports.created_at, reports.id) < (opening.created_at, opening.id)`);
    const latest = inCase
        .leftJoin('users', 'users.id', 'reports.reporterId')
        .select(['reports.id', 'reports.reason', 'reports.note', 'reports.createdAt as at', 'users.businessName as by'])
        .orderBy('reports.createdAt', 'desc')
        .limit(REPORTS_SHOWN);
    const cases = context.db
        .selectFrom('reports as opening')
        .select(['opening.id', 'opening.listingId', 'opening.targetUserId as userId'])
        .select(sql<number>`${inCase.select((eb) => eb.fn.countAll().as('count'))}`.as('reportCount'))
        .select(jsonArrayFrom(latest).as('reports'))
        .where('opening.status', '=', 'open')
        .where('opening.targetUserId', 'is not', null)
        .$narrowType<{ userId: NotNull }>()
        .where((eb) => eb.not(eb.exists(earlier)));

    const rows = await oldestFirst(cases, ['opening.createdAt', 'opening.id'], page);
    const listings = await readReviewedListings(
        context,
        rows.items.map((row) => row.listingId),
    );
    return withStandings(context, moderatorId, rows, ({ id, listingId, reportCount, reports }, member) => ({
        id,
        member,
        listing: listings.get(listingId) ?? null,
        reportCount,
        reports: reports.map(({ at, by, ...report }) => ({
            ...report,
            reporterName: by,
            createdAt: new Date(at).toISOString(),
        })),
    }));
}

/** One case for each member, paged by its first flag. A suspended member's case waits until they are reinstated. */
export async function listFlagCases(context: Context, moderatorId: string, page: PageQuery): Promise<Page<FlagCase>> {
    const inCase = context.db
        .selectFrom('flags')
        .where('flags.userId', '=', sql.ref<string>('opening.userId'))
        .where('flags.cleared', '=', false);
    const earlier = inCase.select('flags.id').where('flags.position', '<', sql.ref<number>('opening.position'));
    const newestFlagFirst = inCase
        .select(['flags.id', 'flags.signal', 'flags.excerpt', 'flags.listingId as listing'])
        .orderBy('flags.position', 'desc');
    const cases = context.db
        .selectFrom('flags as opening')
        .innerJoin('users', 'users.id', 'opening.userId')
        .select(['opening.id', 'opening.userId', 'opening.createdAt', jsonArrayFrom(newestFlagFirst).as('flags')])
        .where(sql<boolean>`not opening.cleared`)
        .where('users.status', '=', 'active')
        .where((eb) => eb.not(eb.exists(earlier)));

    const rows = await oldestFirst(cases, ['opening.createdAt', 'opening.id'], page);
    const listings = await readReviewedListings(
        context,
        rows.items.flatMap(({ flags }) => flags.map(({ listing }) => listing)),
    );
    return withStandings(context, moderatorId, rows, ({ id, createdAt, flags }, member) => ({
        id: flags[0]?.id ?? id,
        member,
        flags: flags.map((flag) => ({
            ...flag,
            excerpt: hidePhones(flag.excerpt),
            listing: listings.get(flag.listing) ?? null,
        })),
        createdAt: createdAt.toISOString(),
    }));
}

export async function listHiddenListings(
    context: Context,
    moderatorId: string,
    page: PageQuery,
): Promise<Page<HiddenListing>> {
    const hidden = selectCards(context.db)
        .select(['listings.hiddenReason', 'listings.ownerId as userId'])
        .where('listings.status', '=', 'hidden');
    const rows = await newestFirst(hidden, ['listings.updatedAt', 'listings.id'], page);
    return withStandings(context, moderatorId, rows, (row, member) => ({
        ...toCard(context, row),
        hiddenReason: row.hiddenReason,
        member,
    }));
}

export async function listSuspendedMembers(
    context: Context,
    moderatorId: string,
    page: PageQuery,
): Promise<Page<Standing>> {
    const suspended = context.db.selectFrom('suspensions').select('userId');
    return withStandings(
        context,
        moderatorId,
        await newestFirst(suspended, ['createdAt', 'userId'], page),
        (_row, member) => member,
    );
}
