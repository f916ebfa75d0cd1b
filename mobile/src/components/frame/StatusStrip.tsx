import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_TEXT_SCALE_MAX, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';

/** App-wide notices, such as being offline, above every screen. */
export function StatusStrip({ icon, message }: { icon: IconName; message: string }) {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    return (
        <View role="alert" aria-live="polite" style={[styles.strip, { paddingTop: top + space.sm }]}>
            <Icon name={icon} size="sm" color="onBrand" />
            <Text
                variant="captionStrong"
                color="onBrand"
                maxFontSizeMultiplier={FIXED_TEXT_SCALE_MAX}
                style={styles.message}
            >
                {message}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    strip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        padding: space.sm,
        backgroundColor: colors.night,
    },
    message: { flexShrink: 1 },
}));
