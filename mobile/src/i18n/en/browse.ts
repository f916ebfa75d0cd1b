import type { browse as source } from '../es/browse';

export const browse: typeof source = { subcategory: 'Subcategory' };
