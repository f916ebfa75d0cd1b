import sharp from 'sharp';
import type { Context } from '../../context';
import { cardFile } from './photoFiles';

const SIDE = 8;
/** Of 255. Compressing or resizing a photo again moves no cell further than this. */
const TOLERANCE = 6;

/** A photo's colours on a coarse grid. The usual grey hashes take every plain fabric for the same photo. */
export async function fingerprintOf(card: Buffer): Promise<string> {
    const cells = await sharp(card).resize(SIDE, SIDE, { fit: 'fill' }).removeAlpha().raw().toBuffer();
    return cells.toString('base64');
}

export function isSamePhoto(one: string, other: string): boolean {
    const cells = Buffer.from(other, 'base64');
    return Buffer.from(one, 'base64').every((cell, at) => Math.abs(cell - (cells[at] ?? Infinity)) <= TOLERANCE);
}

/** In the order of the keys. Photos from before fingerprints were stored get theirs from their files. */
export async function readFingerprints({ db, files }: Context, keys: string[]): Promise<string[]> {
    if (keys.length === 0) return [];
    const stored = await db.selectFrom('photos').select(['key', 'fingerprint']).where('key', 'in', keys).execute();
    const fingerprints: string[] = [];
    for (const key of keys) {
        const known = stored.find((photo) => photo.key === key)?.fingerprint;
        const card = known ? null : await files.get(cardFile(key));
        const fingerprint = card ? await fingerprintOf(card) : known;
        if (fingerprint) fingerprints.push(fingerprint);
    }
    return fingerprints;
}
