import { type KnownWord, foldText, soundKey, wordKey } from '@mercado-textil/domain';

/** The shortest start that words are looked up by. */
export const SHORTEST_LOOKUP = 3;

/** The words of listings that the vocabulary lacks. */
export class Spellings {
    /** Each list is in alphabetical order, so that every server completes a word alike. */
    readonly #byStart = new Map<string, KnownWord[]>();
    readonly #bySound = new Map<string, KnownWord[]>();

    add(spelling: string): void {
        const folded = foldText(spelling);
        const word = { spelling, folded, key: wordKey(folded), sound: soundKey(folded) };
        this.#bySound.set(word.sound, this.withSound(word.sound).concat(word));
        const words = this.#listFor(folded);
        words.splice(firstFrom(words, folded), 0, word);
        this.#byStart.set(folded.slice(0, SHORTEST_LOOKUP), words);
    }

    withSound(sound: string): KnownWord[] {
        return this.#bySound.get(sound) ?? [];
    }

    *startingWith(start: string): Generator<KnownWord> {
        const words = this.#listFor(start);
        for (let at = firstFrom(words, start); words[at]?.folded.startsWith(start); at++) yield words[at] as KnownWord;
    }

    #listFor(start: string): KnownWord[] {
        return this.#byStart.get(start.slice(0, SHORTEST_LOOKUP)) ?? [];
    }
}

function firstFrom(words: KnownWord[], folded: string): number {
    let [low, high] = [0, words.length];
    while (low < high) {
        const middle = (low + high) >> 1;
        if ((words[middle] as KnownWord).folded < folded) low = middle + 1;
        else high = middle;
    }
    return low;
}
