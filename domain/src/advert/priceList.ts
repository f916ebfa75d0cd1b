import { MEASURE_NAME } from './measures';
import { type Passage, type Span, slicePassage, words } from './passage';
import { scan } from './product';
import { type Subject, readSubject } from './subject';

export interface ListEntry extends Span {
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

/** The products of a message that prices two or more, each under its own name. */
export function readPriceList(passage: Passage, whole: Subject): PriceList | undefined {
    const { folded } = passage;
    const { mentions } = scan(passage, whole);
    if (!mentions[0] || mentions.length < 2) return undefined;

    const heading = { start: 0, end: firstStart(folded, mentions[0].start) };
    const entries: ListEntry[] = [];
    let start = heading.end;
    mentions.forEach((mention, index) => {
        const next = mentions[index + 1]?.start;
        const end =
            (next ?? folded.includes('\n', mention.end))
                ? entryEnd(folded, mention.end, next ?? folded.length)
                : folded.length;
        const part = slicePassage(passage, { start, end });
        const own = readSubject(whole.category === 'services' ? `servicio ${part.folded}` : part.folded);
        const isNamed = own.subcategory && !/^otr|^confeccion$/.test(own.subcategory.slug);
        const subject = isNamed ? own : whole;
        const { naming } = scan(part, subject);
        const previous = entries[entries.length - 1];
        if (previous && (!naming || TIER.test(part.folded))) {
            previous.end = end;
        } else {
            // "20 cm $3" under the heading "Cierres" is a zipper.
            const family =
                isNamed || (!previous && !heading.end)
                    ? ''
                    : scan(
                          slicePassage(passage, heading.end ? heading : { start: 0, end: mentions[0]?.start ?? 0 }),
                          whole,
                      ).naming;
            entries.push({
                start,
                end,
                subject,
                naming: `${heading.end ? family : family.split(' ')[0]} ${naming.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => (family ? letter.toLowerCase() : letter))}`.trim(),
            });
        }
        start = end;
    });
    return entries.length > 1 ? { entries, heading, footer: { start, end: folded.length } } : undefined;
}
