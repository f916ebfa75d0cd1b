import { z } from 'zod';
import { PRICE_PLACES } from '../amounts';
import { INPUT_PROBLEMS, type Parsed, amountProblem, hidePhones, parseAmount } from '../input';
import { STATE_CODES } from '../states';
import { cleanLine, cleanParagraphs, countCharacters } from '../text';
import { complain } from './validate';

export const idField = z.guid().toLowerCase();
export const instantField = z.iso.datetime();
export const stateField = z.enum(STATE_CODES);

interface TextRules {
    min?: number;
    max: number;
    multiline?: boolean;
    /** Others will read it and no original is kept, so phone numbers are masked here. */
    published?: boolean;
}

/** Past this length no cleaning could make a text fit, so it is refused unread. */
const longestRaw = (max: number) => 4 * max + 400;

export function textField({ min = 0, max, multiline, published }: TextRules) {
    const clean = multiline ? cleanParagraphs : cleanLine;
    return z
        .string()
        .overwrite((text) => (text.length > longestRaw(max) ? text : clean(text)))
        .overwrite((text) => (published && countCharacters(text) <= max ? hidePhones(text) : text))
        .superRefine((text, context) => {
            const length = countCharacters(text);
            if (length > max) {
                complain(context, { es: `Usa ${max} letras o menos.`, en: `Use at most ${max} characters.` });
            } else if (length < min && length > 0) {
                complain(context, { es: `Escribe al menos ${min} letras.`, en: `Write at least ${min} characters.` });
            } else if (length < min) {
                context.addIssue({ code: 'custom', input: '' });
            }
        })
        .meta({ minLength: min, maxLength: max });
}

function valueOrIssue<Value>(parsed: Parsed<Value>, context: z.RefinementCtx): Value {
    if ('value' in parsed) return parsed.value;
    complain(context, INPUT_PROBLEMS[parsed.error]);
    return z.NEVER;
}

/** Text for an input parser. One far longer than any paste is refused unread. */
export const pastedText = z.string().max(2000);

/** Text that one of the input parsers reads: a phone, an e-mail address, an RFC. */
export const typedField = <Value>(parse: (text: string) => Parsed<Value>) =>
    pastedText.transform((text, context) => valueOrIssue(parse(text), context));

export const amountField = (places: number) =>
    z.number().superRefine((amount, context) => {
        const problem = amountProblem(amount, places);
        if (problem) complain(context, INPUT_PROBLEMS[problem]);
    });

export const priceField = amountField(PRICE_PLACES);

/** An amount in a query string, or the same filter kept as JSON. */
export const queryAmount = (places: number) =>
    z
        .union([z.number(), pastedText])
        .transform((amount, context) => valueOrIssue(parseAmount(String(amount), places), context));

export const queryFlag = z.union([z.boolean(), z.stringbool()]);

/** An empty query parameter means the same as none. */
export const optionalParam = <Schema extends z.ZodType>(schema: Schema) =>
    z
        .preprocess(
            (value: z.input<Schema> | '' | null) => (value === '' || value === null ? undefined : value),
            schema.optional(),
        )
        .optional();

const commaList = z
    .union([z.array(z.string()), z.string().transform((text) => text.split(','))])
    .transform((items) => [...new Set(items.map((item) => item.trim()).filter(Boolean))]);

/** A list in a query string: `JAL,PUE`. */
export const listParam = <Item extends string>(item: z.ZodType<Item, string>) =>
    optionalParam(commaList.pipe(z.array(item)));

export const PAGE_SIZE = { default: 20, max: 50 } as const;

export const pageQuery = z.object({
    cursor: optionalParam(z.string().max(500)),
    limit: optionalParam(z.coerce.number<number | string>().int().min(1).max(PAGE_SIZE.max)).transform(
        (limit) => limit ?? PAGE_SIZE.default,
    ),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
    z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}
