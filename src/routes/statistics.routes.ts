import type { Endpoint } from './endpoint';

export const statisticsEndpoints: Endpoint[] = [];
