import { cleanLine } from '../text';
import type { Parsed } from './problems';

/** Reads a Mexican number into its one stored form: +52 and 10 digits. */
export function parsePhone(text: string): Parsed<string> {
    const dialled = cleanLine(text).replace(/[\s().-]/g, '');
    const national = /^(?:(?:\+|00)?521?|04[45]|01)?([1-9]\d{9})$/.exec(dialled)?.[1];
    const foreign = /^\+(?!52)/.test(dialled);
    if (foreign) return { error: 'phoneForeign' };
    return national && !/^\+52\d{8}$/.test(dialled) ? { value: `+52${national}` } : { error: 'phoneLength' };
}

/** 55 5000 1234 or 222 500 1234, from the stored form. */
export function formatPhone(phone: string): string {
    return phone.slice(-10).replace(/^(?:(55|56|33|81)(\d{4})|(\d{3})(\d{3}))(\d{4})$/, '$1$3 $2$4 $5');
}
