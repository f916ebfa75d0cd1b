import type { Page } from '@playwright/test';
import { expect, expectAccessible } from './support';
import { test } from './support/posting';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });

/** The WhatsApp link that a page opened as the `nth` outside address. */
async function chat(outside: string[], nth: number) {
    await expect.poll(() => outside).toHaveLength(nth);
    const link = new URL(outside[nth - 1]);
    return { number: link.pathname.slice(1), text: link.searchParams.get('text') };
}

test('a shared link leads a newcomer to a contact in 6 taps, and the seller writes back', async ({
    server,
    open,
    outside,
    startPoster,
}) => {
    test.slow();
    const seller = await server.member({ businessName: 'Telas del Valle', callPhone: '222 500 1234' });
    const shy = await server.member({ businessName: 'Uniformes Luna' });
    const title = 'Gabardina para uniforme';
    const { page: a, wizard, mine } = await startPoster('/app/publicar', { member: seller });

    await wizard.describe({ title });
    await wizard.next();
    await wizard.field('Precio').fill('80');
    await a.getByRole('textbox', { name: /^Cantidad/ }).fill('500');
    await wizard.publish.click();
    await expect(a.getByRole('heading', { name: 'Compartir en tus grupos' })).toBeVisible();
    await expectAccessible(a);
    await button(a, 'Enviar a mis grupos').click();
    const shared = await chat(outside, 1);
    expect(shared).toMatchObject({ number: '', text: expect.stringContaining(`${title} ($80 por metro)`) });
    const link = shared.text.split('\n').at(-1);

    const b = await open('/health/live', { firstStart: true });
    let taps = 0;
    await b.exposeFunction('countTap', () => taps++);
    await b.addInitScript(() => addEventListener('pointerdown', () => window.countTap(), true));
    // Text goes to whichever field has the focus, as on a phone, so a field that needs a tap fails the test.
    async function type(name: string, text: string) {
        await expect(field(b, name)).toBeFocused();
        await expect(b.getByText(title).filter({ visible: true })).toBeVisible();
        await b.keyboard.insertText(text);
    }
    await b.goto(link);
    await b.getByRole('link', { name: 'Ver anuncio y contactar' }).click();
    await expect(b.getByRole('checkbox', { name: 'Puede ver mi WhatsApp para responderme' })).toBeChecked();
    await button(b, 'WhatsApp').click();
    await expect(b.getByText('Entra para escribirle por WhatsApp')).toBeVisible();
    await type('Tu celular', '222 500 5678');
    await button(b, 'Enviar código').click();
    await type('Código de 6 dígitos', await server.lastCode());
    await type('Nombre del negocio', 'Confecciones Sol');
    await b.getByRole('radio', { name: 'Taller' }).click();
    await type('Municipio o ciudad', 'leon gto');
    await expectAccessible(b);
    await button(b, /^León, Guanajuato/).click();
    await button(b, 'Continuar a WhatsApp').click();
    expect(await chat(outside, 2)).toEqual({
        number: seller.user.whatsapp.slice(1),
        text: expect.stringMatching(/^Hola, te escribo de Confecciones Sol\./),
    });
    expect(taps).toBe(6);

    const [{ id }] = await mine();
    await seller.patch(`/listings/${id}`, { attributes: { color: 'Negro, Azul marino' } }).expect(200);
    const c = await open(`/app/anuncio/${id}`, { as: shy, colorScheme: 'dark' });
    await c.getByRole('checkbox', { name: 'Azul marino' }).click();
    await field(c, 'Cantidad que quieres').fill('120');
    await c.getByRole('checkbox', { name: 'Puede ver mi WhatsApp' }).click();
    await button(c, 'WhatsApp').click();
    expect((await chat(outside, 3)).text).toContain('Color: Azul marino\nCantidad: 120 metros');

    await a.goto('/app/avisos');
    await button(a, /^Confecciones Sol te contactó/).click();
    await expect(a.getByTestId('lead-card')).toHaveText([/Confecciones Sol.*León, Guanajuato/]);
    await button(a, 'Responder a Confecciones Sol').click();
    expect(await chat(outside, 4)).toEqual({
        number: '522225005678',
        text: expect.stringContaining('Telas del Valle'),
    });
    await expect(a.getByText(/^Le respondiste/)).toBeVisible();

    await button(a, 'Ver a todos los interesados').click();
    await expect(a.getByTestId('lead-card').filter({ visible: true })).toHaveText([
        /Uniformes Luna.*Quiere: 120 metros, Azul marino.*No puedes escribirle/,
        /Confecciones Sol.*Responder/,
    ]);
    await expectAccessible(a);

    await seller.patch(`/listings/${id}`, { status: 'paused' }).expect(200);
    await b.goto('/app/contactados');
    await expect(b.getByTestId('listing-card')).toContainText(/Gabardina.*Puede responderte/);
    await expect(b.getByTestId('listing-card').locator('[aria-hidden]').first()).toHaveCSS('filter', 'grayscale(1)');
    await button(b, 'Quitar permiso').click();
    await expect(b.getByText('Puede responderte')).toBeHidden();
    await button(a, 'Responder a Confecciones Sol').click();
    await expect(a.getByText('Este negocio no autorizó que le escribas')).toBeVisible();
    await expect(button(a, 'Responder a Confecciones Sol')).toBeHidden();
});

test('a request gets two quotes, which its poster compares and answers', async ({ server, open, outside }) => {
    test.slow();
    const buyer = await server.member({ businessName: 'Uniformes Luna', callPhone: '222 500 1234' });
    const workshop = await server.member({ businessName: 'Taller Rosas' });
    const factory = await server.member({ businessName: 'Maquilas del Bajío' });
    const polos = { category: 'services', subcategory: 'confeccion', condition: 'na', unit: 'piece' };
    const request = await buyer.publish({
        ...polos,
        kind: 'request',
        title: 'Polos bordadas',
        price: null,
        quantity: 2000,
    });
    const tiers = { price: 90, plusVat: true, priceTiers: [{ from: 1000, price: 80 }], quantity: 10000 };
    const offer = await factory.publish({ ...polos, ...tiers, title: 'Maquila de polos de piqué' });

    const a = await open(`/app/anuncio/${request.id}`, { as: workshop });
    await button(a, 'Cotizar').click();
    await button(a, 'Enviar por WhatsApp').click();
    await expect(a.getByText('Escribe tu precio.')).toBeVisible();
    await field(a, 'Tu precio').fill('$85.50');
    await field(a, 'Días para entregar').fill('20 días');
    await field(a, 'Nota').fill('Incluye bordado');
    await expectAccessible(a);
    await button(a, 'Enviar por WhatsApp').click();
    expect((await chat(outside, 1)).text).toContain(
        'Mi cotización: $85.50 por pieza\nEntrega: 20 días\nIncluye bordado',
    );
    await expect(a).toHaveURL(`/app/anuncio/${request.id}`);
    await button(a, 'Cotizar').click();
    await expect(field(a, 'Tu precio')).toHaveValue(/^85\.50?$/);
    await expect(field(a, 'Días para entregar')).toHaveValue('20');
    await expect(field(a, 'Nota')).toHaveValue('Incluye bordado');

    const b = await open(`/app/cotizar/${request.id}`, { as: factory });
    await button(b, 'Responder con una de mis ofertas').click();
    await button(b, offer.title).click();
    await expect(field(b, 'Tu precio')).toHaveValue('80');
    await field(b, 'Días para entregar').fill('12');
    await button(b, 'Enviar por WhatsApp').click();
    expect((await chat(outside, 2)).text).toContain(`/anuncio/${offer.id}\nMi cotización: $80 por pieza más IVA`);
    await b.goto(`/app/cotizar/${request.id}`);
    await expect(button(b, 'Quitar la oferta')).toBeVisible();
    await expect(field(b, 'Tu precio')).toHaveValue('80');

    const c = await open(`/app/anuncio/${request.id}`, { as: buyer });
    await button(c, 'Ver interesados').click();
    await button(c, 'Comparar cotizaciones').click();
    const suppliers = c.getByRole('columnheader');
    const row = (name: RegExp) => c.getByRole('row').filter({ hasText: name }).getByRole('cell');
    await expect(suppliers).toHaveText([/Taller Rosas/, /Maquilas del Bajío/]);
    for (const supplier of await suppliers.all()) await expect(supplier).toBeInViewport({ ratio: 1 });
    // $80 plus VAT is dearer than $85.50.
    await expect(row(/^Precio/)).toHaveText([/\$85\.50.*Mejor precio/, /\$80 por pieza más IVA$/]);
    await expect(row(/^Total/)).toHaveText([/\$171,000/, /\$185,600/]);
    await expect(row(/^Entrega/)).toHaveText([/20 días$/, /12 días.*Más rápido/]);
    await expectAccessible(c);
    await c.getByRole('radio', { name: 'Entrega' }).click();
    await expect(suppliers).toHaveText([/Maquilas del Bajío/, /Taller Rosas/]);
    await button(c, 'Responder a Maquilas del Bajío').click();
    expect((await chat(outside, 3)).number).toBe(factory.user.whatsapp.slice(1));

    await workshop.post('/blocks', { userId: buyer.id }).expect(201);
    await c.reload();
    await expect(suppliers).toHaveText([/Maquilas del Bajío/]);
    await factory.delete('/me').expect(204);
    await c.reload();
    await expect(c.getByText('Aún no hay cotizaciones')).toBeVisible();
});

test('a tab that reloads while the SMS is read goes back to the listing, once', async ({ server, open }) => {
    const { id } = await (await server.member()).publish();
    const page = await open(`/app/anuncio/${id}`, { firstStart: true });
    await button(page, 'WhatsApp').click();
    await field(page, 'Tu celular').fill('222 500 5678');
    await button(page, 'Enviar código').click();
    await expect(field(page, 'Código de 6 dígitos')).toBeVisible();

    await page.reload();
    await expect(page).toHaveURL(`/app/anuncio/${id}`);
    await expect(button(page, 'WhatsApp')).toBeVisible();
    await page.goto('/app/favoritos');
    await expect(page.getByRole('heading', { name: 'Favoritos', exact: true })).toBeVisible();
});
