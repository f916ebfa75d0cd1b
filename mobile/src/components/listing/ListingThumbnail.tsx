import type { ListingCard } from '@mercado-textil/domain';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TONES, opacity, radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../kit/Icon';
import { Image } from '../kit/Image';
import { CATEGORY_LOOKS } from './categoryLook';

interface ListingThumbnailProps extends Pick<ListingCard, 'thumbnail' | 'category'> {
    faded?: boolean;
    /** Draws a smaller icon, for a thumbnail narrower than a touch target. */
    small?: boolean;
    /** Must set the thumbnail's width and height. */
    style: StyleProp<ViewStyle>;
}

/** The category's icon on a tint, covered by the photo once that has loaded. */
export function ListingThumbnail({ thumbnail, category, faded, small, style }: ListingThumbnailProps) {
    const { colors } = useTheme();
    const { icon, tone } = CATEGORY_LOOKS[category];
    const { ink, tint } = TONES[faded ? 'neutral' : tone];
    return (
        <View aria-hidden style={[styles.frame, { backgroundColor: colors[tint] }, faded && styles.faded, style]}>
            <Icon name={icon} size={small ? 'md' : 'xl'} color={ink} />
            {thumbnail ? (
                <Image
                    source={thumbnail}
                    recyclingKey={thumbnail}
                    alt=""
                    accessibilityLabel=""
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.lg },
    faded: { opacity: opacity.faded, filter: 'grayscale(1)' },
});
