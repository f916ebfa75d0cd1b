import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { StartupError } from './startupError';

const url = (...protocols: string[]) =>
    z.url({ protocol: new RegExp(`^(${protocols.join('|')})$`), error: `must be a ${protocols.join(' or ')} URL` });
const webUrl = url('http', 'https');
const count = z.coerce.number().int().min(0);

const environment = z.object({
    NODE_ENV: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: count.max(65535).default(3000),
    PUBLIC_URL: webUrl
        .refine((address) => !URL.canParse(address) || new URL(address).pathname === '/', 'must not have a path')
        .transform((address) => new URL(address).origin)
        .optional(),
    TRUST_PROXY: count.optional(),
    CORS_ORIGINS: z
        .string()
        .transform((list) => list.split(',').map((origin) => origin.trim()))
        .pipe(z.array(webUrl))
        .default([]),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    DATA_DIR: z.string().default('./data'),
    SIGNING_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
    DATABASE_URL: url('postgres', 'postgresql').optional(),
    DATABASE_POOL: count.min(2).default(10),
    REDIS_URL: url('redis', 'rediss').optional(),
    WORKERS: count.min(1).default(1),
    READS_PER_MINUTE: count.min(1).default(6000),
    UPLOADS_PER_DAY: count.min(1).default(20_000),
    S3_ENDPOINT: webUrl.optional(),
    S3_BUCKET: z
        .string()
        .regex(/^[a-z0-9.-]{3,63}$/, 'must be a bucket name')
        .optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    SMS_GATEWAY_URL: webUrl
        .refine((address) => address.includes('{to}') && address.includes('{text}'), 'must contain {to} and {text}')
        .optional(),
    SMS_DAILY_BUDGET: count.default(2000),
    SMTP_URL: url('smtp', 'smtps').optional(),
    MAIL_FROM: z.email().optional(),
    AI_BASE_URL: webUrl.optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    AI_TIMEOUT_SECONDS: z.coerce.number().positive().default(90),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_ADDRESS: z.string().optional(),
    OPERATOR_EMAIL: z.email().optional(),
    ANDROID_CERT_SHA256: z
        .string()
        .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 pairs such as 1A:2B:…')
        .optional(),
    APPLE_TEAM_ID: z.string().optional(),
    DEMO: z.stringbool().default(false),
});

type Environment = z.output<typeof environment>;

const S3_SETTINGS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

/** What must be set because of what else is set, each with its reason. */
function dependentSettings(given: Environment, isPublic: boolean) {
    const rules: [boolean, readonly (keyof Environment)[], string][] = [
        [isPublic, ['TRUST_PROXY'], 'a public server must state how many proxies stand before it'],
        [given.WORKERS > 1, ['DATABASE_URL', 'REDIS_URL'], 'needed when WORKERS is above 1'],
        [S3_SETTINGS.some((name) => given[name]), S3_SETTINGS, 'needed with the other S3 settings'],
    ];
    return rules.flatMap(([applies, names, reason]) => (applies ? names.map((name) => ({ name, reason })) : []));
}

export type Settings = Environment & {
    /** Open to the world: codes are never printed, and a sign-in route without its gateway is off. */
    isPublic: boolean;
};

export function readSettings(variables: Record<string, string | undefined>): Settings {
    const stated = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
    const parsed = environment.safeParse(stated);
    if (!parsed.success) {
        const lines = parsed.error.issues.map((issue) => `Setting ${String(issue.path[0])}: ${issue.message}`);
        throw new StartupError(lines.join('\n'));
    }
    const settings = parsed.data;
    const isPublic = settings.NODE_ENV === 'production' || Boolean(settings.PUBLIC_URL?.startsWith('https:'));
    const missing = dependentSettings(settings, isPublic).filter(({ name }) => settings[name] === undefined);
    if (missing.length > 0)
        throw new StartupError(missing.map(({ name, reason }) => `Setting ${name}: ${reason}`).join('\n'));
    return { ...settings, DATA_DIR: path.resolve(settings.DATA_DIR), isPublic };
}

function reachableHost(host: string): string {
    if (host !== '0.0.0.0' && host !== '::') return host.includes(':') ? `[${host}]` : host;
    // A phone cannot open a wildcard, so name this machine's address on the network.
    const addresses = Object.values(networkInterfaces()).flat();
    return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1';
}

export const publicUrlOf = (settings: Settings, port = settings.PORT) =>
    settings.PUBLIC_URL ?? `http://${reachableHost(settings.HOST)}:${port}`;
