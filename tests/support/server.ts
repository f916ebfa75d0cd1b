import { readSettings } from '../../src/config/settings';
import { startServer } from '../../src/server';
import { startSession } from '../../src/services/accounts/sessions.service';
import { clientFor } from './client';
import { migratedStore } from './database';
import { SAMPLE_PROFILE, samplePhone } from './samples';

/** The real server, in this process, on a database of its own. */
export async function startTestServer(variables: Record<string, string | undefined> = {}) {
    const store = await migratedStore();
    const settings = readSettings({ PORT: '0', LOG_LEVEL: 'error', ...store.variables, ...variables });
    const server = await startServer(settings);
    const url = `http://127.0.0.1:${server.port}`;

    return {
        url,
        context: server.context,
        db: server.context.db,
        guest: clientFor(url),
        /** Waits for the background tasks that earlier calls caused. */
        settle: server.settle,
        /** A signed-in member with a profile. `columns` override the row, as `{ role: 'moderator' }`. */
        async member(columns: object = {}) {
            const phone = samplePhone();
            const user = await server.context.db
                .insertInto('users')
                .values({ ...SAMPLE_PROFILE, authId: phone, whatsapp: phone, ...columns })
                .returningAll()
                .executeTakeFirstOrThrow();
            const { accessToken } = await startSession(server.context, user.id);
            return { ...clientFor(url, accessToken), id: user.id, user };
        },
        async stop() {
            await server.stop();
            await store.remove();
        },
    };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs one server for the tests of this file or block. */
export function useServer(variables?: Record<string, string>): TestServer {
    const server = {} as TestServer;
    beforeAll(async () => void Object.assign(server, await startTestServer(variables)));
    afterAll(() => server.stop());
    return server;
}
