import { foldText } from '../text';

/** A stretch of a message, as written and folded. Both have the same length, so a place in one is a place in the other. */
export interface Passage {
    written: string;
    folded: string;
}

export interface Span {
    start: number;
    end: number;
}

const PICTURES =
    /[\p{Extended_Pictographic}•●▪►➢➤→✓|]|[\u{1f1e6}-\u{1f1ff}]|[\u{1f3fb}-\u{1f3ff}]|\ufe0f|\u200d|\u20e3/gu;
const CLAUSE_BREAK = /[\n;!?|]|[,.](?= )/;
const REACH = 70;

/** Emoji and bullets separate thoughts as punctuation does, so each run of them becomes a bar. */
export function passageOf(message: string): Passage {
    const written = message
        .replace(/\d\ufe0f?\u20e3(?= ?\p{L})/gu, '|')
        .replace(/(?:💲|💵|💰)\ufe0f? ?(?=\d)/g, '$')
        .replace(/\ufe0f?\u20e3/g, '')
        .replace(/[\u{1d400}-\u{1d7ff}\uff01-\uff5e]/gu, (styled) => styled.normalize('NFKC'))
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/[´’]/g, "'")
        .replace(/\b(gsa|doc|paq|pza|mill)\.(?= ?\$)/gi, '$1')
        .replace(PICTURES, '|')
        .replace(/\|[| ]*/g, '| ')
        .replace(/\$[$ ]+/g, '$');
    const folded = written.replace(/[^ -@[-~\n]/g, (sign) => (foldText(sign).length === 1 ? foldText(sign) : sign));
    return { written, folded };
}

export const slicePassage = ({ written, folded }: Passage, { start, end }: Span): Passage => ({
    written: written.slice(start, end),
    folded: folded.slice(start, end),
});

const textBefore = (text: string, at: number) => text.slice(Math.max(0, at - REACH), at);
export const textAfter = (text: string, at: number) => text.slice(at, at + REACH);

/** The words of the same clause that lead up to a place. */
export const clauseBefore = (text: string, at: number) => textBefore(text, at).split(CLAUSE_BREAK).pop() ?? '';

/** A pattern written over several lines: line breaks and the indentation after them are not part of it. */
export function words(parts: TemplateStringsArray, ...inserts: RegExp[]): RegExp {
    const source = parts.raw.map((part, index) => part + (inserts[index] ? `(?:${inserts[index].source})` : ''));
    return new RegExp(source.join('').replace(/\n */g, ''));
}

export const everyMatch = (text: string, pattern: RegExp) => [...text.matchAll(new RegExp(pattern.source, 'g'))];
