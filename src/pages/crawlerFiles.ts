import { WEB_APP_PATH, api, sitemapPath } from '@mercado-textil/domain';
import type { Context } from '../context';
import type { SitemapEntry } from '../services/directory/sitemap.service';
import { type Markup, html } from './html';

/** The app's screens repeat the public pages, and a search has endless addresses. */
const NOT_CRAWLED = [`${WEB_APP_PATH}/`, api.browse.path, '/search/'];

export const robotsText = ({ publicUrl }: Context) =>
    [
        'User-agent: *',
        ...NOT_CRAWLED.map((path) => `Disallow: ${path}`),
        '',
        `Sitemap: ${publicUrl}${sitemapPath()}`,
        '',
    ].join('\n');

const xmlFile = (root: string, entries: Markup[]) =>
    `<?xml version="1.0" encoding="UTF-8"?>\n<${root} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">\n` +
    `${entries.map((entry) => entry.html).join('\n')}\n</${root}>\n`;

export const sitemapIndexXml = ({ publicUrl }: Context, paths: string[]) =>
    xmlFile(
        'sitemapindex',
        paths.map((path) => html`<sitemap><loc>${publicUrl + path}</loc></sitemap>`),
    );

function urlEntry(url: string, updatedAt?: Date): Markup {
    const lastmod = updatedAt && html`<lastmod>${updatedAt.toISOString()}</lastmod>`;
    return html`<url><loc>${url}</loc>${lastmod}</url>`;
}

export const sitemapXml = ({ publicUrl }: Context, entries: SitemapEntry[]) =>
    xmlFile(
        'urlset',
        entries.map(({ path, updatedAt }) => urlEntry(publicUrl + path, updatedAt)),
    );
