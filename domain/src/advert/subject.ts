import { type Subcategory, isMachinePart } from '../catalog';
import { type Head, findHead } from '../search/headNoun';
import { namedPhrases } from '../search/phrases';
import type { StatedKind } from './kind';
import { type Passage, withWords } from './passage';

/** The goods are named early. Further on come uses and terms. */
const MOST_MENTIONS = 24;

const asides = namedPhrases({
    also: `también|además vendo|vendemos|tengo|tenemos|manejo|manejamos|hay|remato|contamos|cuento, tengo|tenemos|vendo|manejamos también,
        pregunta|pregunte|pregunten por nuestr@|otr@, tengo|tenemos|hay otr@`,
});

export const isWholeMachine = (subcategory?: Subcategory) =>
    subcategory?.category === 'machinery' && !isMachinePart(subcategory) && subcategory.slug !== 'equipo-taller';

/** What an advert is about. */
export function readSubject({ words, mentions }: Passage, { kind, verb }: Partial<StatedKind> = {}): Head | undefined {
    const headFrom = (start: number) =>
        findHead(words, mentions.filter(({ at }) => at >= start).slice(0, MOST_MENTIONS));
    const first = headFrom(0);
    if (!first || !verb || first.mention.at >= verb.at) return first;

    // What comes before the verb may only introduce the writer: "Taller de costura vende overlock".
    const second = headFrom(verb.next);
    const isObject = second && (words[second.mention.at]?.line ?? 0) - (words[verb.next - 1]?.line ?? 0) <= 1;
    const isOtherCategory = second?.subcategory.category !== first.subcategory.category;
    const isIntroduction =
        first.subcategory.category === 'services'
            ? isOtherCategory || kind === 'request'
            : first.isGeneral && isOtherCategory;
    const isBeside = second && words[second.mention.at]?.clause === words[verb.next - 1]?.clause;
    return isObject && isIntroduction && (isBeside || first.isGeneral) ? second : first;
}

/** The passage without what it says of other goods: "También tengo una over en $8,000". */
export function withoutAsides(passage: Passage, head?: Head): Passage {
    const { words, mentions } = passage;
    const named = new Set(mentions.map(({ clause }) => clause));
    const starts = new Map<number, number>();
    for (const { at } of asides.findAll(words).reverse()) {
        const word = words[at];
        if (word && head && at > head.mention.at && named.has(word.clause)) starts.set(word.sentence, at);
    }
    if (starts.size === 0) return passage;
    return withWords(
        passage,
        words.filter(({ sentence }, index) => index < (starts.get(sentence) ?? Infinity)),
    );
}
