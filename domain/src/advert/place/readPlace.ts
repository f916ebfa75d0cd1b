import type { Kind } from '../../listing/terms';
import { DOUBTFUL_NAMES, USUAL_STATES, placeCues } from '../cues/place';
import { type Passage, byWord, leadUpTo, oneOf, sameClause, wordAfter, wordBefore, wordsOf } from '../passage';
import { withoutRepeats } from '../tidy';
import type { AdvertProduct, PlaceChoice } from '../types';
import { type Address, type CueAt, findAddresses, leadsElsewhere } from './addresses';
import { isMentioned } from './mentioned';
import { choiceOf, findNames, isUnmistakable, meaningsOf } from './names';

const MOST_CHOICES = 4;

const isDoubtful = oneOf(DOUBTFUL_NAMES);
const isPreposition = oneOf('en de a');
const isInOrOf = oneOf('en de');
const isSaint = oneOf('san santa santo santiago ciudad cd');
const leadsToPlace = oneOf(
    'es esta estan taller todo disponible disponibles vendo venta vende solo trato pesos tratar metro kilo pieza rollo u usada nueva',
);
const mayFollow = oneOf(`capital a cerca por para con
    sobre calle col colonia av avenida barrio frente atras rumbo salida carretera junto
    blvd calz calzada fracc parque entrego entregamos mando envio envios`);
const isConjunction = oneOf('y o');
/** "En Monterrey me dicen" */
const isHearsay = oneOf('me');
const isNearby = oneOf('alrededores cerca cercanias zona area municipios');
const isDistrict = oneOf('centro historico puerto zona norte sur oriente poniente alcaldia delegacion ciudad rumbo');

/** Whether an address stands where a location does: after its cue, with its state, or alone in its clause. */
function isPlaced(passage: Passage, address: Address, cueAt: CueAt): boolean {
    const { words } = passage;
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
    const goesOn = () =>
        isConjunction(after)
            ? isNearby(sequel) || findNames(words.slice(address.next + 1, address.next + 5))[0]?.at === 0
            : mayFollow(after);
    if (standsAlone) return isCued || !after || goesOn() || isDistrict(after);
    // The capital's name means nothing else, so it may follow that of a neighborhood: "Lagunilla CDMX".
    if (name.state === 'CMX' && !after && !isPreposition(before)) return true;
    if (isCued)
        return (
            isInOrOf(before) ||
            isUnmistakable(name) ||
            cueAt[at - Number(before?.text === 'a') - 1] !== undefined ||
            cueAt[at - 1] !== undefined
        );
    return false;
}

/** A bare "en Puebla" must be said of the goods, and not of a guarantee or a customer. */
function isWhereGoodsAre(passage: Passage, address: Address, cueAt: CueAt): boolean {
    const { words, head } = passage;
    const before = wordBefore(words, address);
    const subject = wordBefore(words, { at: address.at - 1 });
    const isAboutGoods =
        !subject || leadsToPlace(subject) || subject.type === 'number' || before?.clause === head?.mention.clause;
    return before?.text === 'en' && isAboutGoods && !leadsElsewhere(passage, address, cueAt);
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
    const named = findAddresses(passage, cueAt, kind);
    const addresses = named.filter((one) => !one.isAway && !isVillage(passage, one));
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
        const isStated = isPlaced(passage, address, cueAt);
        if (!isStated && !isWhereGoodsAre(passage, address, cueAt)) {
            if (isClear && isMentioned(passage, address, cueAt)) found.mentioned.push(...meanings);
            else if (isClear && wordBefore(words, address)?.text === 'en' && !isHearsay(words[address.next]))
                found.unsure.push(...meanings);
        } else if (isClear) {
            found[isStated ? (isCued ? 'cued' : 'plain') : 'mentioned'].push(...meanings);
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
    // "Town, State" rivals any place that is not written so, and as a delivery point still rivals one named in passing.
    const written = (sure === mentioned ? named : addresses).flatMap(({ paired }) => paired ?? []);
    const rivals = !state || written.some((place) => place.state === state) ? [] : written.map(choiceOf);
    if (state && !otherState && rivals.length === 0) return otherTown ? { state } : { state, municipality };
    const choices = withoutRepeats([...new Set([...sure, ...rivals, ...found.unsure, ...found.mentioned])]).slice(
        0,
        MOST_CHOICES,
    );
    return choices.length > 0 ? { placeQuestion: { choices } } : {};
}
