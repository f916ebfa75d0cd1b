import { PHOTO_LIMITS } from '@mercado-textil/domain/listing/terms';
import type { PhotoProblem } from '../constants/photoProblems';
import { currentTexts } from '../i18n';
import type { UploadFile } from './filePart';
import { inspectPicture, isHeic } from './photos/inspectPicture';
import { photoDevice } from './photos/photoDevice';
import type { Original, PhotoSource } from './photos/types';

export type { PhotoSource };

/** Above the 200 megapixels of the largest phone cameras. The server's limits apply only to the shrunk copy. */
const ORIGINAL_LIMITS = { bytes: 100 * 1024 * 1024, pixels: 210_000_000 };

const exceeds = (original: Original, limits: typeof ORIGINAL_LIMITS) =>
    original.bytes > limits.bytes || original.pixels > limits.pixels;

export const isTooLarge = (original: Original) => exceeds(original, ORIGINAL_LIMITS);

/** Checks a chosen file and shrinks it to an upright JPEG. */
export async function preparePhoto(original: Original): Promise<{ uri: string } | { problem: PhotoProblem }> {
    if (isTooLarge(original)) return { problem: 'tooLarge' };
    const bytes = await photoDevice.read(original.uri).catch(() => undefined);
    if (!bytes) return { problem: 'damaged' };
    const [verdict, serverConverts] = [inspectPicture(bytes), isHeic(bytes)];
    if (verdict === 'cutShort') return { problem: 'damaged' };
    try {
        return { uri: await photoDevice.shrink(original.uri) };
    } catch {
        if (exceeds(original, PHOTO_LIMITS)) return { problem: 'tooLarge' };
        // Most browsers, and Android before 9, cannot decode HEIC, so it goes to the server as it is.
        if (serverConverts) return { uri: original.uri };
        return { problem: verdict === 'whole' ? 'damaged' : 'notPicture' };
    }
}

/** A `message` is in the user's language and fit to show. After `denied`, also show a `SettingsButton`. */
export type PickedPhoto =
    | { status: 'picked'; file: UploadFile }
    | { status: 'cancelled' }
    | { status: 'denied' | 'unreadable'; message: string };

/** One photo from the camera or the gallery, ready to upload. It never rejects. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
    const words = currentTexts().posting.picker;
    const choice = await photoDevice.choose(source, 1);
    if (choice.status === 'denied') return { status: 'denied', message: words.denied[source] };
    if (choice.status === 'unavailable') return { status: 'unreadable', message: words.unavailable[source] };
    const original = choice.status === 'chosen' && choice.originals[0];
    if (!original) return { status: 'cancelled' };
    const prepared = await preparePhoto(original);
    return 'uri' in prepared
        ? { status: 'picked', file: prepared }
        : { status: 'unreadable', message: words.problems[prepared.problem] };
}
