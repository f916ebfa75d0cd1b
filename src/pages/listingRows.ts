import {
    type Bilingual,
    type Language,
    type ListingCard,
    formatAskedPrice,
    formatNumber,
    headline,
    publicListingPath,
    stateName,
} from '@mercado-textil/domain';
import { type Markup, html } from './html';

const COUNTS = {
    none: { es: 'Sin anuncios por ahora', en: 'No listings for now' },
    one: { es: 'anuncio', en: 'listing' },
    many: { es: 'anuncios', en: 'listings' },
} satisfies Record<string, Bilingual>;

export const listingCount = (total: number, language: Language) =>
    total === 0 ? COUNTS.none[language] : `${formatNumber(total)} ${COUNTS[total === 1 ? 'one' : 'many'][language]}`;

function row(card: ListingCard, language: Language): Markup {
    const picture = card.thumbnail && html`<img src="${card.thumbnail}" alt="" loading="lazy" />`;
    return html`<li>
        <a href="${publicListingPath(card.id)}">
            ${picture}
            <span
                ><b>${headline(card, language)}</b> <em>${formatAskedPrice(card, language)}</em>
                <small>${card.municipality}, ${stateName(card.state)}</small></span
            >
        </a>
    </li>`;
}

/** Links to the public pages of some listings. */
export const listingRows = (cards: ListingCard[], language: Language): Markup =>
    html`<ul class="listings">
        ${cards.map((card) => row(card, language))}
    </ul>`;
