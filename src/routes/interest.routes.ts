import type { Endpoint } from './endpoint';

export const interestEndpoints: Endpoint[] = [];
