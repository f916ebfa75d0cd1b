import { sql } from 'kysely';
import { type Socket, io } from 'socket.io-client';
import { grantModerator } from '../../src/services/accounts/roles.service';
import { removeExpiredSignIns, startSession } from '../../src/services/accounts/sessions.service';
import { clientFor } from '../support/client';
import { SAMPLE_PROFILE, samplePhone } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer();

const refresh = (tokens: { refreshToken: string }) => server.guest.post('/auth/refresh', tokens);
const me = (tokens: { accessToken: string }) => clientFor(server.url, tokens.accessToken).get('/me');
const create = (email: string, extra = {}) =>
    server.guest.post('/auth/login', { email, password: 'hilo y aguja', create: true, ...extra });
const newcomer = async (email: string) => clientFor(server.url, (await create(email).expect(200)).body.accessToken);
const signedIn = async () => startSession(server.context, (await server.member()).id);

const next = (socket: Socket, event: string) => new Promise((resolve) => socket.once(event, resolve));
const openSocket = (token?: string) =>
    io(server.url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });

describe('a sign-in', () => {
    it('takes the old refresh token until its successor is used, and then ends on seeing it', async () => {
        const first = await signedIn();
        const replies = await Promise.all([refresh(first).expect(200), refresh(first).expect(200)]);
        expect(replies[0].body.refreshToken).not.toBe(first.refreshToken);
        const third = (await refresh(replies[0].body).expect(200)).body;
        await refresh(replies[1].body).expect(200);
        await me(third).expect(200);

        await refresh(first).expect(401);
        await refresh(third).expect(401);
        await me(third).expect(401);
    });

    it('survives tokens that were altered or swapped', async () => {
        const tokens = await signedIn();
        for (const refreshToken of ['', 'ñ.x', tokens.refreshToken.replace('.0.', '.1.'), tokens.accessToken]) {
            await refresh({ refreshToken }).expect(401);
        }
        await me({ accessToken: tokens.refreshToken }).expect(401);
        await refresh(tokens).expect(200);
    });

    it("ends on sign-out with its socket, and leaves the member's other phone alone", async () => {
        const member = await server.member();
        const tokens = await startSession(server.context, member.id);
        const [leaving, staying] = [openSocket(tokens.accessToken), openSocket(member.accessToken)];
        await Promise.all([next(leaving, 'connect'), next(staying, 'connect')]);
        await Promise.all([next(leaving, 'disconnect'), server.guest.post('/auth/logout', tokens).expect(204)]);

        await me(tokens).expect(401);
        await refresh(tokens).expect(401);
        await member.get('/me').expect(200);
        expect(staying.connected).toBe(true);
        staying.close();
    });

    it('keeps the refresh token of the web app in an HttpOnly cookie', async () => {
        const { body, headers } = await create('web@example.com', { useCookie: true }).expect(200);
        const [cookie = ''] = [headers['set-cookie']].flat();
        expect(Object.keys(body)).toEqual(['accessToken']);
        expect(cookie).toMatch(/Path=\/auth;.*HttpOnly; SameSite=Strict/);

        const withCookie = (path: string, useCookie = true) =>
            server.guest.post(path, { useCookie }).set('Cookie', cookie);
        await withCookie('/auth/refresh', false).expect(401);
        expect(Object.keys((await withCookie('/auth/refresh').expect(200)).body)).toEqual(['accessToken']);
        await withCookie('/auth/logout').expect('Set-Cookie', /refresh_token=;/);
        await withCookie('/auth/refresh').expect(401);
    });

    it('is cleaned up after half a year without use, as are spent limits', async () => {
        const [idle, recent] = [await signedIn(), await signedIn()];
        await create('limit@example.com');
        const idleId = idle.refreshToken.split('.')[0];
        await sql`update sessions set refreshed_at = now() - interval '181 days' where id = ${idleId}`.execute(
            server.db,
        );
        await sql`update allowances set resets_at = now() - interval '1 second'`.execute(server.db);
        await removeExpiredSignIns(server.context);
        await me(idle).expect(401);
        await me(recent).expect(200);
        expect(await server.db.selectFrom('allowances').selectAll().execute()).toEqual([]);
    });
});

describe('the profile', () => {
    it('is set up whole, though language and alerts may come first', async () => {
        const member = await newcomer('new@example.com');
        await member.patch('/me', { language: 'en', alerts: { favorite: false } }).expect(200);
        const partial = await member.patch('/me', { businessName: 'Hilos', state: 'PUE' }).expect(400);
        expect(Object.keys(partial.body.error.fields).sort()).toEqual(['businessType', 'municipality', 'whatsapp']);

        const logoUrl = await member.upload();
        const { body } = await member
            .patch('/me', { ...SAMPLE_PROFILE, whatsapp: '01 222 500 1234', logoUrl })
            .expect(200);
        expect(body).toMatchObject({ ...SAMPLE_PROFILE, whatsapp: '+522225001234', callPhone: null, logoUrl });
        expect(body).toMatchObject({ language: 'en', alerts: { favorite: false, contact: true } });
    });

    it('changes only what is sent, and never the role, badge or status', async () => {
        const member = await server.member({ callPhone: samplePhone() });
        const before = (await member.patch('/me', { logoUrl: await member.upload() })).body;
        const forbidden = { role: 'moderator', verified: 'verified', status: 'suspended', authId: 'x@example.com' };
        expect((await member.patch('/me', forbidden).expect(200)).body).toEqual(before);
        const cleared = await member.patch('/me', { callPhone: '', logoUrl: null });
        expect(cleared.body).toEqual({ ...before, callPhone: null, logoUrl: null });
    });

    it('keeps both of two alerts turned off at once', async () => {
        const member = await server.member();
        await Promise.all(['match', 'contact'].map((type) => member.patch('/me', { alerts: { [type]: false } })));
        expect((await member.get('/me')).body.alerts).toMatchObject({ match: false, contact: false, favorite: true });
    });

    it.each([
        ['businessName', 'A'],
        ['businessName', null],
        ['state', 'Puebla'],
        ['whatsapp', '+1 415 555 0100'],
        ['callPhone', '123'],
        ['logoUrl', 'https://example.com/logo.jpg'],
    ])('names %s when it is %p', async (field, value) => {
        const { body } = await (await server.member()).patch('/me', { [field]: value }).expect(400);
        expect(Object.keys(body.error.fields)).toEqual([field]);
    });

    it('loses the badge with a new name, and keeps it with the same one', async () => {
        const member = await server.member({ verified: 'verified' });
        const same = await member.patch('/me', { businessName: ` ${SAMPLE_PROFILE.businessName} `, state: 'JAL' });
        expect(same.body.verified).toBe('verified');
        expect((await member.patch('/me', { businessName: 'Otro taller' })).body.verified).toBe('none');
    });

    it('suggests each municipality of a state once, whatever its case and accents', async () => {
        for (const municipality of ['acuna', 'Acuña', 'ACUÑA', 'Torreón']) {
            await server.member({ state: 'COA', municipality });
        }
        const seller = await server.member();
        await seller.publish({ state: 'COA', municipality: 'Ramos Arizpe' });
        await seller.publish({ state: 'COA', municipality: 'Saltillo', status: 'draft' });
        const suggest = async (q: string) =>
            (await server.guest.get('/municipalities', { state: 'COA', q })).body.items;
        expect(await suggest('')).toEqual(['Acuña', 'Ramos Arizpe', 'Torreón']);
        expect(await suggest('TORREO')).toEqual(['Torreón']);
        expect(await suggest('ari')).toEqual(['Ramos Arizpe']);
        expect(await suggest('%')).toEqual([]);
    });

    it('becomes a moderator by the number or address of an existing account', async () => {
        const [byPhone, byMail] = [await server.member(), await newcomer('staff@example.com')];
        expect(await grantModerator(server.context, byPhone.user.authId.slice(3))).toBe(true);
        expect(await grantModerator(server.context, 'Staff@Example.com')).toBe(true);
        expect(await grantModerator(server.context, 'nobody@example.com')).toBe(false);
        for (const member of [byPhone, byMail]) expect((await member.get('/me')).body.role).toBe('moderator');
    });
});

describe('deleting the account', () => {
    it('drops every token and socket, and the same sign-in starts empty', async () => {
        const tokens = (await create('gone@example.com')).body;
        const member = clientFor(server.url, tokens.accessToken);
        const before = await member.patch('/me', { ...SAMPLE_PROFILE, whatsapp: samplePhone() });
        const socket = openSocket(tokens.accessToken);
        await next(socket, 'connect');
        await Promise.all([next(socket, 'disconnect'), member.delete('/me').expect(204)]);

        await member.get('/me').expect(401);
        await refresh(tokens).expect(401);
        await next(openSocket(tokens.accessToken), 'connect_error');
        const after = await (await newcomer('gone@example.com')).get('/me');
        expect(after.body.businessName).toBeNull();
        expect(after.body.id).not.toBe(before.body.id);
    });

    it('is open to a suspended member, whose sign-in and WhatsApp number are then refused', async () => {
        const member = await server.member({ authId: 'barred@example.com', status: 'suspended' });
        await member.patch('/me', { businessName: 'Otro taller' }).expect(403);
        await member.delete('/me').expect(204);

        expect((await create('barred@example.com').expect(403)).body.error.code).toBe('identity_barred');
        const reuse = await (await server.member()).patch('/me', { whatsapp: member.user.whatsapp }).expect(403);
        expect(Object.keys(reuse.body.error.fields)).toEqual(['whatsapp']);
    });
});
