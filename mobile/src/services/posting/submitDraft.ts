import type { ListingChanges, ListingFields } from '@mercado-textil/domain';
import { currentTexts } from '../../i18n';
import { findDraft, updateDraft } from '../../stores/drafts';
import type { Draft, EditedListing } from '../../stores/draftSchema';
import { pick } from '../../utils/pick';
import { ApiError, failedWith } from '../ApiError';
import { Unconfirmed, attemptWrite, settleSentDraft } from '../attempts';
import { call } from '../client';
import { refreshListings } from '../listings';
import { StaleEdit, sendChanges } from './changeListing';
import { changedKeys, readForm } from './draftForm';
import { acceptedPhotos, photoUrls } from './drafts';
import { attemptOf, notSent } from './sentDrafts';
import { uploadPhotos } from './uploads';

/** Which of a draft's links to a listing its changes go to. With neither, it is published as a new listing. */
export type Target = 'editing' | 'publishedAs';

/** Only what differs, so that nothing done to the listing from elsewhere is undone. */
function changesSince(before: EditedListing, draft: Draft, valid: ListingFields): ListingChanges {
    const keys = changedKeys(readForm(before.form, before.photos).fields, readForm(draft.form, valid.photos).fields);
    return {
        ...pick(valid, keys),
        ...(keys.includes('quantity') && { expectedQuantity: before.expectedQuantity }),
        ...(!before.published && { status: 'active' }),
    };
}

/** Keeps in the draft what was sent, for as long as nobody knows whether it arrived. */
async function whileSent(draft: Draft, listingId: string | null, write: () => Promise<string>): Promise<string> {
    await updateDraft(draft.slot, () => ({ sent: { listingId, form: draft.form, photos: photoUrls(draft) } }));
    try {
        return await write();
    } catch (error) {
        if (!(error instanceof Unconfirmed)) await updateDraft(draft.slot, notSent);
        throw error;
    }
}

const publish = (draft: Draft, body: ListingFields) =>
    whileSent(draft, null, () =>
        attemptWrite(attemptOf(draft, null), async (idempotencyKey) => {
            const listing = await call('createListing', { body, idempotencyKey });
            void refreshListings(listing);
            // Another tab published this same draft, and its listing has since been closed.
            if (listing.status === 'sold' || listing.status === 'removed') {
                throw new ApiError(currentTexts().common.errors.unexpected, {
                    kind: 'refused',
                    code: 'idempotency_key_reused',
                });
            }
            return listing.id;
        }),
    );

async function send(draft: Draft, valid: ListingFields, target: Target): Promise<string | null> {
    const before = draft[target];
    if (!before) return publish(draft, valid);
    const { id } = before;
    const changes = changesSince(before, draft, valid);
    if (Object.keys(changes).length === 0) return null;
    try {
        await whileSent(draft, id, () => sendChanges(id, changes, attemptOf(draft, id)));
        return before.published ? null : id;
    } catch (error) {
        if (!(error instanceof StaleEdit)) throw error;
        // The poster is now told the real stock, so saving again is a choice.
        const expectedQuantity = error.current.quantityLeft;
        await updateDraft(draft.slot, (now) => ({ [target]: { ...(now[target] ?? before), expectedQuantity } }));
        throw error;
    }
}

/** The server sweeps unused uploads, so an old draft sends its photos again from the device. */
async function uploadAgain(draft: Draft): Promise<void> {
    await updateDraft(draft.slot, ({ photos }) => ({
        photos: photos.map((photo) => (photo.local ? { ...photo, url: null } : photo)),
    }));
    await uploadPhotos(draft.slot);
    const uploaded = acceptedPhotos(findDraft(draft.slot) ?? draft).filter(({ url }) => url);
    if (uploaded.length < acceptedPhotos(draft).length) {
        const message = currentTexts().posting.photosFailed;
        throw new ApiError(message, { kind: 'refused', fields: { photos: message } });
    }
}

/** Publishes a draft or saves its changes. Returns the listing's id if it has just been published. */
export async function submitDraft(
    draft: Draft,
    valid: ListingFields,
    target: Target = 'editing',
): Promise<string | null> {
    try {
        return await send(draft, valid, target);
    } catch (error) {
        // Two browser tabs can start from one draft, and so from one key.
        const keyTaken = failedWith(error, 'idempotency_key_reused') || failedWith(error, 'idempotency_key_cancelled');
        if (failedWith(error, 'photo_unknown') && draft.photos.some(({ local }) => local)) await uploadAgain(draft);
        else if (!keyTaken) throw error;
    }
    const renewed = findDraft(draft.slot) ?? { ...draft, ...notSent() };
    return send(renewed, { ...valid, photos: photoUrls(renewed) }, target);
}

/**
 * Learns what became of the draft's last write, if that is unknown, and returns the draft to send now. There is none if
 * it turns out to be published already: it is then done, or its poster must say what the changes since are for.
 */
export async function readyToSend(draft: Draft): Promise<Draft | undefined> {
    if (!draft.sent) return draft;
    await settleSentDraft(draft.idempotencyKey);
    const settled = findDraft(draft.slot);
    return settled?.publishedAs?.id === draft.publishedAs?.id ? settled : undefined;
}
