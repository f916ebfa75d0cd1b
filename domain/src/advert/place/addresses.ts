import type { Kind } from '../../listing/terms';
import type { Place } from '../../places/gazetteer';
import type { Found } from '../../search/phrases';
import { STATE_SUFFIXES } from '../cues/place';
import { type Passage, type Span, byWord, oneOf, restAfter, within, wordAfter, wordBefore } from '../passage';
import { type Name, findNames } from './names';
import { type Scope, findScopes } from './scopes';

/** A name with its article and its state: "la CDMX", "León, Gto." */
export interface Address extends Span {
    name: Name;
    /** The place that the name means in the state after it. */
    paired?: Place;
    /** A cue says that the seller or the goods are there. */
    isCued: boolean;
    scope: Scope;
}

export type CueAt = (Found<string> | undefined)[];

const isArticle = oneOf('la el');
const continuesStreet = oneOf('# num numero esquina esq');
const isDirection = oneOf('a en');
const isDoing = oneOf('hago hacemos');

/** The names that may be the seller's place: not a delivery point, a street, a person or a trade word. */
export function findAddresses({ words, mentionAt }: Passage, cueAt: CueAt, kind?: Kind): Address[] {
    const names = findNames(words);
    const nameAt = byWord(words, names);
    const scopes = findScopes(words, cueAt, nameAt, kind);
    const addresses: Address[] = [];
    let next = 0;

    for (const name of names) {
        if (name.at < next || (cueAt[name.at]?.next ?? 0) >= name.next) continue;
        const takesArticle =
            name.state === 'CMX' || name.state === 'MEX' || name.places.some(({ state }) => state === 'CMX');
        const at = name.at - Number(takesArticle && isArticle(wordBefore(words, name)));
        const isCued = scopes[name.at] === 'here';
        const before = wordBefore(words, { at });
        const isNamesake = before && cueAt[at - 1]?.value === 'namesake' && !(isCued && before.text === 'por');
        // The state of "a una hora de El Oro, Edomex" is that town's, where that of "calle Morelos, Edomex" is the poster's.
        if (isNamesake && before.text !== 'de') continue;

        const following = words[name.next];
        const isBeside = following && (following.sentence === words[at]?.sentence || following.gap === '. ');
        const suffix = isBeside && (nameAt[name.next]?.state ?? STATE_SUFFIXES[following.text]);
        const suffixed = name.places.find(({ state }) => state === suffix);
        const paired = suffixed ?? name.places.find(({ state }) => state === 'CMX' && before?.text === 'alcaldia');
        next = suffixed ? (nameAt[name.next]?.next ?? name.next + 1) : name.next;
        const after = wordAfter(words, { next });
        const isNumbered = words[next + Number(after?.text === 'no')]?.type === 'number';
        const isSomethingElse =
            (after && isNumbered) || continuesStreet(after) || (mentionAt[name.at]?.next ?? 0) >= name.next;
        // "Soy de Oaxaca pero vivo en Puebla"
        const isBirthplace =
            words[at - 2]?.text === 'soy' && words[next]?.text === 'pero' && cueAt[next + 1]?.value === 'here';
        if (!isNamesake && !isBirthplace && scopes[name.at] !== 'elsewhere' && (paired || !isSomethingElse))
            addresses.push({ at, next, name, paired, isCued, scope: scopes[name.at] });
    }
    return addresses;
}

/** "En Puebla entrego gratis", but not "Puebla - envíos a Veracruz", where the cue has a destination of its own. */
export function leadsElsewhere({ words }: Passage, address: Address, cueAt: CueAt): boolean {
    const after = wordAfter(words, address);
    const isParted =
        after !== undefined &&
        (after.gap.includes('-') || after.text === '/' || after.text === 'y' || !wordBefore(words, address));
    return within(cueAt, restAfter(words, address)).some(
        ({ value, at, next }) =>
            (value === 'elsewhere' || value === 'aside') &&
            !(isParted && (isDirection(words[next]) || isDoing(words[at - 1]))),
    );
}
