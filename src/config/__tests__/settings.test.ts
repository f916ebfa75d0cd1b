import { publicUrlOf, readSettings } from '../settings';

it('starts private, on loopback, with nothing set', () => {
    const settings = readSettings({ DATABASE_URL: '' });
    expect(settings.isPublic).toBe(false);
    expect(publicUrlOf(settings)).toBe('http://127.0.0.1:3000');
});

it.each([
    ['PORT', { PORT: 'eighty' }],
    ['PUBLIC_URL', { PUBLIC_URL: 'example.com' }],
    ['PUBLIC_URL', { PUBLIC_URL: 'http://example.com/market' }],
    ['TRUST_PROXY', { PUBLIC_URL: 'https://example.com' }],
    ['TRUST_PROXY', { NODE_ENV: 'production' }],
    ['DATABASE_URL', { DATABASE_URL: 'mysql://127.0.0.1/db' }],
    ['REDIS_URL', { WORKERS: '2', DATABASE_URL: 'postgres://127.0.0.1/db' }],
    ['S3_BUCKET', { S3_ENDPOINT: 'http://127.0.0.1:8333' }],
    ['SMS_GATEWAY_URL', { SMS_GATEWAY_URL: 'http://127.0.0.1/send?to={to}' }],
    ['SIGNING_KEY', { SIGNING_KEY: 'short' }],
])('names a missing or invalid %s', (name, variables) => {
    expect(() => readSettings(variables)).toThrow(`Setting ${name}:`);
});
