import type { Request, RequestHandler, Response } from 'express';
import { type AugmentedRequest, type Options, ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { RedisStore } from 'rate-limit-redis';
import type { Context } from '../context';
import { Failure } from '../failure';
import { viewerOf } from './guard.middleware';

export interface RateLimit {
    /** Calls a minute for each member, or for each IP among guests. */
    perMinute: number;
}

/** For a write whose route states no limit of its own. */
export const WRITE_RATE: RateLimit = { perMinute: 1200 };

/** An IPv6 customer has a whole subnet, which counts as one address. */
export const addressOf = (request: Request) => ipKeyGenerator(request.ip ?? '');

/** A member's id, or a guest's address. */
export const callerKey = (request: Request, response: Response) => viewerOf(response)?.id ?? addressOf(request);

const limiter = (limit: number, options: Partial<Options>): RequestHandler =>
    rateLimit({
        windowMs: 60_000,
        limit,
        legacyHeaders: false,
        validate: false,
        keyGenerator: callerKey,
        handler(request, _response, next) {
            const waitMs = Number((request as AugmentedRequest).rateLimit?.resetTime) - Date.now();
            next(new Failure('too_many_requests', { retryAfter: Math.max(1, Math.ceil(waitMs / 1000)) }));
        },
        ...options,
    });

export const limitRate = ({ redis, log }: Context, name: string, { perMinute }: RateLimit) =>
    limiter(perMinute, {
        store:
            redis &&
            new RedisStore({
                prefix: `rate:${name}:`,
                sendCommand: (...command) => redis.commands.sendCommand(command),
            }),
        // These limits only damp floods. Those that guard codes and passwords live in the database.
        passOnStoreError: true,
        logger: { error: (err) => log.warn({ err }, 'rate limit skipped'), warn: (err) => log.warn({ err }) },
    });

const LOOPBACK = /^(?:::1$|(?:::ffff:)?127\.)/;
const readLimiters = new WeakMap<Context, RequestHandler>();

/**
 * One budget for all of a caller's searches and other reads. Each process counts in its own memory, since a trip to
 * Redis would cost as much as a search. The operator's own programs on this machine are not counted.
 */
export function limitReads(context: Context): RequestHandler {
    const count = readLimiters.get(context) ?? limiter(context.settings.READS_PER_MINUTE, {});
    readLimiters.set(context, count);
    return (request, response, next) => (LOOPBACK.test(request.ip ?? '') ? next() : count(request, response, next));
}
