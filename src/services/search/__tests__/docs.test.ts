import fc from 'fast-check';
import { TypedFastBitSet as Bitset } from 'typedfastbitset';
import { Docs, withScratch } from '../index/docs';
import { Postings } from '../index/postings';

const LIMIT = 300;
const numbers = fc.uniqueArray(fc.nat(LIMIT - 1), { maxLength: 120 }).map((docs) => docs.sort((a, b) => a - b));
const docsOf = (list) => Docs.of(new Bitset([...list, LIMIT + 32]), LIMIT);
const stored = ([list, isDense]) => (isDense ? { bits: new Bitset(list) } : { list, length: list.length });

it('narrows, unites and subtracts sets as lists would, one operation after another', () => {
    const postings = fc.array(fc.tuple(numbers, fc.boolean()), { maxLength: 4 });
    const property = fc.property(numbers, postings, postings, (all, some, others) =>
        withScratch(() => {
            const isIn = (sets) => (doc) => sets.some(([list]) => list.includes(doc));
            const docs = docsOf(all);
            const one = Docs.resultOf(() => docs.within((doc) => doc, 40, 250).inAny(some.map(stored)));
            const other = docs.inAny(others.map(stored));
            const inOne = all.filter((doc) => doc >= 40 && doc <= 250 && isIn(some)(doc));

            expect(one.toArray()).toEqual(inOne);
            expect(all.filter((doc) => one.has(doc))).toEqual(inOne);
            expect(docs.without(other).toArray()).toEqual(all.filter((doc) => !isIn(others)(doc)));
            expect(docs.unite([one, other]).size).toBe(new Set([...inOne, ...all.filter(isIn(others))]).size);
        }),
    );
    fc.assert(property, { seed: 1 });
});

it('keeps earlier sets when a search outgrows its scratch space', () => {
    withScratch(() => {
        const first = docsOf([3, 200]);
        const large = new Bitset([2 ** 27 - 1]);
        const last = [1, 2, 3].map(() => Docs.of(large, 2 ** 27)).at(-1);
        expect([first.among([200, 7]).toArray(), last.size]).toEqual([[200], 1]);
    });
});

it('tallies any listings by subcategory, brand and color', () => {
    const terms = ['filed:a', 'filed:b', 'brandName:Juki', 'colorName:Negro', 'colorName:Rojo'];
    const listings = fc.array(fc.shuffledSubarray(terms), { minLength: LIMIT, maxLength: LIMIT });
    const property = fc.property(listings, numbers, (all, picked) => {
        const postings = new Postings(() => undefined);
        all.forEach((own, doc) => postings.append(['0tela', ...own].join('\t'), doc));
        const counts = terms.map((term) => [term, picked.filter((doc) => all[doc].includes(term)).length]);
        expect(withScratch(() => postings.tally.count(docsOf(picked)))).toEqual(new Map(counts.filter(([, n]) => n)));
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
});
