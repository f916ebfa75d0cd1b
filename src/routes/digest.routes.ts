import { api, stopDigestPath } from '@mercado-textil/domain';
import type { Router } from 'express';
import type { Context } from '../context';
import * as digest from '../controllers/digest.controller';
import { limitReads } from '../middleware/rateLimit.middleware';
import { endpoint } from './endpoint';

export const digestEndpoints = [
    endpoint(api.myDigest, digest.show),
    endpoint(api.setDigest, digest.set, { perMinute: 60 }),
    endpoint(api.requestDigestCode, digest.sendCode, { perMinute: 20 }),
];

export function mountDigestPages(router: Router, context: Context): void {
    router.route(stopDigestPath(':token')).all(limitReads(context)).get(digest.askToStop).post(digest.stop(context));
}
