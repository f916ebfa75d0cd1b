import { type StateCode, foldText } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isBrowsable } from '../listings/visibility';

const SUGGESTIONS = 8;
/** Profiles name nearly every place, so of the listings only the newest are read. */
const NEWEST_LISTINGS = 2000;

const fold = (name: string) => foldText(name).replaceAll('ñ', 'n');
/** Of two spellings, the one with capitals and accents is the likelier to be right. */
const spellingScore = (name: string) =>
    Number(/^\p{Lu}\p{Ll}/u.test(name)) * 2 + Number(fold(name) !== name.toLowerCase());

/** The most used first, each place once, matched from the start of any word. */
export async function suggestMunicipalities({ db }: Context, state: StateCode, typed: string): Promise<string[]> {
    const { rows: spellings } = await sql<{ name: string; uses: number }>`
        select municipality as name, count(*) as uses
        from (
            select state, municipality from users where status = 'active'
            union all
            (select state, municipality from listings where ${isBrowsable(null)}
             order by created_at desc limit ${NEWEST_LISTINGS})
        ) places
        where state = ${state}
        group by municipality
    `.execute(db);

    const wanted = ` ${fold(typed)}`;
    const places = new Map<string, { name: string; uses: number }>();
    for (const { name, uses } of spellings) {
        const key = fold(name);
        if (!` ${key}`.includes(wanted)) continue;
        const known = places.get(key) ?? { name, uses: 0 };
        places.set(key, {
            name: spellingScore(name) > spellingScore(known.name) ? name : known.name,
            uses: known.uses + uses,
        });
    }
    return [...places.values()]
        .sort((one, other) => other.uses - one.uses || one.name.localeCompare(other.name, 'es'))
        .slice(0, SUGGESTIONS)
        .map((place) => place.name);
}
