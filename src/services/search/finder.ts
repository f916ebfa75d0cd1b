import { type KnownWord, soundKey, wordKey } from '@mercado-textil/domain';
import type { TypedFastBitSet as Bitset } from 'typedfastbitset';
import { Docs, withScratch } from './index/docs';
import { type Query, anyOf, not, select } from './index/query';
import type { SearchIndex } from './index/searchIndex';
import { SPELLING, facetTerm, sellerTerm } from './index/terms';
import type { Synonyms } from './reading/synonyms';
import type { ListedWords } from './reading/types';
import type { Replica } from './sync/replica';

const MOST_COMPLETIONS = 20;

/** The market as someone sees it, or a few listings with an index of their own. */
interface Searchable {
    replica: Pick<Replica, 'index' | 'synonyms' | 'browsableBefore'>;
    blockedSellers: string[];
}

/** Answers every question about the listings that one viewer can see. */
export class Finder implements ListedWords {
    readonly index: SearchIndex;
    readonly synonyms: Synonyms;
    readonly visible: Docs;

    constructor(private readonly view: Searchable) {
        this.index = view.replica.index;
        this.synonyms = view.replica.synonyms;
        this.visible = this.#unblocked(this.index.browsable);
    }

    /** Cards leave out those of these that are gone by now. */
    visibleBefore(xid: number): Docs {
        return this.#unblocked(this.view.replica.browsableBefore(xid));
    }

    select(query: Query, docs = this.visible): Docs {
        return select(this.index, query, docs);
    }

    count(query: Query, docs = this.visible): number {
        return withScratch(() => this.select(query, docs).size);
    }

    /** How many of some listings have each subcategory, brand and color, by its term. */
    tally(docs: Docs): Map<string, number> {
        return this.index.postings.tally.count(docs);
    }

    isListed(term: string): boolean {
        return this.index.postings.get(term)?.isInAny(this.visible) ?? false;
    }

    hasWord(word: string): boolean {
        const key = wordKey(word);
        return this.wordsSounding([soundKey(word)]).some((listed) => listed.key === key);
    }

    wordsStartingWith(start: string): KnownWord[] {
        const words: KnownWord[] = [];
        for (const word of this.index.spellings.startingWith(start)) {
            if (this.#isSeen(word) && words.push(word) === MOST_COMPLETIONS) break;
        }
        return words;
    }

    wordsSounding(sounds: string[]): KnownWord[] {
        const words: KnownWord[] = [];
        for (const sound of sounds) {
            for (const word of this.index.spellings.withSound(sound)) if (this.#isSeen(word)) words.push(word);
        }
        return words;
    }

    #unblocked(browsable: Bitset): Docs {
        const docs = Docs.of(browsable, this.index.ids.size);
        const { blockedSellers } = this.view;
        return blockedSellers.length > 0 ? this.select(not(anyOf(blockedSellers.map(sellerTerm))), docs) : docs;
    }

    #isSeen({ spelling }: KnownWord): boolean {
        return this.isListed(facetTerm(SPELLING, spelling));
    }
}

/** Runs a search. Its sets are reused once it returns, so `work` must not await. */
export const withFinder = <Result>(view: Searchable, work: (finder: Finder) => Result): Result =>
    withScratch(() => work(new Finder(view)));
