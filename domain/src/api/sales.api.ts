import type { FailureTable } from './route';

export const saleRoutes = {};

export const saleFailures = {} satisfies FailureTable;
