import { hidePhones } from '@mercado-textil/domain/input/hidePhones';

const REMOVED = '[removed]';
const PRIVATE_KEY = /token|password|authorization|cookie|phone|whatsapp|e-?mail|authid|rfc|query|^code$/i;
/** Sentry's own ids, which can hold ten digits in a row. */
const HEX_ID = /^(?:[0-9a-f]{16}|[0-9a-f]{32}|[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;
const LONGEST_TEXT = 8192;

const PRIVATE_TEXT = [
    /(?:https?:\/\/)?(?:wa\.me|\w{0,8}\.?whatsapp\.com)\/\S*|\b(?:whatsapp|tel|sms|mailto):\S+/gi,
    /\bBearer \S+|\beyJ[\w-]+\.[\w-]+\.[\w-]*/gi,
    // A refresh token.
    /[0-9a-f-]{36}\.\d+\.[\w-]{43}/g,
    /[\p{L}\d_.+-]{1,64}(?:@|%40)[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/gu,
    // An address's query holds what people typed.
    /\?[\w.%-]{1,64}=\S*/g,
];

function scrubText(text: string): string {
    if (HEX_ID.test(text)) return text;
    if (text.length > LONGEST_TEXT) return REMOVED;
    return hidePhones(PRIVATE_TEXT.reduce((rest, pattern) => rest.replace(pattern, REMOVED), text));
}

function scrubValue(value: unknown, parents: unknown[]): unknown {
    if (typeof value === 'string') return scrubText(value);
    if (typeof value !== 'object' || value === null) return value;
    if (parents.includes(value)) return REMOVED;
    const path = [...parents, value];
    if (Array.isArray(value)) return value.map((item) => scrubValue(item, path));
    const entries = Object.entries(value).map(([key, item]) => [
        key,
        PRIVATE_KEY.test(key) ? REMOVED : scrubValue(item, path),
    ]);
    return Object.fromEntries(entries);
}

/** A copy of a report without phones, e-mail addresses, tokens, contact links or queries, however deep they are. */
export const scrub = <Report extends object>(report: Report) => scrubValue(report, []) as Report;
