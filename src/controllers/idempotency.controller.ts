import type { api } from '@mercado-textil/domain';
import { settleKey } from '../services/idempotency/idempotency.service';
import type { Controller } from './controller';

export const settle: Controller<typeof api.settleWrite> = ({ context, viewer, body }) =>
    settleKey(context, { ownerId: viewer.id, ...body });
