import * as Sentry from '@sentry/react-native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { ErrorBoundary } from '../../components/frame/ErrorBoundary';
import { startCrashReports } from '../crashReports';

const mockSent: unknown[] = [];

// The real SDK, with what it would send kept here.
jest.mock('@sentry/react-native', () => {
    // Loading it starts a timer that would keep Jest open.
    const timers = jest.spyOn(globalThis, 'setInterval').mockReturnValue(0);
    const sdk = jest.requireActual('@sentry/react-native');
    timers.mockRestore();
    const transport = () => ({ send: async (envelope) => (mockSent.push(envelope), {}), flush: async () => true });
    return { ...sdk, init: (options) => sdk.init({ ...options, transport, enableNative: false }) };
});

const PRIVATE = {
    'Llama al 222 500 1234': '500 1234',
    'to +525550001234': '5550001234',
    'de Ventas.Ñ@example.com': 'example.com',
    'open https://wa.me/523350009876?text=Hola%20mezclilla': 'mezclilla',
    'open whatsapp://send?phone=528150004321': '8150004321',
    'open tel:+524425008765': '4425008765',
    'sent eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl': 'c2lnbmF0dXJl',
    [`held 154d17de-cfcf-45cf-9046-76c797ea64a0.3.${'Q4iRrV41X-o'.repeat(4).slice(0, 43)}`]: 'Q4iRrV41X',
    'GET /listings?q=popelina': 'popelina',
};

afterAll(() => Sentry.close());

it('starts only with a DSN, and reports a crashed screen without contact data or tokens', async () => {
    await startCrashReports(undefined);
    expect(Sentry.getClient()).toBeUndefined();

    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await startCrashReports('http://key@127.0.0.1/1');
    const texts = Object.keys(PRIVATE);
    const data = { nested: { texts }, password: 'hilo-y-aguja', self: {} };
    data.self = data;
    Sentry.setUser({ username: 'taller-secreto' });
    Sentry.setExtra('form', { callPhone: 6145002468, texts });
    for (const message of texts) Sentry.addBreadcrumb({ category: 'xhr', message, data });
    const Broken = () => {
        throw new Error(`Drawing failed: ${texts.join(' ; ')}`);
    };
    render(
        <ErrorBoundary>
            <Broken />
        </ErrorBoundary>,
    );

    expect(screen.getByRole('button', { name: 'Reintentar' })).toBeOnTheScreen();
    await waitFor(() => expect(JSON.stringify(mockSent)).toContain('Drawing failed'));
    const sent = JSON.stringify(mockSent);
    const secrets = [...Object.values(PRIVATE), 'hilo-y-aguja', 'taller-secreto', '6145002468'];
    expect(secrets.filter((secret) => sent.includes(secret))).toEqual([]);
    expect(sent).toContain('GET /listings');
    expect(sent).toMatch(/"event_id":"[0-9a-f]{32}"/);
});
