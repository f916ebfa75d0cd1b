import type { listing as source } from '../es/listing';

export const listing: typeof source = {};
