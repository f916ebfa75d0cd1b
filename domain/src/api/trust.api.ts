import type { FailureTable } from './route';

export const trustRoutes = {};

export const trustFailures = {} satisfies FailureTable;
