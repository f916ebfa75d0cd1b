import {
    type Place,
    STATE_CODES,
    type StateCode,
    type Understood,
    findPlace,
    foldText,
    placeKey,
    placeText,
    placesNamed,
    stateAliases,
    stateName,
    wordsIn,
} from '@mercado-textil/domain';
import { TOWNS } from '../vocabulary/commonWords';
import { lexicon } from '../vocabulary/lexicon';
import { nearestWord } from './spelling';
import type { Stated } from './types';

/** "En Guadalajara" takes in Zapopan, and "cerca de Tehuacán" is a morning's drive. The nearest come first. */
const RADIUS_KM = { in: 15, near: 150 };
const LONGEST_NAME = 6;
const MOST_TRIES = 3;

const CUE =
    /\b(?:(?:a (?:menos de )?(\d{1,4}) ?(?:km|kms|kilometros) de|(cerca(?:n[oa]s?)?(?: de| del| a)?|cerquita de|alrededor de|rumbo a|por el rumbo de|(?:en |por )?(?:la )?zona(?: de)?|por))|(?:aqui )?en) (?=\p{L})/gu;

const STATES = new Map(
    STATE_CODES.flatMap((code) =>
        [stateName(code), `estado de ${stateName(code)}`, ...stateAliases(code)].map(
            (name) => [placeKey(name), code] as const,
        ),
    ),
);
const KNOWN_TOWNS = new Set(wordsIn(foldText(TOWNS)));

/** Which of several namesakes the trade means. */
const USUAL_STATE = new Map<string, StateCode>([
    ['benito juarez', 'CMX'],
    ['cuauhtemoc', 'CMX'],
    ['venustiano carranza', 'CMX'],
    ['guadalupe', 'NLE'],
    ['juarez', 'CHH'],
    ['leon', 'GUA'],
    ['lerdo', 'DUR'],
    ['tlalnepantla', 'MEX'],
    ['tonala', 'JAL'],
    ['tultitlan', 'MEX'],
    ['cuautepec', 'HID'],
    ['almoloya', 'MEX'],
    ['pachuca', 'HID'],
]);

/** The one town that a name means, with or without its state after it. */
function townNamed(words: string[]): Place | undefined {
    for (let at = 1; at < words.length; at++) {
        const ending = words.slice(at).join(' ');
        const state =
            STATES.get(placeKey(ending)) ??
            STATES.get(words.slice(at).join('')) ??
            STATE_CODES.find((code) => code.toLowerCase() === ending);
        const place = state && findPlace(state, words.slice(0, at).join(' '));
        if (place) return place;
    }
    const name = words.join(' ');
    const state = USUAL_STATE.get(name) ?? STATES.get(placeKey(name));
    if (state) return findPlace(state, name);
    // Towns are also called China, Rosa and Reforma.
    if (words.every((word) => lexicon.has(word)) && !words.some((word) => KNOWN_TOWNS.has(word)) && words.length < 3) {
        return undefined;
    }
    const places = placesNamed(name);
    const municipalities = places.filter(({ isTown }) => !isTown);
    // Ecatepec is Ecatepec de Morelos sooner than Santa María Ecatepec.
    const starting = municipalities.filter(({ key }) => key.startsWith(placeKey(name)));
    const [first, ...others] = [starting, municipalities, places].find(({ length }) => length > 0) ?? [];
    return others.every((other) => other.state === first?.state) && first ? findPlace(first.state, name) : undefined;
}

function filtersFor(words: string[], radiusKm: number | undefined): Understood | undefined {
    const state = STATES.get(placeKey(words.join(' ')));
    const town = state && radiusKm === undefined ? undefined : townNamed(words);
    if (town?.point) return { near: `${town.state}:${placeText(town)}`, radiusKm: radiusKm ?? RADIUS_KM.in };
    return state && { states: [state] };
}

/** The longest name of a place at the start of a text. */
function placeAtStart(text: string, radiusKm: number | undefined): { length: number; filters: Understood } | undefined {
    const [run = ''] = /^\p{L}+(?:(?:[,.]? |\.)\p{L}+)*/u.exec(text) ?? [];
    const found = [...run.matchAll(/\p{L}+/gu)].slice(0, LONGEST_NAME);
    const words = found.map(([word]) => word);
    const from = /^(?:el|la)$/.test(words[0] ?? '') ? [0, 1] : [0];
    for (let count = words.length; count > 0; count--) {
        const last = found[count - 1] as RegExpExecArray;
        for (const start of from.filter((at) => at < count)) {
            const filters = filtersFor(words.slice(start, count), radiusKm);
            if (filters) return { length: last.index + last[0].length, filters };
        }
    }
    const [typo = ''] = words;
    const meant = lexicon.has(typo) ? undefined : nearestWord(typo)?.folded;
    const filters = meant && filtersFor([meant], radiusKm);
    return filters ? { length: typo.length, filters } : undefined;
}

/** A place after "en" or "cerca de", in folded text. A name by itself stays a word, which a title may also have. */
export function findStatedPlace(text: string): Stated | undefined {
    // Most texts have no cue, and matchAll would copy the expression to find that out.
    if (text.search(CUE) < 0) return undefined;
    for (const { 0: cue, 1: km, 2: near, index: start } of [...text.matchAll(CUE)].slice(0, MOST_TRIES)) {
        const place = placeAtStart(text.slice(start + cue.length), km ? Number(km) : near ? RADIUS_KM.near : undefined);
        if (!place) continue;
        let end = start + cue.length + place.length;
        const { states } = place.filters;
        // "En Puebla o Tlaxcala"
        while (states) {
            const [link] = /^(?:,| o| y) (?:en )?/.exec(text.slice(end)) ?? [];
            const next = link && placeAtStart(text.slice(end + link.length), undefined);
            if (!link || !next || !next.filters.states) break;
            states.push(...next.filters.states);
            end += link.length + next.length;
        }
        return { start, end, filters: place.filters };
    }
    return undefined;
}
