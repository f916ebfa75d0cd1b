import { MAX_SYNONYMS, type Synonym, type SynonymInput, tokenize } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import { Failure } from '../../failure';
import { sidesOf } from '../search/reading/alternatives';
import { takeFilters } from '../search/reading/statedFilters';
import { phraseKey } from '../search/reading/synonyms';

const COLUMNS = ['id', 'words', 'alsoFinds'] as const;

export const listSynonyms = ({ db }: Context): Promise<Synonym[]> =>
    db.selectFrom('synonyms').select(COLUMNS).orderBy('createdAt', 'desc').orderBy('id').execute();

/** A search takes out its filters and splits at "o" before it looks for synonyms, so one with either would never apply. */
const isName = (text: string) =>
    tokenize(text).length > 0 && takeFilters(text).parts.length === 0 && sidesOf(text).length === 1;

/** A trigger logs the change, so every server's next search uses it. */
export async function addSynonym(context: Context, synonym: SynonymInput): Promise<Synonym> {
    for (const field of ['words', 'alsoFinds'] as const) {
        if (!isName(synonym[field]) || !phraseKey(synonym[field])) throw new Failure('synonym_not_a_name', { field });
    }
    const keys = [phraseKey(synonym.words), phraseKey(synonym.alsoFinds)];
    if (keys[0] === keys[1]) throw new Failure('synonym_repeats_words', { field: 'alsoFinds' });
    const key = keys.join(':');

    return transact(context, async ({ db }) => {
        // Additions take turns, so that neither a twin nor one too many gets in.
        await sql`lock table synonyms in share row exclusive mode`.execute(db);
        const twin = await db.selectFrom('synonyms').select(COLUMNS).where('key', '=', key).executeTakeFirst();
        if (twin) return twin;
        const all = await db.selectFrom('synonyms').select('id').execute();
        if (all.length >= MAX_SYNONYMS) throw new Failure('too_many_synonyms');
        return db
            .insertInto('synonyms')
            .values({ ...synonym, key })
            .returning(COLUMNS)
            .executeTakeFirstOrThrow();
    });
}

export async function removeSynonym({ db }: Context, id: string): Promise<void> {
    await db.deleteFrom('synonyms').where('id', '=', id).execute();
}
