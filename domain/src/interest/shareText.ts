import { formatQuantity } from '../amounts';
import type { Bilingual, Language } from '../language';
import { soldBy } from '../listing/pricing';
import type { Kind } from '../listing/terms';
import { type TradeTerms, listingText } from '../listing/tradeTerms';
import { type StateCode, formatPlace } from '../states';
import { foldText } from '../text';

interface SharedListing extends TradeTerms {
    kind: Kind;
    title: string;
    quantityLeft: number | null;
    municipality: string;
    state: StateCode;
}

const WANTED: Bilingual = { es: 'Se busca', en: 'Wanted' };
const SAYS_WANTED = /^(se )?(busc|compr|necesit|solicit|requier)(o|an?|en?|amos)\b|^(wanted|looking)\b/;
const QUANTITY_LABELS: Record<Kind, Bilingual> = {
    offer: { es: 'Disponible', en: 'In stock' },
    request: { es: 'Cantidad', en: 'Quantity' },
};

/** A request's title, such that it cannot be read as an offer: "Se busca: Popelina", but "Busco popelina". */
export const headline = ({ kind, title }: Pick<SharedListing, 'kind' | 'title'>, language: Language) =>
    kind === 'request' && !SAYS_WANTED.test(foldText(title)) ? `${WANTED[language]}: ${title}` : title;

/** A listing as it is posted to a WhatsApp group. */
export function listingShareText(listing: SharedListing, link: string, language: Language): string {
    const { kind, quantityLeft, municipality, state } = listing;
    const quantity = quantityLeft ? formatQuantity(quantityLeft, soldBy(listing), language) : undefined;
    return [
        listingText({ ...listing, title: headline(listing, language) }, language),
        ...(quantity ? [`${QUANTITY_LABELS[kind][language]}: ${quantity}`] : []),
        formatPlace({ municipality, state }),
        link,
    ].join('\n');
}
