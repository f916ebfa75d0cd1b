import { clientFor } from '../support/client';
import { emptyStore } from '../support/database';
import { startSmsGateway } from '../support/gateways';
import { SAMPLE_PROFILE } from '../support/samples';
import { spawnServer } from '../support/serverProcess';

it('prints a code that has no gateway on one plain line, and logs no phone, address, token or password', async () => {
    const [store, sms] = await Promise.all([emptyStore(), startSmsGateway()]);
    const server = await spawnServer({ ...store.variables, SMS_GATEWAY_URL: sms.url, LOG_LEVEL: 'debug' });
    const guest = clientFor(server.url);
    const [phone, email, password] = ['+522225001234', 'ventas@example.com', 'hilo-y-aguja'];
    const secrets = [phone.slice(3), email, password, 'gateway-secret'];
    try {
        sms.fault = 'hangs up';
        await guest.post('/auth/sms/request', { phone }).expect(503);
        sms.fault = null;
        await guest.post('/auth/sms/request', { phone }).expect(200);
        const { body } = await guest.post('/auth/sms/verify', { phone, code: sms.codeFor(phone) }).expect(200);
        await clientFor(server.url, body.accessToken)
            .patch('/me', { ...SAMPLE_PROFILE, whatsapp: phone })
            .expect(200);
        await guest.post('/auth/refresh', body).expect(200);
        await guest.post('/auth/login', { email, password }).expect(400);
        await guest.post('/auth/login', { email, password, create: true }).expect(200);
        await guest.post('/auth/login').type('json').send(`{"password":"${password}"`).expect(400);
        await guest.post('/auth/password/request', { email }).expect(200);
        secrets.push(body.accessToken, body.refreshToken);
    } finally {
        await Promise.all([server.stop().then(store.remove), sms.stop()]);
    }

    const lines = server.output().split('\n');
    const isPrinted = (line: string) => line.startsWith('Code for');
    const log = lines.filter((line) => !isPrinted(line)).join('\n');
    expect(lines.filter(isPrinted)).toEqual([expect.stringMatching(/^Code for ventas@example\.com: \d{6}$/)]);
    expect(log).toMatch(/gateway failed[^]*\/auth\/login/);
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
