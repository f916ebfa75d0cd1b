import type { DailyStat } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { formatInterest } from '@mercado-textil/domain/sales/wording';
import { useState } from 'react';
import { useLanguage, useTexts } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { Button, Card, Text } from '../kit';
import { DailyLines } from './DailyLines';
import { FigureTable } from './FigureTable';
import { Legend } from './Legend';

// Limited, since three columns share one line.
const TEXT_SCALE_MAX = 1.5;

/** The chart's figures as text, today first. */
function DailyTable({ daily }: { daily: DailyStat[] }) {
    const { statistics } = useTexts();
    const language = useLanguage();
    const rows = [...daily].reverse().map((figures) => {
        const date = formatDate(figures.day, language, 'short');
        const cells = [date, formatNumber(figures.views), formatNumber(figures.contacts)];
        return { cells, label: `${date}: ${formatInterest(figures, language)}` };
    });
    const headings = [statistics.day, statistics.views, statistics.contacts];
    return <FigureTable headings={headings} rows={rows} textScaleMax={TEXT_SCALE_MAX} />;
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
