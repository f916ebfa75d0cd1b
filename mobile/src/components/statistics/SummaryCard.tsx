import type { SummaryStatus } from '@mercado-textil/domain';
import { DEFAULT_PERIOD } from '@mercado-textil/domain/api/statistics.api';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { Card, EmptyState, Pill, Text } from '../kit';
import { SummaryMarkdown } from './SummaryMarkdown';

const ICONS = { model: 'sparkles-outline', rules: 'bulb-outline' } as const;

/** The last summary, or what it takes to get the first. */
export function SummaryCard({ last, writer, enoughData }: SummaryStatus) {
    const { summary } = useTexts().statistics;
    const language = useLanguage();
    if (!last) {
        return enoughData ? (
            <EmptyState icon={ICONS[writer]} title={summary.writers[writer]} message={summary.intro(DEFAULT_PERIOD)} />
        ) : (
            <EmptyState
                icon="hourglass-outline"
                title={summary.notEnough}
                message={summary.notEnoughHint(DEFAULT_PERIOD)}
            />
        );
    }
    return (
        <Card>
            <View style={styles.origin}>
                <Pill tone="gold" icon={ICONS[last.writer]} label={summary.writers[last.writer]} />
                <Text variant="small" color="muted">
                    {formatDate(last.createdAt, language, 'dayAndTime')}
                </Text>
            </View>
            <SummaryMarkdown markdown={last.markdown} />
            {last.writer === 'model' && (
                <Text variant="small" color="muted">
                    {summary.modelCaution}
                </Text>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    origin: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.sm,
    },
});
