import { PHOTO_LIMITS } from '@mercado-textil/domain/listing/terms';
import type { Original, PhotoDevice, PhotoSource } from './types';

// Expo's web picker drops a whole selection over one bad file, and its resizer blocks the page for seconds a photo.

function askForFiles(source: PhotoSource, limit: number): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: source === 'gallery' && limit > 1,
        hidden: true,
    });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    document.body.append(input);
    return new Promise((resolve) => {
        input.onchange = input.oncancel = () => {
            resolve(Array.from(input.files ?? []));
            input.remove();
        };
        input.click();
    });
}

/** Browsers give the sides and draw the picture already upright. */
const loadImage = (src: string) =>
    new Promise<HTMLImageElement>((resolve, onerror) => {
        const image: HTMLImageElement = Object.assign(new Image(), { onload: () => resolve(image), onerror, src });
    });

async function originalOf(file: File): Promise<Original> {
    const uri = URL.createObjectURL(file);
    const { width, height } = await loadImage(uri).catch(() => ({ width: 0, height: 0 }));
    return { uri, bytes: file.size, pixels: width * height };
}

export const photoDevice: PhotoDevice = {
    async choose(source, limit) {
        const originals = await Promise.all((await askForFiles(source, limit)).map(originalOf));
        return originals.length > 0 ? { status: 'chosen', originals } : { status: 'cancelled' };
    },

    recover: async () => [],

    read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

    canDraw: (uri) =>
        loadImage(uri).then(
            () => true,
            () => false,
        ),

    async shrink(uri) {
        const image = await loadImage(uri);
        const scale = Math.min(1, PHOTO_LIMITS.longEdge / Math.max(image.width, image.height));
        const [width, height] = [Math.round(image.width * scale) || 1, Math.round(image.height * scale) || 1];
        const canvas = Object.assign(document.createElement('canvas'), { width, height });
        const context = canvas.getContext('2d');
        if (!context) throw new Error('The browser gave no canvas');
        // A JPEG turns transparency black.
        context.fillStyle = 'white';
        context.fillRect(0, 0, width, height);
        context.imageSmoothingQuality = 'high';
        context.drawImage(image, 0, 0, width, height);
        URL.revokeObjectURL(uri);
        const jpeg = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', PHOTO_LIMITS.quality));
        if (!jpeg) throw new Error('The browser gave no JPEG');
        return URL.createObjectURL(jpeg);
    },
};
