import { sql } from 'kysely';
import { REMASK_BATCH } from '../../src/services/listings/remasking.service';
import { useServer } from '../support/server';

const server = useServer();

const texts = (number: string) => ({
    title: `Mezclilla ${number}`,
    description: `Pregunta al ${number}`,
    municipality: `Tehuacán ${number}`,
    attributes: { color: `Azul ${number}`, width: 1.5 },
});
const seenBy = async (client, id: string) => (await client.get(`/listings/${id}`).expect(200)).body;
const idsFound = async (client, path: string, q: string) =>
    (await client.get(path, { q }).expect(200)).body.items.map(({ id }) => id);

it('shows the owner what they wrote, and everyone else the masked text', async () => {
    const seller = await server.member({ whatsapp: '+522385002951' });
    const posted = await seller.publish(texts('2225001234'));
    expect(posted).toMatchObject(texts('2225001234'));
    expect(await seenBy(seller, posted.id)).toMatchObject(texts('2225001234'));
    expect((await seller.get('/me/listings')).body.items).toMatchObject([texts('2225001234')]);
    expect(await idsFound(seller, '/me/listings', '2225001234')).toEqual([posted.id]);

    for (const other of [server.guest, await server.member(), await server.member({ role: 'moderator' })]) {
        const seen = await seenBy(other, posted.id);
        expect(seen).toMatchObject(texts('•••'));
        expect(JSON.stringify(seen)).not.toContain('2225001234');
        expect(await idsFound(other, '/listings', '2225001234')).toEqual([]);
    }
    expect((await server.guest.get(`/anuncio/${posted.id}`).expect(200)).text).not.toContain('2225001234');
});

it('keeps the originals through edits of other fields, and drops one that is rewritten', async () => {
    const seller = await server.member({ whatsapp: '+522385002951', callPhone: '+525550008390' });
    const { id } = await seller.publish(texts('500 29 51'));
    expect((await seller.patch(`/listings/${id}`, { price: 90 })).body).toMatchObject(texts('500 29 51'));
    expect((await seller.patch(`/listings/${id}`, texts('5000-8390'))).body).toMatchObject(texts('5000-8390'));
    expect(await seenBy(server.guest, id)).toMatchObject(texts('•••'));

    const { body } = await seller.patch(`/listings/${id}`, { title: 'Mezclilla azul' });
    expect(body).toMatchObject({ ...texts('5000-8390'), title: 'Mezclilla azul' });
    const refused = await seller.patch(`/listings/${id}`, { title: '5002951' }).expect(400);
    expect(Object.keys(refused.body.error.fields)).toEqual(['title']);
});

it('leaves part numbers and models to be read and found, unless they are the poster’s own number', async () => {
    const seller = await server.member({ whatsapp: '+522385007001' });
    const part = (code: string) => ({
        title: 'Cuchilla 1319281050',
        description: `Es la parte ${code}`,
        attributes: { model: code },
    });
    const machinery = { category: 'machinery', subcategory: 'recta', unit: 'piece' };
    const { id } = await seller.publish({ ...machinery, ...part('2290-1234-56') });
    expect(await seenBy(server.guest, id)).toMatchObject(part('2290-1234-56'));
    expect(await idsFound(server.guest, '/listings', '1319281050')).toEqual([id]);

    await seller.patch(`/listings/${id}`, part('2385007001')).expect(200);
    expect(await seenBy(server.guest, id)).toMatchObject(part('•••'));
});

it('masks a number added to the profile in the name and listings that were already there', async () => {
    const seller = await server.member({ whatsapp: '+522385002951' });
    await seller.patch('/me', { businessName: 'Telas 5002951 y 5007733' }).expect(200);
    const { id } = await seller.publish(texts('5007733'));
    const bare = await seller.publish({ title: '5007733' });
    expect(await idsFound(server.guest, '/listings', '5007733')).toContain(id);

    const { body } = await seller.patch('/me', { callPhone: '222 500 7733' }).expect(200);
    expect(body.businessName).toBe('Telas 5002951 y 5007733');
    expect((await server.guest.get(`/posters/${seller.id}`)).body.businessName).toBe('Telas ••• y •••');
    expect(await seenBy(server.guest, id)).toMatchObject(texts('•••'));
    expect((await seenBy(server.guest, bare.id)).title).toMatch(/^•+$/);
    expect(await idsFound(server.guest, '/listings', '5007733')).toEqual([]);
    expect(await seenBy(seller, id)).toMatchObject(texts('5007733'));
});

it('goes on in the background through a catalogue longer than one batch', async () => {
    const seller = await server.member();
    const { id } = await seller.publish({ description: 'Pregunta al 5008844' });
    await sql`
        insert into listings
        select (jsonb_populate_record(listings, jsonb_build_object('id', copy))).*
        from listings, (select gen_random_uuid() as copy from generate_series(1, ${REMASK_BATCH})) copies
        where id = ${id}`.execute(server.db);

    await seller.patch('/me', { callPhone: '222 500 8844' }).expect(200);
    await server.settle();
    const left = server.db.selectFrom('listings').select('description').distinct().where('ownerId', '=', seller.id);
    expect(await left.execute()).toEqual([{ description: 'Pregunta al •••' }]);
});
