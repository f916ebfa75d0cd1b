import type { Jobs } from './tasks';

export const searchJobs: Jobs = {};
