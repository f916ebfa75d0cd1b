import fc from 'fast-check';
import { compareQuotes, listingShareText, quickQuestionsFor } from '..';

it.each([
    ['machinery', 'recta', 'used', 'trial'],
    ['machinery', 'recta', 'new', 'warranty'],
    ['machinery', 'refacciones', 'used', 'fit'],
    ['services', 'confeccion', 'na', 'capacity'],
    ['fabrics', 'mezclilla', 'new', 'samples'],
] as const)('asks of %s/%s (%s) about: %s', (category, subcategory, condition, question) => {
    const questions = quickQuestionsFor({ kind: 'offer', category, subcategory, condition });
    expect(questions).toContain(question);
    expect(questions.includes('samples')).toBe(category === 'fabrics');
});

it.each([
    ['Popelina blanca', 'Se busca: Popelina blanca'],
    ['BUSCO popelina', 'BUSCO popelina'],
    ['Compro retazo', 'Compro retazo'],
    ['Compresor de aire', 'Se busca: Compresor de aire'],
])('shares the request “%s” as a request', (title, headline) => {
    const request = { kind: 'request', title, price: 40, unit: 'meter', quantityLeft: 200 } as const;
    expect(listingShareText({ ...request, state: 'JAL', municipality: 'Zapopan' }, 'link', 'es').split('\n')).toEqual([
        `${headline} (Presupuesto: $40 por metro)`,
        'Cantidad: 200 metros',
        'Zapopan, Jalisco',
        'link',
    ]);
});

describe('comparing quotes', () => {
    const request = { price: null, unit: 'meter', quantityLeft: 100 } as const;

    it('counts VAT, and ranks neither another unit nor what was not stated', () => {
        const answers = [
            { unit: 'kilo', quote: { price: 1, days: 3 } },
            { unit: 'meter', quote: { price: 80, plusVat: true, days: 9 } },
            { unit: 'meter' },
            { unit: 'meter', quote: { price: 85.5 } },
        ] as const;
        expect(compareQuotes(request, [...answers], 'price')).toMatchObject([
            { total: 8550, isCheapest: true, isFastest: false },
            { total: 9280, isCheapest: false, isFastest: false },
            { total: null, isCheapest: false, isFastest: true, sameUnit: false },
        ]);
    });

    it('keeps every quote, in order, and never calls all of them the cheapest', () => {
        const quote = fc.record({ price: fc.nat(5), days: fc.option(fc.nat(5), { nil: undefined }) });
        fc.assert(
            fc.property(fc.array(quote, { minLength: 1 }), (quotes) => {
                const answers = quotes.map((terms) => ({ unit: 'meter' as const, quote: terms }));
                const compared = compareQuotes(request, answers, 'days');
                expect(compared.map((row) => row.quote.days)).toEqual(quotes.map(({ days }) => days).sort());
                expect(compared.every(({ isCheapest }) => isCheapest)).toBe(false);
            }),
            { seed: 17 },
        );
    });
});
