import { isWholeMachine } from '../catalog';
import { hasStrength, mayMean } from '../search/mentions';
import { namedPhrases } from '../search/phrases';
import { measureNames } from './measures';
import { type Passage, type Span, oneOf, sameClause, textOf } from './passage';

const labels = namedPhrases({
    model: 'modelo, mod',
    partNumber: 'número|num|no|n de? parte, parte, código, clave, ref, referencia, p / n, n / p, np',
});

const isSpecification = oneOf(
    'hilos agujas aguja cabezas cabezales puntadas mil pesos v volts w hp disponibles colores',
);
const isPrefix = (text: string) =>
    text.length <= 3 && !/^(de|del|en|a|y|o|con|por|la|el|x|al|es|sin|pro|cie)$/.test(text);
const endsFit = oneOf('$ a en precio nuevo nueva nuevos nuevas original originales solo');
const LONGEST_CODE = 9;
const SHORTEST_PART_NUMBER = 6;

/** The letters and digits that are written together from an index on: "DDL-8700", "B1830-127-0A0". */
function codeAt({ words }: Passage, at: number): Span {
    let next = at + 1;
    while (next - at < LONGEST_CODE && words[next]?.type !== 'sign' && /^-?$/.test(words[next]?.gap ?? ' ')) next++;
    return { at, next };
}

function modelAt(passage: Passage, at: number): string | undefined {
    const { words } = passage;
    const first = words[at];
    if (!first || first.type === 'sign' || !sameClause(words, at, at - 1)) return undefined;
    let span = codeAt(passage, at);
    // "DDL 8700"
    if (span.next === at + 1 && isPrefix(first.text) && first.type === 'word' && sameClause(words, at + 1, at))
        span = { at, next: codeAt(passage, at + 1).next };
    const model = textOf(passage, span).toUpperCase();
    const isCounting =
        sameClause(words, span.next, at) &&
        (isSpecification(words[span.next]) || measureNames.startingAt(words, span.next));
    const isModel =
        /^[A-Z\d][A-Z\d -]*$/.test(model) &&
        /\d/.test(model) &&
        !/^(\d\d?|19[89]\d|20[0-3]\d|[124][124]0V?)$/.test(model);
    return isModel && !isCounting ? model : undefined;
}

/** The code after "modelo", or after the brand and its product line, as in "Singer Heavy Duty 4423". */
export function modelOf(passage: Passage, brand?: Span): string | undefined {
    const labelled = labels
        .findAll(passage.words)
        .filter(({ value }) => value === 'model')
        .slice(0, 2);
    if (!brand && labelled.length === 0) return undefined;
    const line = brand && passage.mentionAt[brand.next];
    const starts = [...labelled.map(({ next }) => next), ...(brand ? [brand.next] : []), ...(line ? [line.next] : [])];
    return starts.map((at) => modelAt(passage, at)).find(Boolean);
}

const codeFrom = (passage: Passage, at: number) =>
    textOf(passage, codeAt(passage, passage.words[at]?.text === '#' ? at + 1 : at)).toUpperCase();

/** A labelled code, or on a spare part a long code that is not the model of the machine that it fits. */
export function partNumberOf(passage: Passage, isPart: boolean): string | undefined {
    const { words, mentionAt } = passage;
    const label = labels
        .findAll(words)
        .find(({ value, next }) => value === 'partNumber' && /^[A-Z\d-]*\d[A-Z\d-]*$/.test(codeFrom(passage, next)));
    if (label || !isPart) return label && codeFrom(passage, label.next);
    for (let at = 0; at < words.length && !mentionAt[at]?.link; at = codeAt(passage, at).next) {
        const code = codeFrom(passage, at);
        const isMachineModel = mentionAt[at] ?? hasStrength(mentionAt[at - 1], 'brands');
        const isCode = /^[A-Z\d-]+$/.test(code) && code.replace(/\D/g, '').length >= SHORTEST_PART_NUMBER - 1;
        if (isCode && !isMachineModel && words[at - 1]?.text !== '$') return code;
    }
    return undefined;
}

/** The machines after "para" or "compatible con", as written. */
export function fitsOf(passage: Passage): string | undefined {
    const { words, mentions, mentionAt } = passage;
    const namesMachine = (index: number) => mayMean(mentionAt[index], isWholeMachine);
    const first = mentions.find(({ link, at }) => link === 'purpose' && namesMachine(at));
    if (!first) return undefined;
    let next = first.next;
    const continues = () =>
        sameClause(words, next, next - 1) ||
        (words[next]?.sentence === words[first.at]?.sentence && namesMachine(next));
    while (continues() && !endsFit(words[next]) && !labels.startingAt(words, next)) next++;
    return textOf(passage, { at: first.at, next });
}
