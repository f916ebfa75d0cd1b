import type { statistics as source } from '../es/statistics';

export const statistics: typeof source = {};
