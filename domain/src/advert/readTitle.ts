import { findHead, guessSubcategory } from '../search/headNoun';
import { readCondition } from './condition';
import { readAttributes } from './details';
import { passageOf } from './passage';
import type { TitleReading } from './types';
import { withoutGaps } from './tidy';

/** Longer than any title, and short enough that a stray description costs little. */
const LONGEST_TITLE = 300;

/** Files a bare title. `heading` is the section of a price list that it stands under, and settles what it leaves open. */
export function readTitle(title: string, heading = ''): TitleReading {
    const bare = passageOf(title.slice(0, LONGEST_TITLE).normalize('NFC'));
    const section = guessSubcategory(heading.slice(0, LONGEST_TITLE));
    const head = findHead(bare.words, bare.mentions, section);
    const goods = head?.subcategory ?? section;
    if (!goods) return {};

    const passage = { ...bare, head, goods };
    const { condition } = readCondition(passage, false);
    return withoutGaps({
        category: goods.category,
        subcategory: goods.slug,
        condition,
        attributes: readAttributes(passage, 'offer'),
    });
}
