import type { ImportDetail, RowOutcome } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone, radius, size, space } from '../../constants/theme';
import { useLargeText } from '../../hooks/useTextScale';
import { useTheme } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Card, Text } from '../kit';

const SHOWN: [RowOutcome, Tone][] = [
    ['created', 'success'],
    ['updated', 'info'],
    ['paused', 'info'],
    ['unchanged', 'neutral'],
    ['skipped', 'warning'],
];

/** What publishing would do, at a glance. */
export function OutcomeSummary({ detail: { fileName, counts } }: { detail: ImportDetail }) {
    const { colors } = useTheme();
    const isLarge = useLargeText();
    const words = useTexts().imports.review;
    return (
        <Card style={styles.card}>
            <View>
                <Text variant="bodyStrong">{fileName}</Text>
                <Text variant="small" color="secondary">
                    {words.nothingYet}
                </Text>
            </View>
            <View role="status" aria-live="polite" style={styles.figures}>
                {SHOWN.filter(([outcome]) => counts[outcome] > 0).map(([outcome, tone]) => (
                    <View
                        key={outcome}
                        style={[styles.figure, !isLarge && styles.even, { backgroundColor: colors[TONES[tone].tint] }]}
                    >
                        <Text variant="title" color={TONES[tone].ink}>
                            {formatNumber(counts[outcome])}
                        </Text>
                        <Text variant="small">{words.outcomes[outcome]}</Text>
                    </View>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.smd },
    figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    even: { flexBasis: 0 },
    figure: {
        flexGrow: 1,
        minWidth: size.thumbnail - space.md,
        paddingHorizontal: space.smd,
        paddingVertical: space.sm,
        borderRadius: radius.lg,
    },
});
