import { PHOTO_LIMITS } from '@mercado-textil/domain';
import { Semaphore } from 'async-mutex';
import sharp, { type ResizeOptions } from 'sharp';
import { Failure } from '../../failure';
import { convertHeic } from './heic';

const CARD = { width: 288, height: 288, maxBytes: 15_000 };
const PREVIEW = { width: 800, height: 800, fit: 'inside', withoutEnlargement: true, maxBytes: 70_000 } as const;
const QUALITIES = [70, 50, 30, 10, 1];

sharp.cache(false);

// Decoding the largest picture can take 400 MB. The unit is not the pixel, since each release loops over every free unit.
const megapixels = (pixels: number) => Math.ceil(pixels / 1_000_000);
const decoding = new Semaphore(megapixels(PHOTO_LIMITS.pixels));
/** How many times more memory a pixel of HEIC takes to decode. */
const HEIC_WEIGHT = 3;

/** Reads the header alone, so that a refusal is quick. */
async function readHeader(bytes: Buffer) {
    const header = await sharp(bytes, { limitInputPixels: false })
        .metadata()
        .catch((error: Error) => {
            throw new Failure(/unsupported image format/.test(error.message) ? 'photo_format' : 'photo_damaged');
        });
    const isHeic = header.compression === 'hevc';
    if (!isHeic && !['jpeg', 'png', 'webp'].includes(header.format)) throw new Failure('photo_format');
    const pixels = header.width * header.height;
    if (pixels > PHOTO_LIMITS.pixels) throw new Failure('photo_too_large');
    return { pixels, isHeic };
}

/** An upright JPEG within the size limit, with no metadata. */
export async function cleanPicture(bytes: Buffer): Promise<Buffer> {
    const { pixels, isHeic } = await readHeader(bytes);
    async function convert() {
        return sharp(isHeic ? await convertHeic(bytes, pixels) : bytes, { failOn: 'error' })
            .autoOrient()
            .resize(PHOTO_LIMITS.longEdge, PHOTO_LIMITS.longEdge, { fit: 'inside', withoutEnlargement: true })
            .flatten({ background: 'white' })
            .jpeg({ quality: PHOTO_LIMITS.quality * 100, progressive: true })
            .toBuffer();
    }
    const weight = megapixels(Math.min(PHOTO_LIMITS.pixels, isHeic ? pixels * HEIC_WEIGHT : pixels));
    return decoding.runExclusive(convert, weight).catch(() => Promise.reject(new Failure('photo_damaged')));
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
