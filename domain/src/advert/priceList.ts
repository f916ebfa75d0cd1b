import type { Kind } from '../listing/terms';
import { type Head, findHead } from '../search/headNoun';
import type { Amount } from './amounts';
import { statedCondition } from './condition';
import { measureNames } from './measures';
import { type Passage, type Span, leadUpTo, restAfter, textOf, withWords, within } from './passage';
import { readProduct, scan } from './product';
import { isWholeMachine } from './subject';
import { titleOf } from './title';
import type { AdvertProduct } from './types';

const MOST_PRODUCTS = 60;

/** Where the product that an amount prices is named, if it is not that of the amount before. */
function startOfProduct(
    passage: Passage,
    amount: Amount,
    from: number,
    isFirst: boolean,
    head: Head,
): number | undefined {
    const { words, mentionAt } = passage;
    const line = words[amount.at]?.line ?? 0;
    const named = within(mentionAt, { at: from, next: amount.at }).filter(({ link, senses, at }) => {
        const isName = senses.some(
            ({ strength, subcategory }) =>
                (strength === 'nouns' || strength === 'broad') &&
                (subcategory.category === 'services') === (head.subcategory.category === 'services'),
        );
        const opensClause = at - Math.max(leadUpTo(words, at).at, from) <= 2;
        return (
            isName &&
            !measureNames.startingAt(words, at)?.value.isContainer &&
            (isFirst || (opensClause && link !== 'purpose' && link !== 'extra' && line - (words[at]?.line ?? 0) <= 1))
        );
    });
    const name = named.find(({ at }) => words[at]?.line === line) ?? named[named.length - 1];
    return name && Math.max(leadUpTo(words, name.at).at, from);
}

/** The products of a price list, each with its own price. An advert of one product has none. */
export function readPriceList(passage: Passage, head: Head, kind: Kind): AdvertProduct[] | undefined {
    const { words } = passage;
    const priced = scan(passage, head).amounts.filter(
        ({ role }) => role !== 'other' && role !== 'unsure' && role !== 'secondary',
    );
    const starts = priced
        .flatMap((amount, index) => {
            const start =
                amount.role === 'wholesale' && index > 0
                    ? undefined
                    : startOfProduct(passage, amount, priced[index - 1]?.next ?? 0, index === 0, head);
            return start ?? [];
        })
        .slice(0, MOST_PRODUCTS);
    const last = priced[priced.length - 1];
    // Under a heading that names a service, the prices are those of its steps.
    const isBreakdown =
        head.subcategory.category === 'services' &&
        !head.isGeneral &&
        words[head.mention.at]?.line !== words[priced[0]?.at ?? 0]?.line;
    if (starts.length < 2 || !last || isBreakdown) return undefined;

    const end = restAfter(words, last).next;
    const entries = starts.map((at, index) => {
        const span = { at, next: starts[index + 1] ?? end };
        const part = withWords(passage, words.slice(span.at, span.next));
        return { span, part, own: findHead(part.words, part.mentions, head.subcategory) };
    });
    const [first, ...others] = entries.map(({ own }) => own?.subcategory);
    // A machine's table and a service's set-up charge are extras, and not products.
    const areExtras = others.every((other) =>
        isWholeMachine(first) ? !isWholeMachine(other) : first?.category === 'services' && other === first,
    );
    const repeatsName =
        entries.every(
            ({ part, own }) =>
                own && own.subcategory === first && scan(part, own).amounts[0]?.per?.measure !== undefined,
        ) && new Set(priced.map(({ per }) => per?.measure)).size > 1;
    // So is a line that closes a long advert: "Cuellos a juego $14".
    const [firstLines = 0, ...otherLines] = entries.map(({ part }) => new Set(part.words.map(({ line }) => line)).size);
    const isAfterthought = firstLines > 2 && otherLines.every((lines) => lines === 1);
    if (((areExtras || isAfterthought) && entries.length < 4) || repeatsName) return undefined;

    const heading: Span = { at: 0, next: starts[0] ?? 0 };
    const footer: Span = { at: end, next: words.length };
    const above = passage.text.slice(0, words[heading.next]?.start).replace(/[^\p{L}\d:.!?)]+$/u, '');
    const shared = withWords(passage, [...words.slice(0, heading.next), ...words.slice(end)]);
    const sharedCondition = statedCondition(shared, { ...head, mention: { ...head.mention, at: -1 } });
    return entries.map(({ span, part, own }) => {
        const { conditionQuestion, ...product } = readProduct(part, own, kind);
        const condition = product.condition ?? sharedCondition;
        return {
            ...product,
            title: product.title ?? titleOf(textOf(passage, span), own),
            description: [above, textOf(passage, span).replace(/^[yo] /, ''), textOf(passage, footer)].join('\n'),
            ...(condition ? { condition } : { conditionQuestion }),
        };
    });
}
