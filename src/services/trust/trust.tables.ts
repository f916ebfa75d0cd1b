import type { Generated } from 'kysely';

interface BlockTable {
    blockerId: string;
    blockedId: string;
    createdAt: Generated<Date>;
}

export interface TrustTables {
    blocks: BlockTable;
}
