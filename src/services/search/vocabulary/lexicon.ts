import { SUBCATEGORIES, termsOf, createLexicon, foldText, tradeTexts, wordKey, wordsIn } from '@mercado-textil/domain';
import { COMMON_WORDS, TOWNS, WORD_STARTS } from './commonWords';
import lookAlikes from './lookAlikes.json';

/** Every word that the server knows without asking the database, trade words first. */
export const lexicon = createLexicon([...tradeTexts(), COMMON_WORDS, TOWNS]);

export const keysIn = (list: string) => wordsIn(foldText(list)).map(wordKey);

const lookAlikeKeys = new Set(keysIn(lookAlikes.lines.join(' ')));
/** A real word that would otherwise pass for a typo: llanta is not manta. */
export const isLookAlike = (word: string) => lookAlikeKeys.has(wordKey(word));

const wordStarts = new Set(keysIn(WORD_STARTS));
export const mayBeUnfinished = (word: string) => !lexicon.has(word) || wordStarts.has(wordKey(word));

const properNames = SUBCATEGORIES.flatMap(termsOf).filter((term) => /^[A-Z]/.test(term));
const modelStarts = new Set(keysIn(properNames.join(' ').replace(/-/g, ' ')));
export const isShortNumber = (word: string) => /^\d{2,3}$/.test(word);

/** Whether a number after this word is likely a model's. */
export const mayNameModel = (word: string) => !lexicon.has(word) || modelStarts.has(wordKey(word));
