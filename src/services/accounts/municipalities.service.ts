import { type StateCode, foldText } from '@mercado-textil/domain';
import type { Context } from '../../context';

const SUGGESTIONS = 8;

const fold = (name: string) => foldText(name).replaceAll('ñ', 'n');
/** Of two spellings, the one with capitals and accents is the likelier to be right. */
const care = (name: string) => Number(/^\p{Lu}\p{Ll}/u.test(name)) * 2 + Number(fold(name) !== name.toLowerCase());

/** The most used first, each place once, matched from the start of any word. */
export async function suggestMunicipalities({ db }: Context, state: StateCode, typed: string): Promise<string[]> {
    const spellings = await db
        .selectFrom('users')
        .select((row) => [row.ref('municipality').$notNull().as('name'), row.fn.countAll<number>().as('uses')])
        .where('state', '=', state)
        .groupBy('municipality')
        .execute();

    const wanted = ` ${fold(typed)}`;
    const places = new Map<string, { name: string; uses: number }>();
    for (const { name, uses } of spellings) {
        const key = fold(name);
        if (!` ${key}`.includes(wanted)) continue;
        const known = places.get(key) ?? { name, uses: 0 };
        places.set(key, { name: care(name) > care(known.name) ? name : known.name, uses: known.uses + uses });
    }
    return [...places.values()]
        .sort((one, other) => other.uses - one.uses || one.name.localeCompare(other.name, 'es'))
        .slice(0, SUGGESTIONS)
        .map((place) => place.name);
}
