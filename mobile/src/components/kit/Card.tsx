import { View, type ViewProps } from 'react-native';
import { border, radius, shadow, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

/** `flush` drops the padding, for content that reaches the edges. */
export function Card({ flush, style, ...props }: ViewProps & { flush?: boolean }) {
    const styles = useStyles();
    return <View {...props} style={[styles.card, flush ? styles.flush : styles.padded, style]} />;
}

const useStyles = makeStyles(({ colors }) => ({
    card: {
        borderRadius: radius.xl,
        borderWidth: border.hairline,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
        boxShadow: shadow.card,
    },
    padded: { padding: space.md, gap: space.smd },
    flush: { overflow: 'hidden' },
}));
