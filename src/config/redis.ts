import type { Logger } from 'pino';
import { StartupError } from './startupError';

const RECONNECT_MS = 500;

async function connect(url: string, log: Logger) {
    // It takes 30 MB, which a server without Redis is spared.
    const { createClient } = await import('redis');
    let state: 'starting' | 'up' | 'down' = 'starting';
    const client = createClient({
        url,
        // Otherwise commands would wait for Redis to come back.
        disableOfflineQueue: true,
        socket: { reconnectStrategy: () => state !== 'starting' && RECONNECT_MS },
    });
    client.on('ready', () => (state = 'up'));
    client.on('error', (err: unknown) => {
        if (state !== 'up') return;
        state = 'down';
        log.warn({ err }, 'Redis connection lost');
    });
    return client.connect().catch((error: Error) => {
        throw new StartupError(`Setting REDIS_URL: ${error.message}`);
    });
}

export async function openRedis(url: string, log: Logger) {
    return { commands: await connect(url, log), subscriber: await connect(url, log) };
}

export type Redis = Awaited<ReturnType<typeof openRedis>>;
