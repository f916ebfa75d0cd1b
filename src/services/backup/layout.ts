import path from 'node:path';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../config/database';

export const BACKUP_FORMAT = 1;

export const manifestSchema = z.object({
    format: z.int(),
    /** The last migration that the rows had been through. */
    migration: z.string(),
    createdAt: z.iso.datetime(),
    /** How many rows each table had. */
    rows: z.record(z.string(), z.int()),
    files: z.int(),
    /** Files of photos in use that the backup is known to lack. */
    missing: z.int().default(0),
});
export type Manifest = z.output<typeof manifestSchema>;

export interface BackupOptions {
    /** Go on although some photos in use are lost. */
    allowMissingPhotos?: boolean;
}
export const ALLOW_MISSING_FLAG = '--allow-missing-photos';

/** The photos that a listing, a profile or a pending verification shows. The others are mere uploads. */
export const PHOTOS_IN_USE = sql`(
    select unnest(photos) from listings
    union select logo_key from users where logo_key is not null
    union select document_key from verification_requests where document_key is not null)`;

export const backupPaths = (folder: string) => ({
    manifest: path.join(folder, 'manifest.json'),
    signingKey: path.join(folder, 'signing.key'),
    rows: path.join(folder, 'rows'),
    rowsOf: (table: string) => path.join(folder, 'rows', `${table}.jsonl`),
    photos: path.join(folder, 'photos'),
});

export interface TableLayout {
    name: string;
    /** Those that can be written: the database computes the others. */
    columns: string[];
    /** Those that draw on a sequence. */
    counters: string[];
    parents: string[];
}

/** The product's tables, each after the tables that it refers to. Read from the catalog, so that none is forgotten. */
export async function tablesInOrder(db: Database): Promise<TableLayout[]> {
    const { rows } = await sql<TableLayout>`
        select relname::text as name,
            array(select attname::text from pg_attribute
                where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
            array(select attname::text from pg_attribute
                where attrelid = t.oid and attnum > 0 and not attisdropped
                    and (attidentity <> '' or exists (select from pg_depend join pg_class s on s.oid = objid
                        where refobjid = t.oid and refobjsubid = attnum and s.relkind = 'S'))) as counters,
            array(select confrelid::regclass::text from pg_constraint
                where conrelid = t.oid and contype = 'f' and confrelid <> t.oid) as parents
        from pg_class t
        where relkind = 'r' and relnamespace = current_schema()::regnamespace and relname not like 'kysely%'
        order by relname
    `.execute(db);

    const ordered = new Set<TableLayout>();
    function add(table: TableLayout): void {
        rows.filter(({ name }) => table.parents.includes(name)).forEach(add);
        ordered.add(table);
    }
    rows.forEach(add);
    return [...ordered];
}
