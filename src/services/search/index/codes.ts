import { FILLER_WORDS, UNIT_WORDS, foldText } from '@mercado-textil/domain';

const SHORTEST_CODE = 5;
const LONGEST_CODE = 30;
const FEWEST_DIGITS = 3;
const MOST_CHUNKS = 5;
const MOST_CODES = 40;
const UNITS = new Set(UNIT_WORDS);

/** A model or a part number with nothing between its pieces, and 0 for each O. */
interface Code {
    key: string;
    pieces: string[];
}

export const piecesOf = (text: string): string[] => text.match(/\p{L}+|\d+/gu) ?? [];

/** Runs of chunks, parted by spaces, that may belong to one code. A word or a measure ends a run. */
function runsIn(text: string): string[][][] {
    const chunks = foldText(text).split(/\s+|(?<=[,;])/);
    const runs: string[][][] = [[]];
    chunks.forEach((chunk, at) => {
        const pieces = piecesOf(chunk);
        const [first = '', unit = piecesOf(chunks[at + 1] ?? '')[0] ?? ''] = pieces;
        const isMeasure = pieces.length <= 2 && /^\d/.test(first) && UNITS.has(unit);
        const isLetters =
            first.length <= 3 && !FILLER_WORDS.has(first) && !(UNITS.has(first) && /\d/.test(chunks[at - 1] ?? ''));
        const isCode = !isMeasure && (/\d/.test(chunk) || (pieces.length > 0 && isLetters));
        if (isCode) runs.at(-1)?.push(pieces);
        if (!isCode || /[,;]$/.test(chunk)) runs.push([]);
    });
    return runs;
}

/**
 * The codes in a text. Each starts with a chunk. In a search it is `whole` and ends with one, while a listing also has
 * the `starts` of its codes, so that "MO6716" finds "MO-6716S".
 */
export function codesIn(text: string, extent: 'whole' | 'starts'): Code[] {
    if (!/\d/.test(text)) return [];
    const codes: Code[] = [];
    for (const run of runsIn(text)) {
        for (let from = 0; from < run.length && codes.length < MOST_CODES; from++) {
            const pieces: string[] = [];
            for (const chunk of run.slice(from, from + MOST_CHUNKS)) {
                chunk.slice(0, 2 * MOST_CHUNKS).forEach((piece, at) => {
                    pieces.push(piece);
                    const joined = pieces.join('');
                    const fits = joined.length >= SHORTEST_CODE && joined.length <= LONGEST_CODE;
                    const isCode = fits && joined.replace(/\D/g, '').length >= FEWEST_DIGITS;
                    if (!isCode || (extent === 'whole' && at < chunk.length - 1)) return;
                    codes.push({ key: `#${joined.replaceAll('o', '0')}`, pieces: [...pieces] });
                });
            }
        }
    }
    return codes;
}
