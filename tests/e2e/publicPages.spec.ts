import { expect, expectAccessible, test } from './support';

const DENIM = { title: 'Mezclilla azul 14 oz', category: 'fabrics', subcategory: 'mezclilla', state: 'PUE' };
const MACHINE = { title: 'Recta Juki', category: 'machinery', subcategory: 'recta', unit: 'piece', condition: 'used' };

test('with no script, the start page leads to a category, a listing and its business', async ({ server, open }) => {
    await (await server.member({ businessName: 'Telas del Valle' })).publish(DENIM);
    const page = await open('/', { javaScriptEnabled: false, firstStart: true });
    for (const name of ['Telas y pieles', /^Puebla/, /Mezclilla azul/, 'Telas del Valle']) {
        await page.getByRole('link', { name }).click();
    }
    await expect(page.getByRole('heading', { name: 'Telas del Valle' })).toBeVisible();
});

test('a section’s page opens the same listings in the app', async ({ server, open }) => {
    const seller = await server.member();
    await Promise.all([seller.publish(DENIM), seller.publish(MACHINE)]);
    const page = await open('/mercado/telas/en-puebla', { firstStart: true });
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Ver todo y contactar' }).click();
    await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
    await expect(page.getByText(DENIM.title)).toBeVisible();
    await expect(page.getByText(MACHINE.title)).toBeHidden();
});

test('Welcome shows what is sold, and a category opens with no account', async ({ server, open }) => {
    const seller = await server.member();
    await Promise.all([seller.publish(DENIM), seller.publish(MACHINE)]);
    const page = await open('/', { firstStart: true });
    await page.getByRole('button', { name: 'Ver anuncios de Máquinas' }).click();
    await expect(page).toHaveURL(/category=machinery/);
    await expect(page.getByText(MACHINE.title)).toBeVisible();
    await expect(page.getByText(DENIM.title)).toBeHidden();
});
