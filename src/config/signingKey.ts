import { type KeyObject, createSecretKey, randomBytes } from 'node:crypto';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Settings } from './settings';

export const signingKeyPath = (settings: Settings) => path.join(settings.DATA_DIR, 'signing.key');

async function storedKey(file: string): Promise<string> {
    const candidate = `${file}.${randomBytes(8).toString('hex')}`;
    await writeFile(candidate, randomBytes(48).toString('base64url'), { mode: 0o600, flush: true });
    try {
        // A link never replaces a file, so servers that start together settle on one key.
        await link(candidate, file);
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
    } finally {
        await rm(candidate);
    }
    return (await readFile(file, 'utf8')).trim();
}

export async function loadSigningKey(settings: Settings): Promise<KeyObject> {
    return createSecretKey(settings.SIGNING_KEY ?? (await storedKey(signingKeyPath(settings))), 'utf8');
}
