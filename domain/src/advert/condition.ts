import type { Head } from '../search/headNoun';
import { findColor } from '../listing/colors';
import type { Mention } from '../search/mentions';
import { conditionCues } from './cues/condition';
import { type Passage, type Span, isEmpty, leadUpTo, oneOf, restAfter, within } from './passage';
import { isWholeMachine } from './subject';
import type { AdvertProduct } from './types';

/** Words that may stand beside "nueva" in a clause without being what is new. */
const isNeutral =
    oneOf(`es son esta estan totalmente completamente 100 % todo toda todos todas estado condicion condiciones producto equipo
    maquina maquinas tela material mercancia articulo pieza piezas rollo rollos la el las los y pero se vende vendo entrega ambas dos muy ya
    de preferencia que sea este puede ser solo aunque original originales industrial electronica automatica computarizada vertical
    pulgadas estaciones colores completa completo tengo una uno`);
const mayFollow = oneOf(
    'y en con de sin a por pero para que $ marca modelo nunca solo lista listo original originales al muy',
);
const startsAnother = oneOf('con c incluye trae tiene regalo y su sus otra otro');

/** Whether some words bring in a thing other than the goods: "con motor", "agujas". */
function namesAnother({ words, mentionAt }: Passage, span: Span, head?: Head): boolean {
    const isAccessory = ({ senses }: Mention) =>
        senses.every(({ subcategory, strength }) => strength !== 'brands' && !isWholeMachine(subcategory)) &&
        senses.some(({ strength }) => strength === 'nouns' || strength === 'broad');
    const namesAccessory =
        isWholeMachine(head?.subcategory) &&
        within(mentionAt, span).some(
            (mention) =>
                isAccessory(mention) && mention.senses.some(({ subcategory }) => subcategory.category === 'machinery'),
        );
    return namesAccessory || words.slice(span.at, span.next).some(startsAnother);
}

/** Whether an adjective describes the goods themselves: "recta nueva", but not "con motor nuevo" or "nuevos colores". */
function describesGoods(passage: Passage, cue: Span, head?: Head): boolean {
    const { words, mentionAt } = passage;
    const lead = leadUpTo(words, cue.at);
    const before = words.slice(lead.at, lead.next);
    const holdsHead = ({ at, next }: Span) => head !== undefined && head.mention.at >= at && head.mention.at < next;
    if (head && holdsHead(lead)) {
        const last = words[cue.at - 1];
        if (/^(es|esta|y|totalmente|completamente)$/.test(last?.text ?? '')) return true;
        // On a machine, an unknown noun is likely a part: "pintura nueva".
        const followsUnknown =
            !mentionAt[cue.at - 1] &&
            cue.at > head.mention.next + 1 &&
            last?.type === 'word' &&
            last.text.length > 3 &&
            !isNeutral(last) &&
            !findColor(last.text);
        const isPartNew = followsUnknown && isWholeMachine(head.subcategory) && words[cue.at]?.text.startsWith('nuev');
        return !isPartNew && !namesAnother(passage, { at: head.mention.next, next: cue.at }, head);
    }
    // "Incluye agujas y bobinas, nuevas"
    const earlier = { at: leadUpTo(words, cue.at - 1).at, next: cue.at };
    if (
        isEmpty(lead) &&
        words[cue.at - 1]?.sentence === words[cue.at]?.sentence &&
        !holdsHead(earlier) &&
        namesAnother(passage, earlier, head)
    )
        return false;
    const restates = (index: number) =>
        mentionAt[index]?.senses.some(
            ({ subcategory, strength }) => subcategory === head?.subcategory || strength === 'brands',
        );
    if (!before.every((word, index) => isNeutral(word) || word.type === 'number' || restates(lead.at + index)))
        return false;
    const rest = restAfter(words, cue);
    const after = words[rest.at];
    return (
        isEmpty(rest) ||
        mayFollow(after) ||
        after?.type === 'number' ||
        (restates(rest.at) === true && isWholeMachine(head?.subcategory)) ||
        conditionCues.startingAt(words, rest.at) !== undefined
    );
}

/** New or used, where the words are about the goods and agree. */
export function statedCondition(passage: Passage, head?: Head): 'new' | 'used' | undefined {
    const said = new Set<string>();
    for (const cue of conditionCues.findAll(passage.words)) {
        const { value } = cue;
        if (value === 'ofUse') {
            const rest = restAfter(passage.words, cue);
            if ((isEmpty(rest) || mayFollow(passage.words[rest.at])) && describesGoods(passage, cue, head))
                said.add('used');
        } else if (value === 'new' || value === 'used') {
            if (describesGoods(passage, cue, head)) said.add(value);
        } else if (value === 'neverUsed') {
            const lead = leadUpTo(passage.words, cue.at);
            const isJoined = passage.words[cue.at - 1]?.text === 'y';
            if (!namesAnother(passage, { at: lead.at, next: lead.next - Number(isJoined) }, head)) said.add(value);
        } else {
            said.add(value);
        }
    }
    const isMachinery = head?.subcategory.category === 'machinery';
    const isNew = said.has('new') || said.has('neverUsed');
    const isUsed = said.has('used') || (said.has('worn') && isMachinery);
    if (said.has('either') || (isNew && isUsed)) return undefined;
    if (isNew || isUsed) return isNew ? 'new' : 'used';
    return isMachinery && (said.has('works') || said.has('boughtNew')) ? 'used' : undefined;
}

/** Only a machine on offer is asked about: cloth and trims are new unless the seller says otherwise. */
export function readCondition(
    passage: Passage,
    head: Head | undefined,
    isOffer: boolean,
): Pick<AdvertProduct, 'condition' | 'conditionQuestion'> {
    if (head?.subcategory.category === 'services') return { condition: 'na' };
    const condition = statedCondition(passage, head);
    if (condition || !isOffer || head?.subcategory.category !== 'machinery') return { condition };
    return { conditionQuestion: { choices: [{ condition: 'used' }, { condition: 'new' }] } };
}
