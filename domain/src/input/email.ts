import { z } from 'zod';
import { cleanLine } from '../text';
import type { Parsed } from './problems';

const address = z.email().max(254);

export function parseEmail(text: string): Parsed<string> {
    const value = cleanLine(text).toLowerCase();
    return address.safeParse(value).success ? { value } : { error: 'emailIncomplete' };
}
