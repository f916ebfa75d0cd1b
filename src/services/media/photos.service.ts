import { sql } from 'kysely';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import { PUBLIC_FILE, cardFile, fullFile, keyInUrl, newPhotoKey, previewFile, privateFile } from './photoFiles';
import { cleanPicture, smallerCopies } from './pictures';
import { discardPhoto } from './removal.service';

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
        await discardPhoto(context, key);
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
