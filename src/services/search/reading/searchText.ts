import {
    type KnownWord,
    STATE_CODES,
    type Term,
    type Token,
    UNIT_WORDS,
    readTerms,
    replaceWords,
    stateName,
    synonymGroups,
    termKey,
    tokenize,
} from '@mercado-textil/domain';
import type { Database } from '../../../config/database';
import type { Lookup } from '../freshness/grounds';
import { LONGEST_START, settingKey, startKey, useKey } from '../index/lexemes';
import { SETTING_KEYS, USE_KEYS } from '../vocabulary/filing';
import { isShortNumber, keysIn, lexicon, mayBeUnfinished, mayNameModel } from '../vocabulary/lexicon';
import { NONE_LISTED, findListedNear, findListedWords } from './listedWords';
import { completionsOf, nearestWord } from './spelling';

/** One thing that a listing must have: any of these keys. */
export type Need = string[];

interface SearchText {
    needs: Need[];
    /** The text as it was understood, when a word was changed. */
    corrected?: string;
    lookups: Lookup[];
}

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

const keysOfWord = (word: KnownWord) => readTerms(word.spelling).flatMap(needOf);

/** The last number, when it may be the start of a model's. */
function unfinishedNumber(tokens: Token[]): string | undefined {
    const [last, before] = [tokens.at(-1), tokens.at(-2)];
    const followsModel = before?.type === 'word' && mayNameModel(before.text);
    return followsModel && last?.type === 'number' && isShortNumber(last.key) ? last.key : undefined;
}

function endingKeys(tokens: Token[], listed: KnownWord[]): string[] {
    const number = unfinishedNumber(tokens);
    if (number) return listed.some(({ key }) => key === number) ? [] : [startKey(number)];
    const start = unfinishedWord(tokens);
    if (!start) return [];
    return isShort(start)
        ? [startKey(start)]
        : completionsOf(start, listed).slice(0, MOST_COMPLETIONS).flatMap(keysOfWord);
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

export function needOf({ concept, tokens }: Term): Need {
    const literal = tokens.length === 1 ? tokens.map((token) => token.key) : [];
    return concept ? [concept, ...literal.filter((key) => PHRASE_WORDS.has(key))] : literal;
}

/** Phrases whose words mean something else apart: Nuevo León, or "máquina de corte" beside "recta con corte". */
const STATE_KEYS = new Set(STATE_CODES.flatMap((code) => readTerms(stateName(code)).map(termKey)));
const isInseparable = (term: Term) => STATE_KEYS.has(termKey(term)) || term.tokens[0]?.key === 'maquina';

/** A phrase is met by a synonym, or by all its words wherever they stand: "broche metálico de presión". */
const needsOfPhrase = (phrase: Term): Need[] =>
    isInseparable(phrase)
        ? [needOf(phrase)]
        : phrase.tokens.map((token) => [termKey(phrase), token.key, ...readTerms(token.text).flatMap(needOf)]);

/** What a text that is spelled right asks for. `listed` are the words of listings that bear on its last one. */
export function needsOf(text: string, listed: KnownWord[] = []): Need[] {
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

    const needs = terms.flatMap((term, at) => {
        if (term.tokens.length > 1) return needsOfPhrase(term);
        const key = termKey(term);
        const isGeneral = SETTING_KEYS.includes(key);
        const inSetting = isGeneral && key !== subject ? [settingKey(key)] : [];
        const asUse = USE_KEYS.has(key) && at > (isGeneral ? firstTelling : 0) ? [useKey(key)] : [];
        return [[...needOf(term), ...inSetting, ...asUse, ...(term === last ? endingKeys(tokens, listed) : [])]];
    });
    // The index leaps furthest when it starts from a telling word.
    const isCommon = (need: Need) => Number(need.some((key) => SETTING_KEYS.includes(key)));
    return needs.map((need) => [...new Set(need)]).sort((one, other) => isCommon(one) - isCommon(other));
}

/** Reads what someone typed. The database is asked only about words that the vocabulary lacks. */
export async function readSearchText(db: Database, viewer: string | null, typed: string): Promise<SearchText> {
    if (!typed) return { needs: [], lookups: [] };
    let text = respell(typed);
    const tokens = tokenize(text);
    const unfinished = unfinishedWord(tokens);
    const start = unfinished && !isShort(unfinished) && !endsInHalfUnit(tokens) ? unfinished : undefined;
    const unknown = tokens.filter(isUnknown).slice(0, MOST_TERMS);

    const asked = [...unknown.map((token) => token.text), unfinishedNumber(tokens) ?? []].flat();
    const { words: listed, lookups } =
        asked.length > 0 || start ? await findListedWords(db, viewer, asked, start) : NONE_LISTED;

    const isHalfTyped = (word: string) => word === unfinished && (!start || completionsOf(start, listed).length > 0);
    const typos = unknown
        .filter(({ key, text: word }) => !listed.some((known) => known.key === key) && !isHalfTyped(word))
        .slice(0, MOST_TYPOS)
        .map((token) => token.text);
    const near = typos.length > 0 ? await findListedNear(db, viewer, typos) : NONE_LISTED;
    if (typos.length > 0) {
        text = replaceWords(text, (word) =>
            typos.includes(word) ? nearestWord(word, near.words)?.spelling : undefined,
        );
    }
    return {
        needs: needsOf(text, listed),
        corrected: text === typed ? undefined : text,
        lookups: [...lookups, ...near.lookups],
    };
}
