import { z } from 'zod';
import { codeField } from './auth.api';
import { type FailureTable, contracts } from './route';

/** The public page, linked from each message, that turns the digest off without signing in. */
export const stopDigestPath = (token: string) => `/baja/${token}`;

const digest = z.object({
    /** How it would reach the account's sign-in. Null when the server has no such gateway. */
    channel: z.enum(['sms', 'email']).nullable(),
    enabled: z.boolean(),
    /** The address was never confirmed, so turning it on takes a mailed code. */
    needsCode: z.boolean(),
});
export type Digest = z.output<typeof digest>;

export const digestRoutes = contracts({
    myDigest: { summary: 'Whether I get the daily digest, and how', response: digest },
    setDigest: {
        summary: 'Turn the daily digest on or off',
        body: z.object({ enabled: z.boolean(), code: codeField.optional() }),
        response: digest,
    },
    requestDigestCode: { summary: 'Mail the code that confirms my address, if it needs one' },
});

export const digestFailures = {
    digest_unavailable: {
        status: 409,
        es: 'Por ahora no podemos enviarte el resumen diario.',
        en: 'We cannot send you the daily digest for now.',
    },
    address_unproved: {
        status: 409,
        es: 'Primero confirma tu correo con el código que te enviamos.',
        en: 'First confirm your address with the code that we mail you.',
    },
} satisfies FailureTable;
