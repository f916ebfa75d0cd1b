import { MEASURE_NAME } from './measures';
import { type Passage, type Span, slicePassage, words } from './passage';
import { scan } from './product';
import { type Subject, isExact, namesGoods, readSubject } from './subject';

interface ListEntry extends Span {
    subject: Subject;
    naming: string;
}

export interface PriceList {
    entries: ListEntry[];
    /** What stands before the first product and after the last, and holds for all. */
    heading: Span;
    footer: Span;
}

/** Words that begin another price for the same goods. */
const TIER = words`^\W*(?:(?:o|y|precio|de|del|a|al|el|la|en|por|x|si|solo) )*(?:mayoreo|menudeo|medio mayoreo|publico|contado|credito|efectivo|tarjeta|con|sin|mas de|desde|partir|arriba|comprando|llevando|llevas|oferta|ahora|hasta|\$
    |(?:\d[\d,]* (?:a \d[\d,]* )?)?(?:metros?|mts?|m|kilos?|kg|rollos?|piezas?|pzas?|docenas?|cientos?|millar|gruesas?|cajas?|paquetes?|lote|todo|todas)(?! de [a-z]))(?![a-z])`;
const LONGEST_VARIANT = 3;
const ENTRY_BREAK = words`[;|/](?!u\b| ?${MEASURE_NAME})|[,.] | y (?!medio)| - `;

/** Where the entry whose price ends at `from` ends, given that the next price starts at `next`. */
function entryEnd(folded: string, from: number, next: number): number {
    const between = folded.slice(from, next);
    const end = [between.indexOf('\n\n'), between.indexOf('\n'), between.search(ENTRY_BREAK)].find((at) => at >= 0);
    const per = words`^(?: pesos)?(?: c/u| ?(?:el |la |x |por |/)?${MEASURE_NAME})?`.exec(between);
    return from + (end ?? per?.[0].length ?? 0);
}

/** Where the first entry begins: at the last line, up to its price, that names goods. */
function firstStart(folded: string, priceAt: number): number {
    const breaks = [...folded.slice(0, priceAt).matchAll(/\n|:(?= [a-z])/g)]
        .map(({ index }) => index + 1)
        .slice(-4)
        .reverse();
    return (
        breaks.find(
            (at) =>
                !TIER.test(folded.slice(at, priceAt + 1)) &&
                (at === breaks[0] || readSubject(folded.slice(at, priceAt)).subcategory),
        ) ?? 0
    );
}

/** One line of a list. It is named by its own goods, or as a variant of the list's: "20 cm $3" under "Cierres". */
function entryAt(passage: Passage, span: Span, whole: Subject, family: string): ListEntry | undefined {
    const part = slicePassage(passage, span);
    const own = readSubject(whole.category === 'services' ? `servicio ${part.folded}` : part.folded);
    const isNamed = own.subcategory && isExact(own.subcategory);
    const subject = isNamed ? own : whole;
    const { naming } = scan(part, subject);
    if (!naming || TIER.test(part.folded)) return undefined;
    if (isNamed) return { ...span, subject, naming };
    const isSetApart = /\d/.test(naming) || /^[\n|]/.test(part.folded) || passage.folded[span.start - 1] === '\n';
    const isVariant = isSetApart && naming.split(' ').length <= LONGEST_VARIANT;
    const variant = naming.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());
    return isVariant ? { ...span, subject, naming: `${family} ${variant}` } : undefined;
}

/** The products of a message that prices two or more, each under its own name. */
export function readPriceList(passage: Passage, whole: Subject): PriceList | undefined {
    const { folded } = passage;
    const { mentions, naming } = scan(passage, whole);
    if (!mentions[0] || mentions.length < 2) return undefined;

    const heading = { start: 0, end: firstStart(folded, mentions[0].start) };
    const isHeaded = namesGoods(folded.slice(0, heading.end));
    const family = (isHeaded ? naming : naming.split(' ')[0]) ?? '';
    const entries: ListEntry[] = [];
    let start = heading.end;
    mentions.forEach((mention, index) => {
        const next = mentions[index + 1]?.start;
        const endsMessage = next === undefined && !folded.includes('\n', mention.end);
        const span = { start, end: endsMessage ? folded.length : entryEnd(folded, mention.end, next ?? folded.length) };
        const entry = entryAt(passage, span, whole, family);
        const previous = entries[entries.length - 1];
        if (entry) entries.push(entry);
        else if (previous) previous.end = span.end;
        else entries.push({ ...span, subject: whole, naming });
        start = span.end;
    });
    return entries.length > 1 ? { entries, heading, footer: { start, end: folded.length } } : undefined;
}
