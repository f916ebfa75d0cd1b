import { onlineManager } from '@tanstack/react-query';
import { send } from './transport';

const PROBE_TIMEOUT_MS = 8000;
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 10_000;

let probing = false;

/** The query cache follows the window's events by itself, but assumes that it starts online. */
export function watchConnectivity(): void {
    onlineManager.setOnline(navigator.onLine);
}

async function serverAnswers(): Promise<boolean> {
    const probe = new AbortController();
    setTimeout(() => probe.abort(), PROBE_TIMEOUT_MS);
    return send('live', { signal: probe.signal }).then(
        () => true,
        () => false,
    );
}

/** Prepaid data that ran out still looks connected to a browser, so the app is offline until our own server answers. */
export async function checkConnection(): Promise<void> {
    if (probing) return;
    probing = true;
    for (let wait = FIRST_WAIT_MS; !(await serverAnswers()); wait = Math.min(2 * wait, LONGEST_WAIT_MS)) {
        onlineManager.setOnline(false);
        await new Promise((resolve) => setTimeout(resolve, wait));
    }
    probing = false;
    onlineManager.setOnline(true);
}
