import { marketDay } from '@mercado-textil/domain';
import { millisecondsInDay } from 'date-fns/constants';

const daysBefore = (day: string, count: number) =>
    new Date(Date.parse(day) - count * millisecondsInDay).toISOString().slice(0, 10);

/** A period includes today. */
export const firstDayOf = (days: number) => daysBefore(marketDay(new Date()), days - 1);

export function daysOf(days: number): string[] {
    const today = marketDay(new Date());
    return Array.from({ length: days }, (_, index) => daysBefore(today, days - 1 - index));
}
