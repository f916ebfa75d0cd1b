import type { Jobs } from './tasks';

export const interestJobs: Jobs = {};
