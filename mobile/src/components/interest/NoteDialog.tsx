import type { Favorite } from '@mercado-textil/domain';
import { api } from '@mercado-textil/domain/api';
import { cutText } from '@mercado-textil/domain/text';
import { useForm } from '../../hooks/useForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { saveNote } from '../../services/favorites';
import { Button, Dialog, ErrorBox, TextField, confirm } from '../kit';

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

    async function save() {
        if (await form.submit(({ note = '' }) => saveNote(favorite.id, note))) onClose();
    }

    async function leave() {
        if (form.values.note === favorite.note || (await confirm(common.leaveUnsaved))) onClose();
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
