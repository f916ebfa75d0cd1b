import type { BulkResult } from '@mercado-textil/domain';
import { useRef, useState } from 'react';
import { useTexts } from '../../i18n';
import { Unconfirmed } from '../../services/attempts';
import { type BulkEdit, type BulkTarget, changeListings } from '../../services/bulkChanges';
import { toast } from '../../services/toast';
import { useAttempts } from '../../stores/attempts';
import { stopSelecting } from '../../stores/myListingsView';
import { useOfflineReason } from '../useOfflineReason';

export type BulkChanger = ReturnType<typeof useBulkChange>;

/** Applies one change to many listings, and says how it went. */
export function useBulkChange(ownerId: string, onUnconfirmed: () => void) {
    const { bulk: words, selection } = useTexts().myListings;
    const offline = useOfflineReason();
    const unsettled = useAttempts(({ attempts }) =>
        attempts.some((one) => one.ownerId === ownerId && one.kind === 'bulk' && one.outcome === 'unknown'),
    );
    const [busy, setBusy] = useState(false);
    // A ref, since state updates too late to stop a double tap.
    const sending = useRef(false);
    const [partial, setPartial] = useState<BulkResult>();

    function report(result: BulkResult | undefined, edit: BulkEdit) {
        if (!result) toast.success(words.applied);
        else if (result.skipped > 0) setPartial(result);
        else if (result.updated === 0) toast.info(words.nothing);
        else toast.success(words[edit.status === 'removed' ? 'deleted' : 'updated'](result.updated));
    }

    /** It fails only if nothing was written, and then the selection stays for another try. */
    async function apply(title: string, target: BulkTarget, edit: BulkEdit): Promise<void> {
        if (sending.current) return;
        sending.current = true;
        setBusy(true);
        try {
            report(await changeListings(ownerId, title, { ...target, ...edit }), edit);
        } catch (error) {
            if (!(error instanceof Unconfirmed)) throw error;
            onUnconfirmed();
        } finally {
            sending.current = false;
            setBusy(false);
        }
        stopSelecting();
    }

    return {
        apply,
        busy,
        // Repeating a rise that did arrive would raise the prices twice.
        disabledReason: offline || (unsettled && selection.waiting),
        /** The result of a change that some listings could not take. */
        partial,
        dismissPartial: () => setPartial(undefined),
    };
}
