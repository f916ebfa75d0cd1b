import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { type ColorName, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Text } from '../kit';

/** The two things that every chart draws. Lines also differ by their dashes, for those who cannot tell the colours. */
export const SERIES: { name: 'views' | 'contacts'; color: ColorName; dashes?: number[] }[] = [
    { name: 'views', color: 'brand' },
    { name: 'contacts', color: 'info', dashes: [space.xs, space.xxs] },
];

export function Legend({ of }: { of: 'bars' | 'lines' }) {
    const { colors } = useTheme();
    const { statistics } = useTexts();
    return (
        <View aria-hidden style={styles.legend}>
            {SERIES.map(({ name, color, dashes }) => (
                <View key={name} style={styles.entry}>
                    <Svg width={space.md} height={space.sm}>
                        <Line
                            x2={space.md}
                            y1={space.xs}
                            y2={space.xs}
                            stroke={colors[color]}
                            strokeWidth={of === 'bars' ? space.sm : space.xxs}
                            strokeDasharray={of === 'lines' ? dashes : undefined}
                        />
                    </Svg>
                    <Text variant="small" color="secondary">
                        {statistics[name]}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
    entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
