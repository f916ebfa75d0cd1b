import { addDays } from 'date-fns/addDays';
import { sendDigests } from '../../src/services/digest/sending.service';
import { clientFor } from '../support/client';
import { startMailServer, startSmsGateway } from '../support/gateways';
import { samplePhone } from '../support/samples';
import { type TestServer, startTestServer } from '../support/server';
import { SAMPLE_PASSWORD } from '../support/signUp';
import type { Member } from '../support/trust';

const BUDGET = 12;
let server: TestServer;
let sms: Awaited<ReturnType<typeof startSmsGateway>>;
let mail: Awaited<ReturnType<typeof startMailServer>>;

beforeAll(async () => {
    [sms, mail] = await Promise.all([startSmsGateway(), startMailServer()]);
    server = await startTestServer({
        SMS_GATEWAY_URL: sms.url,
        SMTP_URL: mail.url,
        SMS_DAILY_BUDGET: String(BUDGET),
    });
});
afterAll(() => Promise.all([server.stop(), sms.stop(), mail.stop()]));

const renewBudget = () => server.db.deleteFrom('allowances').execute();
beforeEach(async () => {
    await Promise.all([server.db.deleteFrom('digests').execute(), renewBudget()]);
    sms.messages.length = mail.messages.length = 0;
    sms.fault = null;
});

const sendOnDay = (day: number) => sendDigests(server.context, addDays(new Date(), day));
const textsTo = (member: Member) => sms.sentTo(member.user.authId);
const turn = (member: Member, enabled: boolean) => member.put('/me/digest', { enabled }).expect(200);

async function subscriber(columns = {}) {
    const member = await server.member(columns);
    await turn(member, true);
    return member;
}

async function contact(seller: Member, listing = {}) {
    const buyer = await server.member({ businessName: 'Uniformes Diana' });
    const { id } = await seller.publish(listing);
    await buyer.post('/events', { listingId: id, type: 'contact_whatsapp' }).expect(200);
    return buyer;
}

/** Undoes quoted-printable. */
const readable = (message: string) =>
    decodeURIComponent(
        message
            .replace(/=\r\n/g, '')
            .replace(/%/g, '%25')
            .replace(/=([0-9A-F]{2})/g, '%$1'),
    );

it('is off until asked for, and then goes to the proved number as one plain SMS', async () => {
    const [silent, seller] = [await server.member(), await subscriber({ whatsapp: samplePhone() })];
    expect((await silent.get('/me/digest')).body).toEqual({ channel: 'sms', enabled: false, needsCode: false });
    await Promise.all([contact(silent), contact(seller), contact(seller)]);
    await sendOnDay(0);
    expect(sms.messages.map(({ to }) => to)).toEqual([seller.user.authId]);
    expect(textsTo(seller)[0]).toMatch(
        /^Mercado Textil: te contactaron, 2 avisos nuevos\. \S+\/app\/avisos Baja: \S+$/,
    );
    expect(textsTo(seller)[0]).toMatch(/^[ -~]{1,160}$/);
});

it('goes once a day however many runs there are, and only with something new and unread', async () => {
    const seller = await subscriber();
    await contact(seller);
    await Promise.all([sendOnDay(0), sendOnDay(0), sendOnDay(0)]);
    await sendOnDay(1);
    expect(textsTo(seller)).toHaveLength(1);

    await turn(seller, false);
    await turn(seller, true);
    await contact(seller);
    await sendOnDay(0);
    expect(textsTo(seller)).toHaveLength(1);
    await sendOnDay(1);
    expect(textsTo(seller)[1]).toContain('1 aviso nuevo');

    await contact(seller);
    await seller.post('/notifications/read', {}).expect(200);
    await sendOnDay(2);
    expect(textsTo(seller)).toHaveLength(2);
});

it('says nothing of muted alerts or across a block, nor to a suspended or deleted member', async () => {
    const moderator = await server.member({ role: 'moderator' });
    const sellers = await Promise.all([1, 2, 3, 4, 5].map(() => subscriber()));
    const [muted, blocking, suspended, deleted] = sellers;
    const buyers = await Promise.all(sellers.map((seller) => contact(seller)));
    await muted.patch('/me', { alerts: { contact: false } }).expect(200);
    await blocking.post('/blocks', { userId: buyers[1].id }).expect(201);
    await moderator.put(`/moderation/suspended/${suspended.id}`).expect(204);
    await deleted.delete('/me').expect(204);
    await moderator.put(`/moderation/suspended/${buyers[4].id}`).expect(204);
    await sendOnDay(0);
    expect(sms.messages).toEqual([]);
    expect(await server.db.selectFrom('digests').selectAll().execute()).toHaveLength(4);
});

it('takes a quarter of the SMS budget at most, in turns, and nothing once half is spent', async () => {
    const sellers = await Promise.all([1, 2, 3, 4, 5].map(() => subscriber()));
    const askForCodes = async (count: number) => {
        for (let n = 0; n < count; n++)
            await server.guest.post('/auth/sms/request', { phone: samplePhone() }).expect(200);
    };
    const reached = () => sellers.filter((seller) => textsTo(seller).length > 0).length;
    await Promise.all(sellers.map((seller) => contact(seller)));
    await sendOnDay(0);
    expect(reached()).toBe(BUDGET / 4);
    await askForCodes((BUDGET * 3) / 4);
    await server.guest.post('/auth/sms/request', { phone: samplePhone() }).expect(429);

    await renewBudget();
    await askForCodes(BUDGET / 2);
    await sendOnDay(1);
    expect(reached()).toBe(BUDGET / 4);

    await renewBudget();
    await Promise.all(sellers.map((seller) => contact(seller)));
    await sendOnDay(2);
    expect(reached()).toBe(5);
});

it('does not repeat a message that may have gone out, and tells its news the next day', async () => {
    const seller = await subscriber();
    await contact(seller);
    sms.fault = 'hangs up';
    await sendOnDay(0);
    sms.fault = null;
    await sendOnDay(0);
    expect(textsTo(seller)).toEqual([]);
    await sendOnDay(1);
    expect(textsTo(seller)).toHaveLength(1);
});

it('stops from its own link, with no sign-in, but not by the link merely being opened', async () => {
    const seller = await subscriber();
    await contact(seller);
    await sendOnDay(0);
    const { pathname } = new URL(textsTo(seller)[0].split(' ').at(-1));
    expect((await server.guest.get(pathname).expect(200)).text).toContain('<form method="post">');
    await server.guest.post(pathname.slice(0, -1)).expect(404);
    await server.guest.post('/baja/%00').expect(404);
    expect((await seller.get('/me/digest')).body.enabled).toBe(true);

    await server.guest.post(pathname).type('form').send('List-Unsubscribe=One-Click').expect(200);
    await server.guest.post(pathname).expect(200);
    await contact(seller);
    await sendOnDay(1);
    expect(textsTo(seller)).toHaveLength(1);
});

it('goes by mail only after a code proves the address, and carries no stranger’s link', async () => {
    const email = 'rosa@example.com';
    const seller = await server.member({ authId: email });
    expect((await seller.put('/me/digest', { enabled: true }).expect(409)).body.error.code).toBe('address_unproved');
    await seller.post('/me/digest/code').expect(204);
    const code = mail.codeFor(email);
    await seller.put('/me/digest', { enabled: true, code: code === '000000' ? '111111' : '000000' }).expect(400);
    const { body } = await seller.put('/me/digest', { enabled: true, code }).expect(200);
    expect(body).toEqual({ channel: 'email', enabled: true, needsCode: false });

    await contact(seller, { title: 'Popelina blanca' });
    const stranger = await server.member({ businessName: 'Cobra en premios.xyz' });
    await stranger.put(`/favorites/${(await seller.publish()).id}`).expect(200);
    await sendOnDay(0);
    const message = readable(mail.sentTo(email)[1]);
    expect(message).toMatch(/Subject: Mercado Textil: 2 avisos nuevos/);
    expect(message).toMatch(/Uniformes Diana.*Popelina blanca/);
    expect(message).toMatch(
        /List-Unsubscribe:\s+<http:\S+\/baja\/\w+>\r\nList-Unsubscribe-Post: List-Unsubscribe=One-Click/,
    );
    expect(message).not.toContain('premios');
});

it('needs no second code from an account that was opened with one', async () => {
    const login = { email: 'luis@example.com', password: SAMPLE_PASSWORD, create: true };
    await server.guest.post('/auth/login', login);
    const { body } = await server.guest.post('/auth/login', { ...login, code: mail.codeFor(login.email) }).expect(200);
    await clientFor(server.url, body.accessToken).put('/me/digest', { enabled: true }).expect(200);
});

it('is not offered without a gateway', async () => {
    const bare = await startTestServer();
    try {
        const member = await bare.member();
        expect((await member.get('/me/digest')).body.channel).toBeNull();
        await member.put('/me/digest', { enabled: true }).expect(409);
    } finally {
        await bare.stop();
    }
});
