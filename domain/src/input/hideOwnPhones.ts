import { HIDDEN_PHONE } from './hidePhones';
import { formatPhone } from './phone';

const SPELLED = ['cero|o', 'uno', 'dos', 'tres', 'cuatro', 'cinco', 'seis', 'siete', 'ocho', 'nueve'];
/** Between two digits: a few signs, spaces or emoji, and one letter at most. */
const GAP = '[^a-z0-9]{0,6}(?:[a-z][^a-z0-9]{0,3})??';

/** A number without its area code. */
const FEWEST_DIGITS = 7;

const digitPattern = (digit: string) => `(?:${digit}|${SPELLED[Number(digit)]})`;
const digitsPattern = (digits: string) => [...digits].map(digitPattern).join(GAP);

function phonePattern(phone: string): string {
    const [area = '', ...local] = formatPhone(phone).split(' ');
    return `(?:${digitsPattern(area)}${GAP})?${digitsPattern(local.join(''))}`;
}

let latest: { phones: string; pattern: RegExp } | undefined;

/** A price list masks thousands of texts for one writer, so the latest pattern is kept. */
function patternOf(phones: string[]): RegExp {
    if (latest?.phones !== phones.join()) {
        latest = { phones: phones.join(), pattern: new RegExp(phones.map(phonePattern).join('|'), 'gu') };
    }
    return latest.pattern;
}

/**
 * The text at the same length, with circled, raised and other fancy digits as plain ones, and every letter within a-z.
 * Each writer needs a pattern of their own, and one over all of Unicode's letters is slow to compile.
 */
const toPlain = (text: string) =>
    text
        .replace(/\p{N}/gu, (sign) => (/^\d$/.exec(sign.normalize('NFKC'))?.[0] ?? '_').padStart(sign.length, '_'))
        .replace(/(?![a-z])\p{L}/gu, (letter) =>
            /[A-Z]/.test(letter) ? letter.toLowerCase() : 'x'.padStart(letter.length, '_'),
        );

/**
 * Masks a writer's own numbers, given in their stored form. Knowing the digits, it can go where `hidePhones` would take
 * sizes and prices too: a number without its area code, broken up in any way, or spelled digit by digit.
 */
export function hideOwnPhones(text: string, phones: string[]): string {
    if (phones.length === 0 || text.length < FEWEST_DIGITS) return text;
    const plain = toPlain(text);
    let masked = '';
    let copied = 0;
    for (const { 0: phone, index } of plain.matchAll(patternOf(phones))) {
        // A fancy digit can take two code units, and the match begins at its second.
        masked += text.slice(copied, index).replace(/[\ud800-\udbff]$/, '') + HIDDEN_PHONE;
        copied = index + phone.length;
    }
    return masked + text.slice(copied);
}
