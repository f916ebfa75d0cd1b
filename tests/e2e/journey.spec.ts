import type { Page } from '@playwright/test';
import { samplePhoto } from '../support/samples';
import { expect, test } from './support';
import { homeOn } from './support/finding';
import { wizardOn } from './support/wizard';

const TITLE = 'Mezclilla rígida 14 oz';

async function joinBySms(page: Page, server, phone: string, businessName: string) {
    const { button, field } = wizardOn(page);
    await field('Tu celular').fill(phone);
    await button('Enviar código').click();
    await expect.poll(server.output).toContain(phone.slice(-4) + ':');
    await field('Código de 6 dígitos').fill(await server.lastCode());

    await field('Nombre del negocio').fill(businessName);
    await page.getByRole('radio', { name: 'Taller' }).click();
}

async function choosePlace(page: Page) {
    const { button } = wizardOn(page);
    await button(/^Estado/).click();
    await page.getByRole('dialog').getByRole('radio', { name: 'Puebla' }).click();
    await button(/^Municipio/).click();
    await page.getByRole('searchbox').fill('teguacan');
    await page.getByRole('radio', { name: 'Tehuacán', exact: true }).click();
    await button(/^Continuar/).click();
}

test('a seller joins and posts; after a restart a guest finds the offer and writes to them', async ({
    server,
    open,
    outside,
}) => {
    await (await server.member()).publish({ subcategory: 'pique', title: 'Piqué blanco', condition: 'used' });

    await test.step('the seller signs in by SMS and posts an offer with two photos', async () => {
        const page = await open('/', { firstStart: true });
        const wizard = wizardOn(page);
        await joinBySms(page, server, '222 500 1234', 'Telas del Valle');
        await choosePlace(page);
        await expect(page.getByRole('heading', { name: 'Telas del Valle' })).toBeVisible();
        await page.getByText('Publicar', { exact: true }).click();
        await wizard.describe({ title: TITLE });
        await wizard.addPhotos(await samplePhoto('navy'), await samplePhoto('teal'));
        await expect(wizard.tiles.getByText('Lista')).toHaveCount(2);
        await wizard.next();
        await wizard.field('Precio').fill('85');
        await wizard.publish.click();
        await expect(page).toHaveURL('/app/mis-anuncios');
        await page.close();
    });

    await server.stop();
    await server.start();
    const page = await open('/', { firstStart: true });
    const home = homeOn(page);

    await test.step('a guest finds it by search and by filters', async () => {
        await home.button('Omitir').click();
        await home.expectTitles(TITLE, 'Piqué blanco');
        await home.search('mezclilla 14oz');
        await home.expectTitles(TITLE);
        await home.button('Borrar búsqueda').click();
        await expect(home.cards).toHaveCount(2);

        await home.openFilters();
        await page.getByRole('checkbox', { name: 'Telas' }).click();
        await page.getByRole('radio', { name: 'Nuevo' }).click();
        await home.chooseState('Puebla');
        await home.apply('1 anuncio');
        await home.expectTitles(TITLE);
    });

    await test.step('they open it, sign in and get the WhatsApp link', async () => {
        await home.button(new RegExp(`^${TITLE}`)).click();
        await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
        const listing = (await server.guest.get(`/listings/${page.url().split('/').at(-1)}`)).body;
        expect(listing.photos).toHaveLength(2);
        for (const photo of listing.photos) await expect(await page.request.get(photo)).toBeOK();

        await home.button(/WhatsApp/).click();
        await joinBySms(page, server, '222 500 5678', 'Confecciones Sol');
        await page.getByRole('textbox', { name: 'Municipio o ciudad' }).fill('teg');
        await home.button('No aparece en la lista').click();
        await choosePlace(page);
        await expect.poll(() => outside).toHaveLength(1);
        const link = new URL(outside[0]);
        expect(link.origin + link.pathname).toBe('https://wa.me/522225001234');
        expect(link.searchParams.get('text')).toContain(`${TITLE} ($85 por metro)`);
    });
});
