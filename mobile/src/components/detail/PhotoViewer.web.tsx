import { type KeyboardEvent, type MouseEvent, type TouchEvent, useLayoutEffect, useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useBackCloses } from '../../hooks/useBackCloses';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { IconButton, type IconName } from '../kit';
import { type PhotoViewerProps, ViewerHeader } from './ViewerHeader';

const ZOOM = 3;
const CENTER = { x: 0.5, y: 0.5 };
const STEP_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** A tap zooms in on that spot, and the browser's own scrolling and pinching do the rest. */
export function PhotoViewer({ photos, start, onClose }: PhotoViewerProps) {
    const styles = useStyles();
    const words = useTexts().listing.photos;
    const [index, setIndex] = useState(start);
    /** The spot zoomed in on, in fractions of the frame. */
    const [spot, setSpot] = useState<typeof CENTER>();
    const frame = useRef<HTMLDivElement>(null);
    const swipeFrom = useRef<number>(undefined);
    const position = words.position(index + 1, photos.length);
    const side = `${(spot ? ZOOM : 1) * 100}%`;

    useBackCloses(true, onClose);

    useLayoutEffect(() => {
        if (!spot || !frame.current) return;
        const { clientWidth, clientHeight } = frame.current;
        frame.current.scrollTo(spot.x * clientWidth * (ZOOM - 1), spot.y * clientHeight * (ZOOM - 1));
    }, [spot]);

    function step(by: number) {
        setSpot(undefined);
        setIndex((index + by + photos.length) % photos.length);
    }

    function toggleZoom({ currentTarget, clientX, clientY }: MouseEvent) {
        const { left, top, width, height } = currentTarget.getBoundingClientRect();
        setSpot(spot ? undefined : { x: (clientX - left) / width, y: (clientY - top) / height });
    }

    function beginSwipe({ touches }: TouchEvent) {
        const isPanning = spot || touches.length > 1 || (window.visualViewport?.scale ?? 1) > 1;
        swipeFrom.current = isPanning ? undefined : touches[0]?.clientX;
    }

    function endSwipe({ changedTouches }: TouchEvent) {
        const moved = (changedTouches[0]?.clientX ?? NaN) - (swipeFrom.current ?? NaN);
        if (Math.abs(moved) > size.touch) step(-Math.sign(moved));
    }

    function followKey({ key }: KeyboardEvent) {
        if (!spot && STEP_BY_KEY[key]) step(STEP_BY_KEY[key]);
    }

    const control = (icon: IconName, label: string, onPress: () => void) => (
        <IconButton icon={icon} label={label} color="onBrand" fill="night" onPress={onPress} />
    );

    return (
        <Modal visible aria-label={position} onRequestClose={onClose}>
            <View style={styles.viewer}>
                <ViewerHeader index={index} total={photos.length} onClose={onClose} />
                <div
                    ref={frame}
                    tabIndex={0}
                    onClick={toggleZoom}
                    onKeyDown={followKey}
                    onTouchStart={beginSwipe}
                    onTouchEnd={endSwipe}
                    style={{ flex: '1 1 0', overflow: 'auto', cursor: spot ? 'zoom-out' : 'zoom-in' }}
                >
                    <img
                        key={index}
                        src={photos[index]}
                        alt={position}
                        style={{ display: 'block', width: side, height: side, objectFit: 'contain' }}
                    />
                </div>
                <View style={styles.controls}>
                    {photos.length > 1 && control('chevron-back', words.previous, () => step(-1))}
                    {spot
                        ? control('remove', words.zoomOut, () => setSpot(undefined))
                        : control('add', words.zoomIn, () => setSpot(CENTER))}
                    {photos.length > 1 && control('chevron-forward', words.next, () => step(1))}
                </View>
            </View>
        </Modal>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    viewer: { flex: 1, backgroundColor: colors.black },
    controls: { flexDirection: 'row', justifyContent: 'center', gap: space.lg, padding: space.md },
}));
