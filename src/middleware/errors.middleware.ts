import type { ErrorEnvelope, FailureCode } from '@mercado-textil/domain';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Context } from '../context';
import { Failure } from '../failure';
import { languageOf } from './language';
import { REQUEST_ID } from './requestLog.middleware';

const BY_ERROR_CODE: Record<string, FailureCode> = {
    // A foreign key: the member or listing was deleted while this request ran.
    23503: 'not_found',
    // A deadlock, which the database has already broken.
    '40P01': 'unavailable',
    // A full disk, as the database and the file system each say it.
    53100: 'unavailable',
    ENOSPC: 'unavailable',
};

function asFailure(error: unknown): Failure {
    if (error instanceof Failure) return error;
    const { status, code = '' } = error as { status?: number; code?: string };
    if (BY_ERROR_CODE[code]) return new Failure(BY_ERROR_CODE[code]);
    // Express and its body parser mark the caller's mistakes with a status.
    if (status === 413) return new Failure('request_too_large');
    if (status === 415) return new Failure('unsupported_format');
    if (status === 404) return new Failure('not_found');
    return new Failure(status && status < 500 ? 'unreadable_request' : 'internal');
}

export const refuseUnknownPaths: RequestHandler = () => {
    throw new Failure('not_found');
};

export const sendErrors =
    ({ log }: Context): ErrorRequestHandler =>
    (error: unknown, request, response, next) => {
        if (response.headersSent) return next(error);
        const failure = asFailure(error);
        const requestId = String(response.getHeader(REQUEST_ID));
        if (failure.status >= 500) log.error({ err: failure.cause ?? error, requestId }, 'request failed');
        if (failure.details.retryAfter) response.setHeader('Retry-After', failure.details.retryAfter);
        const envelope: ErrorEnvelope = { error: { ...failure.describe(languageOf(request)), requestId } };
        response.status(failure.status).set('Cache-Control', 'no-store').json(envelope);
    };
