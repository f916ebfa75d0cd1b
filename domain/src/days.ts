export const MARKET_TIME_ZONE = 'America/Mexico_City';

const calendarDay = new Intl.DateTimeFormat('en-CA', {
    timeZone: MARKET_TIME_ZONE,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
});

/** The calendar day of an instant in the market's time zone, as YYYY-MM-DD. */
export function marketDay(instant: Date): string {
    const part = Object.fromEntries(calendarDay.formatToParts(instant).map(({ type, value }) => [type, value]));
    return `${part.year}-${part.month}-${part.day}`;
}
