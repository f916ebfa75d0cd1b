import { APP_NAME } from '../brand';
import type { Bilingual, Language } from '../language';
import type { Kind } from '../listing/terms';
import { type TradeTerms, listingText } from '../listing/tradeTerms';

export const QUICK_QUESTIONS = ['available', 'wholesale', 'shipping', 'samples'] as const;
export type QuickQuestion = (typeof QUICK_QUESTIONS)[number];

/** Whoever answers an offer is buying, and whoever answers a request is selling. */
const CLOSINGS: Record<Kind, Record<QuickQuestion | 'none', Bilingual>> = {
    offer: {
        none: { es: 'Me interesa.', en: 'I am interested.' },
        available: { es: '¿Sigue disponible?', en: 'Is it still available?' },
        wholesale: { es: '¿Qué precio me das por mayoreo?', en: 'What is your wholesale price?' },
        shipping: { es: '¿Haces envíos?', en: 'Do you ship?' },
        samples: { es: '¿Me puedes mandar muestras?', en: 'Can you send samples?' },
    },
    request: {
        none: { es: 'Te lo puedo ofrecer.', en: 'I can supply it.' },
        available: { es: '¿Todavía lo buscas?', en: 'Are you still looking for it?' },
        wholesale: { es: 'Te puedo dar precio de mayoreo.', en: 'I can give you a wholesale price.' },
        shipping: { es: 'Te lo puedo enviar. ¿A dónde sería?', en: 'I can ship it. Where to?' },
        samples: { es: '¿Quieres que te mande muestras?', en: 'Would you like samples?' },
    },
};

const OPENINGS: Record<Kind, Bilingual> = {
    offer: { es: `Hola, vi tu anuncio en ${APP_NAME}:`, en: `Hello, I saw your listing on ${APP_NAME}:` },
    request: { es: `Hola, vi en ${APP_NAME} que buscas:`, en: `Hello, I saw on ${APP_NAME} that you are looking for:` },
};

/** The text that a WhatsApp chat opens with. */
export function contactMessage(
    listing: TradeTerms & { kind: Kind; title: string },
    { link, question, language }: { link: string; question?: QuickQuestion; language: Language },
): string {
    return [
        OPENINGS[listing.kind][language],
        listingText(listing, language),
        CLOSINGS[listing.kind][question ?? 'none'][language],
        link,
    ].join('\n');
}

/** `phone` is in the stored form: +52 and 10 digits. */
export const whatsappLink = (phone: string, text: string) =>
    `https://wa.me/${phone.slice(1)}?text=${encodeURIComponent(text)}`;
