export type InterestTables = object;
