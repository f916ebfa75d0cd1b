import { z } from 'zod';
import { type FailureTable, contracts } from './route';

export const errorEnvelope = z.object({
    error: z.object({
        code: z.string(),
        message: z.string(),
        fields: z.record(z.string(), z.string()).optional(),
        /** Seconds to wait, on a 429. */
        retryAfter: z.number().optional(),
        requestId: z.string(),
    }),
});
export type ErrorEnvelope = z.output<typeof errorEnvelope>;

const health = z.object({ status: z.literal('ok') });

const serverInfo = z.object({
    /** Where shared links point. */
    publicUrl: z.string(),
    signIn: z.object({ sms: z.boolean(), email: z.boolean() }),
    /** With no gateway, a server that is not public prints codes in its terminal. */
    printsCodes: z.object({ sms: z.boolean(), email: z.boolean() }),
    demo: z.boolean(),
    operator: z.object({ name: z.string().nullable(), address: z.string().nullable(), email: z.string().nullable() }),
});

export const commonRoutes = contracts({
    live: {
        summary: 'The process is up',
        response: health,
    },
    ready: {
        summary: 'The database answers',
        response: health,
    },
    serverInfo: {
        summary: 'What this server offers, and who runs it',
        response: serverInfo,
    },
    uploadPhoto: {
        summary: 'Upload a photo',
        upload: true,
        created: true,
        response: z.object({ url: z.string() }),
    },
});

export const commonFailures = {
    invalid_input: { status: 400, es: 'Revisa los datos marcados.', en: 'Check the marked fields.' },
    unreadable_request: { status: 400, es: 'No se pudo leer la solicitud.', en: 'The request could not be read.' },
    bad_cursor: {
        status: 400,
        es: 'Esa página de la lista no existe. Vuelve a cargarla.',
        en: 'That page of the list does not exist. Load the list again.',
    },
    sign_in_required: { status: 401, es: 'Inicia sesión para continuar.', en: 'Sign in to continue.' },
    forbidden: { status: 403, es: 'No tienes permiso para hacer esto.', en: 'You are not allowed to do this.' },
    suspended: { status: 403, es: 'Tu cuenta está suspendida.', en: 'Your account is suspended.' },
    profile_required: {
        status: 403,
        es: 'Primero completa los datos de tu negocio.',
        en: 'Set up your business profile first.',
    },
    not_found: { status: 404, es: 'No encontramos lo que buscas.', en: 'We could not find that.' },
    request_too_large: { status: 413, es: 'La solicitud es demasiado grande.', en: 'The request is too large.' },
    unsupported_format: { status: 415, es: 'Envía los datos como JSON.', en: 'Send the data as JSON.' },
    too_many_requests: { status: 429, es: 'Inténtalo de nuevo en un minuto', en: 'Try again in a minute' },
    internal: {
        status: 500,
        es: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
        en: 'Something failed on our side. Try again.',
    },
    unavailable: {
        status: 503,
        es: 'El servicio no está disponible por ahora. Inténtalo en un momento.',
        en: 'The service is unavailable right now. Try again shortly.',
    },
    photo_missing: { status: 400, es: 'Falta la foto.', en: 'The photo is missing.' },
    photo_damaged: {
        status: 400,
        es: 'La foto está dañada o incompleta. Elige otra.',
        en: 'The photo is damaged or cut short. Choose another.',
    },
    photo_unknown: {
        status: 400,
        es: 'Una de las fotos ya no está disponible. Súbela de nuevo.',
        en: 'One of the photos is no longer available. Upload it again.',
    },
    photo_too_large: {
        status: 413,
        es: 'La foto pasa de 15 MB o de 70 megapíxeles.',
        en: 'The photo is over 15 MB or 70 megapixels.',
    },
    too_many_photos: {
        status: 429,
        es: 'Ya subiste todas las fotos que se permiten en un día. Mañana podrás subir más.',
        en: 'You have uploaded as many photos as are allowed in a day. You can upload more tomorrow.',
    },
    photo_format: {
        status: 415,
        es: 'El archivo no es una foto JPEG, PNG, WebP o HEIC.',
        en: 'The file is not a JPEG, PNG, WebP or HEIC photo.',
    },
} satisfies FailureTable;
