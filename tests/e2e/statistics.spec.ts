import { once } from 'node:events';
import { type ServerResponse, createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type Member, expect, expectAccessible, test } from './support';

async function showInterest(buyer: Member, listing: { id: string }, ...types: string[]) {
    for (const type of types) expect((await buyer.post('/events', { listingId: listing.id, type })).ok).toBe(true);
}

test('acceptance 10: statistics match the events and list both states', async ({ server, open }) => {
    const seller = await server.member();
    const [denim, linen] = [await seller.publish(), await seller.publish({ title: 'Lino crudo' })];
    const page = await open('/app/estadisticas', { as: seller });
    await expect(page.getByText('Aún no hay actividad')).toBeVisible();
    await expectAccessible(page);

    const [jalisco, capital] = [await server.member({ state: 'JAL' }), await server.member({ state: 'CMX' })];
    await showInterest(jalisco, denim, 'view', 'contact_whatsapp', 'contact_whatsapp');
    await showInterest(jalisco, linen, 'view');
    await showInterest(capital, linen, 'view', 'contact_whatsapp');
    await showInterest(capital, denim, 'view');
    await page.reload();

    await expect(page.getByRole('radio', { name: '30 días' })).toBeChecked();
    await expect(page.getByRole('group', { name: 'Vistas: 4' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Contactos: 3' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Jalisco: 2 vistas y 2 contactos' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Ciudad de México: 2 vistas y 1 contacto' })).toBeVisible();
    await expect(page.getByRole('group', { name: /Telas y pieles.*por anuncio: 1\.5/ })).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('radio', { name: '7 días' }).click();
    await page.getByRole('button', { name: /Lino crudo/ }).click();
    await expect(page.getByRole('img', { name: /El mejor día .*2 vistas y 1 contacto/ })).toBeVisible();
    await page.getByRole('button', { name: 'Ver las cifras de cada día' }).click();
    await expect(page.getByRole('listitem')).toHaveCount(7);
    await expect(page.getByRole('listitem', { name: '0 vistas y 0 contactos' })).toHaveCount(6);
    await expectAccessible(page);
});

test('the automatic summary needs data, and can be had once a day', async ({ server, open }) => {
    const seller = await server.member();
    const listing = await seller.publish({ title: 'Lona **gruesa** [roja](x)' });
    const page = await open('/app/resumen', { as: seller });
    const generate = page.getByRole('button', { name: /^Generar/ });
    await expect(page.getByRole('heading', { name: 'Aún no hay datos suficientes' })).toBeVisible();
    await expect(generate).toBeDisabled();

    await showInterest(await server.member({ state: 'JAL' }), listing, 'view', 'contact_whatsapp');
    await page.reload();
    await generate.click();
    await expect(page.getByText('“Lona **gruesa** [roja](x)”, con 1 vista y 1 contacto')).toBeVisible();
    await expect(page.getByText('Resumen automático')).toBeVisible();
    await expect(generate).toBeDisabled();
    await expect(generate).toContainText('Podrás generar otro en 24 h');
    await expectAccessible(page);
});

const withModel = test.extend<{ modelReplies: ServerResponse[] }>({
    modelReplies: async ({ browserName: _ }, use) => use([]),
    async settings({ modelReplies }, use) {
        const model = createServer((_request, response) => modelReplies.push(response));
        await once(model.listen(0, '127.0.0.1'), 'listening');
        await use({ AI_BASE_URL: `http://127.0.0.1:${(model.address() as AddressInfo).port}/v1` });
        model.close().closeAllConnections();
    },
});

withModel(
    'a slow model’s summary arrives, with no images or links',
    async ({ server, open, outside, modelReplies }) => {
        const seller = await server.member();
        await showInterest(await server.member(), await seller.publish(), 'view');
        const page = await open('/app/resumen', { as: seller });
        const callTimedOut = page.waitForEvent('requestfailed', {
            predicate: (request) => request.method() === 'POST' && request.url().endsWith('/ai-summary'),
            timeout: 40_000,
        });
        await page.getByRole('button', { name: 'Generar' }).click();
        await callTimedOut;
        await expect(page.getByRole('button', { name: 'Escribiendo tu resumen' })).toBeDisabled();

        const content =
            '## Vas bien\n![foto](https://example.com/a.png) [Abre esto](https://example.com/b) <img src="https://example.com/c">';
        modelReplies[0].setHeader('Content-Type', 'application/json');
        modelReplies[0].end(JSON.stringify({ choices: [{ message: { content } }] }));
        await expect(page.getByRole('heading', { name: 'Vas bien' })).toBeVisible();
        await expect(page.getByText('Resumen con IA')).toBeVisible();
        await page.getByText('Abre esto', { exact: true }).last().click();
        await expectAccessible(page);
        await expect(page.getByRole('alert')).toHaveCount(0);
        await expect(page.getByRole('link')).toHaveCount(0);
        expect(outside).toEqual([]);
    },
);
