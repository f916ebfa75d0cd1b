import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { migratedTemplate } from '../../support/database';

/** Every test starts a server, so what they all share is made once: the bundle and a migrated database. */
export default async function buildServer() {
    execFileSync(process.execPath, ['scripts/build-server.mjs'], { cwd: path.resolve(__dirname, '../../..') });
    await migratedTemplate();
}
