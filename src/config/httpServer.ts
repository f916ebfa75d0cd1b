import { IncomingMessage, ServerResponse, createServer } from 'node:http';
import type { Express } from 'express';

/**
 * Express gives each request and response its own prototypes, and V8 runs far slower on objects whose prototype was
 * changed. So this server makes them with those prototypes from the start.
 */
export function createHttpServer() {
    class AppRequest extends IncomingMessage {}
    class AppResponse extends ServerResponse<AppRequest> {}
    const http = createServer({ IncomingMessage: AppRequest, ServerResponse: AppResponse });

    function mount(app: Express): void {
        Object.assign(app, {
            request: Object.setPrototypeOf(AppRequest.prototype, app.request) as unknown,
            response: Object.setPrototypeOf(AppResponse.prototype, app.response) as unknown,
        });
        http.on('request', app);
    }
    return { http, mount };
}
