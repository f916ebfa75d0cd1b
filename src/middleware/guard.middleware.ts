import type { Access } from '@mercado-textil/domain';
import type { Request, RequestHandler, Response } from 'express';
import type { Context } from '../context';
import { checkAccess } from '../services/accounts/access';
import { type Viewer, identify } from '../services/accounts/viewer.service';
import { type MarketView, viewMarketWith } from '../services/search/sync/market.service';

export const viewerOf = (response: Response) => response.locals.viewer as Viewer | null;

export const marketViewOf = (response: Response) => response.locals.marketView as MarketView;

const tokenOf = ({ headers }: Request) => headers.authorization?.replace(/^Bearer /i, '') || undefined;

export const guard =
    (context: Context, access: Access): RequestHandler =>
    async (request, response, next) => {
        // The routes that renew or end a sign-in must work with an expired token.
        const token = request.path.startsWith('/auth/') ? undefined : tokenOf(request);
        const viewer = token ? await identify(context, token) : null;
        checkAccess(access, viewer);
        response.locals.viewer = viewer;
        next();
    };

/** The guard of searches, which anyone may make. One read brings both the index and the caller up to date. */
export const searchGuard =
    (context: Context): RequestHandler =>
    async (request, response, next) => {
        [response.locals.marketView, response.locals.viewer] = await viewMarketWith(context, tokenOf(request));
        next();
    };
