import { findHead, guessSubcategory } from '../search/headNoun';
import { statedCondition } from './condition';
import { readAttributes } from './details';
import { passageOf } from './passage';
import type { TitleReading } from './types';
import { withoutGaps } from './withoutGaps';

/** Longer than any title, and short enough that a stray description costs little. */
const LONGEST_TITLE = 300;
const NO_MENTION = { at: 0, next: 0, clause: 0, senses: [] };

/** Files a bare title. `heading` is the section of a price list that it stands under, and settles what it leaves open. */
export function readTitle(title: string, heading = ''): TitleReading {
    const passage = passageOf(title.slice(0, LONGEST_TITLE).normalize('NFC'));
    const section = guessSubcategory(heading.slice(0, LONGEST_TITLE));
    const head =
        findHead(passage.words, passage.mentions, section) ??
        (section && { mention: NO_MENTION, subcategory: section, isGeneral: true });
    if (!head) return {};
    const { category, slug } = head.subcategory;
    const condition = category === 'services' ? 'na' : statedCondition(passage, head);
    return withoutGaps({ category, subcategory: slug, condition, attributes: readAttributes(passage, head, 'offer') });
}
