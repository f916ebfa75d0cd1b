import { hidePhones } from '@mercado-textil/domain';
import { type Logger, pino } from 'pino';
import type { Settings } from './settings';

const scrub = (text: string) => hidePhones(text).replace(/[\w.+-]{1,64}@[\w.-]+/g, '[address]');

/** Only what locates a fault: drivers attach rows, parameters and URLs to their errors. */
function describeError(error: unknown) {
    if (!(error instanceof Error)) return { message: scrub(String(error)) };
    const code = 'code' in error ? error.code : undefined;
    return { type: error.name, code, stack: scrub(error.stack ?? error.message) };
}

export const createLogger = (settings: Settings): Logger =>
    pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } });
