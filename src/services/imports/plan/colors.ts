import { ATTRIBUTES, attributeTextMax, joinColors, splitColors } from '@mercado-textil/domain';
import Big from 'big.js';
import { groupBy } from '../../groupBy';
import { type Product, isForSale } from '../rows/products';
import type { Catalogue } from './matching';
import { QUESTIONS, type RaisedQuestions } from './questions';
import { titleKey } from './titles';

const COLOR_TEXT_MAX = Math.min(
    ...ATTRIBUTES.flatMap((one) => (one.key === 'color' && one.type === 'text' ? attributeTextMax(one) : [])),
);

/** Everything but the color, and the code and stock that go with it. */
function keyIgnoringColor({ name, kind, description, condition, terms, details, variants }: Product): string {
    const { quantity, ...pricing } = terms;
    const { color, ...others } = details;
    return JSON.stringify([titleKey(name), kind, description, condition, pricing, others, variants]);
}

function combine(first: Product, rows: Product[]): Product | undefined {
    const stocked = rows.some(isForSale) ? rows.filter(isForSale) : rows;
    const colors = joinColors(splitColors(stocked.map(({ details }) => details.color?.cell).join()));
    if (colors.length > COLOR_TEXT_MAX) return undefined;
    const quantities = stocked.flatMap(({ terms }) => terms.quantity ?? []);
    const total = quantities.reduce((sum, quantity) => sum.plus(quantity), Big(0)).toNumber();
    return {
        ...first,
        title: first.name,
        sku: rows.every(({ sku }) => sku === first.sku) ? first.sku : undefined,
        available: stocked[0]?.available,
        terms: { ...first.terms, quantity: quantities.length === stocked.length ? total : undefined },
        details: { ...first.details, color: { label: first.details.color?.label ?? '', cell: colors } },
        combines: rows,
    };
}

/**
 * Makes one product of rows that differ only in color, if the seller wants that. What is already published keeps the
 * form that it has, or it would be published twice. Colors that share a code are one product to the seller too.
 */
export function combineColors(products: Product[], catalogue: Catalogue, questions: RaisedQuestions): Product[] {
    const colored = products.filter(({ details, problem, listingId }) => details.color && !problem && !listingId);
    const replaced = new Map<Product, Product[]>();
    const namesTaken = new Set<string>();

    for (const rows of groupBy(colored, keyIgnoringColor).values()) {
        const [first] = rows;
        if (!first || new Set(rows.map(({ details }) => titleKey(`${details.color?.cell}`))).size < rows.length)
            continue;
        if (rows.length === 1 && !catalogue.hasCombined(first)) continue;
        const combined = combine(first, rows);
        if (!combined || namesTaken.has(titleKey(first.name))) continue;
        const isPublishedApart = rows.some((row) => catalogue.byCode(row) ?? catalogue.byTitle(row)[0]);
        const isWanted = () =>
            rows.length > 1 &&
            (combined.sku ||
                (!isPublishedApart && questions.ask(QUESTIONS.mergeColors, first.name, rows.length) === 'merge'));
        if (!(catalogue.hasCombined(first) && !isPublishedApart) && !isWanted()) continue;
        namesTaken.add(titleKey(first.name));
        for (const row of rows) replaced.set(row, row === first ? [combined] : []);
    }
    return products.flatMap((product) => replaced.get(product) ?? product);
}
