/** A character for each UTF-8 byte. Cards are kept in this form, so a reply need not decode and encode them. */
export const toBinary = (text: string) => Buffer.from(text).toString('latin1');

/** A value that is already written as JSON, which a route sends as it is. */
export class JsonText<Value> {
    constructor(readonly binary: string) {}

    parse(): Value {
        return JSON.parse(Buffer.from(this.binary, 'latin1').toString()) as Value;
    }
}

/** A list from its items, and its other fields. */
export const listWith = <List extends { items: unknown[]; nextCursor: string | null }>(
    items: JsonText<unknown[]>,
    rest: Omit<List, 'items'>,
) => new JsonText<List>(`{"items":${items.binary},${toBinary(JSON.stringify(rest).slice(1))}`);
