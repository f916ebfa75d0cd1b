import { synonymGroups } from './synonyms';
import { type Token, tokenize } from './tokens';
import { lazy } from './wordLists';

/** A word or a set phrase. */
export interface Term {
    tokens: Token[];
    /** Shared by all the synonyms of it, when it has any. */
    concept?: string;
}

const LONGEST_PHRASE = 3;
const phraseKey = (tokens: Token[]) => tokens.map((token) => token.key).join('_');

const concepts = lazy(
    () =>
        new Map(
            synonymGroups().flatMap((names) => {
                const keys = names.map((name) => phraseKey(tokenize(name)));
                return keys.map((key) => [key, `=${keys[0]}`] as const);
            }),
        ),
);

const phraseStarts = lazy(() => new Set([...concepts().keys()].flatMap((key) => /^.+?(?=_)/.exec(key) ?? [])));

function termAt(tokens: Token[], at: number): Term {
    for (let length = phraseStarts().has(tokens[at]?.key ?? '') ? LONGEST_PHRASE : 1; length > 0; length--) {
        const phrase = tokens.slice(at, at + length);
        const concept = concepts().get(phraseKey(phrase));
        if (concept) return { tokens: phrase, concept };
    }
    return { tokens: tokens.slice(at, at + 1) };
}

/** A text's tokens, joined into the longest known phrases. */
export function readTerms(text: string): Term[] {
    const tokens = tokenize(text);
    const terms: Term[] = [];
    for (let at = 0; at < tokens.length;) {
        const term = termAt(tokens, at);
        terms.push(term);
        at += term.tokens.length;
    }
    return terms;
}

/** Equal for two terms that mean the same. */
export const termKey = (term: Term) => term.concept ?? phraseKey(term.tokens);
