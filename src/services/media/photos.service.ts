import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import { Failure } from '../../failure';
import { type Allowance, spend } from '../accounts/allowances';
import { subjectOf } from '../accounts/subjects';
import { mayServePhoto } from './access';
import { fingerprintOf } from './fingerprints';
import { PUBLIC_FILE, cardFile, fullFile, keyInUrl, newPhotoKey, previewFile, privateFile } from './photoFiles';
import { cleanPicture, smallerCopies } from './pictures';
import { discardPhoto } from './removal.service';

const uploadAllowance = (context: Context, ownerId: string): Allowance => ({
    subject: subjectOf(context, ownerId),
    scope: 'uploads',
    limit: context.settings.UPLOADS_PER_DAY,
    seconds: 24 * 60 * 60,
    refusal: 'too_many_photos',
});

/** Stores an upload and returns its key. */
export async function storePhoto(context: Context, ownerId: string, upload: Buffer, { isPrivate = false } = {}) {
    const { db, files } = context;
    const key = newPhotoKey();
    await transact(context, (trx) => spend(trx, uploadAllowance(context, ownerId)));
    const picture = await cleanPicture(upload);
    const copies = isPrivate ? null : await smallerCopies(picture);
    const fingerprint = copies && (await fingerprintOf(copies.card));
    // The row comes first, so that no crash leaves a file that nothing would ever remove.
    await db.insertInto('photos').values({ key, ownerId, private: isPrivate, fingerprint }).execute();
    try {
        await files.put(isPrivate ? privateFile(key) : fullFile(key), picture);
        if (copies) {
            await files.put(cardFile(key), copies.card);
            await files.put(previewFile(key), copies.preview);
        }
    } catch (error) {
        await discardPhoto(context, key);
        throw error;
    }
    return key;
}

export async function readPublicFile(context: Context, name: string, signature?: string): Promise<Buffer | null> {
    const key = PUBLIC_FILE.exec(name)?.[1];
    return key && (await mayServePhoto(context, key, signature)) ? context.files.get(name) : null;
}

export const readPrivatePhoto = ({ files }: Context, key: string) => files.get(privateFile(key));

/** Those of the keys that are the owner's own uploads. It marks them as in use. */
export async function keepOwnPhotos({ db }: Context, ownerId: string, keys: string[]): Promise<Set<string>> {
    if (keys.length === 0) return new Set();
    const kept = await db
        .updateTable('photos')
        .set({ usedAt: sql`now()` })
        .where('key', 'in', keys)
        .where('ownerId', '=', ownerId)
        .where('private', '=', false)
        .returning('key')
        .execute();
    return new Set(kept.map(({ key }) => key));
}

/** Turns addresses into keys, in order. Only the owner's own uploads are taken. */
export async function claimPhotos(context: Context, ownerId: string, urls: string[], field: string): Promise<string[]> {
    const keys = [...new Set(urls.map((url) => keyInUrl(url) ?? ''))];
    if ((await keepOwnPhotos(context, ownerId, keys)).size !== keys.length)
        throw new Failure('photo_unknown', { field });
    return keys;
}
