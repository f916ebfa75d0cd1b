export type SaleTables = object;
