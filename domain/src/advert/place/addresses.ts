import type { Kind } from '../../listing/terms';
import type { Place } from '../../places/gazetteer';
import { mayMean } from '../../search/mentions';
import type { Found } from '../../search/phrases';
import { OWN_SUBJECTS, STATE_SUFFIXES } from '../cues/place';
import {
    type Passage,
    type Span,
    byWord,
    leadUpTo,
    oneOf,
    restAfter,
    sameClause,
    within,
    wordAfter,
    wordBefore,
    wordsOf,
} from '../passage';
import { type Name, findNames } from './names';
import { type Scope, findScopes } from './scopes';

/** A name with its article and its state: "la CDMX", "León, Gto." */
export interface Address extends Span {
    name: Name;
    /** The place that the name means in the state after it. */
    paired?: Place;
    /** A cue says that the seller or the goods are there. */
    isCued: boolean;
    /** It is a delivery point or someone else's, and is kept only because it is written with its state. */
    isAway: boolean;
    scope: Scope;
}

export type CueAt = (Found<string> | undefined)[];

const isArticle = oneOf('la el');
const continuesStreet = oneOf('# num numero esquina esq');
const isDirection = oneOf('a en');
const opensRemark = oneOf('la lo las los te hay ya anda andan cuesta cuestan vale valen sale salen cobran');
const isDeterminer = oneOf('el la los las mi mis un una');
const isInOrOf = oneOf('en de');
const isOwn = oneOf(OWN_SUBJECTS);
const isStreet = oneOf('calle av avenida blvd calzada col colonia barrio fracc');
const isHero = oneOf('hidalgo morelos guerrero');
const isDoing = oneOf('hago hacemos');

/** "Mi esposo está en Tijuana", "la garantía se cobra en León": said of neither the goods nor the poster. */
function hasOtherSubject(passage: Passage, at: number, cueAt: CueAt): boolean {
    if (!isInOrOf(passage.words[at - 1]) || !sameClause(passage.words, at - 3, at)) return false;
    const lead = leadUpTo(passage.words, at);
    if (!isDeterminer(passage.words[lead.at])) return false;
    const isGoods = within(passage.mentionAt, lead).some((one) =>
        mayMean(one, (sub) => sub === passage.head?.subcategory),
    );
    return !isGoods && !cueAt[lead.at + 1] && !wordsOf(passage, lead).some(isOwn);
}

/** The names that may be the seller's place: not a delivery point, a street, a person or a trade word. */
export function findAddresses(passage: Passage, cueAt: CueAt, kind?: Kind): Address[] {
    const { words, mentionAt } = passage;
    const names = findNames(words);
    if (names.length === 0) return [];
    const nameAt = byWord(words, names);
    const scopes = findScopes(passage, cueAt, nameAt, kind);
    const addresses: Address[] = [];
    // Three states share their names with countless streets: "colonia Guadalupe Hidalgo".
    const endsStreet = (at: number) =>
        isHero(words[at]) && isStreet(words[at - 2]) && sameClause(words, at - 1, at) && words[at - 1]?.text !== 'en';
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

        if (endsStreet(name.at) || endsStreet(name.next)) continue;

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
        const isVisit = after && (cueAt[next] ?? cueAt[next + 1])?.value === 'away';
        const isAsked = kind === 'offer' && words[next]?.gap.includes('?');
        const isAway = Boolean(scopes[name.at] === 'elsewhere' || isBirthplace || isVisit || isAsked);
        if (!isNamesake && (paired || !(isAway || isSomethingElse)) && !hasOtherSubject(passage, at, cueAt))
            addresses.push({ at, next, name, paired, isCued, isAway, scope: scopes[name.at] });
    }
    return addresses;
}

/** "En Puebla entrego gratis", but not "Puebla - envíos a Veracruz", where the cue has a destination of its own. */
export function leadsElsewhere({ words }: Passage, address: Address, cueAt: CueAt): boolean {
    const after = wordAfter(words, address);
    // "En Guadalajara la ven a 550" compares.
    const isFronted = wordBefore(words, address)?.text === 'en' && !sameClause(words, address.at - 2, address.at);
    if (isFronted && opensRemark(after)) return true;
    const isParted =
        after !== undefined &&
        (after.gap.includes('-') || after.text === '/' || after.text === 'y' || !wordBefore(words, address));
    return within(cueAt, restAfter(words, address)).some(
        ({ value, at, next }) =>
            (value === 'elsewhere' || value === 'aside' || (value === 'remote' && isFronted)) &&
            !(isParted && (isDirection(words[next]) || isDoing(words[at - 1]))),
    );
}
