import { formatQuantity } from '../amounts';
import { APP_NAME } from '../brand';
import type { Bilingual, Language } from '../language';
import { colorName } from '../listing/colors';
import { formatListingPrice, soldBy, tierFor } from '../listing/pricing';
import type { Kind, SellingUnit } from '../listing/terms';
import { type TradeTerms, listingText } from '../listing/tradeTerms';
import type { QuickQuestion } from './quickQuestions';
import { type QuoteTerms, formatDays, formatQuotePrice } from './quotes';

/** Whoever answers an offer is buying, and whoever answers a request is selling. */
export const QUESTION_TEXTS: Record<Kind, Record<QuickQuestion, Bilingual>> = {
    offer: {
        available: { es: '¿Sigue disponible?', en: 'Is it still available?' },
        wholesale: { es: '¿Qué precio me das por mayoreo?', en: 'What is your wholesale price?' },
        shipping: { es: '¿Haces envíos?', en: 'Do you ship?' },
        samples: { es: '¿Me puedes mandar muestras?', en: 'Can you send samples?' },
        trial: { es: '¿Puedo probarla?', en: 'Can I try it?' },
        video: { es: '¿Me mandas un video donde se vea trabajando?', en: 'Can you send a video of it running?' },
        warranty: { es: '¿Qué garantía tiene?', en: 'What warranty does it have?' },
        invoice: { es: '¿Das factura?', en: 'Do you give an invoice?' },
        fit: { es: '¿Me ayudas a ver si le queda a mi máquina?', en: 'Can you help me check that it fits my machine?' },
        capacity: { es: '¿Tienes cupo para un pedido?', en: 'Can you take an order now?' },
        leadTime: { es: '¿En cuánto tiempo entregas?', en: 'How soon can you deliver?' },
        minimum: { es: '¿Cuál es tu pedido mínimo?', en: 'What is your minimum order?' },
        pastWork: { es: '¿Me mandas fotos de tus trabajos?', en: 'Can you send photos of your work?' },
    },
    request: {
        available: { es: '¿Todavía lo buscas?', en: 'Are you still looking for it?' },
        wholesale: { es: 'Te puedo dar precio de mayoreo.', en: 'I can give you a wholesale price.' },
        shipping: { es: 'Te lo puedo enviar. ¿A dónde sería?', en: 'I can ship it. Where to?' },
        samples: { es: '¿Quieres que te mande muestras?', en: 'Would you like samples?' },
        trial: { es: 'Tengo una y puedes venir a probarla.', en: 'I have one, and you can come and try it.' },
        video: { es: 'Tengo una. ¿Te mando un video?', en: 'I have one. Shall I send a video?' },
        warranty: { es: 'Te la puedo ofrecer con garantía.', en: 'I can offer it with a warranty.' },
        invoice: { es: 'Te la puedo ofrecer con factura.', en: 'I can offer it with an invoice.' },
        fit: { es: '¿Para qué máquina es?', en: 'Which machine is it for?' },
        capacity: { es: 'Tengo cupo para tu pedido.', en: 'I can take your order.' },
        leadTime: { es: '¿Para cuándo lo necesitas?', en: 'When do you need it?' },
        minimum: { es: '¿Qué cantidad necesitas?', en: 'How much do you need?' },
        pastWork: { es: '¿Te mando fotos de mis trabajos?', en: 'Shall I send photos of my work?' },
    },
};

const OPENINGS: Record<Kind, Bilingual> = {
    offer: { es: `Vi tu anuncio en ${APP_NAME}:`, en: `I saw your listing on ${APP_NAME}:` },
    request: { es: `Vi en ${APP_NAME} que buscas:`, en: `I saw on ${APP_NAME} that you are looking for:` },
};
const CLOSINGS: Record<Kind, Bilingual> = {
    offer: { es: 'Me interesa.', en: 'I am interested.' },
    request: { es: 'Te lo puedo ofrecer.', en: 'I can supply it.' },
};
const LABELS = {
    color: { es: 'Color', en: 'Color' },
    quantity: { es: 'Cantidad', en: 'Quantity' },
    quote: { es: 'Mi cotización', en: 'My quote' },
    days: { es: 'Entrega', en: 'Delivery' },
    offer: { es: 'Te ofrezco', en: 'I can offer' },
} satisfies Record<string, Bilingual>;

const greeting = (sender: string, language: Language) =>
    `${language === 'es' ? 'Hola, te escribo de' : 'Hello, this is'} ${sender.replace(/\.$/, '')}.`;

const lines = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join('\n');

type NamedListing = TradeTerms & { kind: Kind; title: string };

interface Envelope {
    /** The sender's business. */
    sender: string;
    /** The recipient's. */
    language: Language;
}

interface Inquiry extends Envelope {
    link: string;
    question?: QuickQuestion;
    color?: string;
    quantity?: number;
    quote?: QuoteTerms & { unit: SellingUnit; offer?: { title: string; link: string } };
}

function quantityLine(listing: NamedListing, quantity: number, language: Language): string {
    const tier = tierFor(listing, quantity);
    const tierPrice = tier ? ` (${formatListingPrice({ ...listing, price: tier.price }, language)})` : '';
    return `${LABELS.quantity[language]}: ${formatQuantity(quantity, soldBy(listing), language)}${tierPrice}`;
}

const quoteLines = ({ offer, unit, ...quote }: NonNullable<Inquiry['quote']>, language: Language) =>
    lines(
        offer && `${LABELS.offer[language]}: ${offer.title}`,
        offer?.link,
        `${LABELS.quote[language]}: ${formatQuotePrice(quote, unit, language)}`,
        quote.days !== undefined && `${LABELS.days[language]}: ${formatDays(quote.days, language)}`,
        quote.note,
    );

/** The text that a WhatsApp chat about a listing opens with. */
export function contactMessage(listing: NamedListing, inquiry: Inquiry): string {
    const { sender, language, link, question, color, quantity, quote } = inquiry;
    const { kind } = listing;
    // The chosen color replaces the list of all colors.
    const named = color ? { ...listing, attributes: { ...listing.attributes, color } } : listing;
    return lines(
        `${greeting(sender, language)} ${OPENINGS[kind][language]}`,
        listingText(named, language),
        color && `${LABELS.color[language]}: ${colorName(color, language)}`,
        quantity !== undefined && quantityLine(listing, quantity, language),
        quote && quoteLines(quote, language),
        question ? QUESTION_TEXTS[kind][question][language] : !quote && CLOSINGS[kind][language],
        link,
    );
}

const REPLIES: Record<Kind, Bilingual> = {
    offer: { es: `Me contactaste en ${APP_NAME} por:`, en: `You contacted me on ${APP_NAME} about:` },
    request: { es: `Respondiste en ${APP_NAME} a lo que busco:`, en: `You answered my request on ${APP_NAME}:` },
};

/** The text with which a poster writes back to a member who made contact. */
export const replyMessage = (
    { kind, title }: Pick<NamedListing, 'kind' | 'title'>,
    { sender, language, link }: Envelope & { link?: string },
) => lines(`${greeting(sender, language)} ${REPLIES[kind][language]}`, title, link);
