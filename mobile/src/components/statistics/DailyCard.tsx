import type { DailyStat } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { formatInterest } from '@mercado-textil/domain/sales/wording';
import { useState } from 'react';
import { View } from 'react-native';
import { border, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { Button, Card, Text } from '../kit';
import { DailyLines } from './DailyLines';
import { Legend } from './Legend';

// Three columns share one line.
const TEXT_SCALE_MAX = 1.5;

function Cells({ cells, heading }: { cells: string[]; heading?: boolean }) {
    const styles = useStyles();
    return cells.map((cell, column) => (
        <Text
            key={column}
            variant={heading ? 'captionStrong' : 'small'}
            color={heading ? 'muted' : 'text'}
            maxFontSizeMultiplier={TEXT_SCALE_MAX}
            style={[styles.cell, column > 0 && styles.number]}
        >
            {cell}
        </Text>
    ));
}

/** The chart's figures as text, today first. */
function DailyTable({ daily }: { daily: DailyStat[] }) {
    const styles = useStyles();
    const { statistics } = useTexts();
    const language = useLanguage();
    return (
        <View role="list">
            <View aria-hidden style={styles.row}>
                <Cells heading cells={[statistics.day, statistics.views, statistics.contacts]} />
            </View>
            {[...daily].reverse().map((figures) => {
                const date = formatDate(figures.day, language, 'short');
                const label = `${date}: ${formatInterest(figures, language)}`;
                return (
                    <View key={figures.day} accessible role="listitem" aria-label={label} style={styles.row}>
                        <Cells cells={[date, formatNumber(figures.views), formatNumber(figures.contacts)]} />
                    </View>
                );
            })}
        </View>
    );
}

export function DailyCard({ daily }: { daily: DailyStat[] }) {
    const { statistics } = useTexts();
    const [showDays, setShowDays] = useState(false);
    return (
        <Card>
            <Text role="heading" variant="heading">
                {statistics.daily}
            </Text>
            {daily.some(({ views, contacts }) => views + contacts > 0) ? (
                <>
                    <Legend of="lines" />
                    <DailyLines daily={daily} />
                    <Button
                        compact
                        variant="ghost"
                        label={showDays ? statistics.showLess : statistics.showDays}
                        onPress={() => setShowDays(!showDays)}
                    />
                    {showDays && <DailyTable daily={daily} />}
                </>
            ) : (
                <Text color="secondary">{statistics.noInterest}</Text>
            )}
        </Card>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    row: {
        flexDirection: 'row',
        gap: space.sm,
        paddingVertical: space.sm,
        borderTopWidth: border.hairline,
        borderColor: colors.hairline,
    },
    cell: { flex: 1 },
    number: { textAlign: 'right' },
}));
