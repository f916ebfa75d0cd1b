import { PHOTO_LIMITS } from '@mercado-textil/domain/listing/terms';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
    type ImagePickerAsset,
    type ImagePickerOptions,
    getPendingResultAsync,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { Original, PhotoDevice } from './types';

const UNTOUCHED: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

const originalOf = ({ uri, fileSize = 0, width, height }: ImagePickerAsset): Original => ({
    uri,
    bytes: fileSize,
    pixels: width * height,
});

const isDenial = (error: unknown) => error instanceof Error && 'code' in error && /PERMISSION/.test(String(error.code));

export const photoDevice: PhotoDevice = {
    async choose(source, limit) {
        try {
            if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
            // The system's gallery hands over only what was chosen, so no permission is asked for beforehand.
            const { assets } = await (source === 'camera'
                ? launchCameraAsync(UNTOUCHED)
                : launchImageLibraryAsync({
                      ...UNTOUCHED,
                      allowsMultipleSelection: limit > 1,
                      selectionLimit: limit,
                      orderedSelection: true,
                  }));
            return assets ? { status: 'chosen', originals: assets.map(originalOf) } : { status: 'cancelled' };
        } catch (error) {
            return { status: isDenial(error) ? 'denied' : 'unavailable' };
        }
    },

    async recover() {
        const result = await getPendingResultAsync();
        return result && 'assets' in result ? (result.assets ?? []).map(originalOf) : [];
    },

    read: (uri) => new File(uri).bytes(),

    canDraw: async () => true,

    async shrink(uri) {
        const { longEdge, quality } = PHOTO_LIMITS;
        const context = ImageManipulator.manipulate(uri);
        try {
            // The picker may report the sides from before the photo is turned upright, so they are read from the image.
            let image = await context.renderAsync();
            const { width, height } = image;
            if (Math.max(width, height) > longEdge) {
                image.release();
                image = await context.resize(width > height ? { width: longEdge } : { height: longEdge }).renderAsync();
            }
            const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
            image.release();
            return saved.uri;
        } finally {
            context.release();
        }
    },
};
