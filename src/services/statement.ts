import { type CompiledQuery, type RawBuilder, sql } from 'kysely';
import type { Database } from '../config/database';
import { PREPARED } from '../config/postgresPool';

class Placeholder {
    constructor(readonly name: string) {}
}

/** Stands for one of a statement's values. */
export type ValueOf<Values> = <Type = unknown>(name: keyof Values & string, type: string) => RawBuilder<Type>;

/**
 * A statement that is compiled once by this process and planned once by each connection. Values reach it through
 * subqueries, which the planner cannot see into, so it keeps one plan whatever is searched for.
 */
export function statement<Values extends object, Row>(
    build: (value: ValueOf<Values>, db: Database) => RawBuilder<unknown>,
) {
    const value: ValueOf<Values> = (name, type) => sql`(select ${new Placeholder(name)}::${sql.raw(type)})`;
    let compiled: CompiledQuery | undefined;

    return async (db: Database, values: Values): Promise<Row[]> => {
        compiled ??= sql`${build(value, db)} ${PREPARED}`.compile(db);
        const parameters = compiled.parameters.map((parameter) =>
            parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
        );
        return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
    };
}
