import Fuse from 'fuse.js';
import { STATE_CODES, type StateCode, stateAliases, stateName } from '../states';
import { type Place, placesIn } from './gazetteer';
import { findPlace } from './lookup';
import { placeKey } from './names';

const SHORTEST_MISSPELLING = 4;
/** The longest pattern that Fuse matches in one pass. */
const LONGEST_MISSPELLING = 32;

function spelledLike(places: Place[], key: string): Place[] {
    if (key.length < SHORTEST_MISSPELLING || key.length > LONGEST_MISSPELLING) return [];
    const slips = new Fuse(places, {
        keys: ['key'],
        threshold: 0.3,
        ignoreLocation: true,
        ignoreFieldNorm: true,
        includeScore: true,
    }).search(key);
    return slips
        .sort(
            (one, other) =>
                (one.score ?? 0) - (other.score ?? 0) ||
                Number(one.item.isTown) - Number(other.item.isTown) ||
                one.item.key.length - other.item.key.length,
        )
        .map(({ item }) => item);
}

/** The places that have a word beginning with each typed word, in their name or in `context`. */
function begunBy(key: string, places: Place[], context = ''): Place[] {
    const starts = key.split(' ').map((word) => ` ${word}`);
    return places.filter((place) => starts.every((start) => ` ${place.key} ${context}`.includes(start)));
}

function likeliestFirst(key: string, places: Place[]): Place[] {
    const rank = (place: Place) => Number(place.isTown) * 2 + Number(!place.key.startsWith(key));
    return places.sort((one, other) => rank(one) - rank(other));
}

/** A state's places for what was typed so far, likeliest first. With nothing typed, its municipalities. */
export function searchPlaces(state: StateCode, typed: string): Place[] {
    const { all, named } = placesIn(state);
    const key = placeKey(typed);
    if (!key) return all.filter(({ isTown }) => !isTown);

    const found = [...new Set([...(named.get(key) ?? []), ...likeliestFirst(key, begunBy(key, all))])];
    return found.length > 0 ? found : spelledLike(all, key);
}

/** The same over the whole country. The text may name the state too, as in "León, Gto.". */
export function searchAllPlaces(typed: string): Place[] {
    const key = placeKey(typed);
    if (!key) return [];
    const begun = STATE_CODES.flatMap((state) =>
        begunBy(key, placesIn(state).all, placeKey([stateName(state), state, ...stateAliases(state)].join(' '))),
    );
    const exact = STATE_CODES.flatMap((state) => findPlace(state, typed) ?? []);
    const found = [...new Set([...likeliestFirst(key, exact), ...likeliestFirst(key, begun)])];
    return found.length > 0
        ? found
        : spelledLike(
              STATE_CODES.flatMap((state) => searchPlaces(state, '')),
              key,
          );
}
