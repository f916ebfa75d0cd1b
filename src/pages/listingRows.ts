import {
    type Bilingual,
    type Language,
    type ListingCard,
    formatAskedPrice,
    formatPlace,
    formatTally,
    headline,
    publicListingPath,
} from '@mercado-textil/domain';
import { type Markup, html } from './html';

const NO_LISTINGS: Bilingual = { es: 'Sin anuncios por ahora', en: 'No listings for now' };

export const listingCount = (total: number, language: Language) =>
    total === 0 ? NO_LISTINGS[language] : formatTally(total, 'listings', language);

function row(card: ListingCard, language: Language): Markup {
    const picture = card.thumbnail && html`<img src="${card.thumbnail}" alt="" loading="lazy" />`;
    return html`<li>
        <a href="${publicListingPath(card.id)}">
            ${picture}
            <span
                ><b>${headline(card, language)}</b> <em>${formatAskedPrice(card, language)}</em>
                <small>${formatPlace(card)}</small></span
            >
        </a>
    </li>`;
}

/** Links to the public pages of some listings. */
export const listingRows = (cards: ListingCard[], language: Language): Markup =>
    html`<ul class="listings">
        ${cards.map((card) => row(card, language))}
    </ul>`;
