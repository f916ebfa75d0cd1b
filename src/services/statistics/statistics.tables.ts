export type StatisticsTables = object;
