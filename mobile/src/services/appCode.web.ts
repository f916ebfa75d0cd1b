declare global {
    /** Metro fetches the chunk of every `import()` through this. */
    var __loadBundleAsync: (address: string) => Promise<void>;
}

/** Reads a tag that scripts/build-web.mjs writes. The development server's page has none. */
const metaContent = (name: 'build' | 'shared-code', page = document) =>
    page.querySelector<HTMLMetaElement>(`meta[name="${name}"]`)?.content;

/** Home needs nothing of the chunk that lazy screens share, so it is fetched before the first of them. */
export function prepareLazyCode(): void {
    const shared = metaContent('shared-code');
    const load = globalThis.__loadBundleAsync;
    // One after the other, since Metro caches the failure of a module that runs before its imports arrive.
    if (shared) globalThis.__loadBundleAsync = (address) => load(shared).then(() => load(address));
}

/** Settles once the service worker keeps what is fetched, or cannot: browsers allow one only over https or locally. */
export async function keepAppOnDevice(): Promise<void> {
    if (!metaContent('build')) return;
    const registration = await navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
    const worker = registration?.installing;
    while (worker && worker.state !== 'activated' && worker.state !== 'redundant') {
        await new Promise((changed) => worker.addEventListener('statechange', changed, { once: true }));
    }
}

async function servedBuild(): Promise<string | undefined> {
    const page = await (await fetch('/')).text();
    return metaContent('build', new DOMParser().parseFromString(page, 'text/html'));
}

/** A chunk that failed to load may have gone in a deployment. The app now served then opens at the same address. */
export async function reloadIfUpgraded(): Promise<void> {
    const served = await servedBuild().catch(() => undefined);
    if (!served || served === metaContent('build')) return;
    // Otherwise the service worker might answer with the old page again.
    await (await navigator.serviceWorker?.getRegistration())?.unregister();
    location.reload();
    // The page is leaving, so the caller has no failure to show.
    await new Promise(() => undefined);
}
