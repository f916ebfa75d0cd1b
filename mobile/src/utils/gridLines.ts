export interface GridLine<Item, Heading> {
    /** That of its first item. */
    id: string;
    /** The index of its first item. */
    first: number;
    cells: Item[];
    heading?: Heading;
}

/** Splits items into lines of up to `columns`. An item with a heading starts a line. */
export function gridLines<Item extends { id: string }, Heading>(
    items: Item[],
    columns: number,
    headingOf?: (item: Item, index: number, items: Item[]) => Heading,
): GridLine<Item, Heading>[] {
    const lines: GridLine<Item, Heading>[] = [];
    items.forEach((item, index) => {
        const heading = headingOf?.(item, index, items);
        const line = lines[lines.length - 1];
        if (line && !heading && line.cells.length < columns) line.cells.push(item);
        else lines.push({ id: item.id, first: index, cells: [item], heading });
    });
    return lines;
}
