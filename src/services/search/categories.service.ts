import {
    CATEGORIES,
    CATEGORY_NAMES,
    type Category,
    type Kind,
    type Language,
    type ReplyOf,
    type api,
    attributesFor,
    subcategoriesOf,
} from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { postersClosedTo } from '../listings/visibility';
import { statement } from '../statement';
import type { Grounded } from './freshness/grounds';
import { facetLexeme, shelvesOf } from './index/lexemes';

/** All active listings, less those that the viewer cannot see. Only a few posters can have any of these. */
const tally = statement<
    { viewer: string | null; kind: Kind },
    { category: Category; subcategory: string; count: number }
>((value) => {
    const [viewer, kind] = [value<string>('viewer', 'uuid'), value('kind', 'text')];
    return sql`
            select category, subcategory, sum(change) as count from (
                select category, subcategory, change from search_tallies where kind = ${kind}
                union all
                select unseen.*, -1 from ${postersClosedTo(viewer)} poster, lateral (
                    select category, subcategory from listings
                    where owner_id = poster.id and kind = ${kind} and status = 'active' offset 0
                ) unseen
            ) changes group by 1, 2`;
});

export async function listCategories(
    { db }: Context,
    viewer: string | null,
    kind: Kind,
    language: Language,
): Promise<Grounded<ReplyOf<typeof api.categories>>> {
    const rows = await tally(db, { viewer, kind });
    const counts = new Map(rows.map((row) => [`${row.category}/${row.subcategory}`, row.count]));

    const items = CATEGORIES.map((category) => {
        const attributes = attributesFor(category, kind).map((attribute) => ({
            key: attribute.key,
            type: attribute.type,
            label: attribute.label[language],
            options: attribute.type === 'choice' ? attribute.options.map((option) => option.value) : undefined,
        }));
        const subcategories = subcategoriesOf(category).map(({ slug, name, unit, condition }) => ({
            slug,
            name: name[language],
            unit,
            condition,
            count: counts.get(`${category}/${slug}`) ?? 0,
            attributes,
        }));
        const count = subcategories.reduce((sum, subcategory) => sum + subcategory.count, 0);
        return { category, name: CATEGORY_NAMES[category].full[language], count, subcategories };
    });
    const reaches = [{ query: facetLexeme('kind', kind), shelves: shelvesOf(kind) }];
    return { reply: { items, nextCursor: null }, grounds: { lookups: [], reaches, listings: [] } };
}

/** Sums each subcategory's appended changes into one row. */
export async function foldTallies({ db }: Context): Promise<void> {
    await sql`
        with folded as (delete from search_tallies returning *)
        insert into search_tallies
        select kind, category, subcategory, sum(change) from folded group by 1, 2, 3 having sum(change) <> 0`.execute(
        db,
    );
}
