import { type KnownWord, foldText, soundKey, wordKey } from '@mercado-textil/domain';

/** The shortest start that words are looked up by. */
export const SHORTEST_LOOKUP = 3;

function file(lists: Map<string, KnownWord[]>, name: string, word: KnownWord): void {
    const list = lists.get(name);
    if (list) list.push(word);
    else lists.set(name, [word]);
}

/** The words of listings that the vocabulary lacks. */
export class Spellings {
    readonly #byStart = new Map<string, KnownWord[]>();
    readonly #byKey = new Map<string, KnownWord[]>();
    readonly #bySound = new Map<string, KnownWord[]>();

    add(spelling: string): void {
        const folded = foldText(spelling);
        const word = { spelling, folded, key: wordKey(folded), sound: soundKey(folded) };
        file(this.#byStart, folded.slice(0, SHORTEST_LOOKUP), word);
        file(this.#byKey, word.key, word);
        file(this.#bySound, word.sound, word);
    }

    withKey = (key: string) => this.#byKey.get(key) ?? [];

    withSound = (sound: string) => this.#bySound.get(sound) ?? [];

    /** In alphabetical order, so that every server gives the same. */
    startingWith(start: string): KnownWord[] {
        const words = this.#byStart.get(start.slice(0, SHORTEST_LOOKUP)) ?? [];
        return words
            .filter(({ folded }) => folded.startsWith(start))
            .sort((one, other) => (one.spelling < other.spelling ? -1 : 1));
    }
}
