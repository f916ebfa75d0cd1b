import {
    type Lead,
    type ListingCard,
    PUBLIC_STATUSES,
    type Page,
    type PageQuery,
    type Received,
    type api,
    publicListingPath,
    replyMessage,
    soldBy,
    whatsappLink,
} from '@mercado-textil/domain';
import { type InferResult, sql } from 'kysely';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import type { Viewer } from '../accounts/viewer.service';
import { getOwnListing } from '../listings/ownListings.service';
import { selectCards, selectPosters, toCard, toPoster } from '../listings/presentation';
import { isOpenableAsMember, posterIsOpenTo } from '../listings/visibility';
import { mapPage, newestFirst } from '../paging';
import { signalsIn, textOfProfile } from '../trust/riskSignals';
import { contactsReceivedBy } from './contactsReceived';

/** The contacts that an owner may see. A block, a suspension or deleting the listing takes them away. */
const isLeadOf = (ownerId: string) => sql<boolean>`(
    listings.owner_id = ${ownerId} and listings.status <> 'removed'
    and ${posterIsOpenTo(ownerId, sql.ref('contacts.userId'))})`;

/** A listing that moderation hid may be a fraud, so it gives out no numbers. */
const canReply = sql<boolean>`(contacts.can_reply and listings.status <> 'hidden')`;

const selectLeads = ({ db }: Context, ownerId: string) =>
    selectPosters(db)
        .innerJoin('contacts', 'contacts.userId', 'users.id')
        .innerJoin('listings', 'listings.id', 'contacts.listingId')
        .select([
            'users.about',
            'users.written',
            'contacts.listingId',
            'contacts.count',
            'contacts.contactedAt',
            'contacts.type',
            'contacts.question',
            'contacts.color',
            'contacts.quantity',
            'contacts.quote',
            'contacts.unit as askedUnit',
            'contacts.repliedAt',
            'listings.kind',
            'listings.title',
            'listings.status',
            'listings.unit',
            'listings.pack',
            canReply.as('canReply'),
        ])
        .where(isLeadOf(ownerId));

type LeadRow = InferResult<ReturnType<typeof selectLeads>>[number] & { otherListings?: number };

function toLead(context: Context, row: LeadRow, offers: Map<string, ListingCard>): Lead {
    const member = toPoster(context, row);
    const { offerId, ...terms } = row.quote ?? { price: null };
    return {
        ...member,
        id: `${row.listingId}/${member.id}`,
        userId: member.id,
        listing: { id: row.listingId, kind: row.kind, title: row.title, status: row.status },
        count: row.count,
        contactedAt: row.contactedAt.toISOString(),
        type: row.type,
        question: row.question,
        color: row.color,
        quantity: row.quantity,
        unit: row.askedUnit ?? soldBy(row),
        quote: row.quote ? { ...terms, offer: offerId ? offers.get(offerId) : undefined } : undefined,
        warnings: signalsIn(`${row.quote?.note ?? ''}\n${textOfProfile(row)}`, context.publicUrl),
        canReply: row.canReply,
        repliedAt: row.repliedAt?.toISOString() ?? null,
        otherListings: row.otherListings,
    };
}

async function presentLeads(context: Context, ownerId: string, rows: Page<LeadRow>): Promise<Page<Lead>> {
    const offerIds = rows.items.flatMap(({ quote }) => quote?.offerId ?? []);
    const offers =
        offerIds.length > 0
            ? await selectCards(context.db)
                  .where('listings.id', 'in', offerIds)
                  .where(isOpenableAsMember(ownerId))
                  .execute()
            : [];
    const cards = new Map(offers.map((offer) => [offer.id, toCard(context, offer)]));
    return mapPage(rows, (row) => toLead(context, row, cards));
}

export async function listListingLeads(
    context: Context,
    owner: Viewer,
    listingId: string,
    { quoted, ...page }: Received<typeof api.listingLeads, 'query'>,
): Promise<Page<Lead>> {
    await getOwnListing(context, owner, listingId);
    let query = selectLeads(context, owner.id).where('contacts.listingId', '=', listingId);
    if (quoted) query = query.where('contacts.quote', 'is not', null);
    return presentLeads(context, owner.id, await newestFirst(query, ['contacts.contactedAt', 'contacts.userId'], page));
}

/** Only the keys, since it goes through all of the owner's leads. */
function latestOfEachMember({ db }: Context, ownerId: string, page: PageQuery) {
    const latest = sql<{ userId: string; listingId: string; otherListings: number }>`(
        select distinct on (user_id) user_id, listing_id, contacted_at,
            (count(*) over (partition by user_id))::int - 1 as other_listings
        from ${contactsReceivedBy(ownerId)} received where status <> 'removed'
        order by user_id, contacted_at desc, listing_id)`;
    const open = db
        .selectFrom(latest.as('latest'))
        .selectAll()
        .where(posterIsOpenTo(ownerId, sql.ref('latest.userId')));
    return newestFirst(open, ['latest.contactedAt', 'latest.userId'], page);
}

/** One row for each member, so that whoever asks about many listings does not bury the others. */
export async function listLeads(
    context: Context,
    ownerId: string,
    { userId, ...page }: Received<typeof api.myLeads, 'query'>,
): Promise<Page<Lead>> {
    const leads = selectLeads(context, ownerId);
    if (userId) {
        const theirs = leads.where('contacts.userId', '=', userId);
        const rows = await newestFirst(theirs, ['contacts.contactedAt', 'contacts.listingId'], page);
        return presentLeads(context, ownerId, rows);
    }
    const { items, nextCursor } = await latestOfEachMember(context, ownerId, page);
    const rows = await leads
        .where(sql<boolean>`contacts.user_id = any(${items.map((item) => item.userId)}::uuid[])`)
        .where(sql<boolean>`contacts.listing_id = any(${items.map((item) => item.listingId)}::uuid[])`)
        .execute();
    const shown = items.flatMap(({ userId, listingId, otherListings }) => {
        // `selectPosters` names the member's id `ownerId`.
        const row = rows.find((lead) => lead.ownerId === userId && lead.listingId === listingId);
        return row ? [{ ...row, otherListings }] : [];
    });
    return presentLeads(context, ownerId, { items: shown, nextCursor });
}

/** The only way in which the number of a member who made contact leaves the server. */
export async function replyToLead(context: Context, owner: Viewer, listingId: string, userId: string): Promise<string> {
    const listing = await getOwnListing(context, owner, listingId);
    const lead = await context.db
        .selectFrom('contacts')
        .innerJoin('listings', 'listings.id', 'contacts.listingId')
        .innerJoin('users', 'users.id', 'contacts.userId')
        .innerJoin('users as poster', 'poster.id', 'listings.ownerId')
        .select(['users.whatsapp', 'users.language', 'poster.businessName as sender', canReply.as('canReply')])
        .where('contacts.listingId', '=', listingId)
        .where('contacts.userId', '=', userId)
        .where(isLeadOf(owner.id))
        .$narrowType<{ whatsapp: string; sender: string }>()
        .executeTakeFirstOrThrow(() => new Failure('not_found'));
    if (!lead.canReply) throw new Failure('reply_not_allowed');

    await context.db
        .updateTable('contacts')
        .set({ repliedAt: sql`now()` })
        .where((eb) => eb.and({ listingId, userId }))
        .execute();
    const isPublic = PUBLIC_STATUSES.some((status) => status === listing.status);
    const link = isPublic ? context.publicUrl + publicListingPath(listingId) : undefined;
    return whatsappLink(lead.whatsapp, replyMessage(listing, { ...lead, link }));
}

export async function forbidReply({ db }: Context, userId: string, listingId: string): Promise<void> {
    await db
        .updateTable('contacts')
        .set({ canReply: false })
        .where((eb) => eb.and({ listingId, userId }))
        .execute();
}
