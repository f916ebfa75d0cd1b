import type { Attempt } from '../../stores/attempts';
import { findDraft, updateDraft } from '../../stores/drafts';
import type { Draft, EditedListing } from '../../stores/draftSchema';
import { newId } from '../../utils/newId';
import { failedWith } from '../ApiError';
import { call } from '../client';
import { formFrom, isSame, readForm } from './draftForm';
import { discardDraft, fieldsOf, photoUrls } from './drafts';

/** The write that sends a draft: to the listing named, or as a new one. */
export const attemptOf = (draft: Draft, listingId: string | null): Omit<Attempt, 'outcome'> => ({
    key: draft.idempotencyKey,
    ownerId: draft.ownerId,
    kind: listingId ? 'edit' : 'post',
    listingId,
    title: draft.form.title.trim(),
    slot: draft.slot,
});

/** A settled idempotency key cannot be used again, so the next try gets a new one. */
export const notSent = () => ({ sent: null, idempotencyKey: newId() });

/** The listing as the draft's write left it. A draft of format 1 did not keep what it sent, so the server is asked. */
async function baselineOf({ sent }: Draft, id: string): Promise<EditedListing | null> {
    if (sent?.form) {
        const { form, photos } = sent;
        return { id, published: true, form, photos, expectedQuantity: readForm(form, photos).fields.quantity };
    }
    try {
        const listing = await call('getListing', { params: { id } });
        if (listing.status === 'removed') return null;
        const { photos, quantityInitial: expectedQuantity } = listing;
        return { id, published: true, form: formFrom(fieldsOf(listing, expectedQuantity)), photos, expectedQuantity };
    } catch (error) {
        if (failedWith(error, 'listing_not_found')) return null;
        throw error;
    }
}

/**
 * Brings a draft in line with what became of its write. One that arrived is dropped, unless it has been changed since.
 * Returns the title that the listing was saved with.
 */
export async function reconcileDraft(
    { slot = '', key }: Attempt,
    listingId: string | null,
): Promise<string | undefined> {
    const sender = () => [findDraft(slot)].find((draft) => draft?.idempotencyKey === key);
    const asSent = sender();
    const baseline = asSent && listingId ? await baselineOf(asSent, listingId) : null;
    const draft = sender();
    if (!draft) return undefined;

    if (!baseline) await updateDraft(slot, notSent);
    else if (isSame(readForm(baseline.form, baseline.photos), readForm(draft.form, photoUrls(draft))))
        await discardDraft(slot);
    else await updateDraft(slot, () => ({ ...notSent(), [draft.editing ? 'editing' : 'publishedAs']: baseline }));
    return baseline?.form.title.trim();
}
