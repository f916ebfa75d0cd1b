import compression from 'compression';
import express, { type Express } from 'express';
import type { Context } from './context';
import { refuseUnknownPaths, sendErrors } from './middleware/errors.middleware';
import { logRequests } from './middleware/requestLog.middleware';
import { securityHeaders } from './middleware/security.middleware';
import { ENDPOINTS } from './routes';
import { mountAppLinks } from './routes/appLinks.routes';
import { mountDigestPages } from './routes/digest.routes';
import { mountApiDocs } from './routes/docs.routes';
import { mountMediaFiles } from './routes/media.routes';
import { mountPublicPages } from './routes/publicPage.routes';
import { mountWebApp } from './routes/webApp.routes';

export function buildApp(context: Context): Express {
    const app = express();
    app.set('trust proxy', context.settings.TRUST_PROXY ?? 0);
    app.set('etag', false);
    app.use(logRequests(context), securityHeaders(context));

    for (const endpoint of ENDPOINTS) endpoint.mount(app, context);
    // Endpoints pack their own replies.
    app.use(compression());
    mountMediaFiles(app, context);
    mountPublicPages(app, context);
    mountDigestPages(app, context);
    mountAppLinks(app, context);
    mountApiDocs(
        app,
        ENDPOINTS.map((endpoint) => endpoint.route),
    );
    mountWebApp(app);

    app.use(refuseUnknownPaths, sendErrors(context));
    return app;
}
