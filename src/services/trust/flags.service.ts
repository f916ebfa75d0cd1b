import { isPublished } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import { Failure } from '../../failure';
import type { ListingRow } from '../listings/listings.tables';
import { refuseOwnCase } from './impartiality';
import { findRisks, textOfListing, textOfProfile } from './riskSignals';
import type { NewFlag } from './trust.tables';

/** For each signal. A moderator needs no more examples than this to judge a member. */
export const MOST_OPEN_FLAGS = 5;

const keyOf = ({ signal, evidence }: NewFlag) => `${signal} ${evidence}`;

/** Adds to the member's one case. What is in it already, or what a moderator has cleared, is not added again. */
export async function addFlags({ db }: Context, userId: string, found: NewFlag[]): Promise<void> {
    const distinct = [...new Map(found.toReversed().map((flag) => [keyOf(flag), flag])).values()];
    if (distinct.length === 0) return;
    await sql`
        insert into flags (user_id, signal, evidence, excerpt, listing_id)
        select users.id, signal, evidence, excerpt, "listingId"
        from users, (
            select found.*, row_number() over (partition by signal) as place
            from jsonb_to_recordset(${JSON.stringify(distinct)}::text::jsonb)
                as found (signal text, evidence text, excerpt text, "listingId" uuid)
            where not exists (
                select from flags where user_id = ${userId} and signal = found.signal and evidence = found.evidence)
        ) fresh
        where users.id = ${userId} and place <= ${MOST_OPEN_FLAGS} - (
            select count(*) from flags where user_id = ${userId} and signal = fresh.signal and not cleared)
        order by signal, evidence
        on conflict do nothing`.execute(db);
}

type Written = Parameters<typeof textOfListing>[0] & Pick<ListingRow, 'id' | 'status'>;

/** Queues what these listings say, for those that were just published or whose text changed. */
export function flagListings(context: Context, ownerId: string, writes: { before?: Written; after: Written }[]) {
    const found = writes.flatMap(({ before, after }) => {
        const text = textOfListing(after);
        if (!isPublished(after.status) || (before && isPublished(before.status) && textOfListing(before) === text))
            return [];
        return findRisks(text, context.publicUrl).map((finding) => ({ ...finding, listingId: after.id }));
    });
    return addFlags(context, ownerId, found);
}

/** The same for a text that is no listing's, such as a quote's note. */
export function flagText(context: Context, userId: string, text: string): Promise<void> {
    const found = findRisks(text, context.publicUrl).map((finding) => ({ ...finding, listingId: null }));
    return addFlags(context, userId, found);
}

export const flagProfile = (context: Context, profile: Parameters<typeof textOfProfile>[0] & { id: string }) =>
    flagText(context, profile.id, textOfProfile(profile));

/** Closes a case up to its newest flag that the moderator saw, so that what came meanwhile stays open. */
export function clearFlags(context: Context, moderatorId: string, newestId: string): Promise<void> {
    return transact(context, async (trx) => {
        const { db } = trx;
        const { userId, position } = await db
            .selectFrom('flags')
            .select(['userId', 'position'])
            .where('id', '=', newestId)
            .executeTakeFirstOrThrow(() => new Failure('not_found'));
        await refuseOwnCase(trx, moderatorId, userId);
        const isSeen = sql<boolean>`user_id = ${userId} and position <= ${position} and not cleared`;
        // What got a listing hidden was not found harmless, so writing it again opens a new case.
        await db
            .deleteFrom('flags')
            .where(isSeen)
            .where('listingId', 'in', db.selectFrom('takedowns').select('listingId').where('ownerId', '=', userId))
            .execute();
        await db.updateTable('flags').set({ cleared: true, excerpt: '' }).where(isSeen).execute();
    });
}
