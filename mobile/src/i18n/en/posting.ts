import type { posting as source } from '../es/posting';

export const posting: typeof source = {};
