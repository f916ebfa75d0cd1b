import { PHOTO_LIMITS } from '@mercado-textil/domain';
import { Semaphore } from 'async-mutex';
import sharp from 'sharp';
import { Failure } from '../../failure';

const CARD_EDGE = 288;
const CARD_BYTES = 15_000;
const CARD_QUALITIES = [70, 50, 30, 10, 1];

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

/** The square that cards show. Fabric close-ups compress badly, so quality drops until it fits its budget. */
export async function cardPicture(picture: Buffer): Promise<Buffer> {
    let card = picture;
    for (const quality of CARD_QUALITIES) {
        card = await sharp(picture).resize(CARD_EDGE, CARD_EDGE).webp({ quality }).toBuffer();
        if (card.length <= CARD_BYTES) break;
    }
    return card;
}
