// The phone app is on the home screen already.
export const watchInstallOffers = (): void => undefined;
export const canAddToHomeScreen = (): boolean => false;
export const offerInstall = (): boolean => false;
