import { api } from '@mercado-textil/domain';
import * as sales from '../controllers/sales.controller';
import { endpoint } from './endpoint';

export const saleEndpoints = [
    endpoint(api.recordSale, sales.create),
    endpoint(api.listSales, sales.list),
    endpoint(api.deleteSale, sales.remove),
];
