/** The same array if it has this index, and else a longer copy. */
export function withRoom<Column extends Float64Array | Uint32Array>(column: Column, index: number): Column {
    if (index < column.length) return column;
    const longer = new (column.constructor as new (length: number) => Column)(Math.max(64, 2 * index));
    longer.set(column);
    return longer;
}
