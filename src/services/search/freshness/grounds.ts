import type { Sort } from '@mercado-textil/domain';
import type { Viewer } from '../../accounts/viewer.service';
import { type Query, isMetBy } from '../index/query';
import type { Change, Entry } from './changes.service';

/** Listings on these shelves that meet a query, and rank no later than `upTo`. */
export interface Reach {
    query: Query;
    shelves: string[];
    upTo?: [Sort, number];
}

/** What was asked about the words of listings. */
export interface Lookup {
    /** Keys and sounds, joined by commas: a typo has hundreds, and a list of them takes far more memory. */
    asked: string;
    start?: string;
    /** Owners of the listings that had the words found. */
    posters: string[];
}

/** What a reply rests on. It stays true for as long as no change touches any of this. */
export interface Grounds {
    lookups: Lookup[];
    /** Where a listing that comes or goes could alter the reply. */
    reaches: Reach[];
    /** Those whose cards it read. */
    listings: { id: string; ownerId: string }[];
}

export interface Grounded<Reply> {
    reply: Reply;
    grounds: Grounds;
}

function isAnsweredBy(words: Entry['words'], { asked, start }: Lookup): boolean {
    if (words.length === 0) return false;
    const wanted = new Set(asked.split(','));
    return words.some(({ key, sound }) => wanted.has(key) || wanted.has(sound) || (!!start && key.startsWith(start)));
}

const isWithin = ({ shelf, ranks, lexemes }: Entry, { query, shelves, upTo }: Reach) =>
    shelves.includes(shelf) && !(upTo && ranks[upTo[0]] > upTo[1]) && isMetBy(query, lexemes);

export function touches(changes: Change[], { lookups, reaches, listings }: Grounds): boolean {
    const entries = changes.flatMap(({ entry }) => entry ?? []);
    return (
        changes.some(({ listingId }) => listings.some(({ id }) => id === listingId)) ||
        entries.some((entry) => reaches.some((reach) => isWithin(entry, reach))) ||
        lookups.some((lookup) =>
            isAnsweredBy(
                entries.flatMap(({ words }) => words),
                lookup,
            ),
        )
    );
}

/** Whether a guest's reply is also this member's: it read nothing from the other side of a block. */
export function holdsFor({ acrossBlocks }: Viewer, { lookups, listings }: Grounds): boolean {
    const isSeen = (poster: string) => acrossBlocks?.includes(poster) === false;
    return listings.every(({ ownerId }) => isSeen(ownerId)) && lookups.every(({ posters }) => posters.every(isSeen));
}
