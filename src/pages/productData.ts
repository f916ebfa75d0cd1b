import { type Language, type Listing, previewOf, soldBy, unitName } from '@mercado-textil/domain';
import { type Markup, html } from './html';

const SCHEMA = 'https://schema.org/';
const CONDITIONS = { new: 'NewCondition', used: 'UsedCondition', na: undefined };

const texts = (properties: Record<string, string | number | boolean | null | undefined>) =>
    Object.entries(properties).map(
        ([name, value]) => `${value ?? ''}` && html`<meta itemprop="${name}" content="${`${value}`}" />`,
    );

const addresses = (properties: Record<string, string | undefined>) =>
    Object.entries(properties).map(([name, url]) => url && html`<link itemprop="${name}" href="${url}" />`);

const item = (property: string, type: string, content: Markup) =>
    html`<div itemprop="${property}" itemscope itemtype="${SCHEMA}${type}">${content}</div>`;

function offer(listing: Listing, url: string, language: Language): Markup {
    const price = { price: listing.price, priceCurrency: 'MXN' };
    const terms = texts({
        ...price,
        unitText: unitName(soldBy(listing), language),
        // A seller who does not say "más IVA" has not said that it is included.
        valueAddedTaxIncluded: listing.plusVat ? false : undefined,
    });
    const condition = CONDITIONS[listing.condition];
    const links = addresses({
        url,
        availability: SCHEMA + (listing.status === 'sold' ? 'SoldOut' : 'InStock'),
        itemCondition: condition && SCHEMA + condition,
    });
    const seller = item('seller', 'Organization', html`${texts({ name: listing.poster.businessName })}`);
    const specification = item('priceSpecification', 'UnitPriceSpecification', html`${terms}`);
    return item('offers', 'Offer', html`${texts(price)}${links}${specification}${seller}`);
}

/**
 * A listing as schema.org microdata, which is escaped like any other text of the page. Search engines reject a product
 * without a price, and a request is not for sale, so neither gets any.
 */
export function productData(listing: Listing, url: string, language: Language): Markup | false {
    if (listing.kind === 'request' || listing.price === null) return false;
    const { title, description, sku, attributes, photos } = listing;
    return html`<div hidden itemscope itemtype="${SCHEMA}Product">
        ${texts({ name: title, description, sku, mpn: attributes.partNumber, color: attributes.color })}
        ${addresses({ image: photos[0] && previewOf(photos[0]) })}
        ${!!attributes.brand && item('brand', 'Brand', html`${texts({ name: attributes.brand })}`)}
        ${offer(listing, url, language)}
    </div>`;
}
