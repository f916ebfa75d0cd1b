import { type Place, placesIn } from '../places/gazetteer';
import { placeText } from '../places/lookup';
import { keyOfFolded } from '../places/names';
import type { Found } from '../search/phrases';
import { lazy } from '../search/wordLists';
import { STATE_CODES, type StateCode } from '../states';
import { DOUBTFUL_NAMES, STATE_SUFFIXES, USUAL_STATES, placeCues, stateNames } from './cues/place';
import { type Passage, type Span, byWord, oneOf, sameClause } from './passage';
import type { AdvertProduct, PlaceChoice } from './types';

/** Some words that name a state, places of the gazetteer, or both, as "Puebla" does. */
interface Name extends Span {
    key: string;
    state?: StateCode;
    places: Place[];
}

type Scope = 'here' | 'elsewhere' | undefined;

const LONGEST_NAME = 7;
const MOST_CHOICES = 4;

const isDoubtful = oneOf(DOUBTFUL_NAMES);
const isPreposition = oneOf('en de a');
const isDirection = oneOf('en a');
const isSaint = oneOf('san santa santo santiago ciudad cd');
const leadsToPlace = oneOf(
    'es esta estan todo disponible disponibles vendo venta vende solo trato pesos tratar metro kilo pieza rollo u usada nueva',
);
const continuesAddress = oneOf('# no num esquina esq');
const mayFollow = oneOf('centro capital y o a cerca por para con');

const gazetteer = lazy(() => {
    const places = new Map<string, Place[]>();
    for (const state of STATE_CODES) {
        for (const [key, named] of placesIn(state).named) places.set(key, [...(places.get(key) ?? []), ...named]);
    }
    return { places, firstWords: new Set([...places.keys()].map((key) => key.split(' ')[0])) };
});

/** The longest name of a state or a place that starts at each word, from left to right. */
function findNames({ words }: Passage): Name[] {
    const { places, firstWords } = gazetteer();
    const keys = words.map(({ text, type }) => (type === 'word' ? keyOfFolded(text) : '#'));
    const names: Name[] = [];
    for (let at = 0; at < words.length; at++) {
        const state = stateNames.startingAt(words, at);
        let name: Name | undefined = state && {
            at,
            next: state.next,
            key: keys.slice(at, state.next).join(' '),
            state: state.value,
            places: [],
        };
        for (
            let next = at + 1;
            firstWords.has(keys[at]) && next <= at + LONGEST_NAME && sameClause(words, next - 1, at);
            next++
        ) {
            const key = keys.slice(at, next).join(' ');
            const named = places.get(key);
            if (named && next >= (name?.next ?? 0))
                name = { at, next, key, places: named, state: next === state?.next ? state.value : undefined };
        }
        if (name) names.push(name);
        at = (name?.next ?? at + 1) - 1;
    }
    return names;
}

const choiceOf = (place: Place): PlaceChoice =>
    place.name === 'Ciudad de México' ? { state: place.state } : { state: place.state, municipality: placeText(place) };

/** What a name means by itself. A town that is no municipality counts only if it has no namesake. */
function meaningsOf({ key, state, places }: Name): PlaceChoice[] {
    if (state) return [{ state }];
    const usual = places.filter((place) => place.state === USUAL_STATES[key]).slice(0, 1);
    const municipalities = places.filter(({ isTown }) => !isTown);
    return (usual.length > 0 ? usual : places.length === 1 ? places : municipalities).map(choiceOf);
}

/** For each word, whether the last cue before it says that places are the seller's or someone else's. */
function findScopes({ words }: Passage, cueAt: (Found<string> | undefined)[], nameAt: (Name | undefined)[]): Scope[] {
    let scope: Scope;
    let isList = false;
    let hasDestination = false;
    return words.map((word, at) => {
        const before = words[at - 1];
        if (word.sentence !== before?.sentence) {
            // The lines under "Entregas en:" list delivery points.
            const isAnnounced = isDirection(before) || /:|👇|⬇/u.test(word.gap);
            isList = (isList || isAnnounced) && (nameAt[at] !== undefined || word.text === '📍');
            if (!isList && before?.text !== '📍') scope = undefined;
        } else if (
            word.clause !== before.clause &&
            scope === 'elsewhere' &&
            !hasDestination &&
            word.gap.includes(',')
        ) {
            scope = undefined;
        }
        hasDestination ||= isDirection(word) || nameAt[at] !== undefined;

        const cue = cueAt[at];
        if (cue?.at !== at || (nameAt[at]?.next ?? 0) > cue.next || (isList && scope && word.text === '📍'))
            return scope;
        if ((cue.value === 'here' || cue.value === 'elsewhere') && cue.value !== scope)
            [scope, hasDestination] = [cue.value, false];
        if (cue.value === 'area') scope ??= 'here';
        if (cue.value === 'origin' && nameAt[cue.next]) scope = 'here';
        if (cue.value === 'none') scope = undefined;
        return scope;
    });
}

/** Where the goods are, if the message says. A delivery point, a street and a surname are not that. */
export function readPlace(passage: Passage): Pick<AdvertProduct, 'state' | 'municipality' | 'placeQuestion'> {
    const { words, mentions, mentionAt } = passage;
    const names = findNames(passage);
    const nameAt = byWord(words, names);
    const cueAt = byWord(words, placeCues.findAll(words));
    const scopes = findScopes(passage, cueAt, nameAt);
    const found: Record<'cued' | 'plain' | 'unsure', PlaceChoice[]> = { cued: [], plain: [], unsure: [] };

    let end = 0;
    for (const name of names) {
        if (name.at < end || (cueAt[name.at]?.next ?? 0) >= name.next) continue;
        const [word, following] = [words[name.at], words[name.next]];
        const isBeside = following && (following.sentence === word?.sentence || following.gap === '. ');
        const suffix = isBeside && (nameAt[name.next]?.state ?? STATE_SUFFIXES[following.text]);
        const at =
            words[name.at - 1]?.text === 'la' && name.state === 'CMX'
                ? name.at - 1
                : name.at - Number(words[name.at - 1]?.text === 'el' && name.state === 'MEX');
        const before = sameClause(words, at - 1, at) ? words[at - 1] : undefined;
        const isCued = scopes[name.at] === 'here';
        const isNamesake = before && cueAt[at - 1]?.value === 'namesake' && !(before.text === 'por' && isCued);
        const paired = isNamesake ? undefined : name.places.find(({ state }) => state === suffix);
        end = paired ? (nameAt[name.next]?.next ?? name.next + 1) : name.next;
        const after = sameClause(words, end, end - 1) ? words[end] : undefined;
        const isStreet = !paired && (after?.type === 'number' || continuesAddress(after));
        if (scopes[name.at] === 'elsewhere' || isNamesake || isStreet || (mentionAt[name.at] && !paired)) continue;

        // With no cue, "en Puebla" must be said of the goods, and not of a guarantee or a customer.
        const isAboutGoods =
            !sameClause(words, at - 2, at) ||
            leadsToPlace(words[at - 2]) ||
            words[at - 2]?.type === 'number' ||
            word?.clause === mentions[0]?.clause;
        const isPlaced = isCued
            ? !before || isPreposition(before) || cueAt[at - 1] !== undefined
            : before
              ? before.text === 'en' && isAboutGoods
              : !after || mayFollow(after);
        const meanings = paired ? [choiceOf(paired)] : meaningsOf(name);
        const isSingleWord = name.next - name.at === 1;
        const isObscure =
            !name.state && name.places.every(({ isTown }) => isTown) && !isSaint(word) && !USUAL_STATES[name.key];
        const isClear =
            meanings.length === 1 &&
            (paired || (!isObscure && (!isSingleWord || !isDoubtful(word) || (name.state && isCued))));
        if (isClear && (isPlaced || (paired && !(paired.isTown && isSingleWord))))
            found[isCued ? 'cued' : 'plain'].push(...meanings);
        else if (isObscure) continue;
        else if (isPlaced ? isCued || name.state || meanings.length > 1 : before?.text === 'en' && isClear)
            found.unsure.push(...meanings);
    }

    const sure = found.cued.length > 0 ? found.cued : found.plain;
    const towns = [...new Set(sure.flatMap(({ municipality }) => municipality ?? []))];
    const [first] = sure;
    if (first && sure.every(({ state }) => state === first.state) && (towns.length < 2 || sure === found.cued)) {
        return { state: first.state, municipality: towns.length === 1 ? towns[0] : undefined };
    }
    const choices = [...new Map([...sure, ...found.unsure].map((choice) => [JSON.stringify(choice), choice])).values()];
    return choices.length > 0 ? { placeQuestion: { choices: choices.slice(0, MOST_CHOICES) } } : {};
}
