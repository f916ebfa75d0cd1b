import Fuse from 'fuse.js';
import type { StateCode } from '../states';
import { type Place, placesIn } from './gazetteer';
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

/** A state's places for what was typed so far, likeliest first. With nothing typed, its municipalities. */
export function searchPlaces(state: StateCode, typed: string): Place[] {
    const { all, named } = placesIn(state);
    const key = placeKey(typed);
    if (!key) return all.filter(({ isTown }) => !isTown);

    const starts = key.split(' ').map((word) => ` ${word}`);
    const rank = (place: Place) => Number(place.isTown) * 2 + Number(!place.key.startsWith(key));
    const begun = all
        .filter((place) => starts.every((start) => ` ${place.key}`.includes(start)))
        .sort((one, other) => rank(one) - rank(other));
    const found = [...new Set([...(named.get(key) ?? []), ...begun])];
    return found.length > 0 ? found : spelledLike(all, key);
}
