import {
    APP_SCHEME,
    type Bilingual,
    CONDITION_NAMES,
    type Language,
    type Listing,
    WEB_APP_PATH,
    findSubcategory,
    formatAskedPrice,
    formatPlace,
    formatQuantity,
    headline,
    previewOf,
    publicBusinessPath,
    publicListingPath,
    soldBy,
    tradeTermLines,
} from '@mercado-textil/domain';
import type { Context } from '../context';
import { html } from './html';
import { layout } from './layout';
import { joined, previewTags } from './previewTags';
import { productData } from './productData';
import { breadcrumbs } from './sectionLinks';
import { riskWarning, standingMark } from './trustMarks';

const TEXTS = {
    sold: { es: 'Vendido', en: 'Sold' },
    found: { es: 'Ya lo consiguió', en: 'Already found' },
    wanted: { es: 'Se busca', en: 'Wanted' },
    contact: { es: 'Ver anuncio y contactar', en: 'See listing and contact' },
    similar: { es: 'Ver anuncios parecidos', en: 'See similar listings' },
    openApp: { es: 'Ya tengo la app: abrir ahí', en: 'I have the app: open it there' },
} satisfies Record<string, Bilingual>;

/** What a shared link opens, and what WhatsApp builds its preview from. */
export function listingPage({ publicUrl }: Context, listing: Listing, language: Language): string {
    const { title, category, condition, quantityLeft, poster } = listing;
    const path = publicListingPath(listing.id);
    const sold = listing.status === 'sold';
    const isRequest = listing.kind === 'request';
    const tag = sold ? TEXTS[isRequest ? 'found' : 'sold'][language] : isRequest && TEXTS.wanted[language];
    const price = formatAskedPrice(listing, language);
    const terms = tradeTermLines(listing, language);
    const facts = joined(
        condition !== 'na' && CONDITION_NAMES[condition][language],
        !sold && quantityLeft !== null && formatQuantity(quantityLeft, soldBy(listing), language),
        formatPlace(listing),
    );
    const summary = joined(tag, price, facts, ...terms);
    const mark = standingMark(poster, language);
    const [photo] = listing.photos;
    const subcategory = findSubcategory(category, listing.subcategory);

    return layout({
        language,
        title,
        head: previewTags({
            url: publicUrl + path,
            title: headline(listing, language),
            description: summary,
            image: photo,
        }),
        // The card-size copy shows behind the photo while that loads.
        body: html`<article>
                ${photo && html`<img src="${previewOf(photo)}" alt="" style="background-image: url(${listing.thumbnail})" />`}
                <div>
                    ${tag && html`<p class="tag">${tag}</p>`}
                    <h1>${title}</h1>
                    <p class="price">${price}</p>
                    <p>${facts}</p>
                    ${terms.map((term) => html`<p>${term}</p>`)}
                    ${listing.description && html`<p>${listing.description}</p>`}
                    <p class="poster"><a href="${publicBusinessPath(poster.id)}">${poster.businessName}</a></p>
                    ${mark && html`<p>${mark}</p>`}
                </div>
            </article>
            ${breadcrumbs([{ category }, ...(subcategory ? [{ category, subcategory }] : [])], language)}
            ${productData(listing, publicUrl + path, language)}
            <nav>
                ${riskWarning(listing.warnings, language)}
                <a href="${WEB_APP_PATH}${path}">${TEXTS[sold ? 'similar' : 'contact'][language]}</a>
                <a href="${APP_SCHEME}:/${WEB_APP_PATH}${path}">${TEXTS.openApp[language]}</a>
            </nav>`,
    });
}
