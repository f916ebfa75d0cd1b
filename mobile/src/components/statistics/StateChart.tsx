import type { StateFigures } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { formatInterest, originName } from '@mercado-textil/domain/sales/wording';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { Button, Card, Text } from '../kit';
import { Legend, SERIES } from './Legend';

const SHOWN_AT_FIRST = 6;
/** Of the row's width, in percent. The rest is for the figure. */
const LONGEST_BAR = 78;
const SHORTEST_BAR = 1.5;

function StateBars({ figures, largest }: { figures: StateFigures; largest: number }) {
    const { colors } = useTheme();
    const language = useLanguage();
    const state = originName(figures.state, language);
    return (
        <View accessible role="img" aria-label={`${state}: ${formatInterest(figures, language)}`}>
            <Text variant="label">{state}</Text>
            {SERIES.map(({ name, color }) => (
                <View key={name} style={styles.bar}>
                    {figures[name] > 0 && (
                        <View style={{ width: `${Math.max(SHORTEST_BAR, (figures[name] / largest) * LONGEST_BAR)}%` }}>
                            <Svg width="100%" height={space.sm}>
                                <Rect width="100%" height={space.sm} rx={space.xxs} fill={colors[color]} />
                            </Svg>
                        </View>
                    )}
                    <Text variant="captionStrong" color={color}>
                        {formatNumber(figures[name])}
                    </Text>
                </View>
            ))}
        </View>
    );
}

export function StateChart({ states }: { states: StateFigures[] }) {
    const { statistics } = useTexts();
    const [all, setAll] = useState(false);
    const largest = Math.max(...states.flatMap(({ views, contacts }) => [views, contacts]));
    return (
        <Card>
            <Text role="heading" variant="heading">
                {statistics.byState}
            </Text>
            <Legend of="bars" />
            {(all ? states : states.slice(0, SHOWN_AT_FIRST)).map((figures) => (
                <StateBars key={figures.state} figures={figures} largest={largest} />
            ))}
            {states.length > SHOWN_AT_FIRST && (
                <Button
                    compact
                    variant="ghost"
                    label={all ? statistics.showLess : statistics.allStates}
                    onPress={() => setAll(!all)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });
