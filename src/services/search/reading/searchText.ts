import {
    type KnownWord,
    STATE_CODES,
    type Term,
    type Token,
    UNIT_WORDS,
    type Understood,
    type UnderstoodPart,
    readTerms,
    replaceWords,
    stateName,
    synonymGroups,
    termKey,
    tokenize,
} from '@mercado-textil/domain';
import { LONGEST_START, settingKey, startKey, useKey } from '../index/terms';
import { SETTING_KEYS, USE_KEYS } from '../vocabulary/filing';
import { isShortNumber, keysIn, lexicon, mayBeUnfinished, mayNameModel } from '../vocabulary/lexicon';
import { completionsOf, nearSounds, nearestWord } from './spelling';

/** One thing that a listing must have. */
export interface Need {
    /** The words that ask for it, folded. */
    text: string;
    /** A listing meets it by having all the keys of any one of these. */
    ways: string[][];
    /** It names the thing that is wanted. */
    isSubject: boolean;
}

export interface SearchText {
    /** A listing must meet all the needs of one side. There are several sides when the text has an "o". */
    sides: Need[][];
    /** What a listing must not have. */
    without: Need[];
    understood: Understood;
    parts: UnderstoodPart[];
    /** The text as it was read, when a word was changed. */
    corrected?: string;
}

/** The words that the vocabulary lacks, in the listings that the searcher can see. */
export interface ListedWords {
    hasWord(key: string): boolean;
    wordsStartingWith(start: string): KnownWord[];
    wordsSounding(sounds: string[]): KnownWord[];
}

export const hasWords = ({ sides }: SearchText) => sides.some((needs) => needs.length > 0);

// These bound the work that one text can cause.
const MOST_TERMS = 12;
const MOST_TYPOS = 3;
const MOST_COMPLETIONS = 50;

/** They say how goods are sold, and few titles repeat them. */
const OPTIONAL_KEYS = new Set(keysIn('rollo pieza mayoreo menudeo lote remate remato textil servicio'));

const isShort = (word: string) => word.length <= LONGEST_START;
export const isUnknown = ({ type, text }: Token) => type === 'word' && !isShort(text) && !lexicon.has(text);

/** The last word, when it may be only the start of what the person means. */
export function unfinishedWord(tokens: Token[]): string | undefined {
    const last = tokens.at(-1);
    return last?.type === 'word' && mayBeUnfinished(last.text) ? last.text : undefined;
}

/** A sound-alike is put right, unless it is the start of a word as it stands: "pol" is not "poll". */
export function respell(text: string): string {
    const start = unfinishedWord(tokenize(text));
    const isStart = (word: string) => word === start && lexicon.words.some(({ folded }) => folded.startsWith(word));
    return replaceWords(text, (word) => (isStart(word) ? undefined : lexicon.soundAlike(word)));
}

const keysOfWord = (word: KnownWord) => readTerms(word.spelling).flatMap(keysOf);

/** The last number, when it may be the start of a model's. */
function unfinishedNumber(tokens: Token[]): string | undefined {
    const [last, before] = [tokens.at(-1), tokens.at(-2)];
    const followsModel = before?.type === 'word' && mayNameModel(before.text);
    return followsModel && last?.type === 'number' && isShortNumber(last.key) ? last.key : undefined;
}

function endingKeys(tokens: Token[], listed: ListedWords): string[] {
    const number = unfinishedNumber(tokens);
    if (number) return listed.hasWord(number) ? [] : [startKey(number)];
    const start = unfinishedWord(tokens);
    if (!start) return [];
    return isShort(start)
        ? [startKey(start)]
        : completionsOf(start, listed.wordsStartingWith(start)).slice(0, MOST_COMPLETIONS).flatMap(keysOfWord);
}

/** "5 hil" is on its way to "5 hilos", which the number alone already finds. */
function endsInHalfUnit(tokens: Token[]): boolean {
    const start = unfinishedWord(tokens);
    return !!start && tokens.at(-2)?.type === 'number' && UNIT_WORDS.some((unit) => unit.startsWith(start));
}

/** A word with synonyms is indexed as itself only inside one of these phrases. */
const PHRASE_WORDS = new Set(
    synonymGroups()
        .flat()
        .map(tokenize)
        .flatMap((tokens) => (tokens.length > 1 ? tokens.map((token) => token.key) : [])),
);

export function keysOf({ concept, tokens }: Term): string[] {
    const literal = tokens.length === 1 ? tokens.map((token) => token.key) : [];
    return concept ? [concept, ...literal.filter((key) => PHRASE_WORDS.has(key))] : literal;
}

/** Phrases whose words mean something else apart: Nuevo León, or "máquina de corte" beside "recta con corte". */
const STATE_KEYS = new Set(STATE_CODES.flatMap((code) => readTerms(stateName(code)).map(termKey)));
const isInseparable = (term: Term) => STATE_KEYS.has(termKey(term)) || term.tokens[0]?.key === 'maquina';

/** A phrase is met by a synonym, or by all its words wherever they stand: "broche metálico de presión". */
const needsOfPhrase = (phrase: Term): string[][] =>
    isInseparable(phrase)
        ? [keysOf(phrase)]
        : phrase.tokens.map((token) => [termKey(phrase), token.key, ...readTerms(token.text).flatMap(keysOf)]);

/** What a text that is spelled right asks for. */
export function needsOf(text: string, listed: ListedWords): Need[] {
    const all = readTerms(text);
    const tokens = all.flatMap((term) => term.tokens);
    const last = all.at(-1);
    const finished = all.filter((term) => term !== last || term.tokens.length > 1 || !endsInHalfUnit(tokens));
    const telling = finished.filter((term) => !OPTIONAL_KEYS.has(termKey(term)));
    const terms = (telling.length > 0 ? telling : finished).slice(0, MOST_TERMS);

    // A listing's setting answers for a general word only while some other word says what is wanted.
    const keys = terms.map(termKey);
    const subject = keys.find((key) => !SETTING_KEYS.includes(key)) ?? SETTING_KEYS.find((key) => keys.includes(key));
    const firstTelling = keys.indexOf(subject ?? '');

    const keysByTerm = terms.map((term, at) => {
        if (term.tokens.length > 1) return needsOfPhrase(term);
        const key = termKey(term);
        const isGeneral = SETTING_KEYS.includes(key);
        const inSetting = isGeneral && key !== subject ? [settingKey(key)] : [];
        const asUse = USE_KEYS.has(key) && at > (isGeneral ? firstTelling : 0) ? [useKey(key)] : [];
        return [[...keysOf(term), ...inSetting, ...asUse, ...(term === last ? endingKeys(tokens, listed) : [])]];
    });
    return terms.flatMap(({ tokens }, at) =>
        (keysByTerm[at] ?? []).map((keys, nth, all) => ({
            text: (all.length > 1 ? tokens.slice(nth, nth + 1) : tokens).map((token) => token.text).join(' '),
            ways: [...new Set(keys)].map((key) => [key]),
            isSubject: at === firstTelling,
        })),
    );
}

/** Reads what someone typed. */
export function readSearchText(typed: string | undefined, listed: ListedWords): SearchText {
    if (!typed) return { sides: [[]], without: [], understood: {}, parts: [] };
    let text = respell(typed);
    const tokens = tokenize(text);
    const unfinished = unfinishedWord(tokens);
    const start = unfinished && !isShort(unfinished) && !endsInHalfUnit(tokens) ? unfinished : undefined;
    const isHalfTyped = (word: string) =>
        word === unfinished && (!start || completionsOf(start, listed.wordsStartingWith(start)).length > 0);
    const typos = tokens
        .filter(isUnknown)
        .slice(0, MOST_TERMS)
        .filter(({ key, text: word }) => !listed.hasWord(key) && !isHalfTyped(word))
        .slice(0, MOST_TYPOS)
        .map((token) => token.text);
    if (typos.length > 0) {
        const near = listed.wordsSounding(typos.flatMap(nearSounds));
        text = replaceWords(text, (word) => (typos.includes(word) ? nearestWord(word, near)?.spelling : undefined));
    }
    const corrected = text === typed ? undefined : text;
    return { sides: [needsOf(text, listed)], without: [], understood: {}, parts: [], corrected };
}
