import type { SearchResult } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { type CardRow, selectCards, toCard } from '../listings/presentation';
import { isBrowsable } from '../listings/visibility';
import { statement } from '../statement';
import type { SearchIndex } from './index/searchIndex';

/** About 35 MB. */
const MOST_CARDS = 50_000;

/** A listing on a page, with the fields that the search adds to its card. */
export interface Placed {
    doc: number;
    added?: Partial<SearchResult>;
}

const readCards = statement<{ ids: string[] }, CardRow & { businessName: string }>((value, db) => {
    const card = selectCards(db)
        .select('users.businessName')
        .where(sql<boolean>`listings.id = wanted`)
        .where(isBrowsable(null))
        .modifyEnd(sql`offset 0`);
    return sql`select card.* from unnest(${value('ids', 'uuid[]')}) wanted, lateral ${card} card`;
});

/** The cards that searches have shown, as JSON text, until their listings change. */
export class CardCache {
    readonly #cards = new LRUCache<number, string>({ max: MOST_CARDS });
    #revision = 0;

    constructor(private readonly index: SearchIndex) {}

    forget(docs: number[]): void {
        this.#revision++;
        for (const doc of docs) this.#cards.delete(doc);
    }

    /** A JSON array of cards. A listing that was withdrawn since the search is left out. */
    async toJson(context: Context, page: Placed[]): Promise<string> {
        const kept = page.map(({ doc }) => this.#cards.get(doc));
        const missing = page.filter((_, at) => !kept[at]).map(({ doc }) => doc);
        const read = missing.length > 0 ? await this.#read(context, missing) : undefined;
        const cards: string[] = [];
        page.forEach(({ doc, added }, at) => {
            const card = kept[at] ?? read?.get(doc);
            const more = added ? JSON.stringify(added) : '{}';
            if (card) cards.push(more === '{}' ? card : `${card.slice(0, -1)},${more.slice(1)}`);
        });
        return `[${cards.join()}]`;
    }

    async #read(context: Context, docs: number[]): Promise<Map<number, string>> {
        const revision = this.#revision;
        const ids = docs.map((doc) => this.index.ids.idOf(doc));
        const cards = new Map<number, string>();
        for (const row of await readCards(context.db, { ids })) {
            const doc = docs[ids.indexOf(row.id)] as number;
            cards.set(doc, JSON.stringify({ ...toCard(context, row), businessName: row.businessName }));
            // A change that was applied meanwhile may be newer than this row.
            if (revision === this.#revision) this.#cards.set(doc, cards.get(doc));
        }
        return cards;
    }
}
