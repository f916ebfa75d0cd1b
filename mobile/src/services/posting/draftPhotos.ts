import { MAX_PHOTOS } from '@mercado-textil/domain/listing/terms';
import { currentTexts } from '../../i18n';
import { findDraft, updateDraft } from '../../stores/drafts';
import type { Draft, DraftPhoto } from '../../stores/draftSchema';
import { newId } from '../../utils/newId';
import { photoDevice } from '../photos/photoDevice';
import type { Choice, Original, PhotoSource } from '../photos/types';
import { toast } from '../toast';
import { acceptedPhotos } from './drafts';
import { forgetPhoto, keepOriginal, prepareAndKeep, setTransfer, uploadPhotos } from './uploads';

export const roomForPhotos = (draft: Draft) => Math.max(0, MAX_PHOTOS[draft.form.kind] - acceptedPhotos(draft).length);

async function addPhotos(slot: string, originals: Original[]): Promise<void> {
    const draft = findDraft(slot);
    if (!draft) return;
    const room = roomForPhotos(draft);
    if (originals.length > room) toast.info(currentTexts().posting.photos.leftOut(MAX_PHOTOS[draft.form.kind]));
    const added = originals.slice(0, room).map((original) => ({ id: newId(), original }));
    for (const { id } of added) setTransfer(id, { phase: 'preparing' });
    await updateDraft(slot, ({ photos }) => ({
        // These take the place of any that a closed app left unfinished.
        photos: [
            ...photos.filter(({ problem }) => problem !== 'interrupted'),
            ...added.map(({ id }) => ({ id, url: null, local: true })),
        ],
    }));
    for (const { id, original } of added) await keepOriginal(id, original);
    // One at a time, since a cheap phone has no memory for two decoded photos.
    for (const { id, original } of added) {
        await prepareAndKeep(slot, id, original);
        void uploadPhotos(slot);
    }
}

/** Opens the camera or the gallery and adds what was chosen. */
export async function choosePhotos(draft: Draft, source: PhotoSource): Promise<Choice['status']> {
    const { slot } = draft;
    await updateDraft(slot, () => ({ picking: true }));
    const choice = await photoDevice.choose(source, roomForPhotos(draft));
    await updateDraft(slot, () => ({ picking: false }));
    if (choice.status === 'chosen') void addPhotos(slot, choice.originals);
    return choice.status;
}

/** Adds the photo that was being taken when Android closed the app. */
export async function recoverPhotos(slot: string): Promise<void> {
    if (!findDraft(slot)?.picking) return;
    await updateDraft(slot, () => ({ picking: false }));
    await addPhotos(slot, await photoDevice.recover());
}

export async function removePhoto(slot: string, photo: DraftPhoto): Promise<void> {
    await updateDraft(slot, ({ photos }) => ({ photos: photos.filter(({ id }) => id !== photo.id) }));
    await forgetPhoto(photo);
}

/** Puts a photo where another one is. */
export const movePhoto = (slot: string, id: string, targetId: string) =>
    updateDraft(slot, ({ photos }) => {
        const moved = photos.filter((photo) => photo.id === id);
        const others = photos.filter((photo) => photo.id !== id);
        const place = photos.findIndex((photo) => photo.id === targetId);
        return { photos: [...others.slice(0, place), ...moved, ...others.slice(place)] };
    });
