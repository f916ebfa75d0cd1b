import type { favorites as source } from '../es/favorites';

export const favorites: typeof source = {};
