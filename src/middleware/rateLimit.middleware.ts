import type { RequestHandler } from 'express';
import { type AugmentedRequest, ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Context } from '../context';
import { Failure } from '../failure';
import { viewerOf } from './guard.middleware';

export interface RateLimit {
    /** Calls a minute for each member, or for each IP among guests. */
    perMinute: number;
}

export const limitRate = (_context: Context, _name: string, { perMinute }: RateLimit): RequestHandler =>
    rateLimit({
        windowMs: 60_000,
        limit: perMinute,
        legacyHeaders: false,
        validate: false,
        keyGenerator: (request, response) => viewerOf(response)?.id ?? ipKeyGenerator(request.ip ?? ''),
        handler(request, _response, next) {
            const waitMs = Number((request as AugmentedRequest).rateLimit?.resetTime) - Date.now();
            next(new Failure('too_many_requests', { retryAfter: Math.max(1, Math.ceil(waitMs / 1000)) }));
        },
    });
