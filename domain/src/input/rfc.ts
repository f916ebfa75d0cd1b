import type { Parsed } from './problems';
import { plainLine } from './typed';

const RFC = /^[A-ZÑ&0-9]{12,13}$/;

/** Ñ and & count as letters, since real RFCs have them. */
export function parseRfc(text: string): Parsed<string> {
    const typed = plainLine(text).toUpperCase();
    // An RFC may itself begin with the letters RFC, so the label goes only when a whole one follows it.
    const value = [typed.replace(/^R\.?F\.?C\.?[ :]+/, ''), typed]
        .map((candidate) => candidate.replace(/[ .-]/g, ''))
        .find((candidate) => RFC.test(candidate));
    return value ? { value } : { error: 'rfcShape' };
}
