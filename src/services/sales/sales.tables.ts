import type { ColumnType, Generated, Selectable } from 'kysely';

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
}
