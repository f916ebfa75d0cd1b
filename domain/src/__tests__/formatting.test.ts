import fc from 'fast-check';
import { formatMoney, formatNumber, formatPrice, formatQuantity } from '../amounts';
import { marketDay } from '../days';
import { cleanLine, cutText, foldText } from '../text';

it('shows amounts as Mexico writes them', () => {
    expect(formatPrice(1250.5, 'meter', 'es')).toBe('$1,250.50 por metro');
    expect(formatPrice(15000, 'piece', 'es')).toBe('$15,000 por pieza');
    expect(formatPrice(15000, 'piece', 'es', { exact: true })).toBe('$15,000.00 por pieza');
    expect(formatPrice(null, 'kilo', 'es')).toBe('A convenir');
    expect(formatQuantity(12.375, 'kilo', 'en')).toBe('12.375 kilos');
    expect(formatQuantity(1, 'roll', 'es')).toBe('1 rollo');
});

it('writes any amount as Intl does', () => {
    const plain = new Intl.NumberFormat('es-MX');
    const exact = new Intl.NumberFormat('es-MX', { minimumFractionDigits: 2 });
    const amounts = fc
        .tuple(fc.integer({ min: -1e15, max: 1e15 }), fc.integer({ min: 0, max: 12 }))
        .map(([digits, places]) => digits / 10 ** places)
        .filter((amount) => amount >= 0 || amount <= -0.001);
    fc.assert(
        fc.property(amounts, (amount) => {
            expect(formatNumber(amount)).toBe(plain.format(amount));
            expect(formatMoney(amount, { exact: true })).toBe(`$${exact.format(amount)}`);
        }),
    );
});

it('changes day at midnight in Mexico City', () => {
    expect(marketDay(new Date('2027-01-06T05:59:59Z'))).toBe('2027-01-05');
    expect(marketDay(new Date('2027-01-06T06:00:00Z'))).toBe('2027-01-06');
});

it('cleans, folds and cuts text without breaking it', () => {
    expect(cleanLine(' \u202aBoto\u0301n\0\ud83d \n grande ')).toBe('Botón grande');
    expect(foldText('PAÑO Café')).toBe('paño cafe');
    expect(cutText('ab😀c', 3)).toBe('ab😀');
});
