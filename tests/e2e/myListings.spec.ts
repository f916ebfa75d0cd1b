import { expect, expectAccessible, test } from './support';

const DAY_MS = 24 * 60 * 60 * 1000;

function myListingsOn(page) {
    const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
    const row = (title: string) => page.getByTestId('listing-card').filter({ hasText: title });
    return {
        button,
        row,
        tab: (name: string) => page.getByRole('tab', { name }),
        async choose(title: string, action: string) {
            await button(`Más opciones: ${title}`).click();
            await page.getByRole('dialog').getByRole('button', { name: action }).click();
        },
    };
}

test('a seller features, reprices, pauses, resumes, marks sold and deletes from the row', async ({ server, open }) => {
    const member = await server.member();
    const { id, title } = await member.publish();
    const page = await open('/app/mis-anuncios', { as: member });
    const { button, row, tab, choose } = myListingsOn(page);
    await expect(row(title)).toContainText('0 vistas y 0 contactos');

    await choose(title, 'Destacar');
    await expect(row(title)).toContainText('Destacado');

    await button(/^Precio y cantidad/).click();
    await page.getByRole('textbox', { name: 'Precio' }).fill('$1,250.5');
    await page.getByRole('textbox', { name: 'Cantidad' }).fill('7,5');
    await expect(page.getByText('$1,250.50 por metro')).toBeVisible();
    await expectAccessible(page);
    await button('Guardar').click();
    await expect(row(title)).toContainText('Hay 7.5 metros');

    await choose(title, 'Pausar');
    await tab('Pausados 1').click();
    await expect(row(title)).toBeVisible();
    await expectAccessible(page);
    await button('Reanudar').click();
    await tab('Activos 1').click();
    expect(await page.getByText('No tienes anuncios activos').count()).toBe(0);
    await expect(button('Registrar venta')).toBeEnabled();

    await page.context().setOffline(true);
    await expect(button('Registrar venta Sin conexión')).toBeDisabled();
    await page.context().setOffline(false);

    await choose(title, 'Marcar como vendido');
    await button('Sí, ya se vendió').click();
    await tab('Vendidos 1').click();
    await expect(button(/^Registrar venta/)).toBeDisabled();
    expect((await member.get(`/listings/${id}`)).body).toMatchObject({ status: 'sold', price: 1250.5, featured: true });

    await choose(title, 'Eliminar');
    await button('Sí, eliminar').click();
    await tab('Activos 0').click();
    await expect(page.getByText('Publica tu primer anuncio')).toBeVisible();
    await expectAccessible(page);
});

test('rows are compact, and the tab of a filled request is not called "Vendidos"', async ({ server, open }) => {
    const member = await server.member();
    const offer = await member.publish();
    const request = await member.publish({ kind: 'request', title: 'Busco popelina' });
    const page = await open('/app/mis-anuncios', { as: member });
    const { button, row, tab, choose } = myListingsOn(page);
    await expect(tab('Vendidos 0')).toBeVisible();
    expect((await row(offer.title).boundingBox()).height).toBeLessThan(125);

    await choose(request.title, 'Ya lo conseguí');
    await button('Sí, ya lo conseguí').click();
    await tab('Cerrados 1').click();
    await expect(row(request.title)).toContainText('Ya lo consiguió');
});

test('a seller with many listings searches them, finishes a server draft, sees matches and shares their page', async ({
    server,
    open,
}) => {
    const [member, buyer] = [await server.member(), await server.member()];
    await member.publish({ title: 'Mezclilla elástica índigo' });
    for (let lot = 1; lot <= 24; lot++) await member.publish({ title: `Mezclilla lote ${lot}` });
    await member.publish({ title: 'Mezclilla por terminar', status: 'draft' });
    await buyer.publish({ kind: 'request', title: 'Busco mezclilla elástica' });
    const page = await open('/app/mis-anuncios', { as: member, permissions: ['clipboard-read', 'clipboard-write'] });
    const { button, row, tab, choose } = myListingsOn(page);

    await button(/^Mezclilla por terminar Borrador/).click();
    await tab('Paso 4').click();
    await button('Publicar').click();
    await expect(tab('Activos 26')).toBeVisible();

    await page.getByRole('searchbox').pressSequentially('elastica');
    await expect(row('Mezclilla lote')).toHaveCount(0);
    await choose('Mezclilla elástica índigo', 'Quién busca esto');
    await expect(button(/^Se busca Busco mezclilla elástica/)).toBeVisible();
    await expectAccessible(page);
    await page.goBack();

    await button('Compartir mi página').click();
    await expect(page.getByText('Enlace copiado')).toBeVisible();
    const visitor = await open(await page.evaluate(() => navigator.clipboard.readText()));
    await expect(visitor.getByRole('link', { name: /^Mezclilla lote 24/ })).toBeVisible();
    await visitor.getByRole('link', { name: 'Ver todo y contactar' }).click();
    await expect(visitor.getByRole('button', { name: /^Mezclilla lote 24/ })).toBeVisible();
});

test('after 30 days the owner is asked whether it is still available, and yes confirms it', async ({
    server,
    open,
}) => {
    const member = await server.member();
    const { id, title, confirmedAt } = await member.publish();
    const page = await open('/app/mis-anuncios', { as: member });
    const { button, row } = myListingsOn(page);
    const question = page.getByText('¿Sigue disponible?');
    async function comeBackAfter(days: number) {
        await page.clock.setSystemTime(Date.parse(confirmedAt) + days * DAY_MS);
        await page.reload();
        await expect(row(title)).toBeVisible();
    }

    await comeBackAfter(29.5);
    await expect(question).toBeHidden();
    await comeBackAfter(30.5);
    await expect(question).toBeVisible();
    await expectAccessible(page);

    await button('Sí, sigue').click();
    await expect(page.getByText('Tu anuncio sigue activo')).toBeVisible();
    const { body } = await member.get(`/listings/${id}`);
    expect(body.status).toBe('active');
    expect(body.confirmedAt > confirmedAt).toBe(true);
});

test('a button being pressed never passes to the listing that a reload puts in its place', async ({ server, open }) => {
    const member = await server.member();
    await member.publish();
    const page = await open('/app/mis-anuncios', { as: member });
    const { button, row, tab } = myListingsOn(page);
    await expect(button('Registrar venta')).toBeVisible();

    let answer;
    const answered = new Promise((resolve) => (answer = resolve));
    await page.route('**/me/listings?*', (route) => answered.then(() => route.fallback()));
    await member.publish({ title: 'Gabardina caqui' });
    await tab('Inicio').click();
    await tab('Mis anuncios').click();

    const pressed = await button('Registrar venta').elementHandle();
    answer();
    await expect(row('Gabardina caqui')).toBeVisible();
    expect(await row('Gabardina caqui').evaluate((card, target) => card.contains(target), pressed)).toBe(false);
});
