/** A value that is already written as JSON, which a route sends as it is. */
export class JsonText<Value> {
    constructor(readonly text: string) {}

    parse(): Value {
        return JSON.parse(this.text) as Value;
    }
}

/** A list from the JSON of its items, and its other fields. */
export const listWith = <List extends { items: unknown[]; nextCursor: string | null }>(
    itemsJson: string,
    rest: Omit<List, 'items'>,
) => new JsonText<List>(`{"items":${itemsJson},${JSON.stringify(rest).slice(1)}`);
