export interface GridLine<Item, Heading> {
    /** That of one of its items. */
    id: string;
    /** The index of its first item. */
    first: number;
    cells: Item[];
    heading?: Heading;
}

/**
 * Splits items into lines of up to `columns`. An item with a heading starts a line.
 * A line takes its id from the `earlier` lines if it can, so that a list keeps its place when new items shift the rest.
 */
export function gridLines<Item extends { id: string }, Heading>(
    items: Item[],
    columns: number,
    headingOf?: (item: Item, index: number, items: Item[]) => Heading,
    earlier: { id: string }[] = [],
): GridLine<Item, Heading>[] {
    const lines: GridLine<Item, Heading>[] = [];
    items.forEach((item, index) => {
        const heading = headingOf?.(item, index, items);
        const line = lines[lines.length - 1];
        if (line && !heading && line.cells.length < columns) line.cells.push(item);
        else lines.push({ id: item.id, first: index, cells: [item], heading });
    });
    const earlierIds = new Set(earlier.map(({ id }) => id));
    return lines.map((line) => ({ ...line, id: line.cells.find(({ id }) => earlierIds.has(id))?.id ?? line.id }));
}
