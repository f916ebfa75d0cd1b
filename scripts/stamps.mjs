import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// These scripts run before anything is installed, so they use Node alone.
process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const OFFLINE_TOOLS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SENTRYCLI_SKIP_DOWNLOAD: '1' };

export function run(command, { cwd, env } = {}) {
    try {
        execSync(command, { stdio: 'inherit', cwd, env: { ...process.env, ...OFFLINE_TOOLS, ...env } });
    } catch {
        console.error(`Failed: ${command}`);
        process.exit(1);
    }
}

const NOT_SOURCE = new Set(['node_modules', 'dist', '.expo', '.cache', '__tests__', 'android', 'ios']);

export function filesIn(entry, skipped = new Set()) {
    if (!statSync(entry).isDirectory()) return [entry];
    const names = readdirSync(entry).filter((name) => !skipped.has(name));
    return names.sort().flatMap((name) => filesIn(path.join(entry, name), skipped));
}

/** Runs `make` unless `stamp` says that it already ran on these very files. */
export function whenStale(stamp, inputs, make) {
    const hash = createHash('sha256');
    for (const file of inputs.flatMap((input) => filesIn(input, NOT_SOURCE)))
        hash.update(file).update(readFileSync(file));
    const digest = hash.digest('hex');
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
    make();
    writeFileSync(stamp, digest);
}
