import type { ListingCard } from '@mercado-textil/domain';
import { previewOf } from '@mercado-textil/domain/listing/terms';
import { useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { motion, radius, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Icon, Pressable, Text } from '../kit';
import { Image } from '../kit/Image';
import { ListingThumbnail } from '../listing/ListingThumbnail';
import { PhotoViewer } from './PhotoViewer';

const ASPECT = 4 / 3;
// Of the window's height, so that the title and the price show without scrolling.
const MAX_HEIGHT = 0.4;

interface PhotoCarouselProps {
    /** Its small picture shows until the first photo has loaded. */
    card: ListingCard;
    photos: string[];
    index: number;
    onIndex: (index: number) => void;
}

export function PhotoCarousel({ card, photos, index, onIndex }: PhotoCarouselProps) {
    const styles = useStyles();
    const words = useTexts().listing.photos;
    const screen = useWindowDimensions();
    const width = Math.min(screen.width, size.page);
    const slide = { width, height: Math.min(width / ASPECT, screen.height * MAX_HEIGHT) };
    const [enlarged, setEnlarged] = useState<number>();
    // Data is prepaid, so a photo is fetched only once it starts to slide into view.
    const [reached, setReached] = useState(0);
    const backdrop = (thumbnail: string | null) => (
        <ListingThumbnail thumbnail={thumbnail} category={card.category} style={[styles.backdrop, slide]} />
    );

    // In one place with the photos and without, or it would blink when they arrive.
    const underPhotos = <View style={StyleSheet.absoluteFill}>{index === 0 && backdrop(card.thumbnail)}</View>;

    if (photos.length === 0) return card.thumbnail ? <View style={slide}>{underPhotos}</View> : null;

    function follow(offset: number) {
        const position = Math.min(Math.max(offset / width, 0), photos.length - 1);
        onIndex(Math.round(position));
        setReached((before) => Math.max(before, Math.ceil(position - 0.01)));
    }

    return (
        <View>
            {underPhotos}
            <ScrollView
                horizontal
                pagingEnabled
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={motion.quick}
                onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.x)}
                onMomentumScrollEnd={({ nativeEvent }) => follow(nativeEvent.contentOffset.x)}
            >
                {photos.map((photo, at) => (
                    <Pressable
                        key={photo}
                        aria-label={words.open(at + 1, photos.length)}
                        onPress={() => setEnlarged(at)}
                        style={slide}
                    >
                        {at > 0 && backdrop(null)}
                        {at <= reached && (
                            <Image
                                source={previewOf(photo)}
                                alt=""
                                accessibilityLabel=""
                                style={StyleSheet.absoluteFill}
                            />
                        )}
                    </Pressable>
                ))}
            </ScrollView>
            <View aria-hidden style={styles.counter}>
                <Icon name="expand-outline" size="xs" color="onBrand" />
                {photos.length > 1 && (
                    <Text variant="captionStrong" color="onBrand">{`${index + 1} / ${photos.length}`}</Text>
                )}
            </View>
            {enlarged !== undefined && (
                <PhotoViewer photos={photos} start={enlarged} onClose={() => setEnlarged(undefined)} />
            )}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    backdrop: { borderRadius: 0 },
    counter: {
        position: 'absolute',
        right: space.smd,
        bottom: space.smd,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        padding: space.sm,
        borderRadius: radius.pill,
        backgroundColor: colors.night,
        pointerEvents: 'none',
    },
}));
