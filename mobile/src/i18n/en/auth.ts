import type { auth as source } from '../es/auth';

export const auth: typeof source = {};
