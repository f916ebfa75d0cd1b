import { type HeadNoun, findSubcategory, headNoun, isMachinePart, readTerms } from '@mercado-textil/domain';
import type { EntrySource } from './source';
import { facetTerm, keysOfTerm } from './terms';

export const roleTerm = (role: HeadNoun['role']) => facetTerm('role', role);
/** A key of the noun that a title starts from. */
export const headTerm = (key: string) => facetTerm('head', key);
/** The subcategory that a title points to, when the listing is filed in another. */
export const titledTerm = ({ category, slug }: HeadNoun['subcategory']) => facetTerm('titled', `${category}/${slug}`);

function roleOf({ category, subcategory }: EntrySource, head: HeadNoun | undefined): HeadNoun['role'] {
    if (category === 'services') return 'service';
    // Sellers often file blades, or their repair shop, under the machine that they are for.
    const isPlain = head?.noun && !head.isGeneral && head.role !== 'thing';
    const isOfMachines = head?.role === 'part' || head?.subcategory.slug === 'mecanico';
    if (category === 'machinery' && isPlain && isOfMachines) return head.role;
    const filed = findSubcategory(category, subcategory);
    return filed && isMachinePart(filed) ? 'part' : 'thing';
}

/** The terms that say what a listing is, as against what it mentions. */
export function identityOf(listing: EntrySource): string[] {
    const head = headNoun(listing.title);
    const isElsewhere = head && !head.isGeneral && head.subcategory.slug !== listing.subcategory;
    return [
        roleTerm(roleOf(listing, head)),
        ...readTerms(head?.noun ?? '')
            .slice(0, 1)
            .flatMap(keysOfTerm)
            .map(headTerm),
        ...(isElsewhere && head.subcategory.category === listing.category ? [titledTerm(head.subcategory)] : []),
    ];
}
