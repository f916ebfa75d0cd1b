export const pick = <Fields, Key extends keyof Fields>(fields: Fields, keys: readonly Key[]) =>
    Object.fromEntries(keys.map((key) => [key, fields[key]])) as Partial<Pick<Fields, Key>>;
