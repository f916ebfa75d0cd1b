import { api } from '@mercado-textil/domain';
import * as idempotency from '../controllers/idempotency.controller';
import { endpoint } from './endpoint';

export const idempotencyEndpoints = [endpoint(api.settleWrite, idempotency.settle, { perMinute: 120 })];
