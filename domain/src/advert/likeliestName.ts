import { PRICE_PLACES } from '../amounts';
import { isMachinePart, isWholeMachine } from '../catalog';
import { CATEGORIES, type Category } from '../listing/terms';
import { type Head, findHead } from '../search/headNoun';
import { type Mention, hasStrength, mayMean, namesGoods } from '../search/mentions';
import { FILLER_WORDS } from '../search/wordLists';
import type { Word } from '../search/words';
import { categoryCues } from './cues/category';
import { kindCues } from './cues/kind';
import { findFigures, readingsOf } from './figures';
import type { StatedKind } from './kind';
import {
    type Passage,
    type Span,
    isEmpty,
    isGarment,
    leadUpTo,
    oneOf,
    restAfter,
    sameClause,
    sameSentence,
    textOf,
    within,
    wordAfter,
    wordBefore,
    wordsOf,
} from './passage';

/** What each sign adds to a name's claim to be the goods. The weights were fitted to model-labelled adverts. */
const CLAIMS = {
    /** The first name that no other sign speaks against. */
    first: 1.3,
    objectOfVerb: 3.7,
    introduced: 1.9,
    opensSentence: 2.2,
    specified: 1.2,
    /** It has only one meaning: "overlock", but not "cinta". */
    sure: 0.8,
    /** A garment, in an advert that never speaks of sewing it. */
    unsewn: -1.7,
    /** The poster says that they do it: "sublimamos". */
    ownWork: 1.6,
    /** For each word of the advert that is typical of the name's category. */
    perCategoryCue: 1.5,
    /** For each other name, brand or feature of its subcategory. */
    perEcho: 1.3,
    /** It gives only a category: "tela", "máquina". */
    vague: -1.3,
    accessory: -1.4,
    inPassing: -2,
    /** A machine among amounts that are all too small for one, or a service among those of a machine. */
    mispriced: -2,
    /** A capital within a sentence marks a shop's name: "acá El Rasero Loco". */
    inProperName: -1,
    /** A buyer's own trade: "soy sastre", "tengo un taller de bordado". */
    buyersTrade: -1.4,
    /** It has "mi" or "nuestro" in a request, so the buyer has it already. */
    buyersOwn: -1.3,
    /** It comes before the verb that offers or asks, as a story does. */
    beforeVerb: -0.6,
    afterOf: -1,
    perEarlierName: -0.8,
    perEarlierLine: -1.3,
};
type Sign = keyof typeof CLAIMS;
const SIGNS = Object.keys(CLAIMS) as Sign[];

/** In words: "vendo una bonita over", "over de 5 hilos". */
const NEAR = 4;
const CHEAPEST_MACHINE = 1000;
/** The goods are named early, and priced soon after. */
const MOST_WORDS = 200;
const MOST_CUES = 4;
const MOST_ECHOES = 2;
/** People and places of the trade, which a story or a greeting names: "mi papá fue sastre", "hola, serigrafistas". */
const SCENERY = /^(?:taller|ropa|sastre|costurera|mecanico|tecnico|patron)(?:e?s)?$/;
/** Weavers say "tejemos" of the cloth that they sell. */
const OWN_WORK = /[ai]mos$/;
const TRADER = /(?:ista|ero|ador|adora)(?:e?s)?$/;

const isMine = oneOf('mi mis nuestro nuestra nuestros nuestras');
const tellsOfSelf = oneOf('soy somos tengo tenemos hago hacemos fabrico fabricamos dedico dedicamos');
const isGone = oneOf('vendida vendido vendidas vendidos agotada agotado');
const isArticle = oneOf('un una la mi');
const isOf = oneOf('de del');
const opensExtras = oneOf('con c sin incluye trae regalo y o +');
const isLinkWord = oneOf('para pa con sin por');

export const isName = (mention: Mention) =>
    hasStrength(mention, 'nouns', 'broad', 'general') ||
    (hasStrength(mention, 'brands') && mayMean(mention, isWholeMachine));

const isMachine = ({ senses }: Mention) => senses.every(({ subcategory }) => isWholeMachine(subcategory));
const isService = ({ senses }: Mention) => senses.every(({ subcategory }) => subcategory.category === 'services');

/** Whether a name is the object of a verb, or is the verb itself, as in "quién borda". */
function isObject({ words, mentionAt }: Passage, name: Mention, verb?: Span): boolean {
    if (!verb || verb.at > name.at || name.at - verb.next > NEAR) return false;
    const between = { at: verb.next, next: name.at };
    if (isEmpty(between)) return true;
    const isParted =
        within(mentionAt, between).some(isName) || words.slice(between.at, between.next).slice(-2).some(isLinkWord);
    return sameClause(words, between.at, name.at) && !isParted;
}

/** Whether a brand, a feature or a size follows a name. */
function isSpecified({ words, mentionAt }: Passage, name: Mention): boolean {
    const sequel = { at: name.next, next: Math.min(restAfter(words, name).next, name.next + NEAR) };
    const hasSize = words.slice(sequel.at, sequel.next).find(({ type }) => type !== 'word')?.type === 'number';
    return hasSize || within(mentionAt, sequel).some((other) => hasStrength(other, 'brands', 'hints'));
}

/** "Con mesa" and "recta y over" add to other goods, where "me quedé con la gabardina" has none to add to. */
function isAccessory({ words, mentionAt }: Passage, name: Mention, first?: Mention): boolean {
    const { at, link } = name;
    // "Recta Juki, tiene motor nuevo"
    if (first && isMachine(first) && name.senses.every(({ subcategory }) => isMachinePart(subcategory))) return true;
    if (!link) return false;
    // With no goods named yet, "ideal para emprender plancha de calor" has run on into their name.
    if (link === 'purpose')
        return first !== undefined || FILLER_WORDS.has(words[at - 1]?.text ?? '') || isLinkWord(words[at - 1]);
    const lead = leadUpTo(words, at);
    const near = { at: Math.max(lead.at, at - NEAR), next: at };
    return (near.at === lead.at && opensExtras(words[lead.at])) || within(mentionAt, near).length > 0;
}

function isScenery({ words }: Passage, name: Mention): boolean {
    const text = name.next === name.at + 1 ? (words[name.at]?.text ?? '') : '';
    return SCENERY.test(text) || (isService(name) && TRADER.test(text));
}

/** The readers whom a flyer addresses: "Modistas, ya llegó". */
function isAudience({ words }: Passage, name: Mention): boolean {
    return isService(name) && /(?:istas|er[oa]s|ador[ae]s|sastres|icos|talleres)$/.test(words[name.at]?.text ?? '');
}

/** "No compre ojaladora", "recta vendida" */
function isDenied({ words }: Passage, { at, next }: Mention): boolean {
    const lead = leadUpTo(words, at);
    return (words[lead.at]?.text === 'no' && at - lead.at <= NEAR + 2) || isGone(wordAfter(words, { next }));
}

/** "¿Se le rompe el hilo?" */
const isInQuestion = ({ text, words }: Passage, name: Mention) =>
    /^ ?\?/.test(text.slice(words[restAfter(words, name).next - 1]?.end, words[restAfter(words, name).next]?.start));

/** The sums of money, whatever they are for. */
const signedAmounts = (words: Word[]) =>
    findFigures({ words })
        .filter(({ hasCurrency }) => hasCurrency)
        .map((figure) => Math.max(...readingsOf(figure, PRICE_PLACES)));

/** How many different words point to each category. */
function countCategoryCues(words: Word[]): (category: Category) => number {
    const cues = new Map(categoryCues.findAll(words).map((cue) => [words[cue.next - 1]?.stem, cue.values]));
    const all = [...cues.values()].flat();
    return (category) => Math.min(MOST_CUES, all.filter((one) => one === category).length);
}

function countEchoes(mentions: Mention[], name: Mention, { subcategory }: Head): number {
    const echoes = mentions.filter((other) => other !== name && mayMean(other, (one) => one === subcategory));
    return Math.min(MOST_ECHOES, echoes.length);
}

/** What the goods are if a name is theirs. The words after it may narrow it. */
const headAt = (words: Word[], mentions: Mention[], name: Mention) =>
    findHead(words, [{ ...name, link: undefined }, ...mentions.filter(({ at }) => at > name.at)]);

/** The name with the best claim to be the goods. It is usually the first, but a greeting or a story may come before it. */
export function likeliestName(
    passage: Passage,
    mentions: Mention[],
    { kind, verb }: Partial<StatedKind>,
): { name: Mention; head: Head } | undefined {
    const { words } = passage;
    const names = mentions.filter(isName);
    if (names.length < 2) return undefined;
    const told = words.slice(0, MOST_WORDS);
    const isRequest = kind === 'request';
    const cuesOf = countCategoryCues(told);
    const isWork = cuesOf('services') > 0 && CATEGORIES.every((other) => cuesOf(other) <= cuesOf('services'));
    const verbs = kindCues
        .findAll(told)
        .filter(({ value }) => (isRequest ? value === 'request' : value === 'offer' || value === 'introduction'));
    const speaksOfSewing = mentions.some((one) => mayMean(one, ({ slug }) => slug === 'confeccion'));
    const prices = names.some((name) => isMachine(name) || isService(name)) ? signedAmounts(told) : [];
    const isCheap = prices.length > 0 && prices.every((price) => price < CHEAPEST_MACHINE);
    const isDear = prices.length > 0 && prices.every((price) => price >= CHEAPEST_MACHINE);
    const candidates = names.flatMap((name) => {
        const head = headAt(words, mentions, name);
        return head ? [{ name, head }] : [];
    });

    let first: Mention | undefined;
    const claims = candidates.map(({ name, head }, index) => {
        const objectOfVerb = isObject(passage, name, verb);
        const isAnnounced = verbs.some((one) => isObject(passage, name, one));
        const opensSentence = !sameSentence(words, name.at - 1, name.at) || Boolean(words[name.at]?.gap.includes(':'));
        const isWanted = isWork || (isRequest && isAnnounced);
        const isScene = isGarment(name) || (!opensSentence && isScenery(passage, name));
        const audience = !isAnnounced && isAudience(passage, name);
        const inPassing =
            (isScene && !isWanted) ||
            (!isAnnounced && isDenied(passage, name)) ||
            (!isRequest && isInQuestion(passage, name));
        const accessory = !isAnnounced && isAccessory(passage, name, first);
        if (!inPassing && !accessory && !audience) first ??= name;
        const signs: Record<Sign, boolean | number> = {
            first: name === first,
            objectOfVerb,
            // A workshop lists the machines that it has.
            introduced: isAnnounced && !objectOfVerb && (isService(name) || !isWork),
            opensSentence,
            specified: !isService(name) && isSpecified(passage, name),
            perCategoryCue: cuesOf(head.subcategory.category),
            perEcho: countEchoes(mentions, name, head),
            vague: head.isGeneral,
            accessory,
            inPassing,
            mispriced: isCheap ? isMachine(name) : isDear && !isWork && !isRequest && isService(name),
            inProperName: !opensSentence && /^\p{Lu}\p{Ll}/u.test(textOf(passage, name)) && namesGoods(name),
            buyersTrade: isRequest && !isAnnounced && wordsOf(passage, leadUpTo(words, name.at)).some(tellsOfSelf),
            buyersOwn: isRequest && isMine(wordBefore(words, name)),
            beforeVerb: name.at < (verb?.at ?? 0),
            afterOf: !isAnnounced && isOf(words[name.at - (isArticle(wordBefore(words, name)) ? 2 : 1)]),
            unsewn: isGarment(name) && !speaksOfSewing,
            ownWork: !isRequest && isService(name) && OWN_WORK.test(words[name.at]?.text ?? ''),
            perEarlierName: Math.sqrt(index),
            sure: hasStrength(name, 'nouns'),
            perEarlierLine: Math.sqrt(Math.max(0, Number(words[name.at]?.line) - 1)),
        };
        return SIGNS.reduce((sum, sign) => sum + CLAIMS[sign] * Number(signs[sign]), 0);
    });
    return candidates[claims.indexOf(Math.max(...claims))];
}
