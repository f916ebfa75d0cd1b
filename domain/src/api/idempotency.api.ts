import { z } from 'zod';
import { type FailureTable, contracts } from './route';

export const IDEMPOTENCY_KEY_MAX = 200;

const printable = z
    .string()
    .max(IDEMPOTENCY_KEY_MAX)
    .regex(/^[ -~]+$/);

export const idempotencyRoutes = contracts({
    settleWrite: {
        summary: 'Learn whether a write whose reply was lost was applied. If it was not, its key is cancelled',
        body: z.object({ path: printable, key: printable }),
        /** `result` is `{ id }` for a post or an edit, and the first reply for other writes. */
        response: z.object({ applied: z.boolean(), result: z.unknown() }),
    },
});

export const idempotencyFailures = {
    idempotency_key_reused: {
        status: 409,
        es: 'Esto ya se había guardado antes con otros datos. Revísalo antes de enviarlo de nuevo.',
        en: 'This was already saved with other details. Check it before you send it again.',
    },
    idempotency_key_cancelled: {
        status: 409,
        es: 'El envío tardó demasiado y no se guardó. Inténtalo de nuevo.',
        en: 'The request took too long and was not saved. Try again.',
    },
} satisfies FailureTable;
