import { formatPrice, formatQuantity } from '../amounts';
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

it('changes day at midnight in Mexico City', () => {
    expect(marketDay(new Date('2027-01-06T05:59:59Z'))).toBe('2027-01-05');
    expect(marketDay(new Date('2027-01-06T06:00:00Z'))).toBe('2027-01-06');
});

it('cleans, folds and cuts text without breaking it', () => {
    expect(cleanLine(' \u202aBoto\u0301n\0\ud83d \n grande ')).toBe('Botón grande');
    expect(foldText('PAÑO Café')).toBe('paño cafe');
    expect(cutText('ab😀c', 3)).toBe('ab😀');
});
