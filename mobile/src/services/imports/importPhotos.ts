import { IMPORT_LIMITS } from '@mercado-textil/domain/priceLists/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { create } from 'zustand';
import { RETRY_DELAYS_MS } from '../../constants/uploads';
import { currentTexts } from '../../i18n';
import { ApiError, errorMessage } from '../ApiError';
import { call } from '../client';
import { preparePhoto } from '../photoPicker';
import { photoDevice } from '../photos/photoDevice';
import type { Original } from '../photos/types';
import { correctImport } from './imports';

const LONGEST_WAIT_SECONDS = 60;
/** Each attachment has the list planned again, and closing the app loses those not yet attached. */
const ATTACHED_TOGETHER = 10;

export interface ChosenPhoto {
    name: string;
    original: Original;
    /** How far it got, which a retry does not repeat. */
    shrunk?: string;
    url?: string;
}

interface Progress {
    done: number;
    total: number;
    failed: { photo: ChosenPhoto; cause: string }[];
}

const IDLE: Progress = { done: 0, total: 0, failed: [] };
const useAllProgress = create<Record<string, Progress>>(() => ({}));

export const usePhotoProgress = (importId: string) => useAllProgress((all) => all[importId] ?? IDLE);

const report = (importId: string, change: (before: Progress) => Partial<Progress>) =>
    useAllProgress.setState(({ [importId]: before = IDLE }) => ({ [importId]: { ...before, ...change(before) } }));

/** The file picker keeps the files' names, which a phone's gallery replaces with numbers. */
export async function choosePhotoFiles(): Promise<ChosenPhoto[]> {
    // By default a browser would read every chosen file into memory at once.
    const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false });
    return (assets ?? []).map(({ uri, name, size = 0 }) => ({ name, original: { uri, bytes: size, pixels: 0 } }));
}

export async function chooseFromGallery(): Promise<ChosenPhoto[]> {
    const choice = await photoDevice.choose('gallery', IMPORT_LIMITS.photos);
    return choice.status === 'chosen' ? choice.originals.map((original) => ({ name: '', original })) : [];
}

function delayAfter(error: unknown, attempt: number): number | undefined {
    if (!(error instanceof ApiError)) return undefined;
    const { retryAfter = Infinity, transient } = error;
    if (retryAfter <= LONGEST_WAIT_SECONDS) return retryAfter * 1000;
    return transient ? RETRY_DELAYS_MS[attempt] : undefined;
}

async function withRetries<Result>(send: () => Promise<Result>): Promise<Result> {
    for (let attempt = 0; ; attempt++) {
        try {
            return await send();
        } catch (error) {
            const delay = delayAfter(error, attempt);
            if (!delay) throw error;
            await new Promise((resume) => setTimeout(resume, delay));
        }
    }
}

/** Returns why the file is no use, if it is not. */
async function upload(photo: ChosenPhoto): Promise<string | undefined> {
    const prepared = photo.shrunk ? { uri: photo.shrunk } : await preparePhoto(photo.original);
    if ('problem' in prepared) return currentTexts().posting.picker.problems[prepared.problem];
    photo.shrunk = prepared.uri;
    photo.url ??= (await withRetries(() => call('uploadPhoto', { file: prepared }))).url;
    return undefined;
}

/** Uploads the photos one at a time and adds them to the import. It continues after the screen closes. */
export async function addPhotos(importId: string, photos: ChosenPhoto[]): Promise<void> {
    const fail = (some: ChosenPhoto[], cause: string) =>
        report(importId, ({ failed }) => ({ failed: [...failed, ...some.map((photo) => ({ photo, cause }))] }));
    report(importId, () => ({ ...IDLE, total: photos.length }));

    for (let start = 0; start < photos.length; start += ATTACHED_TOGETHER) {
        const group = photos.slice(start, start + ATTACHED_TOGETHER);
        const unusable = new Set<ChosenPhoto>();
        try {
            for (const photo of group) {
                const cause = await upload(photo).catch((error: unknown) => {
                    if (error instanceof ApiError && (error.transient || error.retryAfter)) throw error;
                    return errorMessage(error);
                });
                if (cause) fail([photo], cause);
                if (cause) unusable.add(photo);
                report(importId, ({ done }) => ({ done: done + 1 }));
            }
            const uploaded = group.flatMap(({ url, name }) => (url ? [{ url, name }] : []));
            if (uploaded.length > 0) await withRetries(() => correctImport(importId, { photos: uploaded }));
        } catch (error) {
            // With the signal gone, the rest would each fail as slowly. They all wait for a retry.
            fail(
                photos.slice(start).filter((photo) => !unusable.has(photo)),
                errorMessage(error),
            );
            break;
        }
    }
    report(importId, () => ({ done: 0, total: 0 }));
}
