import type { Listing, User } from '@mercado-textil/domain';
import { isEditable } from '@mercado-textil/domain/listing/status';
import { useEffect, useRef, useState } from 'react';
import { currentTexts } from '../../i18n';
import type { PostParams } from '../../services/navigation/params/posting';
import {
    copyDraft,
    discardDraft,
    editDraft,
    holdsWork,
    newDraft,
    overtakenFields,
} from '../../services/posting/drafts';
import { toast } from '../../services/toast';
import { confirm } from '../../stores/dialog';
import { adoptDraft, findDraft, slotOf, storeDraft, useDraftStorage } from '../../stores/drafts';
import type { Draft, DraftForm } from '../../stores/draftSchema';

/** Dismissing the question keeps the draft. */
function mayReplace({ form }: Draft): Promise<boolean> {
    const words = currentTexts().posting.draft;
    return confirm({
        title: words.conflictTitle,
        message: words.conflictMessage(form.title || words.untitled),
        confirmLabel: words.replace,
        cancelLabel: words.keep,
        danger: true,
    });
}

/** Why a listing cannot be opened in the wizard, if it cannot. */
export function refusalOf(user: User, listing: Listing, editing: boolean) {
    if (listing.ownerId !== user.id) return 'not_your_listing';
    return editing && !isEditable(listing.status) ? 'listing_closed' : undefined;
}

/**
 * Readies the draft that the screen was opened for, and returns its slot once it is. `listing` is the one to edit or
 * copy. An edit has a slot of its own; a copy or a prefill takes that of the new listing only if the poster agrees.
 */
export function useOpenDraft(user: User, { editId, copyId, prefill }: PostParams, listing?: Listing) {
    const restored = useDraftStorage((storage) => storage.restored);
    const [opened, setOpened] = useState<{ slot: string; resumed: boolean }>();
    const slot = slotOf(user.id, editId);
    const ready = restored && (listing !== undefined || !(editId || copyId));

    const abandoned = useRef<DraftForm | null>(undefined);
    // Runs again when a newer version of the listing arrives.
    useEffect(() => {
        if (!ready || !editId || !listing) return;
        const unfinished = findDraft(slot);
        if (abandoned.current === undefined) abandoned.current = unfinished?.form ?? null;
        const overtaken =
            unfinished && abandoned.current ? overtakenFields(listing, unfinished, abandoned.current) : [];
        if (overtaken.length > 0) toast.info(currentTexts().posting.draft.overtaken);
        void storeDraft(slot, editDraft(user, listing, unfinished, overtaken));
        setOpened((before) => before ?? { slot, resumed: unfinished !== undefined && holdsWork(unfinished) });
    }, [ready, editId, listing, slot, user]);

    const [asked, setAsked] = useState(false);
    useEffect(() => {
        if (!ready || editId || asked) return;
        setAsked(true);
        async function open() {
            await adoptDraft(slot);
            const waiting = findDraft(slot);
            const wanted = listing ? copyDraft(user, listing) : newDraft(user, prefill);
            const unsent = waiting && (holdsWork(waiting) || waiting.picking) ? waiting : undefined;
            const resumed = unsent !== undefined && !(holdsWork(wanted) && (await mayReplace(unsent)));
            if (!resumed) void discardDraft(slot, wanted);
            setOpened({ slot, resumed });
        }
        void open();
    }, [ready, editId, asked, listing, prefill, slot, user]);

    useEffect(() => {
        if (!opened) return;
        return () => {
            const left = findDraft(opened.slot);
            if (left && !holdsWork(left)) void discardDraft(opened.slot);
        };
    }, [opened]);

    return opened;
}
