import { z } from 'zod';
import type { Parsed } from './problems';
import { LONGEST_PASTE, plainLine } from './typed';

const address = z.email().max(254);

/** Reads one address, also from a mailto: link, "Name <address>" or the end of a sentence. */
export function parseEmail(text: string): Parsed<string> {
    const line = plainLine(text).toLowerCase();
    if (line.length > LONGEST_PASTE) return { error: 'emailIncomplete' };
    const value = line
        .replace(/^[^<>@]*<([^<>]*)>[.,;]?$/, '$1')
        .replace(/^mailto:([^?]*)(?:\?.*)?$/, (_link, target: string) => target.replace('%40', '@'))
        .replace(/^(?:correo(?: electr[oó]nico)?|e-?mail|mail) ?:/, '')
        .replace(/^[ "'“(]+|[ "'”).,;]+$/g, '')
        // Phone keyboards add a space after a suggestion or a point.
        .replace(/ ?@ ?/, '@')
        .replace(/\. (?=(?:com|net|org|mx|es)\b)/g, '.');
    return address.safeParse(value).success ? { value } : { error: 'emailIncomplete' };
}
