import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)))
    .find(existsSync);

/** The Chromium named by CHROMIUM_PATH or found on PATH. With neither, Playwright uses its own. */
export const chromiumLaunchOptions = {
    executablePath: process.env.CHROMIUM_PATH ?? onPath,
    // Nothing but this machine resolves, so neither a test nor the browser itself can reach the outside.
    args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
};
