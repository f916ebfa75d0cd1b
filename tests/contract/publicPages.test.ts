import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { NATIONAL_SECTIONS, findSection, inEachState, sectionPath } from '../../src/services/directory/sections';
import { idPrefixes } from '../../src/services/directory/sitemap.service';
import { useServer } from '../support/server';

const server = useServer();
const DENIM = { category: 'fabrics', subcategory: 'mezclilla', state: 'PUE', municipality: 'Tehuacán' };
let seller;

beforeEach(async () => {
    await server.settle();
    await server.db.deleteFrom('users').execute();
    seller = await server.member();
});

const read = async (path, status = 200) => (await server.guest.get(path).expect(status)).text;
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);
const pathsIn = (xml) => all(xml, new RegExp(`<loc>${server.context.publicUrl}(/[^<]*)</loc>`, 'g'));
const sitemapFiles = async () => Promise.all(pathsIn(await read('/sitemap.xml')).map((path) => read(path)));

test('every section has an address of its own', () => {
    for (const section of [...NATIONAL_SECTIONS, ...NATIONAL_SECTIONS.flatMap(inEachState)]) {
        expect(sectionPath(section)).toMatch(/^[a-z\d/-]+$/);
        expect(findSection(sectionPath(section))).toEqual(section);
    }
});

test('links from the start page reach every page of the sitemap, and none shows what a guest may not see', async () => {
    const offer = await seller.publish({ ...DENIM, title: 'Mezclilla <b>azul</b>', description: 'Al 222 123 4567' });
    const request = await seller.publish({ ...DENIM, kind: 'request', state: 'NLE', municipality: 'Monterrey' });
    const paused = await seller.publish({ ...DENIM, title: 'Secreto en pausa', state: 'JAL' });
    await seller.patch(`/listings/${paused.id}`, { status: 'paused' }).expect(200);
    await seller.publish({ ...DENIM, title: 'Secreto en borrador', status: 'draft' });
    const suspended = await server.member();
    await suspended.publish({ ...DENIM, title: 'Secreto suspendido', state: 'COL' });
    await (await server.member({ role: 'moderator' })).put(`/moderation/suspended/${suspended.id}`).expect(204);

    const linksIn = (page) => all(page, /<a href="(\/(?:mercado|anuncio|negocio)[^"]*)"/g);
    const reached = new Set(linksIn(readFileSync('mobile/public/index.html', 'utf8')));
    const indexed = ['/'];
    for (const path of reached) {
        const page = await read(path);
        expect(page).toContain(`<link rel="canonical" href="${server.context.publicUrl}${path}" />`);
        expect(page).not.toMatch(/<script|<b>azul|Secreto|123 4567/);
        expect(page).not.toContain(seller.user.whatsapp.slice(-10));
        if (!page.includes('noindex')) indexed.push(path);
        for (const link of linksIn(page)) reached.add(link);
    }

    const fabrics = ['/mercado/telas', '/mercado/telas/mezclilla'];
    const expected = [
        ...['/', '/mercado', `/anuncio/${offer.id}`, `/anuncio/${request.id}`, `/negocio/${seller.id}`],
        ...fabrics.flatMap((path) => [path, `${path}/en-puebla`, `${path}/en-nuevo-leon`]),
    ].sort();
    expect(indexed.sort()).toEqual(expected);
    expect((await sitemapFiles()).flatMap(pathsIn).sort()).toEqual(expected);
});

test('a state has a page only where it has listings, and that page opens the same search in the app', async () => {
    await seller.publish(DENIM);
    const page = await read('/mercado/Telas/mezclilla/en-puebla/?utm_source=x');
    expect(page).toContain('<h1>Mezclilla en Puebla</h1>');
    expect(page).toContain(`rel="canonical" href="${server.context.publicUrl}/mercado/telas/mezclilla/en-puebla"`);
    expect(page).toContain('href="/app/inicio?category=fabrics&amp;subcategory=mezclilla&amp;states=PUE"');
    for (const path of ['telas/en-colima', 'telas/nada', 'avios/mezclilla', 'en-puebla']) {
        await read(`/mercado/${path}`, 404);
    }
});

test('the market shows the newest first, but lets no seller push the others down', async () => {
    const other = await (await server.member()).publish(DENIM);
    const own = [];
    for (let count = 0; count < 4; count++) own.unshift((await seller.publish({ title: `Mezclilla ${count}` })).id);
    expect(all(await read('/mercado'), /href="\/anuncio\/([^"]+)"/g)).toEqual([...own.slice(0, 3), other.id, own[3]]);
});

test('only an offer with a price has product data', async () => {
    const propertiesOf = async ({ id }) =>
        Object.fromEntries(
            [...(await read(`/anuncio/${id}`)).matchAll(/itemprop="(\w+)" (?:content|href)="([^"]*)"/g)]
                .map(([, name, value]) => [name, value])
                .reverse(),
        );
    const offer = await seller.publish({ title: 'Mezclilla 60" rígida', price: 85.5, unit: 'meter', plusVat: true });
    expect(await propertiesOf(offer)).toMatchObject({
        name: 'Mezclilla 60&quot; rígida',
        price: '85.5',
        priceCurrency: 'MXN',
        unitText: 'metro',
        valueAddedTaxIncluded: 'false',
        availability: 'https://schema.org/InStock',
    });
    await seller.patch(`/listings/${offer.id}`, { status: 'sold' }).expect(200);
    expect(await propertiesOf(offer)).toMatchObject({ availability: 'https://schema.org/SoldOut' });
    expect(await propertiesOf(await seller.publish({ price: null }))).toEqual({});
    expect(await propertiesOf(await seller.publish({ kind: 'request' }))).toEqual({});
});

test('robots.txt names the sitemap, which lists no empty file', async () => {
    const robots = await read('/robots.txt');
    expect(robots).toContain(`Sitemap: ${server.context.publicUrl}/sitemap.xml`);
    expect(robots).toContain('Disallow: /app/');
    expect(pathsIn(await read('/sitemap.xml'))).toEqual(['/sitemap-secciones.xml']);
    await read('/sitemap-anuncios-zz.xml', 404);
});

test('a million listings take 256 sitemaps', () => {
    expect(idPrefixes(10_000)).toEqual(['']);
    expect(new Set(idPrefixes(1_000_000)).size).toBe(256);
});

test('past 10,000 listings the sitemap splits, and names each one once', async () => {
    const { id } = await seller.publish({ title: 'Manta', description: '' });
    await sql`
        insert into listings
        select copy.* from listings original, generate_series(1, 10000) n, jsonb_populate_record(
            original, jsonb_build_object('id', md5(n::text)::uuid, 'idempotency_key', null)) copy
        where original.id = ${id}`.execute(server.db);
    const files = (await sitemapFiles()).map((xml) => pathsIn(xml).filter((path) => path.startsWith('/anuncio/')));
    expect(files.filter((paths) => paths.length > 0)).toHaveLength(16);
    expect(files.flat()).toHaveLength(10_001);
    expect(new Set(files.flat()).size).toBe(10_001);
    await read('/sitemap-anuncios.xml', 404);
}, 120_000);
