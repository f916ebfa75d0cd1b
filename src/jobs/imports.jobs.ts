import { dropOldImports } from '../services/imports/preview.service';
import { runImportStep } from '../services/imports/publishing.service';
import { finishChanges } from '../services/listings/bulk.service';
import type { Jobs } from './tasks';

export const importJobs: Jobs = {
    onTask: { import_step: runImportStep, bulk_part: finishChanges },
    scheduled: { dropOldImports: { cron: '40 4 * * *', run: dropOldImports } },
};
