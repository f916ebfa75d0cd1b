import { CATEGORIES, isNewAccount } from '@mercado-textil/domain';
import sharp from 'sharp';
import { seedDemo } from '../../src/demo';
import { clientFor } from '../support/client';
import { startTestServer, useServer } from '../support/server';

// The server draws and stores every sample picture before it listens.
jest.setTimeout(180_000);

describe('the demo', () => {
    const printed = jest.spyOn(console, 'log').mockImplementation();
    const server = useServer({ DEMO: 'true' });
    const search = async (query) => (await server.guest.get('/listings', query).expect(200)).body.items;
    const stored = () => server.db.selectFrom('listings').selectAll().orderBy('id').execute();

    it('opens on offers and requests in every category, posted over some weeks', async () => {
        const listings = await stored();
        expect(listings).toHaveLength(85);
        expect(listings.every((listing) => listing.status === 'active')).toBe(true);
        for (const kind of ['offer', 'request']) {
            const categories = listings.filter((listing) => listing.kind === kind).map((listing) => listing.category);
            expect(new Set(categories)).toEqual(new Set(CATEGORIES));
        }
        expect(listings.some((listing) => listing.featured)).toBe(true);
        expect(listings.some((listing) => listing.price === null)).toBe(true);
        expect(new Set(listings.map((listing) => listing.createdAt.toDateString())).size).toBeGreaterThan(20);
    });

    it('shows a guest a drawn cover on every offer', async () => {
        for (const { id } of (await stored()).filter((listing) => listing.kind === 'offer')) {
            const { body } = await server.guest.get(`/listings/${id}`).expect(200);
            const cover = await server.guest.get(new URL(body.photos[0]).pathname).expect(200);
            const { entropy } = await sharp(cover.body).stats();
            expect(entropy).toBeGreaterThan(3);
        }
    });

    it('marks every business as a sample, with numbers that reach nobody', async () => {
        const businesses = await server.db.selectFrom('users').selectAll().execute();
        expect(businesses).toHaveLength(14);
        for (const { businessName, whatsapp, callPhone } of businesses) {
            expect(businessName).toMatch(/ \(muestra\)$/);
            expect(whatsapp).toMatch(/^\+52000\d{7}$/);
            expect([whatsapp, null]).toContain(callPhone);
        }
        expect(new Set(businesses.map((business) => business.verified))).toEqual(new Set(['verified', 'none']));
    });

    it('gives a buyer no warning, and a moderator no case', async () => {
        for (const { id } of await stored()) {
            const { warnings, poster } = (await server.guest.get(`/listings/${id}`)).body;
            expect([warnings, isNewAccount(poster)]).toEqual([[], false]);
        }
        expect(await server.db.selectFrom('flags').selectAll().execute()).toEqual([]);
    });

    it('has parts and services for a machine, sellers near and far, and a price range', async () => {
        const groups = (await search({ q: 'recta juki' })).map(({ group }) => group);
        expect(groups).toEqual(expect.arrayContaining(['main', 'parts', 'services']));

        const denim = { q: 'mezclilla', category: 'fabrics', near: 'PUE:Tehuacán', sort: 'nearest' };
        const within = (radiusKm) => search({ ...denim, radiusKm });
        const [town, region] = [await within(50), await within(150)];
        expect([town, region, await search(denim)].map(({ length }) => length)).toEqual([3, 5, 7]);

        const { id } = town.find(({ featured }) => featured);
        const { range } = (await server.guest.get(`/listings/${id}/price-range`).expect(200)).body;
        expect(range).toMatchObject({ listings: 5, sellers: 4 });
    });

    it('prints a sign-in for a business that has leads and quotes', async () => {
        const [, email, password] = /with (\S+) and the password (\S+)/.exec(printed.mock.calls[0][0]);
        const { body } = await server.guest.post('/auth/login', { email, password }).expect(200);
        const { items } = (await clientFor(server.url, body.accessToken).get('/me/leads')).body;
        expect(items).toHaveLength(6);
        expect(items.filter(({ quote }) => quote)).toHaveLength(3);
    });

    it('changes nothing on a second start', async () => {
        const before = await stored();
        await seedDemo(server.context);
        expect(await stored()).toEqual(before);
    });
});

it('adds no samples to a database that has a real member', async () => {
    const server = await startTestServer();
    try {
        const { id } = await server.member();
        await seedDemo(server.context);
        expect(await server.db.selectFrom('users').select('id').execute()).toEqual([{ id }]);
        expect(await server.db.selectFrom('listings').select('id').execute()).toEqual([]);
    } finally {
        await server.stop();
    }
});
