import { type Head, findHead } from '../search/headNoun';
import { type Mention, hasStrength, mayMean, namesGoods } from '../search/mentions';
import { namedPhrases } from '../search/phrases';
import type { Word } from '../search/words';
import type { StatedKind } from './kind';
import { type Passage, sameClause, withHead, withWords } from './passage';

/** The goods are named early. Further on come uses and terms. */
const MOST_MENTIONS = 24;

const asides = namedPhrases({
    also: `también|tmb|tb|además vendo|vendemos|tengo|tenemos|manejo|manejamos|hay|remato|contamos|cuento, tengo|tenemos|vendo|manejamos también,
        pregunta|pregunte|pregunten por nuestr@|otr@, tengo|tenemos|hay otr@`,
});

function readHead({ words, mentions }: Passage, { kind, verb }: Partial<StatedKind> = {}): Head | undefined {
    const headFrom = (start: number) =>
        findHead(words, mentions.filter(({ at }) => at >= start).slice(0, MOST_MENTIONS));
    const first = headFrom(0);
    const second = first && verb && first.mention.at < verb.at && headFrom(verb.next);
    if (!second) return first;

    // What comes before the verb may only introduce the writer: "Taller de costura vende overlock".
    const isOtherCategory = second.subcategory.category !== first.subcategory.category;
    const isWriter =
        first.subcategory.category === 'services'
            ? isOtherCategory || kind === 'request'
            : isOtherCategory &&
              (first.isGeneral || (kind === 'request' && second.subcategory.category === 'services'));
    const linesApart = Number(words[second.mention.at]?.line) - Number(words[verb.at]?.line);
    const isObject = sameClause(words, verb.at, second.mention.at) || (first.isGeneral && linesApart <= 1);
    return isWriter && isObject ? second : first;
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
