/** A value that is already written as JSON, which a route sends as it is. */
export class JsonText<Value> {
    constructor(readonly bytes: Buffer) {}

    parse(): Value {
        return JSON.parse(this.bytes.toString()) as Value;
    }
}

const LIST_START = Buffer.from('{"items":');

/** A list from the JSON of its items, and its other fields. */
export const listWith = <List extends { items: unknown[]; nextCursor: string | null }>(
    itemsJson: Buffer,
    rest: Omit<List, 'items'>,
) => new JsonText<List>(Buffer.concat([LIST_START, itemsJson, Buffer.from(`,${JSON.stringify(rest).slice(1)}`)]));
