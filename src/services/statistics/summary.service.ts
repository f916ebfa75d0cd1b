import {
    type AiSummary,
    type Language,
    SUMMARY_WAIT_HOURS,
    type SummaryStatus,
    formatWait,
} from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import { gatherFacts, hasEnoughData } from './summaryFacts';
import { writeByModel } from './summaryModel';
import { writeByRules } from './summaryRules';

const LEASE_MARGIN_SECONDS = 30;

const writerOf = ({ settings }: Context) => (settings.AI_BASE_URL ? 'model' : 'rules');

async function findLast({ db }: Context, userId: string): Promise<AiSummary | null> {
    const row = await db
        .selectFrom('aiSummaries')
        .selectAll()
        .where('userId', '=', userId)
        .orderBy('createdAt', 'desc')
        .limit(1)
        .executeTakeFirst();
    return row ? { ...row, createdAt: row.createdAt.toISOString() } : null;
}

function secondsToWait(last: AiSummary | null): number {
    if (!last) return 0;
    const age = Math.max(0, Date.now() - Date.parse(last.createdAt)) / 1000;
    return Math.max(0, Math.ceil(SUMMARY_WAIT_HOURS * 3600 - age));
}

async function refuseIfTooSoon(context: Context, userId: string): Promise<void> {
    const retryAfter = secondsToWait(await findLast(context, userId));
    if (retryAfter > 0) throw new Failure('summary_too_soon', { retryAfter, values: { wait: formatWait(retryAfter) } });
}

/** Runs one `work` at a time for a member, across servers, without holding a transaction or a connection. */
async function withLease<Result>({ db, settings }: Context, userId: string, work: () => Promise<Result>) {
    const seconds = Math.ceil(settings.AI_TIMEOUT_SECONDS) + LEASE_MARGIN_SECONDS;
    const expiresAt = sql<Date>`now() + make_interval(secs => ${seconds})`;
    const lease = await db
        .insertInto('summaryLeases')
        .values({ userId, expiresAt })
        .onConflict((conflict) =>
            conflict
                .column('userId')
                .doUpdateSet({ expiresAt })
                .where('summaryLeases.expiresAt', '<', sql<Date>`now()`),
        )
        .returning('expiresAt')
        .executeTakeFirst();
    if (!lease) throw new Failure('summary_in_progress', { retryAfter: seconds });
    try {
        return await work();
    } finally {
        await db
            .deleteFrom('summaryLeases')
            .where('userId', '=', userId)
            .where('expiresAt', '=', lease.expiresAt)
            .execute();
    }
}

export async function getLastSummary(context: Context, userId: string): Promise<AiSummary> {
    const last = await findLast(context, userId);
    if (!last) throw new Failure('no_summary');
    return last;
}

export async function getSummaryStatus(context: Context, userId: string): Promise<SummaryStatus> {
    // The lease first: a summary is saved before its lease ends, so one of the two is always seen.
    const lease = await context.db
        .selectFrom('summaryLeases')
        .select('userId')
        .where('userId', '=', userId)
        .where('expiresAt', '>', sql<Date>`now()`)
        .executeTakeFirst();
    const last = await findLast(context, userId);
    return {
        last,
        writer: writerOf(context),
        enoughData: await hasEnoughData(context.db, userId),
        waitSeconds: secondsToWait(last),
        writing: lease !== undefined,
    };
}

export async function generateSummary(context: Context, userId: string, language: Language): Promise<AiSummary> {
    await refuseIfTooSoon(context, userId);
    return withLease(context, userId, async () => {
        // Another call may have finished between the first check and the lease.
        await refuseIfTooSoon(context, userId);
        if (!(await hasEnoughData(context.db, userId))) throw new Failure('not_enough_data');

        const facts = await gatherFacts(context.db, userId, language);
        const writer = writerOf(context);
        const markdown =
            writer === 'model' ? await writeByModel(context, facts, language) : writeByRules(facts, language);
        // Selecting from users writes nothing if the account was deleted while the model wrote.
        await sql`
            insert into ai_summaries (user_id, period_days, markdown, writer)
            select id, ${facts.periodDays}, ${markdown}, ${writer} from users where id = ${userId} for key share
        `.execute(context.db);
        return getLastSummary(context, userId);
    });
}
