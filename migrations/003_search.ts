export const search = `select 1`;
