import { hasStrength, mayMean, namesGoods } from '../search/mentions';
import type { Word } from '../search/words';
import { colorNames } from './cues/colors';
import { conditionCues } from './cues/condition';
import { kindCues } from './cues/kind';
import * as money from './cues/money';
import { placeCues } from './cues/place';
import { plainWords, statementOpeners, subjectChanges } from './cues/plain';
import * as stock from './cues/stock';
import { measureNames } from './measures';
import {
    type Passage,
    type Span,
    holdsHead,
    isGarment,
    oneOf,
    restAfter,
    restatesGoods,
    sameClause,
    textOf,
    within,
    wordsOf,
} from './passage';

interface Table {
    startingAt(words: readonly Word[], at: number): Span | undefined;
}

const DESCRIPTIONS = [plainWords, measureNames, colorNames, conditionCues];
const TERMS = [statementOpeners, money.priceTerms, stock.cuesAfter];
const STATEMENTS = [
    subjectChanges,
    statementOpeners,
    conditionCues,
    placeCues,
    kindCues,
    money.cuesBefore,
    money.cuesAfter,
    money.priceTerms,
];
/** The cues of other money and other counts. */
const FOREIGN_CUES = ['other', 'extra', 'upkeep'];
/** In words: "por la mesa". */
const SUBJECT_REACH = 2;

const PAST_TENSE = /.(?:.[éó]|aban?|[aá]bamos|[^r]ían?|uerían?|íamos|aron|ieron)$/i;
const isIrregularPast = oneOf(
    'tuve tuvo tuvimos puse puso pusimos hice hizo hicimos estuvo estuve fueron trajo trajeron dio',
);
const isOfOthers = oneOf(
    `era eran fue dan venden piden tienen ponen manejan dejan pagan compran otros otras competencia normalmente ganar ganas
    vendes revender consigo conseguimos tomo tomamos recibo recibimos reparo reparamos arreglo nuevas nuevos iguales parecidas similares
    consigue consiguen encuentra encuentran andan`,
);
/** These tie the word after them to a number: "$500 de arreglo", "40 metros con fallas". */
const isPreposition = oneOf('de del por para con');
export const PARTICIPLE = /[ai]d[oa]s?$/;
/** In words. A number's own qualifiers are few, so a longer run of words is another statement. */
const LONGEST_QUALIFIER = 4;

const isArticle = oneOf('el la los las del');
const endsName = oneOf('y que q pero porque si le me te se');
const takesObject = oneOf('de del por');
const opensSubject = oneOf('por el la los las');

function afterLongest(tables: Table[], words: Word[], at: number): number {
    let next = at;
    for (const table of tables) next = Math.max(next, table.startingAt(words, at)?.next ?? at);
    return next;
}

const isOfCategory = ({ mentionAt, goods }: Passage, index: number) =>
    mayMean(mentionAt[index], ({ category }) => category === goods?.category);

/** Whether the word at an index names the advert's goods. The garments that a workshop sews are its own. */
export function namesOwnGoods(passage: Passage, index: number): boolean {
    const mention = passage.mentionAt[index];
    const isSewn =
        passage.goods?.category === 'services' && hasStrength(mention, 'broad') && isOfCategory(passage, index);
    return isSewn || (namesGoods(mention) && restatesGoods(passage, index));
}

const namesOtherGoods = (passage: Passage, index: number) =>
    namesGoods(passage.mentionAt[index]) && !namesOwnGoods(passage, index);

/** The index after the phrase at `at`, if it only describes the goods: a color, a size, a brand or a small word. */
function afterDescription(passage: Passage, at: number): number {
    const { words, mentionAt } = passage;
    const mention = isOfCategory(passage, at) && !namesOtherGoods(passage, at) ? mentionAt[at] : undefined;
    // Numbers, signs and the letters of a model or a size tell nothing by themselves.
    const isCode = words[at]?.type !== 'word' || words[at]?.text.length === 1;
    return Math.max(mention?.next ?? at, at + Number(isCode), afterLongest(DESCRIPTIONS, words, at));
}

/** The index after the phrase at `at`, if it speaks of the goods' own price or stock. */
function afterTerm({ words }: Passage, at: number): number {
    let next = afterLongest(TERMS, words, at);
    for (const table of [money.cuesBefore, stock.cuesBefore]) {
        const cue = table.startingAt(words, at);
        if (cue && !FOREIGN_CUES.includes(cue.value)) next = Math.max(next, cue.next);
    }
    return next;
}

/** Where a lead's last statement begins: at "la dejo" in "ya no cabe la dejo en", but not in "la mesa la dejo en". */
function statementStart(passage: Passage, lead: Span): number {
    const { words } = passage;
    let start = lead.at;
    for (let at = lead.at; at < lead.next; at++) {
        const isSubject = at === lead.at || (at - lead.at <= SUBJECT_REACH && opensSubject(words[lead.at]));
        if (isSubject && (namesOtherGoods(passage, at) || money.cuesBefore.startingAt(words, at)?.value === 'extra'))
            return lead.at;
        if (statementOpeners.startingAt(words, at)) start = at;
    }
    return start;
}

/** The goods' name runs on until a word that may bring in a verb: "recta Jack y pongo $1,500". */
function nameEnd(words: Word[], { at, next }: Span): number {
    const length = words.slice(at, next).findIndex(endsName);
    return length < 0 ? next : at + length;
}

/** Whether some words hold a verb in a past tense. */
export function tellsOfPast(passage: Passage, { at, next }: Span): boolean {
    for (let index = at; index < next; index++) {
        const written = textOf(passage, { at: index, next: index + 1 });
        if (!PAST_TENSE.test(written) && !isIrregularPast(passage.words[index])) continue;
        const isProperName = /^\p{Lu}\p{Ll}/u.test(written) && sameClause(passage.words, index - 1, index);
        if (!isProperName && !passage.mentionAt[index] && afterDescription(passage, index) === index) return true;
    }
    return false;
}

/** Whether some words name other goods, or from `verbAt` on tell of the past or of what other people do. */
export function speaksOfOthers(passage: Passage, { at, next }: Span, verbAt = at): boolean {
    for (let index = at; index < next; index++) {
        if (namesOtherGoods(passage, index) && !isGarment(passage.mentionAt[index])) return true;
        if (index >= verbAt && isOfOthers(passage.words[index])) return true;
    }
    return tellsOfPast(passage, { at: Math.max(at, verbAt), next });
}

/** Whether the words before an index are an article and an unknown noun: "el corte" in "el corte cuesta $10". */
export const followsOtherSubject = (passage: Passage, at: number) =>
    sameClause(passage.words, at - 2, at) &&
    isArticle(passage.words[at - 2]) &&
    afterDescription(passage, at - 1) === at - 1;

/** The commonest lead, which needs no table. */
const holdsOnlyName = (passage: Passage, { at, next }: Span) =>
    next <= at || (passage.mentionAt[at]?.next === next && namesOwnGoods(passage, at));

/** Whether every word that leads up to a number is known to leave it the goods' own. Their name may hold any word. */
export function isLeadUnderstood(passage: Passage, lead: Span): boolean {
    const { words, head, mentionAt } = passage;
    const last = lead.next > lead.at ? words[lead.next - 1]?.text : undefined;
    // Goods are sold "a", "en" or "por" a price, and never "con" it. "Cuento con" leads to a stock.
    if (last === 'con' && !stock.cuesBefore.startingAt(words, lead.next - 2)) return false;
    if (holdsOnlyName(passage, lead)) return true;
    const named = { at: head?.mention.next ?? 0, next: lead.next };
    // Goods that the vocabulary lacks are named first: "Texas a $85 el metro".
    const holdsName = head ? holdsHead(passage, lead) : lead.at === 0;
    // A second thing has its own "de": "recta con motor de $2,500".
    if (last === 'de' && within(mentionAt, holdsName ? named : lead).some(({ link }) => link)) return false;

    const unnamed = holdsName ? { at: nameEnd(words, named), next: lead.next } : lead;
    for (let at = statementStart(passage, unnamed); at < lead.next;) {
        // What comes with the goods is part of their name: "con mesa y motor".
        const extra = holdsName && mentionAt[at]?.link === 'extra' ? mentionAt[at] : undefined;
        const next = Math.max(extra?.next ?? at, afterDescription(passage, at), afterTerm(passage, at));
        if (next === at) return false;
        at = next;
    }
    return true;
}

/** Whether every word after a number is known, up to the end of its clause or the start of another statement. */
export function isRestUnderstood(passage: Passage, number: Pick<Span, 'next'>): boolean {
    const { words } = passage;
    const rest = restAfter(words, number);
    for (let at = rest.at; at < rest.next;) {
        if (words[at]?.type !== 'word') return true;
        const counting = stock.cuesBefore.startingAt(words, at);
        const isStatement =
            STATEMENTS.some((table) => table.startingAt(words, at)) || (counting && counting.value !== 'other');
        // The repair in "$500 de arreglo" starts no statement.
        if (isStatement && !takesObject(words[at - 1])) return true;
        const next = afterDescription(passage, at);
        if (next === at) {
            const isQualifier =
                wordsOf(passage, { at: Math.max(rest.at, at - 2), next: at }).some(isPreposition) ||
                PARTICIPLE.test(words[at]?.text ?? '');
            return !isQualifier && rest.next - at > LONGEST_QUALIFIER;
        }
        at = next;
    }
    return true;
}
