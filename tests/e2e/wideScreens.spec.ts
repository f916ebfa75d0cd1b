import { expect, expectAccessible, test } from './support';
import { homeOn } from './support/finding';
import { weakSignalOn } from './support/signal';
import { SIZES } from './support/sizes';

const DENIM = 'Mezclilla rígida 14 oz';

async function tableWith({ server, open }, size = SIZES.desktop) {
    const seller = await server.member();
    const { id } = await seller.publish({ title: DENIM, price: 80, quantity: 50 });
    const page = await open('/app/mis-anuncios', { as: seller, ...size });
    return {
        seller,
        id,
        page,
        price: page.getByRole('textbox', { name: `Precio: ${DENIM}` }),
        stock: page.getByRole('textbox', { name: `Cantidad: ${DENIM}` }),
        stored: async () => (await seller.get(`/listings/${id}`)).body,
    };
}

for (const size of ['tablet', 'desktop'] as const) {
    test(`results are a grid, and the rail beside it filters them at once (${size})`, async ({ server, open }) => {
        const seller = await server.member();
        for (const [title, color, price] of [
            ['Mezclilla azul ligera', 'Azul', 60],
            ['Mezclilla azul pesada', 'Azul', 95],
            ['Mezclilla negra', 'Negro', 70],
        ] as const) {
            await seller.publish({ title, price, attributes: { color } });
        }
        await seller.publish({ title: 'Recta Juki', category: 'machinery', subcategory: 'recta', unit: 'piece' });
        const page = await open('/app/inicio', SIZES[size]);
        const { cards } = homeOn(page);
        const rail = page.getByRole('group', { name: 'Filtros' });
        await expect(cards).toHaveCount(4);

        await rail.getByRole('checkbox', { name: 'Telas' }).press('Space');
        await expect(cards).toHaveCount(3);
        const [side, first, second] = await Promise.all(
            [rail, cards.nth(0), cards.nth(1)].map((part) => part.boundingBox()),
        );
        expect(side.x + side.width).toBeLessThan(first.x);
        expect(second.y).toBe(first.y);

        await rail.getByRole('checkbox', { name: 'Azul (2)' }).press('Enter');
        await expect(cards).toHaveCount(2);
        await expect(rail.getByRole('checkbox', { name: 'Azul', checked: true })).toBeFocused();
        await rail.getByLabel('Precio mínimo').fill('$90');
        await rail.getByLabel('Precio máximo').fill('1,000');
        await rail.getByLabel('Precio máximo').blur();
        await expect(cards).toHaveText([/Mezclilla azul pesada/]);
        await expectAccessible(page);

        await rail.getByLabel('Precio mínimo').fill('');
        await page.keyboard.press('Enter');
        await rail.getByRole('checkbox', { name: 'Azul' }).click();
        await expect(cards).toHaveCount(3);
    });

    test(`a listing has two columns, and the side navigation stays beside it (${size})`, async ({ server, open }) => {
        const seller = await server.member();
        const { id, title } = await seller.publish({ photos: [await seller.upload(), await seller.upload()] });
        const page = await open(`/app/anuncio/${id}`, { as: await server.member(), ...SIZES[size] });
        const photo = (position: number) => page.getByRole('button', { name: `Ampliar foto ${position}` });
        const whatsApp = page.getByRole('button', { name: 'WhatsApp', exact: true });
        const side = page.getByRole('navigation');

        await expect(whatsApp).toBeInViewport({ ratio: 1 });
        const [left, middle, right] = [
            await side.boundingBox(),
            await photo(1).boundingBox(),
            await page.getByRole('heading', { name: title }).boundingBox(),
        ];
        expect(left.x + left.width).toBeLessThan(middle.x);
        expect(middle.x + middle.width).toBeLessThan(right.x);
        await page.getByRole('button', { name: 'Foto siguiente' }).click();
        await expect(photo(2)).toBeInViewport({ ratio: 0.9 });
        await expectAccessible(page);

        await side.getByRole('tab', { name: 'Mis anuncios' }).click();
        await expect(page.getByText('Publica tu primer anuncio')).toBeVisible();
        await expect(side.getByRole('tab', { selected: true })).toHaveAccessibleName('Mis anuncios');
        await side.getByRole('tab', { name: 'Publicar' }).click();
        await expect(page.getByRole('radio', { name: 'Telas' })).toBeVisible();
        await side.getByRole('tab', { name: 'Cuenta' }).click();
        await expect(page).toHaveURL(/\/app\/cuenta$/);
    });

    test(`price and stock are edited in the table with the keyboard alone (${size})`, async ({ server, open }) => {
        const { page, price, stock, stored } = await tableWith({ server, open }, SIZES[size]);
        const { keyboard } = page;
        const checkbox = page.getByRole('checkbox', { name: `Seleccionar: ${DENIM}` });
        await page.getByRole('checkbox', { name: 'Seleccionar todos' }).focus();
        await keyboard.press('Tab');
        await expect(checkbox).toBeFocused();
        await expect(checkbox).not.toHaveCSS('outline-style', 'none');
        await keyboard.press('Space');
        await expect(page.getByText('1 seleccionado')).toBeVisible();

        await keyboard.press('Tab');
        await keyboard.press('Tab');
        await keyboard.type('$1,250.5');
        await keyboard.press('Tab');
        await keyboard.type('7,5');
        await expect(price).toHaveValue('1250.50');
        await keyboard.press('Enter');
        await expect(stock).toHaveValue('7.5');
        await expect(stock).toBeFocused();
        expect(await stored()).toMatchObject({ price: 1250.5, quantityLeft: 7.5 });

        await stock.fill('unos cuantos');
        await keyboard.press('Enter');
        await expect(stock).toHaveAttribute('aria-invalid', 'true');
        await expectAccessible(page);
        await keyboard.press('Escape');
        await expect(stock).toHaveValue('7.5');

        await stock.fill('0');
        await keyboard.press('Enter');
        await page.getByRole('dialog').getByRole('button', { name: 'Cancelar' }).click();
        await expect(stock).toHaveValue('7.5');
        expect(await stored()).toMatchObject({ status: 'active', quantityLeft: 7.5 });
    });
}

test('a cell does not overwrite a newer value until the seller has been told', async ({ server, open }) => {
    const { seller, id, page, price, stock, stored } = await tableWith({ server, open });
    await price.fill('70');
    await seller.patch(`/listings/${id}`, { price: 95 }).expect(200);
    await seller.post(`/listings/${id}/sales`, { quantity: 20 }).expect(201);
    await stock.fill('45');
    await expect(page.getByText('ahora es $95')).toBeVisible();
    await price.focus();
    await expect(page.getByText('ahora es 30')).toBeVisible();
    await price.blur();
    await expectAccessible(page);
    expect(await stored()).toMatchObject({ price: 95, quantityLeft: 30 });

    await stock.press('Escape');
    await expect(stock).toHaveValue('30');
    await price.press('Enter');
    await expect.poll(stored).toMatchObject({ price: 70, quantityLeft: 30 });
});

test('a cell whose save is lost keeps what was typed', async ({ server, open }) => {
    const { page, price, stored } = await tableWith({ server, open });
    const signal = await weakSignalOn(page);
    await price.fill('70');
    await signal.lose('request', () => price.press('Enter'), { staysDown: false });
    await page.getByRole('button', { name: 'Guardar' }).click();
    await expect.poll(stored).toMatchObject({ price: 70 });
});

test('the Tab key follows the table’s rows in order, past its first pages', async ({ server, open }) => {
    const seller = await server.member();
    for (let lot = 45; lot >= 1; lot--) await seller.publish({ title: `Mezclilla lote ${lot}` });
    const page = await open('/app/mis-anuncios', { as: seller, ...SIZES.desktop });
    for (let lot = 1; lot < 45; lot++) {
        const next = page.getByRole('checkbox', { name: `Seleccionar: Mezclilla lote ${lot + 1}`, exact: true });
        await page.getByRole('button', { name: `Más opciones: Mezclilla lote ${lot}`, exact: true }).focus();
        await expect(next).toBeAttached();
        await page.keyboard.press('Tab');
        await expect(next).toBeFocused();
    }

    // A row far from view is not drawn, and catches up on coming back.
    const first = page.getByLabel('Seleccionar: Mezclilla lote 1', { exact: true });
    await page.getByTestId('listing-card').last().scrollIntoViewIfNeeded();
    await expect(first).toBeHidden();
    await page.getByRole('checkbox', { name: 'Seleccionar todos' }).click();
    await expect(first).toBeVisible();
    await expect(first).toBeChecked();
});
