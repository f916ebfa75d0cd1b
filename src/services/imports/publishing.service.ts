import { randomUUID } from 'node:crypto';
import type { ImportDetail, Language } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { enqueue } from '../../jobs/tasks';
import { holdMember } from '../accounts/holdMember';
import type { MemberPhones } from '../accounts/ownPhones';
import { limitLargeChange } from '../listings/largeChanges';
import { type Changes, editedRow, isNews, newRow } from '../listings/listingRules';
import { insertListings, saveEdits } from '../listings/listingWrites';
import { lockingListings } from '../listings/lockOrder';
import { keepOwnPhotos } from '../media/photos.service';
import { lockName } from '../namedLock';
import type { Write } from './plan/plan';
import { describeFailure } from './plan/problems';
import { makePlan, storeRows } from './plans';
import { getImport, ownImport } from './reading.service';

/** The embedded database answers nobody else during a transaction, so each is kept to tens of milliseconds. */
export const PUBLISH_BATCH = 100;

interface Job {
    id: string;
    ownerId: string;
    language: Language;
}

interface Waiting {
    position: number;
    write: Write;
}

export async function publishImport(context: Context, ownerId: string, id: string): Promise<ImportDetail> {
    const { progress } = await getImport(context, ownerId, id);
    await transact(context, async (trx) => {
        await holdMember(trx, ownerId);
        // Starts take turns, so that their times are in the order of their commits.
        await lockName(trx, `imports ${ownerId}`);
        const started = await trx.db
            .updateTable('imports')
            .set({ status: 'publishing', startedAt: sql`clock_timestamp()` })
            .where((eb) => eb.and({ id, status: 'preview' }))
            .returning('id')
            .executeTakeFirst();
        if (!started) return;
        await limitLargeChange(trx, ownerId, progress.total);
        await enqueue(trx, 'import_step', { ownerId });
    });
    return getImport(context, ownerId, id);
}

/** Runs `work` holding the member and the import, unless the import is over or the member is gone. */
async function withLockedImport(
    context: Context,
    { id, ownerId }: Job,
    work: (trx: Transaction, poster: MemberPhones) => Promise<void>,
) {
    await transact(context, async (trx) => {
        const poster = await holdMember(trx, ownerId).catch((error: unknown) => {
            if (!(error instanceof Failure)) throw error;
        });
        const held = await ownImport(trx, ownerId, id)
            .select('id')
            .where('status', '=', 'publishing')
            .forNoKeyUpdate()
            .executeTakeFirst();
        if (poster && held) await work(trx, poster);
    });
}

/** The listings may have changed since the preview, perhaps by another import of the same list. */
async function planAgain(context: Context, job: Job): Promise<void> {
    const { id, ownerId, language } = job;
    const { tables, corrections, createdAt } = await ownImport(context, ownerId, id)
        .selectAll()
        .executeTakeFirstOrThrow();
    const plan = tables && (await makePlan(context, ownerId, { tables, corrections, loadedAt: createdAt, language }));
    await withLockedImport(context, job, async (trx) => {
        const { numUpdatedRows } = await trx.db
            .updateTable('imports')
            .set({ tables: null, overview: plan ? JSON.stringify(plan.overview) : undefined })
            .where('id', '=', id)
            .where('tables', 'is not', null)
            .executeTakeFirst();
        if (plan && numUpdatedRows > 0) await storeRows(trx, id, plan);
    });
}

/** Locks the listings that the rows name, and returns them by id. */
async function lockListings(trx: Transaction, ownerId: string, rows: Waiting[]) {
    const ids = rows.flatMap(({ write }) => ('create' in write ? (write.takesCodeOf ?? []) : write.listingId));
    const named = sql<boolean>`owner_id = ${ownerId} and id = any(${ids}::uuid[])`;
    const listings = await lockingListings(trx, named).selectAll().execute();
    return new Map(listings.map((listing) => [listing.id, listing]));
}

const photosOf = ({ write }: Waiting) => ('create' in write ? write.create : write.changes).photos ?? [];

async function writeRows(
    trx: Transaction,
    { id, ownerId, language }: Job,
    poster: MemberPhones,
    rows: Waiting[],
): Promise<void> {
    const listings = await lockListings(trx, ownerId, rows);
    const kept = await keepOwnPhotos(trx, ownerId, rows.flatMap(photosOf));
    // Listings of one instant are ordered by id, so rising ids keep the list's order.
    const ids = rows.map(() => randomUUID()).sort();
    const inserts: Parameters<typeof insertListings>[2] = [];
    const edits: Parameters<typeof saveEdits>[2] = [];

    const written = rows.map((row, index) => {
        const { position, write } = row;
        const photos = photosOf(row).filter((key) => kept.has(key));
        if ('create' in write) {
            const listingId = ids[index] ?? randomUUID();
            const sold = listings.get(write.takesCodeOf ?? '');
            if (sold)
                edits.push({
                    before: sold,
                    after: { ...sold, sku: null, written: { ...sold.written, sku: undefined } },
                });
            inserts.push({ ...newRow(poster, { ...write.create, photos }), id: listingId });
            return { position, listingId, news: listingId };
        }
        const before = listings.get(write.listingId);
        if (!before) throw new Failure('listing_not_found');
        const changes: Changes = { ...write.changes, photos: photos.length > 0 ? photos : undefined };
        const after = editedRow(poster, before, changes, language);
        edits.push({ before, after });
        return { position, listingId: before.id, news: isNews(before, after) ? before.id : null };
    });
    await saveEdits(trx, ownerId, edits);
    await insertListings(trx, ownerId, inserts);
    await sql`
        update import_rows set write = null, news_of = news, summary = summary || jsonb_build_object('listingId', "listingId")
        from jsonb_to_recordset(${JSON.stringify(written)}::text::jsonb) as written (position integer, "listingId" uuid, news uuid)
        where import_id = ${id} and import_rows.position = any(${rows.map(({ position }) => position)}::integer[])
            and import_rows.position = written.position`.execute(trx.db);
}

/** Data that the database itself refuses (SQLSTATE classes 22 and 23) would be refused at every retry too. */
function refusalIn(error: unknown): Failure | undefined {
    if (error instanceof Failure) return error;
    return /^2[23]...$/.test(String((error as { code?: unknown }).code))
        ? new Failure('unreadable_request')
        : undefined;
}

/** Writes the rows, or if a rule refuses any, each by itself, so that it holds back no other. */
async function writeOrSkip(trx: Transaction, job: Job, poster: MemberPhones, rows: Waiting[]): Promise<void> {
    await sql`savepoint batch`.execute(trx.db);
    try {
        await writeRows(trx, job, poster, rows);
    } catch (error) {
        const failure = refusalIn(error);
        if (!failure) throw error;
        await sql`rollback to savepoint batch`.execute(trx.db);
        const [only, another] = rows;
        if (only && !another) {
            const problem = JSON.stringify({ problem: describeFailure(failure, job.language), changes: [] });
            await trx.db
                .updateTable('importRows')
                .set({ outcome: 'skipped', write: null, summary: sql`summary || ${problem}::text::jsonb` })
                .where((eb) => eb.and({ importId: job.id, position: only.position }))
                .execute();
        } else {
            for (const row of rows) await writeOrSkip(trx, job, poster, [row]);
        }
    }
    await sql`release savepoint batch`.execute(trx.db);
}

/** Buyers are told once, of the whole list. */
async function finish(trx: Transaction, { id }: Job): Promise<void> {
    const news = await trx.db
        .selectFrom('importRows')
        .select('newsOf')
        .where('importId', '=', id)
        .orderBy('position')
        .execute();
    const listingIds = news.flatMap(({ newsOf }) => newsOf ?? []);
    await trx.db.updateTable('imports').set({ status: 'done' }).where('id', '=', id).execute();
    if (listingIds.length > 0) await enqueue(trx, 'listings_changed', { listingIds });
}

const writeBatch = (context: Context, job: Job) =>
    withLockedImport(context, job, async (trx, poster) => {
        const rows = await trx.db
            .selectFrom('importRows')
            .select(['position', 'write'])
            .where('importId', '=', job.id)
            .where('write', 'is not', null)
            .$narrowType<{ write: Write }>()
            .orderBy('position')
            .limit(PUBLISH_BATCH)
            .execute();
        if (rows.length > 0) await writeOrSkip(trx, job, poster, rows);
        if (rows.length < PUBLISH_BATCH) await finish(trx, job);
    });

/**
 * Does one step of a member's oldest unfinished import, and queues the next. Their imports thus run one after another,
 * and each sees what the last one wrote. A row is marked in the transaction that writes it, so a step can run twice.
 */
export async function runImportStep(context: Context, { ownerId }: { ownerId: string }): Promise<void> {
    const job = await context.db
        .selectFrom('imports')
        .select(['id', 'ownerId', 'language', sql<boolean>`tables is null`.as('isPlanned')])
        .where((eb) => eb.and({ ownerId, status: 'publishing' }))
        .orderBy('startedAt')
        .limit(1)
        .executeTakeFirst();
    if (!job) return;
    await (job.isPlanned ? writeBatch(context, job) : planAgain(context, job));
    await transact(context, (trx) => enqueue(trx, 'import_step', { ownerId }));
}
