const MAX_CACHED = 20_000;

/** Caches a function's result for each text, since the same words recur. The cache is emptied when it is full. */
export function memoize<Value>(compute: (text: string) => Value): (text: string) => Value {
    const cache = new Map<string, Value>();
    return (text) => {
        let value = cache.get(text);
        if (value === undefined) {
            if (cache.size >= MAX_CACHED) cache.clear();
            cache.set(text, (value = compute(text)));
        }
        return value;
    };
}
