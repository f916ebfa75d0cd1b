/** An object without its undefined fields. */
export function withoutGaps<Fields extends object>(fields: Fields): Fields {
    const present = {} as Fields;
    for (const key in fields) if (fields[key] !== undefined) present[key] = fields[key];
    return present;
}

/** A list without its repeated items, which are compared by their fields. */
export const withoutRepeats = <Item>(items: Item[]) =>
    items.length < 2 ? items : [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
