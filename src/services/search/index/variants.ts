import { type Term, readTerms, memoize } from '@mercado-textil/domain';
import { joinedWords, splitWord } from '../reading/compounds';
import { isUnknown } from '../reading/corrections';
import { NOTHING_LISTED } from '../reading/types';
import { nearestWord } from '../reading/spelling';
import { codesIn } from './codes';
import { rangeKeysIn } from './ranges';
import { keysOfTerm } from './terms';

// Keys that a listing has without writing them so.

const SHORTEST_TYPO = 5;

/** Its codes, however a searcher breaks them up, and the sizes within its ranges. */
export const numberVariants = (text: string) => [
    ...codesIn(text, 'starts').map(({ key }) => key),
    ...rangeKeysIn(text),
];

const keysMeant = memoize((word) => {
    const meant = nearestWord(word);
    return meant ? readTerms(meant.spelling).flatMap(keysOfTerm) : splitWord(word, NOTHING_LISTED).flat();
});

/** The words of the vocabulary that its own stand for, when they are misspelled, joined or split. */
export function wordVariants(terms: Term[]): string[] {
    const tokens = terms.flatMap((term) => term.tokens);
    return tokens.flatMap((token, at) => {
        const next = tokens[at + 1];
        const joined = next ? joinedWords(token, next, NOTHING_LISTED).flat() : [];
        return isUnknown(token) && token.text.length >= SHORTEST_TYPO ? [...joined, ...keysMeant(token.text)] : joined;
    });
}
