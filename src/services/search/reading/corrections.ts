import { type Token, UNIT_WORDS, foldText, tokenize } from '@mercado-textil/domain';
import { LONGEST_START } from '../index/terms';
import { lexicon, mayBeUnfinished } from '../vocabulary/lexicon';
import { joinedWords } from './compounds';
import type { ListedWords } from './types';
import { completionsOf, nearestWord } from './spelling';

const MOST_TYPOS = 3;
/** Letters that are joined to digits, as in "B1830-127-OAO", are no words. */
const CODE_LETTERS = /(?<=\d-?)[a-z]{3}\b|\b[a-z]{3}(?=-?\d)/g;

export const isShort = (word: string) => word.length <= LONGEST_START;
export const isUnknown = ({ type, text }: Token) => type === 'word' && !isShort(text) && !lexicon.has(text);

/** The last word, when it may be only the start of what the person means. */
export function unfinishedWord(tokens: Token[]): string | undefined {
    const last = tokens.at(-1);
    return last?.type === 'word' && mayBeUnfinished(last.text) ? last.text : undefined;
}

/** "5 hil" is on its way to "5 hilos", which the number alone already finds. */
export function endsInHalfUnit(tokens: Token[]): boolean {
    const start = unfinishedWord(tokens);
    return !!start && tokens.at(-2)?.type === 'number' && UNIT_WORDS.some((unit) => unit.startsWith(start));
}

/** The real word that each misspelled one sounds like, unless it starts a word as it stands: "pol" is not "poll". */
export function soundAlikesIn(text: string): Map<string, string> {
    const folded = foldText(text);
    const codeLetters: string[] = folded.match(CODE_LETTERS) ?? [];
    const alikes = new Map<string, string>();
    for (const word of folded.match(/\p{L}+/gu) ?? []) {
        const alike = lexicon.soundAlike(word);
        if (!alike || codeLetters.includes(word)) continue;
        const isStart =
            word === unfinishedWord(tokenize(text)) &&
            completionsOf(word).some(({ folded }) => folded.startsWith(word));
        if (!isStart) alikes.set(word, alike);
    }
    return alikes;
}

function isHalfOfWord(token: Token, tokens: Token[], listed: ListedWords): boolean {
    const at = tokens.indexOf(token);
    const [before, after] = [tokens[at - 1], tokens[at + 1]];
    return (
        [...(before ? joinedWords(before, token, listed) : []), ...(after ? joinedWords(token, after, listed) : [])]
            .length > 0
    );
}

/** What each misspelled word stands for. A word of the vocabulary or of a listing is never taken for a typo. */
export function correctionsFor(text: string, listed: ListedWords): Map<string, string> {
    const corrections = soundAlikesIn(text);
    const tokens = tokenize(text);
    const isHalfTyped = (word: string) =>
        word === unfinishedWord(tokens) &&
        (endsInHalfUnit(tokens) || completionsOf(word, listed.wordsStartingWith(word)).length > 0);
    const typos = tokens
        .filter((token) => isUnknown(token) && !corrections.has(token.text) && !listed.hasWord(token.text))
        .filter((token) => !isHalfOfWord(token, tokens, listed))
        .map((token) => token.text)
        .filter((word) => !isHalfTyped(word));
    for (const word of typos.slice(0, MOST_TYPOS)) {
        const nearest = nearestWord(word, listed);
        if (nearest) corrections.set(word, nearest.spelling);
    }
    return corrections;
}
