import { sql } from 'kysely';
import type { Context } from '../context';
import { removeOwnerlessPhotos, sweepUnusedPhotos } from '../services/media/removal.service';
import { dropSpentRows } from './retention';
import type { Jobs } from './tasks';

/** The embedded database runs no autovacuum. */
async function vacuumEmbedded({ settings, db }: Context): Promise<void> {
    if (!settings.DATABASE_URL) await sql`vacuum analyze`.execute(db);
}

export const upkeepJobs: Jobs = {
    onTask: { photos_released: removeOwnerlessPhotos },
    scheduled: {
        sweepPhotos: { cron: '20 3 * * *', run: sweepUnusedPhotos },
        dropSpentRows: { cron: '30 3 * * *', run: dropSpentRows },
        vacuum: { cron: '40 * * * *', run: vacuumEmbedded },
    },
};
