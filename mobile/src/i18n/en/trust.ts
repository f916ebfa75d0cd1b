import type { trust as source } from '../es/trust';

export const trust: typeof source = {};
