import { expect, expectAccessible } from './support';
import { test } from './support/posting';

test('a seller posts by the gross with volume prices and colors, a buyer sees them, and a sale takes the tier', async ({
    open,
    startPoster,
}) => {
    const { page, wizard, expectPublished, mine } = await startPoster();
    await wizard.describe({ category: 'Avíos', subcategory: 'Botones', title: 'Botón de pasta negro' });
    await wizard.step(2).click();
    await wizard.button(/^Más detalles Revisa lo que llenamos\. .*Color: Negro/).click();
    await wizard.button('Color: Negro').click();
    await page.getByRole('checkbox', { name: 'Azul marino' }).click();
    await wizard.field('Otros colores').pressSequentially('azul petróleo');
    await expectAccessible(page);
    await wizard.button('Listo').click();

    await wizard.step(4).click();
    await wizard.field('Precio').fill('45');
    await wizard.field('Cantidad').fill('200');
    await wizard.button(/^Mayoreo, IVA y más/).click();
    await page.getByRole('checkbox', { name: 'Gruesa' }).click();
    await page.getByRole('switch', { name: 'Los precios son más IVA' }).click();
    await wizard.field('Tu clave o código').fill('BT-18');
    await wizard.button('Agregar precio de mayoreo').click();
    await wizard.field('Mayoreo 1: Desde').fill('20');
    await wizard.field('Mayoreo 1: A este precio').fill('48');
    await wizard.publish.click();
    await expect(page.getByText('El precio de mayoreo debe ser menor que $45.')).toBeInViewport();
    await expectAccessible(page);
    await wizard.field('Mayoreo 1: A este precio').fill('38');
    await wizard.publish.click();
    await expectPublished();

    const [listing] = await mine();
    expect(listing).toMatchObject({
        ...{ unit: 'piece', pack: 'gross', plusVat: true, sku: 'BT-18', priceTiers: [{ from: 20, price: 38 }] },
        attributes: { color: 'Negro, Azul marino, Azul petróleo' },
    });

    const buyer = await open('/');
    const card = buyer.getByTestId('listing-card');
    for (const text of ['$45 por gruesa más IVA', 'Mayoreo: $38 desde 20 gruesas', '3 colores', 'Hay 200 gruesas']) {
        await expect(card).toContainText(text);
    }
    await card.click();
    await expect(buyer.getByText('Menos de 20 gruesas')).toBeVisible();
    // Once among the details, and once as a choice for the order.
    await expect(buyer.getByText('Azul petróleo').filter({ visible: true })).toHaveCount(2);
    await expect(buyer.getByRole('checkbox', { name: 'Azul petróleo' })).toBeVisible();
    await expectAccessible(buyer);

    await wizard.button('Registrar venta').click();
    const [sold, price] = [page.getByRole('dialog').getByRole('textbox').first(), wizard.field('Precio por gruesa')];
    await sold.fill('19');
    await expect(price).toHaveValue('45');
    await sold.fill('20');
    await expect(price).toHaveValue('38');
    await expect(page.getByText('Tu precio de mayoreo desde 20 gruesas')).toBeVisible();
    await price.fill('40');
    await sold.fill('30');
    await expect(page.getByRole('dialog')).toContainText('$1,200.00');
});

test('a request starts as "Cualquiera", follows its title, and takes a day and a town found offline', async ({
    startPoster,
}) => {
    const { page, wizard, expectPublished, mine } = await startPoster();
    await page.getByRole('radio', { name: 'Busco' }).click();
    await wizard.describe({
        category: 'Máquinas',
        subcategory: 'Máquinas rectas',
        title: 'Overlock Siruba de 5 hilos',
    });
    await wizard.step(2).click();
    await wizard.button('Cambiar a Overlock').click();
    await wizard.step(4).click();
    await expect(page.getByRole('radio', { name: 'Cualquiera' })).toBeChecked();
    await wizard.button(/^Fecha, IVA y más/).click();
    await wizard.button(/^¿Para cuándo/).click();
    await page.getByRole('radio', { name: /Mañana/ }).click();

    await page.context().setOffline(true);
    await wizard.button(/^Municipio/).click();
    await page.getByRole('searchbox').fill('Rancho de los Sastres');
    await page.getByRole('radio', { name: 'Usar “Rancho de los Sastres”' }).click();
    await wizard.button('Municipio: Rancho de los Sastres').click();
    await page.getByRole('searchbox').fill('cuallucatepec');
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'Magdalena Cuayucatepec Municipio de Tehuacán' }).click();
    await page.context().setOffline(false);
    await wizard.publish.click();

    await expectPublished();
    expect(await mine()).toMatchObject([
        {
            ...{ subcategory: 'overlock', condition: 'na', attributes: { brand: 'Siruba' } },
            ...{ municipality: 'Magdalena Cuayucatepec', neededBy: expect.any(String) },
        },
    ]);
    await expect(page.getByTestId('listing-card').first()).toContainText('Para el ');
});

test('posting something that the seller already has offers to update that one', async ({ server, startPoster }) => {
    const member = await server.member();
    const { id } = await member.publish({ title: 'Mezclilla rígida 14 oz', price: 80, quantity: 50 });
    const { page, wizard, mine } = await startPoster('/', { member });
    await page.getByRole('tab', { name: 'Publicar' }).click();
    await wizard.describe({ title: 'Vendo mezclilla rigida azul de 14 onzas' });
    await wizard.next();
    await wizard.field('Precio').fill('85');
    await wizard.button('Actualizar ese anuncio').click();
    await expect(wizard.field('Cantidad')).toHaveValue('50');
    await wizard.button('Guardar cambios').click();

    await expect.poll(mine).toMatchObject([{ id, title: 'Mezclilla rígida 14 oz', price: 85, quantityLeft: 50 }]);
    await page.getByRole('tab', { name: 'Mis anuncios' }).click();
    await expect(page.getByTestId('listing-card').filter({ hasText: '0 vistas' })).toContainText('$85');
    await expect(wizard.button(/Borrador/)).toBeHidden();
});
