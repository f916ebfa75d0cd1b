import type { Listing } from '@mercado-textil/domain';
import { useRef, useState } from 'react';
import { useTexts } from '../../i18n';
import { confirm } from '../../stores/dialog';
import { useTermsForm } from './useTermsForm';

export type TermCellForm = ReturnType<typeof useTermCell>;

/** One cell of the table, saved by itself. */
export function useTermCell(listing: Listing, name: 'price' | 'quantity') {
    const { soldQuestion, table } = useTexts().myListings;
    const form = useTermsForm(listing);
    const { value: text, onChangeText, error } = form.field(name);
    const touched = name in form.touched;
    const [tried, setTried] = useState(false);
    // The question takes the focus, and leaving the cell would ask it again.
    const saving = useRef(false);

    /** A stock of 0 closes the listing for good, which a slip of the finger must not do. */
    async function confirmClosing() {
        if (name === 'price' || !form.sellsOut) return true;
        const { title, message, confirm: confirmLabel } = soldQuestion;
        return confirm({ title, message: message(listing.title), confirmLabel });
    }

    async function save() {
        if (!touched || saving.current) return;
        saving.current = true;
        if (await confirmClosing()) await form.save();
        else form.reset();
        setTried(true);
        saving.current = false;
    }

    return {
        name,
        text,
        busy: form.busy,
        // A lost reply leaves the text as typed, with no error of its own.
        error: error ?? form.problem ?? (tried && touched && !form.busy ? table.unsaved : undefined),
        type(typed: string) {
            setTried(false);
            onChangeText(typed);
        },
        save,
        reset: form.reset,
    };
}
