import type { HeadNoun, KnownWord, Understood, UnderstoodPart } from '@mercado-textil/domain';

/** One thing that a listing must have. */
export interface Need {
    /** The words that ask for it, folded. */
    text: string;
    /** A listing meets it by having all the keys of any one of these. */
    ways: string[][];
    /** It names the thing that is wanted. */
    isSubject: boolean;
}

export interface Side {
    needs: Need[];
    head: HeadNoun | undefined;
}

/** What a listing must not have, unless it has the key by which it says so itself. */
export interface Exclusion {
    needs: Need[];
    statedKey: string;
}

export interface SearchText {
    /** A listing must meet all the needs of one side. There are several sides when the text has an "o" or a synonym. */
    sides: Side[];
    without: Exclusion[];
    understood: Understood;
    parts: UnderstoodPart[];
    /** The text as it was read, when a word was changed. */
    corrected?: string;
}

/** The words that the vocabulary lacks, in the listings that the searcher can see. */
export interface ListedWords {
    /** In any number or gender. */
    hasWord(word: string): boolean;
    wordsStartingWith(start: string): KnownWord[];
    wordsSounding(sounds: string[]): KnownWord[];
}

export const NOTHING_LISTED: ListedWords = {
    hasWord: () => false,
    wordsStartingWith: () => [],
    wordsSounding: () => [],
};

/** Words of a search that state a filter, by their position. */
export interface Stated {
    start: number;
    end: number;
    filters: Understood;
}
