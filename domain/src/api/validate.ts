import type { z } from 'zod';
import { formatNumber } from '../amounts';
import type { Bilingual, Language } from '../language';

export type FieldErrors = Record<string, string>;

/** Adds an issue in both languages from inside a refinement or transform. */
export function complain(context: z.RefinementCtx, text: Bilingual, path: PropertyKey[] = []): void {
    context.addIssue({ code: 'custom', params: { text }, path });
}

const REQUIRED: Bilingual = { es: 'Falta este dato.', en: 'This is required.' };
const INVALID: Bilingual = { es: 'Este dato no es válido.', en: 'This is not valid.' };

function explain(issue: z.core.$ZodRawIssue): Bilingual {
    if (issue.code === 'custom' && issue.params?.text) return issue.params.text as Bilingual;
    if (issue.input === undefined || issue.input === null || issue.input === '') return REQUIRED;
    if (issue.code === 'too_big') {
        const max = formatNumber(Number(issue.maximum));
        return { es: `El máximo es ${max}.`, en: `The maximum is ${max}.` };
    }
    if (issue.code === 'too_small') {
        const min = formatNumber(Number(issue.minimum));
        return { es: `El mínimo es ${min}.`, en: `The minimum is ${min}.` };
    }
    return INVALID;
}

/** Checks input for a form or a route alike. Errors are keyed by field, as `title` or `attributes.width`. */
export function validate<Schema extends z.ZodType>(
    schema: Schema,
    input: unknown,
    language: Language,
): { value: z.output<Schema> } | { fields: FieldErrors } {
    const result = schema.safeParse(input, { error: (issue) => explain(issue)[language] });
    if (result.success) return { value: result.data };
    const entries = result.error.issues.map(({ path, message }) => {
        const field = path.filter((step) => typeof step === 'string').join('.');
        return [field || 'body', message] as const;
    });
    // Reversed, so that a field keeps its first problem.
    return { fields: Object.fromEntries(entries.reverse()) };
}
