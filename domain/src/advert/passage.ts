import type { Subcategory } from '../catalog';
import type { Head } from '../search/headNoun';
import { type Mention, findMentions, hasStrength, mayMean } from '../search/mentions';
import { type Word, splitWords } from '../search/words';
import { punctuate } from './runOn';

/** A message or a part of one, as words, with the trade's phrases among them. */
export interface Passage {
    text: string;
    words: Word[];
    mentions: Mention[];
    /** The mention that covers each word, if any. */
    mentionAt: (Mention | undefined)[];
    /** The mention that names the goods, and their subcategory, once these are known. */
    head?: Head;
    goods?: Subcategory;
}

/** Some words, from index `at` up to but not including `next`. */
export interface Span {
    at: number;
    next: number;
}

/** How many words back a cue can be. The limit keeps reading time in proportion to the text. */
const REACH = 14;

const SEWING = /^(?:maquila-|uniformes|deportiva-intima|sastreria|blancos-accesorios|piel-calzado)/;

/** Turns the decorations of chat messages into the plain characters that they stand for. */
const undecorated = (message: string) =>
    message
        .replace(/\d\ufe0f?\u20e3(?= ?\p{L})/gu, '•')
        .replace(/🔟(?= o m[aá]s)/giu, '10')
        .replace(/(?:💲|💵|💰)\ufe0f? ?(?=\d)/g, '$')
        .replace(/\ufe0f?\u20e3/g, '')
        .replace(/[\u{1d400}-\u{1d7ff}\uff01-\uff5e]/gu, (styled) => styled.normalize('NFKC'))
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/[´’]/g, "'")
        .replace(/[”″]/g, '"')
        .replace(/×/g, 'x')
        .replace(/\bI\. (?=Madero)/gi, 'I ')
        .replace(
            /\b(?:B\. ?C(?:\. ?S)?|N\. ?L|S\. ?L\. ?P|D\. ?F|Q\. ?Roo|M\. ?N)\b|\b(?:b\.c(?:\.s)?|n\.l|s\.l\.p|d\.f)\b/g,
            (initials) => initials.replace(/\W/g, ''),
        )
        .replace(/(^|[^\d ]) ?\bMXN ?(?=\d)/g, '$1 $$')
        .replace(/❌ ?(?=\$|[\d,.]{2,9}$)/gm, '• antes ')
        .replace(/\$ ?\/ ?(m|mt|kg|pza): ?(?=\d)/gi, 'Precio por $1: $$')
        .replace(/\$[$ ]+/g, '$')
        .replace(/\$\.(?=\d)/g, () => '$0.')
        // An arrow or a row of dots leads from a label to its value, and ends no sentence.
        .replace(/ ?(?:\.{2,40}|…|-{0,2}>|→|➡\ufe0f?|👉|💲|💵|💰) ?(?=\$)/g, ': ')
        .replace(/ ?(?:[→➜➔⇒]|->|➡\ufe0f?) ?(?=[\p{L}\d])/gu, (arrow, at: number, text: string) =>
            /\p{L}/u.test(text[at - 1] ?? '') ? ': ' : arrow,
        );

function passageFrom(text: string, words: Word[]): Passage {
    const mentions = findMentions(words);
    return { text, words, mentions, mentionAt: byWord(words, mentions), head: undefined, goods: undefined };
}

export function passageOf(message: string): Passage {
    const text = undecorated(message);
    return passageFrom(text, punctuate(splitWords(text)));
}

export const withWords = ({ text }: Passage, words: Word[]) => passageFrom(text, words);

export const withHead = (passage: Passage, head?: Head): Passage => ({ ...passage, head, goods: head?.subcategory });

/** For each word, the span that covers it. */
export function byWord<Item extends Span>(words: readonly Word[], spans: readonly Item[]): (Item | undefined)[] {
    const covering = words.map((): Item | undefined => undefined);
    for (const span of spans) for (let at = span.at; at < span.next; at++) covering[at] = span;
    return covering;
}

/** The spans that cover any word of a stretch, in order. */
export function within<Item>(covering: readonly (Item | undefined)[], { at, next }: Span): Item[] {
    const items: Item[] = [];
    for (let index = at; index < next; index++) {
        const item = covering[index];
        if (item && item !== items[items.length - 1]) items.push(item);
    }
    return items;
}

export const textOf = ({ text, words }: Passage, { at, next }: Span) =>
    next > at ? text.slice(words[at]?.start, words[next - 1]?.end) : '';

export const isCapitalized = ({ text, words }: Passage, at: number) =>
    /\p{Lu}/u.test(text[words[at]?.start ?? -1] ?? '');

/** Reading outside an array is slow, and the rows of a list are short enough to do it all the time. */
const areInside = ({ length }: readonly Word[], one: number, other: number) =>
    one >= 0 && other >= 0 && one < length && other < length;

export const sameClause = (words: readonly Word[], one: number, other: number) =>
    areInside(words, one, other) && words[one]?.clause === words[other]?.clause;

export const sameSentence = (words: readonly Word[], one: number, other: number) =>
    areInside(words, one, other) && words[one]?.sentence === words[other]?.sentence;

/** The word before a span, if it is of the same clause. */
export const wordBefore = (words: readonly Word[], { at }: Pick<Span, 'at'>) =>
    sameClause(words, at - 1, at) ? words[at - 1] : undefined;

/** The word after a span, if it is of the same clause. */
export const wordAfter = (words: readonly Word[], { next }: Pick<Span, 'next'>) =>
    sameClause(words, next, next - 1) ? words[next] : undefined;

export const wordsOf = ({ words }: Passage, { at, next }: Span) => words.slice(at, next);

export const holdsHead = ({ head }: Passage, { at, next }: Span) =>
    head !== undefined && head.mention.at >= at && head.mention.at < next;

/** Whether the word at an index names the advert's own goods again, or a brand. */
export const restatesGoods = ({ mentionAt, goods }: Passage, index: number) =>
    hasStrength(mentionAt[index], 'brands') || mayMean(mentionAt[index], (subcategory) => subcategory === goods);

/** Whether a mention names something that workshops sew: "playeras", "cortinas". */
export const isGarment = (mention?: Mention) =>
    mention?.senses.some(
        ({ strength, subcategory }) =>
            strength === 'broad' && subcategory.category === 'services' && SEWING.test(subcategory.slug),
    ) ?? false;

/** The words of the same clause or sentence that lead up to an index. */
export function leadUpTo(words: readonly Word[], index: number, level: 'clause' | 'sentence' = 'clause'): Span {
    const isTogether = level === 'clause' ? sameClause : sameSentence;
    const farthest = Math.max(0, index - REACH);
    let at = isTogether(words, farthest, index) ? farthest : index;
    while (at > farthest && isTogether(words, at - 1, index)) at--;
    return { at, next: index };
}

/** The rest of the clause after a span. */
export function restAfter(words: readonly Word[], { next: at }: Pick<Span, 'next'>): Span {
    let next = sameClause(words, at + REACH - 1, at - 1) ? at + REACH : at;
    while (next - at < REACH && sameClause(words, next, at - 1)) next++;
    return { at, next };
}

export const isEmpty = ({ at, next }: Span) => next <= at;

/** A test for words of a short list, which is separated by spaces and has no accents. */
export function oneOf(list: string) {
    const listed = new Set(list.trim().split(/\s+/));
    return (word: Word | undefined) => word !== undefined && listed.has(word.text);
}
