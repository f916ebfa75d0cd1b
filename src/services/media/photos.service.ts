import { sql } from 'kysely';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import {
    PUBLIC_FILE,
    cardFile,
    filesOf,
    fullFile,
    keyInUrl,
    newPhotoKey,
    previewFile,
    privateFile,
} from './photoFiles';
import { cleanPicture, smallerCopies } from './pictures';

const UNUSED_DAYS = 30;
const SWEEP_BATCH = 200;

/** Stores an upload and returns its key. */
export async function storePhoto(context: Context, ownerId: string, upload: Buffer, { isPrivate = false } = {}) {
    const { db, files } = context;
    const key = newPhotoKey();
    const picture = await cleanPicture(upload);
    // The row comes first, so that no crash leaves a file that nothing would ever remove.
    await db.insertInto('photos').values({ key, ownerId, private: isPrivate }).execute();
    try {
        await files.put(isPrivate ? privateFile(key) : fullFile(key), picture);
        if (!isPrivate) {
            const { card, preview } = await smallerCopies(picture);
            await files.put(cardFile(key), card);
            await files.put(previewFile(key), preview);
        }
    } catch (error) {
        await discardPhotos(context, [key]);
        throw error;
    }
    return key;
}

export const readPublicFile = async ({ files }: Context, name: string) =>
    PUBLIC_FILE.test(name) ? files.get(name) : null;

export const readPrivatePhoto = ({ files }: Context, key: string) => files.get(privateFile(key));

/** Turns addresses into keys, in order. Only the owner's own uploads are taken. */
export async function claimPhotos({ db }: Context, ownerId: string, urls: string[], field: string): Promise<string[]> {
    const keys = [...new Set(urls.map((url) => keyInUrl(url) ?? ''))];
    if (keys.length === 0) return [];
    const { numUpdatedRows } = await db
        .updateTable('photos')
        .set({ usedAt: sql`now()` })
        .where('key', 'in', keys)
        .where('ownerId', '=', ownerId)
        .where('private', '=', false)
        .executeTakeFirst();
    if (Number(numUpdatedRows) !== keys.length) throw new Failure('photo_unknown', { field });
    return keys;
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
export async function discardPhotos(context: Context, keys: string[]): Promise<void> {
    await context.db
        .updateTable('photos')
        .set({ ownerId: null })
        .where('key', '=', sql<string>`any(${keys})`)
        .execute();
    await removeOwnerlessPhotos(context);
}

export async function sweepUnusedPhotos(context: Context): Promise<void> {
    await sql`
        update photos set owner_id = null
        where used_at < now() - make_interval(days => ${UNUSED_DAYS})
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
