import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import axios from 'axios';
import { http } from '../src/services/transport';

export const failure = (status: number, code: string, more = {}) => ({
    status,
    body: { error: { code, message: code, requestId: 'test', ...more } },
});

/**
 * Points the app's client at a scripted HTTP server, for the tests of one file. `on('GET /me', handler)` answers with
 * `{ status?, body? }`, or with 'drop' to cut the connection. Anything else gets a 404.
 */
export function localServer() {
    const handlers = new Map();
    const requests = [];
    const underWay = new Set();
    function adapter(config) {
        const exchange = axios.getAdapter('http')(config);
        underWay.add(exchange);
        return exchange.finally(() => underWay.delete(exchange));
    }
    const server = createServer(async (incoming, response) => {
        const url = new URL(incoming.url, 'http://127.0.0.1');
        const sent = await text(incoming);
        const request = {
            route: `${incoming.method} ${url.pathname}`,
            query: Object.fromEntries(url.searchParams),
            headers: incoming.headers,
            body: incoming.headers['content-type'] === 'application/json' && sent ? JSON.parse(sent) : sent,
        };
        requests.push(request);
        const reply = (await handlers.get(request.route)?.(request)) ?? failure(404, 'not_found');
        if (reply === 'drop') return void incoming.socket.destroy();
        response.writeHead(reply.status ?? 200, { 'content-type': 'application/json', connection: 'close' });
        response.end(JSON.stringify(reply.body));
    });

    beforeAll(async () => {
        await once(server.listen(0, '127.0.0.1'), 'listening');
        Object.assign(http.defaults, {
            baseURL: `http://127.0.0.1:${server.address().port}`,
            adapter: [adapter],
            proxy: false,
        });
    });
    beforeEach(() => {
        handlers.clear();
        requests.length = 0;
    });
    afterAll(async () => {
        server.closeAllConnections();
        server.close();
        // A call that fails after Jest's teardown can no longer import what it needs, and fails the run.
        while (underWay.size > 0) {
            await Promise.allSettled(underWay);
            await setImmediate();
        }
    });

    return {
        on: (route: string, handler) => void handlers.set(route, handler),
        received: (route: string) => requests.filter((request) => request.route === route),
    };
}
