import { withRoom } from './column';
import type { Docs } from './docs';

/** The listings that have all the tallied terms of group `parent`, one more, and no others. */
interface Group {
    parent: number;
    term: string;
}

/**
 * Counts a set's listings by subcategory, brand and color in one pass. Listings that are alike in all three share a
 * group, and group 0 has those with none.
 */
export class Tally {
    readonly #groups: Group[] = [{ parent: 0, term: '' }];
    /** By term, and then by parent. */
    readonly #numbers = new Map<string, Map<number, number>>();
    #groupOf = new Uint32Array(0);

    add(term: string, doc: number): void {
        this.#groupOf = withRoom(this.#groupOf, doc);
        const parent = this.#groupOf[doc] as number;
        let byParent = this.#numbers.get(term);
        if (!byParent) this.#numbers.set(term, (byParent = new Map()));
        let group = byParent.get(parent);
        if (!group) byParent.set(parent, (group = this.#groups.push({ parent, term }) - 1));
        this.#groupOf[doc] = group;
    }

    /** How many of some listings have each tallied term. It leaves out those that none has. */
    count(docs: Docs): Map<string, number> {
        const sizes = new Int32Array(this.#groups.length);
        for (const chunk of docs.chunks()) countGroups(chunk, this.#groupOf, sizes);
        const counts = new Map<string, number>();
        // A group comes after its parent.
        for (let group = sizes.length - 1; group > 0; group--) {
            const size = sizes[group] as number;
            if (size === 0) continue;
            const { parent, term } = this.#groups[group] as Group;
            counts.set(term, (counts.get(term) ?? 0) + size);
            sizes[parent] = (sizes[parent] as number) + size;
        }
        return counts;
    }
}

function countGroups(docs: Uint32Array, groupOf: Uint32Array, sizes: Int32Array): void {
    for (let at = 0; at < docs.length; at++) (sizes[groupOf[docs[at] as number] as number] as number)++;
}
