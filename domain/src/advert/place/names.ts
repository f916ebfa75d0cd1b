import { type Place, placesIn } from '../../places/gazetteer';
import { placeText } from '../../places/lookup';
import { keyOfFolded } from '../../places/names';
import { lazy } from '../../search/wordLists';
import type { Word } from '../../search/words';
import { STATE_CODES, type StateCode } from '../../states';
import { USUAL_STATES, stateNames } from '../cues/place';
import { type Span, sameClause } from '../passage';
import type { PlaceChoice } from '../types';

/** Some words that name a state, places of the gazetteer, or both, as "Puebla" does. */
export interface Name extends Span {
    key: string;
    state?: StateCode;
    places: Place[];
}

/** In words. */
const LONGEST_NAME = 7;

const gazetteer = lazy(() => {
    const places = new Map<string, Place[]>();
    for (const state of STATE_CODES) {
        for (const [key, named] of placesIn(state).named) places.set(key, [...(places.get(key) ?? []), ...named]);
    }
    return { places, firstWords: new Set([...places.keys()].map((key) => key.split(' ')[0])) };
});

function longestNameAt(words: Word[], keys: string[], at: number): Name | undefined {
    const { places, firstWords } = gazetteer();
    const state = stateNames.startingAt(words, at);
    if (!state && !firstWords.has(keys[at])) return undefined;
    for (let next = at + LONGEST_NAME; next > at; next--) {
        if (!sameClause(words, next - 1, at)) continue;
        const key = keys.slice(at, next).join(' ');
        const name = {
            at,
            next,
            key,
            state: next === state?.next ? state.value : undefined,
            places: places.get(key) ?? [],
        };
        if (name.state || name.places.length > 0) return name;
    }
    return undefined;
}

/** The names of states and places, from left to right. */
export function findNames(words: Word[]): Name[] {
    const keys = words.map(({ text, type }) => (type === 'word' ? keyOfFolded(text) : '#'));
    const names: Name[] = [];
    for (let at = 0; at < words.length;) {
        const name = longestNameAt(words, keys, at);
        if (name) names.push(name);
        at = name?.next ?? at + 1;
    }
    return names;
}

export const choiceOf = (place: Place): PlaceChoice =>
    place.name === 'Ciudad de México' ? { state: place.state } : { state: place.state, municipality: placeText(place) };

/** What a name means by itself. A town that is no municipality counts only if it has no namesake. */
export function meaningsOf({ key, state, places }: Name): PlaceChoice[] {
    if (state) return [{ state }];
    const usual = places.filter((place) => place.state === USUAL_STATES[key]).slice(0, 1);
    const municipalities = places.filter(({ isTown }) => !isTown);
    return (usual.length > 0 ? usual : places.length === 1 ? places : municipalities).map(choiceOf);
}
