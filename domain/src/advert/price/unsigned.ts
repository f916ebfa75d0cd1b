import { hasStrength } from '../../search/mentions';
import { type Cue, cuesAfter, cuesBefore, isFiller } from '../cues/money';
import type { Figure } from '../figures';
import { MEASURES, measureNames } from '../measures';
import { type Passage, leadUpTo, oneOf, within, wordAfter, wordBefore, wordsOf } from '../passage';
import { type Amount, type PricedBy, hasRole } from './amount';
import { isEquipment } from './unit';

/** A number with no "$" or "pesos", and what stands around it. */
interface Unsigned {
    passage: Passage;
    figure: Figure;
    value: number;
    /** The cue right before it. */
    cue?: Cue;
    per?: PricedBy;
    previous?: Amount;
    /** Its sentence corrects what was said before. */
    isCorrection: boolean;
}

const CHEAPEST_MACHINE = 500;
const SMALLEST_ROUND_SUM = 1000;

export const isUnitName = oneOf('metro kilo pieza rollo');
const isConditionWord = oneOf('usada usado nueva nuevo seminueva funcionando uso');
const leadsToCount = oneOf('minimo minima min moq tenemos hay quedan llegaron');
const isHowSold = oneOf('suelto suelta cortado cortada lineal cerrado cerrada completo completa con precio cada');
const isCopula = oneOf('son serian yo');
const isHowCut = oneOf('cortada suelta metreada');
const isCosting = oneOf('cuesta cuestan vale valen costo');
const isPreposition = oneOf('a en');
const isConjunction = oneOf('y o a con sin ya solo');
const followsMoney = oneOf('y o a con sin ya solo de hoy hasta para por si pero nada nomas porque esta este');
const isSpecification = oneOf(
    'del calibre cal numero num no talla modelo mod ancho rinde año serie linea tex desde de',
);
/** These take a count as their object, so a price after them needs its "a" or "en". */
const takesCount = oneOf('doy damos dando dejo dejamos dejando remato rematando rematamos remate');

const hasCentavos = ({ amount }: Figure) => /\.\d0$/.test(amount);
const isYear = (value: number) => value >= 1980 && value <= 2035;
const before = ({ passage, figure }: Unsigned) => wordBefore(passage.words, figure);
const cueAfter = ({ passage, figure }: Unsigned) => cuesAfter.startingAt(passage.words, figure.next)?.value;
const endsClause = (number: Unsigned) =>
    !wordAfter(number.passage.words, number.figure) || cueAfter(number) !== undefined;
const isMachineSized = ({ passage, value }: Unsigned) => isEquipment(passage.goods) && value >= CHEAPEST_MACHINE;

/** "3.50 pza" and "a 85 metro" are prices, where "300 metros" is a count. */
function isRate(number: Unsigned): boolean {
    const { passage, figure, value, cue } = number;
    const unit = passage.words[figure.next];
    const isExact = hasCentavos(figure) && !unit?.text.endsWith('s');
    if (isExact && figure.measure?.unit && (figure.measure.unit === 'piece' || (value > 10 && !before(number))))
        return true;
    return value !== 1 && isUnitName(unit) && (cue !== undefined || isPreposition(before(number)));
}

/** A number much like the price before it: "68 el metro, de 100 en adelante a 63". */
function isNextTier(number: Unsigned): boolean {
    const {
        passage: { words },
        figure,
        value,
        previous,
    } = number;
    if (!previous || (isYear(value) && value !== 2000) || Math.abs(value / previous.value - 1) >= 0.4) return false;
    // A price for a few customers, like a mistaken one, calls for another.
    const isAwaited = number.isCorrection || (hasRole(previous, 'wholesale', 'likely') && value > previous.value);
    if (isAwaited && endsClause(number) && !isSpecified(number)) return true;
    if (!before(number)) return ['limit', 'wholesale'].includes(cuesBefore.startingAt(words, figure.next)?.value ?? '');
    const isIntroduced = words[figure.at]?.gap.includes(':')
        ? words[figure.at - 2]?.type === 'number'
        : isPreposition(before(number)) && words[figure.at - 2]?.type !== 'number';
    return isIntroduced && !wordAfter(words, figure);
}

/** "El metro a 72" and "millar 160", but not the length in "cono 5000". */
function followsUnit(number: Unsigned): boolean {
    const { passage, figure } = number;
    if (!endsClause(number)) return false;
    const lead = wordsOf(passage, leadUpTo(passage.words, figure.at)).filter(
        (word) => !isFiller(word) && !isHowSold(word),
    );
    const named = measureNames.startingAt(lead, 0);
    if (!named?.value.unit || lead[0]?.text.endsWith('s')) return false;
    // "Rollo de 50 metros a 135"
    const hasContent = named.value.isContainer && lead[named.next]?.type === 'number';
    const end = hasContent ? (measureNames.startingAt(lead, named.next + 1)?.next ?? named.next + 1) : named.next;
    if (end < lead.length) return false;
    return !named.value.isContainer || /^(a|en|rollo)$/.test(before(number)?.text ?? '');
}

/** "A 66" on a line of its own. */
function fillsLine({ passage: { words }, figure: { at, next }, value }: Unsigned): boolean {
    const line = words[at]?.line;
    const isAlone = words[at - 1]?.line === line && words[at - 2]?.line !== line && words[next]?.line !== line;
    return isAlone && words[at - 1]?.text === 'a' && value !== 110 && value !== 220;
}

/** "Juki 8700" and "calibre 120" */
function isSpecified(number: Unsigned): boolean {
    const {
        passage: { mentionAt },
        figure,
    } = number;
    const isModel =
        mentionAt[figure.at] !== undefined ||
        (before(number) !== undefined && hasStrength(mentionAt[figure.at - 1], 'brands'));
    return isSpecification(before(number)) || (isModel && !isPreposition(before(number)));
}

/** A large number in an advert for a machine: "en 6500", "usada 8500", "12 mil", or "3,800" on its own line. */
function isMachinePrice(number: Unsigned): boolean {
    const { passage, figure, value } = number;
    if (!isMachineSized(number) || isYear(value)) return false;
    const isScaled = /mil|k/.test(figure.amount);
    const isWrittenAsMoney = isScaled || figure.amount.includes(',');
    if (isPreposition(before(number)))
        return (
            endsClause(number) ||
            isWrittenAsMoney ||
            (value % 100 === 0 && isPreposition(passage.words[figure.next]) && before(number)?.text === 'en')
        );
    const saysPrice = wordsOf(passage, leadUpTo(passage.words, figure.at)).some(({ text }) => text === 'precio');
    if (before(number))
        return (
            endsClause(number) &&
            (isScaled ||
                saysPrice ||
                isConditionWord(before(number)) ||
                ((isWrittenAsMoney || value % 50 === 0) && isCopula(before(number))))
        );
    return endsClause(number)
        ? isWrittenAsMoney || value % 50 === 0
        : (isWrittenAsMoney || value % 100 === 0) && followsMoney(passage.words[figure.next]);
}

/** "Así como está 9500": a round number that counts nothing, away from the machine's name and model. */
function isRoundSum(number: Unsigned): boolean {
    const { passage, figure, value } = number;
    if (!isMachineSized(number) || value % 100 !== 0 || value < SMALLEST_ROUND_SUM || isYear(value)) return false;
    // "7500 ya lo menos 7000"
    if (number.previous?.next === figure.at) return false;
    const lead = leadUpTo(passage.words, figure.at);
    const mayBeModel =
        within(passage.mentionAt, lead).length > 0 || !/^.{2,}[aeiouns]$/.test(before(number)?.text ?? '');
    return (
        !mayBeModel &&
        (endsClause(number) ||
            isConjunction(passage.words[figure.next]) ||
            passage.words[figure.next + 1]?.text === 'ella')
    );
}

/** Whether a number with no "$" or "pesos" is money. That takes words which say so. */
export function isUnsignedMoney(number: Unsigned): boolean {
    const { passage, figure, value, cue, per } = number;
    if (figure.measure && figure.measure !== MEASURES.several) return isRate(number);
    if (leadsToCount(before(number))) return false;
    // "Si llevas la pieza de 45"
    if (isUnitName(passage.words[figure.at - 2]) && before(number)?.text === 'de' && cue !== 'price' && !per)
        return false;
    if (isNextTier(number)) return true;
    if (cue && ['price', 'retail', 'wholesale', 'reduced'].includes(cue) && !takesCount(before(number))) {
        const afterStroke = figure.next + Number(passage.words[figure.next]?.text === '/');
        const leadsToAnother = cuesBefore.startingAt(passage.words, afterStroke) !== undefined;
        return per !== undefined || endsClause(number) || isMachineSized(number) || leadsToAnother;
    }
    if (followsUnit(number) || fillsLine(number)) return true;
    if (isSpecified(number)) return false;
    if (isCosting(before(number)) && endsClause(number)) return true;
    // "Cortada 68"
    if (isHowCut(before(number)) && passage.goods?.category === 'fabrics' && endsClause(number)) return true;
    if (per?.isLinked && per.measure !== MEASURES.several && per.measure !== MEASURES.other) return true;
    if (per?.isLinked && per.measure === MEASURES.several && !before(number)) return value >= CHEAPEST_MACHINE;
    if (cueAfter(number) === 'retail' && !before(number)) return true;
    if (cueAfter(number) === 'price') return !isYear(value) || isPreposition(before(number));
    if (
        cue &&
        isPreposition(before(number)) &&
        (endsClause(number) ||
            value >= CHEAPEST_MACHINE ||
            (hasCentavos(figure) && isConjunction(passage.words[figure.next])))
    )
        return !isYear(value) || cue === 'selling';
    return isMachinePrice(number) || isRoundSum(number);
}
