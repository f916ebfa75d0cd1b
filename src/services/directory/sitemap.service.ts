import { publicBusinessPath, publicListingPath, sitemapPath } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import { isBrowsable } from '../listings/visibility';
import { mapPaced } from '../pacing';
import { withFinder } from '../search/finder';
import { sellerTerm } from '../search/index/terms';
import { type MarketView, viewMarket } from '../search/sync/market.service';
import { docsIn, statesWithListings } from './directory.service';
import { NATIONAL_SECTIONS, sectionPath } from './sections';

// Listings and businesses are split among files by the first digits of their ids. Ids are random, so the files come out
// about equal, and each is read without counting through the ones before it.

/** The most that a file holds on average. The protocol allows 50,000. */
const ADDRESSES_PER_FILE = 10_000;
const FILE_NAME = /^(anuncios|negocios)(?:-([\da-f]{1,4}))?$/;
const SECTIONS_FILE = 'secciones';

export interface SitemapEntry {
    path: string;
    updatedAt?: Date;
}

/** The id prefixes that split so many addresses into files. */
export function idPrefixes(count: number): string[] {
    if (count <= ADDRESSES_PER_FILE) return count > 0 ? [''] : [];
    return idPrefixes(count / 16).flatMap((prefix) => [...'0123456789abcdef'].map((digit) => prefix + digit));
}

function fileNames({ replica: { index } }: MarketView): string[] {
    const split = (name: string, count: number) =>
        idPrefixes(count).map((prefix) => (prefix ? `${name}-${prefix}` : name));
    const listings = index.browsable.size();
    return [
        SECTIONS_FILE,
        ...split('anuncios', listings),
        ...split('negocios', Math.min(index.sellers.size, listings)),
    ];
}

async function sectionEntries(view: MarketView): Promise<SitemapEntry[]> {
    const listed = await mapPaced(NATIONAL_SECTIONS, (section) =>
        withFinder(view, (finder) => {
            const docs = docsIn(finder, section);
            if (docs.isEmpty && section.category) return [];
            return [section, ...statesWithListings(finder, section, docs).map((link) => link.section)];
        }),
    );
    return ['/', ...listed.flat().map(sectionPath)].map((path) => ({ path }));
}

async function listingEntries({ db }: Context, prefix: string): Promise<SitemapEntry[]> {
    const rows = await db
        .selectFrom('listings')
        .select(['id', 'updatedAt'])
        .where(sql<boolean>`id between ${prefix.padEnd(32, '0')}::uuid and ${prefix.padEnd(32, 'f')}::uuid`)
        .where(isBrowsable(null))
        .execute();
    return rows.map(({ id, updatedAt }) => ({ path: publicListingPath(id), updatedAt }));
}

const businessEntries = (view: MarketView, prefix: string): SitemapEntry[] =>
    withFinder(view, (finder) =>
        [...finder.index.sellers.keys()]
            .filter((id) => id.startsWith(prefix) && finder.isListed(sellerTerm(id)))
            .map((id) => ({ path: publicBusinessPath(id) })),
    );

export const listSitemaps = async (context: Context) => fileNames(await viewMarket(context, null)).map(sitemapPath);

export async function readSitemap(context: Context, name: string): Promise<SitemapEntry[]> {
    const view = await viewMarket(context, null);
    if (!fileNames(view).includes(name)) throw new Failure('not_found');
    const [, subject, prefix = ''] = FILE_NAME.exec(name) ?? [];
    if (!subject) return sectionEntries(view);
    return subject === 'anuncios' ? listingEntries(context, prefix) : businessEntries(view, prefix);
}
