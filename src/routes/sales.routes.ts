import type { Endpoint } from './endpoint';

export const saleEndpoints: Endpoint[] = [];
