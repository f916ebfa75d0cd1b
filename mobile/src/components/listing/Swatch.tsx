import { findColor } from '@mercado-textil/domain/listing/colors';
import { View } from 'react-native';
import { border, radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

/** A dot of a color, or nothing for a name that the color card lacks. Its name always stands beside it. */
export function Swatch({ name, diameter = space.md }: { name: string; diameter?: number }) {
    const styles = useStyles();
    const color = findColor(name);
    if (!color) return null;
    return (
        <View aria-hidden style={[styles.dot, { width: diameter, height: diameter }]}>
            {color.swatch.map((backgroundColor) => (
                <View key={backgroundColor} style={[styles.stripe, { backgroundColor }]} />
            ))}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    dot: {
        flexDirection: 'row',
        overflow: 'hidden',
        borderRadius: radius.pill,
        borderWidth: border.hairline,
        borderColor: colors.inputBorder,
    },
    stripe: { flex: 1 },
}));
