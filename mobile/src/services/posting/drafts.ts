import type { Listing, NewListing, User } from '@mercado-textil/domain';
import { forgetAttemptsOf } from '../../stores/attempts';
import { draftsRestored, findDraft, slotOf, storeDraft, useDrafts } from '../../stores/drafts';
import {
    DRAFT_VERSION,
    type Draft,
    type DraftForm,
    type DraftPhoto,
    type EditedListing,
} from '../../stores/draftSchema';
import { newId } from '../../utils/newId';
import { pick } from '../../utils/pick';
import { changedKeys, formFrom, isSame } from './draftForm';
import { forgetPhoto } from './uploads';

const publishedPhoto = (url: string): DraftPhoto => ({ id: url, url, local: false });

/** The photos that go into the listing, uploaded or not. */
export const acceptedPhotos = ({ photos }: Draft) => photos.filter((photo) => !photo.problem);

/** Their addresses. A photo that is not uploaded yet has its id in place of one. */
export const photoUrls = (draft: Draft) => acceptedPhotos(draft).map(({ id, url }) => url ?? id);

export function newDraft(owner: User, fields: Partial<NewListing> = {}): Draft {
    const { state = owner.state ?? undefined } = fields;
    // The profile's municipality is of no use in another state.
    const { municipality = (state === owner.state && owner.municipality) || '' } = fields;
    return {
        version: DRAFT_VERSION,
        slot: slotOf(owner.id),
        ownerId: owner.id,
        idempotencyKey: newId(),
        sent: null,
        publishedAs: null,
        picking: false,
        step: 0,
        form: formFrom({ ...fields, state, municipality }),
        photos: (fields.photos ?? []).map(publishedPhoto),
        editing: null,
    };
}

export const fieldsOf = (listing: Listing, quantity = listing.quantityLeft): NewListing => ({
    ...listing,
    quantity,
    status: undefined,
});

/** A sold listing is posted again with the stock that it started with. A code belongs to one listing. */
export const copyDraft = (owner: User, listing: Listing): Draft =>
    newDraft(owner, {
        ...fieldsOf(listing, listing.quantityLeft || listing.quantityInitial),
        sku: null,
        neededBy: null,
    });

/**
 * The fields of an abandoned edit that have since been given another value elsewhere, which is the newer one. `abandoned`
 * is the form as it was left. The stock is not among them, since `expectedQuantity` guards it.
 */
export function overtakenFields(listing: Listing, { editing, form, sent }: Draft, abandoned: DraftForm) {
    if (!editing || sent) return [];
    const current = formFrom(fieldsOf(listing));
    return changedKeys(editing.form, form).filter(
        (key) =>
            key !== 'quantity' &&
            isSame(form[key], abandoned[key]) &&
            !isSame(current[key], editing.form[key]) &&
            !isSame(current[key], form[key]),
    );
}

/** An edit of the listing as it is now. An edit left unfinished keeps what it changed, and takes the rest afresh. */
export function editDraft(
    owner: User,
    listing: Listing,
    unfinished?: Draft,
    overtaken: (keyof DraftForm)[] = [],
): Draft {
    // It is compared with what it sent, so it stays as it is until that write is settled.
    if (unfinished?.sent) return unfinished;
    const fresh = { ...newDraft(owner, fieldsOf(listing)), slot: slotOf(owner.id, listing.id) };
    const editing: EditedListing = {
        id: listing.id,
        published: listing.status !== 'draft',
        form: fresh.form,
        photos: listing.photos,
        expectedQuantity: listing.quantityLeft,
    };
    if (!unfinished?.editing) return { ...fresh, editing };

    const before = unfinished.editing;
    const changed = changedKeys(before.form, unfinished.form).filter((key) => !overtaken.includes(key));
    // A new stock was worked out from the old one, so a sale since then must still be noticed.
    if (changed.includes('quantity')) editing.expectedQuantity = before.expectedQuantity;
    return {
        ...unfinished,
        form: { ...fresh.form, ...pick(unfinished.form, changed) },
        photos: isSame(before.photos, photoUrls(unfinished)) ? fresh.photos : unfinished.photos,
        editing,
    };
}

export const hasWriting = ({ title, description, price, quantity, sku, attributes }: DraftForm) =>
    [title, description, price, quantity, sku, ...Object.values(attributes)].some(Boolean);

/** Whether dropping it would lose anything. */
export function holdsWork(draft: Draft): boolean {
    const { form, editing } = draft;
    if (!editing) return hasWriting(form) || form.subcategory !== null || acceptedPhotos(draft).length > 0;
    return !isSame(editing.form, form) || !isSame(editing.photos, photoUrls(draft));
}

/** Drops the draft in a slot with its photos, and puts `next` in its place. */
export async function discardDraft(slot: string, next: Draft | null = null): Promise<void> {
    const photos = findDraft(slot)?.photos ?? [];
    await storeDraft(slot, next);
    await Promise.all(photos.map(forgetPhoto));
}

/** For a deleted account. Signing out keeps drafts, which only their owner sees. */
export async function discardDraftsOf(ownerId: string): Promise<void> {
    await Promise.all([draftsRestored, forgetAttemptsOf(ownerId)]);
    for (const draft of useDrafts.getState().drafts) if (draft.ownerId === ownerId) await discardDraft(draft.slot);
}
