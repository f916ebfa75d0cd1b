import { namesGoods } from '../../search/mentions';
import { colorNames } from '../cues/colors';
import { type Cue, cuesBefore, isFiller } from '../cues/money';
import { measureNames } from '../measures';
import {
    type Passage,
    type Span,
    holdsHead,
    leadUpTo,
    oneOf,
    restatesGoods,
    sameClause,
    wordAfter,
    wordBefore,
    wordsOf,
} from '../passage';
import { type Amount, type PricedBy, type Role, hasRole } from './amount';
import { isConditionWord } from './unsigned';

/** What is known of an amount before its role is. */
interface Evidence extends Pick<Amount, 'at' | 'next' | 'lead' | 'per'> {
    /** The cues among the words that lead up to it, in order. */
    cues: Cue[];
    /** Whether the last of them stands right before it. */
    isCueAdjacent: boolean;
    cueAfter?: Cue;
    /** The unit that follows it. */
    perAfter?: PricedBy;
    isFirst: boolean;
}

const isVariant = oneOf(
    'liso lisa estampado estampada color colores tonos chico mediano grande ancho talla cada c las los',
);
/** A clause with one of these tells of something that happened or is needed, and seldom gives the price. */
const isNarrative = oneOf('le les me nos tiene trae necesita ocupa requiere falta faltan hay si');
const isPlus = oneOf('+ mas');
const isConjunction = oneOf('o y');

const isLabel = (cue?: Cue) => cue === 'retail' || cue === 'wholesale' || cue === 'secondary' || cue === 'limit';
const saysPrice = (cue?: Cue) => cue === 'price' || cue === 'selling' || cue === 'reduced';

/** The role that the cues give. The nearest one before the amount decides. */
function cuedRole({ goods }: Passage, { cues, cueAfter, per }: Evidence): Role | undefined {
    // Repairs are not charged by the meter or the piece.
    const hasOwnUnit = per?.isLinked && per.measure?.unit !== undefined && per.measure.unit !== 'service';
    const ignored: Cue[] = ['none', 'costs'];

    if (hasOwnUnit || goods?.category === 'services') ignored.push('upkeep');
    const telling = cues.filter((cue) => !ignored.includes(cue));
    const nearest = telling[telling.length - 1];

    if (cueAfter === 'other') return 'other';
    if (nearest === 'upkeep') return 'unsure';
    if (nearest === 'setUp') return 'secondary';
    // "Envíos a todo México $85 el metro" may be the price, or the freight.
    if (nearest === 'extra' && hasOwnUnit) return 'unsure';
    // "Nueva cuesta más de $6,000" is other money, until a word such as "ahora" returns to the goods.
    if (!saysPrice(nearest) && (telling.includes('other') || telling.includes('extra'))) return 'other';
    const label = [nearest, telling.find((cue) => cue === 'retail' || cue === 'wholesale'), cueAfter].find(isLabel);
    if (label) return label;
    if (nearest === 'reduced') return nearest;
    return nearest || cueAfter === 'price' || cues.includes('costs') ? 'stated' : undefined;
}

/** Whether some words only tell which of the goods, or how many: "negro", "10 rollos", "la nueva". */
function describesGoods(passage: Passage, lead: Span): boolean {
    const { words } = passage;
    const leading = wordsOf(passage, lead);
    const opening = lead.at + leading.findIndex((word) => !isFiller(word));
    const word = opening < lead.at ? undefined : words[opening];
    if (word?.type !== 'word' || isVariant(word) || isConditionWord(word) || colorNames.startingAt(words, opening))
        return true;
    if (restatesGoods(passage, opening) || measureNames.startingAt(words, opening)) return true;
    const holdsCount = leading.some(
        ({ type }, index) => type === 'number' && measureNames.startingAt(words, lead.at + index + 1)?.value.unit,
    );
    return holdsCount || [lead.at, opening].some((index) => cuesBefore.startingAt(words, index));
}

/** The role that the other words before an amount give. */
function uncuedRole(passage: Passage, { lead, next, perAfter, cueAfter }: Evidence): Role {
    const leading = wordsOf(passage, lead);
    // "Motor nuevo de $2,500"
    const isCost =
        leading.length > 1 && leading[leading.length - 1]?.text === 'de' && leading[leading.length - 2]?.text !== 'es';
    // "$100 de gasolina"
    const isForOther =
        !cueAfter &&
        wordAfter(passage.words, { next })?.text === 'de' &&
        !describesGoods(passage, { at: next + 1, next: next + 2 });
    if ((isCost || isForOther) && !perAfter) return 'unsure';
    if (holdsHead(passage, lead)) return 'plain';
    if (!perAfter && leading.some(isNarrative)) return 'unsure';
    if (describesGoods(passage, lead)) return 'plain';
    const opening = lead.at + leading.findIndex((word) => !isFiller(word));
    return perAfter?.isLinked && !namesGoods(passage.mentionAt[opening]) ? 'plain' : 'labelled';
}

export function roleOf(passage: Passage, evidence: Evidence): Role {
    const { words } = passage;
    const { at, lead, per, cues, cueAfter, isCueAdjacent, isFirst } = evidence;
    const before = wordBefore(words, { at });
    // "Diseño + $50", but not "12 o más $28".
    if (isPlus(before) && sameClause(words, at - 2, at) && !isConjunction(words[at - 2])) return 'other';

    const [cued, uncued] = [cuedRole(passage, evidence), uncuedRole(passage, evidence)];
    // In "la mesa cuesta $800" and "pago en dos partes de $2,000", the verb is about something else.
    const isVerbLoose = cues.every((cue) => cue === 'costs') || (!isCueAdjacent && before?.text === 'de');
    const isMiscued =
        (cued === 'stated' || cued === 'reduced') && uncued !== 'plain' && cueAfter !== 'price' && isVerbLoose;
    const role = cued && !isMiscued ? cued : uncued;

    const isInBrackets = words[leadUpTo(words, at).at]?.gap.includes('(') && !per?.measure;
    const isUpgrade = role === 'labelled' && !isFirst && words[lead.at]?.text === 'con';
    return isUpgrade || (isInBrackets && hasRole({ role }, 'stated', 'plain', 'labelled')) ? 'secondary' : role;
}
