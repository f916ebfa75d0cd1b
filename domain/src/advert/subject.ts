import { type Head, findHead } from '../search/headNoun';
import { type Mention, hasStrength, mayMean, namesGoods } from '../search/mentions';
import { namedPhrases } from '../search/phrases';
import type { Word } from '../search/words';
import type { StatedKind } from './kind';
import { isName, likeliestName } from './likeliestName';
import { type Passage, oneOf, withHead, withWords, wordBefore } from './passage';

/** The goods are named early. Further on come uses and terms. */
const MOST_MENTIONS = 24;

const asides = namedPhrases({
    also: `también|tmb|tb|además vendo|vendemos|tengo|tenemos|manejo|manejamos|hay|remato|contamos|cuento, tengo|tenemos|vendo|manejamos también,
        pregunta|pregunte|pregunten por nuestr@|otr@, tengo|tenemos|hay otr@`,
});

const isCharge = oneOf('flete maniobras renta tarjeta tarjetas guia');
const leadsToTerm = oneOf('el la las del de con sin mas y o incluye');

/** "El flete va aparte" and "con tarjeta" name no goods. */
const isTermOfSale = (words: Word[], { at }: Mention) =>
    isCharge(words[at]) && leadsToTerm(wordBefore(words, { at })) && words[at - 2]?.text !== 'servicio';

function readHead(passage: Passage, stated: Partial<StatedKind> = {}): Head | undefined {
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
