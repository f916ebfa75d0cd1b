import { FILLER_WORDS, type SynonymInput, foldText, wordKey } from '@mercado-textil/domain';

/** Bounds the work that one text can cause. */
const MOST_WORDINGS = 8;

interface Word {
    folded: string;
    key: string;
    start: number;
    end: number;
}

interface Rule {
    keys: string[];
    alsoFinds: string;
}

const wordsOf = (text: string): Word[] =>
    [...text.matchAll(/[\p{L}\p{M}]+|\d+/gu)]
        .map(({ 0: typed, index }) => ({ folded: foldText(typed), start: index, end: index + typed.length }))
        .filter(({ folded }) => !FILLER_WORDS.has(folded))
        .map((word) => ({ ...word, key: wordKey(word.folded) }));

const keysOf = (text: string) => wordsOf(text).map(({ key }) => key);

/** The same for texts that differ only in case, accents, number, gender or filler words. */
export const phraseKey = (text: string) => keysOf(text).join(' ');

/** The synonyms that moderators added. Each works one way, and none is applied to the result of another. */
export class Synonyms {
    readonly #byFirstKey = new Map<string | undefined, Rule[]>();

    constructor(readonly all: SynonymInput[] = []) {
        for (const { words, alsoFinds } of all) {
            const keys = keysOf(words);
            this.#byFirstKey.set(keys[0], [...(this.#byFirstKey.get(keys[0]) ?? []), { keys, alsoFinds }]);
        }
    }

    /** The folded words of a text that have a synonym. */
    wordsIn(text: string): string[] {
        return this.#matches(text).flatMap(({ words }) => words.map(({ folded }) => folded));
    }

    /** The text, and then the others that it stands for: "zípper negro" may also be "cierre negro". */
    wordingsOf(text: string): string[] {
        const wordings = [{ text, unchangedUpTo: text.length }];
        // From the end, so that a replacement does not move the words that are yet to be replaced.
        for (const { start, end, alsoFinds } of this.#matches(text).reverse()) {
            for (const wording of wordings.filter(({ unchangedUpTo }) => end <= unchangedUpTo)) {
                const reworded = wording.text.slice(0, start) + alsoFinds + wording.text.slice(end);
                if (wordings.length < MOST_WORDINGS) wordings.push({ text: reworded, unchangedUpTo: start });
            }
        }
        return wordings.map((wording) => wording.text);
    }

    #matches(text: string) {
        const all = this.all.length > 0 ? wordsOf(text) : [];
        return all.flatMap((first, at) =>
            (this.#byFirstKey.get(first.key) ?? [])
                .filter(({ keys }) => keys.every((key, nth) => all[at + nth]?.key === key))
                .map(({ keys, alsoFinds }) => {
                    const words = all.slice(at, at + keys.length);
                    return { words, start: first.start, end: (words.at(-1) ?? first).end, alsoFinds };
                }),
        );
    }
}

export const NO_SYNONYMS = new Synonyms();
