import type { sales as source } from '../es/sales';

export const sales: typeof source = {};
