import { type Token, FILLER_WORDS, readTerms, soundKey, termKey } from '@mercado-textil/domain';
import { lexicon } from '../vocabulary/lexicon';
import type { ListedWords } from './types';

// People write "polilicra" and "poly licra" for one thing. Each function gives the keys of every other way to write it.

const SHORTEST_HALF = 3;
const LONGEST_COMPOUND = 20;

/** The keys of the words of the vocabulary and of listings that sound like this. */
function keysSounding(word: string, listed: ListedWords): string[] {
    if (FILLER_WORDS.has(word)) return [];
    const known = lexicon.has(word) ? word : lexicon.soundAlike(word);
    const keys = listed.wordsSounding([soundKey(word)]).map(({ key }) => key);
    return [...new Set([...keys, ...(known ? readTerms(known).map(termKey) : [])])];
}

export function splitWord(word: string, listed: ListedWords): string[][] {
    const ways: string[][] = [];
    for (let at = SHORTEST_HALF; at <= word.length - SHORTEST_HALF && word.length <= LONGEST_COMPOUND; at++) {
        for (const first of keysSounding(word.slice(0, at), listed)) {
            for (const second of keysSounding(word.slice(at), listed)) ways.push([first, second]);
        }
    }
    return ways;
}

/** The key of "negra" for "negrita", and of "botón" for "botoncitos". */
export function withoutDiminutive(word: string): string[][] {
    const [, stem, gender = ''] = /^(.{3,}?)c?it([oa])s?$/.exec(word) ?? [];
    const plain = stem && [stem + gender, stem].find(lexicon.has);
    return plain ? [readTerms(plain).map(termKey)] : [];
}

export function joinedWords(first: Token, second: Token, listed: ListedWords): string[][] {
    const areWords = [first, second].every(({ type, text }) => type === 'word' && text.length >= SHORTEST_HALF - 1);
    return areWords ? keysSounding(first.text + second.text, listed).map((key) => [key]) : [];
}
