import { memoize } from './memoize';
import { wordsIn } from './wordLists';
import { HASHES, type Word, splitWords } from './words';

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

/** A word of a phrase, after the words that lead to it. */
interface Node<Value> {
    /** Its children are filed under this plus their hash. */
    base: number;
    key: string;
    hash: number;
    isFirst: boolean;
    /** Another child of the same parent whose key has the same hash. */
    twin?: Node<Value>;
    /** A bit for the hash of each child, which saves most look-ups. */
    childBits: number;
    anyNumber?: Node<Value>;
    value?: Value;
    values: Value[];
}

const ANY_NUMBER = '0';
const PAIRS = 8192;
/** What a word may be to a table: the start of a longer phrase, or a phrase by itself. */
const [OPENING, WHOLE] = [1, 2];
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

const isJoiner = ({ text }: Word) => text.length <= 3 && JOINERS.has(text);
const bitOf = (hash: number) => 1 << (hash % 30);

const pairOf = (first: number, second: number) => (first * 37 + second) % PAIRS;

function newNode<Value>(base: number, key: string, hash: number, twin?: Node<Value>): Node<Value> {
    return {
        base,
        key,
        hash,
        twin,
        isFirst: false,
        childBits: 0,
        anyNumber: undefined,
        value: undefined,
        values: [],
    };
}

/**
 * Finds listed phrases in words, however they are spelled, and never across clauses. The longest phrase wins, so a
 * longer one states an exception: "como nueva" is not "nueva". Matching by stem also ignores plurals and "de".
 */
export function phraseTable<Value>(
    entries: () => readonly (readonly [PhraseList, Value])[],
    key: 'sound' | 'stem' = 'sound',
) {
    const byStem = key === 'stem';
    /** All the nodes but the first, by their parent and their hash. One map is far quicker than one in each node. */
    const nodes = new Map<number, Node<Value>>();
    const firstHashes = new Uint8Array(HASHES);
    const firstPairs = new Uint8Array(PAIRS);
    const root = newNode<Value>(0, '', 0);
    let serial = 0;

    function childOf(parent: Node<Value>, word: Word): Node<Value> | undefined {
        const hash = byStem ? word.stemHash : word.soundHash;
        if (!(parent.childBits & bitOf(hash))) return undefined;
        let child = nodes.get(parent.base + hash);
        while (child && child.key !== (byStem ? word.stem : word.sound)) child = child.twin;
        return child;
    }

    function addChild(parent: Node<Value>, word: Word): Node<Value> {
        const hash = byStem ? word.stemHash : word.soundHash;
        const slot = parent.base + hash;
        const child = newNode(++serial * HASHES, word[key], hash, nodes.get(slot));
        nodes.set(slot, child);
        parent.childBits |= bitOf(hash);
        if (parent === root) firstHashes[hash] ||= OPENING;
        if (parent.isFirst) firstPairs[pairOf(parent.hash, hash)] = 1;
        child.isFirst = parent === root;
        if (child.key === ANY_NUMBER) parent.anyNumber = child;
        return child;
    }

    function descend(node: Node<Value>, form: string): Node<Value> {
        for (const word of splitForm(form)) {
            if (!(byStem && isJoiner(word))) node = childOf(node, word) ?? addChild(node, word);
        }
        return node;
    }

    function build() {
        for (const [list, value] of entries()) {
            for (const slots of slotsOf(list)) {
                let ends = [root];
                for (const forms of slots) ends = ends.flatMap((node) => forms.map((form) => descend(node, form)));
                for (const end of ends) {
                    end.value ??= value;
                    if (end.isFirst) firstHashes[end.hash] = WHOLE;
                    if (!end.values.includes(value)) end.values.push(value);
                }
            }
        }
    }

    function longestFrom(
        node: Node<Value>,
        words: readonly Word[],
        at: number,
        index: number,
    ): Found<Value> | undefined {
        const word = words[index];
        if (!word || word.clause !== words[at]?.clause) return undefined;
        if (byStem && isJoiner(word)) {
            const followsWord = index > at && words[index - 1]?.type === 'word';
            return followsWord ? longestFrom(node, words, at, index + 1) : undefined;
        }
        const child = childOf(node, word);
        const exact = child && endingAtOrAfter(child, words, at, index + 1);
        if (!node.anyNumber || word.type !== 'number') return exact;
        const any = endingAtOrAfter(node.anyNumber, words, at, index + 1);
        return any && any.next > (exact?.next ?? 0) ? any : exact;
    }

    function endingAtOrAfter(
        node: Node<Value>,
        words: readonly Word[],
        at: number,
        next: number,
    ): Found<Value> | undefined {
        const { childBits, value, values } = node;
        const longer = childBits ? longestFrom(node, words, at, next) : undefined;
        return longer ?? (value === undefined ? undefined : { at, next, value, values });
    }

    /** Most words start no phrase, and most of the small ones that might are followed by the wrong word. */
    function mayStart(words: readonly Word[], at: number): boolean {
        const word = at < 0 ? undefined : words[at];
        if (!word) return false;
        if (root.anyNumber && word.type === 'number') return true;
        const hash = byStem ? word.stemHash : word.soundHash;
        if (firstHashes[hash] !== OPENING) return firstHashes[hash] === WHOLE;
        const second = words[at + 1];
        if (!second) return false;
        if (second.type === 'number' || (byStem && isJoiner(second))) return true;
        return firstPairs[pairOf(hash, byStem ? second.stemHash : second.soundHash)] === 1;
    }

    /** The phrase that starts at an index. */
    function startingAt(words: readonly Word[], at: number): Found<Value> | undefined {
        if (serial === 0) build();
        return mayStart(words, at) ? longestFrom(root, words, at, at) : undefined;
    }

    /** The phrases from left to right, without overlaps. */
    function findAll(words: readonly Word[]): Found<Value>[] {
        if (serial === 0) build();
        const all: Found<Value>[] = [];
        for (let at = 0; at < words.length;) {
            const found = mayStart(words, at) ? longestFrom(root, words, at, at) : undefined;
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
