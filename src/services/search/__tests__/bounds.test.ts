import { ATTRIBUTES } from '@mercado-textil/domain';
import fc from 'fast-check';
import { boundLexemes } from '../index/lexemes';

const amount = fc.oneof(
    fc.constantFrom(0, 1, 1.5, 2, 10, 300, 365, 10_000),
    fc.double({ min: 0, max: 20_000, noNaN: true }),
);

it.each(ATTRIBUTES.filter(({ type }) => type === 'number'))(
    'never loses a listing whose $key fits the filter',
    (attribute) => {
        const keepsWhatFits = fc.property(amount, amount, (one, other) => {
            const [low, high] = [Math.min(one, other), Math.max(one, other)];
            const [asked, listed] = attribute.filter === 'atLeast' ? [low, high] : [high, low];
            expect(boundLexemes(attribute, listed)).toContain(boundLexemes(attribute, asked).at(-1));
        });
        fc.assert(keepsWhatFits);
    },
);
