import { useServer } from '../support/server';
import { listenAs } from '../support/sockets';
import { type Member, notificationsOf } from '../support/trust';

const server = useServer();

let moderator: Member;
let viewer: Member;
let poster: Member;
let offer: { id: string };
let request: { id: string };
let neighbour: { id: string };

const REQUEST = { kind: 'request', title: 'Busco mezclilla 14 oz', price: null };

beforeAll(async () => void (moderator = await server.member({ role: 'moderator' })));

// The viewer has saved and contacted the poster's offer, which is the only listing with its word.
beforeEach(async () => {
    await server.db.deleteFrom('users').where('id', '<>', moderator.id).execute();
    viewer = await server.member();
    poster = await server.member({ callPhone: '+522225001234' });
    neighbour = await (await server.member()).publish();
    offer = await poster.publish({ title: 'Mezclilla 14 oz tornasol' });
    request = await viewer.publish(REQUEST);
    await viewer.post('/saved-searches', { filters: { q: 'lavada' } }).expect(201);
    await viewer.put(`/favorites/${offer.id}`).expect(200);
    await viewer.post('/events', { listingId: offer.id, type: 'contact_whatsapp' }).expect(200);
    await server.settle();
});

const read = async (path: string, query = {}) => (await viewer.get(path, query).expect(200)).body;
const lists = async (path: string, query = {}) => JSON.stringify(await read(path, query)).includes(offer.id);

async function allowed(call: PromiseLike<{ status: number }>) {
    const { status } = await call;
    expect([200, 404]).toContain(status);
    return status === 200;
}

/** Whether this change sends the member a notification. */
async function notifies(member: Member, change: () => PromiseLike<unknown>) {
    const total = async () => (await notificationsOf(member)).reduce((sum, { count }) => sum + count, 0);
    const before = await total();
    await change();
    await server.settle();
    return (await total()) > before;
}

const event = (type: string) => viewer.post('/events', { listingId: offer.id, type });

/** Each says whether the viewer still reaches the poster that way. */
const PATHS = {
    browse: () => lists('/listings'),
    filters: () => lists('/listings', { category: 'fabrics', states: 'PUE', sort: 'price_asc' }),
    search: () => lists('/listings', { q: 'tornasol' }),
    'corrected search': () => lists('/listings', { q: 'tornazol' }),
    count: async () => (await read('/search/counts', { q: 'tornasol' })).total > 0,
    'count of the other kind': async () =>
        (await read('/search/counts', { q: 'tornasol', kind: 'request' })).otherKind > 0,
    'count without a filter': async () =>
        (await read('/search/counts', { ownerId: poster.id, priceMin: 900 })).relax !== null,
    'category count': async () => (await read('/categories')).items.some(({ count }) => count === 2),
    detail: () => allowed(viewer.get(`/listings/${offer.id}`)),
    'poster page': () => allowed(viewer.get(`/posters/${poster.id}`)),
    'poster’s listings': () => lists('/listings', { ownerId: poster.id }),
    similar: () => lists(`/listings/${neighbour.id}/similar`),
    matches: () => lists(`/listings/${request.id}/matches`),
    favorites: () => lists('/favorites'),
    saving: () => allowed(viewer.put(`/favorites/${offer.id}`)),
    contacted: () => lists('/me/contacted'),
    view: () => allowed(event('view')),
    whatsapp: () => allowed(event('contact_whatsapp')),
    call: () => allowed(event('contact_call')),
    'contact alert': () => notifies(poster, () => event('contact_call')),
    'match alert': () => notifies(poster, () => viewer.publish(REQUEST)),
};

async function reach() {
    const found = {};
    for (const [name, reaches] of Object.entries(PATHS)) found[name] = await reaches();
    return found;
}
const everyPath = (reached: boolean) => Object.fromEntries(Object.keys(PATHS).map((name) => [name, reached]));

const BARRIERS = {
    'the viewer blocks the poster': {
        raise: () => viewer.post('/blocks', { userId: poster.id }).expect(201),
        lift: () => viewer.delete(`/blocks/${poster.id}`).expect(204),
    },
    'the poster blocks the viewer': {
        raise: () => poster.post('/blocks', { userId: viewer.id }).expect(201),
        lift: () => poster.delete(`/blocks/${viewer.id}`).expect(204),
    },
    'the poster is suspended': {
        raise: () => moderator.put(`/moderation/suspended/${poster.id}`).expect(204),
        lift: () => moderator.delete(`/moderation/suspended/${poster.id}`).expect(204),
    },
};

it.each(Object.entries(BARRIERS))('closes every path at once when %s, until it is lifted', async (_, barrier) => {
    expect(await reach()).toEqual(everyPath(true));
    await barrier.raise();
    expect(await reach()).toEqual(everyPath(false));
    await barrier.lift();
    expect(await reach()).toEqual(everyPath(true));
});

it.each(Object.entries(BARRIERS).slice(0, 2))('sends no news of the poster when %s', async (_, barrier) => {
    const socket = await listenAs(server.url, viewer.accessToken);
    async function makeNews(price: number) {
        await poster.patch(`/listings/${offer.id}`, { price }).expect(200);
        await poster.publish({ title: 'Gabardina lavada', subcategory: 'gabardina' });
        await poster.publish();
        await poster.put(`/favorites/${request.id}`);
        await poster.post('/events', { listingId: request.id, type: 'contact_whatsapp' });
    }

    await barrier.raise();
    expect(await notifies(viewer, () => makeNews(70))).toBe(false);
    await barrier.lift();
    const earlier = (await notificationsOf(viewer)).length;
    expect(await notifies(viewer, () => makeNews(60))).toBe(true);

    const written = await notificationsOf(viewer);
    const types = (await socket.next(written.length - earlier)).map(({ type }) => type);
    socket.close();
    expect(types.sort()).toEqual(['contact', 'favorite', 'match', 'price_drop', 'saved_search']);
});

it('hides a suspended poster from guests and shared links, and a blocked one from nobody else', async () => {
    await viewer.post('/blocks', { userId: poster.id }).expect(201);
    const pages = [`/listings/${offer.id}`, `/posters/${poster.id}`, `/anuncio/${offer.id}`];
    for (const page of pages) await server.guest.get(page).expect(200);

    await moderator.put(`/moderation/suspended/${poster.id}`).expect(204);
    for (const page of pages) await server.guest.get(page).expect(404);
    expect((await server.guest.get('/listings')).body.items).toMatchObject([{ id: neighbour.id }]);
});

it('lists only my own blocks, takes a repeat, and lets nobody lift another’s', async () => {
    const replies = await Promise.all([1, 2].map(() => viewer.post('/blocks', { userId: poster.id }).expect(201)));
    expect(await read('/blocks')).toEqual({ items: [replies[0].body], nextCursor: null });
    expect(replies[1].body).toMatchObject({
        blockedId: poster.id,
        blocked: { businessName: poster.user.businessName },
    });
    expect((await poster.get('/blocks')).body.items).toEqual([]);

    await poster.delete(`/blocks/${viewer.id}`).expect(204);
    expect(await PATHS.detail()).toBe(false);
    await viewer.post('/blocks', { userId: offer.id }).expect(404);
    await viewer.post('/blocks', { userId: 'nobody' }).expect(400);
});
