import { gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';
import { JsonText } from '../services/jsonText';

/** A JSON reply as it travels. */
interface PackedReply {
    /** A string has a character for each byte. */
    bytes: Buffer | string;
    gzipped: boolean;
}

const SMALLEST_WORTH_PACKING = 1024;
/** Sized for a page of cards: zlib's defaults spend longer clearing their tables than packing it. */
const GZIP = { level: 3, windowBits: 13, memLevel: 6, chunkSize: 4096 };

export const takesGzip = (request: Request) => request.acceptsEncodings('gzip') === 'gzip';

/** Replies are small, so packing one in place costs a fraction of streaming it through the thread pool. */
export function packReply(reply: unknown, mayGzip: boolean): PackedReply {
    const bytes = reply instanceof JsonText ? reply.binary : Buffer.from(JSON.stringify(reply));
    if (!mayGzip || bytes.length < SMALLEST_WORTH_PACKING) return { bytes, gzipped: false };
    return { bytes: gzipSync(typeof bytes === 'string' ? Buffer.from(bytes, 'latin1') : bytes, GZIP), gzipped: true };
}

export function sendReply(response: Response, status: number, { bytes, gzipped }: PackedReply): void {
    response.statusCode = status;
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.setHeader('Content-Length', bytes.length);
    if (gzipped) response.setHeader('Content-Encoding', 'gzip');
    response.appendHeader('Vary', 'Accept-Encoding');
    response.end(bytes, 'latin1');
}
