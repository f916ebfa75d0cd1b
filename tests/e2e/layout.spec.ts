import { SMALL_LIST, csv, previewList } from '../support/priceLists';
import { askForBadge, reportListing } from '../support/trust';
import { expect, test } from './support';
import { expectFits, scaleText } from './support/layout';
import { SIZES } from './support/sizes';
import { wizardOn } from './support/wizard';

const BUSINESS = { businessName: 'Distribuidora de Telas y Mezclillas Hermanos Villaseñor de Tehuacán' };
const PLACE = { state: 'BCS', municipality: 'San José del Cabo' };
const OFFER = {
    title: 'Mezclilla rígida de 14 oz azul índigo para pantalón de caballero',
    price: 12500.5,
    quantity: 12000,
    ...PLACE,
};

const TERMS = {
    priceTiers: [{ from: 1000, price: 11250.5 }],
    plusVat: true,
    sku: 'MZ-14-IND',
    attributes: { color: 'Índigo, Azul marino, Gris Oxford, Negro, Verde botella, Palo de rosa' },
};

/** A moderator who also sells, saves, contacts and blocks, so that every screen has something on it. */
async function busyMarket(server) {
    const me = await server.moderator();
    await me.patch('/me', { ...BUSINESS, ...PLACE }).expect(200);
    const [other, blocked] = [await server.member({ ...BUSINESS, ...PLACE }), await server.member(BUSINESS)];
    await me.publish({ title: 'Gabardina caqui', price: null });
    const mine = await me.publish({ ...OFFER, ...TERMS, photos: [await me.upload(), await me.upload()] });
    const theirs = await other.publish({
        ...OFFER,
        kind: 'request',
        description: 'Datos en www.uniformes-del-centro.com.mx, CLABE 002 010 07777777777 1',
        neededBy: '2099-09-30',
        attributes: { composition: 'Algodón' },
    });
    expect(theirs.warnings).toContain('bank_number');
    await me.patch(`/listings/${mine.id}`, { featured: true }).expect(200);
    for (const [member, { id }] of [
        [me, theirs],
        [other, mine],
    ]) {
        await member.put(`/favorites/${id}`);
        for (const type of ['view', 'contact_whatsapp']) await member.post('/events', { listingId: id, type });
    }
    const wanted = await me.publish({ ...OFFER, kind: 'request', attributes: {} });
    const quote = {
        offerId: (await other.publish(OFFER)).id,
        plusVat: true,
        days: 120,
        note: 'Entrega en su bodega, con anticipo',
    };
    for (const [member, terms] of [
        [other, quote],
        [await server.member(), { price: 1234.5 }],
    ]) {
        const contact = { listingId: wanted.id, type: 'contact_whatsapp', allowReply: member === other, quote: terms };
        await member.post('/events', contact).expect(200);
    }
    await me.post(`/listings/${mine.id}/sales`, { quantity: 99.5 }).expect(201);
    await me.post('/saved-searches', { filters: { q: 'mezclilla', category: 'fabrics' } });
    await me.post('/ai-summary');
    await me.post('/notifications/read', {});
    await reportListing(blocked, theirs, { note: 'Pide anticipo y no entrega' });
    await me.post('/blocks', { userId: blocked.id });
    await askForBadge(other);
    return { me, mine, theirs, wanted, offerId: quote.offerId };
}

async function startTour(open, device, scale: number) {
    test.slow();
    const page = await open('/health/live', { ...device, reducedMotion: 'reduce' });
    await scaleText(page, scale);

    /** Opens an address, then taps the named controls in turn, and looks at the page after each. */
    async function visit(path: string, ...taps: (string | RegExp)[]) {
        await page.goto(`/app/${path}`);
        await expect(page.getByRole('button').first()).toBeVisible();
        // A listing's first frame has only its back button.
        if (path.startsWith('anuncio/')) await expect(page.getByRole('heading').first()).toBeVisible();
        await expectFits(page, path);
        for (const name of taps) {
            const named = (role) => page.getByRole(role, { name, exact: true });
            await named('button').or(named('tab')).or(named('radio')).or(named('checkbox')).first().click();
            await expectFits(page, `${path} > ${name}`);
        }
    }

    return { page, visit };
}

for (const [size, scale] of [
    [{ viewport: { width: 320, height: 740 } }, 1],
    [{ viewport: { width: 360, height: 740 } }, 2],
    [SIZES.tablet, 1],
    [SIZES.desktop, 1],
] as const) {
    const { width } = size.viewport;
    const fit = `fit ${width} dp with text at ${scale * 100}%`;

    test(`a newcomer's screens ${fit}`, async ({ server, open }) => {
        const { id: offerId } = await (await server.member({ ...BUSINESS, ...PLACE })).publish(OFFER);
        const { page, visit } = await startTour(open, size, scale);
        await visit('entrar', 'Entrar con correo', 'Entrar', 'Olvidé mi contraseña');
        await expect(page.getByText('Contraseña nueva')).toHaveCSS('font-size', `${14 * scale}px`);
        await visit(`anuncio/${offerId}`, 'WhatsApp');
        await page.getByLabel('Tu celular').fill('238 123 4567');
        await page.getByRole('button', { name: 'Enviar código' }).click();
        await expect(page.getByLabel('Código de 6 dígitos')).toBeVisible();
        await expectFits(page, 'code');
        await page.getByLabel('Código de 6 dígitos').fill(await server.lastCode());
        await page.getByRole('button', { name: 'Continuar' }).click();
        await expect(page.getByLabel('Nombre del negocio')).toBeVisible();
        await expectFits(page, 'short profile setup');
        // The first start after an unfinished sign-in goes back to its listing.
        await page.reload();
        await expect(page.getByRole('button', { name: 'WhatsApp', exact: true })).toBeVisible();
        await visit('entrar/negocio', 'Continuar');
    });

    test(`a seller's screens ${fit}`, async ({ server, open }) => {
        const { me, mine } = await busyMarket(server);
        const { page, visit } = await startTour(open, { ...size, as: me }, scale);
        await visit(
            'mis-anuncios',
            /^Registrar venta/,
            'Vendí todo',
            'Cerrar',
            ...(width < SIZES.tablet.viewport.width ? [/^Precio y cantidad/, 'Cerrar'] : []),
            /^Más opciones/,
            'Eliminar',
        );
        await visit('mis-anuncios', 'Seleccionar todos', 'Más acciones', 'Cerrar', 'Cambiar precios', '5%');
        await visit(`anuncio/${mine.id}`, /^Ampliar foto 1/);
        const editing = `publicar?editId=${mine.id}`;
        await visit(editing, /^Paso 2/, /^Más detalles/, /^Color/, 'Listo', /^Paso 3/, /^Paso 4/, /^Estado/);
        await visit(editing, /^Paso 4/, /^Mayoreo, IVA/, /^Municipio/);
        await visit('publicar');
        await wizardOn(page).describe();
        await expectFits(page, 'no photos');
        const list = await previewList(
            me,
            csv([...SMALL_LIST, ['X-1', 'Bahía especial', 40, 'pza', 3], ['X-2', OFFER.title, 1, 'm', 1]]),
        );
        await me.patch(`/imports/${list.id}`, { photos: [{ name: 'IMG-0042.jpg', url: await me.upload() }] });
        await visit('lista', /^Pegar una lista/);
        await visit(
            `lista/${list.id}`,
            /^Acomodar/,
            'Cerrar',
            /^Columnas/,
            /^Columnas/,
            /^Mezclilla rígida 14/,
            'Cerrar',
            /^(Aplicar cambios a|Publicar) \d/,
        );
    });

    test(`a buyer's and a moderator's screens ${fit}`, async ({ server, open }) => {
        const { me, mine, theirs, wanted } = await busyMarket(server);
        const { visit } = await startTour(open, { ...size, as: me }, scale);
        await visit('inicio', 'Favoritos', 'Cuenta', 'Eliminar cuenta');
        await visit(`anuncio/${theirs.id}`, 'Más opciones', 'Reportar anuncio');
        await visit(`cotizar/${theirs.id}`, 'Enviar por WhatsApp', 'Responder con una de mis ofertas');
        await visit(`interesados?listingId=${wanted.id}`, 'Comparar cotizaciones');
        await visit('moderacion/mercado', 'Búsquedas', 'Agregar sinónimo');
        await visit('moderacion', /^Automáticos/, 'Sanciones', 'Verificaciones', 'Revisar documento');
        await visit(`estadisticas/${mine.id}`, 'Ver las cifras de cada día');
    });

    test(`the other screens ${fit}`, async ({ server, open }) => {
        const { me, mine, theirs, offerId } = await busyMarket(server);
        const { visit } = await startTour(open, { ...size, as: me }, scale);
        for (const path of [
            ...['buscar', 'categorias', 'filtros', 'busquedas', 'contactados', 'avisos', 'estadisticas', 'resumen'],
            ...['distancia', 'inicio?q=mezclilla'],
            ...['cuenta/perfil', 'cuenta/verificacion', 'cuenta/bloqueados', 'cuenta/reportar', 'legal/privacy'],
            ...[
                `negocio/${theirs.ownerId}`,
                `coincidencias/${mine.id}`,
                `comparar/${theirs.id},${mine.id}`,
                'interesados',
                `anuncio/${offerId}`,
            ],
        ]) {
            await visit(path);
        }
    });
}
