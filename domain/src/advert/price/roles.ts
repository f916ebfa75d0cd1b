import { isWholeMachine } from '../../catalog';
import type { Found } from '../../search/phrases';
import type { Word } from '../../search/words';
import { type Cue, isFiller } from '../cues/money';
import { MEASURES, unitFields } from '../measures';
import { type Passage, holdsHead, leadUpTo, oneOf, restAfter, sameClause, wordBefore, wordsOf } from '../passage';
import {
    PARTICIPLE,
    followsOtherSubject,
    isLeadUnderstood,
    isRestUnderstood,
    namesOwnGoods,
    speaksOfOthers,
    tellsOfPast,
} from '../understood';
import { type Amount, type PricedBy, type Role, hasRole } from './amount';
import { isEquipment } from './unit';

/** What is known of an amount before its role is. */
interface Evidence extends Pick<Amount, 'at' | 'next' | 'lead' | 'per'> {
    /** The cues among the words that lead up to it, in order. */
    cues: Cue[];
    /** The cue that only small words part from it. */
    adjacent?: Found<Cue>;
    cueAfter?: Cue;
    /** No amount before it may be the price. */
    isFirst: boolean;
}

/** In words. */
const NEAR = 3;
const SHORT_LEAD = 6;
const LONGEST_STATEMENT = 10;

const opensSubject = oneOf('por de del');
const ENDS_IN_PRONOUN = /(?:[aei]r|ndo|se|te)l[ao]s?$/;
const opensNoun = oneOf('el la los las un una mi su');
const isJob = oneOf('servicio visita revision diagnostico afinacion ajuste curso viaje muestra');
const addressesClient = oneOf('te tu tus su sus');
const isPronoun = oneOf('la lo las los');
const isIt = oneOf('ella ellas');
const isQualifier = oneOf('de del por para a al en encima arriba abajo');
const isPlus = oneOf('+ mas');
const isConjunction = oneOf('o y');

const isLabel = (cue?: Cue) => cue === 'retail' || cue === 'wholesale' || cue === 'secondary' || cue === 'limit';
const saysPrice = (cue?: Cue) => cue === 'price' || cue === 'selling' || cue === 'reduced' || cue === 'corrected';

/** The role that the cues give. The nearest one before the amount decides. */
function cuedRole({ words, goods }: Passage, { lead, cues, cueAfter, per, isFirst }: Evidence): Role | undefined {
    if (words[lead.at]?.text === 'lista' && lead.next === lead.at + 1) return 'secondary';
    // Shops and schools call their price an investment.
    if (words[lead.at]?.text === 'inversion' && lead.next === lead.at + 1) return isFirst ? 'plain' : 'secondary';
    if (cues.length === 0 && !cueAfter) return undefined;
    // Repairs are not charged by the meter or the piece.
    const hasOwnUnit = per?.isLinked && per.measure?.unit !== undefined && per.measure.unit !== 'service';
    const ignored: Cue[] = ['none', 'costs'];
    if (hasOwnUnit || goods?.category === 'services') ignored.push('upkeep');
    // "A domicilio $400 el servicio"
    if (goods?.category === 'services' && (per?.measure?.unit === 'service' || (isFirst && isJob(words[lead.at]))))
        ignored.push('extra');
    const telling = cues.filter((cue) => !ignored.includes(cue));
    const nearest = telling[telling.length - 1];

    if (cueAfter === 'other') return 'other';
    if (nearest === 'upkeep') return 'unsure';
    // "En la mercería valen $4"
    if (!nearest && cues.includes('costs') && words[lead.at]?.text === 'en') return 'unsure';
    if (nearest === 'setUp') return 'secondary';
    // "Envíos a todo México $85 el metro" may be the price, or the freight.
    if (nearest === 'extra' && hasOwnUnit) return 'unsure';
    // "Nueva cuesta más de $6,000" is other money, until a word such as "ahora" returns to the goods.
    if (!saysPrice(nearest) && (telling.includes('other') || telling.includes('extra'))) return 'other';
    const label = [nearest, telling.find((cue) => cue === 'retail' || cue === 'wholesale'), cueAfter].find(isLabel);
    if (label) return label;
    // "Con tarjeta queda en $26,900"
    if (!isFirst && nearest === 'selling' && telling.includes('secondary')) return 'secondary';
    if (nearest === 'reduced' || nearest === 'corrected' || (nearest === 'price' && telling.includes('reduced')))
        return 'reduced';
    return nearest || cueAfter === 'price' || cues.includes('costs') ? 'stated' : undefined;
}

/** Whether an amount buys what such goods are sold by. */
function hasUnitOfGoods({ goods }: Passage, per?: PricedBy): boolean {
    if (!per || !goods) return false;
    if (goods.category === 'fabrics' && goods.slug !== 'piel')
        return ['meter', 'kilo'].includes(per.measure?.unit ?? '');
    if (isEquipment(goods)) return (per.measure ?? MEASURES.piece) === MEASURES.piece;
    return !per.measure || (unitFields(per.measure) !== undefined && per.measure !== MEASURES.lot);
}

/** Whether an amount among unknown words has a sign of being the price, and none of being other money. */
function isLikely(passage: Passage, { at, next, lead, per, cues, adjacent, cueAfter, isFirst }: Evidence): boolean {
    const { words } = passage;
    // "El envío a Monterrey queda en $1,200" goes on about the shipping, where "ahora" or "pido" would leave it.
    const isOwnVerb = adjacent?.value === 'price' || adjacent?.value === 'reduced';
    if (
        !isOwnVerb &&
        !(isFirst && passage.goods?.category === 'services' && isJob(words[lead.at])) &&
        lead.next - lead.at <= LONGEST_STATEMENT &&
        cues.some((cue) => cue === 'other' || cue === 'extra')
    )
        return false;
    const verbAt = adjacent?.at ?? at - Number(isFiller(words[at - 1]));
    // A short lead is one statement. In a long one, the statement starts a few words back, or right after a number.
    let start = verbAt - lead.at <= SHORT_LEAD ? lead.at : verbAt - NEAR;
    if (words[verbAt - 1]?.type === 'number' && start > lead.at) start = verbAt;
    // A workshop's first rate names what it works on and with: "escudo a dos tintas $18 por prenda".
    const isRate =
        isFirst &&
        passage.goods?.category === 'services' &&
        (hasUnitOfGoods(passage, per) ||
            (words[at - 1]?.text === 'por' && wordsOf(passage, lead).some(addressesClient)) ||
            namesOwnGoods(passage, lead.at + Number(words[lead.at]?.text === 'por')) ||
            isJob(words[lead.at + Number(opensNoun(words[lead.at]))]));
    if (isRate) return !tellsOfPast(passage, lead);
    if (speaksOfOthers(passage, { at: start, next: at }, adjacent?.at) || followsOtherSubject(passage, verbAt))
        return false;
    const isForIt = words[next]?.text === 'por' && isIt(words[next + 1]);
    if (hasUnitOfGoods(passage, per) || cueAfter === 'price' || isForIt) return true;
    // "Precio expo $46,500"
    if (words[at - 2]?.text === 'precio') return true;
    // "Por la base pido $900" prices the base.
    if (adjacent)
        return (
            (saysPrice(adjacent.value) || words[adjacent.at]?.text === 'costo') &&
            !(start === lead.at && opensSubject(words[start]))
        );
    // The goods are the verb's subject or object: "la cortadora sale en $7,800", "la suelto en", "llévensela en".
    const isOfGoods =
        namesOwnGoods(passage, verbAt - 2) ||
        isPronoun(words[verbAt - 2]) ||
        (isPronoun(words[verbAt - 3]) && /(?:ndo|[aei]r)$/.test(words[verbAt - 1]?.text ?? '')) ||
        ENDS_IN_PRONOUN.test(words[verbAt - 1]?.text ?? '');
    // An advert for a machine has few other amounts after "en", but "empeñada en" and "la mudanza sale en" lead to some.
    const isOfMachine =
        isWholeMachine(passage.goods) && !opensNoun(words[lead.at]) && !PARTICIPLE.test(words[verbAt - 1]?.text ?? '');
    return words[verbAt]?.text === 'en' && verbAt > lead.at && (isOfGoods || isOfMachine);
}

/** "$500 de arreglo" and "$2,000 encima" are other money, where "$2,800 para completar la renta" only gives a reason. */
function qualifiesAmount(words: Word[], next: number): boolean {
    const isReason = words[next]?.text === 'para' && /[aei]r$/.test(words[next + 1]?.text ?? '');
    return isQualifier(words[next]) && !isReason;
}

export function roleOf(passage: Passage, evidence: Evidence): Role {
    const { words } = passage;
    const { at, next, lead, per, cues, adjacent, cueAfter, isFirst } = evidence;
    const before = wordBefore(words, { at });
    // "Diseño + $50", but not "12 o más $28".
    if (isPlus(before) && sameClause(words, at - 2, at) && !isConjunction(words[at - 2])) return 'other';

    const role = cuedRole(passage, evidence) ?? 'plain';
    if (role === 'other' || role === 'unsure' || role === 'limit') return role;
    // A word right after a unit only describes it: "$46 por pantalón básico".
    const hasUnitAfter = (per?.isLinked || hasUnitOfGoods(passage, per)) && next > at + 2;
    const isClosed = cueAfter ?? ((hasUnitAfter && words[next]?.text !== 'de') || words[next]?.gap.includes(':'));
    if (!isClosed && !isRestUnderstood(passage, evidence)) {
        // An amount that opens a line is seldom an aside.
        const opensLine =
            isFirst &&
            at > 0 &&
            words[at - 1]?.line !== words[at]?.line &&
            !PARTICIPLE.test(words[next]?.text ?? '') &&
            !speaksOfOthers(passage, restAfter(words, evidence));
        return !qualifiesAmount(words, next) && (opensLine || (adjacent && isLikely(passage, evidence)))
            ? 'likely'
            : 'unsure';
    }
    const isInBrackets = words[leadUpTo(words, at).at]?.gap.includes('(') && !per?.measure;
    // The first rate with a unit of its own may name the goods in any words: "Camisa manga larga $38 por pieza".
    const isFirstRate = isFirst && (per?.isLinked || per?.measure?.size === 1);
    const isRenamed = isFirstRate && (lead.at === 0 || holdsHead(passage, lead) || namesOwnGoods(passage, lead.at));
    // The subject of "cuesta" may stand a clause earlier: "le falta el pedal, cuesta $300".
    const leads = cues.includes('costs') ? [lead, leadUpTo(words, at, 'sentence')] : [lead];
    if (!isRenamed && !leads.every((span) => isLeadUnderstood(passage, span))) {
        // "Con motor nuevo $6,900"
        if (!isFirst && words[lead.at]?.text === 'con') return 'secondary';
        if (!isInBrackets && isLikely(passage, evidence))
            return hasRole({ role }, 'wholesale', 'secondary') ? role : 'likely';
        return role === 'plain' && !isInBrackets && before?.text !== 'de' ? 'labelled' : 'unsure';
    }
    return isInBrackets && hasRole({ role }, 'stated', 'plain') ? 'secondary' : role;
}
