import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buildApp } from './app';
import { createHttpServer } from './config/httpServer';
import { type Settings, publicUrlOf } from './config/settings';
import { StartupError } from './config/startupError';
import { type Context, closeContext, openContext } from './context';
import { JOBS } from './jobs';
import { startScheduler } from './jobs/scheduler';
import { startWorker } from './jobs/worker';
import { checkAccess } from './services/accounts/access';
import { identify } from './services/accounts/viewer.service';
import { startCountingMisses } from './services/insights/missedSearches.service';
import { startSearch } from './services/search/sync/market.service';

interface RunningServer {
    context: Context;
    port: number;
    /** Resolves when the background tasks that are due have run. */
    settle(): Promise<void>;
    /** Finishes the requests and the task under way, then lets go of everything. */
    stop(): Promise<void>;
}

const DRAIN_MS = 25_000;

/** Stops taking connections, and closes each open one once its request is answered. */
async function drain(http: Server): Promise<void> {
    http.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
    const sweep = setInterval(() => http.closeIdleConnections(), 100);
    const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
    await new Promise((closed) => http.close(closed));
    clearInterval(sweep);
    clearTimeout(deadline);
}

async function listen(context: Context): Promise<RunningServer> {
    const { settings } = context;
    if (settings.DEMO) await (await import('./demo')).seedDemo(context);
    const search = await startSearch(context);

    const { http, mount } = createHttpServer();
    http.listen(settings.PORT, settings.HOST);
    await once(http, 'listening').catch(async (error: Error) => {
        await search.stop();
        throw new StartupError(`Settings HOST and PORT: ${error.message}`);
    });
    // With PORT=0 the address is known only now.
    const { port } = http.address() as AddressInfo;
    context.publicUrl = publicUrlOf(settings, port);

    mount(buildApp(context));
    context.realtime.attach(http, async (token) => {
        const viewer = await identify(context, token);
        checkAccess('member', viewer);
        return viewer;
    });
    const worker = startWorker(context, JOBS);
    const scheduler = startScheduler(context, JOBS);
    const misses = startCountingMisses(context);

    return {
        context,
        port,
        settle: worker.drain,
        async stop() {
            context.realtime.close();
            await Promise.all([drain(http), worker.stop(), scheduler.stop()]);
            await misses.stop();
            await search.stop();
            await closeContext(context);
        },
    };
}

export async function startServer(settings: Settings): Promise<RunningServer> {
    const context = await openContext(settings);
    try {
        return await listen(context);
    } catch (error) {
        await closeContext(context);
        throw error;
    }
}
