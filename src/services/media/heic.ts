import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PHOTO_LIMITS } from '@mercado-textil/domain';

const TIMEOUT_MS = 60_000;
const MOST_OUTPUT_BYTES = 16 * 1024 * 1024;

// A file may hold several pictures. The one to decode has the size that the caller has already checked.
const CONVERTER = `
const [decoder, sharp, pixels, edge] = process.argv.slice(1);
require('node:stream/consumers').buffer(process.stdin).then(async (buffer) => {
    const pictures = await require(decoder).all({ buffer });
    const { width, height, data } = await pictures.find((one) => one.width * one.height === +pixels).decode();
    require(sharp)(data, { raw: { width, height, channels: 4 } })
        .resize(+edge, +edge, { fit: 'inside', withoutEnlargement: true })
        .png({ compressionLevel: 0 })
        .pipe(process.stdout);
});`;

/**
 * An upright, shrunk PNG of a HEIC, which sharp's builds cannot decode. The decoder is synchronous WebAssembly whose
 * memory never shrinks, so each picture gets a process that ends with it.
 */
export async function convertHeic(bytes: Buffer, pixels: number): Promise<Buffer> {
    const input = [require.resolve('heic-decode'), require.resolve('sharp'), `${pixels}`, `${PHOTO_LIMITS.longEdge}`];
    const conversion = promisify(execFile)(process.execPath, ['-e', CONVERTER, ...input], {
        encoding: 'buffer',
        env: {},
        timeout: TIMEOUT_MS,
        maxBuffer: MOST_OUTPUT_BYTES,
    });
    // A converter that ends early closes its input, and its exit code says why.
    conversion.child.stdin?.on('error', () => undefined).end(bytes);
    return (await conversion).stdout;
}
