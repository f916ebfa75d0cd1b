import type { DailyStat } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { formatInterest } from '@mercado-textil/domain/sales/wording';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import { TYPE_SCALE, border, size, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { Text } from '../kit';
import { SERIES } from './Legend';

const HEIGHT = size.touch * 3;
/** Half a label, so that each grid line meets the middle of its own. */
const MARGIN = TYPE_SCALE.caption.lineHeight / 2;

/** Three round, whole grid values from the top down, the first at or above `largest`. */
function gridValues(largest: number): [number, number, number] {
    const half = Math.max(1, largest / 2);
    const magnitude = 10 ** Math.floor(Math.log10(half));
    const step = Math.ceil(half / magnitude) * magnitude;
    return [step * 2, step, 0];
}

const activity = ({ views, contacts }: DailyStat) => views + contacts;

export function DailyLines({ daily }: { daily: DailyStat[] }) {
    const { colors } = useTheme();
    const { statistics } = useTexts();
    const language = useLanguage();
    const [width, setWidth] = useState(0);
    const [first, today] = [daily[0], daily.at(-1)];
    if (!first || !today) return null;

    const grid = gridValues(Math.max(...daily.flatMap(({ views, contacts }) => [views, contacts])));
    const x = (index: number) => space.xs + (index / (daily.length - 1)) * (width - space.sm);
    const y = (value: number) => MARGIN + (1 - value / grid[0]) * (HEIGHT - 2 * MARGIN);
    const dateOf = ({ day }: DailyStat) => formatDate(day, language, 'short');
    const busiest = daily.reduce((best, day) => (activity(day) >= activity(best) ? day : best));
    const description = `${statistics.dailyChart(dateOf(first), dateOf(today))} ${statistics.busiestDay(
        dateOf(busiest),
        formatInterest(busiest, language),
    )}`;

    return (
        <View accessible role="img" aria-label={description} style={styles.chart}>
            <View style={styles.scale}>
                {grid.map((value) => (
                    <Text key={value} variant="caption" color="muted">
                        {formatNumber(value)}
                    </Text>
                ))}
            </View>
            <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
                <Svg width={width} height={HEIGHT}>
                    {grid.map((value) => (
                        <Line key={value} x2={width} y1={y(value)} y2={y(value)} stroke={colors.hairline} />
                    ))}
                    {SERIES.map(({ name, color, dashes }) => (
                        <G key={name}>
                            <Polyline
                                points={daily.map((day, index) => `${x(index)},${y(day[name])}`).join(' ')}
                                fill="none"
                                stroke={colors[color]}
                                strokeWidth={border.strong}
                                strokeDasharray={dashes}
                                strokeLinejoin="round"
                            />
                            <Circle cx={x(daily.length - 1)} cy={y(today[name])} r={space.xs} fill={colors[color]} />
                        </G>
                    ))}
                </Svg>
                <View style={styles.dates}>
                    {[first, today].map((day) => (
                        <Text key={day.day} variant="caption" color="muted">
                            {dateOf(day)}
                        </Text>
                    ))}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { flexDirection: 'row', gap: space.sm },
    scale: { height: HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
    plot: { flex: 1 },
    dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
