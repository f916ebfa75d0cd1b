import { ATTRIBUTES, type Point, type StateCode, distanceKm, foldText, locate } from '@mercado-textil/domain';
import { TypedFastBitSet as Bitset } from 'typedfastbitset';
import { withRoom } from './column';
import type { Measure } from './docs';
import { IdTable } from './idTable';
import type { Posting } from './posting';
import { Postings } from './postings';
import { SHORTEST_LOOKUP, Spellings } from './spellings';
import { FEATURED, SPELLING, VERIFIED, sellerTerm } from './terms';

/** What the index takes from a listing that guests can browse. */
export interface IndexedListing {
    id: string;
    ownerId: string;
    businessName: string;
    verified: boolean;
    featured: boolean;
    price: number | null;
    state: StateCode;
    municipality: string;
    /** In milliseconds. */
    postedAt: number;
    /** Joined by SEPARATOR. */
    terms: string;
    /** Changes whenever the terms may have. */
    stamp: number;
}

interface Seller {
    id: string;
    businessName: string;
    /** The name's folded words, each after a space. */
    words: string;
    listings: Posting;
}

/** The fields whose values a search goes through. */
const LISTED_FIELDS = ATTRIBUTES.filter(({ type }) => type === 'number').map(({ key }) => key);

export const nameWords = (name: string) => (foldText(name).match(/[\p{L}\d]+/gu) ?? []).map((word) => ` ${word}`);

const startOfName = (word: string) => word.trim().slice(0, SHORTEST_LOOKUP);

/**
 * The listings, each under a number called its doc, which indexes the arrays here. Numbers follow the order of arrival.
 * A listing whose terms change takes a new number, and its old one is no longer browsable.
 */
export class SearchIndex {
    readonly ids = new IdTable();
    readonly postings = new Postings((term) => this.#noteTerm(term));
    readonly spellings = new Spellings();

    postedAt = new Float64Array(0);
    /** The latest `postedAt` up to the end of each 32 numbers, which tells a search by age when it can stop. */
    readonly latestUpTo: number[] = [];
    readonly browsable = new Bitset();
    readonly #sellerOf: Seller[] = [];
    #prices = new Float64Array(0);
    #stamps = new Float64Array(0);
    #placeOf = new Uint32Array(0);

    readonly sellers = new Map<string, Seller>();
    /** By the start of each word that their names have had. */
    readonly #sellersByStart = new Map<string, Seller[]>();
    readonly #values = new Map<string, string[]>(LISTED_FIELDS.map((field) => [field, []]));
    readonly #placeNumbers = new Map<string, number>();
    readonly #points: (Point | undefined)[] = [];
    readonly #featured = this.postings.of(FEATURED);
    readonly #verified = this.postings.of(VERIFIED);

    /** Adds a listing, or brings it up to date. The caller has withdrawn its earlier numbers. */
    put(listing: IndexedListing): void {
        const known = this.ids.find(listing.id);
        const isSame =
            known !== undefined && this.#stamps[known] === listing.stamp && this.postedAt[known] === listing.postedAt;
        const seller = this.#noteSeller(listing);
        const doc = isSame ? known : this.#append(listing, seller);
        this.#prices[doc] = listing.price ?? NaN;
        this.#featured.toggle(doc, listing.featured);
        this.#verified.toggle(doc, listing.verified);
        this.browsable.add(doc);
    }

    /** Says whether it was browsable. */
    withdraw(doc: number): boolean {
        const was = this.browsable.has(doc);
        this.browsable.remove(doc);
        return was;
    }

    ownerOf = (doc: number) => (this.#sellerOf[doc] as Seller).id;

    /** Every seller whose name has words that start like all of these, among others. One may come twice. */
    sellersLike(words: string[]): Seller[] {
        const lists = words
            .filter(
                (word) => word.trim().length >= SHORTEST_LOOKUP || words.every((other) => other.length <= word.length),
            )
            .map((word) => this.#sellersByStart.get(startOfName(word)) ?? []);
        return lists.sort((one, other) => one.length - other.length)[0] ?? [];
    }

    valuesOf = (field: string) => this.#values.get(field) ?? [];

    readonly price: Measure = (doc) => this.#prices[doc] as number;

    /** Whole kilometers from a point. */
    distanceFrom(origin: Point): Measure {
        const [placeOf, points] = [this.#placeOf, this.#points];
        const known = new Float32Array(points.length).fill(-1);
        return (doc) => {
            const place = placeOf[doc] as number;
            if (known[place] === -1) {
                const point = points[place];
                known[place] = point ? Math.round(distanceKm(origin, point)) : NaN;
            }
            return known[place] as number;
        };
    }

    #append({ id, postedAt, stamp, terms, state, municipality }: IndexedListing, seller: Seller): number {
        const doc = this.ids.add(id);
        this.postedAt = withRoom(this.postedAt, doc);
        this.#prices = withRoom(this.#prices, doc);
        this.#stamps = withRoom(this.#stamps, doc);
        this.#placeOf = withRoom(this.#placeOf, doc);
        this.postedAt[doc] = postedAt;
        this.latestUpTo[doc >>> 5] = Math.max(postedAt, this.latestUpTo.at(-1) ?? postedAt);
        this.#stamps[doc] = stamp;
        this.#placeOf[doc] = this.#placeNumber(state, municipality);
        this.#sellerOf.push(seller);
        seller.listings.append(doc);
        this.postings.append(terms, doc);
        return doc;
    }

    #noteSeller({ ownerId: id, businessName }: IndexedListing): Seller {
        let seller = this.sellers.get(id);
        if (!seller) {
            seller = { id, businessName: '', words: '', listings: this.postings.of(sellerTerm(id)) };
            this.sellers.set(id, seller);
        }
        if (seller.businessName === businessName) return seller;
        const words = nameWords(businessName);
        for (const start of new Set(words.map(startOfName))) {
            const sellers = this.#sellersByStart.get(start) ?? [];
            this.#sellersByStart.set(start, sellers);
            sellers.push(seller);
        }
        return Object.assign(seller, { businessName, words: words.join('') });
    }

    #placeNumber(state: StateCode, municipality: string): number {
        const name = state + municipality;
        let place = this.#placeNumbers.get(name);
        if (place === undefined)
            this.#placeNumbers.set(name, (place = this.#points.push(locate(state, municipality)) - 1));
        return place;
    }

    #noteTerm(term: string): void {
        const [, field = '', value = ''] = /^(\w+):(.+)/.exec(term) ?? [];
        if (field === SPELLING) this.spellings.add(value);
        else this.#values.get(field)?.push(value);
    }
}
