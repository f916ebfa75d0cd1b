import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }) {
    const styles = useStyles();
    return (
        <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={done}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${(100 * done) / Math.max(1, total)}%` }]} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    track: { height: space.sm, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.skeleton },
    fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.brand },
}));
