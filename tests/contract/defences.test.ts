import { previewOf } from '@mercado-textil/domain';
import sharp from 'sharp';
import { MOST_OPEN_FLAGS } from '../../src/services/trust/flags.service';
import { csv, previewList } from '../support/priceLists';
import { SAMPLE_OFFER, samplePhoto } from '../support/samples';
import { useServer } from '../support/server';
import { type Member, askForBadge, readQueue } from '../support/trust';

const server = useServer();
const CLABE = '002010077777777771';
let moderator: Member;
let seller: Member;

beforeAll(async () => void (moderator = await server.member({ role: 'moderator' })));
beforeEach(async () => void (seller = await server.member()));

const casesOf = async ({ id }: Member) =>
    (await readQueue(moderator, 'flags')).filter(({ member }) => member.id === id);
const signalsOf = async (member: Member) =>
    (await casesOf(member)).flatMap(({ flags }) => flags.map(({ signal }) => signal)).sort();
const clear = async (member: Member) =>
    moderator.post(`/moderation/flags/${(await casesOf(member))[0].id}/clear`).expect(204);
const warningsOn = async ({ id }) => (await server.guest.get(`/listings/${id}`).expect(200)).body.warnings;

describe('a verified name', () => {
    it('is refused to others, however it is spelled, until its owner gives it up', async () => {
        const owner = await server.member({ businessName: 'Mezclillas del Valle', verified: 'verified' });
        for (const businessName of ['Mezclillas del Valle', 'MEZCLILLAS DEL VALLE S.A.', 'Mezc1illаs del Balle']) {
            const { body } = await seller.patch('/me', { businessName }).expect(409);
            expect(body.error).toMatchObject({ code: 'name_protected', fields: { businessName: expect.any(String) } });
        }
        await seller.patch('/me', { businessName: 'Mezclillas del Valle Ajalpan' }).expect(200);
        await owner.patch('/me', { businessName: 'Mezclillas del Valle', municipality: 'Puebla' }).expect(200);

        await owner.patch('/me', { businessName: 'Denim Puebla' }).expect(200);
        await seller.patch('/me', { businessName: 'Mezclillas del Valle' }).expect(200);
    });

    it('stays with whoever had it before the badge, and a moderator is told', async () => {
        const [owner, twin] = [
            await server.member({ businessName: 'Hilos Aurora' }),
            await server.member({ businessName: 'Hilos Aur0ra' }),
        ];
        const request = await askForBadge(owner);
        await moderator.patch(`/moderation/verifications/${request.body.id}`, { status: 'approved' }).expect(200);
        await server.settle();
        expect([await signalsOf(twin), await signalsOf(owner)]).toEqual([['verified_name'], []]);
        await twin.patch('/me', { businessName: 'Hilos Aur0ra', municipality: 'Puebla' }).expect(200);
    });

    it.each(['Telas Sol ✅', 'Telas Sol verificado', 'Mercado Textil Oficial'])(
        'cannot be faked as "%s"',
        async (name) => {
            expect((await seller.patch('/me', { businessName: name }).expect(400)).body.error.code).toBe(
                'name_misleading',
            );
        },
    );
});

describe('a text that asks for a deposit, or holds a bank number or a link', () => {
    it('is published with a warning, on its public page too, and opens a case', async () => {
        const honest = await seller.publish();
        const listing = await seller.publish({ description: `Aparta con $500. CLABE ${CLABE}. Fotos en bit.ly/x1` });
        expect(await warningsOn(listing)).toEqual(['bank_number', 'deposit', 'outside_link']);
        expect(await warningsOn(honest)).toEqual([]);
        const page = await server.guest.get(`/anuncio/${listing.id}`);
        expect(page.text).toMatch(/Cuenta nueva.*da una cuenta bancaria.*Ver anuncio y contactar/);

        const [found, ...others] = await casesOf(seller);
        expect(others).toEqual([]);
        expect(found.flags).toHaveLength(3);
        expect(found.flags[0]).toMatchObject({ excerpt: expect.stringContaining(CLABE), listing: { id: listing.id } });
    });

    it('shows a moderator no phone number, whole or cut by the excerpt', async () => {
        const description = `Tel 222 987 6543 ${'x'.repeat(49)} anticipo al 55 1234 5678 ${'x'.repeat(32)} 3398765432`;
        await seller.publish({ description });
        const [{ excerpt }] = (await casesOf(seller))[0].flags;
        expect(excerpt).toMatch(/^…x+ anticipo al ••• x+…$/);
    });

    it('is caught in an edit and when a draft is published, and the case outlives the text', async () => {
        const draft = await seller.publish({ status: 'draft', description: 'Pido anticipo' });
        expect(await signalsOf(seller)).toEqual([]);
        await seller.patch(`/listings/${draft.id}`, { status: 'active' }).expect(200);
        await seller.patch(`/listings/${draft.id}`, { description: 'Cuenta 2223 456 789' }).expect(200);
        expect(await warningsOn(draft)).toEqual(['bank_number']);
        await seller.patch(`/listings/${draft.id}`, { description: 'Tela firme' }).expect(200);
        expect(await warningsOn(draft)).toEqual([]);
        expect(await signalsOf(seller)).toEqual(['bank_number', 'deposit']);
    });

    it('warns on every listing of a business that says it about itself', async () => {
        const listing = await seller.publish();
        await seller.patch('/me', { about: 'Trabajamos con 50% de anticipo' }).expect(200);
        expect(await warningsOn(listing)).toEqual(['deposit']);
        expect((await server.guest.get(`/posters/${seller.id}`)).body.warnings).toEqual(['deposit']);
        expect((await server.guest.get(`/negocio/${seller.id}`)).text).toContain('pide dinero por adelantado');
        expect((await casesOf(seller))[0].flags).toMatchObject([{ signal: 'deposit', listing: null }]);
    });

    it('warns the requester of a quote that says it', async () => {
        const buyer = await server.member();
        const { id } = await buyer.publish({ kind: 'request' });
        const quote = { price: 70, note: `Deposítame a la ${CLABE}` };
        await seller.post('/events', { listingId: id, type: 'contact_whatsapp', quote }).expect(200);
        const { body } = await buyer.get(`/listings/${id}/leads`).expect(200);
        expect(body.items[0].warnings).toEqual(['bank_number', 'deposit']);
        expect(await signalsOf(seller)).toEqual(['bank_number', 'deposit']);
    });

    it('is one short case for a whole catalogue', async () => {
        const rows = Array.from({ length: 300 }, (_, n) => [
            `Popelina lisa ${n}`,
            '45',
            'metro',
            `Con anticipo. www.tienda${n}.com`,
        ]);
        const { id } = await previewList(seller, csv([['Producto', 'Precio', 'Unidad', 'Descripción'], ...rows]));
        await seller.post(`/imports/${id}/publish`).expect(200);
        await server.settle();
        expect((await seller.get('/me/listings/counts')).body.active).toBe(300);
        expect(await casesOf(seller)).toHaveLength(1);
        expect(await signalsOf(seller)).toEqual(['deposit', ...Array(MOST_OPEN_FLAGS).fill('outside_link')]);
    });

    it('does not come back once cleared, though buyers are still warned and something new does', async () => {
        const listing = await seller.publish({ description: 'Catálogo en www.telas-sol.com' });
        const [seen] = await casesOf(seller);
        await seller.publish({ description: `Paga a la ${CLABE}` });
        await moderator.post(`/moderation/flags/${seen.id}/clear`).expect(204);
        expect(await signalsOf(seller)).toEqual(['bank_number']);

        await clear(seller);
        await seller.publish({ description: 'Más colores en https://telas-sol.com/colores' });
        expect(await casesOf(seller)).toEqual([]);
        expect(await warningsOn(listing)).toEqual(['outside_link']);
    });

    it('does come back if it got a listing hidden', async () => {
        const { id } = await seller.publish({ description: `Paga a la ${CLABE}` });
        await moderator.put(`/moderation/hidden/${id}`).expect(204);
        await clear(seller);
        await seller.publish({ title: 'Lona de algodón', description: `Mi clabe: ${CLABE}` });
        expect(await signalsOf(seller)).toEqual(['bank_number']);
    });

    it('leaves the queue with a suspension, and the database with the account', async () => {
        await seller.publish({ description: 'Pido anticipo' });
        await moderator.put(`/moderation/suspended/${seller.id}`).expect(204);
        expect(await casesOf(seller)).toEqual([]);
        await seller.delete('/me').expect(204);
        expect(await server.db.selectFrom('flags').selectAll().where('userId', '=', seller.id).execute()).toEqual([]);
    });

    it('is not cleared by the moderator who wrote it, nor hidden from moderators by a block', async () => {
        const colleague = await server.member({ role: 'moderator' });
        await colleague.publish({ description: 'Pido anticipo' });
        await colleague.post('/blocks', { userId: moderator.id }).expect(201);
        await colleague.post(`/moderation/flags/${(await casesOf(colleague))[0].id}/clear`).expect(403);
    });
});

const statusesOf = (urls: string[]) =>
    Promise.all(urls.map(async (url) => (await server.guest.get(new URL(url).pathname)).status));

describe('photos', () => {
    it('of a suspended member, and the logo, are for moderators alone until the suspension ends', async () => {
        const [photo, logoUrl] = [await seller.upload(), await seller.upload()];
        const listing = await seller.publish({ photos: [photo] });
        await seller.patch('/me', { logoUrl }).expect(200);
        const buyer = await server.member();
        await buyer.post('/blocks', { userId: seller.id }).expect(201);
        const urls = [photo, previewOf(photo), listing.thumbnail, logoUrl];

        await moderator.put(`/moderation/suspended/${seller.id}`).expect(204);
        expect(await statusesOf(urls)).toEqual([404, 404, 404, 404]);
        expect((await buyer.get('/blocks')).body.items[0].blocked.logoUrl).toBeNull();
        const reviewed = (await moderator.get(`/listings/${listing.id}`).expect(200)).body;
        const standing = (await readQueue(moderator, 'suspended')).find(({ id }) => id === seller.id);
        const own = (await seller.get('/me')).body;
        expect(await statusesOf([reviewed.photos[0], standing.logoUrl, own.logoUrl])).toEqual([200, 200, 200]);

        await moderator.delete(`/moderation/suspended/${seller.id}`).expect(204);
        expect(await statusesOf(urls)).toEqual([200, 200, 200, 200]);
    });

    it('that an edit takes out stop being public at once, and can be put back', async () => {
        const [kept, dropped, shared, logoUrl] = await Promise.all([1, 2, 3, 4].map(() => seller.upload()));
        const { id } = await seller.publish({ photos: [kept, dropped, shared] });
        await seller.publish({ photos: [shared] });
        await seller.patch('/me', { logoUrl }).expect(200);

        await seller.patch(`/listings/${id}`, { photos: [kept] }).expect(200);
        await seller.patch('/me', { logoUrl: null }).expect(200);
        expect(await statusesOf([kept, dropped, previewOf(dropped), shared, logoUrl])).toEqual([
            200, 404, 404, 200, 404,
        ]);
        await seller.patch(`/listings/${id}`, { photos: [dropped] }).expect(200);
        expect(await statusesOf([kept, dropped])).toEqual([404, 200]);
    });

    describe('of a hidden listing', () => {
        const shapes = (x: number) =>
            sharp(
                Buffer.from(
                    `<svg width="900" height="600"><rect width="900" height="600" fill="#ccb"/><circle cx="${x}" cy="300" r="170" fill="#247"/></svg>`,
                ),
            )
                .jpeg()
                .toBuffer();
        const repost = async (files: Buffer[], changes = {}) =>
            seller.post('/listings', {
                ...SAMPLE_OFFER,
                title: 'Denim pesado, remate',
                photos: await Promise.all(files.map(seller.upload)),
                ...changes,
            });

        it('are recognised under a new title, also when uploaded again after removing it', async () => {
            const [cover, banner] = [await shapes(400), await samplePhoto('gold')];
            const hidden = await seller.publish({ photos: [await seller.upload(cover), await seller.upload(banner)] });
            const other = await seller.publish({ title: 'Mezclilla ligera' });
            await moderator.put(`/moderation/hidden/${hidden.id}`).expect(204);
            expect((await repost([], { photos: hidden.photos })).body.error.code).toBe('copy_of_hidden');
            await seller.patch(`/listings/${other.id}`, { photos: hidden.photos }).expect(409);

            await seller.delete(`/listings/${hidden.id}`).expect(200);
            const forwarded = await sharp(cover).resize(500).jpeg({ quality: 40 }).toBuffer();
            expect((await repost([banner, forwarded])).status).toBe(409);
            expect((await repost([await shapes(480), banner])).status).toBe(201);
            expect((await repost([cover], { subcategory: 'otras-telas' })).status).toBe(201);
        });

        it('are recognised when stored before fingerprints were, and leave a listing that shared them editable', async () => {
            const photos = [await seller.upload(await shapes(300))];
            const [hidden, twin] = [
                await seller.publish({ photos }),
                await seller.publish({ title: 'Mezclilla negra', photos }),
            ];
            await moderator.put(`/moderation/hidden/${hidden.id}`).expect(204);
            await server.db.updateTable('photos').set({ fingerprint: null }).execute();
            await server.db.updateTable('takedowns').set({ fingerprints: null }).execute();
            expect((await repost([await shapes(300)])).status).toBe(409);
            await seller.patch(`/listings/${twin.id}`, { title: 'Mezclilla negra 12 oz' }).expect(200);
        });
    });
});

it('shows owners their titles as they wrote them in statistics and the summary', async () => {
    const title = 'Mezclilla, informes 238 500 0101';
    const { id } = await seller.publish({ title });
    await server.guest.post('/events', { listingId: id, type: 'view', installId: 'phone' }).expect(200);
    const [row] = (await seller.get('/stats')).body.listings.items;
    expect(row).toMatchObject({ title });
    expect(row).not.toHaveProperty('publicTitle');
    expect((await seller.get(`/listings/${id}/stats`)).body.listing.title).toBe(title);
    expect((await seller.post('/ai-summary').expect(201)).body.markdown).toContain('238 500 0101');
});
