import { type Place, placesIn } from '../../places/gazetteer';
import { placeText } from '../../places/lookup';
import { keyOfFolded } from '../../places/names';
import { memoize } from '../../search/memoize';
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

const SURNAMES = ['leon', 'zamora', 'cordoba', 'escobedo', 'apodaca', 'salamanca', 'valladolid', 'lerma', 'polanco'];

const keyOf = memoize(keyOfFolded);

/** The names that begin with some words: "san" and "san juan" may each go on to a longer one. */
interface Branch {
    key: string;
    places?: Place[];
    longer?: Map<string, Branch>;
}

const gazetteer = lazy(() => {
    const root: Branch = { key: '' };
    function add(key: string, places: readonly Place[]) {
        let branch = root;
        for (const part of key.split(' ')) {
            const longer = (branch.longer ??= new Map<string, Branch>());
            branch = longer.get(part) ?? { key: `${branch.key} ${part}`.trim() };
            longer.set(part, branch);
        }
        branch.places = [...(branch.places ?? []), ...places];
    }
    for (const state of STATE_CODES) for (const [key, named] of placesIn(state).named) add(key, named);
    for (const key of USUAL_STATES.keys()) add(key, []);
    return root;
});

const opensName = memoize((text) => gazetteer().longer?.has(keyOf(text)) ?? false);

function longestNameAt(words: Word[], at: number): Name | undefined {
    const first = words[at];
    if (first?.type !== 'word') return undefined;
    const state = stateNames.startingAt(words, at);
    if (!state && !opensName(first.text)) return undefined;
    let name: Name | undefined;
    let branch: Branch | undefined = gazetteer();
    for (let next = at + 1; branch?.longer && (next === at + 1 || sameClause(words, next - 1, at)); next++) {
        const word = words[next - 1];
        branch = word?.type === 'word' ? branch.longer.get(keyOf(word.text)) : undefined;
        if (!branch?.places || next < (state?.next ?? 0)) continue;
        name = {
            at,
            next,
            key: branch.key,
            state: next === state?.next ? state.value : undefined,
            places: branch.places,
        };
    }
    if (name || !state) return name;
    const key = words
        .slice(at, state.next)
        .map(({ text }) => keyOf(text))
        .join(' ');
    return { at, next: state.next, key, state: state.value, places: [] };
}

/** The names of states and places, from left to right. */
export function findNames(words: Word[]): Name[] {
    const names: Name[] = [];
    for (let at = 0; at < words.length;) {
        const name = longestNameAt(words, at);
        if (name) names.push(name);
        at = name?.next ?? at + 1;
    }
    return names;
}

const choices = new Map<Place, PlaceChoice>();

/** Kept for each place, since `placeText` searches the gazetteer. */
export function choiceOf(place: Place): PlaceChoice {
    const { state, name } = place;
    const choice =
        choices.get(place) ?? (name === 'Ciudad de México' ? { state } : { state, municipality: placeText(place) });
    choices.set(place, choice);
    return choice;
}

/** What a name means by itself. A town that is no municipality counts only if it has no namesake. */
export function meaningsOf({ key, state, places }: Name): PlaceChoice[] {
    if (state) return [{ state }];
    const usual = USUAL_STATES.get(key);
    const meant = places.find((place) => place.state === usual);
    if (usual) return [meant ? choiceOf(meant) : { state: usual }];
    const municipalities = places.filter(({ isTown }) => !isTown);
    return (places.length === 1 ? places : municipalities).map(choiceOf);
}

/** The endings of native place names, which no everyday word and few surnames have. */
const NATIVE_NAME =
    /tl|(?:tepec|[ai]ngo|[ai]nco|[aeil]pa[nm]|[aio]can|alco|ulco|aco|[ai]huaca|chula|aro|uato|ngato|alcos)$/;

/** Whether a name can hardly be anything but a town's. */
export const isUnmistakable = ({ key, state }: Name) =>
    state === 'CMX' ||
    NATIVE_NAME.test(key) ||
    (USUAL_STATES.has(key) && !SURNAMES.includes(key)) ||
    /^(?:san|santa|ciudad) /.test(key);
