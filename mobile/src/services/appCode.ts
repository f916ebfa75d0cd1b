// An installed app carries all of its code. On the web, appCode.web.ts fetches, caches and updates it.

export const prepareLazyCode = (): void => undefined;
export const keepAppOnDevice = async (): Promise<void> => undefined;
export const reloadIfUpgraded = async (): Promise<void> => undefined;
