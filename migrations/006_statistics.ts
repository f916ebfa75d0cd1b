export const statistics = `select 1`;
