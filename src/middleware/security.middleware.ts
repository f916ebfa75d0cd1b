import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from '../context';

export function securityHeaders({ settings, publicUrl }: Context): RequestHandler[] {
    const isHttps = publicUrl.startsWith('https:');
    const headers = helmet({
        contentSecurityPolicy: {
            directives: {
                // Previews of picked photos are blob: and data: addresses, which the app also reads back.
                imgSrc: ["'self'", publicUrl, 'blob:', 'data:'],
                connectSrc: ["'self'", publicUrl, 'blob:', 'data:'],
                fontSrc: ["'self'"],
                styleSrc: ["'self'", "'unsafe-inline'"],
                upgradeInsecureRequests: isHttps ? [] : null,
            },
        },
        strictTransportSecurity: isHttps,
        crossOriginOpenerPolicy: isHttps,
        crossOriginResourcePolicy: { policy: 'cross-origin' },
    });
    if (settings.CORS_ORIGINS.length === 0) return [headers];
    return [headers, cors({ origin: settings.CORS_ORIGINS, credentials: true })];
}
