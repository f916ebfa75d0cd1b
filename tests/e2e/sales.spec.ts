import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { sellingOn } from './support/selling';

async function openSaleSheet(page: Page) {
    await page.getByRole('tab', { name: 'Mis anuncios' }).click();
    await page.getByRole('button', { name: /^Registrar venta/ }).click();
    const sheet = page.getByRole('dialog', { name: 'Registrar venta' });
    return {
        sheet,
        quantity: sheet.getByLabel('Cantidad vendida'),
        price: sheet.getByLabel(/^Precio/),
        confirm: sheet.getByRole('button', { name: /^Confirmar venta/ }),
    };
}

test('acceptance 1: a partial sale leaves 30 meters and 1,600 sold', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish({ quantity: 50, unit: 'meter', price: 80 });
    const page = await open('/', { as: seller });
    const { sheet, quantity, price, confirm } = await openSaleSheet(page);

    await expect(price).toHaveValue('80');
    await quantity.fill('20');
    await expect(sheet).toContainText(/Te quedan\s*30 metros/);
    await expectAccessible(page);
    await confirm.click();
    await expect(sheet).toBeHidden();
    await expect(page.getByRole('button', { name: /Hay 30 metros/ })).toBeVisible();

    await page.getByRole('button', { name: /^Más opciones/ }).click();
    await page.getByRole('button', { name: 'Ver estadísticas' }).click();
    await expect(page.getByRole('group', { name: 'Valor vendido: $1,600' })).toBeVisible();
});

test('acceptance 2: selling the rest makes the listing sold', async ({ server, open }) => {
    const seller = await server.member();
    const { id, title } = await seller.publish({ quantity: 50 });
    await seller.post(`/listings/${id}/sales`, { quantity: 20 }).expect(201);
    const page = await open('/', { as: seller });
    const shown = page.getByRole('button', { name: title }).or(page.getByRole('link', { name: title }));
    await expect(shown.first()).toBeVisible();
    const { sheet, quantity, confirm } = await openSaleSheet(page);

    await quantity.fill('30');
    await confirm.click();
    await expect(sheet).toBeHidden();
    await page.getByRole('tab', { name: /^Vendidos/ }).click();
    await expect(page.getByRole('button', { name: new RegExp(`^${title}.*Vendido`) })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Registrar venta/ })).toBeDisabled();

    await page.getByRole('tab', { name: 'Inicio' }).click();
    await expect(shown).toHaveCount(0);
    expect((await server.guest.get('/listings')).body.items).toEqual([]);
});

test('acceptance 3: selling more than is left is refused beside the field', async ({ server, open }) => {
    const seller = await server.member();
    const { id } = await seller.publish({ quantity: 5, unit: 'piece' });
    const { sheet, quantity, confirm } = await openSaleSheet(await open('/', { as: seller }));

    await quantity.fill('6');
    await expect(sheet.getByRole('alert')).toContainText('No puedes vender más de lo que queda: 5 piezas.');
    await confirm.click();
    await expect(quantity).toHaveValue('6');
    expect((await seller.get(`/listings/${id}/sales`)).body.items).toEqual([]);
});

test('a sale is disabled offline, and counts once when its reply is lost', async ({ server, open }) => {
    const seller = await server.member();
    const { id } = await seller.publish({ price: null });
    const page = await open('/', { as: seller });
    const { sheet, quantity, price, confirm } = await openSaleSheet(page);

    await quantity.fill('1.5');
    await confirm.click();
    await expect(price).toHaveAttribute('aria-invalid', 'true');
    await price.fill('15.000');
    await sheet.getByRole('button', { name: '$15,000.00 por metro' }).click();
    await expect(sheet).toContainText('$22,500.00');
    await price.fill('1,200.50');
    await expect(sheet).toContainText('$1,800.75');

    await page.context().setOffline(true);
    await expect(confirm).toBeDisabled();
    await expect(confirm).toContainText('Sin conexión');
    await page.context().setOffline(false);

    await page.route('**/sales', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await confirm.click();
    await expect(sheet).toBeHidden();
    expect((await seller.get(`/listings/${id}/sales`)).body.items).toMatchObject([{ total: 1800.75 }]);
});

test('the browser’s Back button leaves no sheet over another tab', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish();
    const page = await open('/', { as: seller });
    const { sheet } = await openSaleSheet(page);
    await expect(sheet).toBeVisible();
    await page.goBack();
    await expect(sheet).toBeHidden();
});

test('deleting a sale restores the stock and reopens the listing', async ({ server, open }) => {
    const seller = await server.member();
    const { id } = await seller.publish({ quantity: 50 });
    for (const quantity of [20, 30]) await seller.post(`/listings/${id}/sales`, { quantity }).expect(201);
    const page = await open(`/app/estadisticas/${id}`, { as: seller });
    await expect(page.getByRole('group', { name: 'Valor vendido: $4,000' })).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Borrar la venta de 30 metros' }).click();
    await page.getByRole('button', { name: 'Borrar venta' }).click();
    await expect(page.getByRole('group', { name: 'Valor vendido: $1,600' })).toBeVisible();
    await expect(page.getByText('Activo', { exact: true })).toBeVisible();
    await expect(page.getByText('Hay 30 metros', { exact: true }).filter({ visible: true })).toBeVisible();
    await expect(page.getByText('30 metros a $80')).toBeHidden();
});

test('marking a listing sold offers to record the sale, and no stock is shown if it is not', async ({
    server,
    open,
}) => {
    const seller = await server.member();
    const machine = { category: 'machinery', subcategory: 'overlock', unit: 'piece', quantity: 1, price: 8500 };
    const recorded = await seller.publish({ ...machine, title: 'Overlock Siruba' });
    const unrecorded = await seller.publish({ ...machine, title: 'Overlock Juki' });
    const page = await open('/app/mis-anuncios', { as: seller });
    const { row, act, press } = sellingOn(page);
    async function markSold({ title }, ...answers: string[]) {
        await act(title, 'Más opciones');
        for (const answer of ['Marcar como vendido', ...answers]) await press(answer);
        await expect(row(title)).toHaveCount(0);
    }

    await markSold(recorded, 'Registrar la venta', 'Confirmar venta');
    await markSold(unrecorded, 'Sí, ya se vendió');
    expect((await seller.get('/stats')).body.totals.soldValue).toBe(8500);
    await page.goto(`/app/estadisticas/${unrecorded.id}`);
    await expect(page.getByText('Vendido', { exact: true })).toBeVisible();
    await expect(page.getByText('Hay 1 pieza')).toHaveCount(0);
});
