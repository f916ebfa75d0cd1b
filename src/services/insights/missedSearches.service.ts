import {
    HIDDEN_PHONE,
    type Kind,
    type MissedSearch,
    SYNONYM_TEXT_MAX,
    countCharacters,
    hidePhones,
    marketDay,
} from '@mercado-textil/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { chunksOf, mapPaced } from '../pacing';
import { meetsAll } from '../search/criteria';
import { withFinder } from '../search/finder';
import { allOf, anyOf } from '../search/index/query';
import { ZONES, facetTerm } from '../search/index/terms';
import { hasWords, readSearchText } from '../search/reading/searchText';
import { takeFilters } from '../search/reading/statedFilters';
import { phraseKey } from '../search/reading/synonyms';
import { type MarketView, viewMarket } from '../search/sync/market.service';
import { perDatabase } from '../sharedReads';
import { firstDayOf } from '../statistics/period';
import { type Miss, MissQueue } from './missQueue';

const COUNT_EVERY_MS = 30_000;
const KEPT_DAYS = 30;
export const MOST_KEPT = 5000;
export const MOST_A_DAY_EACH = 20;
const MOST_REMEMBERED = 50_000;
const SHORTEST_WORDS = 3;
const SHOWN = 50;

const tallies = perDatabase(() => ({
    queue: new MissQueue(),
    /** Each searcher and text that this process has counted. */
    counted: new LRUCache<string, true>({ max: MOST_REMEMBERED, ttl: KEPT_DAYS * millisecondsInDay }),
    countedToday: new LRUCache<string, number>({ max: MOST_REMEMBERED, ttl: millisecondsInDay, noUpdateTTL: true }),
}));

export const noteSearch = ({ db }: Context, search: Omit<Miss, 'at'>, hasResults: boolean) =>
    tallies(db).queue.note({ ...search, at: Date.now() }, hasResults);

/** What was asked for, without its price or place, and with phones and e-mail addresses masked. */
const publicWords = (q: string) => takeFilters(hidePhones(q.replace(/\S+@\S+/g, HIDDEN_PHONE))).rest.toLowerCase();

/** Whether the words find nothing by themselves, and not because of a filter or a block. */
const findsNothing = (view: MarketView, { kind, words }: { kind: Kind; words: string }) =>
    withFinder(view, (finder) => {
        const text = readSearchText(words, finder);
        const anySide = anyOf(text.sides.map(({ needs }) => meetsAll(needs, ZONES)));
        return hasWords(text) && finder.select(allOf([anySide, facetTerm('kind', kind)])).isEmpty;
    });

/** Drops the texts that nobody has searched for lately, and the rarest of those that pass the limit. */
async function trimMisses({ db }: Context): Promise<void> {
    await db.deleteFrom('searchMisses').where('lastDay', '<', firstDayOf(KEPT_DAYS)).execute();
    await sql`
        delete from search_misses where (kind, key) in (
            select kind, key from search_misses order by searchers desc, last_day desc offset ${MOST_KEPT})`.execute(
        db,
    );
}

/** Adds the searches that were finished by `now` to the counts. A searcher counts once for a text, and for few texts a day. */
async function countMisses(context: Context, now: number): Promise<void> {
    const { queue, counted, countedToday } = tallies(context.db);
    const misses = queue.takeFinished(now);
    if (misses.length === 0) return;
    const view = await viewMarket(context, null);
    const lastDay = marketDay(new Date());
    const rows = new Map<string, MissedSearch & { key: string }>();

    await mapPaced(misses, ({ searcher, kind, q }) => {
        const today = countedToday.get(searcher) ?? 0;
        const words = publicWords(q);
        const key = phraseKey(words);
        const text = `${kind} ${key}`;
        if (today >= MOST_A_DAY_EACH || counted.has(`${searcher} ${text}`)) return;
        if (key.length < SHORTEST_WORDS || countCharacters(words) > SYNONYM_TEXT_MAX) return;
        if (!findsNothing(view, { kind, words })) return;
        counted.set(`${searcher} ${text}`, true);
        countedToday.set(searcher, today + 1);
        const row = rows.get(text) ?? { kind, key, words, lastDay, searchers: 0 };
        rows.set(text, { ...row, searchers: row.searchers + 1 });
    });
    // In one order, so that two servers cannot deadlock.
    const sorted = [...rows].sort(([one], [other]) => (one < other ? -1 : 1)).map(([, row]) => row);
    for (const chunk of chunksOf(sorted, 1000)) {
        await context.db
            .insertInto('searchMisses')
            .values(chunk)
            .onConflict((conflict) =>
                conflict
                    .columns(['kind', 'key'])
                    .doUpdateSet({ searchers: sql`search_misses.searchers + excluded.searchers`, lastDay }),
            )
            .execute();
    }
    if (rows.size > 0) await trimMisses(context);
}

/** Counts this process's failed searches in the background until it is stopped. */
export function startCountingMisses(context: Context) {
    let counting = Promise.resolve();
    const count = (now: number) =>
        (counting = counting
            .then(() => countMisses(context, now))
            .catch((err: unknown) => context.log.warn({ err }, 'failed searches not counted')));
    const timer = setInterval(() => count(Date.now()), COUNT_EVERY_MS).unref();
    return {
        stop() {
            clearInterval(timer);
            return count(Infinity);
        },
    };
}

/** The commonest first. One that a new listing or synonym now answers is left out. */
export async function listMissedSearches(context: Context): Promise<MissedSearch[]> {
    await countMisses(context, Infinity);
    const view = await viewMarket(context, null);
    const rows = await context.db
        .selectFrom('searchMisses')
        .select(['kind', 'words', 'searchers', 'lastDay'])
        .where('lastDay', '>=', firstDayOf(KEPT_DAYS))
        .orderBy('searchers', 'desc')
        .orderBy('lastDay', 'desc')
        .orderBy('key')
        .execute();
    const shown: MissedSearch[] = [];
    await mapPaced(rows, (row) => shown.length < SHOWN && findsNothing(view, row) && shown.push(row));
    return shown;
}
