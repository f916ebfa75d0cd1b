import { RESULT_GROUPS } from '@mercado-textil/domain';
import { meets, meetsAll, statesLack } from './criteria';
import type { Finder } from './finder';
import type { Docs } from './index/docs';
import { headTerm, roleTerm, titledTerm } from './index/identity';
import type { Run } from './index/order';
import { type Query, allOf, anyOf } from './index/query';
import { FEATURED, ZONES, facetTerm, filedTerm, useKey } from './index/terms';
import { hasWords } from './reading/searchText';
import type { Need, SearchText, Side } from './reading/types';
import { SETTING_KEYS } from './vocabulary/filing';

const OWN_ZONES = ['title', 'fields'] as const;

/** No level has more parts than this, so that a run's number spells out its part at each. */
const BASE = 10;

/**
 * Splits listings at each level in turn: first those that satisfy the level's first query, then its second, and last
 * the rest. A part is worked out only when its turn comes.
 */
export function* runsOf(finder: Finder, docs: Docs, levels: Query[][], outer = 0): Generator<Run> {
    const [queries, ...inner] = levels;
    if (!queries) return yield { number: outer, docs };
    let rest = docs;
    for (let at = 0; at <= queries.length && !rest.isEmpty; at++) {
        const query = queries[at];
        const part = query ? finder.select(query, rest) : rest;
        if (part.isEmpty) continue;
        yield* runsOf(finder, part, inner, outer * BASE + at);
        rest = rest.without(part);
    }
}

/** Listings that are the very thing that the words name. */
function isNamedBy({ needs, head }: Side): Query {
    const subject = needs.find(({ isSubject }) => isSubject);
    const role = roleTerm(head?.role ?? 'thing');
    // A brand, a model or a color names no thing, so all the words must be about the listing itself.
    if (!head?.noun || !subject) return allOf([meetsAll(needs, OWN_ZONES), role]);
    if (head.role === 'service') return allOf([role, meets(subject, OWN_ZONES)]);

    const keys = subject.ways.flat();
    const hasHead = keys.map(headTerm);
    if (head.role === 'part') return allOf([role, anyOf([...hasHead, meets(subject, ['fields'])])]);
    const isGeneral = head.isGeneral || keys.some((key) => SETTING_KEYS.includes(key));
    const { subcategory } = head;
    const scope = isGeneral
        ? [facetTerm('category', subcategory.category)]
        : [filedTerm(subcategory), titledTerm(subcategory)];
    return allOf([role, anyOf([...hasHead, allOf([anyOf(scope), meets(subject, OWN_ZONES)])])]);
}

/** A listing that says "para playera" goes before one whose subcategory only implies it. */
function statedUses(sides: Side[]): Query[][] {
    const isUse = ([key = '']: string[]) => key.startsWith(useKey(''));
    if (!sides.some(({ needs }) => needs.some(({ ways }) => ways.some(isUse)))) return [];
    const asStated = ({ ways }: Need) => meets({ ways: ways.filter((way) => !isUse(way)) }, ZONES);
    return [[anyOf(sides.map(({ needs }) => allOf(needs.map(asStated))))]];
}

/** Halves each part of a level. Featured listings are few, so a page that they fill never works out the whole part. */
const featuredFirst = (level: Query[]) => [...level.flatMap((query) => [allOf([FEATURED, query]), query]), FEATURED];

/** The levels that `runsOf` splits a search's matches by. Sorting by price or distance keeps only the groups. */
export function levelsOf(text: SearchText, isByAge: boolean): Query[][] {
    const { sides, without } = text;
    const stated = without.length > 0 ? [[allOf(without.map(statesLack))]] : [];
    if (!hasWords(text)) return isByAge ? [[FEATURED], ...stated] : [];

    const within = (zones: number) => anyOf(sides.map(({ needs }) => meetsAll(needs, ZONES.slice(0, zones))));
    const isNamed = (side: Side) =>
        allOf([isNamedBy(side), ...(sides.length > 1 ? [meetsAll(side.needs, ZONES)] : [])]);
    const undescribed = within(3);
    const groups = [
        anyOf(sides.map(isNamed)),
        allOf([roleTerm('part'), undescribed]),
        allOf([roleTerm('service'), undescribed]),
        undescribed,
    ];
    return isByAge
        ? [featuredFirst(groups), ...stated, ...statedUses(sides), [within(1), within(2), undescribed]]
        : [groups];
}

export function groupOf(run: number, [first = [], ...inner]: Query[][]) {
    const partsInGroup = (first.length + 1) / RESULT_GROUPS.length;
    return RESULT_GROUPS[Math.floor(run / BASE ** inner.length / partsInGroup)];
}
