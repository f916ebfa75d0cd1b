import { STATE_CODES, type Term, type Token, memoize, readTerms, stateName, termKey } from '@mercado-textil/domain';
import { codesIn, piecesOf } from '../index/codes';
import { keysOf, settingKey, startKey, useKey } from '../index/terms';
import { SETTING_KEYS, USE_KEYS } from '../vocabulary/filing';
import { isShortNumber, keysIn, mayNameModel } from '../vocabulary/lexicon';
import { alsoSearchedAt } from '../vocabulary/alsoSearched';
import { joinedWords, splitWord, withoutDiminutive } from './compounds';
import { endsInHalfUnit, isShort, isUnknown, unfinishedWord } from './corrections';
import type { ListedWords, Need } from './types';
import { completionsOf } from './spelling';

// These bound the work that one text can cause.
const MOST_TERMS = 12;
const MOST_COMPLETIONS = 50;

/** They say how goods are sold or made, and few titles repeat them. */
const OPTIONAL_KEYS = new Set(
    keysIn(`
        rollo pieza cono semana mayoreo menudeo lote remate remato textil servicio
        fabricar fabricante fabrican fabrique fabriquen elaborar elabore produzca`),
);

const SECOND_LETTERS = ['', ...'abcdefghijklmnñopqrstuvwxyz'];

const keysOfWord = memoize((word) => readTerms(word).flatMap(keysOf));

/** The last number, when it may be the start of a model's. */
function unfinishedNumber(tokens: Token[]): string | undefined {
    const [last, before] = [tokens.at(-1), tokens.at(-2)];
    const followsModel = last?.type === 'number' && before?.type === 'word' && mayNameModel(before.text);
    return followsModel && isShortNumber(last.key) ? last.key : undefined;
}

/** The keys of what the last word or number may be the start of. */
function endingKeys(tokens: Token[], listed: ListedWords): string[] {
    const number = unfinishedNumber(tokens);
    if (number) return listed.hasWord(number) ? [] : [startKey(number)];
    const start = unfinishedWord(tokens);
    if (!start) return [];
    if (start.length === 1) return SECOND_LETTERS.map((letter) => startKey(start + letter));
    return isShort(start)
        ? [startKey(start)]
        : completionsOf(start, listed.wordsStartingWith(start))
              .slice(0, MOST_COMPLETIONS)
              .flatMap(({ spelling }) => keysOfWord(spelling));
}

/** Phrases whose words mean something else apart: Nuevo León, or "máquina de corte" beside "recta con corte". */
const STATE_KEYS = new Set(STATE_CODES.flatMap((code) => readTerms(stateName(code)).map(termKey)));
const isInseparable = (term: Term) => STATE_KEYS.has(termKey(term)) || term.tokens[0]?.key === 'maquina';

const needFor = (tokens: Token[], keys: string[]): Need => ({
    text: tokens.map((token) => token.text).join(' '),
    ways: [...new Set(keys)].map((key) => [key]),
    isSubject: false,
});

/** A phrase is met by a synonym, or by all its words wherever they stand: "broche metálico de presión". */
const needsOfPhrase = (phrase: Term): Need[] =>
    isInseparable(phrase)
        ? [needFor(phrase.tokens, keysOf(phrase))]
        : phrase.tokens.map((token) => needFor([token], [termKey(phrase), token.key, ...keysOfWord(token.text)]));

/** Gives several needs one more way to be met, all at once. */
function addWay(needs: Need[], keys: string[]): void {
    for (const need of needs) need.ways.push(keys);
}

/** Other words for the same thing, and the same words joined or split. `needs` has those of each term. */
function addRewordings(terms: Term[], needs: Need[][], listed: ListedWords): void {
    const keys = terms.map(termKey);
    terms.forEach(({ tokens: [token, second] }, at) => {
        const from = (count: number) => needs.slice(at, at + count).flat();
        for (const { length, way } of alsoSearchedAt(keys, at)) addWay(from(length), way);
        if (!token || second) return;
        const respelled = isUnknown(token) ? [...splitWord(token.text, listed), ...withoutDiminutive(token.text)] : [];
        for (const way of respelled) addWay(from(1), way);
        const [next, third] = terms[at + 1]?.tokens ?? [];
        if (next && !third) for (const way of joinedWords(token, next, listed)) addWay(from(2), way);
    });
}

/** A code is met as a whole, however the listing breaks it up. */
function addCodes(text: string, needs: Need[]): void {
    for (const { key, pieces } of codesIn(text, 'whole')) {
        addWay(
            needs.filter((need) => piecesOf(need.text).every((piece) => pieces.includes(piece))),
            [key],
        );
    }
}

/** What a text that is spelled right asks for. `noun` is the part of it that names the thing, if any does. */
export function needsOf(text: string, listed: ListedWords, noun = ''): Need[] {
    const all = readTerms(text);
    const tokens = all.flatMap((term) => term.tokens);
    const last = all.at(-1);
    const finished = all.filter((term) => term !== last || term.tokens.length > 1 || !endsInHalfUnit(tokens));
    const telling = finished.filter((term) => !OPTIONAL_KEYS.has(termKey(term)));
    const terms = (telling.length > 0 ? telling : finished).slice(0, MOST_TERMS);

    // A listing's setting answers for a general word only while some other word says what is wanted.
    const keys = terms.map(termKey);
    const mostTelling =
        keys.find((key) => !SETTING_KEYS.includes(key)) ?? SETTING_KEYS.find((key) => keys.includes(key));
    const tellingAt = keys.indexOf(mostTelling ?? '');

    const byTerm = terms.map((term, at) => {
        if (term.tokens.length > 1) return needsOfPhrase(term);
        const key = termKey(term);
        const isGeneral = SETTING_KEYS.includes(key);
        const inSetting = isGeneral && key !== mostTelling ? [settingKey(key)] : [];
        const asUse = USE_KEYS.has(key) && at > (isGeneral ? tellingAt : 0) ? [useKey(key)] : [];
        const endings = term === last ? endingKeys(tokens, listed) : [];
        return [needFor(term.tokens, [...keysOf(term), ...inSetting, ...asUse, ...endings])];
    });
    addRewordings(terms, byTerm, listed);
    const needs = byTerm.flat();
    addCodes(text, needs);

    const nounWords = noun.split(' ');
    const subject = needs.find((need) => nounWords.includes(need.text.split(' ')[0] ?? '')) ?? byTerm[tellingAt]?.[0];
    if (subject) subject.isSubject = true;
    return needs;
}
