import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { APP_NAME } from '@mercado-textil/domain';
import { WEB_APP_DIR } from '../../src/config/paths';
import { expect, expectAccessible, test } from './support';

test('a member stays signed in across a reload, and a guest is asked to sign in', async ({ server, open }) => {
    const member = await open('/app/mis-anuncios', { as: await server.member() });
    const account = member.waitForResponse((reply) => reply.url().endsWith('/me') && reply.ok());
    await member.reload();
    await account;
    await expect(member.getByRole('button', { name: /Iniciar sesión|Entrar/ })).toHaveCount(0);

    const guest = await open('/app/publicar');
    await expect(guest.getByRole('button', { name: /Iniciar sesión|Entrar/ })).toBeVisible();
    await expectAccessible(guest);
});

test('a first visit names the app while it loads, and asks for the listings once', async ({ server, open }) => {
    const shell = await (await fetch(`${server.url}/app/inicio`)).text();
    expect(shell).toContain(`content: '${APP_NAME}'`);
    expect(shell).not.toMatch(/%[A-Z_]+%/);

    const listing = await (await server.member()).publish();
    const page = await open('/app/inicio');
    await expect(page.getByText(listing.title)).toBeVisible();
    await page.waitForLoadState('networkidle');
    const asked = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    expect(asked.filter((address) => address.includes('/listings'))).toHaveLength(1);
});

test('a return draws the kept cards before any schema is built, and then reloads them', async ({ server, open }) => {
    const seller = await server.member();
    const kept = await seller.publish();
    const page = await open('/app/inicio', { as: await server.member() });
    await expect.poll(() => page.evaluate(() => localStorage.queries)).toContain(kept.id);
    await seller.publish({ title: 'Recién publicado' });

    // zod sets this global as it loads, which the preloaded wizard makes it do.
    await page.addInitScript(`Object.defineProperty(window, '__zod_globalConfig', { configurable: true, set(value) {
        window.cardsBeforeZod = document.querySelectorAll('[data-testid="listing-card"]').length;
        Object.defineProperty(window, '__zod_globalConfig', { value });
    } })`);
    await page.reload();
    await expect(page.getByText('Recién publicado')).toBeVisible();
    await expect.poll(() => page.evaluate('window.cardsBeforeZod')).toBeGreaterThan(0);
});

test('a browser too old for the app is told so', async ({ server, open }) => {
    const page = await open('/app/inicio');
    const message = page.getByRole('heading', { name: 'Actualiza tu navegador' });
    await expect(message).toBeHidden();

    // A browser skips a rule that it does not know.
    const shell = await (await fetch(`${server.url}/app/inicio`)).text();
    await page.goto('about:blank');
    await page.setContent(shell.replaceAll('@layer', '@unknown'));
    await expect(message).toBeInViewport();
});

test('Home’s JavaScript has no schemas, and stays within 450 kB gzipped', async ({ server }) => {
    const read = async (path: string) => (await fetch(server.url + path)).text();
    const addresses = Array.from(
        (await read('/app/inicio')).matchAll(/<script src="(.+?)"/g),
        ([, address]) => address,
    );
    const code = (await Promise.all(addresses.map(read))).join('');
    expect(code.includes('listing-card')).toBe(true);
    expect(code.includes('__zod_globalConfig')).toBe(false);
    expect(gzipSync(code, { level: 9 }).length).toBeLessThanOrEqual(450_000);
});

// Lint covers our own code. This covers the libraries too.
test('no script has syntax that Safari 15.4 rejects', () => {
    const scripts = readdirSync(WEB_APP_DIR, { recursive: true }).filter((name) => name.endsWith('.js'));
    const lookbehindOrStaticBlock = /\(\?<[=!]|\bstatic ?\{/;
    expect(scripts.length).toBeGreaterThan(1);
    expect(
        scripts.filter((name) => lookbehindOrStaticBlock.test(readFileSync(join(WEB_APP_DIR, name), 'utf8'))),
    ).toEqual([]);
});
