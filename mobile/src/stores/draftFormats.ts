import { z } from 'zod';
import { DRAFT_VERSION, type Draft, storedDraft } from './draftSchema';

type Stored = Record<string, unknown>;

/** Turns a draft of each earlier format into the next. Raising `DRAFT_VERSION` needs an entry here. */
export const UPGRADES: Record<number, (draft: Stored) => Stored> = {
    // Format 1 noted that Publish had been tried, but not what was sent.
    1: (draft) => ({ ...draft, sent: draft.sent ? { listingId: null, form: null, photos: [] } : null }),
};

const versioned = z.looseObject({ version: z.number().int().min(1).catch(1) });

/** A draft of any format. Of one from a later release, as after a rollback, it reads the fields that it knows. */
export function readDraft(stored: unknown): Draft | undefined {
    const found = versioned.safeParse(stored).data;
    if (!found) return undefined;
    let draft: Stored = found;
    for (let version = found.version; version < DRAFT_VERSION; version++) draft = UPGRADES[version]?.(draft) ?? draft;
    return storedDraft.safeParse({ ...draft, version: DRAFT_VERSION }).data;
}
