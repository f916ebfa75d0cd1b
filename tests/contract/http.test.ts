import { APP_ID, api } from '@mercado-textil/domain';
import { claimRun } from '../../src/jobs/scheduler';
import { SAMPLE_OFFER } from '../support/samples';
import { useServer } from '../support/server';

const fingerprint = Array(32).fill('1A').join(':');
const server = useServer({ ANDROID_CERT_SHA256: fingerprint, APPLE_TEAM_ID: 'TEAM' });

it('answers both health checks', async () => {
    await server.guest.get('/health/live').expect(200, { status: 'ok' });
    await server.guest.get('/health/ready').expect(200, { status: 'ok' });
});

it('words errors in the caller’s language, Spanish by default, with the request id', async () => {
    const spanish = await server.guest.get('/me/listings').expect(401);
    expect(spanish.body.error).toEqual({
        code: 'sign_in_required',
        message: 'Inicia sesión para continuar.',
        requestId: spanish.headers['x-request-id'],
    });
    const english = await server.guest.get('/me/listings').set('Accept-Language', 'en-US,es;q=0.5');
    expect(english.body.error.message).toBe('Sign in to continue.');
});

it.each([
    ['broken JSON', 400, 'application/json', '{"title":'],
    ['JSON that is no object', 400, 'application/json', '[]'],
    ['more than 64 KB', 413, 'application/json', JSON.stringify({ ...SAMPLE_OFFER, pad: 'a'.repeat(65_536) })],
    ['a form', 415, 'application/x-www-form-urlencoded', 'title=Tela'],
])('refuses %s in the one envelope', async (_name, status, type, payload) => {
    const { body } = await (await server.member()).post('/listings').type(type).send(payload).expect(status);
    expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
});

it.each(['/nothing', '/listings/12', '/listings/%00'])('finds nothing at %s', async (path) => {
    expect((await server.guest.get(path).expect(404)).body.error.code).toBe('not_found');
});

it('describes every route in OpenAPI', async () => {
    const { body } = await server.guest.get('/openapi.json').expect(200);
    for (const route of Object.values(api)) {
        expect(body.paths[route.path.replace(/:(\w+)/g, '{$1}')]?.[route.method]?.summary).toBe(route.summary);
    }
    expect(body.paths['/listings'].post.requestBody.content['application/json'].schema.required).toContain('title');
    await server.guest.get('/docs/').expect(200).expect('Content-Type', /html/);
});

it('tells phones that the installed app opens shared links', async () => {
    const android = await server.guest.get('/.well-known/assetlinks.json').expect(200);
    expect(android.body[0].target).toMatchObject({ package_name: APP_ID, sha256_cert_fingerprints: [fingerprint] });
    const apple = await server.guest.get('/.well-known/apple-app-site-association').expect(200);
    expect(apple.body.applinks.details).toEqual([{ appIDs: [`TEAM.${APP_ID}`], components: [{ '/': '/anuncio/*' }] }]);
});

it('lets one server claim each run of a scheduled job', async () => {
    const claims = (time: string) => Promise.all([1, 2, 3].map(() => claimRun(server.context, 'job', new Date(time))));
    expect((await claims('2027-01-01T09:00:00Z')).filter(Boolean)).toHaveLength(1);
    expect((await claims('2027-01-01T09:00:02Z')).filter(Boolean)).toHaveLength(0);
    expect((await claims('2027-01-02T09:00:00Z')).filter(Boolean)).toHaveLength(1);
});
