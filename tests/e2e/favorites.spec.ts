import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { wizardOn } from './support/wizard';

const DENIMS = [
    { title: 'Mezclilla rígida 14 oz', price: 80, attributes: { width: 1.6, givesInvoice: true } },
    { title: 'Mezclilla con licra', price: 72.5, priceTiers: [{ from: 100, price: 68 }] },
    { title: 'Denim índigo Kaltex', price: 95, state: 'AGU', municipality: 'Aguascalientes' },
    { title: 'Mezclilla negra', price: 90, description: 'Se aparta con depósito por adelantado.' },
];

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const tick = (page: Page, title: string) => page.getByRole('checkbox', { name: `Comparar: ${title}` });

/** A buyer who has saved a listing of each of four sellers. The first is at the top. */
async function savedDenims(server) {
    const buyer = await server.member();
    const sellers = [];
    for (const fields of [...DENIMS].reverse()) {
        const seller = await server.member();
        const listing = await seller.publish(fields);
        await buyer.put(`/favorites/${listing.id}`, { note: fields.price === 80 ? 'Me la deja en $75' : '' });
        sellers.unshift({ ...seller, listing });
    }
    return { buyer, sellers };
}

test('a buyer searches favorites in other words, and writes from the row', async ({ server, open, outside }) => {
    const { buyer, sellers } = await savedDenims(server);
    const page = await open('/app/favoritos', { as: buyer });
    await page.getByRole('searchbox').fill('denim sin licra menos de 92');
    await expect(page.getByTestId('listing-card')).toContainText([/Mezclilla rígida/, /Mezclilla negra/]);
    await expect(page.getByTestId('listing-card')).toHaveCount(2);
    await expect(page.getByTestId('listing-card').last().getByRole('note')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'WhatsApp: Mezclilla rígida').click();
    await expect.poll(() => outside.join()).toContain(`wa.me/${sellers[0].user.whatsapp.slice(1)}`);
    await expect(page.getByTestId('listing-card').first()).toContainText('Contactado');
});

test('three favorites stand side by side, and one that is withdrawn drops out', async ({ server, open }) => {
    const { buyer, sellers } = await savedDenims(server);
    const page = await open('/app/favoritos', { as: buyer });
    await tick(page, DENIMS[0].title).click();
    await expect(button(page, 'Marca otro favorito')).toBeDisabled();
    for (const { title } of DENIMS.slice(1)) await tick(page, title).click();
    await expect(page.getByText('Puedes comparar hasta 3')).toBeVisible();
    await button(page, 'Comparar los 3').click();

    const row = (label: string) => page.getByRole('heading', { name: label, exact: true }).locator('..');
    await expect(row('Precio')).toContainText(/\$80.*\$72\.50por metroMás barato\$95/);
    await expect(row('Ancho')).toContainText('1.6 mNo diceNo dice');
    await expect(row('Tu nota')).toContainText('Me la deja en $75');
    await expectAccessible(page);

    await sellers[1].delete(`/listings/${sellers[1].listing.id}`);
    await page.reload();
    await expect(page.getByText('Falta un anuncio que ya no está disponible.')).toBeVisible();
    await expect(row('Precio')).toContainText(/\$80por metroMás barato\$95/);
    await expect(row('Tu nota')).toContainText('Me la deja en $75');
});

test('the range of like listings shows on a listing and in the price step', async ({ server, open }) => {
    const { buyer } = await savedDenims(server);
    await (await server.member()).publish({ price: 85 });
    const RANGE = 'Otros piden de $72.50 a $95 por metro';
    const page = await open('/app/publicar', { as: buyer });
    const wizard = wizardOn(page);
    await wizard.describe();
    await wizard.next();
    await expect(page.getByText(RANGE)).toBeVisible();
    await page.getByRole('textbox', { name: /^Precio/ }).fill('800');
    await expect(page.getByText('Este precio es más alto. Según 5 anuncios parecidos de 5 vendedores.')).toBeVisible();
    await page.getByRole('radio', { name: 'Kilo' }).click();
    await expect(page.getByText('Otros piden')).toHaveCount(0);

    const bargain = await (await server.member()).publish({ price: 60 });
    await page.goto(`/app/anuncio/${bargain.id}`);
    await expect(page.getByText(RANGE)).toBeVisible();
    await expect(page.getByText('Este precio es más bajo.')).toBeVisible();
});

test('a request says how many were told, and looks like a request to whoever saved it', async ({ server, open }) => {
    const [requester, supplier] = [await server.member(), await server.member()];
    await supplier.publish({ subcategory: 'saldos', title: 'Saldo de popelina' });
    const request = await requester.publish({ kind: 'request', subcategory: 'camiseria', title: 'Busco popelina' });
    const own = await open(`/app/coincidencias/${request.id}`, { as: requester });
    await expect(own.getByText('Le avisamos a 1 proveedor.')).toBeVisible();
    await expect(button(own, 'Saldo de popelina').first()).toBeVisible();

    await supplier.put(`/favorites/${request.id}`).expect(200);
    const page = await open('/app/favoritos', { as: supplier });
    await expect(page.getByTestId('listing-card')).toContainText(/Se busca.*Presupuesto\$80/);
    await requester.patch(`/listings/${request.id}`, { status: 'sold' }).expect(200);
    await page.reload();
    await expect(page.getByTestId('listing-card')).toContainText('Ya lo consiguió');
    await page.goto('/app/avisos');
    await button(page, 'Ya lo consiguió quien publicó').last().click();
    await expect(page.getByText('Quien publicó esta solicitud ya consiguió lo que buscaba.')).toBeVisible();
    await expect(page.getByText(/vendid|vendió/i)).toHaveCount(0);
});
