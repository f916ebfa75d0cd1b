import {
    BUSINESS_TYPE_NAMES,
    type Language,
    WEB_APP_PATH,
    formatPlace,
    publicBusinessPath,
} from '@mercado-textil/domain';
import type { Context } from '../context';
import type { Storefront } from '../services/listings/storefront.service';
import { html } from './html';
import { layout } from './layout';
import { LINK_TEXTS } from './linkTexts';
import { listingCount, listingRows } from './listingRows';
import { joined, previewTags } from './previewTags';
import { riskWarning, standingMark } from './trustMarks';

/** A business's shared link: who it is, and its leading listings. */
export function businessPage({ publicUrl }: Context, storefront: Storefront, language: Language): string {
    const { business, listings, total, picture } = storefront;
    const { businessName, businessType, about } = business;
    const path = publicBusinessPath(business.id);
    const count = listingCount(total, language);
    const facts = joined(
        businessType !== 'other' && BUSINESS_TYPE_NAMES[language][businessType],
        formatPlace(business),
    );
    const description = joined(about.replace(/\s+/g, ' '), facts, count);

    return layout({
        language,
        title: businessName,
        head: previewTags({ url: publicUrl + path, title: businessName, description, image: picture }),
        body: html`<article>
                <div>
                    ${business.logoUrl && html`<img class="logo" src="${business.logoUrl}" alt="" />`}
                    <h1>${businessName}</h1>
                    <p>${joined(facts, standingMark(business, language))}</p>
                    ${about && html`<p>${about}</p>`}
                </div>
            </article>
            <h2>${count}</h2>
            ${listingRows(listings, language)}
            <nav>
                ${riskWarning(business.warnings, language)}
                ${
                    total > 0
                        ? html`<a href="${WEB_APP_PATH}${path}">${LINK_TEXTS.open[language]}</a>`
                        : html`<a href="/">${LINK_TEXTS.browse[language]}</a>`
                }
            </nav>`,
    });
}
