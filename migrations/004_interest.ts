export const interest = `select 1`;
