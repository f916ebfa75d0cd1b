import type { RequestHandler } from 'express';
import { type AugmentedRequest, ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { RedisStore } from 'rate-limit-redis';
import type { Context } from '../context';
import { Failure } from '../failure';
import { viewerOf } from './guard.middleware';

export interface RateLimit {
    /** Calls a minute for each member, or for each IP among guests. */
    perMinute: number;
}

export const limitRate = ({ redis, log }: Context, name: string, { perMinute }: RateLimit): RequestHandler =>
    rateLimit({
        windowMs: 60_000,
        limit: perMinute,
        legacyHeaders: false,
        validate: false,
        store:
            redis &&
            new RedisStore({
                prefix: `rate:${name}:`,
                sendCommand: (...command) => redis.commands.sendCommand(command),
            }),
        // These limits only damp floods. Those that guard codes and passwords live in the database.
        passOnStoreError: true,
        logger: { error: (err) => log.warn({ err }, 'rate limit skipped'), warn: (err) => log.warn({ err }) },
        keyGenerator: (request, response) => viewerOf(response)?.id ?? ipKeyGenerator(request.ip ?? ''),
        handler(request, _response, next) {
            const waitMs = Number((request as AugmentedRequest).rateLimit?.resetTime) - Date.now();
            next(new Failure('too_many_requests', { retryAfter: Math.max(1, Math.ceil(waitMs / 1000)) }));
        },
    });
