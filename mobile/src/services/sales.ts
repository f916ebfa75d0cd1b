import type { Api, Period, Sent } from '@mercado-textil/domain';
import { infiniteQueryOptions } from '@tanstack/react-query';
import { call } from './client';
import { LISTINGS, byCursor, refreshListings } from './listings';

// A refusal usually means that the stock on screen is stale, so lists reload either way.
const reload = () => void refreshListings();

export const recordSale = (id: string, body: Sent<Api['recordSale'], 'body'>, idempotencyKey: string) =>
    call('recordSale', { params: { id }, body, idempotencyKey }).finally(reload);

export const deleteSale = (id: string) => call('deleteSale', { params: { id } }).finally(reload);

export const salesQuery = (id: string, days: Period) =>
    infiniteQueryOptions({
        ...byCursor,
        queryKey: [LISTINGS, 'sales', id, days],
        queryFn: ({ pageParam, signal }) =>
            call('listSales', { params: { id }, query: { days, cursor: pageParam }, signal }),
    });
