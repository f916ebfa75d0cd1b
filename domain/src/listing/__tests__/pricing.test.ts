import fc from 'fast-check';
import { colorName, findColor, formatListingPrice, formatTier, priceFor, splitColors, tierProblem } from '..';

const denim = {
    price: 89,
    unit: 'meter' as const,
    priceTiers: [
        { from: 50, price: 75 },
        { from: 100, price: 68 },
    ],
};

it.each([
    [49.999, 89],
    [50, 75],
    [99, 75],
    [100, 68],
    [5000, 68],
])('prices %d meters at $%d each', (quantity, price) => {
    expect(priceFor(denim, quantity)).toBe(price);
});

it('never charges more per unit for a larger quantity, under any tiers that it accepts', () => {
    const amount = fc.integer({ min: 1, max: 30 });
    const tiers = fc.array(fc.record({ from: amount, price: amount }), { maxLength: 4 });
    fc.assert(
        fc.property(amount, tiers, amount, (price, priceTiers, quantity) => {
            const pricing = { price, priceTiers, unit: 'piece' as const };
            fc.pre(!tierProblem(pricing));
            expect(priceFor(pricing, quantity + 1)).toBeLessThanOrEqual(Number(priceFor(pricing, quantity)));
        }),
        { seed: 14, numRuns: 500 },
    );
});

it.each([
    ['no base price', { price: null }, 0, 'price'],
    ['a tier at the base price', { price: 75 }, 0, 'price'],
    [
        'a repeated quantity',
        {
            priceTiers: [
                { from: 50, price: 75 },
                { from: 50, price: 70 },
            ],
        },
        1,
        'from',
    ],
    [
        'a price that rises',
        {
            priceTiers: [
                { from: 50, price: 75 },
                { from: 60, price: 80 },
            ],
        },
        1,
        'price',
    ],
    ['half a piece', { unit: 'piece' as const, priceTiers: [{ from: 2.5, price: 1 }] }, 0, 'from'],
    ['a tier from zero', { priceTiers: [{ from: 0, price: 1 }] }, 0, 'from'],
])('refuses %s', (_, change, index, field) => {
    expect(tierProblem({ ...denim, ...change })).toMatchObject({ index, field });
});

it('words packs, VAT and tiers', () => {
    expect(formatListingPrice({ price: 45, unit: 'piece', pack: 'gross', plusVat: true }, 'es')).toBe(
        '$45 por gruesa más IVA',
    );
    expect(formatListingPrice({ price: null, unit: 'meter', plusVat: true }, 'es')).toBe('A convenir');
    expect(formatTier({ from: 10, price: 39.5 }, 'thousand', 'es')).toBe('$39.50 desde 10 millares');
});

it('reads a list of colors, on the card or not', () => {
    const names = splitColors('negro,  azul marino , , Negro, palo de rosa');
    expect(names).toEqual(['Negro', 'Azul marino', 'Palo de rosa']);
    expect(names.map((name) => colorName(name, 'en'))).toEqual(['Black', 'Navy', 'Palo de rosa']);
    expect(splitColors('Blanco, negro y gris')).toEqual(['Blanco', 'Negro', 'Gris']);
    expect(splitColors('Blanco y negro')).toEqual(['Blanco y negro']);
    expect(findColor('GUINDA')?.name.es).toBe('Vino');
});
