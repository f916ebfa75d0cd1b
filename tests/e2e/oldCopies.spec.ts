import { expect, expectAccessible, test } from './support';
import { homeOn } from './support/finding';
import { sellingOn } from './support/selling';
import { wizardOn } from './support/wizard';

const DENIM = 'Mezclilla rígida 14 oz';

/** A seller on My listings, whose API client stands for their second device. */
async function sellerWith({ server, open }, fields = {}) {
    const seller = await server.member();
    const { id } = await seller.publish(fields);
    const page = await open('/app/mis-anuncios', { as: seller });
    const selling = sellingOn(page);
    await expect(selling.row(DENIM)).toBeVisible();
    return {
        ...{ seller, id, page, selling },
        sellElsewhere: (quantity: number) => seller.post(`/listings/${id}/sales`, { quantity }).expect(201),
        stored: async () => (await seller.get(`/listings/${id}`)).body,
    };
}

test('editing the profile leaves a number that was changed on another device', async ({ server, open }) => {
    const member = await server.member();
    const page = await open('/app/cuenta', { as: member });
    await page.getByRole('button', { name: 'Editar perfil' }).click();
    await page.getByLabel('Nombre del negocio').fill('Telas del Valle');
    await member.patch('/me', { whatsapp: '222 500 9999' }).expect(200);
    await page.getByRole('button', { name: 'Guardar' }).click();
    await expect(page.getByText('Cambios guardados')).toBeVisible();
    expect((await member.get('/me')).body).toMatchObject({
        businessName: 'Telas del Valle',
        whatsapp: '+522225009999',
    });
});

test('an abandoned edit gives way to a newer price, and keeps its other changes', async ({ server, open }) => {
    const { seller, id, page, selling, stored } = await sellerWith({ server, open });
    const wizard = wizardOn(page);
    await selling.act(DENIM, 'Editar');
    await wizard.step(2).click();
    await wizard.field('Descripción').fill('Índigo');
    await wizard.step(4).click();
    await wizard.field('Precio').fill('70');
    await wizard.button('Cerrar').click();
    await seller.patch(`/listings/${id}`, { price: 95 }).expect(200);

    await selling.act(DENIM, 'Editar');
    await expect(page.getByText('dejamos lo más nuevo')).toBeVisible();
    await expect(wizard.field('Precio')).toHaveValue('95');
    await wizard.button('Guardar cambios').click();
    await expect.poll(stored).toMatchObject({ price: 95, description: 'Índigo' });
});

test('after a stock conflict, the first value is saved like any other', async ({ server, open }) => {
    const { selling, sellElsewhere, stored } = await sellerWith({ server, open }, { quantity: 500 });
    await selling.act(DENIM, 'Precio y cantidad');
    await selling.field('Cantidad').fill('450');
    await sellElsewhere(20);
    await selling.press('Guardar');
    await expect(selling.dialog).toContainText('ahora es 480');
    await selling.field('Cantidad').fill('500');
    await selling.press('Guardar');
    await expect.poll(stored).toMatchObject({ quantityLeft: 500 });
});

test('the sale sheet follows the stock, when it opens and after a refusal', async ({ server, open }) => {
    const { selling, sellElsewhere, stored } = await sellerWith({ server, open });
    await sellElsewhere(10);
    await selling.act(DENIM, 'Registrar venta');
    await expect(selling.dialog).toContainText('Hay 40 metros');
    await selling.press('Vendí todo');
    await sellElsewhere(15);
    await selling.press('Confirmar venta');
    await expect(selling.dialog).toContainText('Hay 25 metros');
    await selling.press('Vendí todo');
    await selling.press('Confirmar venta');
    await expect.poll(stored).toMatchObject({ quantityLeft: 0, status: 'sold' });
});

test('a listing’s totals reload with its sales', async ({ server, open }) => {
    const { page, selling, sellElsewhere } = await sellerWith({ server, open });
    await selling.act(DENIM, 'Más opciones');
    await selling.press('Ver estadísticas');
    await expect(page.getByRole('group', { name: 'Valor vendido: $0' })).toBeVisible();
    await page.route('**/sales?*', (route) => route.abort());
    await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
    await expect(page.getByText('No se pudo actualizar la lista.')).toBeVisible();
    await page.unrouteAll();

    await sellElsewhere(10);
    await page.getByRole('button', { name: 'Reintentar' }).click();
    await expect(page.getByText('10 metros a $80')).toBeVisible();
    await expect(page.getByRole('group', { name: 'Valor vendido: $800' })).toBeVisible();
});

test('the tabs’ counts follow a moderator’s decision', async ({ server, open }) => {
    const moderator = await server.moderator();
    const { id, page } = await sellerWith({ server, open });
    await expect(page.getByRole('tab', { name: 'Activos 1' })).toBeVisible();
    await moderator.put(`/moderation/hidden/${id}`).expect(204);
    await expect(page.getByRole('tab', { name: 'Pausados 1' })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Activos 0' })).toBeVisible();
});

test('a listing whose reload fails says that it may have changed', async ({ server, open }) => {
    const seller = await server.member();
    const { id } = await seller.publish({ description: 'Rollos de 100 metros.' });
    const page = await open('/');
    const { button } = homeOn(page);
    await button(/^Mezclilla/).click();
    await expect(page.getByText('Rollos de 100 metros.')).toBeVisible();
    await button('Atrás').click();

    await seller.patch(`/listings/${id}`, { price: 95 }).expect(200);
    await page.route(`**/listings/${id}`, (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
    await button(/^Mezclilla/).click();
    await expect(page.getByText('Lo que ves pudo haber cambiado')).toBeVisible();
    await expectAccessible(page);
    await page.unrouteAll();
    await button('Reintentar').click();
    await expect(page.getByText('Lo que ves pudo haber cambiado')).toBeHidden();
    await expect(page.getByText('$95').filter({ visible: true })).toBeVisible();
});

test('Home shows the listing whose alert has just come', async ({ server, open }) => {
    const [seller, buyer] = [await server.member(), await server.member()];
    await buyer.post('/saved-searches', { filters: { q: 'mezclilla' } }).expect(201);
    const home = homeOn(await open('/', { as: buyer }));
    await home.search('mezclilla');
    await expect(home.button('Búsqueda guardada').first()).toBeVisible();
    await home.expectTitles();
    await seller.publish();
    await home.expectTitles(DENIM);
});
