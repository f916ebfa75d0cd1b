import type { PhraseList } from '../phrases';

/** The words that point to a subcategory, from the surest to the weakest. They are not synonyms of each other. */
export interface Entry {
    /** Each names the goods, whatever follows it: "overlock". */
    nouns?: PhraseList;
    /** Each names the goods unless a closer word corrects it: "cinta", but "cinta elástica". */
    broad?: PhraseList;
    /** Each names only the category, and files here when nothing else tells: "máquina de coser". */
    general?: PhraseList;
    /** Features and model lines, which choose the subcategory of a broad or general noun: "5 hilos". */
    hints?: PhraseList;
    /** As their makers spell them. */
    brands?: PhraseList;
    /** Words that only break a tie: "industrial". */
    leanings?: PhraseList;
}

/** One category's entries, by slug. */
export type Section = Record<string, Entry>;
