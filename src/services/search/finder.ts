import type { KnownWord } from '@mercado-textil/domain';
import { RoaringArenaAllocator, type RoaringBitmap32 as Bitmap } from 'roaring-wasm';
import { type Query, anyOf, not, select } from './index/query';
import type { SearchIndex } from './index/searchIndex';
import { SPELLING, facetTerm, sellerTerm } from './index/terms';
import type { ListedWords } from './reading/types';
import type { MarketView } from './sync/market.service';

const MOST_COMPLETIONS = 20;

/** Answers every question about the listings that one viewer can see. */
export class Finder implements ListedWords {
    readonly index: SearchIndex;
    readonly visible: Bitmap;

    constructor(private readonly view: MarketView) {
        this.index = view.replica.index;
        this.visible = this.#unblocked(this.index.browsable);
    }

    /** Cards leave out those of these that are gone by now. */
    visibleBefore(xid: number): Bitmap {
        return this.#unblocked(this.view.replica.browsableBefore(xid));
    }

    select(query: Query, docs = this.visible): Bitmap {
        return select(this.index, query, docs);
    }

    count(term: string, docs = this.visible): number {
        return this.index.postings.count(term, docs);
    }

    isListed(term: string): boolean {
        return this.index.postings.isInAny(term, this.visible);
    }

    hasWord(key: string): boolean {
        return this.index.spellings.withKey(key).some(this.#isSeen);
    }

    wordsStartingWith(start: string): KnownWord[] {
        const words: KnownWord[] = [];
        for (const word of this.index.spellings.startingWith(start)) {
            if (this.#isSeen(word) && words.push(word) === MOST_COMPLETIONS) break;
        }
        return words;
    }

    wordsSounding(sounds: string[]): KnownWord[] {
        return sounds.flatMap(this.index.spellings.withSound).filter(this.#isSeen);
    }

    #unblocked(docs: Bitmap): Bitmap {
        const { blockedSellers } = this.view;
        return blockedSellers.length > 0 ? this.select(not(anyOf(blockedSellers.map(sellerTerm))), docs) : docs;
    }

    readonly #isSeen = ({ spelling }: KnownWord) => this.isListed(facetTerm(SPELLING, spelling));
}

/** Runs a search. Its bitmaps live in WebAssembly's memory and are freed on return, so `work` must not await. */
export const withFinder = <Result>(view: MarketView, work: (finder: Finder) => Result): Result =>
    new RoaringArenaAllocator().with(() => work(new Finder(view)));
