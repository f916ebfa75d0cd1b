import { useState } from 'react';
import { MissedSearches } from '../components/insights/MissedSearches';
import { SynonymForm } from '../components/insights/SynonymForm';
import { WeeksCard } from '../components/insights/WeeksCard';
import { Button, Screen, Segmented, Sheet } from '../components/kit';
import { OnlyModerators } from '../components/trust/OnlyModerators';
import { useTexts } from '../i18n';
import { useUser } from '../stores/session';

const TABS = ['weeks', 'searches'] as const;

export default function InsightsScreen() {
    const { insights } = useTexts();
    const isModerator = useUser()?.role === 'moderator';
    const [tab, setTab] = useState<(typeof TABS)[number]>('weeks');
    const [form, setForm] = useState({ words: '', isOpen: false });
    const open = (words: string) => setForm({ words, isOpen: true });
    const close = () => setForm((before) => ({ ...before, isOpen: false }));

    if (!isModerator) return <OnlyModerators title={insights.title} />;

    return (
        <Screen
            title={insights.title}
            footer={tab === 'searches' && <Button label={insights.synonyms.add} onPress={() => open('')} />}
        >
            <Segmented
                tabs
                label={insights.title}
                options={TABS.map((value) => ({ value, label: insights.tabs[value] }))}
                value={tab}
                onChange={setTab}
            />
            {tab === 'weeks' ? <WeeksCard /> : <MissedSearches onChoose={open} />}
            <Sheet visible={form.isOpen} title={insights.synonyms.add} onClose={close}>
                <SynonymForm key={form.words} words={form.words} onSaved={close} />
            </Sheet>
        </Screen>
    );
}
