import type { StateCode } from '../states';
import { foldText } from '../text';
import type { Point } from './distance';
import data from './gazetteer.json';
import { keyOfFolded, placeKey, shortKeys } from './names';

export interface Place {
    state: StateCode;
    name: string;
    /** Its own name, or that of the municipality that it is in. The source leaves a few towns without one. */
    municipality: string | null;
    isTown: boolean;
    /** A municipality has the coordinates of its seat. The source has none for the smallest ones. */
    point: Point | null;
    /** Its name as `placeKey` gives it. */
    key: string;
}

interface StatePlaces {
    /** Municipalities in alphabetical order, each followed by its towns. */
    all: Place[];
    /** The places that each name most likely means. */
    named: Map<string, Place[]>;
}

/** Names in common use that no rule derives. */
const NICKNAMES: Partial<Record<StateCode, Record<string, string>>> = {
    CHH: { parral: 'Hidalgo del Parral' },
    CMX: { cdmx: 'Ciudad de México', df: 'Ciudad de México', gam: 'Gustavo A. Madero' },
    JAL: { gdl: 'Guadalajara', tepa: 'Tepatitlán de Morelos' },
    MEX: {
        neza: 'Nezahualcóyotl',
        'ciudad neza': 'Nezahualcóyotl',
        izcalli: 'Cuautitlán Izcalli',
        tlalne: 'Tlalnepantla de Baz',
        'valle de chalco': 'Valle de Chalco Solidaridad',
    },
    NLE: { mty: 'Monterrey', 'san pedro': 'San Pedro Garza García' },
    PUE: { cholula: 'San Pedro Cholula', 'heroica puebla de zaragoza': 'Puebla', 'puebla de zaragoza': 'Puebla' },
    VER: { jalapa: 'Xalapa' },
};

/** Rows are `name;lat;lng`, joined by `|`. A town's starts with `>` and follows its municipality's. */
function readPlaces(state: StateCode): Place[] {
    const rows = data.states[state];
    // Folded in one call, which is much quicker on a phone than a call for each name.
    const foldedRows = foldText(rows).split('|');
    let municipality: string | null = null;
    return rows.split('|').map((row, index) => {
        const isTown = row.startsWith('>');
        const [name = '', lat, lng] = row.slice(Number(isTown)).split(';');
        if (!isTown) municipality = name;
        const point = lat && lng ? { lat: Number(lat), lng: Number(lng) } : null;
        return { state, name, municipality, isTown, point, key: keyOfFolded(foldedRows[index]?.split(';')[0] ?? '') };
    });
}

function indexNames(state: StateCode, all: Place[]): StatePlaces['named'] {
    const municipalities = all.filter(({ isTown }) => !isTown);
    const towns = all.filter(({ isTown }) => isTown);
    const nicknames = Object.entries(NICKNAMES[state] ?? {}).map(([nickname, name]) => [nickname, placeKey(name)]);
    const nicknamed = all.filter(({ key }) => nicknames.some((pair) => pair[1] === key));
    const readings: [Place[], (key: string) => string[]][] = [
        [municipalities, (key) => [key]],
        [nicknamed, (key) => nicknames.flatMap(([nickname = '', meant]) => (meant === key ? [nickname] : []))],
        [municipalities, shortKeys],
        [towns, (key) => [key]],
        [towns, shortKeys],
    ];
    const named: StatePlaces['named'] = new Map();
    // If a name has several meanings, the earliest in this order wins.
    for (const [places, keysOf] of readings) {
        const found: StatePlaces['named'] = new Map();
        for (const place of places) {
            for (const key of keysOf(place.key)) found.set(key, [...(found.get(key) ?? []), place]);
        }
        for (const [key, meant] of found) if (!named.has(key)) named.set(key, meant);
    }
    return named;
}

const loaded = new Map<StateCode, StatePlaces>();

/** A state is read when it is first asked about. */
export function placesIn(state: StateCode): StatePlaces {
    let places = loaded.get(state);
    if (!places) {
        const all = readPlaces(state);
        places = { all, named: indexNames(state, all) };
        loaded.set(state, places);
    }
    return places;
}
