import { IDEMPOTENCY_KEY_MAX, type Route, idField, pathOf } from '@mercado-textil/domain';
import type { Request, RequestHandler, Response, Router } from 'express';
import type { Context } from '../context';
import type { Call, Controller, SearchController } from '../controllers/controller';
import { Failure } from '../failure';
import { readJson } from '../middleware/body.middleware';
import { guard, marketViewOf, searchGuard, viewerOf } from '../middleware/guard.middleware';
import { languageOf } from '../middleware/language';
import { type RateLimit, WRITE_RATE, limitRate, limitReads } from '../middleware/rateLimit.middleware';
import { packReply, sendReply, takesGzip } from '../middleware/reply';
import { withUpload } from '../middleware/upload.middleware';
import { validOrFail } from '../validation';

export interface Endpoint {
    route: Route;
    mount(router: Router, context: Context): void;
}

/** Something that is not an id names nothing. */
function idsIn({ params }: Request) {
    const ids = Object.entries(params).map(([name, value]) => [name, idField.safeParse(value).data]);
    if (ids.some(([, id]) => !id)) throw new Failure('not_found');
    return Object.fromEntries(ids) as Record<string, string>;
}

function idempotencyOf(route: Route, request: Request, ownerId: string, body: unknown) {
    const key = request.get('Idempotency-Key');
    if (!key) return null;
    if (key.length > IDEMPOTENCY_KEY_MAX) throw new Failure('invalid_input', { field: 'Idempotency-Key' });
    return { ownerId, path: pathOf(route, idsIn(request)), key, body };
}

function callOf<R extends Route>(context: Context, route: R, request: Request, response: Response): Call<R> {
    const viewer = viewerOf(response);
    const language = languageOf(request);
    const params = idsIn(request);
    const query = route.query && validOrFail(route.query, request.query, language);
    const body = route.body && validOrFail(route.body, request.body ?? {}, language);
    return {
        context,
        viewer,
        language,
        params,
        query,
        body,
        file: request.file?.buffer,
        idempotency: route.idempotent && viewer ? idempotencyOf(route, request, viewer.id, body) : null,
        request,
        response,
    } as Call<R>;
}

function answer<R extends Route>(
    context: Context,
    route: R,
    controller: (call: Call<R>) => Promise<unknown>,
): RequestHandler {
    return async (request, response) => {
        const reply = await controller(callOf(context, route, request, response));
        if (response.headersSent) return;
        response.setHeader('Cache-Control', 'no-store');
        if (route.response) sendReply(response, route.created ? 201 : 200, packReply(reply, takesGzip(request)));
        else response.status(204).end();
    };
}

/** Joins a route's contract to its controller: guard, rate limit, body, schemas, then the reply. */
export function endpoint<R extends Route>(route: R, controller: Controller<R>, limit?: RateLimit): Endpoint {
    return {
        route,
        mount(router, context) {
            const steps = [
                guard(context, route.access),
                route.method === 'get' && !limit
                    ? limitReads(context)
                    : limitRate(context, `${route.method} ${route.path}`, limit ?? WRITE_RATE),
            ];
            if (route.body && !route.upload) steps.push(readJson);
            const handler = answer(context, route, controller);
            router[route.method](route.path, ...steps, route.upload ? withUpload(context, route, handler) : handler);
        },
    };
}

/** A read that the search index answers. */
export function searchEndpoint<R extends Route & { method: 'get'; access: 'anyone' }>(
    route: R,
    controller: SearchController<R>,
): Endpoint {
    return {
        route,
        mount(router, context) {
            const search = (call: Call<R>) => controller(call, marketViewOf(call.response));
            router.get(route.path, searchGuard(context), limitReads(context), answer(context, route, search));
        },
    };
}
