export const trust = `select 1`;
