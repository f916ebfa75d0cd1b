import { foldText } from '../text';
import { measureKey, numberKey } from './measures';
import { wordKey } from './wordKeys';
import { FILLER_WORDS, NUMBER_LABELS } from './wordLists';

export interface Token {
    type: 'word' | 'number' | 'measure' | 'negation';
    /** As it was written, folded. */
    text: string;
    /** Equal for all the ways to write the same thing. */
    key: string;
    /** Looser keys that also find it: 14 for "14 oz", 40 and 2 for "40/2". */
    parts: string[];
    /** It follows "para", so it tells what the thing is for and not what it is. */
    purpose: boolean;
}

const PIECE = /\d+(?:[.,]\d+)*(?:\s?[/x]\s?\d+(?:[.,]\d+)*)?|\p{L}+|["%]|[.;\n]/gu;
const LONGEST_WORD = 30;
const LONGEST_SERIES = 12;

function split(text: string): string[] {
    const plain = foldText(text)
        // Keys get cut and edited by position, which would split a character of two code units.
        .replace(/[\ud800-\udfff]/g, ' ')
        .replace(/[”″]|''/g, '"')
        .replace(/\u2044/g, '/')
        .replace(/\b(?:no|num|mod|cal)\./g, 'num ')
        .replace(/\bp\//g, 'para ')
        .replace(/\bno (?:tiene|trae|lleva|incluye)n?(?: el| la)?\b/g, 'sin')
        .replace(/\bc\/u?/g, ' ')
        .replace(/\bm2\b/g, ' ')
        .replace(/\b(?:buen|excelente|perfect)[oa]?s? (?:estado|calidad|condicion(?:es)?)\b/g, ' ')
        .replace(/\b(\d{2,3})-([1-4])\b/g, '$1/$2')
        .replace(/(\d,\d{2}),(?=\d)/g, '$1, ')
        // Needle systems: DBx1, DB x 1 and DB-1.
        .replace(/\b([a-z]{2})[ -]?x[ -]?(?=\d)/g, (whole, system) =>
            /^(d[a-z]|t[qv]|uo)$/.test(system) ? `${system} ` : whole,
        );
    return (plain.match(PIECE) ?? []).map((piece) => piece.slice(0, LONGEST_WORD));
}

const isNumber = (piece = '') => /^\d/.test(piece);

/** The measure that ends a series, which each number of "15, 18 y 20 cm" shares. */
function seriesMeasure(pieces: string[], at: number, number: string): string | undefined {
    const ahead = pieces.slice(at + 1, at + LONGEST_SERIES);
    const end = ahead.findIndex((piece) => !isNumber(piece) && !/^[yoa]$/.test(piece));
    const isSeries = end > 1 && isNumber(ahead[end - 1]) && !isNumber(ahead[end - 2]);
    return isSeries ? measureKey(number, ahead[end] ?? '') : undefined;
}

/** "40x60 cm" and "3/5 hilos" hold two measures, while 1/2" is a fraction. */
function sideMeasures(number: string, unit: string): string[] {
    const sides = number.split(/^(hilo|aguja)/.test(unit) ? '/' : 'x');
    return sides.length > 1 ? sides.flatMap((side) => measureKey(side, unit) ?? []) : [];
}

/** The A of "Jack A4" is part of a model, unlike the a of "de 3 a 5" or "a 50 metros". */
function isModelLetter(pieces: string[], at: number): boolean {
    if (pieces[at] !== 'a' && pieces[at] !== 'e') return false;
    const [letter = '', number = '', after = ''] = pieces.slice(at, at + 3);
    const inRange = letter === 'a' && isNumber(pieces[at - 1]);
    return /^\d+$/.test(number) && !inRange && !measureKey(number, after);
}

/** The meaningful words of a listing or a search, in order, without filler. Both are read by this one function. */
export function tokenize(text: string): Token[] {
    const pieces = split(text);
    const tokens: Token[] = [];
    let purpose = false;

    for (let at = 0; at < pieces.length; at++) {
        const piece = pieces[at] ?? '';
        const next = pieces[at + 1] ?? '';
        const number = numberKey(piece);
        const measure = number && measureKey(number, next);
        const numberParts = number ? [...new Set([number, ...number.split(/[/x]/)])] : [];

        if (measure) {
            const parts = [...numberParts, ...sideMeasures(number, next)];
            tokens.push({ type: 'measure', text: `${piece} ${next}`, key: measure, parts, purpose });
            at++;
        } else if (number && !FILLER_WORDS.has(piece)) {
            // Widths of cloth are often written without their unit.
            const shared =
                seriesMeasure(pieces, at, number) ?? (/^[0-3]\.\d+$/.test(number) && measureKey(number, 'm'));
            const parts = shared ? [...numberParts, shared] : numberParts;
            tokens.push({ type: 'number', text: piece, key: number, parts, purpose });
        } else if (!/^\p{L}/u.test(piece)) {
            purpose &&= /["%]/.test(piece);
        } else if (piece === 'sin' || (piece === 'no' && !isNumber(next))) {
            // "Sin motor" must not be found by "motor".
            if (/^\p{L}/u.test(next) && !FILLER_WORDS.has(next)) {
                tokens.push({
                    type: 'negation',
                    text: `${piece} ${next}`,
                    key: `-${wordKey(next)}`,
                    parts: [],
                    purpose,
                });
                at++;
            }
        } else if (isModelLetter(pieces, at)) {
            tokens.push({ type: 'word', text: piece, key: piece, parts: [], purpose });
        } else if (FILLER_WORDS.has(piece) || (NUMBER_LABELS.has(piece) && isNumber(next))) {
            purpose ||= piece === 'para' && tokens.length > 0;
        } else {
            tokens.push({ type: 'word', text: piece, key: wordKey(piece), parts: [], purpose });
        }
    }
    return tokens;
}
