import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Context } from '../context';

export const REQUEST_ID = 'X-Request-Id';

/** Logs the route's pattern and never its URL or body, which hold what people typed. */
export const logRequests =
    ({ log }: Context): RequestHandler =>
    (request, response, next) => {
        const given = request.get(REQUEST_ID);
        const requestId = given && /^[\w-]{8,64}$/.test(given) ? given : randomUUID();
        const started = performance.now();
        response.setHeader(REQUEST_ID, requestId);
        response.on('finish', () => {
            const { method } = request;
            const route = (request.route as { path: string } | undefined)?.path;
            const status = response.statusCode;
            const level = method === 'GET' && status < 400 ? 'debug' : 'info';
            log[level]({ requestId, method, route, status, ms: Math.round(performance.now() - started) }, 'request');
        });
        next();
    };
