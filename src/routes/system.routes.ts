import { api } from '@mercado-textil/domain';
import * as system from '../controllers/system.controller';
import { endpoint } from './endpoint';

export const systemEndpoints = [endpoint(api.live, system.live), endpoint(api.ready, system.ready)];
