import type { ImportDetail, Language, RowOutcome } from '@mercado-textil/domain';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';
import type { Overview, RowSummary, Write } from './plan/plan';
import type { Corrections, Table } from './types';

interface ImportTable {
    id: Generated<string>;
    ownerId: string;
    status: Generated<ImportDetail['status']>;
    fileName: string;
    /** Of its messages. */
    language: Language;
    /** The file's cells, kept until publishing has compared them with the seller's listings for the last time. */
    tables: ColumnType<Table[] | null, string, null>;
    corrections: JSONColumnType<Corrections>;
    /** Rises with each correction, so that two at once cannot undo each other. */
    revision: Generated<number>;
    overview: JSONColumnType<Overview>;
    createdAt: Generated<Date>;
    startedAt: Date | null;
}

interface ImportRowTable {
    importId: string;
    position: number;
    outcome: RowOutcome;
    foldedText: string;
    summary: JSONColumnType<RowSummary>;
    /** Cleared in the transaction that carries it out. */
    write: ColumnType<Write | null, string | null, null>;
    /** The listing that it put on sale or changed, until buyers have been told. */
    newsOf: string | null;
}

export interface ImportTables {
    imports: ImportTable;
    importRows: ImportRowTable;
}
