import type { ErrorEnvelope, FailureCode, FieldErrors } from '@mercado-textil/domain';
import type { AxiosError } from 'axios';
import { currentTexts } from '../i18n';

interface Details {
    /** `refused` means that the server answered; the others, that it did not. */
    kind: 'refused' | 'offline' | 'timeout' | 'cancelled';
    status?: number;
    code?: FailureCode;
    fields?: FieldErrors;
    /** Seconds to wait, on a 429. */
    retryAfter?: number;
}

/** What every failed call throws. Its message is in the user's language and fit to show. */
export class ApiError extends Error {
    readonly kind: Details['kind'];
    /** 0 when there was no answer. */
    readonly status: number;
    readonly code?: FailureCode;
    readonly fields: FieldErrors;
    readonly retryAfter?: number;

    constructor(message: string, { kind, status = 0, code, fields = {}, retryAfter }: Details) {
        super(message);
        this.name = 'ApiError';
        this.kind = kind;
        this.status = status;
        this.code = code;
        this.fields = fields;
        this.retryAfter = retryAfter;
    }

    /** Trying the same call again may work. */
    get transient(): boolean {
        return this.kind === 'offline' || this.kind === 'timeout' || this.status >= 500;
    }
}

// Checked by hand, to keep zod out of the first download.
const isEnvelope = (reply: unknown): reply is ErrorEnvelope =>
    typeof (reply as Partial<ErrorEnvelope> | null)?.error?.requestId === 'string';

export function toApiError({ response, code, config }: AxiosError, waitedMs: number): ApiError {
    const { errors } = currentTexts().common;
    if (code === 'ERR_CANCELED') return new ApiError(errors.unexpected, { kind: 'cancelled' });
    // Android reports its own timeout as any other network error, so only the time waited tells them apart.
    const waitedOut = !response && waitedMs >= (config?.timeout || Infinity);
    if (code === 'ETIMEDOUT' || waitedOut) return new ApiError(errors.timeout, { kind: 'timeout' });
    if (!response) return new ApiError(errors.offline, { kind: 'offline' });
    // A proxy in front of the server answers without our envelope.
    const failure = isEnvelope(response.data) ? response.data.error : undefined;
    return new ApiError(failure?.message ?? errors.unexpected, {
        kind: 'refused',
        status: response.status,
        code: failure?.code as FailureCode | undefined,
        fields: failure?.fields,
        retryAfter: failure?.retryAfter ?? (Number(response.headers['retry-after']) || undefined),
    });
}

export const errorMessage = (error: unknown) =>
    error instanceof ApiError ? error.message : currentTexts().common.errors.unexpected;

export const isTransient = (error: unknown): boolean => error instanceof ApiError && error.transient;

/** No reply came, so the call may or may not have had its effect. */
export const isUnanswered = (error: unknown): boolean => error instanceof ApiError && error.kind !== 'refused';

/** The server answered, and would answer the same again. */
export const isFinal = (error: unknown): boolean => error instanceof ApiError && !error.transient;

export const failedWith = (error: unknown, code: FailureCode): error is ApiError =>
    error instanceof ApiError && error.code === code;
