import { SAMPLE_OFFER } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer();

const keyed = (request, key = 'one') => request.set('Idempotency-Key', key);

/** A seller with one listing, and everything that a write could change. */
async function seller() {
    const member = await server.member();
    const { id } = await member.publish({ quantity: 50 });
    const stored = async () => (await member.get('/me/listings')).body.items;
    const settle = async (path: string) =>
        (await member.post('/idempotency-keys/settle', { path, key: 'one' }).expect(200)).body;
    return { member, id, stored, settle };
}

describe.each([
    ['a post', 'post', () => '/listings', SAMPLE_OFFER, { ...SAMPLE_OFFER, title: 'Popelina blanca' }],
    ['a sale', 'post', (id) => `/listings/${id}/sales`, { quantity: 20 }, { quantity: 25 }],
    ['an edit', 'patch', (id) => `/listings/${id}`, { quantity: 60, expectedQuantity: 50 }, { price: 1 }],
])('%s with a key', (_name, method, pathOf, body, otherBody) => {
    it('is written once, whatever the order of its fields, and refuses another body', async () => {
        const { member, id, stored } = await seller();
        const send = (sent) => keyed(member[method](pathOf(id), sent));
        const [first, twin] = await Promise.all([send(body), send(Object.fromEntries(Object.entries(body).reverse()))]);
        expect([first.ok, twin.status, twin.body]).toEqual([true, first.status, first.body]);

        const before = await stored();
        expect((await send(otherBody).expect(409)).body.error.code).toBe('idempotency_key_reused');
        expect((await send(body)).body).toEqual(first.body);
        expect(await stored()).toEqual(before);
    });

    it('never arrives once it has been settled as not applied', async () => {
        const { member, id, stored, settle } = await seller();
        const before = await stored();
        expect(await settle(pathOf(id))).toEqual({ applied: false, result: null });
        const late = await keyed(member[method](pathOf(id), body)).expect(409);
        expect(late.body.error.code).toBe('idempotency_key_cancelled');
        expect(await stored()).toEqual(before);
    });

    it('is settled truthfully when the question races it', async () => {
        for (let round = 0; round < 4; round++) {
            const { member, id, settle } = await seller();
            const [write, first] = await Promise.all([keyed(member[method](pathOf(id), body)), settle(pathOf(id))]);
            expect(first.applied).toBe(write.ok);
            expect(await settle(pathOf(id))).toEqual(first);
        }
    });
});

it('leaves the key of a refused write unused, and keeps members and listings apart', async () => {
    const [one, other] = [await seller(), await seller()];
    const sell = ({ member }, id, quantity) => keyed(member.post(`/listings/${id}/sales`, { quantity }));
    await sell(one, one.id, 51).expect(409);
    const receipt = (await sell(one, one.id, 5).expect(201)).body;
    await sell(one, (await one.member.publish()).id, 6).expect(201);
    await sell(other, other.id, 7).expect(201);
    expect(await one.settle(`/listings/${one.id}/sales`)).toEqual({ applied: true, result: receipt });
    expect(await other.settle(`/listings/${one.id}/sales`)).toEqual({ applied: false, result: null });
});
