import { PHOTO_LIMITS } from '@mercado-textil/domain/listing/terms';
import type { PhotoProblem } from '../constants/photoProblems';
import { currentTexts } from '../i18n';
import type { UploadFile } from './filePart';
import { inspectPicture } from './photos/inspectPicture';
import { photoDevice } from './photos/photoDevice';
import type { Original, PhotoSource } from './photos/types';

export type { PhotoSource };

/** Checks a chosen file and shrinks it to an upright JPEG. */
export async function preparePhoto(original: Original): Promise<{ uri: string } | { problem: PhotoProblem }> {
    if (original.bytes > PHOTO_LIMITS.bytes || original.pixels > PHOTO_LIMITS.pixels) return { problem: 'tooLarge' };
    const verdict = await photoDevice.read(original.uri).then(inspectPicture, () => 'cutShort');
    if (verdict === 'cutShort') return { problem: 'damaged' };
    // Another format, as an iPhone's HEIC, is taken if the device can decode it.
    return photoDevice.shrink(original.uri).then(
        (uri) => ({ uri }),
        () => ({ problem: verdict === 'whole' ? 'damaged' : 'notPicture' }),
    );
}

/** A `message` is in the user's language and fit to show. After `denied`, also offer `Linking.openSettings()`. */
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
