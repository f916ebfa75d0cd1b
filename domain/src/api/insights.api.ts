import { z } from 'zod';
import { KINDS } from '../listing/terms';
import { idField, pageOf, textField } from './fields';
import { type FailureTable, contracts } from './route';

export const MAX_SYNONYMS = 500;
export const SYNONYM_TEXT_MAX = 60;

const week = z.object({
    /** The Monday on which the week starts. */
    start: z.iso.date(),
    members: z.int(),
    listings: z.int(),
    contacts: z.int(),
});
export type MarketWeek = z.output<typeof week>;

const missedSearch = z.object({ kind: z.enum(KINDS), words: z.string(), searchers: z.int(), lastDay: z.iso.date() });
export type MissedSearch = z.output<typeof missedSearch>;

const synonymText = textField({ min: 2, max: SYNONYM_TEXT_MAX });
export const synonymInput = z.object({ words: synonymText, alsoFinds: synonymText });
export type SynonymInput = z.output<typeof synonymInput>;

const synonym = z.object({ id: idField, words: z.string(), alsoFinds: z.string() });
export type Synonym = z.output<typeof synonym>;

export const insightRoutes = contracts({
    marketWeeks: {
        summary: 'New members, listings and contacts in each of the last weeks, newest first',
        response: pageOf(week),
    },
    missedSearches: {
        summary: 'The commonest searches whose words still find nothing',
        response: pageOf(missedSearch),
    },
    synonyms: {
        summary: 'The synonyms that moderators added, newest first',
        response: pageOf(synonym),
    },
    addSynonym: {
        summary: 'Make a search for some words also search for others. Adding it again returns the first',
        body: synonymInput,
        created: true,
        response: synonym,
    },
    removeSynonym: {
        summary: 'Remove a synonym, if it is still there',
    },
});

export const insightFailures = {
    synonym_not_a_name: {
        status: 400,
        es: 'Escribe solo un nombre, sin precio, cantidad, lugar, «o» ni «sin».',
        en: 'Write just one name, with no price, amount, place, “o” or “sin”.',
    },
    synonym_repeats_words: {
        status: 400,
        es: 'Es lo mismo que buscan. Escribe el nombre que usan los anuncios.',
        en: 'That is what they search for. Write the name that listings use.',
    },
    too_many_synonyms: {
        status: 409,
        es: `Ya hay ${MAX_SYNONYMS} sinónimos. Quita uno para agregar otro.`,
        en: `There are ${MAX_SYNONYMS} synonyms. Remove one to add another.`,
    },
} satisfies FailureTable;
