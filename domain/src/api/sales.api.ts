import { z } from 'zod';
import { QUANTITY_PLACES } from '../amounts';
import { STATUSES } from '../listing';
import { SALE_UNDO_HOURS } from '../sales/stock';
import { amountField, idField, instantField, pageOf, pageQuery, priceField } from './fields';
import { type FailureTable, contracts } from './route';
import { periodQuery } from './statistics.api';

export const sale = z.object({
    id: idField,
    listingId: idField,
    ownerId: idField,
    quantity: z.number(),
    unitPrice: z.number(),
    total: z.number(),
    createdAt: instantField,
});
export type Sale = z.output<typeof sale>;

const stock = z.object({ quantityLeft: z.number(), status: z.enum(STATUSES) });

const saleReceipt = stock.extend({ sale });
export type SaleReceipt = z.output<typeof saleReceipt>;

export const saleRoutes = contracts({
    recordSale: {
        summary: 'Record a sale and take it off the stock. The unit price defaults to the listing’s',
        body: z.object({ quantity: amountField(QUANTITY_PLACES), unitPrice: priceField.nullish() }),
        idempotent: true,
        created: true,
        response: saleReceipt,
    },
    listSales: {
        summary: 'The sales of one of my listings in a period, newest first',
        query: pageQuery.extend(periodQuery.shape),
        response: pageOf(sale),
    },
    deleteSale: {
        summary: `Delete a sale within ${SALE_UNDO_HOURS} hours, which restores the stock and reopens a sold listing`,
        response: stock,
    },
});

export const saleFailures = {
    oversold: {
        status: 409,
        es: 'No puedes vender más de lo que queda: {quantity}.',
        en: 'You cannot sell more than what is left: {quantity}.',
    },
    sale_not_allowed: {
        status: 409,
        es: 'Solo se registran ventas en ofertas activas o pausadas que tengan existencia.',
        en: 'Sales can be recorded only on active or paused offers that have stock.',
    },
    sale_needs_price: {
        status: 400,
        es: 'Escribe el precio al que vendiste.',
        en: 'Enter the price you sold at.',
    },
    sale_not_found: { status: 404, es: 'Esta venta ya no existe.', en: 'This sale no longer exists.' },
    sale_too_old: {
        status: 409,
        es: `Una venta solo se puede borrar en sus primeras ${SALE_UNDO_HOURS} horas.`,
        en: `A sale can be deleted only in its first ${SALE_UNDO_HOURS} hours.`,
    },
} satisfies FailureTable;
