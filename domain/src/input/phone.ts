import type { Parsed } from './problems';
import { LONGEST_PASTE, plainLine } from './typed';

const CHAT_LINK = /(?:wa\.me\/|whatsapp[^ ]{0,20}[?&]phone=)(?:\+|%2b)?(\d+)/i;
const LABEL = /^[^\d+(]*(?:\((?=\+))?/;
// 044, 045, 01 and the 1 after +52 were dialled until 2019, and are still in many address books.
const MEXICAN = /^(?:(?:\+|00)?521|(?:(?:\+|00)?52)?(?:04[45]|01)?)([2-9]\d{9})$/;

/** Reads a Mexican number into its one stored form: +52 and 10 digits. */
export function parsePhone(text: string): Parsed<string> {
    const line = plainLine(text);
    if (line.length > LONGEST_PASTE) return { error: 'phoneLength' };
    const linked = CHAT_LINK.exec(line)?.[1];
    // A chat link carries the country code without its plus sign, unless its writer forgot the code.
    const typed = linked ? `${linked.length > 10 ? '+' : ''}${linked}` : line.replace(/%2b/i, '+').replace(/%20/g, '');
    const dialled = typed
        .replace(LABEL, '')
        .replace(/[ ()./·_-]/g, '')
        .replace(/(\d)\D+$/, '$1');
    if (/^(?:\+|00)(?!52)\d\d/.test(dialled)) return { error: 'phoneForeign' };
    if (dialled.replace(/\D/g, '').length >= 20) return { error: 'phoneSeveral' };
    const national = MEXICAN.exec(dialled)?.[1];
    // No area code begins with 52, so ten digits that do are a country code and a short number.
    return national && !national.startsWith('52') ? { value: `+52${national}` } : { error: 'phoneLength' };
}

/** 55 5000 1234 or 222 500 1234, from the stored form. */
export function formatPhone(phone: string): string {
    return phone.slice(-10).replace(/^(?:(55|56|33|81)(\d{4})|(\d{3})(\d{3}))(\d{4})$/, '$1$3 $2$4 $5');
}
