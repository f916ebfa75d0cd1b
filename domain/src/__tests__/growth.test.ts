import fc from 'fast-check';
import { z } from 'zod';
import {
    api,
    cleanParagraphs,
    findSignInCode,
    foldText,
    hideOwnPhones,
    hidePhones,
    parseAmount,
    parseEmail,
    parsePhone,
    parseRfc,
    readTerms,
    tokenize,
} from '..';

/** How many characters regular expressions and `normalize` pass over. Backtracking within one match is not seen. */
function charactersRead(work: () => unknown): number {
    const { exec } = RegExp.prototype;
    const { normalize } = String.prototype;
    let count = 0;
    RegExp.prototype.exec = function (text) {
        const from = this.global || this.sticky ? this.lastIndex : 0;
        const match = exec.call(this, text);
        const failedAtOnce = this.sticky || this.source.startsWith('^');
        count += 1 + (match ? match.index + match[0].length - from : failedAtOnce ? 0 : `${text}`.length - from);
        return match;
    };
    String.prototype.normalize = function (form) {
        count += this.length;
        return normalize.call(this, form);
    };
    try {
        work();
    } finally {
        Object.assign(RegExp.prototype, { exec });
        Object.assign(String.prototype, { normalize });
    }
    return count;
}

const READERS = {
    hidePhones,
    hideOwnPhones: (text: string) => hideOwnPhones(text, ['+525550001234']),
    cleanParagraphs,
    foldText,
    parseAmount,
    parseEmail,
    parsePhone,
    parseRfc,
    findSignInCode,
    tokenize,
    readTerms,
};

const piece = fc.constantFrom(
    ...'015 -.,/(+$@xa\n\u0301',
    ...['55', '1234567', '5550001234', 'tel ', 'parte ', 'tallas ', 'wa.me/', 'mil ', ' kg', 'cinco', '𝟓'],
);
const motif = fc.string({ unit: piece, minLength: 1, maxLength: 6 });
const repeated = (text: string, length: number) => text.repeat(Math.ceil(length / text.length));

it.each(Object.entries(READERS))('%s reads ten times the text with about ten times the work', (_name, read) => {
    read('Prepares what is built on first use');
    fc.assert(
        fc.property(motif, (text) => {
            const [short, long] = [300, 3000].map((length) => charactersRead(() => read(repeated(text, length))));
            expect(long).toBeLessThan(20 * short);
        }),
        { numRuns: 40, examples: [['tel 1234567']] },
    );
});

it('every route refuses or ignores an overlong field with no work but measuring it', () => {
    const flood = repeated('tel 1234567\u0301', 60_000);
    // Counting characters, as a length check does, takes one pass.
    const ONE_PASS = 1.5 * flood.length;
    const costly = Object.entries(api).flatMap(([name, { body, query }]) =>
        [body, query].filter(Boolean).flatMap((schema) => {
            const { properties = {} } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
            const isCostly = (field: string) =>
                [flood, [flood], { q: flood, color: flood, note: flood }].some(
                    (value) => charactersRead(() => schema.safeParse({ [field]: value })) > ONE_PASS,
                );
            return Object.keys(properties)
                .filter(isCostly)
                .map((field) => `${name}: ${field}`);
        }),
    );
    expect(costly).toEqual([]);
});
