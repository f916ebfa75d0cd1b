import fc from 'fast-check';
import '../../../../tests/support/seed';
import { usualRange } from '../usualRange';

const market = fc.array(fc.integer({ min: 60, max: 100 }), { minLength: 10, maxLength: 30 });
const oneEach = (prices: number[]) => prices.map((price, at) => ({ seller: `seller ${at}`, price }));

test('one seller, with any number of listings at any price, cannot move a range beyond what the others ask', () => {
    const flood = fc.array(fc.integer({ min: 1, max: 100_000 }), { maxLength: 200 });
    fc.assert(
        fc.property(market, flood, (prices, flooded) => {
            const range = usualRange([...oneEach(prices), ...flooded.map((price) => ({ seller: 'rival', price }))]);
            expect(range?.low).toBeGreaterThanOrEqual(Math.min(...prices));
            expect(range?.high).toBeLessThanOrEqual(Math.max(...prices));
        }),
    );
});

test('outliers do not count toward the five listings', () => {
    expect(usualRange(oneEach([70, 75, 80, 85, 8500]))).toBeNull();
    expect(usualRange(oneEach([70, 75, 80, 85, 90]))).toEqual({ low: 70, high: 90, listings: 5, sellers: 5 });
});
