/** An object without its undefined fields. */
export const withoutGaps = <Fields extends object>(fields: Fields) =>
    Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;

/** A list without its repeated items, which are compared by their fields. */
export const withoutRepeats = <Item>(items: Item[]) => [
    ...new Map(items.map((item) => [JSON.stringify(item), item])).values(),
];
