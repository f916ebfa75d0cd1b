import {
    COLORS,
    brandNames,
    capitalized,
    findColor,
    lazy,
    readTerms,
    splitColors,
    termKey,
} from '@mercado-textil/domain';
import type { EntrySource } from './source';
import { LABEL_FIELDS, facetTerm } from './terms';

const keyed = (names: string[]) => names.map((name) => ({ name, keys: readTerms(name).map(termKey) }));
const brands = lazy(() => keyed(brandNames()));
const colors = lazy(() => keyed(COLORS.map(({ name }) => name.es)));

const namedIn = (titleKeys: Set<string>, known: ReturnType<typeof keyed>) =>
    known.filter(({ keys }) => keys.every((key) => titleKeys.has(key))).map(({ name }) => name);

const tidy = (name: string) => capitalized(name.toLowerCase());

/** The brand and the colors that a listing gives or its title names, as refinements show them. */
export function labelsOf({ category, attributes: { brand, color } }: EntrySource, titleKeys: Set<string>): string[] {
    if (category === 'services') return [];
    if (category === 'machinery') {
        const names = brand ? [tidy(String(brand))] : namedIn(titleKeys, brands());
        return names.map((name) => facetTerm(LABEL_FIELDS.brand, name));
    }
    const given = splitColors(String(color ?? '')).map((name) => findColor(name)?.name.es ?? tidy(name));
    return [...given, ...namedIn(titleKeys, colors())].map((name) => facetTerm(LABEL_FIELDS.color, name));
}
