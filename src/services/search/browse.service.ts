import { type Received, type ReplyOf, type Sort, type api, idField } from '@mercado-textil/domain';
import { z } from 'zod';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import { noteSearch } from '../insights/missedSearches.service';
import { type JsonText, listWith } from '../jsonText';
import { decodeCursor, toPage } from '../paging';
import type { Placed } from './cards';
import { pointOf, searchQuery, withOrigin } from './criteria';
import { type FairHit, fairPage } from './fairness';
import { fallbackFor } from './fallback';
import { type Finder, withFinder } from './finder';
import type { Measure } from './index/docs';
import { Order, type Position, type Run, take } from './index/order';
import { sellerTerm } from './index/terms';
import { groupOf, levelsOf, runsOf } from './ranking';
import { hasWords, readSearchText } from './reading/searchText';
import type { MarketView } from './sync/market.service';

type Search = Received<typeof api.browse, 'query'>;
type Results = ReplyOf<typeof api.browse>;

/** A fair page passes over the listings that it holds back, so it sorts more at a time. */
const FAIR_BATCH = 4;

const cursorSchema = z.tuple([
    z.string(),
    z.tuple([z.int().min(0), z.number(), z.int(), idField]),
    z.boolean(),
    z.int(),
]);

interface Cursor {
    position: Position;
    isHeldBack: boolean;
    /** The first transaction that the first page had not seen. */
    asOf: number;
}

function readCursor(cursor: string, sort: Sort): Cursor {
    const [madeFor, position, isHeldBack, asOf] = decodeCursor(cursorSchema, cursor);
    if (madeFor !== sort) throw new Failure('bad_cursor', { field: 'cursor' });
    return { position, isHeldBack, asOf };
}

function orderFor({ index }: Finder, sort: Sort, distance: Measure | undefined): Order {
    if (sort === 'newest') return new Order(index);
    return sort === 'nearest'
        ? new Order(index, distance)
        : new Order(index, index.price, sort === 'price_asc' ? 1 : -1);
}

function findHits(finder: Finder, order: Order, runs: Iterable<Run>, { limit, perSeller }: Search, after?: Cursor) {
    const wanted = limit + 1;
    if (!perSeller)
        return take(order.hits(runs, wanted, after?.position), wanted).map(({ run, doc }) => ({ run, doc, nth: 0 }));
    return fairPage(finder.index, order, order.hits(runs, FAIR_BATCH * wanted), { perSeller, limit: wanted, after });
}

function findPage(finder: Finder, search: Search, nextXid: number) {
    const { index } = finder;
    const text = readSearchText(search.q, finder);
    const { understood, parts } = text;
    const sort = search.sort ?? (understood.near ? 'nearest' : 'newest');
    const after = search.cursor ? readCursor(search.cursor, sort) : undefined;
    const origin = pointOf(understood.near ?? search.near);
    const distance = origin && index.distanceFrom(origin);

    const { perSeller = Infinity } = search;
    const asOf = after?.asOf ?? nextXid;
    // A listing that came or went between pages would change which of its seller's lead, and so repeat or skip one.
    const scope = after && search.perSeller ? finder.visibleBefore(asOf) : finder.visible;
    const matches = finder.select(searchQuery(index, search, text), scope);
    const levels = matches.isEmpty ? [] : levelsOf(text, sort === 'newest');
    const order = orderFor(finder, sort, distance);
    const hits = findHits(finder, order, runsOf(finder, matches, levels), search, after);
    const page = toPage(hits, search.limit, (hit) => [sort, order.positionOf(hit), hit.nth > perSeller, asOf]);

    function place({ run, doc, nth }: FairHit): Placed {
        const group = hasWords(text) ? groupOf(run, levels) : undefined;
        const km = distance?.(doc);
        const added = {
            group,
            mentionOnly: group === 'mentions' || undefined,
            distanceKm: Number.isNaN(km) ? undefined : km,
            moreFromSeller:
                (nth === perSeller && finder.count(sellerTerm(index.ownerOf(doc)), matches) - perSeller) || undefined,
            heldBack: nth > perSeller || undefined,
        };
        return { doc, added };
    }
    return {
        items: page.items.map(place),
        nextCursor: page.nextCursor,
        correctedQuery: text.corrected,
        ...(parts.length > 0 && { understood, understoodParts: parts }),
        fallback: matches.isEmpty && !after ? fallbackFor(finder, search, text) : undefined,
    };
}

/** `searcher` tells one member or guest from another, so that each counts once among the searches that find nothing. */
export async function browse(
    context: Context,
    view: MarketView,
    search: Search,
    searcher: string,
): Promise<JsonText<Results>> {
    const located = await withOrigin(context, view.memberId, search);
    const { items, ...rest } = withFinder(view, (finder) => findPage(finder, located, view.replica.nextXid));
    const { kind, q, cursor, ownerId } = search;
    if (q && !cursor && !ownerId) noteSearch(context, { searcher, kind, q }, items.length > 0);
    return listWith<Results>(await view.replica.cards.toJson(context, items), rest);
}
