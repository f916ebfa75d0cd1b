import { z } from 'zod';
import { parseEmail, parsePhone } from '../input';
import { plainLine } from '../input/typed';
import { countCharacters } from '../text';
import { pastedText, typedField } from './fields';
import { type FailureTable, contracts } from './route';
import { complain } from './validate';

export const SIGN_IN_CODE = { digits: 6, minutes: 10, tries: 5, resendSeconds: 60 } as const;
export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;

/** Finds the six digits in what was typed or pasted: "123 456", or the whole message. */
export function findSignInCode(text: string): string | undefined {
    const line = plainLine(text);
    const spaced = line.replace(/[ .-]/g, '');
    return /^\d{6}$/.test(spaced) ? spaced : /(?:^|\D)(\d{3})[ -]?(\d{3})(?!\d)/.exec(line)?.slice(1).join('');
}

export const codeField = pastedText.transform((text, context) => {
    const code = findSignInCode(text);
    if (!code) complain(context, { es: 'Escribe los 6 dígitos del código.', en: 'Enter the 6 digits of the code.' });
    return code ?? z.NEVER;
});

const { min, max } = PASSWORD_LENGTH;
const SHORT_PASSWORD = { es: `Usa al menos ${min} letras o números.`, en: `Use at least ${min} characters.` };
const passwordField = z.string().min(1).max(max);

export const tokens = z.object({
    accessToken: z.string(),
    /** Left out when the caller asked for it as a cookie. */
    refreshToken: z.string().optional(),
});
export type Tokens = z.output<typeof tokens>;

/** The web app sets `useCookie`, and its refresh token then travels only as an HttpOnly cookie. */
const tokenDelivery = z.object({ useCookie: z.boolean().optional() });
const heldToken = tokenDelivery.extend({ refreshToken: z.string().max(500).optional() });
const phone = typedField(parsePhone);
const email = typedField(parseEmail);

export const authRoutes = contracts({
    requestSmsCode: {
        summary: 'Send a sign-in code by SMS',
        body: z.object({ phone }),
        response: z.object({ resendAfter: z.number() }),
    },
    verifySmsCode: {
        summary: 'Sign in with an SMS code; the first time creates the account',
        body: tokenDelivery.extend({ phone, code: codeField }),
        response: tokens,
    },
    login: {
        summary: 'Sign in by e-mail and password, or create the account',
        body: tokenDelivery
            .extend({ email, password: passwordField, create: z.boolean().optional(), code: codeField.optional() })
            .superRefine(({ create, password }, context) => {
                if (create && countCharacters(password) < min) complain(context, SHORT_PASSWORD, ['password']);
            }),
        response: tokens,
    },
    requestPasswordReset: {
        summary: 'Mail a code with which to set a new password',
        body: z.object({ email }),
        response: z.object({ resendAfter: z.number() }),
    },
    resetPassword: {
        summary: 'Set a new password by code, which ends all other sign-ins',
        body: tokenDelivery.extend({
            email,
            code: codeField,
            password: passwordField.superRefine((password, context) => {
                if (countCharacters(password) < min) complain(context, SHORT_PASSWORD);
            }),
        }),
        response: tokens,
    },
    refresh: {
        summary: 'Trade a refresh token for new tokens',
        body: heldToken,
        response: tokens,
    },
    logout: {
        summary: 'End a sign-in',
        body: heldToken,
    },
});

export const authFailures = {
    code_wrong: {
        status: 400,
        es: 'El código no es correcto. Revísalo e inténtalo de nuevo.',
        en: 'The code is wrong. Check it and try again.',
    },
    code_expired: {
        status: 400,
        es: 'Ese código ya no sirve. Pide uno nuevo.',
        en: 'That code no longer works. Ask for a new one.',
    },
    code_required: {
        status: 400,
        es: 'Te enviamos un código a tu correo. Escríbelo para continuar.',
        en: 'We mailed you a code. Enter it to continue.',
    },
    wrong_credentials: {
        status: 400,
        es: 'El correo o la contraseña no coinciden.',
        en: 'The e-mail or the password is wrong.',
    },
    email_taken: {
        status: 400,
        es: 'Ese correo ya tiene una cuenta. Si olvidaste la contraseña, pide una nueva.',
        en: 'That address already has an account. If you forgot the password, ask for a new one.',
    },
    sign_in_method_off: {
        status: 403,
        es: 'Esta forma de entrar no está disponible.',
        en: 'This way of signing in is not available.',
    },
    identity_barred: {
        status: 403,
        es: 'Este número o correo era de una cuenta suspendida y ya no se puede usar.',
        en: 'This number or address belonged to a suspended account and cannot be used again.',
    },
    too_many_codes: {
        status: 429,
        es: 'Ya pediste muchos códigos. Inténtalo de nuevo mañana.',
        en: 'You have asked for too many codes. Try again tomorrow.',
    },
    sms_budget_spent: {
        status: 429,
        es: 'Por hoy ya no podemos enviar más SMS. Inténtalo mañana.',
        en: 'We cannot send more text messages today. Try again tomorrow.',
    },
    too_many_passwords: {
        status: 429,
        es: 'Fueron demasiados intentos. Inténtalo de nuevo en {minutes} min.',
        en: 'Too many tries. Try again in {minutes} min.',
    },
    too_many_accounts: {
        status: 429,
        es: 'Se crearon muchas cuentas desde esta conexión. Inténtalo de nuevo en {minutes} min.',
        en: 'Too many accounts were created from this connection. Try again in {minutes} min.',
    },
    sms_unavailable: {
        status: 503,
        es: 'No pudimos enviar el SMS. Inténtalo de nuevo en un momento.',
        en: 'We could not send the text message. Try again shortly.',
    },
    mail_unavailable: {
        status: 503,
        es: 'No pudimos enviar el correo. Inténtalo de nuevo en un momento.',
        en: 'We could not send the e-mail. Try again shortly.',
    },
} satisfies FailureTable;
