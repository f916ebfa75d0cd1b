import { WEB_APP_PATH } from '@mercado-textil/domain';
import type { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import { WEB_APP_DIR } from '../config/paths';

// Expo puts a hash of each file's content into these names.
const HASHED = /[\\/](_expo|assets)[\\/]/;

// A file's date and size do not tell builds apart: after a rollback it is older, and a browser would be told to keep its own.
const NO_VALIDATORS = { etag: false, lastModified: false };

export function mountWebApp(router: Router): void {
    router.get(['/', `${WEB_APP_PATH}{/*screen}`], (_request, response) => {
        response.sendFile('index.html', {
            ...NO_VALIDATORS,
            root: WEB_APP_DIR,
            headers: { 'Cache-Control': 'no-cache' },
        });
    });
    router.use(
        serveCompressed(WEB_APP_DIR, {
            enableBrotli: true,
            orderPreference: ['br'],
            index: false,
            serveStatic: {
                ...NO_VALIDATORS,
                setHeaders(response, file) {
                    const isHashed = HASHED.test(file.slice(WEB_APP_DIR.length));
                    response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
                },
            },
        }),
    );
}
