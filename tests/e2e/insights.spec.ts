import { expect, expectAccessible, test } from './support';

test('a moderator sees a search that found nothing, and mends it with a synonym', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish({ title: 'Mezclilla azul 14 oz' });
    const found = async () => (await seller.get('/listings?q=chiluca')).body.items.length;
    expect(await found()).toBe(0);

    const page = await open('/app/cuenta', { as: await server.moderator() });
    await page.getByRole('button', { name: 'Cómo va el mercado' }).click();
    await expect(page.getByRole('listitem', { name: /Negocios: 2, Anuncios: 1, Contactos: 0/ })).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('tab', { name: 'Búsquedas' }).click();
    await page.getByRole('button', { name: /chiluca/ }).click();
    const alsoFinds = page.getByRole('textbox', { name: 'Buscar también' });
    await alsoFinds.fill('mezclilla en Puebla');
    await alsoFinds.press('Enter');
    await expect(page.getByText(/^Escribe solo un nombre/)).toBeVisible();
    await alsoFinds.fill('mezclilla');
    await page.getByRole('button', { name: 'Guardar sinónimo' }).click();
    await expect(page.getByText('Busca también: mezclilla')).toBeVisible();
    await expect(page.getByText('Por ahora no hay búsquedas sin resultados.')).toBeVisible();
    expect(await found()).toBe(1);

    await page.getByRole('button', { name: 'Dejar de buscar mezclilla por chiluca' }).click();
    await expect(page.getByText('1 persona · Ofertas')).toBeVisible();
    expect(await found()).toBe(0);
});
