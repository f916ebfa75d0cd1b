import { type Subcategory, isMachinePart } from '../catalog';
import { matchSubcategories } from './guessSubcategory';
import { readTerms, termKey } from './terms';

/** What a title or a search is about: the blades of "cuchillas para over", and not the overlock. */
export interface HeadNoun {
    /** The noun as written, folded. Empty when only a brand or a model tells what the thing is. */
    noun: string;
    /** A part is a spare part, a needle, a motor or a table for a machine. */
    role: 'thing' | 'part' | 'service';
    subcategory: Subcategory;
    /** The words give the category, but no more than a guess at the subcategory: "máquina", "tela", "juki". */
    isGeneral: boolean;
    /** What the part is for, or what the service is done on, when the words say. */
    target?: Subcategory;
}

export function headNoun(text: string): HeadNoun | undefined {
    const [subcategory, target] = matchSubcategories(text).map((match) => match.subcategory);
    if (!subcategory) return undefined;
    const named = readTerms(subcategory.terms.filter((term) => !/^[A-Z][a-z]/.test(term)).join('. ')).map(termKey);
    const term = readTerms(text).find((candidate) => named.includes(termKey(candidate)));
    const role = subcategory.category === 'services' ? 'service' : isMachinePart(subcategory) ? 'part' : 'thing';
    const noun = term?.tokens.map((token) => token.text).join(' ') ?? '';
    return { noun, role, subcategory, isGeneral: !term, target: role === 'thing' ? undefined : target };
}
