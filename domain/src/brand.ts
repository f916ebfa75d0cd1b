export const APP_NAME = 'Mercado Textil';
export const APP_ID = 'mx.mercadotextil.app';
export const APP_SCHEME = 'mercadotextil';

/** The web app keeps its screens here, since the API has the root. */
export const WEB_APP_PATH = '/app';
export const publicListingPath = (listingId: string) => `/anuncio/${listingId}`;
export const publicBusinessPath = (userId: string) => `/negocio/${userId}`;
export const MARKET_PATH = '/mercado';
/** A sitemap may list only addresses at or below its own folder, so all of them stand at the root. */
export const sitemapPath = (name?: string) => (name ? `/sitemap-${name}.xml` : '/sitemap.xml');
