import { dropOldImports } from '../services/imports/preview.service';
import { runImportStep } from '../services/imports/publishing.service';
import type { Jobs } from './tasks';

export const importJobs: Jobs = {
    onTask: { import_step: runImportStep },
    scheduled: { dropOldImports: { cron: '40 4 * * *', run: dropOldImports } },
};
