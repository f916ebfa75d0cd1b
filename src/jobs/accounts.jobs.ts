import type { Jobs } from './tasks';

export const accountJobs: Jobs = {};
