import {
    CATEGORIES,
    CATEGORY_NAMES,
    type Category,
    SUBCATEGORIES,
    type Subcategory,
    TITLE_LENGTH,
    type TitleReading,
    findSubcategory,
    isCatchAll,
    isMachinePart,
    readTitle,
    subcategoriesOf,
} from '@mercado-textil/domain';
import { LRUCache } from 'lru-cache';
import { groupBy } from '../../groupBy';
import { mapPaced } from '../../pacing';
import { readWidth } from '../rows/amounts';
import type { Product } from '../rows/products';
import { plainWords } from '../tables/labels';
import { QUESTIONS, type RaisedQuestions } from './questions';

const LONGEST_HINT = 120;
const MOST_HINTS = 8;
const NARROWEST_CLOTH = 0.7;
/** In a list of other goods, the few rows that sound like the trade's do so by chance. */
const OFF_TRADE = { fewestRows: 8, share: 0.4 };
const MAIN_CATEGORY_SHARE = 0.7;

export type Filing = Omit<TitleReading, 'category' | 'subcategory'> & { subcategory?: Subcategory };

const CATEGORY_BY_NAME = new Map(
    CATEGORIES.flatMap((category) => {
        const { short, full } = CATEGORY_NAMES[category];
        return [category, short.es, short.en, full.es, full.en].map((name) => [plainWords(name), category] as const);
    }),
);
const SUBCATEGORIES_BY_NAME = groupBy(
    SUBCATEGORIES.flatMap((subcategory) =>
        [...new Set([subcategory.slug, ...Object.values(subcategory.name)].map(plainWords))].map((name) => ({
            name,
            subcategory,
        })),
    ),
    ({ name }) => name,
);

const subcategoryIn = (category?: Category, slug = '') =>
    category && (findSubcategory(category, slug) ?? subcategoriesOf(category).find((one) => isCatchAll(one.slug)));

const namedCategory = ({ hints }: Product) =>
    hints.categories.map((name) => CATEGORY_BY_NAME.get(plainWords(name))).find(Boolean);

/** The seller's own choice: a correction, or cells that hold both of our names, as an export's do. */
export function statedSubcategory(product: Product): Subcategory | undefined {
    const { correction, hints } = product;
    if (correction.category) return subcategoryIn(correction.category, correction.subcategory);
    const category = namedCategory(product);
    return hints.categories
        .flatMap((name) => SUBCATEGORIES_BY_NAME.get(plainWords(name)) ?? [])
        .find(({ subcategory }) => subcategory.category === category)?.subcategory;
}

/** It has a composition or a fabric's width, or its description begins by calling it a fabric. */
const isCloth = ({ details, description = '' }: Product) =>
    Boolean(
        details.composition ??
        (details.width && (readWidth(details.width.cell, details.width.label) ?? 0) >= NARROWEST_CLOTH),
    ) || /\btela\b/i.test(description.slice(0, LONGEST_HINT));

/** A shop's sections name uses as often as goods, and "Deportivos" would make a workshop of a fabric. */
const namesServices = (hint: string) => /\b(?:servicios?|maquilas?|services?)\b/.test(plainWords(hint));

/** Thousands of rows share a few sections. */
const sectionReadings = new LRUCache<string, TitleReading>({ max: 500, memoMethod: (section) => readTitle(section) });

const MATERIAL =
    /^(?:poliester|nylon|nailon|algodon|lino|seda|rayon|viscosa|acrilico|lana|piel|sat[ei]n|organza|terciopelo|yute|l[iy]cra)\b/;

/** "Nylon #3" is a fabric by itself and a zipper under "Cierres". A "Gancho" under "Refacciones" is no coat hanger. */
function readUnder(name: string, section: string, own: TitleReading): TitleReading {
    const isMaterial = own.category === 'fabrics' && MATERIAL.test(plainWords(name));
    if (!isMaterial && own.category !== 'trims') return readTitle(name, section);
    const { category, subcategory: slug = '' } = sectionReadings.memo(section);
    const sectionLeads = isMaterial ? category === 'trims' : category === 'machinery' && isMachinePart({ slug });
    return sectionLeads
        ? { ...readTitle(`${section} ${name}`), category, subcategory: slug }
        : readTitle(name, section);
}

function fileByWords(product: Product): Filing {
    const { title, hints } = product;
    const name = title.slice(0, TITLE_LENGTH.max * 2);
    const own = readTitle(name);
    const named = namedCategory(product);
    const sections = [
        ...hints.categories.toReversed().flatMap((cell) => cell.split(/[,>]/, MOST_HINTS)),
        hints.heading,
        hints.table,
    ];

    function fits({ category }: TitleReading, hint: string): boolean {
        if (category === 'services' && own.category !== 'services') return named === 'services' || namesServices(hint);
        return category !== undefined && (own.category !== undefined || !isCloth(product) || category === 'fabrics');
    }

    let reading = own;
    for (const hint of sections.slice(-MOST_HINTS * 2).map((section) => section.slice(0, LONGEST_HINT))) {
        if (!sectionReadings.memo(hint).category) continue;
        const hinted = readUnder(name, hint, own);
        if (!fits(hinted, hint)) continue;
        reading = hinted;
        break;
    }
    if (reading.category === 'services' && product.details.composition) reading = {};
    if (reading.category === 'machinery' && product.description) {
        const described = `${name}, ${product.description.slice(0, LONGEST_HINT)}`;
        reading = { ...reading, condition: reading.condition ?? readTitle(described).condition };
    }
    const category = reading.category ?? named ?? (isCloth(product) ? 'fabrics' : undefined);
    return { ...reading, subcategory: statedSubcategory(product) ?? subcategoryIn(category, reading.subcategory) };
}

/** Files the rows that will become new listings. `matched` is how many others name listings that the seller has. */
export async function fileProducts(
    products: Product[],
    matched: number,
    questions: RaisedQuestions,
): Promise<Map<Product, Filing>> {
    const filings = new Map(await mapPaced(products, (product) => [product, fileByWords(product)] as const));
    const filed = [...filings.values()].flatMap(({ subcategory }) => subcategory ?? []);
    const total = products.length + matched;
    const isOffTrade = total >= OFF_TRADE.fewestRows && filed.length + matched < total * OFF_TRADE.share;
    const isOfFabrics =
        filed.length > 0 &&
        filed.filter(({ category }) => category === 'fabrics').length >= filed.length * MAIN_CATEGORY_SHARE;

    for (const [product, filing] of filings) {
        // Trade names such as "Bahía" say nothing, but among fabrics, what sells by the meter is one.
        const isFabric = isOfFabrics && product.terms.unit === 'meter';
        if (statedSubcategory(product) || (filing.subcategory && (!isOffTrade || isFabric))) continue;
        const [category, slug] = isFabric
            ? ['fabrics']
            : (questions.ask(QUESTIONS.category, product.title) ?? '').split('/');
        if (filing.subcategory?.category === category && !slug) continue;
        filings.set(product, {
            subcategory: subcategoryIn(
                CATEGORIES.find((one) => one === category),
                slug,
            ),
        });
    }
    return filings;
}
