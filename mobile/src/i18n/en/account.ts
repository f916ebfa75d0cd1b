import type { account as source } from '../es/account';

export const account: typeof source = {};
