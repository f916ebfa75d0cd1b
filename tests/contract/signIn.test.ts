import { sql } from 'kysely';
import { clientFor } from '../support/client';
import { startMailServer, startSmsGateway } from '../support/gateways';
import { samplePhone } from '../support/samples';
import { type TestServer, startTestServer } from '../support/server';

let server: TestServer;
let sms: Awaited<ReturnType<typeof startSmsGateway>>;
let mail: Awaited<ReturnType<typeof startMailServer>>;

beforeAll(async () => {
    [sms, mail] = await Promise.all([startSmsGateway(), startMailServer()]);
    const gateways = { SMS_GATEWAY_URL: sms.url, SMTP_URL: mail.url };
    server = await startTestServer({ ...gateways, TRUST_PROXY: '1', LOG_LEVEL: 'silent' });
});
afterAll(() => Promise.all([server.stop(), sms.stop(), mail.stop()]));
beforeEach(async () => {
    sms.fault = null;
    mail.isDown = false;
    await server.db.deleteFrom('allowances').execute();
});

const post = (path: string, body: object, ip = '192.0.2.1') => server.guest.post(path, body).set('X-Forwarded-For', ip);
const requestCode = (phone: string, ip?: string) => post('/auth/sms/request', { phone }, ip);
const verify = (phone: string, code = sms.codeFor(phone), ip?: string) => post('/auth/sms/verify', { phone, code }, ip);
const me = (tokens: { accessToken: string }) => clientFor(server.url, tokens.accessToken).get('/me');
const otherThan = (code?: string) => (code === '000000' ? '111111' : '000000');
const atOnce = <Reply>(times: number, call: () => PromiseLike<Reply>) =>
    Promise.all(Array.from({ length: times }, call));
const count = (replies: { status: number }[], status: number) =>
    replies.filter((reply) => reply.status === status).length;
const passAMinute = () => sql`update allowances set resets_at = resets_at - interval '1 minute'`.execute(server.db);

async function phoneWithCode() {
    const phone = samplePhone();
    await requestCode(phone).expect(200);
    return phone;
}

describe('by SMS', () => {
    it('makes one account of a number however it is typed, and takes the pasted message as the code', async () => {
        const asked = await requestCode('044 (222) 500-1234').expect(200);
        const [message] = sms.sentTo('+522225001234');
        expect(message).toMatch(/^\d{6} es tu codigo[ -~]+$/);
        expect(asked.body).toEqual({ resendAfter: 60 });
        const first = await me((await verify('+52 1 222 500 1234', message).expect(200)).body).expect(200);
        expect(first.body).toMatchObject({ authId: '+522225001234', businessName: null, plan: 'pro_launch' });

        await passAMinute();
        await requestCode('2225001234').expect(200);
        const spaced = sms.codeFor('+522225001234')?.replace(/^\d{3}/, ' $& ');
        expect((await me((await verify('2225001234', spaced)).body)).body.id).toBe(first.body.id);
    });

    it('takes a code once, even from calls that arrive together', async () => {
        const phone = await phoneWithCode();
        const replies = await atOnce(8, () => verify(phone));
        expect([count(replies, 200), count(replies, 400)]).toEqual([1, 7]);
    });

    it('takes a code again only with the idempotency key that first used it', async () => {
        const phone = await phoneWithCode();
        const withKey = (key: string, code?: string) => verify(phone, code).set('Idempotency-Key', key);
        const first = await me((await withKey('mine').expect(200)).body);
        await me((await withKey('mine').expect(200)).body).expect(200, first.body);
        await withKey('theirs').expect(400);
        await verify(phone).expect(400);
        await withKey('mine', otherThan(sms.codeFor(phone))).expect(400);
    });

    it('gives five tries, even to guesses that arrive together', async () => {
        const phone = await phoneWithCode();
        const replies = await atOnce(12, () => verify(phone, otherThan(sms.codeFor(phone))));
        const wrong = replies.filter((reply) => reply.body.error.code === 'code_wrong');
        expect(wrong).toHaveLength(5);
        expect(wrong[0]?.body.error.fields.code).toMatch(/no es correcto/);
        expect((await verify(phone).expect(400)).body.error.code).toBe('code_expired');
    });

    it('lets the fifth try through, and no code past ten minutes or of another number', async () => {
        const [phone, late] = [await phoneWithCode(), await phoneWithCode()];
        await atOnce(4, () => verify(phone, otherThan(sms.codeFor(phone))));
        await verify(samplePhone(), sms.codeFor(phone)).expect(400);
        await verify(phone).expect(200);
        await sql`update sign_in_codes set expires_at = expires_at - interval '10 minutes'`.execute(server.db);
        await verify(late).expect(400);
    });

    it('sends one code a minute', async () => {
        const phone = samplePhone();
        const replies = await atOnce(6, () => requestCode(phone).set('Accept-Language', 'en'));
        const refused = replies.find((reply) => reply.status === 429);
        expect(sms.sentTo(phone)).toEqual([expect.stringContaining('is your')]);
        expect(refused?.body.error.message).toBe('Try again in a minute');
        expect(Number(refused?.headers['retry-after'])).toBeLessThanOrEqual(60);
    });

    it('sends 30 codes a day to a number, 10 of them for one IP', async () => {
        const phone = samplePhone();
        for (const [ip, allowed] of [
            ['192.0.2.1', 10],
            ['192.0.2.2', 10],
            ['192.0.2.3', 10],
            ['192.0.2.4', 0],
        ] as const) {
            for (let sent = 0; sent < allowed; sent++) await requestCode(phone, ip).expect(200).then(passAMinute);
            expect((await requestCode(phone, ip).expect(429)).body.error.code).toBe('too_many_codes');
        }
        expect(sms.sentTo(phone)).toHaveLength(30);
    });

    it("stops at the day's budget", async () => {
        const budget = jest.replaceProperty(server.context.settings, 'SMS_DAILY_BUDGET', 3);
        const replies = await atOnce(5, () => requestCode(samplePhone()));
        budget.restore();
        expect([count(replies, 200), count(replies, 429)]).toEqual([3, 2]);
    });

    it.each(['refuses', 'hangs up'] as const)(
        'uses no allowance, and keeps the last code, when the gateway %s',
        async (fault) => {
            const phone = await phoneWithCode();
            await passAMinute();
            sms.fault = fault;
            for (let tries = 0; tries < 11; tries++) {
                expect((await requestCode(phone).expect(503)).body.error.code).toBe('sms_unavailable');
            }
            await verify(phone).expect(200);
            sms.fault = null;
            await requestCode(phone).expect(200);
        },
    );

    it('opens 30 accounts an hour for one IP, without using up the refused code', async () => {
        const phones = await atOnce(31, phoneWithCode);
        const replies = await Promise.all(phones.map((phone) => verify(phone)));
        expect([count(replies, 200), count(replies, 429)]).toEqual([30, 1]);
        await verify(phones[replies.findIndex((reply) => reply.status === 429)] ?? '', undefined, '192.0.2.2').expect(
            200,
        );
    });

    it('keeps no number or IP beside a code or a limit', async () => {
        const phone = await phoneWithCode();
        const rows = await Promise.all(
            (['signInCodes', 'allowances'] as const).map((table) => server.db.selectFrom(table).selectAll().execute()),
        );
        expect(rows.flat().length).toBeGreaterThan(3);
        expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${phone.slice(3)}|${sms.codeFor(phone)}|192\\.0\\.2`));
    });
});

describe('by e-mail', () => {
    const password = 'hilo y aguja';
    const login = (body: object, ip?: string) => post('/auth/login', { password, ...body }, ip);

    async function createAccount(email: string, chosen = password) {
        const fields = { email, password: chosen, create: true };
        expect((await login(fields).expect(400)).body.error.code).toBe('code_required');
        return (await login({ ...fields, code: mail.codeFor(email) }).expect(200)).body;
    }

    it('opens the account only with the mailed code, and takes the address as pasted', async () => {
        const email = 'ventas@example.com';
        await login({ email, create: true }).expect(400);
        await login({ email, create: true, code: otherThan(mail.codeFor(email)) }).expect(400);
        await login({ email }).expect(400);
        await login({ email, create: true, code: mail.codeFor(email) }).expect(200);
        const { body } = await login({ email: ' Ventas <Ventas@Example.com> ' }).expect(200);
        expect((await me(body)).body.authId).toBe(email);
    });

    it('answers an unknown address as it does a wrong password', async () => {
        await createAccount('known@example.com');
        const wrong = await login({ email: 'known@example.com', password: 'otra cosa' }).expect(400);
        const unknown = await login({ email: 'unknown@example.com' }).expect(400);
        expect({ ...wrong.body.error, requestId: '' }).toEqual({ ...unknown.body.error, requestId: '' });
        await post('/auth/password/request', { email: 'unknown@example.com' }).expect(200);
        expect(mail.sentTo('unknown@example.com')).toEqual([]);
    });

    it('reads all of a long password, and refuses a short new one', async () => {
        const [email, long] = ['long@example.com', 'ñ'.repeat(60)];
        await createAccount(email, `${long}a`);
        await login({ email, password: `${long}b` }).expect(400);
        await login({ email, password: `${long}a`.normalize('NFD') }).expect(200);
        const short = await login({ email: 'short@example.com', password: 'corta', create: true }).expect(400);
        expect(Object.keys(short.body.error.fields)).toEqual(['password']);
    });

    it('allows 10 wrong passwords for an address and IP, and does not count right ones', async () => {
        const email = 'guessed@example.com';
        await createAccount(email);
        await atOnce(3, () => login({ email }).expect(200));
        const replies = await atOnce(13, () => login({ email, password: 'otra cosa' }));
        expect([count(replies, 400), count(replies, 429)]).toEqual([10, 3]);
        expect((await login({ email }).expect(429)).body.error.message).toMatch(/15 min/);
        await login({ email }, '192.0.2.2').expect(200);
    });

    it('resets a password by code, which ends the other sign-ins', async () => {
        const email = 'forgot@example.com';
        const before = await createAccount(email);
        await passAMinute();
        await post('/auth/password/request', { email }).expect(200);
        const reset = { email, password: 'botón y ojal', code: mail.codeFor(email) };
        await me((await post('/auth/password/reset', reset).expect(200)).body).expect(200);

        await post('/auth/password/reset', reset).expect(400);
        await me(before).expect(401);
        await post('/auth/refresh', before).expect(401);
        await login({ email }).expect(400);
        await login({ email, password: reset.password }).expect(200);
    });

    it('uses no allowance while mail is down', async () => {
        mail.isDown = true;
        const { body } = await login({ email: 'later@example.com', create: true }).expect(503);
        expect(body.error.code).toBe('mail_unavailable');
        mail.isDown = false;
        await me(await createAccount('later@example.com')).expect(200);
    });

    it('with no mail server, opens an account at once and never hands it to a second caller', async () => {
        const noMail = jest.replaceProperty(server.context.settings, 'SMTP_URL', undefined);
        const fields = { email: 'first@example.com', create: true };
        const twice = await atOnce(2, () => login(fields));
        const other = await login({ ...fields, password: 'otra cosa', code: '123456' });
        noMail.restore();
        expect(count(twice, 200)).toBe(2);
        expect([other.status, other.body.error.code]).toEqual([400, 'email_taken']);
    });
});

it('turns off, on a public server, a way of signing in whose gateway is missing', async () => {
    const { settings } = server.context;
    const changes = [
        jest.replaceProperty(settings, 'isPublic', true),
        jest.replaceProperty(settings, 'SMS_GATEWAY_URL', undefined),
    ];
    const [info, asked] = [await server.guest.get('/info'), await requestCode(samplePhone())];
    for (const change of changes) change.restore();
    expect(info.body).toMatchObject({ signIn: { sms: false, email: true }, printsCodes: { sms: false, email: false } });
    expect([asked.status, asked.body.error.code]).toEqual([403, 'sign_in_method_off']);
});
