import { parseAmount } from '..';

test.each([
    ['1.500', [1.5, 1500]],
    ['12.000 m', [12, 12000]],
    ['1.250 metros', [1.25, 1250]],
])('a stock of "%s" is asked about', (text, readings) => {
    expect(parseAmount(text, 3, 'meter')).toEqual({ error: 'amountAmbiguous', readings });
});

test.each([
    ['12.375', 'meter', 12.375],
    ['0.500 kg', 'kilo', 0.5],
    ['1.50', 'meter', 1.5],
    ['1,500 mts.', 'meter', 1500],
    ['2 rollos', 'roll', 2],
    ['3 docenas', 'dozen', 3],
    ['$95 c/u', 'roll', 95],
])('"%s" in a field of %s reads as %d', (text, unit, value) => {
    expect(parseAmount(text, 3, unit)).toEqual({ value });
});

test.each([
    ['2 rollos', 'meter'],
    ['30 kg', 'meter'],
    ['$80 el metro', 'kilo'],
    ['24 piezas', 'dozen'],
    ['2 docenas', 'piece'],
])('"%s" is refused in a field of %s', (text, unit) => {
    expect(parseAmount(text, 3, unit)).toEqual({ error: 'amountOtherUnit' });
});
