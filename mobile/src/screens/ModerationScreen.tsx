import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, Segmented } from '../components/kit';
import { OnlyModerators } from '../components/trust/OnlyModerators';
import {
    FlagQueue,
    HiddenQueue,
    ReportQueue,
    SuspendedQueue,
    VerificationQueue,
    useFlagCount,
} from '../components/trust/Queues';
import { space } from '../constants/theme';
import { useTexts } from '../i18n';
import { useUser } from '../stores/session';

const TABS = ['reports', 'verifications', 'sanctions'] as const;
const LISTS = { reports: ['reports', 'flags'], sanctions: ['hidden', 'suspended'] } as const;
const QUEUES = {
    reports: ReportQueue,
    flags: FlagQueue,
    verifications: VerificationQueue,
    hidden: HiddenQueue,
    suspended: SuspendedQueue,
};

function QueueTabs() {
    const texts = useTexts().trust.moderation;
    // With no reports, the first list is empty and would suggest that nothing waits.
    const flagCount = useFlagCount();
    const [tab, setTab] = useState<(typeof TABS)[number]>('reports');
    const [chosen, setChosen] = useState<keyof typeof texts.lists>();
    const lists = tab === 'verifications' ? [] : LISTS[tab];
    const list = lists.find((name) => name === chosen) ?? lists[0];
    const Queue = QUEUES[list ?? 'verifications'];

    return (
        <Screen title={texts.title} scroll={false}>
            <View style={styles.tabs}>
                <Segmented
                    tabs
                    label={texts.title}
                    options={TABS.map((value) => ({ value, label: texts.tabs[value] }))}
                    value={tab}
                    onChange={setTab}
                />
                {list && (
                    <Segmented
                        tabs
                        label={texts.tabs[tab]}
                        options={lists.map((value) => ({
                            value,
                            label: texts.lists[value],
                            count: value === 'flags' ? flagCount : undefined,
                        }))}
                        value={list}
                        onChange={setChosen}
                    />
                )}
            </View>
            <Queue />
        </Screen>
    );
}

export default function ModerationScreen() {
    const { title } = useTexts().trust.moderation;
    return useUser()?.role === 'moderator' ? <QueueTabs /> : <OnlyModerators title={title} />;
}

const styles = StyleSheet.create({ tabs: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.smd } });
