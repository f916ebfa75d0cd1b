import { type Language, type ListingCard, formatAskedPrice, headline, publicListingPath } from '@mercado-textil/domain';
import { type Markup, html } from './html';

function row(card: ListingCard, language: Language): Markup {
    const picture = card.thumbnail ? html`<img src="${card.thumbnail}" alt="" loading="lazy" />` : html`<i></i>`;
    return html`<li>
        <a href="${publicListingPath(card.id)}">
            ${picture}
            <span><b>${headline(card, language)}</b> <em>${formatAskedPrice(card, language)}</em></span>
        </a>
    </li>`;
}

/** Links to the public pages of some listings. */
export const listingRows = (cards: ListingCard[], language: Language): Markup =>
    html`<ul class="listings">
        ${cards.map((card) => row(card, language))}
    </ul>`;
