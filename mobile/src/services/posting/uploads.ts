import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import type { PhotoProblem } from '../../constants/photoProblems';
import { RETRY_DELAYS_MS } from '../../constants/uploads';
import { currentTexts } from '../../i18n';
import { draftsRestored, findDraft, updateDraft, useDrafts } from '../../stores/drafts';
import type { DraftPhoto } from '../../stores/draftSchema';
import { currentUser } from '../../stores/session';
import { ApiError } from '../ApiError';
import { call } from '../client';
import { isTooLarge, preparePhoto } from '../photoPicker';
import { photoStore } from '../photos/photoStore';
import type { Original } from '../photos/types';
import { toast } from '../toast';

const REFUSALS: Record<string, PhotoProblem> = {
    photo_damaged: 'damaged',
    photo_format: 'notPicture',
    photo_too_large: 'tooLarge',
};

/** What is known of a photo only while the app runs. One that is not uploaded and has no phase waits its turn. */
interface Transfer {
    uri?: string;
    phase?: 'preparing' | 'uploading' | 'failed';
    share?: number;
}

export const useTransfers = create<Record<string, Transfer>>(() => ({}));

const transferOf = (id: string) => useTransfers.getState()[id];

export const setTransfer = (id: string, change: Transfer) =>
    useTransfers.setState({ [id]: { ...transferOf(id), ...change } });

const changePhoto = (slot: string, id: string, change: Partial<DraftPhoto>) =>
    updateDraft(slot, ({ photos }) => ({
        photos: photos.map((photo) => (photo.id === id ? { ...photo, ...change } : photo)),
    }));

/** The address of the copy on this device, if there still is one. */
export async function openPhoto(id: string): Promise<string | undefined> {
    const uri = transferOf(id)?.uri ?? (await photoStore.open(id).catch(() => null));
    if (uri && !transferOf(id)?.uri) setTransfer(id, { uri });
    return transferOf(id)?.uri;
}

const originalKey = (id: string) => `${id}-original`;

// A failed removal is ignored, since the poster could do nothing about it.
const removeKept = (key: string) => photoStore.remove(key).catch(() => undefined);

/** Saves the chosen file as it is, which is much quicker than preparing it, in case the app closes in between. */
export async function keepOriginal(id: string, original: Original): Promise<void> {
    if (!isTooLarge(original)) await photoStore.keep(originalKey(id), original.uri).catch(() => undefined);
}

const inFlight = new Map<string, AbortController>();

/** Stops its upload, which spends prepaid data, and frees its room on the device. */
export async function forgetPhoto({ id, local }: Pick<DraftPhoto, 'id' | 'local'>): Promise<void> {
    inFlight.get(id)?.abort();
    useTransfers.setState(({ [id]: _gone, ...others }) => others, true);
    if (local) await Promise.all([id, originalKey(id)].map(removeKept));
}

/** Shrinks a chosen file, and keeps the result on the device in place of the original. */
export async function prepareAndKeep(slot: string, id: string, original: Original): Promise<void> {
    const prepared = await preparePhoto(original);
    const uri = 'uri' in prepared ? prepared.uri : undefined;
    if ('problem' in prepared) await changePhoto(slot, id, prepared);
    // Without a kept copy it can still be uploaded, as long as the app stays open.
    else await photoStore.keep(id, prepared.uri).catch(() => toast.error(currentTexts().posting.photos.notKept));
    // A HEIC that could not be decoded is uploaded from the original.
    if (uri !== original.uri) await removeKept(originalKey(id));

    setTransfer(id, { phase: undefined, uri });
    if (!findDraft(slot)?.photos.some((photo) => photo.id === id)) await forgetPhoto({ id, local: true });
}

/** Prepares a photo that a closed app left unprepared. Only once, since decoding it may be what closed the app. */
async function resumePreparing(slot: string, { id, resumed }: DraftPhoto): Promise<void> {
    const uri = !resumed && (await photoStore.open(originalKey(id)).catch(() => null));
    if (!uri) return changePhoto(slot, id, { problem: 'interrupted' }).then(() => removeKept(originalKey(id)));
    setTransfer(id, { phase: 'preparing' });
    await changePhoto(slot, id, { resumed: true });
    // Its size was checked before it was kept.
    await prepareAndKeep(slot, id, { uri, bytes: 0, pixels: 0 });
}

/** The photos to send now. None while offline, or while someone else is signed in. */
function unsent(slot: string): DraftPhoto[] {
    const draft = findDraft(slot);
    if (!draft || draft.ownerId !== currentUser()?.id || !onlineManager.isOnline()) return [];
    return draft.photos.filter(({ url, problem }) => !url && !problem);
}

async function upload(slot: string, id: string, uri: string): Promise<void> {
    const stop = new AbortController();
    inFlight.set(id, stop);
    const onProgress = (share: number) => setTransfer(id, { share });
    let phase: Transfer['phase'];

    for (let attempt = 0; !phase && unsent(slot).some((photo) => photo.id === id); attempt++) {
        setTransfer(id, { phase: 'uploading', share: 0 });
        try {
            const { url } = await call('uploadPhoto', { file: { uri }, signal: stop.signal, onProgress });
            await changePhoto(slot, id, { url });
        } catch (error) {
            const failure = error instanceof ApiError ? error : undefined;
            const problem = REFUSALS[failure?.code ?? ''];
            const delay = failure?.transient && RETRY_DELAYS_MS[attempt];
            if (problem) await changePhoto(slot, id, { problem });
            else if (delay) await new Promise((resume) => setTimeout(resume, delay));
            else phase = 'failed';
        }
    }
    inFlight.delete(id);
    if (!stop.signal.aborted) setTransfer(id, { phase });
}

async function uploadInOrder(slot: string): Promise<void> {
    for (;;) {
        const next = unsent(slot).find(({ id }) => transferOf(id)?.phase !== 'failed');
        if (!next || transferOf(next.id)?.phase === 'preparing') return;
        const uri = await openPhoto(next.id);
        await (uri ? upload(slot, next.id, uri) : resumePreparing(slot, next));
    }
}

let queue = Promise.resolve();

/** Uploads what the draft lacks, one photo at a time. It goes on after the wizard closes. */
export const uploadPhotos = (slot: string) => (queue = queue.then(() => uploadInOrder(slot)));

/** Gives failed photos another round: one of them, or all. */
export function retryUploads(slot: string, only?: string): Promise<void> {
    for (const { id } of unsent(slot)) {
        if (transferOf(id)?.phase === 'failed' && (!only || id === only)) setTransfer(id, { phase: undefined });
    }
    return uploadPhotos(slot);
}

/** Resumes the uploads that a lost signal or a closed app left unsent, whatever screen is open. */
function resumeUploads(): void {
    for (const { slot } of useDrafts.getState().drafts) void retryUploads(slot);
}

let watching = false;

/** Resumes unsent photos now, and each time the connection comes back. Only the first call does anything. */
export function keepUploading(): void {
    if (watching) return;
    watching = true;
    onlineManager.subscribe(resumeUploads);
    void draftsRestored.then(resumeUploads);
}
