import type { Endpoint } from './endpoint';

export const trustEndpoints: Endpoint[] = [];
