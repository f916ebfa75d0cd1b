import type { SearchResult } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { JsonText, toBinary } from '../jsonText';
import { type CardRow, selectCards, toCard } from '../listings/presentation';
import { isBrowsable } from '../listings/visibility';
import { statement } from '../statement';
import { CardStore } from './cardStore';
import type { SearchIndex } from './index/searchIndex';

const PRELOAD_BATCH = 250;
const ABSENT = -1;

/** A listing on a page, with the fields that the search adds to its card. Their JSON is ASCII. */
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

/** The cards of the index's listings, which are read from the database once, until they change. */
export class CardCache {
    readonly #store = new CardStore();
    /** Each listing's position in the store. While its card is being read, it has that read's mark, below ABSENT. */
    #positions = new Float64Array(0);
    #lastMark = ABSENT;
    #preloadedDownTo = Infinity;

    constructor(private readonly index: SearchIndex) {}

    forget(docs: number[]): void {
        for (const doc of docs) this.#setPosition(doc, ABSENT);
    }

    /** A JSON array of cards. A listing that was withdrawn since the search is left out. */
    async toJson(context: Context, page: Placed[]): Promise<JsonText<SearchResult[]>> {
        const kept = page.map(({ doc }) => this.#kept(doc));
        const missing = page.filter((_, at) => !kept[at]).map(({ doc }) => doc);
        const read = missing.length > 0 ? await this.#read(context, missing) : undefined;
        const cards: string[] = [];
        page.forEach(({ doc, added }, at) => {
            const fields = kept[at] ?? (read?.has(doc) && toBinary(JSON.stringify(read.get(doc)).slice(1, -1)));
            const more = added ? JSON.stringify(added) : '{}';
            if (fields) cards.push(more === '{}' ? `{${fields}}` : `{${fields},${more.slice(1)}`);
        });
        return new JsonText(`[${cards.join()}]`);
    }

    /** Reads ahead the next cards, from the latest listing back, and says whether there is room and need for more. */
    async preloadSome(context: Context): Promise<boolean> {
        const { browsable, ids } = this.index;
        const docs = [];
        let doc = Math.min(this.#preloadedDownTo, ids.size);
        while (doc > 0 && docs.length < PRELOAD_BATCH && !this.#store.isFull) {
            if (browsable.has(--doc) && !this.#kept(doc)) docs.push(doc);
        }
        this.#preloadedDownTo = doc;
        if (docs.length > 0) await this.#read(context, docs);
        return docs.length > 0;
    }

    #kept(doc: number): string | undefined {
        const position = this.#positions[doc] ?? ABSENT;
        return position > ABSENT ? this.#store.get(position) : undefined;
    }

    #setPosition(doc: number, position: number): void {
        if (doc >= this.#positions.length) {
            const positions = new Float64Array(Math.ceil(1.25 * (doc + 1))).fill(ABSENT);
            positions.set(this.#positions);
            this.#positions = positions;
        }
        this.#positions[doc] = position;
    }

    async #read(context: Context, docs: number[]): Promise<Map<number, SearchResult>> {
        const mark = --this.#lastMark;
        for (const doc of docs) this.#setPosition(doc, mark);
        const byId = new Map(docs.map((doc) => [this.index.ids.idOf(doc), doc]));
        const cards = new Map<number, SearchResult>();
        for (const row of await readCards(context.db, { ids: [...byId.keys()] })) {
            const doc = byId.get(row.id) as number;
            const card = { ...toCard(context, row), businessName: row.businessName };
            cards.set(doc, card);
            // A change that was applied meanwhile took the mark away, and may be newer than this row.
            if (this.#positions[doc] === mark) this.#setPosition(doc, this.#store.add(card));
        }
        return cards;
    }
}
