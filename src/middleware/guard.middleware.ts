import type { Access } from '@mercado-textil/domain';
import type { RequestHandler, Response } from 'express';
import type { Context } from '../context';
import { checkAccess } from '../services/accounts/access';
import { type Viewer, identify } from '../services/accounts/viewer.service';

export const viewerOf = (response: Response) => response.locals.viewer as Viewer | null;

export const guard =
    (context: Context, access: Access): RequestHandler =>
    async (request, response, next) => {
        // The routes that renew or end a sign-in must work with an expired token.
        const header = request.path.startsWith('/auth/') ? undefined : request.headers.authorization;
        const viewer = header ? await identify(context, header.replace(/^Bearer /i, '')) : null;
        checkAccess(access, viewer);
        response.locals.viewer = viewer;
        next();
    };
