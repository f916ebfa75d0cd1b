import fc from 'fast-check';
import { findSignInCode } from '../auth.api';

it('finds any code however it is spaced, and inside a pasted message', () => {
    const code = fc.stringMatching(/^\d{6}$/);
    const pasted = fc.constantFrom<(digits: string) => string>(
        (digits) => `\u200e${digits}\n`,
        (digits) => [...digits].join(' '),
        (digits) => `${digits.slice(0, 3)}–${digits.slice(3)}`,
        (digits) => `Tu código es ${digits}. Vence en 10 minutos.`,
        (digits) => `Code for +525550001234: ${digits}`,
    );
    fc.assert(fc.property(code, pasted, (digits, paste) => findSignInCode(paste(digits)) === digits));
});

it.each(['', '12345', '1234567', '5550001234', 'código'])('finds none in %p', (text) => {
    expect(findSignInCode(text)).toBeUndefined();
});
