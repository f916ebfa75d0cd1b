/** Chromium's `beforeinstallprompt` event. Safari and Firefox have none. */
interface InstallOffer extends Event {
    prompt(): Promise<unknown>;
}

let offer: InstallOffer | undefined;

/** The browser makes its offer once, soon after the page loads. */
export function watchInstallOffers(): void {
    window.addEventListener('beforeinstallprompt', (event) => (offer = event as InstallOffer));
}

export const canAddToHomeScreen = (): boolean => !window.matchMedia('(display-mode: standalone)').matches;

/** Returns whether the browser had an offer to show. Each can be shown once. */
export function offerInstall(): boolean {
    const shown = offer?.prompt();
    offer = undefined;
    return shown !== undefined;
}
