const MOST_REMEMBERED = 20_000;

/** Remembers what a function gives for each text, since the same words come again and again. */
export function remembering<Value>(workOut: (text: string) => Value): (text: string) => Value {
    const known = new Map<string, Value>();
    return (text) => {
        let value = known.get(text);
        if (value === undefined) {
            if (known.size >= MOST_REMEMBERED) known.clear();
            known.set(text, (value = workOut(text)));
        }
        return value;
    };
}
