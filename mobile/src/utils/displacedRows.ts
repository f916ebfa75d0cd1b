/**
 * The rows that a reload pushed past the last loaded page: those shown after the last one that is still loaded.
 * With 20 rows shown and 5 new ones at the top, they are the last 5.
 */
export function displacedRows<Row extends { id: string }>(shown: Row[], loaded: Row[]): Row[] {
    const loadedIds = new Set(loaded.map(({ id }) => id));
    return shown.slice(shown.map(({ id }) => loadedIds.has(id)).lastIndexOf(true) + 1);
}
