import type { api } from '@mercado-textil/domain';
import { checkDatabase } from '../services/health.service';
import type { Controller } from './controller';

export const live: Controller<typeof api.live> = async () => ({ status: 'ok' });

export const ready: Controller<typeof api.ready> = async ({ context }) => {
    await checkDatabase(context);
    return { status: 'ok' };
};
