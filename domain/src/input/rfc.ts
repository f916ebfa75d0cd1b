import { cleanLine } from '../text';
import type { Parsed } from './problems';

/** Ñ and & count as letters, since real RFCs have them. */
export function parseRfc(text: string): Parsed<string> {
    const value = cleanLine(text).toUpperCase().replace(/[ -]/g, '');
    return /^[A-ZÑ&0-9]{12,13}$/.test(value) ? { value } : { error: 'rfcShape' };
}
