import type { Kind } from '../../listing/terms';
import type { Place } from '../../places/gazetteer';
import type { Found } from '../../search/phrases';
import { DOUBTFUL_NAMES, STATE_SUFFIXES, USUAL_STATES, placeCues } from '../cues/place';
import {
    type Passage,
    type Span,
    byWord,
    isCapitalized,
    leadUpTo,
    oneOf,
    restAfter,
    sameClause,
    within,
    wordAfter,
    wordBefore,
    wordsOf,
} from '../passage';
import { withoutRepeats } from '../tidy';
import type { AdvertProduct, PlaceChoice } from '../types';
import { tellsOfPast } from '../understood';
import { type Name, choiceOf, findNames, isUnmistakable, meaningsOf } from './names';
import { type Scope, findScopes } from './scopes';

/** A name with its article and its state: "la CDMX", "León, Gto." */
interface Address extends Span {
    name: Name;
    /** The place that the name means in the state after it. */
    paired?: Place;
    /** A cue says that the seller or the goods are there. */
    isCued: boolean;
    scope: Scope;
}

type CueAt = (Found<string> | undefined)[];

const MOST_CHOICES = 4;

const isDoubtful = oneOf(DOUBTFUL_NAMES);
const isArticle = oneOf('la el');
const isPreposition = oneOf('en de a');
const isInOrOf = oneOf('en de');
const isSaint = oneOf('san santa santo santiago ciudad cd');
const leadsToPlace = oneOf(
    'es esta estan taller todo disponible disponibles vendo venta vende solo trato pesos tratar metro kilo pieza rollo u usada nueva',
);
const tellsWhere =
    oneOf(`frente enfrente atras detras lado junto cuadra cuadras central terminal zocalo catedral plaza tianguis jardin
    barrio colonia col corazon afueras entrada norte sur oriente poniente orgullosamente`);
const continuesStreet = oneOf('# num numero esquina esq');
const mayFollow = oneOf(`capital a cerca por para con
    sobre calle col colonia av avenida barrio frente atras rumbo salida carretera junto`);
const isConjunction = oneOf('y o');
const isDoing = oneOf('hago hacemos');
const isNearby = oneOf('alrededores cerca cercanias zona area municipios');
const isDistrict = oneOf('centro historico puerto zona norte sur oriente poniente alcaldia delegacion ciudad rumbo');

/** The names that may be the seller's place: not a delivery point, a street, a person or a trade word. */
function findAddresses({ words, mentionAt }: Passage, cueAt: CueAt, kind?: Kind): Address[] {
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
function leadsElsewhere({ words }: Passage, address: Address, cueAt: CueAt): boolean {
    const after = wordAfter(words, address);
    const isParted = after !== undefined && (after.gap.includes('-') || after.text === '/' || after.text === 'y');
    return within(cueAt, restAfter(words, address)).some(
        ({ value, at, next }) =>
            (value === 'elsewhere' || value === 'aside') &&
            !(isParted && (words[next]?.text === 'a' || isDoing(words[at - 1]))),
    );
}

/** Whether an address stands where a location does: after its cue, alone in its clause, or in "recta en Puebla". */
function isPlaced(passage: Passage, address: Address, cueAt: CueAt): boolean {
    const { words, head } = passage;
    const { at, name, paired, isCued } = address;
    const [before, after] = [wordBefore(words, address), wordAfter(words, address)];

    const endsStatement = paired && sameClause(words, at - 2, at);
    if (!isCued && !endsStatement && leadsElsewhere(passage, address, cueAt)) return false;
    if (paired && (!paired.isTown || name.next - name.at > 1 || before?.text === 'en')) return true;
    const standsAlone = wordsOf(passage, leadUpTo(words, at)).every(
        (word, index) => isDistrict(word) || (index > 0 && word.text === 'de'),
    );
    // "Puebla y alrededores" goes on about places, and "Nombre y número" does not.
    const sequel = words[address.next + 1];
    const goesOn = isConjunction(after)
        ? isNearby(sequel) || findNames(words.slice(address.next + 1, address.next + 5))[0]?.at === 0
        : mayFollow(after);
    if (standsAlone) return isCued || !after || goesOn || isDistrict(after);
    // The capital's name means nothing else, so it may follow that of a neighborhood: "Lagunilla CDMX".
    if (name.state === 'CMX' && !after && !isPreposition(before)) return true;
    if (isCued)
        return (
            isInOrOf(before) ||
            isUnmistakable(name) ||
            cueAt[at - Number(before?.text === 'a') - 1] !== undefined ||
            cueAt[at - 1] !== undefined
        );
    // "En Puebla" must be said of the goods, and not of a guarantee or a customer.
    const subject = wordBefore(words, { at: at - 1 });
    const isAboutGoods =
        !subject || leadsToPlace(subject) || subject.type === 'number' || before?.clause === head?.mention.clause;
    return before?.text === 'en' && isAboutGoods;
}

/** Whether a place is named in passing, but as the poster's: "tengo una tiendita en Celaya", "somos artesanas de Tekit". */
function isMentioned(passage: Passage, address: Address, cueAt: CueAt): boolean {
    const isDestination = cueAt[address.at - 1]?.value === 'destination';
    const { words } = passage;
    const before = wordBefore(words, address)?.text;
    const isOwn = address.scope !== undefined;
    if (!isOwn && leadsElsewhere(passage, address, cueAt)) return false;
    // An address ends in its town: "calle Veracruz 12 Tehuacán", "Juan Pérez, de Tehuacán".
    const lead = leadUpTo(words, address.at);
    const isSignature =
        words[address.at - 1]?.type === 'number' ||
        (before === 'de' &&
            lead.next === lead.at + 1 &&
            isCapitalized(passage, lead.at - 1) &&
            !passage.mentionAt[lead.at - 1]);
    if (isSignature && isUnmistakable(address.name) && !wordAfter(words, address)) return true;
    // An address goes on with its street: "Ecatepec sobre Vía Morelos".
    const opensLine = words[address.at - 1]?.line !== words[address.at]?.line;
    if (isUnmistakable(address.name) && opensLine && wordAfter(words, address)?.text !== '$') return true;
    // Away from the goods, "de" tells no origin: "frente a la central de Apatzingán".
    const isLandmark =
        Number(words[address.at]?.line) > 2 &&
        !wordAfter(words, address) &&
        within(passage.mentionAt, leadUpTo(words, address.at)).length === 0 &&
        wordsOf(passage, leadUpTo(words, address.at)).some(tellsWhere);
    if (before !== 'en' && !(before === 'de' && (isOwn || isLandmark)) && !isDestination) return false;
    if (isConjunction(wordAfter(words, address)) && isCapitalized(passage, address.next + 1)) return false;
    return (
        isOwn ||
        ((isCapitalized(passage, address.name.at) ||
            address.name.state !== undefined ||
            isUnmistakable(address.name)) &&
            !tellsOfPast(passage, leadUpTo(words, address.at)))
    );
}

/** An address ends in its state, which overrules the namesakes of its street and its village: "Ocotlán, Tlaxcala". */
function isOverruled({ words }: Passage, address: Address, last?: Address): boolean {
    const state = last?.paired?.state ?? last?.name.state;
    if (!last || !state || address.paired || address.name.state) return false;
    return (
        (!wordBefore(words, last) || (last.paired !== undefined && words[last.at - 1]?.text === 'de')) &&
        !wordAfter(words, last) &&
        !address.name.places.some((place) => place.state === state)
    );
}

/** What follows the place in its sentence tells the way there: "en Ecatepec, por los Jardines de Morelos". */
function isAfterthought({ words }: Passage, address: Address, cueAt: CueAt): boolean {
    const before = wordBefore(words, address);
    const isJoined = isConjunction(before) || (before?.text === 'en' && isConjunction(words[address.at - 2]));
    const hasOwnCue =
        cueAt[address.at - 1 - Number(isInOrOf(before))]?.value === 'here' &&
        sameClause(words, address.at - 2, address.at);
    return !address.paired && !isJoined && !hasOwnCue && (before ?? wordAfter(words, address)) !== undefined;
}

/** Villages are often named with everyday words, so one counts only with its state. */
const isVillage = ({ words }: Passage, { name, paired }: Address) =>
    !paired &&
    !name.state &&
    !USUAL_STATES.has(name.key) &&
    !isSaint(words[name.at]) &&
    name.places.every(({ isTown }) => isTown);

/** "Guerrero" alone may be a surname, but "estamos en Guerrero" is the state. */
const mayBeSurname = ({ words }: Passage, { name, paired, isCued }: Address) =>
    !paired &&
    name.next - name.at === 1 &&
    isDoubtful(words[name.at]) &&
    !(isCued && (name.state ?? USUAL_STATES.has(name.key)));

/** Where the goods are, if the message says, or the places to ask about. */
export function readPlace(
    passage: Passage,
    kind?: Kind,
): Pick<AdvertProduct, 'state' | 'municipality' | 'placeQuestion'> {
    const { words } = passage;
    const cueAt = byWord(words, placeCues.findAll(words));
    const found: Record<'cued' | 'plain' | 'mentioned' | 'unsure', PlaceChoice[]> = {
        cued: [],
        plain: [],
        mentioned: [],
        unsure: [],
    };
    const addresses = findAddresses(passage, cueAt, kind).filter((one) => !isVillage(passage, one));
    const lastOf = new Map(addresses.map((address) => [words[address.at]?.sentence, address]));
    let settled: number | undefined;
    for (const address of addresses) {
        const { name, paired, isCued } = address;
        const sentence = words[address.at]?.sentence;
        if (
            isOverruled(passage, address, lastOf.get(sentence)) ||
            (sentence === settled && isAfterthought(passage, address, cueAt))
        )
            continue;
        const meanings = paired ? [choiceOf(paired)] : meaningsOf(name);
        const isClear = meanings.length === 1 && !mayBeSurname(passage, address);
        if (!isPlaced(passage, address, cueAt)) {
            if (isClear && isMentioned(passage, address, cueAt)) found.mentioned.push(...meanings);
            else if (isClear && wordBefore(words, address)?.text === 'en') found.unsure.push(...meanings);
        } else if (isClear) {
            found[isCued ? 'cued' : 'plain'].push(...meanings);
            if (isCued) settled = sentence;
        } else if (isCued || name.state || meanings.length > 1) {
            found.unsure.push(...meanings);
        }
    }

    const isUnrivalled = ({ state }: PlaceChoice) =>
        found.unsure.length === 0 || found.unsure.some((other) => other.state === state);
    const mentioned = found.mentioned.every(isUnrivalled) ? found.mentioned : [];
    const sure = [found.cued, found.plain].find(({ length }) => length > 0) ?? mentioned;
    const [state, otherState] = new Set(sure.map((choice) => choice.state));
    const [municipality, otherTown] = new Set(sure.flatMap((choice) => choice.municipality ?? []));
    if (state && !otherState && !otherTown) return { state, municipality };
    if (state && !otherState) return { state };
    const choices = withoutRepeats([...new Set([...sure, ...found.unsure, ...found.mentioned])]).slice(0, MOST_CHOICES);
    return choices.length > 0 ? { placeQuestion: { choices } } : {};
}
