import { isWholeMachine } from '../catalog';
import { type Head, findHead } from '../search/headNoun';
import { type Mention, hasStrength, mayMean, namesGoods } from '../search/mentions';
import { namedPhrases } from '../search/phrases';
import type { Word } from '../search/words';
import { modelOf } from './codes';
import type { StatedKind } from './kind';
import { isName, likeliestName } from './likeliestName';
import { type Passage, oneOf, restAfter, withHead, withWords, within, wordBefore } from './passage';

/** The goods are named early. Further on come uses and terms. */
const MOST_MENTIONS = 24;
/** Services that are done to machines, or with hired ones. */
const FOR_MACHINES = ['mecanico', 'fletes-renta', 'calidad-capacitacion'];

const asides = namedPhrases({
    also: `también|tmb|tb|además vendo|vendemos|tengo|tenemos|manejo|manejamos|hay|remato|contamos|cuento, tengo|tenemos|vendo|manejamos también,
        pregunta|pregunte|pregunten por nuestr@|otr@, tengo|tenemos|hay otr@`,
});

const isCharge = oneOf('flete maniobras renta tarjeta tarjetas guia');
const leadsToTerm = oneOf('el la las del de con sin mas y o incluye');

/** "El flete va aparte" and "con tarjeta" name no goods. */
const isTermOfSale = (words: Word[], { at }: Mention) =>
    isCharge(words[at]) && leadsToTerm(wordBefore(words, { at })) && words[at - 2]?.text !== 'servicio';

function likeliestHead(passage: Passage, stated: Partial<StatedKind> = {}): Head | undefined {
    const { words, mentionAt } = passage;
    const mentions = passage.mentions
        .slice(0, MOST_MENTIONS)
        .filter((one, index) => index === 0 || !isTermOfSale(words, one));
    const usual = findHead(words, mentions);
    const likeliest = usual && likeliestName(passage, mentions, stated);
    if (!usual || !likeliest) return usual;
    const { name, head } = likeliest;
    if (name === usual.mention || name === mentions.find((one) => !one.link && isName(one))) return usual;

    // In "dry fit blanco, vendo la tela por kilo" the second name only repeats the first.
    const isRepeat =
        head.subcategory.category === usual.subcategory.category &&
        !namesGoods(name) &&
        !usual.isGeneral &&
        name.at > usual.mention.at;
    return isRepeat ? usual : { ...head, mention: mentionAt[head.mention.at] ?? head.mention };
}

/** A word that may name a service gives way to the make and model of a machine beside it: "ojal de bota Reece 101". */
function readHead(passage: Passage, stated?: StatedKind): Head | undefined {
    const { words, mentionAt } = passage;
    const head = likeliestHead(passage, stated);
    if (head?.subcategory.category !== 'services' || hasStrength(head.mention, 'nouns')) return head;
    const rest = restAfter(words, head.mention);
    const machines = within(mentionAt, rest).filter((one) => !one.link && mayMean(one, isWholeMachine));
    const brand = machines.find((one) => hasStrength(one, 'brands'));
    const isTool = FOR_MACHINES.includes(head.subcategory.slug) || words[(machines[0]?.at ?? 0) - 1]?.text === 'en';
    return (brand && !isTool && modelOf(passage, brand) ? findHead(words, machines) : undefined) ?? head;
}

/** In "Telas Lupita⏎Llegó lino" the first noun is the shop's, so the head moves to the clause that names the linen. */
function atItsName({ mentions }: Passage, head: Head): Head {
    const isOwn = (mention: Mention) => mayMean(mention, (subcategory) => subcategory === head.subcategory);
    const isNamedBeside = mentions.some(
        (mention) => mention.clause === head.mention.clause && isOwn(mention) && !hasStrength(mention, 'general'),
    );
    const name = mentions.find((mention) => mention.at > head.mention.at && isOwn(mention) && namesGoods(mention));
    return name && !isNamedBeside && hasStrength(head.mention, 'general') ? { ...head, mention: name } : head;
}

/** The passage with its goods, and without what it says of others: "También tengo una over en $8,000". */
export function readSubject(passage: Passage, stated?: StatedKind): Passage {
    const { words, mentions } = passage;
    const head = readHead(passage, stated);
    const clausesWithGoods = new Set(mentions.map(({ clause }) => clause));
    const asideStarts = new Map<number, number>();
    for (const { at } of asides.findAll(words).reverse()) {
        const word = words[at];
        if (word && head && at > head.mention.at && clausesWithGoods.has(word.clause))
            asideStarts.set(word.sentence, at);
    }

    const isKept = ({ sentence }: Word, index: number) => index < (asideStarts.get(sentence) ?? Infinity);
    const rest = asideStarts.size === 0 ? passage : withWords(passage, words.filter(isKept));
    const found = rest === passage ? head : readHead(rest, stated);
    return withHead(rest, found && atItsName(rest, found));
}
