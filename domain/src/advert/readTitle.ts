import { readAttributes } from './details';
import { passageOf } from './passage';
import { readSubject } from './subject';
import type { TitleReading } from './types';

/** Files a bare title. `heading` is the section of a price list that it stands under, and settles what it leaves open. */
export function readTitle(title: string, heading = ''): TitleReading {
    const passage = passageOf(title);
    const own = readSubject(passage.folded);
    const { category, subcategory } = own.category ? own : readSubject(passageOf(heading).folded);
    if (!category) return {};
    return { category, subcategory: subcategory?.slug, attributes: readAttributes(passage, category, 'offer') };
}
