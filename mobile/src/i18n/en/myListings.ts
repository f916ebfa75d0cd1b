import type { myListings as source } from '../es/myListings';

export const myListings: typeof source = {};
