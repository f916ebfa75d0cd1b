import { useContext } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { WindowInsets } from '../kit/windowInsets';
import { type PhotoViewerProps, ViewerHeader } from './ViewerHeader';

/** Full screen: pinch or tap twice to zoom, and swipe to move on or close. */
export function PhotoViewer({ photos, start, onClose }: PhotoViewerProps) {
    return (
        <SafeAreaInsetsContext value={useContext(WindowInsets)}>
            <ImageViewing
                visible
                images={photos.map((uri) => ({ uri }))}
                imageIndex={start}
                onRequestClose={onClose}
                HeaderComponent={({ imageIndex }) => (
                    <ViewerHeader index={imageIndex} total={photos.length} onClose={onClose} />
                )}
            />
        </SafeAreaInsetsContext>
    );
}
