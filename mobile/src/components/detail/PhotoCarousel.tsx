import type { ListingCard } from '@mercado-textil/domain';
import { previewOf } from '@mercado-textil/domain/listing/terms';
import { useContext, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { motion, radius, size, space } from '../../constants/theme';
import { Column, useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Icon, IconButton, Pressable, Text } from '../kit';
import { Image } from '../kit/Image';
import { ListingThumbnail } from '../listing/ListingThumbnail';
import { PhotoViewer } from './PhotoViewer';

const ASPECT = 4 / 3;
// Of the window's height, so that the title and the price show without scrolling.
const MAX_HEIGHT = 0.4;
const MAX_HEIGHT_IN_COLUMN = 0.6;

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
    const { wide } = useLayout();
    const { width } = useContext(Column);
    const slide = {
        width,
        height: Math.min(width / ASPECT, screen.height * (wide ? MAX_HEIGHT_IN_COLUMN : MAX_HEIGHT)),
    };
    const scroller = useRef<ScrollView>(null);
    const [enlarged, setEnlarged] = useState<number>();
    // Data is prepaid, so a photo is fetched only once it starts to slide into view.
    const [reached, setReached] = useState(0);
    const backdrop = (thumbnail: string | null) => (
        <ListingThumbnail thumbnail={thumbnail} category={card.category} style={[styles.backdrop, slide]} />
    );

    // It keeps its place in the tree, so that it does not remount and blink when the photos arrive.
    const underPhotos = <View style={StyleSheet.absoluteFill}>{index === 0 && backdrop(card.thumbnail)}</View>;

    if (photos.length === 0) {
        if (card.thumbnail) return <View style={[slide, wide && styles.framed]}>{underPhotos}</View>;
        return (
            wide && (
                <ListingThumbnail
                    thumbnail={null}
                    category={card.category}
                    style={[styles.framed, { height: slide.height / 2 }]}
                />
            )
        );
    }

    function follow(offset: number) {
        const position = Math.min(Math.max(offset / width, 0), photos.length - 1);
        onIndex(Math.round(position));
        setReached((before) => Math.max(before, Math.ceil(position - 0.01)));
    }

    /** A mouse cannot swipe. */
    const arrow = (step: 1 | -1) => (
        <IconButton
            icon={step > 0 ? 'chevron-forward' : 'chevron-back'}
            label={step > 0 ? words.next : words.previous}
            color="onBrand"
            fill="night"
            onPress={() =>
                scroller.current?.scrollTo({
                    x: ((index + step + photos.length) % photos.length) * width,
                    animated: false,
                })
            }
            style={[styles.arrow, step > 0 ? styles.next : styles.previous]}
        />
    );

    return (
        <View style={wide && styles.framed}>
            {underPhotos}
            <ScrollView
                ref={scroller}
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
            {wide && photos.length > 1 && (
                <>
                    {arrow(-1)}
                    {arrow(1)}
                </>
            )}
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
    framed: { borderRadius: radius.xl, overflow: 'hidden' },
    arrow: { position: 'absolute', top: '50%', marginTop: -size.touch / 2 },
    previous: { left: space.smd },
    next: { right: space.smd },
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
