import { type Bilingual, type Language, WEB_APP_PATH } from '@mercado-textil/domain';
import type { Context } from '../context';
import type { SectionContents } from '../services/directory/directory.service';
import { type Section, ancestorsOf, sectionPath } from '../services/directory/sections';
import { type Markup, html } from './html';
import { layout } from './layout';
import { LINK_TEXTS } from './linkTexts';
import { listingCount, listingRows } from './listingRows';
import { previewTags } from './previewTags';
import { breadcrumbs, goodsName, placeName, sectionChips, shortName } from './sectionLinks';

const TEXTS = {
    market: {
        es: 'Compra y vende máquinas, telas, avíos y maquila',
        en: 'Buy and sell machines, fabrics, trims and sewing work',
    },
    about: {
        es: 'El mercado de los talleres, fábricas y proveedores textiles de México.',
        en: 'The market of Mexico’s textile workshops, factories and suppliers.',
    },
    direct: {
        es: 'Trato directo por WhatsApp o llamada, sin comisión.',
        en: 'Deal directly by WhatsApp or phone, with no commission.',
    },
    in: { es: 'en', en: 'in' },
    mexico: { es: 'México', en: 'Mexico' },
    offers: { es: 'Lo más nuevo en venta', en: 'Newest for sale' },
    requests: { es: 'Lo que se busca', en: 'What people are looking for' },
    byType: { es: 'Por tipo', en: 'By type' },
    byState: { es: 'Por estado', en: 'By state' },
    post: { es: 'Publicar un anuncio gratis', en: 'Post a listing for free' },
} satisfies Record<string, Bilingual>;

const titleOf = (section: Section, language: Language) =>
    section.category
        ? `${goodsName(section, language)} ${TEXTS.in[language]} ${placeName(section) || TEXTS.mexico[language]}`
        : TEXTS.market[language];

/** The same listings in the app. */
function appPath({ section: { category, subcategory, state }, offers }: SectionContents): string {
    const filters = { kind: offers.length === 0 && 'request', category, subcategory: subcategory?.slug, states: state };
    const query = new URLSearchParams(Object.entries(filters).filter((entry): entry is [string, string] => !!entry[1]));
    return `${WEB_APP_PATH}/inicio${query.size > 0 ? `?${query}` : ''}`;
}

/** The whole market, a category or a subcategory, with its newest listings and the ways to narrow it. */
export function sectionPage({ publicUrl }: Context, contents: SectionContents, language: Language): string {
    const { section, total, offers, requests, children, states } = contents;
    const title = titleOf(section, language);
    const lead = section.category ? `${listingCount(total, language)}.` : TEXTS.about[language];
    const summary = `${lead} ${TEXTS.direct[language]}`;
    const preview = previewTags({
        url: publicUrl + sectionPath(section),
        title,
        description: section.category ? `${title}: ${summary}` : summary,
    });
    const titled = (heading: Bilingual, items: unknown[], content: Markup) =>
        items.length > 0 &&
        html`<h2>${heading[language]}</h2>
            ${content}`;
    const types = sectionChips(children, (child) => shortName(child, language));

    return layout({
        language,
        title,
        wide: true,
        head: html`${preview}${total === 0 && section.category && html`<meta name="robots" content="noindex" />`}`,
        // A category has too many subcategories to put them before its listings.
        body: html`${breadcrumbs(ancestorsOf(section), language)}
            <h1>${title}</h1>
            <p class="summary">${summary}</p>
            ${!section.category && types} ${titled(TEXTS.offers, offers, listingRows(offers, language))}
            ${titled(TEXTS.requests, requests, listingRows(requests, language))}
            ${section.category && titled(TEXTS.byType, children, types)}
            ${titled(TEXTS.byState, states, sectionChips(states, placeName))}
            <nav>
                ${
                    total > 0
                        ? html`<a href="${appPath(contents)}">${LINK_TEXTS.open[language]}</a>`
                        : html`<a href="${WEB_APP_PATH}/publicar">${TEXTS.post[language]}</a>`
                }
            </nav>`,
    });
}
