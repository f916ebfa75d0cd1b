import type { SearchResult } from '@mercado-textil/domain';
import { toBinary } from '../jsonText';

/** About 100,000 cards. */
const CAPACITY = 32 * 2 ** 20;

/** Fields whose values many cards have in common. Each group's text is kept once. */
const SHARED: (keyof SearchResult)[][] = [
    ['ownerId', 'businessName', 'verified'],
    ['state', 'municipality'],
    ['kind', 'category', 'subcategory', 'unit', 'pack', 'condition', 'plusVat', 'featured', 'status'],
];
const NOT_OWN = Object.fromEntries(SHARED.flat().map((field) => [field, undefined]));
const HEADER_BYTES = 4 * (1 + SHARED.length);

const withoutBraces = (json: string) => json.slice(1, -1);

/**
 * Cards as JSON text, outside the JavaScript heap and in half the space. When it is full, each new card overwrites the
 * oldest. A record is its own text's length, the number of each shared text, and then its own text.
 */
export class CardStore {
    readonly #bytes = Buffer.allocUnsafeSlow(CAPACITY);
    /** All the bytes ever written, so a position also tells whether its record has been overwritten. */
    #written = 0;
    readonly #shared: string[] = [];
    readonly #sharedNumbers = new Map<string, number>();

    /** Whether a few more cards would overwrite others. */
    get isFull(): boolean {
        return this.#written > 0.95 * CAPACITY;
    }

    /** Gives the card's position. */
    add(card: SearchResult): number {
        const own = withoutBraces(JSON.stringify({ ...card, ...NOT_OWN }));
        const length = Buffer.byteLength(own);
        const left = CAPACITY - (this.#written % CAPACITY);
        const position = this.#written + (HEADER_BYTES + length > left ? left : 0);
        let at = this.#bytes.writeUInt32LE(length, position % CAPACITY);
        for (const fields of SHARED) {
            at = this.#bytes.writeUInt32LE(this.#numberOf(`,${withoutBraces(JSON.stringify(card, fields))}`), at);
        }
        this.#bytes.write(own, at);
        this.#written = position + HEADER_BYTES + length;
        return position;
    }

    /** The card's fields in binary form, without the braces around them, unless it has been overwritten. */
    get(position: number): string | undefined {
        if (this.#written - position > CAPACITY) return undefined;
        const at = position % CAPACITY;
        let fields = this.#bytes.toString(
            'latin1',
            at + HEADER_BYTES,
            at + HEADER_BYTES + this.#bytes.readUInt32LE(at),
        );
        for (let group = 1; group <= SHARED.length; group++) {
            fields += this.#shared[this.#bytes.readUInt32LE(at + 4 * group)];
        }
        return fields;
    }

    #numberOf(text: string): number {
        let number = this.#sharedNumbers.get(text);
        if (number === undefined) this.#sharedNumbers.set(text, (number = this.#shared.push(toBinary(text)) - 1));
        return number;
    }
}
