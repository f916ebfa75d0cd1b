import type { Cue } from '../cues/money';
import { type Passage, holdsHead, leadUpTo, oneOf, sameClause, wordBefore } from '../passage';
import { isLeadUnderstood, isRestUnderstood, namesOwnGoods } from '../understood';
import { type Amount, type Role, hasRole } from './amount';

/** What is known of an amount before its role is. */
interface Evidence extends Pick<Amount, 'at' | 'next' | 'lead' | 'per'> {
    /** The cues among the words that lead up to it, in order. */
    cues: Cue[];
    cueAfter?: Cue;
    isFirst: boolean;
}

const isPlus = oneOf('+ mas');
const isConjunction = oneOf('o y');

const isLabel = (cue?: Cue) => cue === 'retail' || cue === 'wholesale' || cue === 'secondary' || cue === 'limit';
const saysPrice = (cue?: Cue) => cue === 'price' || cue === 'selling' || cue === 'reduced';

/** The role that the cues give. The nearest one before the amount decides. */
function cuedRole({ goods }: Passage, { cues, cueAfter, per }: Evidence): Role | undefined {
    if (cues.length === 0 && !cueAfter) return undefined;
    // Repairs are not charged by the meter or the piece.
    const hasOwnUnit = per?.isLinked && per.measure?.unit !== undefined && per.measure.unit !== 'service';
    const ignored: Cue[] = ['none', 'costs'];
    if (hasOwnUnit || goods?.category === 'services') ignored.push('upkeep');
    // "A domicilio $400 el servicio"
    if (goods?.category === 'services' && per?.measure?.unit === 'service') ignored.push('extra');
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

export function roleOf(passage: Passage, evidence: Evidence): Role {
    const { words } = passage;
    const { at, next, lead, per, cues, cueAfter, isFirst } = evidence;
    const before = wordBefore(words, { at });
    // "Diseño + $50", but not "12 o más $28".
    if (isPlus(before) && sameClause(words, at - 2, at) && !isConjunction(words[at - 2])) return 'other';

    const role = cuedRole(passage, evidence) ?? 'plain';
    if (hasRole({ role }, 'other', 'unsure', 'limit')) return role;
    // A word right after a unit only describes it: "$46 por pantalón básico".
    const isClosed = cueAfter ?? (per?.isLinked && next > at + 2 && words[next]?.text !== 'de');
    if (!isClosed && !isRestUnderstood(passage, evidence)) return 'unsure';
    const isInBrackets = words[leadUpTo(words, at).at]?.gap.includes('(') && !per?.measure;
    // The first rate with a unit of its own may name the goods in any words: "Camisa manga larga $38 por pieza".
    const namesGoods = lead.at === 0 || holdsHead(passage, lead) || namesOwnGoods(passage, lead.at);
    const isRenamed = isFirst && namesGoods && (per?.isLinked || per?.measure?.size === 1);
    // The subject of "cuesta" may stand a clause earlier: "le falta el pedal, cuesta $300".
    const leads = cues.includes('costs') ? [lead, leadUpTo(words, at, 'sentence')] : [lead];
    if (!isRenamed && !leads.every((span) => isLeadUnderstood(passage, span))) {
        // "Con motor nuevo $6,900"
        if (!isFirst && words[lead.at]?.text === 'con') return 'secondary';
        return role === 'plain' && !isInBrackets && before?.text !== 'de' ? 'labelled' : 'unsure';
    }
    return isInBrackets && hasRole({ role }, 'stated', 'plain') ? 'secondary' : role;
}
