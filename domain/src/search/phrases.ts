import { lazy } from './wordLists';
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

/** Every phrase that a list stands for. */
export function expandPhrases(list: PhraseList = ''): string[] {
    return list.split(',').flatMap((phrase) => {
        let spelled = [''];
        for (const slot of phrase.trim().split(/\s+/)) {
            const forms = slot.replace(/\?$/, '').split('|').flatMap(formsOf);
            if (slot.endsWith('?')) forms.push('');
            spelled = spelled.flatMap((start) => forms.map((form) => `${start} ${form}`.trim()));
        }
        return spelled.filter(Boolean);
    });
}

/**
 * Finds listed phrases in words, however they are spelled, and never across clauses. The longest phrase wins, so a
 * longer one states an exception: "como nueva" is not "nueva". Matching by stem also ignores plurals and "de".
 */
export function phraseTable<Value>(
    entries: () => readonly (readonly [PhraseList, Value])[],
    key: 'sound' | 'stem' = 'sound',
) {
    const isSkipped = (word: Word) => key === 'stem' && JOINERS.has(word.text);
    const newNode = (): Node<Value> => ({ children: new Map(), values: [] });

    const root = lazy(() => {
        const top = newNode();
        for (const [list, value] of entries()) {
            for (const phrase of expandPhrases(list)) {
                let node = top;
                for (const word of splitWords(phrase).filter((part) => !isSkipped(part))) {
                    const child = node.children.get(word[key]) ?? newNode();
                    node.children.set(word[key], child);
                    node = child;
                }
                if (!node.values.includes(value)) node.values.push(value);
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
        const exact = endingAtOrAfter(node.children.get(word[key]), words, at, index + 1);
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

    /** The phrase that starts at an index. */
    const startingAt = (words: readonly Word[], at: number) => longestFrom(root(), words, at, at);

    /** The phrases from left to right, without overlaps. */
    function findAll(words: readonly Word[]): Found<Value>[] {
        const all: Found<Value>[] = [];
        for (let at = 0; at < words.length;) {
            const found = startingAt(words, at);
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
