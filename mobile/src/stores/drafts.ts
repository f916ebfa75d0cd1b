import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { deviceRecords, readStored } from './deviceRecords';
import { readDraft } from './draftFormats';
import type { Draft } from './draftSchema';

const onDevice = deviceRecords('drafts');

/** The unsent work of every account that has used this device. */
export const useDrafts = create<{ drafts: Draft[] }>(() => ({ drafts: [] }));

/** This store loads with the screens that use it, after the app's start. Nothing may be written until `restored`. */
export const useDraftStorage = create(() => ({ restored: false, failing: false }));

export const slotOf = (ownerId: string, listingId = 'new') => `${ownerId}/${listingId}`;

export const findDraft = (slot: string) => useDrafts.getState().drafts.find((draft) => draft.slot === slot);
export const useDraft = (slot: string) => useDrafts(({ drafts }) => drafts.find((draft) => draft.slot === slot));

/** Shows at once, and settles when it is on the device. Null empties the slot. */
export async function storeDraft(slot: string, draft: Draft | null): Promise<void> {
    const others = useDrafts.getState().drafts.filter((other) => other.slot !== slot);
    useDrafts.setState({ drafts: draft ? [draft, ...others] : others });
    try {
        await onDevice.write(slot, draft);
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

/** Fills an empty slot with what another browser tab has saved there since this one started. */
export async function adoptDraft(slot: string): Promise<void> {
    if (findDraft(slot)) return;
    const draft = readDraft(await onDevice.read(slot));
    if (draft && !findDraft(slot)) await storeDraft(slot, draft);
}

const FORMAT_1_KEY = 'drafts';
const format1List = z.object({ state: z.object({ drafts: z.array(z.unknown()) }) });

/** Format 1 kept every draft in one list. Each leaves it only once it is saved under a key of its own. */
async function moveFormat1Drafts(): Promise<void> {
    const list = format1List.safeParse(await readStored(FORMAT_1_KEY)).data?.state.drafts;
    if (!list) return;
    const unmoved: unknown[] = [];
    for (const stored of list) {
        const draft = readDraft(stored);
        const movable = draft && !findDraft(draft.slot);
        if (movable) await storeDraft(draft.slot, draft);
        if (!movable || useDraftStorage.getState().failing) unmoved.push(stored);
    }
    if (unmoved.length === 0) await AsyncStorage.removeItem(FORMAT_1_KEY);
    else await AsyncStorage.setItem(FORMAT_1_KEY, JSON.stringify({ state: { drafts: unmoved }, version: 0 }));
}

export async function restoreDrafts(): Promise<void> {
    useDrafts.setState({ drafts: (await onDevice.readAll()).flatMap((stored) => readDraft(stored) ?? []) });
    await moveFormat1Drafts().catch(() => useDraftStorage.setState({ failing: true }));
    useDraftStorage.setState({ restored: true });
}

export const draftsRestored = restoreDrafts();
