import type { ErrorEnvelope } from '@mercado-textil/domain';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Context } from '../context';
import { Failure } from '../failure';
import { languageOf } from './language';
import { REQUEST_ID } from './requestLog.middleware';

function asFailure(error: unknown): Failure {
    if (error instanceof Failure) return error;
    // Express and its body parser mark the caller's mistakes with a status.
    const { status } = error as { status?: number };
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
        if (failure.status >= 500) log.error({ err: error, requestId }, 'request failed');
        if (failure.details.retryAfter) response.setHeader('Retry-After', failure.details.retryAfter);
        const envelope: ErrorEnvelope = { error: { ...failure.describe(languageOf(request)), requestId } };
        response.status(failure.status).set('Cache-Control', 'no-store').json(envelope);
    };
