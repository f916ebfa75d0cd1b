import type { api } from '@mercado-textil/domain';
import { deleteSale, listSales, recordSale } from '../services/sales/sales.service';
import type { Controller } from './controller';

export const create: Controller<typeof api.recordSale> = ({ context, viewer, params, body, language, idempotency }) =>
    recordSale(context, viewer, params.id, body, language, idempotency);

export const list: Controller<typeof api.listSales> = ({ context, viewer, params, query }) =>
    listSales(context, viewer, params.id, query);

export const remove: Controller<typeof api.deleteSale> = ({ context, viewer, params }) =>
    deleteSale(context, viewer, params.id);
