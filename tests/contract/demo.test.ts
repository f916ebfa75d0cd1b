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

    async function signInAsPrinted(line: number) {
        const [, email, password] = /with (\S+) and the password (\S+)/.exec(printed.mock.calls[line][0]);
        const { body } = await server.guest.post('/auth/login', { email, password }).expect(200);
        return clientFor(server.url, body.accessToken);
    }

    it('opens on offers and requests in every category, posted over some weeks', async () => {
        const listings = await stored();
        expect(listings).toHaveLength(86);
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
        expect(businesses).toHaveLength(16);
        for (const { businessName, whatsapp, callPhone } of businesses) {
            expect(businessName).toMatch(/ \(muestra\)$/);
            expect(whatsapp).toMatch(/^\+52000\d{7}$/);
            expect([whatsapp, null]).toContain(callPhone);
        }
        expect(new Set(businesses.map((business) => business.verified))).toEqual(
            new Set(['verified', 'pending', 'none']),
        );
    });

    it('warns a buyer about one listing, from the only new account', async () => {
        const warned = [];
        for (const { id } of await stored()) {
            const { warnings, poster } = (await server.guest.get(`/listings/${id}`)).body;
            if (warnings.length > 0 || isNewAccount(poster)) warned.push([warnings, isNewAccount(poster)]);
        }
        expect(warned).toEqual([[expect.arrayContaining(['bank_number', 'deposit']), true]]);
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
        const host = await signInAsPrinted(0);
        await host.get('/moderation/reports').expect(403);
        const { items } = (await host.get('/me/leads')).body;
        expect(items).toHaveLength(6);
        expect(items.filter(({ quote }) => quote)).toHaveLength(3);
    });

    it('prints a sign-in for a moderator who has cases, failed searches and weeks of figures', async () => {
        const moderator = await signInAsPrinted(1);
        const read = async (list: string) => (await moderator.get(`/moderation/${list}`).expect(200)).body.items;
        for (const queue of ['reports', 'flags', 'verifications']) expect(await read(queue)).toHaveLength(1);
        expect(await read('missed-searches')).toHaveLength(4);
        const weeks = await read('weeks');
        expect(weeks.filter(({ contacts }) => contacts > 0)).toHaveLength(12);
        expect(weeks.filter(({ members }) => members > 0).length).toBeGreaterThan(6);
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
