import {
    APP_NAME,
    APP_SCHEME,
    type Bilingual,
    CONDITION_NAMES,
    FAILURES,
    type Language,
    type Listing,
    WEB_APP_PATH,
    formatListingPrice,
    formatQuantity,
    previewOf,
    publicListingPath,
    soldBy,
    stateName,
    tradeTermLines,
} from '@mercado-textil/domain';
import type { Context } from '../context';
import { html } from './html';
import { layout } from './layout';

const TEXTS = {
    sold: { es: 'Vendido', en: 'Sold' },
    wanted: { es: 'Se busca', en: 'Wanted' },
    verified: { es: 'Negocio verificado', en: 'Verified business' },
    contact: { es: 'Ver anuncio y contactar', en: 'See listing and contact' },
    similar: { es: 'Ver anuncios parecidos', en: 'See similar listings' },
    openApp: { es: 'Ya tengo la app: abrir ahí', en: 'I have the app: open it there' },
    missingHint: {
        es: 'Quizá se pausó o se retiró. Hay más telas, máquinas, avíos y maquila esperándote.',
        en: 'It may have been paused or removed. There are more fabrics, machines, trims and services to see.',
    },
    browse: { es: 'Ver otros anuncios', en: 'See other listings' },
} satisfies Record<string, Bilingual>;

const joined = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

/** What a shared link opens, and what WhatsApp builds its preview from. */
export function listingPage({ publicUrl }: Context, listing: Listing, language: Language): string {
    const { title, condition, quantityLeft, poster } = listing;
    const path = publicListingPath(listing.id);
    const sold = listing.status === 'sold';
    const tag = sold ? TEXTS.sold[language] : listing.kind === 'request' && TEXTS.wanted[language];
    const price = formatListingPrice(listing, language);
    const terms = tradeTermLines(listing, language);
    const facts = joined(
        condition !== 'na' && CONDITION_NAMES[condition][language],
        !sold && quantityLeft !== null && formatQuantity(quantityLeft, soldBy(listing), language),
        `${listing.municipality}, ${stateName(listing.state)}`,
    );
    const summary = joined(tag, price, facts, ...terms);
    const [photo] = listing.photos;
    const openGraph = { type: 'website', site_name: APP_NAME, url: publicUrl + path, title, description: summary };

    return layout({
        language,
        title,
        head: html`<meta name="description" content="${summary}" />
            ${Object.entries({ ...openGraph, image: photo }).map(
                ([name, content]) => content && html`<meta property="og:${name}" content="${content}" />`,
            )}
            <link rel="canonical" href="${openGraph.url}" />`,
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
                    <p class="poster">
                        <b>${poster.businessName}</b>${poster.verified && ` · ✓ ${TEXTS.verified[language]}`}
                    </p>
                </div>
            </article>
            <nav>
                <a href="${WEB_APP_PATH}${path}">${TEXTS[sold ? 'similar' : 'contact'][language]}</a>
                <a href="${APP_SCHEME}:/${WEB_APP_PATH}${path}">${TEXTS.openApp[language]}</a>
            </nav>`,
    });
}

export function missingListingPage(language: Language): string {
    const title = FAILURES.listing_not_found[language];
    return layout({
        language,
        title,
        body: html`<article>
                <div>
                    <h1>${title}</h1>
                    <p>${TEXTS.missingHint[language]}</p>
                </div>
            </article>
            <nav><a href="/">${TEXTS.browse[language]}</a></nav>`,
    });
}
