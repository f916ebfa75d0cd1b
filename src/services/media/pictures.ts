import { PHOTO_LIMITS } from '@mercado-textil/domain';
import { Semaphore } from 'async-mutex';
import sharp, { type ResizeOptions } from 'sharp';
import { Failure } from '../../failure';

const CARD = { width: 288, height: 288, maxBytes: 15_000 };
const PREVIEW = { width: 800, height: 800, fit: 'inside', withoutEnlargement: true, maxBytes: 70_000 } as const;
const QUALITIES = [70, 50, 30, 10, 1];

sharp.cache(false);

// Counted in pixels, since decoding the largest picture can take 300 MB.
const decoding = new Semaphore(PHOTO_LIMITS.pixels);

/** Reads the header alone, so that a refusal is quick. */
async function pixelsIn(bytes: Buffer): Promise<number> {
    const header = await sharp(bytes, { limitInputPixels: false })
        .metadata()
        .catch((error: Error) => {
            throw new Failure(/unsupported image format/.test(error.message) ? 'photo_format' : 'photo_damaged');
        });
    if (!['jpeg', 'png', 'webp'].includes(header.format)) throw new Failure('photo_format');
    const pixels = header.width * header.height;
    if (pixels > PHOTO_LIMITS.pixels) throw new Failure('photo_too_large');
    return pixels;
}

/** An upright JPEG within the size limit, with no metadata. */
export async function cleanPicture(bytes: Buffer): Promise<Buffer> {
    const pixels = await pixelsIn(bytes);
    return decoding.runExclusive(
        () =>
            sharp(bytes, { failOn: 'error' })
                .autoOrient()
                .resize(PHOTO_LIMITS.longEdge, PHOTO_LIMITS.longEdge, { fit: 'inside', withoutEnlargement: true })
                .flatten({ background: 'white' })
                .jpeg({ quality: PHOTO_LIMITS.quality * 100, progressive: true })
                .toBuffer()
                .catch(() => Promise.reject(new Failure('photo_damaged'))),
        pixels,
    );
}

/** Fabric close-ups compress badly, so quality drops until a copy fits its budget. */
async function smallerCopy(picture: Buffer, { maxBytes, ...shape }: ResizeOptions & { maxBytes: number }) {
    let copy = picture;
    for (const quality of QUALITIES) {
        copy = await sharp(picture).resize(shape).webp({ quality }).toBuffer();
        if (copy.length <= maxBytes) break;
    }
    return copy;
}

/** The square that cards show, and the preview that a listing's screen and page show. */
export async function smallerCopies(picture: Buffer) {
    const [card, preview] = await Promise.all([smallerCopy(picture, CARD), smallerCopy(picture, PREVIEW)]);
    return { card, preview };
}
