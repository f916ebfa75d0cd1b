import type { Kind, ListingCard } from '@mercado-textil/domain';
import type { Context } from '../../context';
import { facetsQuery } from '../search/criteria';
import { fairPage } from '../search/fairness';
import { type Finder, withFinder } from '../search/finder';
import type { Docs } from '../search/index/docs';
import { Order } from '../search/index/order';
import { facetTerm, filedTerm } from '../search/index/terms';
import { viewMarket } from '../search/sync/market.service';
import { type Section, childrenOf, inEachState } from './sections';

const SHOWN: Record<Kind, number> = { offer: 24, request: 6 };
/** One seller's catalogue must not fill a page that others could share. */
const LEADING_PER_SELLER = 3;

export interface SectionLink {
    section: Section;
    total: number;
}

/** What a section's public page shows. Its links go only to sections that have listings. */
export interface SectionContents extends SectionLink {
    offers: ListingCard[];
    requests: ListingCard[];
    children: SectionLink[];
    states: SectionLink[];
}

export const docsIn = (finder: Finder, { category, subcategory, state }: Section): Docs =>
    finder.select(facetsQuery({ category, subcategory: subcategory?.slug, states: state && [state] }));

/** `docs` are the section's listings. */
export const statesWithListings = (finder: Finder, section: Section, docs: Docs): SectionLink[] =>
    inEachState(section)
        .map((inState) => ({ section: inState, total: finder.count(facetTerm('state', inState.state), docs) }))
        .filter(({ total }) => total > 0);

function childrenWithListings(finder: Finder, section: Section, docs: Docs): SectionLink[] {
    const termOf = ({ category, subcategory }: Section) =>
        subcategory ? filedTerm(subcategory) : facetTerm('category', category);
    return childrenOf(section)
        .map((child) => ({ section: child, total: finder.count(termOf(child), docs) }))
        .filter(({ section: child, total }) => total > 0 || !child.subcategory);
}

function newest(finder: Finder, docs: Docs, kind: Kind) {
    const order = new Order(finder.index);
    const hits = order.hits([{ number: 0, docs: finder.select(facetTerm('kind', kind), docs) }], SHOWN[kind]);
    return fairPage(finder.index, order, hits, { perSeller: LEADING_PER_SELLER, limit: SHOWN[kind] });
}

/** A section as a guest sees it. */
export async function getSection(context: Context, section: Section): Promise<SectionContents> {
    const view = await viewMarket(context, null);
    const { hits, ...counts } = withFinder(view, (finder) => {
        const docs = docsIn(finder, section);
        return {
            total: docs.size,
            children: childrenWithListings(finder, section, docs),
            states: statesWithListings(finder, section, docs),
            hits: [...newest(finder, docs, 'offer'), ...newest(finder, docs, 'request')],
        };
    });
    const cards = (await view.replica.cards.toJson(context, hits)).parse();
    return {
        ...counts,
        section,
        offers: cards.filter(({ kind }) => kind === 'offer'),
        requests: cards.filter(({ kind }) => kind === 'request'),
    };
}
