import { createServer } from 'node:http';
import { once } from 'node:events';
import { expect, test } from './support';

const keptPaths = (page) =>
    page.evaluate(async () => {
        const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
        const requests = (await Promise.all(stores.map((store) => store.keys()))).flat();
        return requests.map(({ url }) => new URL(url).pathname);
    });

const untilKept = (page, name: string) => expect.poll(async () => String(await keptPaths(page))).toContain(name);

const build = (page) => page.locator('meta[name="build"]').getAttribute('content');

/** Stands in for the server after an upgrade: another page and worker, and none of the old files. */
async function upgrade(server, page) {
    const old = await build(page);
    const [html, worker] = await Promise.all(
        ['/', '/service-worker.js'].map(async (path) => (await fetch(server.url + path)).text()),
    );
    await server.stop();
    const upgraded = createServer(({ url }, response) => {
        const send = (type: string, text: string) => response.writeHead(200, { 'Content-Type': type }).end(text);
        if (url === '/service-worker.js')
            send('text/javascript', worker.replace(old, 'next').replace(/\[".*"\]/, '[]'));
        else if (/^\/(app\/|$)/.test(url)) send('text/html', html.replace(old, 'next').replace(/<script.*script>/, ''));
        else response.writeHead(404).end();
    });
    await once(upgraded.listen(Number(new URL(server.url).port), '127.0.0.1'), 'listening');
    return () => {
        upgraded.closeAllConnections();
        upgraded.close();
    };
}

test('a member starts offline, and a screen that was never fetched opens on reconnecting', async ({ server, open }) => {
    const listing = await (await server.member()).publish();
    const page = await open('/app/inicio', { as: await server.member() });
    await expect(page.getByText(listing.title)).toBeVisible();
    await untilKept(page, 'MyListingsScreen');
    await expect.poll(() => page.evaluate(() => localStorage.queries)).toContain(listing.id);

    await server.stop();
    await page.context().setOffline(true);
    await page.reload();
    await expect(page.getByText(listing.title)).toBeVisible();
    await page.getByRole('tab', { name: 'Mis anuncios' }).click();
    await expect(page.getByRole('tab', { name: /Activos/ })).toBeVisible();

    await page.goto('/app/cuenta/bloqueados');
    await expect(page.getByRole('button', { name: 'Reintentar' })).toBeVisible();
    await server.start();
    await page.context().setOffline(false);
    await expect(page.getByRole('heading', { name: /bloqueados/i }).first()).toBeVisible();
});

test("only the app's own files are kept, and a shared page is never one of them", async ({ server, open }) => {
    const seller = await server.member();
    const listing = await seller.publish({ photos: [await seller.upload()] });
    const page = await open('/app/inicio');
    await untilKept(page, 'FavoritesScreen');
    await page.reload();
    await expect(page.getByText(listing.title)).toBeVisible();

    expect((await page.goto(`/anuncio/${listing.id}`)).fromServiceWorker()).toBe(false);
    expect((await keptPaths(page)).filter((path) => !/^\/(_expo|assets)\//.test(path))).toEqual(['/']);
});

test('a guest is spared the gazetteer, which a member gets for posting offline', async ({ server, open }) => {
    const guest = await open('/app/inicio');
    const member = await open('/app/inicio', { as: await server.member() });
    await untilKept(member, '/places-');
    await untilKept(guest, 'AccountScreen');
    const asked = await guest.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    expect(asked.filter((address) => address.includes('/places-'))).toEqual([]);
});

test('a screen whose code went in an upgrade opens in the new app', async ({ server, open }) => {
    const page = await open('/app/inicio', { as: await server.member() });
    await untilKept(page, 'AccountScreen');
    const finish = await upgrade(server, page);
    try {
        await page.getByRole('button', { name: /^Avisos/ }).click();
        await expect(page.locator('meta[name="build"]')).toHaveAttribute('content', 'next');
        await expect(page).toHaveURL(/\/app\/avisos$/);
    } finally {
        finish();
    }
});

test('an upgrade replaces the kept app by the second start', async ({ server, open }) => {
    const page = await open('/app/inicio');
    await untilKept(page, 'AccountScreen');
    const finish = await upgrade(server, page);
    try {
        await page.reload();
        await expect.poll(() => page.evaluate(() => caches.keys())).toEqual(['app-next']);
        await page.reload();
        expect(await build(page)).toBe('next');
    } finally {
        finish();
    }
});

test('the "…" menu, whose code went in an upgrade, brings the new app', async ({ server, open }) => {
    const { id } = await (await server.member()).publish();
    const page = await open(`/app/anuncio/${id}`);
    await untilKept(page, 'AccountScreen');
    const finish = await upgrade(server, page);
    try {
        await page.getByRole('button', { name: 'Más opciones' }).click();
        await expect(page.locator('meta[name="build"]')).toHaveAttribute('content', 'next');
    } finally {
        finish();
    }
});

test('a browser that holds a newer build is sent the older one after a rollback', async ({ server }) => {
    const newerCopy = { 'If-Modified-Since': new Date(Date.now() + 60_000).toUTCString() };
    for (const path of ['/', '/app/inicio', '/service-worker.js'])
        await server.guest.get(path).set(newerCopy).expect(200);
});
