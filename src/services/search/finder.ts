import type { KnownWord } from '@mercado-textil/domain';
import { RoaringArenaAllocator, type RoaringBitmap32 as Bitmap } from 'roaring-wasm';
import { type Query, anyOf, not, select } from './index/query';
import type { SearchIndex } from './index/searchIndex';
import { SPELLING, facetTerm, sellerTerm } from './index/terms';
import type { ListedWords } from './reading/searchText';
import type { MarketView } from './sync/market.service';

const MOST_COMPLETIONS = 20;

/** Answers every question about the listings that one viewer can see. */
export class Finder implements ListedWords {
    readonly index: SearchIndex;
    readonly visible: Bitmap;

    constructor({ replica: { index }, blockedSellers }: MarketView) {
        this.index = index;
        this.visible = select(index, not(anyOf(blockedSellers.map(sellerTerm))), index.browsable);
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

    readonly #isSeen = ({ spelling }: KnownWord) => this.isListed(facetTerm(SPELLING, spelling));
}

/** Runs a search. Its bitmaps live in WebAssembly's memory and are freed on return, so `work` must not await. */
export const withFinder = <Result>(view: MarketView, work: (finder: Finder) => Result): Result =>
    new RoaringArenaAllocator().with(() => work(new Finder(view)));
