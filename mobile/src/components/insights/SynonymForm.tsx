import { synonymInput } from '@mercado-textil/domain/api/insights.api';
import { useForm } from '../../hooks/useForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { addSynonym } from '../../services/insights';
import { Button, ErrorBox, TextField } from '../kit';

export function SynonymForm({ words, onSaved }: { words: string; onSaved: () => void }) {
    const texts = useTexts().insights.synonyms;
    const form = useForm(synonymInput, { words, alsoFinds: '' });
    const save = async () => (await form.submit(addSynonym)) && onSaved();
    return (
        <>
            <TextField label={texts.words} autoCapitalize="none" {...form.field('words')} />
            <TextField
                label={texts.alsoFinds}
                hint={texts.hint}
                autoCapitalize="none"
                onSubmitEditing={save}
                {...form.field('alsoFinds')}
            />
            <ErrorBox message={form.problem} />
            <Button label={texts.save} loading={form.busy} disabledReason={useOfflineReason()} onPress={save} />
        </>
    );
}
