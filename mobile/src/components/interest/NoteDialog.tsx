import type { Favorite } from '@mercado-textil/domain';
import { api } from '@mercado-textil/domain/api';
import { cutText } from '@mercado-textil/domain/text';
import { useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { saveNote } from '../../services/favorites';
import { Button, Dialog, ErrorBox, TextField } from '../kit';

// A whole title would push Save under the keyboard.
const TITLE_SHOWN = 22;

function shortened(title: string): string {
    const start = cutText(title, TITLE_SHOWN);
    return start === title ? title : `${start.trimEnd()}…`;
}

export function NoteDialog({ favorite, onClose }: { favorite: Favorite; onClose: () => void }) {
    const { common, favorites } = useTexts();
    const offlineReason = useOfflineReason();
    const form = useForm(api.saveFavorite.body, { note: favorite.note });
    const [leaving, setLeaving] = useState(false);

    async function save() {
        if (await form.submit(({ note = '' }) => saveNote(favorite.id, note))) onClose();
    }

    const leave = () => (form.values.note === favorite.note ? onClose() : setLeaving(true));
    const stay = () => setLeaving(false);

    // Asked in this same dialog, since iOS shows no second modal beside an open one.
    if (leaving) {
        const { title, confirmLabel, cancelLabel } = common.leaveUnsaved;
        return (
            <Dialog visible title={title} onClose={stay}>
                <Button label={confirmLabel} onPress={onClose} />
                <Button label={cancelLabel} variant="ghost" onPress={stay} />
            </Dialog>
        );
    }

    return (
        <Dialog visible title={shortened(favorite.title)} onClose={leave}>
            <TextField
                autoFocus
                multiline
                label={favorites.note}
                hint={favorites.noteHint}
                placeholder={favorites.noteExample}
                {...form.field('note')}
            />
            <ErrorBox message={form.problem} />
            <Button label={common.save} loading={form.busy} disabledReason={offlineReason} onPress={save} />
            <Button label={common.cancel} variant="ghost" onPress={leave} />
        </Dialog>
    );
}
