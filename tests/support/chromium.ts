import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)))
    .find(existsSync);

const DISABLED_FEATURES = [
    // The address bar's popups, which nobody sees, cost a second of CPU for each browser context.
    ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup', 'PreloadTopChromeWebUI'],
    // This list replaces Playwright's own, so it repeats the entries that affect these tests.
    ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'HttpsUpgrades', 'PaintHolding'],
    ...['AvoidCorsURLLoaderRestartOnRedirect', 'MediaRouter', 'OptimizationHints', 'Translate'],
];

/** The Chromium named by CHROMIUM_PATH or found on PATH. With neither, Playwright uses its own. */
export const chromiumLaunchOptions = {
    executablePath: process.env.CHROMIUM_PATH ?? onPath,
    args: [
        // Nothing but this machine resolves, so neither a test nor the browser itself can reach the outside.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--disable-quic',
        // Drawing in plain software is cheaper than on an emulated GPU.
        '--disable-gpu',
        `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
};
