import {
    type AdvertProduct,
    DESCRIPTION_MAX,
    IMPORT_LIMITS,
    PRICE_BASIS_NAMES,
    cleanLine,
    readAdvert,
    readTitle,
} from '@mercado-textil/domain';
import { Failure } from '../../../failure';
import { mapPaced } from '../../pacing';
import type { Line, Table } from '../types';
import { type Exportable, exportLayout } from './exportLayout';
import { plainWords } from './labels';

/** The advert reader takes this much at once. */
const LONGEST_ADVERT = DESCRIPTION_MAX * 2;
const LONGEST_LINE = 500;
const MOST_PAUSES = 8;
const MOST_LINES = IMPORT_LIMITS.rows * 3;
const LONGEST_MESSAGE = IMPORT_LIMITS.rows * 200;

const PRICE = /\$ ?\d(?:[\d,.]*\d)?|\d[\d,.]{0,15} ?(?:pesos|mxn)\b/i;
const PAUSE = /\n|[,;.] /g;
const PER_UNIT = /^ ?(?:(?:\/|el |la |por |x )\p{L}+|c\/u)/iu;
/** A line that starts so gives another price of the product above it. */
const MORE_TERMS =
    /^(?:$|(?:precio|mayoreo|menudeo|medio mayoreo|desde|a partir|mas de|comprando|antes|ahora|solo)\b|(?:el |la |por )?(?:metro|kilo|rollo|pieza|docena|caja)s?(?: completo| de \d.*)?$)/;
const NOT_GOODS = /^(?:costo de |pedido |compra )?(?:envios?|fletes?|entregas?|minim[oa]|anticipo)\b/;
const LEAD_IN = /^(?:[^\p{L}\d#]+|\d{1,3}[.)-]+ |(?:vendo|tengo|tenemos|hay|remato) )+/iu;
const LEAD_OUT = /(?:[^\p{L}\d%")]| (?:a|en|de|por|solo|precio|menudeo)(?!\p{L})){1,80}$/iu;

/** A price that the reader would have asked about is kept as text, so that its row names the doubt. */
function withPriceDoubt({ priceQuestion: doubt, ...product }: AdvertProduct): Exportable {
    const basis = product.unitQuestion?.basis;
    if (basis) return { ...product, price: `$${product.price} ${PRICE_BASIS_NAMES[basis].es}` };
    if (!doubt) return product;
    if (doubt.reason === 'basis') return { ...product, price: `$${doubt.amount} ${PRICE_BASIS_NAMES[doubt.basis].es}` };
    const prices = doubt.choices.map(({ price }) => price).sort((a, b) => a - b);
    const choices = `¿${prices.map((price) => `$${price}`).join(' o ')}?`;
    return { ...product, price: doubt.reason === 'ambiguous' ? prices[0]?.toFixed(3) : choices };
}

interface Entry {
    line: number;
    text: string;
    /** The words before its price. A heading or a note has none. */
    name?: string;
    /** Later lines that belong to it. */
    more: string[];
}

/** Also counts the priced lines that follow no product, as they do where each product takes several lines. */
function entriesOf(lines: string[]): { entries: Entry[]; strays: number } {
    const entries: Entry[] = [];
    let strays = 0;
    lines.forEach((text, index) => {
        if (!text) return;
        const at = text.search(PRICE);
        const name = at < 0 ? '' : text.slice(0, at).replace(LEAD_IN, '').replace(LEAD_OUT, '');
        const above = entries.at(-1);
        if (at < 0 || NOT_GOODS.test(plainWords(name))) entries.push({ line: index + 1, text, more: [] });
        else if (!MORE_TERMS.test(plainWords(name))) entries.push({ line: index + 1, text, name, more: [] });
        else if (above?.name && above.more.length < 5) above.more.push(text);
        else strays++;
    });
    return { entries, strays };
}

/** The seller's own name for it is kept, and it is filed later, when its heading is known. */
function productsOnLine({ text, name, more }: Entry): Exportable[] {
    if (!name) return [{ title: text }];
    const { draft, products, priceQuestion, unitQuestion } = readAdvert([text, ...more].join('\n'));
    if (products && more.length === 0)
        return products.map((one) => ({ ...withPriceDoubt(one), description: undefined }));

    const [amount = ''] = PRICE.exec(text) ?? [];
    const after = text.slice(text.search(PRICE) + amount.length);
    const [perUnit = ''] = PER_UNIT.exec(after) ?? [];
    const remark = after.slice(perUnit.length).replace(/^[^\p{L}\d]+/u, '');
    // In an advert a lone amount may be something else. On a line of a list it is the price, unless it is "desde".
    const isLone =
        priceQuestion?.reason === 'several' && priceQuestion.choices.length === 1 && !/(?:desde|hasta)$/i.test(name);
    const { category, subcategory, ...read } = withPriceDoubt({
        ...draft,
        unitQuestion,
        priceQuestion: isLone ? undefined : priceQuestion,
    });
    const isRange = /^ ?(?:-|a|o) ?\$?\d/.test(after);
    // The reader gives few terms for goods that it does not know.
    const price =
        read.price === undefined || (perUnit && !read.unit && !priceQuestion) ? `${amount}${perUnit}` : read.price;
    return [
        {
            ...read,
            // "300 m de mezclilla" starts with its stock.
            title: draft.quantity && /^\d/.test(name) ? (draft.title ?? name) : name,
            price: isRange || (read.price === undefined && PRICE.test(after)) ? `${amount}${after}` : price,
            // A price in the description would outlive the next change of price.
            description: /\p{L}{4}/u.test(remark) && !/\$|\biva\b/i.test(remark) ? remark : undefined,
        },
    ];
}

/** "Gabardina negra 60". Whether that last number is a price is left for the seller to say. */
function tableOfBareNumbers(lines: string[]): Table[] {
    const rows = lines.flatMap((text, index): Line[] => {
        const [, name, amount] = /^(.*\p{L}.*) (\d[\d,.]*)$/u.exec(text) ?? [];
        const cells = name && amount ? [name.replace(LEAD_IN, '').replace(LEAD_OUT, ''), amount] : [text, null];
        return text ? [{ line: index + 1, cells }] : [];
    });
    const columns = [
        { label: '', role: 'name' as const },
        { label: '', role: null },
    ];
    const numbered = rows.filter(({ cells }) => cells[1] !== null).length;
    return numbered >= 2 && numbered >= rows.length / 2 ? [{ sheet: '', columns, preamble: [], rows }] : [];
}

/** Where to cut a text that is too long for one reading: past its middle, between a price and the next product's name. */
function cutIn(text: string): number {
    const half = LONGEST_ADVERT / 2;
    const from = half + Math.max(0, text.slice(half).search(PRICE));
    const pauses = [...text.slice(from).matchAll(PAUSE)].map(({ 0: pause, index }) => from + index + pause.length);
    const beforeName = pauses.slice(0, MOST_PAUSES).find((at) => {
        const [name = ''] = text.slice(at).split(/[$\n]|[,;.] /, 1);
        return !MORE_TERMS.test(plainWords(name)) && readTitle(name).category;
    });
    return beforeName ?? pauses[0] ?? Math.max(half, text.lastIndexOf(' '));
}

function readableParts(text: string): string[] {
    const parts: string[] = [];
    let at = 0;
    while (text.length - at > LONGEST_ADVERT)
        parts.push(text.slice(at, (at += cutIn(text.slice(at, at + LONGEST_ADVERT)))));
    return [...parts, text.slice(at)];
}

/** Products that take several lines or share one. Where several paragraphs have a price, each is read by itself. */
async function productsInProse(text: string): Promise<Exportable[]> {
    const paragraphs = text.split(/\n{2,}/);
    const isOneEach = paragraphs.filter((paragraph) => PRICE.test(paragraph)).length > 1;
    const parts = (isOneEach ? paragraphs : [text]).flatMap(readableParts).filter((part) => /\d/.test(part));
    const read = await mapPaced(parts, (part) => {
        const { draft, products, ...questions } = readAdvert(part);
        return products ?? (draft.price !== undefined || questions.priceQuestion ? [{ ...draft, ...questions }] : []);
    });
    return read.flat().map(withPriceDoubt);
}

/** A message that names products and prices in words, as a table in our own layout. */
export async function tableFromMessage(text: string): Promise<Table[]> {
    const written = text.split(/\r\n?|\n/, MOST_LINES + 1);
    if (written.length > MOST_LINES || text.length > LONGEST_MESSAGE) throw new Failure('list_too_long');
    const lines = written.map((line) => cleanLine(line.replace(/[*_]/g, '')));
    const hasShortLines = lines.every((line) => line.length <= LONGEST_LINE);
    if (hasShortLines && !lines.some((line) => PRICE.test(line))) return tableOfBareNumbers(lines);

    const { entries, strays } = entriesOf(hasShortLines ? lines : []);
    const named = entries.filter(({ name }) => name).length;
    if (named > IMPORT_LIMITS.rows) throw new Failure('list_too_long');
    const isLineByLine = named >= 2 && strays === 0;
    const products = isLineByLine
        ? await mapPaced(entries, (entry) => productsOnLine(entry).map((product) => ({ line: entry.line, product })))
        : (await productsInProse(lines.join('\n'))).map((product, index) => [{ line: index + 1, product }]);

    const { columns, cellsOf } = exportLayout('es');
    const rows = products.flat().map(({ line, product }) => ({ line, cells: cellsOf(product) }));
    return rows.length > 0 ? [{ sheet: '', columns, preamble: [], rows }] : [];
}
