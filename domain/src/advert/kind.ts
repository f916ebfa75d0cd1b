import { isWholeMachine } from '../catalog';
import type { Kind } from '../listing/terms';
import { type Mention, namesGoods } from '../search/mentions';
import type { Word } from '../search/words';
import { kindCues, kindHints } from './cues/kind';
import {
    type Passage,
    type Span,
    isGarment,
    leadUpTo,
    oneOf,
    restAfter,
    sameSentence,
    textOf,
    within,
    wordAfter,
    wordBefore,
} from './passage';

/** "¿Felpa en Moroleón?" */
const BARE_QUESTION = /^[^$.!?]{1,80}\?[^\p{L}\d]*$/u;

export interface StatedKind {
    kind: Kind;
    /** The verb that says so, after which the goods are usually named. */
    verb?: Span;
}

const isNegation = oneOf('no ni');
const isQuestionWord = oneOf('quien quienes alguien donde');
const opensQuestion = oneOf('tienen manejan venden proveedor proveedores dato contacto recomendaciones');
const isWanting = oneOf('urge urgen quiero queremos');
const isSeeking = oneOf('busco buscamos necesito necesitamos ocupo ocupamos requiero requerimos solicito solicitamos');
/** Buyers say these too: "me llegó un pedido y ocupo popelina". */
const isSaleNews = oneOf('venta promocion llego llegaron');
const isSome = oneOf('algun alguna');
const isNeeding = oneOf('necesito necesitamos ocupo ocupamos urge');
const isAcquiring = oneOf(
    `comprar conseguir adquirir cotizar encontrar contactar contratar mandar hacer coser cortar saber surtir cualquier
    rentar reparar arreglar`,
);
const isFirmsVerb = oneOf('compra contrata');
const isFirm = oneOf('empresa fabrica taller maquiladora marca cooperativa comercializadora escuela particular');
const isOfOthers = oneOf('busca buscan necesita necesitan ocupa ocupan requiere requieren');
/** In words. */
const NEAR = 6;
/** How many more hints it takes to outweigh a verb. */
const DECISIVE_HINTS = 2;

const isMachine = (mention: Mention) => namesGoods(mention) && isWholeMachine(mention.senses[0]?.subcategory);
const isAsked = (words: Word[], span: Span) => words[restAfter(words, span).next]?.gap.includes('?');

/** A bare "me urge" says only that the writer is in a hurry, and "¿buscan tela?" is a seller's question. */
function saysKind(passage: Passage, cue: Span): boolean {
    const { words, mentionAt } = passage;
    // Only its accent tells "compró" from "compro".
    if (/^(?:compr|ocup|busc|necesit|solicit)ó$/.test(textOf(passage, cue)) && wordBefore(words, cue)) return false;
    if (words[cue.next - 1]?.text === 'urge' && !wordAfter(words, cue)) return false;
    // "Empresa en Torreón compra", but not "en la compra de dos".
    if (isFirmsVerb(words[cue.at])) return isFirm(words[leadUpTo(words, cue.at).at]);
    if (isOfOthers(words[cue.at]) && wordBefore(words, cue)?.text !== 'se') {
        // "Recta Juki, solo necesita servicio"
        const isOfMachine = passage.mentions.slice(0, 2).some((one) => one.at < cue.at && isMachine(one));
        if (isOfMachine || words[cue.at]?.gap.includes('¿') || isAsked(words, cue)) return false;
    }
    // "Necesito pagar la renta" asks for nothing.
    const sequel = wordAfter(words, cue);
    const isErrand =
        isNeeding(words[cue.next - 1]) &&
        /^.{3,}[aei]r$/.test(sequel?.text ?? '') &&
        !mentionAt[cue.next] &&
        !isAcquiring(sequel);
    return !isErrand && !isNegation(wordBefore(words, cue));
}

/** Nobody offers finished garments here, so "vendemos pantalón y buscamos mezclilla" only introduces a buyer. */
function sellsGarments({ words, mentionAt }: Passage, { at, next }: Span): boolean {
    if (words[next]?.text === 'ropa') return true;
    const near = within(mentionAt, { at: Math.max(0, at - NEAR), next: next + NEAR }).filter(namesGoods);
    return near.length > 0 && near.every(isGarment);
}

/** "¿Quién tiene over?" always does. "Necesito una over" after other goods tells why those are for sale. */
function asksForGoods({ words, mentions, mentionAt }: Passage, verb?: Span): boolean {
    if (!verb || within(mentionAt, restAfter(words, verb)).length === 0) return false;
    const goods = mentions.find((one) => namesGoods(one) && !isGarment(one));
    const isBuying = isSeeking(words[verb.at]) || /^comprar/.test(words[verb.next - 1]?.text ?? '');
    return isQuestionWord(words[verb.at]) || (isBuying && Number(goods?.at) > verb.at);
}

/** What the verbs of a message say. Where it has both kinds, the first decides. */
function kindByVerb(passage: Passage): StatedKind | undefined {
    const { text, words } = passage;
    const cues = kindCues.findAll(words).filter((cue) => saysKind(passage, cue));
    const first = (...names: string[]) => cues.find(({ value }) => names.includes(value));
    const earliest = first('request', 'offer', 'seeksWork', 'seeksSewing', 'offersWork');
    const isBuyer =
        earliest?.value === 'offer' &&
        (isSaleNews(words[earliest.at])
            ? asksForGoods(passage, first('request'))
            : /^vend/.test(words[earliest.next - 1]?.text ?? '') && sellsGarments(passage, earliest));
    const verb = (isBuyer && first('request', 'seeksSewing')) || earliest;
    const introduction = first('introduction');

    if (!verb) return BARE_QUESTION.test(text) ? { kind: 'request' } : undefined;
    if (verb.value === 'offer') return { kind: 'offer', verb };
    const seeksWork = verb.value === 'seeksWork' || (verb.value === 'seeksSewing' && first('ownWorkshop'));
    if (seeksWork || sameSentence(words, verb.at, first('customers')?.at ?? -1)) return { kind: 'offer' };
    // A request that comes after a price is an aside, unless it asks for goods: "Recta $6,000, necesito que vengan por ella".
    const isPricedFirst = !asksForGoods(passage, verb) && words.slice(0, verb.at).some((word) => word.text === '$');
    const isAside = isPricedFirst || (introduction && introduction.at < verb.at && words[verb.next]?.text === 'que');
    return isAside ? { kind: 'offer' } : { kind: 'request', verb };
}

/** "¿Algún serigrafista con tiempo?" asks without a verb. */
function verblessQuestion({ text, words, mentions }: Passage): Span | undefined {
    const name = mentions.slice(0, 2).find(({ at }) => isSome(words[at - 1]) && !wordBefore(words, { at: at - 1 }));
    if (name) return { at: name.at - 1, next: name.at };
    // "¿Tienen gabardina?", "urge gabardina"
    const first = mentions.find(namesGoods);
    if (!first || text.includes('$')) return undefined;
    const lead = leadUpTo(words, first.at);
    const isQuestion = isAsked(words, first) && opensQuestion(words[lead.at]);
    return isQuestion || (lead.next === lead.at + 1 && isWanting(words[lead.at])) ? lead : undefined;
}

/** A seller opens with the name of the goods, so a verb some lines below it says little. */
const isUnderHeadline = ({ words, mentionAt }: Passage, verb?: Span) =>
    Number(words[verb?.at ?? 0]?.line) > (namesGoods(mentionAt[0]) ? 1 : 3);

/** Whether a message offers or asks, if it says. */
export function statedKind(passage: Passage): StatedKind | undefined {
    const stated = kindByVerb(passage);
    const question = verblessQuestion(passage);
    if (question && question.at < (stated?.verb?.at ?? Infinity)) return { kind: 'request', verb: question };

    const hints = kindHints.findAll(passage.words);
    const asking = hints.reduce((sum, { value }) => sum + (value === 'request' ? 1 : -1), 0);
    const isPriced = passage.text.includes('$');
    if (stated?.kind === 'request') {
        const tolerated = isUnderHeadline(passage, stated.verb) ? 0 : DECISIVE_HINTS;
        return asking < -tolerated ? { kind: 'offer' } : stated;
    }
    return asking >= (stated || isPriced ? DECISIVE_HINTS : 1) ? { kind: 'request' } : stated;
}
