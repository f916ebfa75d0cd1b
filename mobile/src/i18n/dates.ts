import type { Language } from '@mercado-textil/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

const LOCALES = { es: { tag: 'es-MX', words: es }, en: { tag: 'en-US', words: enUS } };
const JUST_NOW = { es: 'hace un momento', en: 'just now' };
const MINUTE_MS = 60_000;

const STYLES = {
    /** 6 de enero de 2027 */
    long: { day: 'numeric', month: 'long', year: 'numeric' },
    /** miércoles, 6 de enero */
    weekday: { weekday: 'long', day: 'numeric', month: 'long' },
    /** 6 ene */
    short: { day: 'numeric', month: 'short' },
    /** enero de 2027 */
    month: { month: 'long', year: 'numeric' },
    /** 6 ene, 3:40 p.m. */
    dayAndTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Takes an instant, or a day as YYYY-MM-DD, which stays that day in every time zone. */
export const formatDate = (iso: string, language: Language, style: keyof typeof STYLES = 'long') =>
    parseISO(iso).toLocaleString(LOCALES[language].tag, STYLES[style]);

/** "hace 3 días". A phone whose clock runs late never shows the future. */
export function formatAgo(iso: string, language: Language, now = new Date()): string {
    const then = parseISO(iso);
    if (now.getTime() - then.getTime() < MINUTE_MS) return JUST_NOW[language];
    return formatDistanceStrict(then, now, {
        addSuffix: true,
        roundingMethod: 'floor',
        locale: LOCALES[language].words,
    });
}

const SHORT_AGE = { es: (amount: string) => `hace ${amount}`, en: (amount: string) => `${amount} ago` };

/** As `formatAgo`, with minutes and hours cut short to fit a card: "hace 5 min". */
export function formatAge(iso: string, language: Language, now = new Date()): string {
    const minutes = Math.floor((now.getTime() - parseISO(iso).getTime()) / MINUTE_MS);
    if (minutes >= 24 * 60) return formatAgo(iso, language, now);
    return SHORT_AGE[language](minutes < 60 ? `${Math.max(1, minutes)} min` : `${Math.floor(minutes / 60)} h`);
}
