import type { Listing, ListingChanges, ListingFields } from '@mercado-textil/domain';
import { isEditable } from '@mercado-textil/domain/listing/status';
import { currentTexts } from '../../i18n';
import { findDraft, updateDraft } from '../../stores/drafts';
import type { Draft, EditedListing } from '../../stores/draftSchema';
import { newId } from '../../utils/newId';
import { ApiError, failedWith } from '../ApiError';
import { call } from '../client';
import { refreshListings } from '../listings';
import { StaleStock, changeListing } from './changeListing';
import { changedKeys, formFrom, pick, readForm } from './draftForm';
import { acceptedPhotos, fieldsOf, photoUrls } from './drafts';
import { uploadPhotos } from './uploads';

type Baseline = Pick<EditedListing, 'form' | 'photos' | 'expectedQuantity'>;

/** Only what differs, so that nothing done to the listing from elsewhere is undone. */
function changesSince(before: Baseline, draft: Draft, valid: ListingFields): ListingChanges {
    const keys = changedKeys(readForm(before.form, before.photos).fields, readForm(draft.form, valid.photos).fields);
    return { ...pick(valid, keys), ...(keys.includes('quantity') && { expectedQuantity: before.expectedQuantity }) };
}

const isEmpty = (changes: ListingChanges) => Object.keys(changes).length === 0;

async function publish(draft: Draft, valid: ListingFields): Promise<Listing> {
    await updateDraft(draft.slot, () => ({ sent: true }));
    const listing = await call('createListing', { body: valid, idempotencyKey: draft.idempotencyKey });
    void refreshListings(listing);
    if (!draft.sent) return listing;

    // An earlier try may have made the listing, and then the server answers with that one, without later changes.
    const form = formFrom(fieldsOf(listing, listing.quantityInitial));
    const changes = changesSince(
        { form, photos: listing.photos, expectedQuantity: listing.quantityLeft },
        draft,
        valid,
    );
    if (isEditable(listing.status)) return isEmpty(changes) ? listing : changeListing(listing.id, changes);
    if (listing.status === 'hidden') return listing;

    // Its owner has since sold or deleted it, so this is a new listing.
    const idempotencyKey = newId();
    await updateDraft(draft.slot, () => ({ idempotencyKey }));
    return publish({ ...draft, idempotencyKey, sent: false }, valid);
}

async function saveEdit(draft: Draft, editing: EditedListing, valid: ListingFields): Promise<Listing | null> {
    const changes = changesSince(editing, draft, valid);
    if (!editing.published) changes.status = 'active';
    try {
        return isEmpty(changes) ? null : await changeListing(editing.id, changes);
    } catch (error) {
        if (!(error instanceof StaleStock)) throw error;
        // The poster is now told the real stock, so saving again is a choice.
        const expectedQuantity = error.quantityLeft;
        await updateDraft(draft.slot, (now) => ({ editing: now.editing && { ...now.editing, expectedQuantity } }));
        throw error;
    }
}

const send = (draft: Draft, valid: ListingFields) =>
    draft.editing ? saveEdit(draft, draft.editing, valid) : publish(draft, valid);

/** Publishes a draft or saves an edit. Null means that there was nothing to change. */
export async function submitDraft(draft: Draft, valid: ListingFields): Promise<Listing | null> {
    try {
        return await send(draft, valid);
    } catch (error) {
        if (!failedWith(error, 'photo_unknown') || !draft.photos.some(({ local }) => local)) throw error;
    }
    // The server sweeps unused uploads, so an old draft sends its photos again from the device.
    await updateDraft(draft.slot, ({ photos }) => ({
        photos: photos.map((photo) => (photo.local ? { ...photo, url: null } : photo)),
    }));
    await uploadPhotos(draft.slot);
    const renewed = findDraft(draft.slot) ?? draft;
    if (acceptedPhotos(renewed).filter(({ url }) => url).length < valid.photos.length) {
        const message = currentTexts().posting.photosFailed;
        throw new ApiError(message, { kind: 'refused', fields: { photos: message } });
    }
    return send(renewed, { ...valid, photos: photoUrls(renewed) });
}
