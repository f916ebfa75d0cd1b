import type { Page } from '@playwright/test';

/** What happens to a write: it never reaches the server, or the server applies it and its reply is lost. */
export type Loss = 'request' | 'reply';

/** A weak signal that still reports a connection. */
export async function weakSignalOn(page: Page) {
    let next: { loss: Loss; staysDown: boolean; done: () => void } | undefined;
    let down = false;

    await page.route(/\/(listings|idempotency-keys)(\/|$)/, async (route) => {
        if (down) return route.abort('connectionreset');
        if (!next || !route.request().headers()['idempotency-key']) return route.fallback();
        const { loss, staysDown, done } = next;
        next = undefined;
        if (loss === 'reply') await route.fetch();
        down = staysDown;
        await route.abort('connectionreset');
        done();
    });

    return {
        /** Does something that writes, and loses that write. By default the link then stays down until `restore`. */
        async lose(loss: Loss, write: () => Promise<unknown>, { staysDown = true } = {}) {
            await Promise.all([new Promise<void>((done) => (next = { loss, staysDown, done })), write()]);
        },
        restore: () => void (down = false),
    };
}
