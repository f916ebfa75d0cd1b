import { AxiosError } from 'axios';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { getItemAsync } from 'expo-secure-store';
import { failure, localServer } from '../../../testing/localServer';
import { signInAs } from '../../../testing/render';
import { sampleUser } from '../../../testing/samples';
import { setPreferences } from '../../stores/preferences';
import { currentUser, setUser } from '../../stores/session';
import { call } from '../client';
import { accessToken, restoreTokens } from '../credentials';
import { offlineCache } from '../offlineCache';
import { queryClient } from '../queryClient';
import { signIn, signOut } from '../session';
import { http } from '../transport';

const server = localServer();
const RENEWED = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const EXPIRED = failure(401, 'sign_in_required');
const onlyRenewed = ({ headers }) => (headers.authorization === 'Bearer access-2' ? { body: sampleUser() } : EXPIRED);
const storedTokens = async () => JSON.parse(await getItemAsync('tokens'));

describe('a call', () => {
    it('sends the path, query, language, token and idempotency key', async () => {
        await signInAs();
        setPreferences({ language: 'en' });
        server.on('GET /listings', () => ({ body: { items: [], nextCursor: null } }));
        server.on('PATCH /listings/a%2Fb', ({ body }) => ({ body }));

        await call('browse', {
            query: { q: '100% a&b+c \ud83d', states: ['JAL', 'PUE'], priceMin: 0, category: undefined },
        });
        const reply = await call('updateListing', {
            params: { id: 'a/b' },
            body: { price: null },
            idempotencyKey: 'k',
        });

        const [browse] = server.received('GET /listings');
        expect(browse.query).toEqual({ q: '100% a&b+c ', states: 'JAL,PUE', priceMin: '0' });
        expect(browse.headers).toMatchObject({ 'accept-language': 'en', authorization: 'Bearer access-1' });
        expect(server.received('PATCH /listings/a%2Fb')[0].headers['idempotency-key']).toBe('k');
        expect(reply).toEqual({ price: null });
    });

    it('carries the message, fields and wait of a refusal', async () => {
        server.on('GET /info', () =>
            failure(429, 'too_many_requests', { message: 'Espera', fields: { q: 'Mal' }, retryAfter: 40 }),
        );
        await expect(call('serverInfo')).rejects.toMatchObject({
            kind: 'refused',
            status: 429,
            code: 'too_many_requests',
            message: 'Espera',
            fields: { q: 'Mal' },
            retryAfter: 40,
            transient: false,
        });
    });

    it('words a failure that comes without the envelope', async () => {
        server.on('GET /info', () => ({ status: 502, body: 'Bad Gateway' }));
        await expect(call('serverInfo')).rejects.toMatchObject({
            message: 'Algo falló. Inténtalo de nuevo.',
            transient: true,
        });
    });

    it('gives up on a server that never answers', async () => {
        server.on('GET /info', () => new Promise(() => {}));
        expect(http.defaults.timeout).toBe(15_000);
        const shortened = jest.replaceProperty(http.defaults, 'timeout', 50);
        await expect(call('serverInfo')).rejects.toMatchObject({ kind: 'timeout', transient: true });
        shortened.restore();
    });

    it('knows a timeout that Android reports as a network error', async () => {
        const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
        const android = jest.replaceProperty(http.defaults, 'adapter', async (config) => {
            clock.mockReturnValue(config.timeout);
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        });
        const failure = await call('serverInfo').catch((error) => error);
        android.restore();
        clock.mockRestore();
        expect(failure).toMatchObject({ kind: 'timeout' });
    });

    it('refuses a guest a member’s route without asking the server', async () => {
        await expect(call('me')).rejects.toMatchObject({ status: 401, code: 'sign_in_required' });
        expect(server.received('GET /me')).toEqual([]);
    });
});

describe('an expired token', () => {
    beforeEach(() => signInAs());

    it('is refreshed once for all the calls that met it', async () => {
        server.on('GET /me', onlyRenewed);
        server.on('POST /auth/refresh', () => ({ body: RENEWED }));

        const replies = await Promise.all(Array.from({ length: 6 }, () => call('me')));

        expect(replies).toEqual(Array(6).fill(sampleUser()));
        expect(server.received('POST /auth/refresh').map(({ body }) => body)).toEqual([{ refreshToken: 'refresh-1' }]);
        expect(await storedTokens()).toEqual(RENEWED);
    });

    it('signs out when the refresh is refused, and public routes go on as a guest', async () => {
        server.on('GET /info', ({ headers }) => (headers.authorization ? EXPIRED : { body: { demo: false } }));
        server.on('POST /auth/refresh', () => EXPIRED);

        expect(await call('serverInfo')).toEqual({ demo: false });
        expect(currentUser()).toBeNull();
        expect(await storedTokens()).toBeNull();
    });

    it('signs out when the new token is refused too', async () => {
        server.on('GET /me', () => EXPIRED);
        server.on('POST /auth/refresh', () => ({ body: RENEWED }));

        await expect(call('me')).rejects.toMatchObject({ status: 401 });
        expect(server.received('GET /me')).toHaveLength(2);
        expect(currentUser()).toBeNull();
    });

    it.each([
        ['a lost connection', 'drop'],
        ['a failing server', failure(503, 'unavailable')],
        ['a rate limit', failure(429, 'too_many_requests')],
        ['a Wi-Fi portal that refuses', { status: 403, body: 'Log in to the network' }],
        ['a Wi-Fi portal that answers', { body: 'Log in to the network' }],
    ])('keeps the sign-in through %s', async (_, reply) => {
        server.on('GET /me', onlyRenewed);
        server.on('POST /auth/refresh', () => reply);
        await expect(call('me')).rejects.toMatchObject({ name: 'ApiError' });
        expect(currentUser()).not.toBeNull();
        expect(await storedTokens()).toMatchObject({ refreshToken: 'refresh-1' });

        server.on('POST /auth/refresh', () => ({ body: RENEWED }));
        expect(await call('me')).toEqual(sampleUser());
    });

    it('does not sign back in a member who left during the refresh', async () => {
        server.on('GET /me', onlyRenewed);
        server.on('POST /auth/refresh', async () => {
            await signOut();
            return { body: RENEWED };
        });
        await expect(call('me')).rejects.toMatchObject({ status: 401 });
        expect(await storedTokens()).toBeNull();
    });
});

describe('the session', () => {
    it('resumes after a restart without the server', async () => {
        server.on('GET /me', onlyRenewed);
        await signIn(RENEWED);
        await restoreTokens();
        expect(currentUser()).toEqual(sampleUser());
        expect(await accessToken()).toBe('access-2');
    });

    it('starts as a guest when the keystore cannot be read', async () => {
        await signInAs();
        getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
        await restoreTokens();
        expect(currentUser()).toBeNull();
    });

    it('forgets the member’s data on signing out, and drops a late reply', async () => {
        const user = await signInAs();
        const told = new Promise((resolve) =>
            server.on('POST /auth/logout', ({ body }) => (resolve(body), { status: 204 })),
        );
        queryClient.setQueryData(['favorites'], ['private']);

        await signOut();
        setUser(user);

        expect(currentUser()).toBeNull();
        expect(queryClient.getQueryData(['favorites'])).toBeUndefined();
        expect(await told).toEqual({ refreshToken: 'refresh-1' });
    });
});

it('keeps for offline use only the first page of the latest queries that ask for it', async () => {
    const paged = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };
    for (let index = 0; index < 70; index++) {
        await queryClient.fetchQuery({ queryKey: ['kept', index], queryFn: () => paged, meta: { persist: true } });
        queryClient.setQueryData(['kept', index], paged, { updatedAt: index + 1 });
    }
    queryClient.setQueryData(['private'], 'secret');

    await persistQueryClientSave(offlineCache);

    const { queries } = (await offlineCache.persister.restoreClient()).clientState;
    expect(queries.map(({ queryKey }) => queryKey)).toEqual(Array.from({ length: 60 }, (_, age) => ['kept', 69 - age]));
    expect(queries[0].state.data).toEqual({ pages: ['first'], pageParams: [null] });
});
