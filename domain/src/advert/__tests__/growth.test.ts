import fc from 'fast-check';
import longAdverts from '../../../../tests/fixtures/long-adverts.json';
import { readAdvert } from '..';

let mockLooks = 0;

// Every rule works by looking at words, so counting the looks measures the work without a clock.
jest.mock('../../search/words', () => {
    const actual = jest.requireActual('../../search/words');
    const counted = (word) => new Proxy(word, { get: (target, name) => (mockLooks++, target[name]) });
    return { ...actual, splitWords: (text) => actual.splitWords(text).map(counted) };
});

function looksAt(text) {
    mockLooks = 0;
    readAdvert(text);
    return mockLooks;
}

test('the work grows no faster than the message', () => {
    const fragments = fc.constantFrom(...longAdverts.messages.flatMap(({ text }) => text.match(/\S+\s*/g)));
    const phrases = fc.array(fragments, { minLength: 1, maxLength: 8 }).map((parts) => `${parts.join('')} `);
    expect(looksAt('Recta Juki $6,500')).toBeGreaterThan(0);
    fc.assert(
        fc.property(phrases, (phrase) => {
            const quarter = phrase.repeat(Math.floor(1000 / phrase.length));
            // The first reading may build a table.
            looksAt(quarter);
            const [short, long] = [looksAt(quarter), looksAt(quarter.repeat(4))];
            expect(long).toBeLessThanOrEqual(short * 5);
        }),
        { numRuns: 60, seed: 14 },
    );
});
