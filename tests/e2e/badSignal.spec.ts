import { expect, expectAccessible, test } from './support';
import { homeOn } from './support/finding';

const DENIM = 'Mezclilla rígida 14 oz';
const UNOPENED = 'Gabardina peinada';

test('offline, what was seen can be read, and contact and hearts say "No connection"', async ({ server, open }) => {
    const [seller, buyer] = [await server.member({ callPhone: '222 500 1234' }), await server.member()];
    const listing = await seller.publish({ description: 'Rollos de 100 metros.' });
    const saved = await seller.publish({ title: UNOPENED });
    await buyer.put(`/favorites/${saved.id}`).expect(200);
    const page = await open('/app/favoritos', { as: buyer, locale: 'en-US' });
    const { button, expectTitles } = homeOn(page);
    const tab = (name: string) => page.getByRole('tab', { name, exact: true });
    const heart = page.getByRole('checkbox', { name: `Favorite: ${DENIM}` });
    await expectTitles(UNOPENED);
    await tab('Home').click();
    await button(/^Mezclilla/).click();
    await expect(page.getByText('Rollos de 100 metros.')).toBeVisible();
    await button('Back').click();

    await page.context().setOffline(true);
    await expectTitles(UNOPENED, DENIM);
    await button(/^Mezclilla/).click();
    await expect(page.getByText('Rollos de 100 metros.')).toBeVisible();
    for (const name of ['WhatsApp No connection', 'Call No connection', 'Still available?']) {
        await expect(button(name)).toBeDisabled();
    }
    await expectAccessible(page);
    await heart.click();
    await expect(page.getByRole('alert').getByText('No connection', { exact: true })).toBeVisible();
    await expect(heart).not.toBeChecked();
    await button('Back').click();

    await tab('Favorites').click();
    await expectTitles(UNOPENED);
    await page.getByRole('searchbox').fill('botones');
    await expect(button('Retry')).toBeVisible();
    await expectTitles();

    await tab('Home').click();
    await page.getByRole('checkbox', { name: 'Fabrics' }).click();
    await expect(page.getByText('This search needs a connection')).toBeVisible();
    await page.context().setOffline(false);
    await expectTitles(UNOPENED, DENIM);
    expect((await seller.get(`/listings/${listing.id}`)).body).toMatchObject({ contactCount: 0, favoriteCount: 0 });
});

test('a failing server gets a retry, a heart goes back, and a note keeps its text', async ({ server, open }) => {
    const buyer = await server.member();
    await (await server.member()).publish();
    const page = await open('/app/favoritos', { as: buyer });
    const { button, expectTitles } = homeOn(page);
    const heart = page.getByRole('checkbox', { name: `Favorito: ${DENIM}` });
    let failing = true;
    await page.route(/\/(listings\?|favorites\/)/, (route) =>
        failing ? route.fulfill({ status: 502, body: 'Bad Gateway' }) : route.fallback(),
    );

    await button('Ver anuncios').click();
    await expect(button('Reintentar')).toBeVisible();
    failing = false;
    await button('Reintentar').click();
    await expectTitles(DENIM);

    failing = true;
    await heart.click();
    await expect(page.getByText('Algo falló. Inténtalo de nuevo.')).toBeVisible();
    await expect(heart).not.toBeChecked();
    failing = false;
    await heart.click();
    await page.getByRole('tab', { name: 'Favoritos' }).click();
    await button('Agregar nota').click();

    failing = true;
    await page.getByRole('textbox', { name: 'Tu nota' }).fill('Pedir muestra');
    await button('Guardar').click();
    await expect(page.getByRole('dialog')).toContainText('Algo falló');
    await button('Cancelar').click();
    await button('Seguir aquí').click();
    failing = false;
    await button('Guardar').click();
    await expect(button('Editar nota: Pedir muestra')).toBeVisible();
});

test('a search outlives Back and a reload, and Back closes a photo first', async ({ server, open }) => {
    const seller = await server.member();
    const { id } = await seller.publish({ photos: [await seller.upload()] });
    await seller.publish({ title: UNOPENED, subcategory: 'gabardina' });
    const page = await open('/');
    const home = homeOn(page);
    await home.search('mezclilla');
    await home.expectTitles(DENIM);
    await home.button(/^Mezclilla/).click();
    await home.button('Ampliar foto 1 de 1').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL(`/app/anuncio/${id}`);

    await page.reload();
    await home.button('Atrás').click();
    await expect(home.button('Buscar: mezclilla')).toBeVisible();
    await home.expectTitles(DENIM);

    // A tab that was last used by another version of the app.
    await page.evaluate(() => sessionStorage.setItem('search', '{"kind":"retired"}'));
    await page.goto('/');
    await home.expectTitles(UNOPENED, DENIM);
});
