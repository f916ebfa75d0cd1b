import { STATE_CODES, type StateCode, stateAliases, stateName } from '../states';
import { type Point, distanceKm } from './distance';
import { type Place, placesIn } from './gazetteer';
import { placeKey } from './names';

/** Namesakes this close, as the two Cholulas are, count as one place. */
const SAME_PLACE_KM = 10;
const LABEL = /^(?:municipio|mpio|alcaldia|delegacion) (?:de )?/;

function onlyPlace(places: Place[] = []): Place | undefined {
    const [first, ...others] = places;
    const isBeside = ({ point }: Place) => point && first?.point && distanceKm(point, first.point) <= SAME_PLACE_KM;
    return others.every(isBeside) ? first : undefined;
}

/** "tehuacan puebla" and "tehuacan pue" are "tehuacan". */
function withoutState(state: StateCode, key: string): string {
    const endings = [stateName(state), ...stateAliases(state), state].map((name) => ` ${placeKey(name)}`);
    const ending = endings.find((one) => ` ${key}`.endsWith(one));
    return ending ? key.slice(0, -ending.length) : key;
}

/**
 * The place that a stored or typed name means within a state: "Tehuacán", "ecatepec", "Cd. Juárez", "León, Gto." or
 * "San Isidro, Chignautla". A misspelt name, or one that several distant towns share, means none.
 */
export function findPlace(state: StateCode, text: string): Place | undefined {
    const { all, named } = placesIn(state);
    const keyOf = (name: string) => placeKey(name).replace(LABEL, '');
    const parts = text.split(/[,(/]/).map(keyOf);
    const [first = '', second] = parts;
    const town = second && all.find((place) => place.key === first && placeKey(place.municipality ?? '') === second);
    if (town) return town;
    // An address ends with its widest place, and "Puebla, Pue." is the city.
    const widest = parts
        .map((part) => withoutState(state, part))
        .filter(Boolean)
        .pop();
    return onlyPlace(named.get(keyOf(text)) ?? named.get(widest ?? first));
}

/** The coordinates of a listing or a profile. They are derived from its text, and never stored. */
export const locate = (state: StateCode, text: string): Point | undefined => findPlace(state, text)?.point ?? undefined;

/** Every place of exactly that name or short name, in any state. */
export function placesNamed(name: string): Place[] {
    const key = placeKey(name);
    return STATE_CODES.flatMap((state) => placesIn(state).named.get(key) ?? []);
}

/** The text to store for a place, which `findPlace` reads back. A town that has namesakes adds its municipality. */
export function placeText(place: Place): string {
    const isClear = findPlace(place.state, place.name) === place;
    return isClear || !place.isTown || !place.municipality ? place.name : `${place.name}, ${place.municipality}`;
}
