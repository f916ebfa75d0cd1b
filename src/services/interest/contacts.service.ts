import { tz } from '@date-fns/tz';
import {
    type ContactType,
    type ContactedListing,
    type Language,
    MARKET_TIME_ZONE,
    POSTERS_A_DAY,
    type Page,
    type Received,
    type api,
    contactMessage,
    marketDay,
    publicListingPath,
    soldBy,
    whatsappLink,
} from '@mercado-textil/domain';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { sql } from 'kysely';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { checkAccess } from '../accounts/access';
import { claimDailyQuota } from '../accounts/dailyQuota';
import { PHONE_COLUMNS, withoutPhones } from '../accounts/ownPhones';
import { personOfMember } from '../accounts/subjects';
import type { Viewer } from '../accounts/viewer.service';
import type { Idempotency } from '../idempotency/idempotency.service';
import type { ListingRow } from '../listings/listings.tables';
import { selectCards, toCard } from '../listings/presentation';
import { isOpenableAsMember, posterIsOpenTo } from '../listings/visibility';
import { lockName } from '../namedLock';
import { mapPage, newestFirst } from '../paging';
import { addToCounter, writeEvent } from './events.service';
import { flagText } from '../trust/flags.service';
import { type CheckedQuote, readOrder, readQuote } from './inquiry';
import { lockTarget, requireAvailable } from './interestTarget';
import { asLastSeen, snapshotOf } from './lastSeen';
import { notifyMembers } from './notifications.service';

type Contact = Omit<Received<typeof api.recordEvent, 'body'>, 'type'> & { type: ContactType };

/** A contact, once it has been checked against its listing. */
interface Inquiry extends Omit<Contact, 'quote'> {
    quote?: CheckedQuote;
    /** Sent again after a lost reply, and so already counted. */
    isRepeat?: boolean;
}

/** Keeps one person from harvesting everyone's numbers, whichever account they use. */
async function checkAllowance(trx: Transaction, person: string, posterId: string): Promise<void> {
    if (await claimDailyQuota(trx, { subject: ['contacts', person], limit: POSTERS_A_DAY }, posterId)) return;
    const waitMs = +startOfTomorrow({ in: tz(MARKET_TIME_ZONE) }) - Date.now();
    throw new Failure('too_many_contacts', { retryAfter: Math.ceil(waitMs / 1000) });
}

const readProfile = ({ db }: Transaction, userId: string) =>
    db
        .selectFrom('users')
        .select([...PHONE_COLUMNS, 'businessName', 'language'])
        .where('id', '=', userId)
        .$narrowType<{ whatsapp: string; businessName: string }>()
        .executeTakeFirstOrThrow();

type Profile = Awaited<ReturnType<typeof readProfile>>;

async function linkTo(trx: Transaction, listing: ListingRow, sender: Profile, inquiry: Inquiry): Promise<string> {
    const { whatsapp, callPhone, language } = await readProfile(trx, listing.ownerId);
    if (inquiry.type === 'contact_call') {
        if (!callPhone) throw new Failure('no_call_number');
        return `tel:${callPhone}`;
    }
    const { quote } = inquiry;
    const linkOf = ({ id }: ListingRow) => trx.publicUrl + publicListingPath(id);
    const offer = quote?.offer && { title: quote.offer.title, link: linkOf(quote.offer) };
    const text = contactMessage(listing, {
        ...inquiry,
        sender: sender.businessName,
        language,
        link: linkOf(listing),
        quote: quote && { ...quote.terms, unit: quote.unit, offer },
    });
    return whatsappLink(whatsapp, text);
}

async function saveLead({ db }: Transaction, userId: string, listing: ListingRow, sender: Profile, inquiry: Inquiry) {
    const { type, question, color, quantity, quote, allowReply, isRepeat } = inquiry;
    // What is undefined is left out of the statement, so the earlier value stays.
    const latest = {
        day: marketDay(new Date()),
        type,
        question,
        color,
        quantity,
        quote: quote && JSON.stringify(withoutPhones(sender, quote.terms, ['note'])),
        unit: quote?.unit ?? (quantity === undefined ? undefined : soldBy(listing)),
        canReply: allowReply,
        seen: JSON.stringify(snapshotOf(listing)),
        repliedAt: null,
    };
    await db
        .insertInto('contacts')
        .values({ userId, listingId: listing.id, ...latest })
        .onConflict((conflict) =>
            conflict
                .columns(['userId', 'listingId'])
                .doUpdateSet({ ...latest, contactedAt: sql`now()`, count: sql`contacts.count + ${isRepeat ? 0 : 1}` }),
        )
        .execute();
}

/** Counts the contact and returns its link: the only way in which a poster's number leaves the server. */
export function recordContact(
    context: Context,
    viewer: Viewer | null,
    contact: Contact,
    language: Language,
    idempotency: Idempotency | null = null,
): Promise<string> {
    if (!viewer) throw new Failure('sign_in_required');
    checkAccess('trader', viewer);
    const { listingId } = contact;

    return transact(context, async (trx) => {
        const person = await personOfMember(trx, viewer.id);
        // One contact at a time for each person, so that the allowance holds.
        await lockName(trx, `contacts:${person}`);
        const listing = requireAvailable(await lockTarget(trx, viewer, listingId), viewer);
        const quote = contact.quote && (await readQuote(trx, listing, viewer.id, contact.quote));
        const inquiry = { ...contact, ...readOrder(listing, contact, language), quote };
        await checkAllowance(trx, person, listing.ownerId);
        const sender = await readProfile(trx, viewer.id);
        const url = await linkTo(trx, listing, sender, inquiry);

        // Not `writeOnce`, which would store the link, and with it the poster's number.
        const oncePer = idempotency ? JSON.stringify(idempotency) : undefined;
        const isRepeat = !(await writeEvent(trx, contact.type, listing, viewer, oncePer));
        await saveLead(trx, viewer.id, listing, sender, { ...inquiry, isRepeat });
        if (isRepeat) return url;
        await addToCounter(trx, listingId, 'contactCount');
        if (quote?.terms.note) await flagText(trx, viewer.id, quote.terms.note);
        const detail = quote && ({ quoted: true } as const);
        await notifyMembers(trx, [{ userId: listing.ownerId, type: 'contact', listingId, actorId: viewer.id, detail }]);
        return url;
    });
}

export async function listContacted(
    context: Context,
    userId: string,
    { listingId, ...page }: Received<typeof api.myContacted, 'query'>,
): Promise<Page<ContactedListing>> {
    const openable = isOpenableAsMember(userId);
    let query = selectCards(context.db)
        .innerJoin('contacts', 'contacts.listingId', 'listings.id')
        .select(['contacts.contactedAt', 'contacts.canReply', 'contacts.seen', openable.as('openable')])
        .select(['contacts.quote', 'contacts.unit as quotedUnit', 'users.businessName'])
        .$narrowType<{ businessName: string }>()
        .where('contacts.userId', '=', userId)
        .where(posterIsOpenTo(userId))
        .where((eb) => eb.or([openable, eb('contacts.seen', 'is not', null)]));
    if (listingId) query = query.where('contacts.listingId', '=', listingId);
    const rows = await newestFirst(query, ['contacts.contactedAt', 'contacts.listingId'], page);
    return mapPage(rows, (row) => ({
        ...toCard(context, row.openable || !row.seen ? row : asLastSeen(row, row.seen)),
        businessName: row.businessName,
        contactedAt: row.contactedAt.toISOString(),
        allowReply: row.canReply,
        quote: row.quote && row.quotedUnit ? { ...row.quote, unit: row.quotedUnit } : undefined,
    }));
}
