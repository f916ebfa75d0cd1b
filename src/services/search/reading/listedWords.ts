import { type KnownWord, foldText, wordKey } from '@mercado-textil/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../../config/database';
import { isBrowsable } from '../../listings/visibility';
import { statement } from '../../statement';
import type { Lookup } from '../freshness/grounds';
import { nearSounds } from './spelling';

// Words that the vocabulary lacks but some listing has. Only listings that the viewer can browse count.

const MOST_COMPLETIONS = 20;

type Row = Omit<KnownWord, 'folded'> & { ownerId: string };

interface Listed {
    words: KnownWord[];
    lookups: Lookup[];
}

export const NONE_LISTED: Listed = { words: [], lookups: [] };

const toListed = (rows: Row[], asked: string[], start?: string): Listed => ({
    words: rows.map((row) => ({ ...row, folded: foldText(row.spelling) })),
    lookups: [{ asked: asked.join(), start, posters: rows.map((row) => row.ownerId) }],
});

const firstListed = (viewer: RawBuilder<string>, condition: RawBuilder<unknown>, order: 'key' | 'sound') => sql`(
    select key, sound, spelling, owner_id from search_words, lateral (
        select owner_id from search_entries listings where id = listing_id and ${isBrowsable(viewer)} offset 0) shown
    where ${condition} order by ${sql.ref(order)} limit 1)`;

const byKeyOrStart = statement<{ viewer: string | null; keys: string[]; start: string | null }, Row>((value) => {
    const [viewer, start] = [value<string>('viewer', 'uuid'), value('start', 'text')];
    const starting = (after: RawBuilder<unknown>) =>
        firstListed(viewer, sql`key > ${after} and key < ${start} || chr(1114111)`, 'key');
    return sql`
        with recursive completion as (
            ${starting(start)}
            union all
            select later.* from completion, lateral ${starting(sql`completion.key`)} later
        )
        (select * from completion limit ${sql.lit(MOST_COMPLETIONS)})
        union all
        select word.* from unnest(${value('keys', 'text[]')}) wanted,
            lateral ${firstListed(viewer, sql`key = wanted`, 'key')} word`;
});

const bySound = statement<{ viewer: string | null; sounds: string[] }, Row>(
    (value) => sql`
        select word.* from unnest(${value('sounds', 'text[]')}) wanted,
            lateral ${firstListed(value('viewer', 'uuid'), sql`sound = wanted`, 'sound')} word`,
);

/** Those of these folded words that are listed, and listed words that complete `start`. */
export async function findListedWords(db: Database, viewer: string | null, words: string[], start?: string) {
    const keys = words.map(wordKey);
    return toListed(await byKeyOrStart(db, { viewer, keys, start: start ?? null }), keys, start);
}

export async function findListedNear(db: Database, viewer: string | null, words: string[]) {
    const sounds = words.flatMap(nearSounds);
    return toListed(await bySound(db, { viewer, sounds }), sounds);
}
