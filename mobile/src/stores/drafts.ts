import { z } from 'zod';
import { create } from 'zustand';
import { type Draft, storedDraft } from './draftSchema';
import { persistedStore } from './persistedStore';

// Each is read by itself, so that one unreadable draft does not take the others with it.
const readable = z
    .array(z.unknown())
    .transform((stored) => stored.flatMap((one) => storedDraft.safeParse(one).data ?? []));

/** The unsent work of every account that has used this device. */
export const useDrafts = persistedStore('drafts', { drafts: (stored) => readable.safeParse(stored).data ?? [] });

/** This store loads with the screens that use it, after the app's start. Nothing may be written until `restored`. */
export const useDraftStorage = create(() => ({ restored: false, failing: false }));
export const draftsRestored = useDrafts.restored.then(() => useDraftStorage.setState({ restored: true }));

export const slotOf = (ownerId: string, listingId = 'new') => `${ownerId}/${listingId}`;

export const findDraft = (slot: string) => useDrafts.getState().drafts.find((draft) => draft.slot === slot);
export const useDraft = (slot: string) => useDrafts(({ drafts }) => drafts.find((draft) => draft.slot === slot));

/** Shows at once, and settles when it is on the device. Null empties the slot. */
export async function storeDraft(slot: string, draft: Draft | null): Promise<void> {
    const others = useDrafts.getState().drafts.filter((other) => other.slot !== slot);
    try {
        await useDrafts.setState({ drafts: draft ? [draft, ...others] : others });
        useDraftStorage.setState({ failing: false });
    } catch {
        useDraftStorage.setState({ failing: true });
    }
}

/** Does nothing to a draft that has been published or discarded meanwhile. */
export async function updateDraft(slot: string, change: (draft: Draft) => Partial<Draft>): Promise<void> {
    const draft = findDraft(slot);
    if (draft) await storeDraft(slot, { ...draft, ...change(draft) });
}
