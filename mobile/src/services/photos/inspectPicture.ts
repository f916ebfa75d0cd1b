const JPEG = { marker: 0xff, start: 0xd8, scan: 0xda, end: 0xd9 };

const hasAt = (bytes: Uint8Array, at: number, word: string) =>
    Array.from(word).every((letter, index) => bytes[at + index] === letter.charCodeAt(0));

/** Searches from the end, where a whole file has it. */
function hasAfter(bytes: Uint8Array, from: number, word: string): boolean {
    const first = word.charCodeAt(0);
    for (let at = bytes.lastIndexOf(first); at > from; at = bytes.lastIndexOf(first, at - 1)) {
        if (hasAt(bytes, at, word)) return true;
    }
    return false;
}

function jpegIsWhole(bytes: Uint8Array): boolean {
    // The headers are skipped, since the thumbnail in them has an end mark of its own.
    let at = 2;
    while (bytes[at] === JPEG.marker && bytes[at + 1] !== JPEG.scan) {
        at += bytes[at + 1] === JPEG.marker ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
    }
    return hasAfter(bytes, at, String.fromCharCode(JPEG.marker, JPEG.end));
}

export const isHeic = (bytes: Uint8Array) =>
    hasAt(bytes, 4, 'ftyp') && ['heic', 'heix', 'mif1'].some((brand) => hasAt(bytes, 8, brand));

/** Decoders fill the missing part of a half-downloaded picture with grey and say nothing, so the bytes are checked. */
export function inspectPicture(bytes: Uint8Array): 'whole' | 'cutShort' | 'otherFormat' {
    const verdict = (whole: boolean) => (whole ? 'whole' : 'cutShort');
    if (bytes[0] === JPEG.marker && bytes[1] === JPEG.start) return verdict(jpegIsWhole(bytes));
    if (hasAt(bytes, 1, 'PNG')) return verdict(hasAfter(bytes, 0, 'IEND'));
    if (hasAt(bytes, 0, 'RIFF') && hasAt(bytes, 8, 'WEBP')) {
        return verdict(new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true) + 8 <= bytes.length);
    }
    return 'otherFormat';
}
