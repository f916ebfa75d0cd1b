import { setImmediate as nextTurn } from 'node:timers/promises';
import { marketDay } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import { Failure } from '../../failure';
import { type Allowance, refund, spend } from '../accounts/allowances';
import { type Channel, channelOf, deliver, hasGateway } from '../accounts/gateways';
import { smsBudget } from '../accounts/limits';
import { listNotifications } from '../interest/inbox.service';
import { type News, digestMail, digestSms } from './digestMessage';

const MOST_READ = 50;
/** After this many failures in a row the gateway is taken to be down, and the rest wait for the next run. */
const MOST_FAILURES = 5;

/** Digests take at most a quarter of the day's SMS, and none once half are spent. The rest is for sign-in codes. */
function smsAllowances(context: Context): Allowance[] {
    const budget = smsBudget(context);
    return [
        { ...budget, limit: Math.floor(budget.limit / 2) },
        { ...budget, scope: 'digest sms', limit: Math.floor(budget.limit / 4) },
    ];
}

const isDue = (today: string) => sql<boolean>`(digests.enabled and digests.tried_on is distinct from ${today}
    and exists (select from users where users.id = digests.user_id and users.status = 'active'))`;

/** Those who have waited longest come first, so that a short budget goes round. */
const dueMembers = ({ db }: Context, today: string) =>
    db
        .selectFrom('digests')
        .innerJoin('users as member', 'member.id', 'digests.userId')
        .select(['userId', 'stopToken', 'coveredUntil', 'authId', 'language', 'mutedAlerts'])
        .where(isDue(today))
        .where(
            sql<boolean>`exists (select from notifications
                where user_id = digests.user_id and not read and created_at > digests.covered_until)`,
        )
        .orderBy(sql`tried_on nulls first`)
        .orderBy('coveredUntil')
        .execute();
type Member = Awaited<ReturnType<typeof dueMembers>>[number];

/** Read through the inbox, so that blocks and suspensions hide here what they hide there. */
async function newsFor(context: Context, { userId, language, stopToken, coveredUntil, mutedAlerts }: Member) {
    const { items, nextCursor } = await listNotifications(context, userId, { limit: MOST_READ }, language);
    const recent = items.filter(({ createdAt }) => new Date(createdAt) > coveredUntil);
    const notifications = recent.filter(({ read, type }) => !read && !mutedAlerts.some((muted) => muted === type));
    const isPartial = nextCursor !== null && recent.length === items.length;
    return { notifications, isPartial, language, stopToken } satisfies News;
}

/** Whichever server marks the day first is the one that sends. */
const claimDay = (context: Context, userId: string, today: string, allowances: Allowance[]) =>
    transact(context, async (trx) => {
        const { numUpdatedRows } = await trx.db
            .updateTable('digests')
            .set({ triedOn: today })
            .where('userId', '=', userId)
            .where(isDue(today))
            .executeTakeFirst();
        if (numUpdatedRows > 0) await spend(trx, ...allowances);
        return numUpdatedRows > 0;
    });

/** A failed message may have gone out all the same, so it is not repeated. Its news goes in the next day's. */
async function sendDigest(context: Context, channel: Channel, member: Member, today: string) {
    const { db, publicUrl } = context;
    const news = await newsFor(context, member);
    const [newest] = news.notifications;
    const allowances = channel === 'sms' ? smsAllowances(context) : [];
    if (!newest || !(await claimDay(context, member.userId, today, allowances))) return 'skipped';
    try {
        await deliver(
            context,
            member.authId,
            channel === 'sms' ? digestSms(publicUrl, news) : digestMail(publicUrl, news),
        );
    } catch {
        await refund(context, ...allowances);
        return 'failed';
    }
    await db
        .updateTable('digests')
        .set({ coveredUntil: new Date(newest.createdAt) })
        .where('userId', '=', member.userId)
        .execute();
    return 'sent';
}

async function sendBy(context: Context, channel: Channel, members: Member[], today: string): Promise<void> {
    let failures = 0;
    try {
        for (const member of members) {
            const outcome = await sendDigest(context, channel, member, today);
            if (outcome !== 'skipped') failures = outcome === 'failed' ? failures + 1 : 0;
            if (failures === MOST_FAILURES) return;
            await nextTurn();
        }
    } catch (error) {
        if (!(error instanceof Failure && error.code === 'sms_budget_spent')) throw error;
        context.log.warn('digests have used their share of the SMS budget');
    }
}

/** Sends each member who asked for it one message a day about their unread notifications, if there are new ones. */
export async function sendDigests(context: Context, now = new Date()): Promise<void> {
    const today = marketDay(now);
    const members = await dueMembers(context, today);
    for (const channel of ['email', 'sms'] as const) {
        const reached = members.filter(({ authId }) => channelOf(authId) === channel);
        if (hasGateway(context.settings, channel)) await sendBy(context, channel, reached, today);
    }
}
