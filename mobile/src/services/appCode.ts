// An installed app carries all of its code. The web twin has to fetch it, keep it and replace it.

export const prepareLazyCode = (): void => undefined;
export const keepAppOnDevice = async (): Promise<void> => undefined;
export const reloadIfUpgraded = async (): Promise<void> => undefined;
