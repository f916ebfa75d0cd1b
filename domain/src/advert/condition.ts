import { isWholeMachine } from '../catalog';

import { mayMean, namesGoods } from '../search/mentions';
import { colorNames } from './cues/colors';
import { conditionCues } from './cues/condition';
import { hasHistory } from './history';
import { measureNames } from './measures';
import {
    type Passage,
    type Span,
    holdsHead,
    isEmpty,
    leadUpTo,
    oneOf,
    restatesGoods,
    sameSentence,
    within,
    wordAfter,
    wordBefore,
    wordsOf,
} from './passage';
import type { Amount } from './price/amount';
import { isPricedAsNew } from './price/amounts';
import { isEquipment } from './price/unit';
import type { AdvertProduct } from './types';
import { PARTICIPLE, tellsOfPast } from './understood';

type Cue = Span & { value: string };

/** Words that may stand beside "nueva" in a clause without being what is new. */
const isNeutral =
    oneOf(`es son esta estan totalmente completamente 100 % todo toda todos todas estado condicion condiciones producto productos equipo equipos
    maquina maquinas tela material mercancia articulo pieza piezas rollo rollos cajas paquetes la el las los y pero se vende vendo entrega ambas dos muy ya
    de preferencia que sea este puede ser solo aunque original originales generico genericos industrial electronica automatica computarizada vertical
    pulgadas estaciones colores completa completo tengo una uno
        queremos quiero forzosamente necesariamente unicamente sean debe deben vienen viene van va
    busco buscamos ocupo necesito necesitamos prefiero preferimos compro sigue siguen aun todavia mejor preferentemente
    tiene tienen asi llegaron te damos tenemos hay quedan lo le les w v watts volts hp cm`);
const mayFollow = oneOf(
    `y en con de del sin a por pero para que $ marca modelo nunca solo lista listo original originales al muy
    esta garantia incluye incluyen trae traen tiene viene vienen sellada selladas recien
    porque pues ya me yo el la les le se no aun todavia claro obviamente`,
);
const isFitting = oneOf('puse pusimos puso pusieron cambie cambiamos cambiaron instale');
const isSubject = oneOf('equipo producto maquina condicion estado totalmente completamente');
const isCopula = oneOf('es son esta estan ser sea sean');
const isConnective = oneOf('porque pues ojo obviamente realmente literal literalmente ademas');
const opensOtherSubject = oneOf('el la los las mi un una si no lo');
/** In words. */
const NEAR = 5;
const endsPraise = oneOf('y pero al % bien muy perfecto perfectamente correctamente actualmente diario');
const isOwners = oneOf('mi mis vendo remato todavia');
/** These lead to the reader's machine, or to wear that is only foreseen: "¿tu recta gotea?", "resiste rayones". */
const isSupposing = oneOf(
    'tu tus resistente resiste aguanta soporta cubre evita contra anti ideal hasta llega llevamos',
);
const isWanting = oneOf('quiero queremos necesito ocupo busco');
const STATED = ['new', 'used', 'worn', 'ofUse'];
const isTime = oneOf('dias semanas mes meses año años');
const isDenial = oneOf('no ni nunca jamas sin cero');
const isIdle = oneOf('guardada guardado guardadas guardados parada parado paradas parados arrumbada lleva llevan');
const isSince = oneOf('desde hace');
const leadsToNoun = oneOf('el del al de tu su mi un para buen mas menos cualquier mucho');
const isSome = oneOf('algunas algunos unas unos varias varios');
const startsAnother = oneOf('con c incluye trae tiene regalo y su sus otra otro');

/** Whether some words bring in a thing other than the goods: "con motor", "agujas". */
function namesAnother(passage: Passage, span: Span): boolean {
    const namesAccessory = within(passage.mentionAt, span).some(
        (mention) =>
            namesGoods(mention) &&
            // "De 3 agujas" is a feature.
            !(
                passage.words[mention.at - 1]?.type === 'number' && passage.words[mention.at]?.text.startsWith('aguja')
            ) &&
            mayMean(mention, ({ category }) => category === 'machinery') &&
            !mayMean(mention, isWholeMachine),
    );
    return (
        (namesAccessory && isWholeMachine(passage.goods)) ||
        wordsOf(passage, span).some((word, index, all) => startsAnother(word) && !isTime(all[index + 2]))
    );
}

/** For an adjective in the clause that names the goods: "recta nueva", but not "recta con motor nuevo". */
function followsHead(passage: Passage, cue: Span): boolean {
    const { words, mentionAt, head, goods } = passage;
    const between = { at: head?.mention.next ?? 0, next: cue.at };
    const last = words[cue.at - 1];
    // "Con mesa y es nueva" returns to the goods.
    if (last?.text === 'y' || (isNeutral(last) && words[cue.at - 2]?.text === 'y')) return true;
    // On a machine, an unknown noun is likely a part: "recta Juki pintura nueva".
    const isKnown =
        !last ||
        last.type !== 'word' ||
        last.text.length <= 3 ||
        mentionAt[cue.at - 1] ||
        isNeutral(last) ||
        colorNames.startingAt(words, cue.at - 1);
    const isNewPart =
        !isKnown && between.next - between.at > 1 && isWholeMachine(goods) && words[cue.at]?.text.startsWith('nuev');
    return !isNewPart && !namesAnother(passage, between);
}

/** For an adjective in another clause: "está nueva", but not "mesa nueva" or "nuevos colores". */
function standsAlone(passage: Passage, cue: Span): boolean {
    const { words, goods } = passage;
    const lead = leadUpTo(words, cue.at);
    // "Incluye agujas y bobinas, nuevas"
    const earlier = { at: leadUpTo(words, cue.at - 1).at, next: cue.at };
    const continuesSentence = isEmpty(lead) && words[cue.at - 1]?.sentence === words[cue.at]?.sentence;
    if (continuesSentence && !holdsHead(passage, earlier) && namesAnother(passage, earlier)) return false;

    const isLeadNeutral = wordsOf(passage, lead).every(
        (word, index) =>
            isNeutral(word) ||
            word.type === 'number' ||
            word.text === 'x' ||
            measureNames.startingAt(words, lead.at + index)?.value.size !== undefined ||
            restatesGoods(passage, lead.at + index),
    );
    const after = wordAfter(words, cue);
    const precedesMachine = isWholeMachine(goods) && restatesGoods(passage, cue.next);
    // An adjective that has its subject already, and a phrase such as "sin estrenar", describe no later noun.
    const isComplete =
        !after ||
        cue.next - cue.at > 1 ||
        isSubject(wordBefore(words, cue)) ||
        mayFollow(after) ||
        after.gap.includes(':') ||
        PARTICIPLE.test(after.text) ||
        after.type === 'number' ||
        conditionCues.startingAt(words, cue.next) !== undefined;
    return isLeadNeutral && (isComplete || precedesMachine);
}

/** "Obviamente es usada", but not "la pintura es nueva" or "esta nueva etapa". */
function isPredicate(passage: Passage, cue: Cue): boolean {
    const { words } = passage;
    const near = { at: Math.max(leadUpTo(words, cue.at).at, cue.at - NEAR), next: cue.at };
    const after = wordAfter(words, cue);
    const hasOtherSubject = wordsOf(passage, near).some(opensOtherSubject) || namesAnother(passage, near);
    if (!isCopula(wordBefore(words, cue)) || hasOtherSubject) return false;
    // Many things are called new, so its subject must be in sight.
    const subject = wordBefore(words, { at: cue.at - 1 });
    const isGoods = !subject || isNeutral(subject) || isConnective(subject) || restatesGoods(passage, cue.at - 2);
    return cue.value === 'used' || (isGoods && (!after || mayFollow(after)));
}

/** Whether only some of the goods are new, or only for some time: "dos piezas son nuevas", "un año guardada, sin uso". */
function isPartlyNew(passage: Passage, cue: Span): boolean {
    const { words, goods } = passage;
    const lead = wordsOf(passage, leadUpTo(words, cue.at));
    if (words[cue.at]?.text === 'sin' && words[cue.at + 1]?.text.startsWith('us')) {
        const near = words.slice(Math.max(0, cue.at - NEAR), cue.at);
        const isPause = near.some(isIdle) || lead.slice(-2).some(isTime) || isSince(wordAfter(words, cue));
        return isPause && goods?.category === 'machinery';
    }
    const isCounted = lead.length <= 3 && (lead[0]?.type === 'number' || isSome(lead[0]));
    const namesParts = isWholeMachine(goods) && lead.slice(-2).some(({ text }) => text === 'piezas');
    return namesParts || (isCounted && isCopula(words[cue.at - 1]));
}

/** Whether a cue is about the goods themselves. */
function isAboutGoods(passage: Passage, cue: Cue): boolean {
    const { words } = passage;
    const lead = leadUpTo(words, cue.at);
    // "¿Es nueva? No"
    if (words[cue.next]?.gap.includes('?') && words[cue.next]?.text === 'no') return false;
    if (cue.value === 'neverUsed')
        return !namesAnother(passage, { at: lead.at, next: cue.at - Number(words[cue.at - 1]?.text === 'y') });
    if (cue.value === 'worn' && wordBefore(words, cue)?.text === '0') return false;
    if (cue.value === 'ofUse' && wordAfter(words, cue) && !mayFollow(words[cue.next])) return false;
    // "No gotea" may be a shop's boast, and "el trabajo" only sounds like "trabajó".
    const isRuledOut = words[cue.at]?.text === 'trabajo' ? leadsToNoun : isDenial;
    if (cue.value === 'works' && isRuledOut(wordBefore(words, cue))) return false;
    if (cue.value === 'new' && isPartlyNew(passage, cue)) return false;
    if (['praise', 'works', 'worn'].includes(cue.value))
        return !wordsOf(passage, lead)
            .slice(1 - NEAR)
            .some(isSupposing);
    if (!['new', 'used', 'ofUse'].includes(cue.value)) return true;
    if (isPredicate(passage, cue)) return true;
    // "Le puse servos nuevos"
    if (cue.value === 'new' && wordsOf(passage, lead).some(isFitting)) return false;
    return holdsHead(passage, lead) ? followsHead(passage, cue) : standsAlone(passage, cue);
}

/** Whether a buyer only tolerates a condition, or names both with an "o" between: "sea de paquete o de segunda". */
function takesEither({ words }: Passage, cues: Cue[]): boolean {
    return cues.some((cue, index) => {
        const earlier = cues[index - 1];
        if (!earlier || !sameSentence(words, earlier.at, cue.at) || !STATED.includes(cue.value)) return false;
        if (earlier.value === 'tolerated') return cue.at - earlier.next < NEAR;
        const areOpposed = (earlier.value === 'new') !== (cue.value === 'new');
        return areOpposed && words.slice(earlier.next, cue.at).some(({ text }) => text === 'o');
    });
}

/** "Cose bien" tells a machine's state. "Cose bien mezclilla" tells what it is for, unless its owner speaks. */
function isOwnersPraise(passage: Passage, cues: Cue[]): boolean {
    const { words } = passage;
    const tellsState = (cue: Span) =>
        !wordAfter(words, cue) || endsPraise(words[cue.next]) || tellsOfPast(passage, leadUpTo(words, cue.at));
    return words.some(isOwners) || cues.some((cue) => cue.value === 'praise' && tellsState(cue));
}

/** New or used, where the words are about the goods and agree. */
export function statedCondition(passage: Passage, amounts: Amount[] = [], isOffer = true): 'new' | 'used' | undefined {
    const found = conditionCues.findAll(passage.words);
    if (found.length === 0)
        return isOffer && isWholeMachine(passage.goods) && hasHistory(passage, []) ? 'used' : undefined;
    // "Nueva $15,000, esta en $9,000" speaks of another machine.
    const comparisons = new Set(
        amounts
            .filter((amount) => amount.role === 'other' && isPricedAsNew(passage, amount))
            .map(({ lead }) => passage.words[lead.at]?.clause),
    );
    const said = new Set<string>();
    for (const cue of found) {
        const isWish = isOffer && isWanting(passage.words[cue.at - 2]);
        const isComparison = cue.value === 'new' && (isWish || comparisons.has(passage.words[cue.at]?.clause));
        if (!said.has(cue.value) && !isComparison && isAboutGoods(passage, cue)) said.add(cue.value);
    }
    // Cloth "de segunda" has flaws, and cloth "en buen estado" was stored well. Neither is used.
    const isMachinery = passage.goods?.category === 'machinery';
    const isNew = said.has('new') || said.has('neverUsed');
    const isUsed = said.has('used') || said.has('ofUse') || (isMachinery && said.has('worn'));
    if (said.has('either') || (!isOffer && takesEither(passage, found)) || (isNew && isUsed)) return undefined;
    if (isNew) return 'new';
    if (isUsed) return 'used';
    // A buyer who wants to see it working has not ruled out a new one.
    if (!isMachinery || !isOffer || said.has('untouched')) return undefined;
    const calledNew = found.filter(({ value }) => value === 'new');
    // Needles and spares have no parts of their own, so a story does not outweigh any "nuevas" beside it.
    if (calledNew.length > 0 && !isEquipment(passage.goods)) return undefined;
    const isPraised = said.has('praise') && !said.has('shop') && isOwnersPraise(passage, found);
    return isPraised || said.has('works') || said.has('boughtNew') || hasHistory(passage, calledNew)
        ? 'used'
        : undefined;
}

/** Only a machine on offer is asked about: cloth and trims are new unless the seller says otherwise. */
export function readCondition(
    passage: Passage,
    isOffer: boolean,
    amounts: Amount[] = [],
): Pick<AdvertProduct, 'condition' | 'conditionQuestion'> {
    const category = passage.goods?.category;
    const condition = category === 'services' ? 'na' : statedCondition(passage, amounts, isOffer);
    if (condition || !isOffer || category !== 'machinery') return { condition };
    return { conditionQuestion: { choices: [{ condition: 'used' }, { condition: 'new' }] } };
}
