import type { SaleReceipt } from '@mercado-textil/domain';
import type { ColumnType, Generated, JSONColumnType, Selectable } from 'kysely';

interface SaleTable {
    id: Generated<string>;
    /** Both are null once the seller has deleted their account. */
    listingId: string | null;
    ownerId: string | null;
    quantity: number;
    unitPrice: number;
    total: ColumnType<number, string, never>;
    /** The market's calendar day. */
    day: ColumnType<string, string, never>;
    createdAt: Generated<Date>;
}
export type SaleRow = Selectable<SaleTable>;

export interface SaleTables {
    sales: SaleTable;
    /** The first reply to each `Idempotency-Key`. */
    saleReceipts: { listingId: string; idempotencyKey: string; receipt: JSONColumnType<SaleReceipt> };
}
