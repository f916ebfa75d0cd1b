import { memoize } from './memoize';
import { lazy, wordsIn } from './wordLists';
import { type Word, splitWords } from './words';

/**
 * A list of phrases, separated by commas. Within a phrase:
 *
 *     a|b      either word
 *     de?      an optional word
 *     nuev@    nuevo, nueva, nuevos or nuevas
 *     rollo(s) with or without the ending
 *     0        any number
 */
export type PhraseList = string;

/** A phrase found among some words. It starts at index `at`, and `next` is the index after it. */
export interface Found<Value> {
    at: number;
    next: number;
    /** The first of `values`, which are all that the table holds for this phrase. */
    value: Value;
    values: readonly Value[];
}

interface Node<Value> {
    children: Map<string, Node<Value>>;
    values: Value[];
}

const ANY_NUMBER = '0';
/** Goods are named with or without these: "máquina de coser", "máquina coser". */
const JOINERS = new Set(['de', 'del', 'la', 'el']);

function formsOf(word: string): string[] {
    if (word.endsWith('@')) return ['o', 'a', 'os', 'as'].map((ending) => word.slice(0, -1) + ending);
    const [stem = '', ending] = word.split(/[()]/);
    return ending ? [stem, stem + ending] : [stem];
}

/** Each phrase of a list, as the words that may fill each of its places. An optional place may be left empty. */
const slotsOf = (list: PhraseList = '') =>
    list
        .split(',')
        .map((phrase) => wordsIn(phrase).map((slot) => slot.replace(/\?$/, '|').split('|').flatMap(formsOf)));

/** Every phrase that a list stands for. */
export function expandPhrases(list?: PhraseList): string[] {
    return slotsOf(list).flatMap((slots) => {
        let spelled = [''];
        for (const forms of slots) spelled = spelled.flatMap((start) => forms.map((form) => `${start} ${form}`.trim()));
        return spelled.filter(Boolean);
    });
}

const splitForm = memoize(splitWords);

/**
 * Finds listed phrases in words, however they are spelled, and never across clauses. The longest phrase wins, so a
 * longer one states an exception: "como nueva" is not "nueva". Matching by stem also ignores plurals and "de".
 */
export function phraseTable<Value>(
    entries: () => readonly (readonly [PhraseList, Value])[],
    key: 'sound' | 'stem' = 'sound',
) {
    const isSkipped = (word: Word) => key === 'stem' && JOINERS.has(word.text);
    const keyOf = (word: Word) => (key === 'stem' ? word.stem : word.sound);
    const newNode = (): Node<Value> => ({ children: new Map(), values: [] });

    function descend(node: Node<Value>, form: string): Node<Value> {
        for (const word of splitForm(form)) {
            if (isSkipped(word)) continue;
            const child = node.children.get(keyOf(word)) ?? newNode();
            node.children.set(keyOf(word), child);
            node = child;
        }
        return node;
    }

    const root = lazy(() => {
        const top = newNode();
        for (const [list, value] of entries()) {
            for (const slots of slotsOf(list)) {
                let ends = [top];
                for (const forms of slots) ends = ends.flatMap((node) => forms.map((form) => descend(node, form)));
                for (const { values } of ends) if (!values.includes(value)) values.push(value);
            }
        }
        return top;
    });

    function longestFrom(
        node: Node<Value>,
        words: readonly Word[],
        at: number,
        index: number,
    ): Found<Value> | undefined {
        const word = words[index];
        if (!word || word.clause !== words[at]?.clause) return undefined;
        if (isSkipped(word)) {
            const followsWord = index > at && words[index - 1]?.type === 'word';
            return followsWord ? longestFrom(node, words, at, index + 1) : undefined;
        }
        const exact = endingAtOrAfter(node.children.get(keyOf(word)), words, at, index + 1);
        if (word.type !== 'number') return exact;
        const any = endingAtOrAfter(node.children.get(ANY_NUMBER), words, at, index + 1);
        return any && any.next > (exact?.next ?? 0) ? any : exact;
    }

    function endingAtOrAfter(
        node: Node<Value> | undefined,
        words: readonly Word[],
        at: number,
        next: number,
    ): Found<Value> | undefined {
        if (!node) return undefined;
        const { values } = node;
        return (
            longestFrom(node, words, at, next) ??
            (values[0] === undefined ? undefined : { at, next, value: values[0], values })
        );
    }

    /** Most words start no phrase. */
    const mayStart = (top: Node<Value>, word?: Word) =>
        word !== undefined &&
        (top.children.has(keyOf(word)) || (word.type === 'number' && top.children.has(ANY_NUMBER)));

    /** The phrase that starts at an index. */
    function startingAt(words: readonly Word[], at: number): Found<Value> | undefined {
        const top = root();
        return mayStart(top, words[at]) ? longestFrom(top, words, at, at) : undefined;
    }

    /** The phrases from left to right, without overlaps. */
    function findAll(words: readonly Word[]): Found<Value>[] {
        const all: Found<Value>[] = [];
        const top = root();
        for (let at = 0; at < words.length;) {
            const found = mayStart(top, words[at]) ? longestFrom(top, words, at, at) : undefined;
            if (found) all.push(found);
            at = found?.next ?? at + 1;
        }
        return all;
    }

    return { startingAt, findAll };
}

/** A phrase table whose values are the names of its lists. */
export const namedPhrases = <Name extends string>(lists: Record<Name, PhraseList>) =>
    phraseTable(() => (Object.keys(lists) as Name[]).map((name) => [lists[name], name] as const));
