import type { FailureTable } from './route';

export const statisticsRoutes = {};

export const statisticsFailures = {} satisfies FailureTable;
