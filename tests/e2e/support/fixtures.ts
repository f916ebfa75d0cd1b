import { type BrowserContextOptions, type Page, test as base, expect } from '@playwright/test';
import { clientFor } from '../../support/client';
import { migratedStore } from '../../support/database';
import { bundled } from '../../support/serverProcess';
import { SAMPLE_PASSWORD, signUp } from '../../support/signUp';

export type Member = Awaited<ReturnType<typeof signUp>>;
type Variables = Record<string, string | undefined>;

async function startMarket(variables: Variables) {
    const server = await bundled.spawnServer(variables);
    return {
        ...server,
        guest: clientFor(server.url),
        /** A new member with a profile, and a client that calls the API as them. */
        member: (profile?: object) => signUp(server.url, profile),
        /** Grants the role from the command line, which needs the embedded database to itself. */
        async moderator() {
            const member = await signUp(server.url, { businessName: 'Moderación de prueba' });
            await server.stop();
            await bundled.runCommand(variables, 'moderator', member.email);
            await server.start();
            return { ...member, user: (await member.get('/me')).body };
        },
        /** The last code that the server printed, once there is one. */
        async lastCode() {
            const codes = () => [...server.output().matchAll(/^Code for .*: (\d{6})$/gm)];
            await expect.poll(codes).not.toHaveLength(0);
            return codes().at(-1)[1];
        },
    };
}

interface Visit extends BrowserContextOptions {
    /** Starts signed in as this member. */
    as?: Member;
    /** Starts as a device that has never opened the app, and so meets Welcome. */
    firstStart?: boolean;
}

interface Fixtures {
    /** Extra settings for the server: `test.use({ settings: { … } })`. */
    settings: Variables;
    /** The real server with an empty store, for this test alone. */
    server: Awaited<ReturnType<typeof startMarket>>;
    /** Opens a path of the web app on a new device. */
    open(path: string, visit?: Visit): Promise<Page>;
    /** Addresses outside the server that pages opened. They are answered here and never reached. */
    outside: string[];
}

const stored = (name: string, state: object) => ({ name, value: JSON.stringify({ state, version: 0 }) });

export const test = base.extend<Fixtures>({
    settings: [{}, { option: true }],
    outside: async ({ browserName: _ }, use) => use([]),

    async server({ settings }, use) {
        const store = await migratedStore();
        const server = await startMarket({ ...store.variables, TRUST_PROXY: '1', ...settings });
        await use(server);
        await server.stop('SIGKILL');
        await store.remove();
        expect(server.output(), 'the server logged an error').not.toContain('"level":50');
    },

    async open({ browser, server, outside }, use) {
        const [devices, crashes] = [[], []];
        await use(async (path, { as, firstStart, ...options } = {}) => {
            const localStorage = [
                ...(firstStart ? [] : [stored('preferences', { welcomed: true })]),
                ...(as ? [stored('session', { user: as.user }), { name: 'signedIn', value: 'true' }] : []),
            ];
            const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
            const device = await browser.newContext({ baseURL: server.url, storageState, ...options });
            devices.push(device);
            device.on('weberror', (crash) => crashes.push(crash.error().stack));
            await device.route(/^https:/, (route) => {
                outside.push(route.request().url());
                return route.fulfill({ contentType: 'text/plain', body: 'outside' });
            });
            if (as) {
                const data = { email: as.email, password: SAMPLE_PASSWORD, useCookie: true };
                await expect(await device.request.post('/auth/login', { data })).toBeOK();
            }
            const page = await device.newPage();
            await page.goto(path);
            return page;
        });
        await Promise.all(devices.map((device) => device.close()));
        expect(crashes, 'the app threw').toEqual([]);
    },
});

export { expect };
