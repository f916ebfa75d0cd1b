import { expect, expectAccessible, test } from './support';
import { homeOn } from './support/finding';
import { wizardOn } from './support/wizard';

const DENIM = 'Mezclilla rígida 14 oz';

test('a saved search tells its member of a new match, and runs again in a tap', async ({ server, open }) => {
    const [seller, buyer] = [await server.member(), await server.member()];
    const page = await open('/', { as: buyer });
    const home = homeOn(page);
    await home.openFilters();
    await home.chooseState('Puebla');
    await home.apply('0 anuncios');
    await home.search('mezclilla');
    await home.button('Guardar búsqueda').click();
    await expect(home.button('Búsqueda guardada')).toBeVisible();

    await seller.publish({ title: 'Mezclilla de otro estado', state: 'JAL', municipality: 'Zapopan' });
    const match = await seller.publish();
    await home.button('Terminar la búsqueda').click();
    await home.button('Avisos: 1 sin leer').click();
    await expect(page).toHaveURL('/app/avisos');
    await page.reload();
    await home.button(/Nuevo en tu búsqueda guardada: “Mezclilla rígida/).click();
    await expect(page).toHaveURL(`/app/anuncio/${match.id}`);
    expect((await buyer.get('/notifications')).body.items).toHaveLength(1);

    await page.goto('/app/busquedas');
    const saved = home.button('mezclilla Puebla · Ofertas');
    await expect(saved).toBeVisible();
    await expectAccessible(page);
    await home.button('Eliminar mezclilla').click();
    await expect(page.getByText('Aún no guardas búsquedas')).toBeVisible();
    await home.button('Deshacer').click();
    await expect(saved).toBeVisible();
    await page.goto('/app/buscar');
    await saved.click();
    await home.expectTitles(DENIM);
    await expect(home.button('Quitar Puebla')).toBeVisible();
});

test('a published request tells the supplier whose offer fits it', async ({ server, open }) => {
    const [supplier, buyer] = [await server.member(), await server.member()];
    await supplier.publish();
    const supplierPage = await open('/', { as: supplier });
    const buyerPage = await open('/app/publicar', { as: buyer });

    const wizard = wizardOn(buyerPage);
    await buyerPage.getByRole('radio', { name: 'Busco' }).click();
    await wizard.describe({ title: 'Busco mezclilla 14 oz' });
    await wizard.next();
    await wizard.publish.click();
    await expect(buyerPage).toHaveURL('/app/mis-anuncios');

    const { button } = homeOn(supplierPage);
    await button('Avisos: 1 sin leer').click();
    await expect(supplierPage).toHaveURL('/app/avisos');
    await supplierPage.reload();
    await button(/Alguien busca lo que vendes: “Busco mezclilla 14 oz”/).click();
    await expect(supplierPage.getByRole('heading', { name: 'Busco mezclilla 14 oz' })).toBeVisible();
    await expect(button(/WhatsApp/)).toBeEnabled();
});
