import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { IconButton, Text } from '../kit';

export interface PhotoViewerProps {
    photos: string[];
    /** The index of the photo to open on. */
    start: number;
    onClose: () => void;
}

export function ViewerHeader({ index, total, onClose }: { index: number; total: number; onClose: () => void }) {
    const styles = useStyles();
    const { common, listing } = useTexts();
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.header, { paddingTop: top + space.sm }]}>
            <Text variant="label" color="onBrand" aria-live="polite" style={styles.position}>
                {listing.photos.position(index + 1, total)}
            </Text>
            <IconButton icon="close" color="onBrand" fill="night" label={common.close} onPress={onClose} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: space.sm },
    position: {
        paddingHorizontal: space.smd,
        paddingVertical: space.sm,
        borderRadius: radius.pill,
        backgroundColor: colors.night,
    },
}));
