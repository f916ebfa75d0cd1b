import { sql } from 'kysely';
import type { Context } from '../../context';
import { daysAgo } from '../daysAgo';
import { filesOf } from './photoFiles';

const UNUSED_DAYS = 30;
const SWEEP_BATCH = 200;

/** Marks a photo for removal, which can be done in the same commit as the change that ends its use. */
export async function releasePhoto({ db }: Context, key: string): Promise<void> {
    await db.updateTable('photos').set({ ownerId: null }).where('key', '=', key).execute();
}

/** Removes the files of photos that have no owner. If the store is away, the daily sweep finishes the job. */
export async function removeOwnerlessPhotos({ db, files, log }: Context): Promise<void> {
    const ownerless = db
        .selectFrom('photos')
        .select(['key', 'private'])
        .where('ownerId', 'is', null)
        .limit(SWEEP_BATCH);
    try {
        for (let batch = await ownerless.execute(); batch.length > 0; batch = await ownerless.execute()) {
            await Promise.all(batch.flatMap(filesOf).map((name) => files.remove(name)));
            await db
                .deleteFrom('photos')
                .where(
                    'key',
                    'in',
                    batch.map((photo) => photo.key),
                )
                .execute();
        }
    } catch (err) {
        log.warn({ err }, 'photo files left for the next sweep');
    }
}

/** Call it outside a transaction, since removing files cannot be rolled back. */
export async function discardPhoto(context: Context, key: string): Promise<void> {
    await releasePhoto(context, key);
    await removeOwnerlessPhotos(context);
}

export async function sweepUnusedPhotos(context: Context): Promise<void> {
    await sql`
        update photos set owner_id = null
        where used_at < ${daysAgo(UNUSED_DAYS)}
          and not private
          and not exists (select from users where logo_key = photos.key)
          and not exists (select from (select unnest(photos) as key from listings) shown where shown.key = photos.key)
    `.execute(context.db);
    // A crash between storing a document and saving its request leaves one that nothing holds.
    await sql`
        update photos set owner_id = null
        where private
          and used_at < now() - interval '1 hour'
          and not exists (select from verification_requests where document_key = photos.key)
    `.execute(context.db);
    await removeOwnerlessPhotos(context);
}
