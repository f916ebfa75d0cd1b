import { tz } from '@date-fns/tz';
import {
    type ContactType,
    type ContactedListing,
    type Language,
    MARKET_TIME_ZONE,
    POSTERS_A_DAY,
    type Page,
    type PageQuery,
    type QuickQuestion,
    contactMessage,
    marketDay,
    publicListingPath,
    whatsappLink,
} from '@mercado-textil/domain';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { sql } from 'kysely';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { checkAccess } from '../accounts/access';
import { claimDailyQuota } from '../accounts/dailyQuota';
import { personOfMember } from '../accounts/subjects';
import type { Viewer } from '../accounts/viewer.service';
import type { ListingRow } from '../listings/listings.tables';
import { selectCards, toCard } from '../listings/presentation';
import { isOpenableAsMember } from '../listings/visibility';
import { mapPage, newestFirst } from '../paging';
import { addToCounter, writeEvent } from './events.service';
import { lockTarget, requireAvailable } from './interestTarget';
import { notifyMembers } from './notifications.service';

interface Contact {
    listingId: string;
    type: ContactType;
    question?: QuickQuestion;
    language: Language;
}

/** Keeps one person from harvesting everyone's numbers, whichever account they use. */
async function checkAllowance(trx: Transaction, person: string, posterId: string): Promise<void> {
    if (await claimDailyQuota(trx, { subject: ['contacts', person], limit: POSTERS_A_DAY }, posterId)) return;
    const waitMs = +startOfTomorrow({ in: tz(MARKET_TIME_ZONE) }) - Date.now();
    throw new Failure('too_many_contacts', { retryAfter: Math.ceil(waitMs / 1000) });
}

async function linkTo(trx: Transaction, listing: ListingRow, { type, question, language }: Contact): Promise<string> {
    const { whatsapp, callPhone } = await trx.db
        .selectFrom('users')
        .select(['whatsapp', 'callPhone'])
        .where('id', '=', listing.ownerId)
        .$narrowType<{ whatsapp: string }>()
        .executeTakeFirstOrThrow();
    if (type === 'contact_call') {
        if (!callPhone) throw new Failure('no_call_number');
        return `tel:${callPhone}`;
    }
    const link = trx.publicUrl + publicListingPath(listing.id);
    return whatsappLink(whatsapp, contactMessage(listing, { link, question, language }));
}

/** Counts the contact and returns its link: the only way in which a poster's number leaves the server. */
export function recordContact(context: Context, viewer: Viewer | null, contact: Contact): Promise<string> {
    if (!viewer) throw new Failure('sign_in_required');
    checkAccess('trader', viewer);
    const { listingId } = contact;

    return transact(context, async (trx) => {
        const person = await personOfMember(trx, viewer.id);
        // One contact at a time for each person, so that the allowance holds.
        await sql`select pg_advisory_xact_lock(hashtextextended(${`contacts:${person}`}, 0))`.execute(trx.db);
        const listing = requireAvailable(await lockTarget(trx, viewer, listingId), viewer);
        const day = marketDay(new Date());
        await checkAllowance(trx, person, listing.ownerId);
        const url = await linkTo(trx, listing, contact);

        await writeEvent(trx, contact.type, listing, viewer);
        await addToCounter(trx, listingId, 'contactCount');
        await trx.db
            .insertInto('contacts')
            .values({ userId: viewer.id, listingId, day })
            .onConflict((conflict) =>
                conflict.columns(['userId', 'listingId']).doUpdateSet({ day, contactedAt: sql`now()` }),
            )
            .execute();
        await notifyMembers(trx, [{ userId: listing.ownerId, type: 'contact', listingId, actorId: viewer.id }]);
        return url;
    });
}

export async function listContacted(
    context: Context,
    userId: string,
    page: PageQuery,
): Promise<Page<ContactedListing>> {
    const query = selectCards(context.db)
        .innerJoin('contacts', 'contacts.listingId', 'listings.id')
        .select('contacts.contactedAt')
        .where('contacts.userId', '=', userId)
        .where(isOpenableAsMember(userId));
    const rows = await newestFirst(query, ['contacts.contactedAt', 'contacts.listingId'], page);
    return mapPage(rows, (row) => ({ ...toCard(context, row), contactedAt: row.contactedAt.toISOString() }));
}
