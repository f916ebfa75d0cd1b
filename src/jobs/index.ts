import { accountJobs } from './accounts.jobs';
import { digestJobs } from './digest.jobs';
import { importJobs } from './imports.jobs';
import { interestJobs } from './interest.jobs';
import { searchJobs } from './search.jobs';
import { trustJobs } from './trust.jobs';
import { upkeepJobs } from './upkeep.jobs';

export const JOBS = [accountJobs, digestJobs, importJobs, interestJobs, searchJobs, trustJobs, upkeepJobs];
