import { formatNumber } from '../amounts';
import type { Bilingual, Language } from '../language';
import { type StateCode, stateName } from '../states';

// How figures are put into words, on the screens and in the summary alike.

const NOUNS = {
    views: { es: ['vista', 'vistas'], en: ['view', 'views'] },
    contacts: { es: ['contacto', 'contactos'], en: ['contact', 'contacts'] },
    listings: { es: ['anuncio', 'anuncios'], en: ['listing', 'listings'] },
    offers: { es: ['oferta', 'ofertas'], en: ['offer', 'offers'] },
} as const;
const AND: Bilingual = { es: 'y', en: 'and' };
const GUESTS: Bilingual = { es: 'Visitantes sin cuenta', en: 'Guests' };

/** "1,200 vistas" */
export const formatTally = (count: number, noun: keyof typeof NOUNS, language: Language) =>
    `${formatNumber(count)} ${NOUNS[noun][language][count === 1 ? 0 : 1]}`;

/** "6 vistas y 1 contacto" */
export const formatInterest = ({ views, contacts }: { views: number; contacts: number }, language: Language) =>
    `${formatTally(views, 'views', language)} ${AND[language]} ${formatTally(contacts, 'contacts', language)}`;

export const originName = (state: StateCode | 'unknown', language: Language) =>
    state === 'unknown' ? GUESTS[language] : stateName(state);

/** "23 h 5 min", rounded up. It reads the same in both languages. */
export function formatWait(seconds: number): string {
    const minutes = Math.ceil(seconds / 60);
    const hours = Math.floor(minutes / 60);
    return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`].filter(Boolean).join(' ');
}
