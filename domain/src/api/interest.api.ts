import type { FailureTable } from './route';

export const interestRoutes = {};

export const interestFailures = {} satisfies FailureTable;
