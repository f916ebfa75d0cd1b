import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Screen, Segmented } from '../components/kit';
import { HiddenQueue, ReportQueue, SuspendedQueue, VerificationQueue } from '../components/trust/Queues';
import { space } from '../constants/theme';
import { useTexts } from '../i18n';
import { useUser } from '../stores/session';

const TABS = ['reports', 'verifications', 'sanctions'] as const;
const SANCTIONS = ['hidden', 'suspended'] as const;
const QUEUES = {
    reports: ReportQueue,
    verifications: VerificationQueue,
    hidden: HiddenQueue,
    suspended: SuspendedQueue,
};

export default function ModerationScreen() {
    const texts = useTexts().trust.moderation;
    const isModerator = useUser()?.role === 'moderator';
    const [tab, setTab] = useState<(typeof TABS)[number]>('reports');
    const [sanction, setSanction] = useState<(typeof SANCTIONS)[number]>('hidden');
    const Queue = QUEUES[tab === 'sanctions' ? sanction : tab];

    if (!isModerator) {
        return (
            <Screen title={texts.title}>
                <EmptyState
                    icon="lock-closed-outline"
                    title={texts.onlyModerators}
                    message={texts.onlyModeratorsDetail}
                />
            </Screen>
        );
    }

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
                {tab === 'sanctions' && (
                    <Segmented
                        tabs
                        label={texts.tabs.sanctions}
                        options={SANCTIONS.map((value) => ({ value, label: texts.sanctions[value] }))}
                        value={sanction}
                        onChange={setSanction}
                    />
                )}
            </View>
            <Queue />
        </Screen>
    );
}

const styles = StyleSheet.create({ tabs: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.smd } });
