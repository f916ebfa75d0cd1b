import { isWholeMachine } from '../catalog';
import { DESCRIPTION_MAX, type Kind } from '../listing/terms';
import { findHead } from '../search/headNoun';
import { mayMean, namesGoods } from '../search/mentions';
import { cutText } from '../text';
import { statedCondition } from './condition';
import { priceTerms } from './cues/money';
import { measureNames } from './measures';
import { type Passage, leadUpTo, restAfter, sameClause, textOf, withHead, withWords, within } from './passage';
import { type Amount, hasRole } from './price/amount';
import { plusVatOf } from './price/readPrice';
import { readProduct } from './product';
import type { AdvertProduct } from './types';

/** This many priced things are a list, whatever they are. */
const SURELY_A_LIST = 4;

const isService = (goods?: { category: string }) => goods?.category === 'services';

/** Where the product that an amount prices is named, if it is not that of the amount before. */
function startOfProduct(passage: Passage, amount: Amount, mostLines: number, previous?: Amount): number | undefined {
    const { words, mentionAt, head, goods } = passage;
    if (previous && amount.role === 'wholesale') return undefined;
    const from = previous?.next ?? 0;
    const line = Number(words[amount.at]?.line);

    const names = within(mentionAt, { at: from, next: amount.at }).filter((mention) => {
        const { at, link } = mention;
        // "Si quiere molde, son $600" is an extra.
        const opensClause = (at - from <= 2 || !sameClause(words, at - 3, at)) && words[at - 2]?.text !== 'si';
        const startsEntry = opensClause && line - Number(words[at]?.line) <= mostLines && (!link || link === 'another');
        if (previous && !startsEntry) return false;
        const isProduct = namesGoods(mention) && mayMean(mention, (one) => isService(one) === isService(goods));
        return isProduct && !measureNames.startingAt(words, at)?.value.isContainer;
    });
    const above = !previous && head && !head.isGeneral && names.includes(head.mention) ? head.mention : undefined;
    const name = names.find(({ at }) => words[at]?.line === line) ?? above ?? names[names.length - 1];
    return name && Math.max(leadUpTo(words, name.at).at, from);
}

/** Whether several priced things are one product with its extras or its other units. */
function isOneProduct(entries: Passage[], amounts: Amount[]): boolean {
    if (entries.length >= SURELY_A_LIST) return false;
    const [first, ...others] = entries;
    const linesOf = (entry?: Passage) => new Set(entry?.words.map(({ line }) => line)).size;
    const isSameGoods = others.every(({ goods }) => goods === first?.goods);
    // "Felpa $135 el kilo. Felpa $2,900 el rollo."
    if (isSameGoods && new Set(amounts.map(({ per }) => per?.measure)).size > 1) return true;
    // A machine's table, a service's set-up charge, and a line that closes a long advert.
    return (
        (isWholeMachine(first?.goods) && others.every(({ goods }) => !isWholeMachine(goods))) ||
        (isService(first?.goods) && isSameGoods) ||
        others.every(
            (entry) =>
                linesOf(entry) === 1 && linesOf(first) > (entry.goods?.category === first?.goods?.category ? 2 : 1),
        )
    );
}

/** The products of a price list, each with its own price. An advert of one product has none. */
export function readPriceList(passage: Passage, kind: Kind, money: Amount[]): AdvertProduct[] | undefined {
    const { words, head, goods } = passage;
    const amounts = money.filter((amount) => !hasRole(amount, 'other', 'unsure', 'secondary'));
    // In what is surely a list, lines of details may part a name from its price.
    const mostLines = amounts.filter(({ role }) => role === 'plain').length >= SURELY_A_LIST ? 4 : 1;
    const starts = amounts.flatMap(
        (amount, index) => startOfProduct(passage, amount, mostLines, amounts[index - 1]) ?? [],
    );
    const [first, last] = [amounts[0], amounts[amounts.length - 1]];
    if (!head || !first || !last || starts.length < 2) return undefined;
    // Under a heading that names a service, the prices are those of its steps.
    if (isService(goods) && !head.isGeneral && words[head.mention.at]?.line !== words[first.at]?.line) return undefined;

    const end = restAfter(words, last).next;
    const entries = starts.map((at, index) => {
        const entry = withWords(passage, words.slice(at, starts[index + 1] ?? end));
        return withHead(entry, findHead(entry.words, entry.mentions, goods));
    });
    if (isOneProduct(entries, amounts)) return undefined;

    const heading = passage.text.slice(0, words[starts[0] ?? 0]?.start).replace(/[^\p{L}\d:.!?)]{1,20}$/u, '');
    const footer = textOf(passage, { at: end, next: words.length });
    const around = { ...withWords(passage, [...words.slice(0, starts[0]), ...words.slice(end)]), goods };
    const condition = statedCondition(around);
    const plusVat = plusVatOf(priceTerms.findAll(around.words).map(({ value }) => value));
    // A long heading leaves room for the product's own words.
    const opening = cutText(heading, DESCRIPTION_MAX / 2);
    return entries.map((entry) => {
        const product = readProduct(entry, kind);
        const text = textOf(entry, { at: 0, next: entry.words.length }).replace(/^[yo] /, '');
        product.description = `${opening}\n${text}\n${footer}`;
        product.plusVat ??= plusVat;
        product.condition ??= condition;
        if (product.condition) product.conditionQuestion = undefined;
        return product;
    });
}
