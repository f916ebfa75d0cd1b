import ImageViewing from 'react-native-image-viewing';
import { type PhotoViewerProps, ViewerHeader } from './ViewerHeader';

/** Full screen: pinch or tap twice to zoom, and swipe to move on or close. */
export function PhotoViewer({ photos, start, onClose }: PhotoViewerProps) {
    return (
        <ImageViewing
            visible
            images={photos.map((uri) => ({ uri }))}
            imageIndex={start}
            onRequestClose={onClose}
            HeaderComponent={({ imageIndex }) => (
                <ViewerHeader index={imageIndex} total={photos.length} onClose={onClose} />
            )}
        />
    );
}
