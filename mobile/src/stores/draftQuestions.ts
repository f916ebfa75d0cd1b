import type { PriceBasis } from '@mercado-textil/domain';
import { PRICE_BASIS_NAMES } from '@mercado-textil/domain/amounts';
import { stateField } from '@mercado-textil/domain/api/fields';
import { CONDITIONS, PACKS, UNITS } from '@mercado-textil/domain/listing/terms';
import { z } from 'zod';

/** An answer is the listing's fields that choosing it sets. */
const choice = z
    .object({
        price: z.number(),
        unit: z.enum(UNITS),
        pack: z.enum(PACKS),
        quantity: z.number(),
        condition: z.enum(CONDITIONS),
        state: stateField,
        municipality: z.string(),
    })
    .partial();
export type Choice = z.output<typeof choice>;

const asked = z.object({ choices: z.array(choice) });
const basis = z.enum(Object.keys(PRICE_BASIS_NAMES) as PriceBasis[]);
const priceQuestion = z.union([
    asked.extend({ reason: z.literal('basis'), amount: z.number(), basis }),
    asked.extend({ reason: z.enum(['ambiguous', 'several']) }),
]);

/** What a pasted message left open, in the order in which it is asked. */
export const draftQuestions = {
    priceQuestion: priceQuestion.nullable().catch(null),
    unitQuestion: asked.nullable().catch(null),
    conditionQuestion: asked.nullable().catch(null),
    stockQuestion: asked.nullable().catch(null),
    placeQuestion: asked.nullable().catch(null),
};
export type QuestionName = keyof typeof draftQuestions;
