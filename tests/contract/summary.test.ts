import { once } from 'node:events';
import { type ServerResponse, createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { subDays } from 'date-fns/subDays';
import { addEvents } from '../support/events';
import { useServer } from '../support/server';

const server = useServer({ LOG_LEVEL: 'silent' });

async function busySeller(changes: object = {}) {
    const seller = await server.member({ callPhone: '+522225001234' });
    const listing = await seller.publish(changes);
    await addEvents(server.db, listing, { state: 'JAL', count: 6 }, { type: 'contact_call', state: 'JAL' });
    return { seller, listing };
}

const postedLastWeek = (ownerId: string) =>
    server.db
        .updateTable('listings')
        .set({ createdAt: subDays(new Date(), 7) })
        .where('ownerId', '=', ownerId)
        .execute();

describe('with no model', () => {
    it('needs an active listing and some activity', async () => {
        const seller = await server.member();
        const listing = await seller.publish();
        const refused = await seller.post('/ai-summary').set('Accept-Language', 'en').expect(409);
        expect(refused.body.error.message).toBe('Not enough data yet');
        await addEvents(server.db, listing, {});
        expect((await seller.get('/ai-summary/status')).body).toMatchObject({ enoughData: true, writer: 'rules' });
        await seller.patch(`/listings/${listing.id}`, { status: 'paused' }).expect(200);
        await seller.post('/ai-summary').expect(409);
        await seller.get('/ai-summary').expect(404);
    });

    it('gives tips from the member’s own figures, with titles kept as text', async () => {
        const { seller, listing } = await busySeller({ title: '**Tela** ![x](y) <b>' });
        await addEvents(server.db, await seller.publish({ title: 'Gabardina beige', price: null }), { count: 9 });
        await seller.publish({ title: 'Popelina blanca' });
        await addEvents(server.db, await seller.publish({ title: 'Lino crudo' }), { type: 'contact_call' });
        await seller.post(`/listings/${listing.id}/sales`, { quantity: 20 }).expect(201);
        await postedLastWeek(seller.id);

        const { body } = await seller.post('/ai-summary').expect(201);
        expect(body).toMatchObject({ writer: 'rules', periodDays: 30 });
        for (const text of [
            '**15 vistas y 2 contactos**',
            '$1,600',
            '**Jalisco**: 6 vistas y 1 contacto.',
            '4 ofertas sin foto',
            '1 oferta a convenir',
            '“Gabardina beige”.** Tuvo 9 vistas',
            '“Popelina blanca”.** No tuvo vistas',
            String.raw`\*\*Tela\*\* \!\[x\]\(y\) \<b\>`,
        ]) {
            expect(body.markdown).toContain(text);
        }
        await seller.get('/ai-summary').expect(200, body);
    });

    it('names the best seller as the best, and neither a deleted listing nor one just posted', async () => {
        const { seller, listing: deleted } = await busySeller({ title: 'Lona borrada' });
        await seller.post(`/listings/${deleted.id}/sales`, { quantity: 40 }).expect(201);
        await seller.delete(`/listings/${deleted.id}`).expect(200);
        await addEvents(server.db, await seller.publish({ title: 'Gabardina vista' }), { type: 'contact_call' });
        for (const [title, quantity] of [
            ['Pantalón tallas 28 30 32 34', 10],
            ['Felpa vendida', 2],
            ['Lino vendido', 1],
        ]) {
            await seller.post(`/listings/${(await seller.publish({ title })).id}/sales`, { quantity }).expect(201);
        }
        await postedLastWeek(seller.id);
        await seller.publish({ title: 'Popelina recién puesta' });

        const { markdown } = (await seller.post('/ai-summary').expect(201)).body;
        expect(markdown).toContain('Tu mejor anuncio es “Pantalón tallas 28 30 32 34”, con $800 en ventas');
        expect(markdown).not.toMatch(/borrada|recién|vendid/);
    });

    it('writes one in 24 hours, even when asked at once, and gives the time left', async () => {
        const { seller } = await busySeller();
        const replies = await Promise.all([1, 2, 3, 4].map(() => seller.post('/ai-summary')));
        expect(replies.map(({ status }) => status).sort()).toEqual([201, 429, 429, 429]);

        const age = (hours: number) =>
            server.db
                .updateTable('aiSummaries')
                .set({ createdAt: new Date(Date.now() - hours * 3_600_000) })
                .where('userId', '=', seller.id)
                .execute();
        await age(22.5);
        const { body, headers } = await seller.post('/ai-summary').expect(429);
        expect(body.error.message).toContain('1 h 30 min');
        expect(Math.ceil(Number(headers['retry-after']) / 60)).toBe(90);
        await age(24);
        await seller.post('/ai-summary').expect(201);
    });
});

describe('with a model', () => {
    type Behaviour = (response: ServerResponse) => unknown;
    const JSON_TYPE = { 'Content-Type': 'application/json' };
    const saying =
        (content: unknown, finish_reason = 'stop') =>
        (response: ServerResponse) =>
            response
                .writeHead(200, JSON_TYPE)
                .end(JSON.stringify({ choices: [{ message: { content }, finish_reason }] }));

    let behave: Behaviour;
    let asked: { url?: string; body: unknown }[];
    const model = createServer(async (request, response) => {
        asked.push({ url: request.url, body: await json(request) });
        await behave(response);
    });

    beforeAll(async () => {
        await once(model.listen(0, '127.0.0.1'), 'listening');
        const AI_BASE_URL = `http://127.0.0.1:${(model.address() as AddressInfo).port}/v1`;
        Object.assign(server.context.settings, { AI_BASE_URL, AI_MODEL: 'local' });
    });
    beforeEach(() => {
        asked = [];
        server.context.settings.AI_TIMEOUT_SECONDS = 30;
    });
    afterAll(() => model.close().closeAllConnections());

    it('sends aggregates with no contact data, and stores the answer', async () => {
        const { seller } = await busySeller({ title: 'Lona 2225001234 ana@example.com example.com/telas' });
        behave = saying('<think>Veamos</think>\n## Vas bien\u0000');
        const { body } = await seller.post('/ai-summary').expect(201);
        expect(body).toMatchObject({ writer: 'model', markdown: '## Vas bien' });

        const messages = [{ role: 'system' }, { role: 'user', content: expect.stringContaining('"title":"Lona •••') }];
        expect(asked).toMatchObject([{ url: '/v1/chat/completions', body: { model: 'local', messages } }]);
        const sent = JSON.stringify(asked);
        for (const secret of ['5001234', 'example', seller.id, seller.user.businessName, seller.user.whatsapp]) {
            expect(sent).not.toContain(secret);
        }
    });

    it('keeps serving while the model writes, and does not ask it twice', async () => {
        const { seller } = await busySeller();
        const pending = new Promise<ServerResponse>((resolve) => (behave = resolve));
        const first = seller.post('/ai-summary').then((reply) => reply.status);
        const response = await pending;
        expect((await seller.post('/ai-summary').expect(429)).body.error.code).toBe('summary_in_progress');
        expect((await seller.get('/ai-summary/status')).body).toMatchObject({ writing: true, last: null });
        saying('Listo')(response);
        expect(await first).toBe(201);
        expect(asked).toHaveLength(1);
    });

    it('takes over from a server that died while writing', async () => {
        const { seller } = await busySeller();
        const expiresAt = new Date(Date.now() - 1000);
        await server.db.insertInto('summaryLeases').values({ userId: seller.id, expiresAt }).execute();
        behave = saying('Listo');
        await seller.post('/ai-summary').expect(201);
    });

    it.each<[string, Behaviour]>([
        ['an error', (response) => response.writeHead(500).end()],
        ['a dropped connection', (response) => response.destroy()],
        ['something else than a completion', (response) => response.end('<html>')],
        ['no text', saying(' ')],
        ['nothing but markup', saying('## \n```markdown\n```\n![gráfica](x.png) <br>')],
        ['nothing but its reasoning', saying('<think>Veamos las cifras</think>')],
        ['an answer cut off by the limit', saying('## Vas bien\nTe recomiendo que', 'length')],
        ['an endless answer', saying('Vende más. '.repeat(1000))],
        ['no answer in time', () => undefined],
        ['an answer that stalls halfway', (response) => response.writeHead(200, JSON_TYPE).write('{"choices"')],
    ])('fails once on %s, without using up the day', async (_name, failure) => {
        const { seller } = await busySeller();
        server.context.settings.AI_TIMEOUT_SECONDS = 1;
        behave = failure;
        expect((await seller.post('/ai-summary').expect(503)).body.error.code).toBe('summary_failed');
        expect(asked).toHaveLength(1);

        server.context.settings.AI_TIMEOUT_SECONDS = 30;
        behave = saying('Listo');
        await seller.post('/ai-summary').expect(201);
    });
});
