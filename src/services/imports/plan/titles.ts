import {
    CATEGORY_NAMES,
    type Category,
    TITLE_LENGTH,
    cleanLine,
    countCharacters,
    cutText,
    foldText,
    perUnit,
} from '@mercado-textil/domain';
import { groupBy } from '../../groupBy';
import type { Product } from '../rows/products';

/** Two titles with the same key name the same thing. Signs stay, since "1/2" is not "1-2". */
export const titleKey = (title: string) =>
    foldText(title)
        .replace(/[\s.,;]+(?!\d)|\s+/g, ' ')
        .trim();

/** Cuts at a word. */
export function fitText(text: string, max: number): string {
    if (countCharacters(text) <= max) return text;
    const cut = cutText(text, max + 1);
    const pause = cut.search(/\s\S*$/);
    return (pause > max / 2 ? cut.slice(0, pause) : cutText(text, max)).trim();
}

/** A title of a length that a listing takes: "Lino" becomes "Tela Lino". */
export function fitTitle(title: string, category: Category): string {
    if (countCharacters(title) >= TITLE_LENGTH.min) return fitText(title, TITLE_LENGTH.max);
    return category === 'fabrics' ? `Tela ${title}` : `${title} (${CATEGORY_NAMES[category].short.es})`;
}

const DISTINGUISHING = [
    'brand',
    'model',
    'color',
    'size',
    'width',
    'weight',
    'material',
    'composition',
    'partNumber',
] as const;

/** What could tell a row from another of its name. Those under `lastResort` are used only if nothing else does. */
function traitsOf({ details, variants, terms, hints }: Product) {
    const stated = DISTINGUISHING.map(
        (key) => details[key] && `${key === 'width' ? 'ancho ' : ''}${details[key].cell}`,
    );
    const lines = (texts: (string | undefined)[]) => texts.map((text = '') => cleanLine(text));
    return {
        usual: lines([...stated, variants.map(({ cell }) => cell).join(' ')]),
        lastResort: lines([terms.unit && perUnit(terms.pack ?? terms.unit, 'es'), hints.heading]),
    };
}

function withSuffix(name: string, traits: string[]): string {
    const suffix = fitText(cleanLine(traits.join(' ')), TITLE_LENGTH.max / 2);
    return suffix ? `${fitText(name, TITLE_LENGTH.max - countCharacters(suffix) - 1)} ${suffix}` : name;
}

/** The titles that a row may have had, since namesakes come and go from one list to the next. */
export function titleForms(product: Product): string[] {
    const { usual, lastResort } = traitsOf(product);
    const traits = [...usual, ...lastResort].filter(Boolean);
    const pairs = traits.flatMap((trait, index) => traits.slice(index + 1).map((other) => [trait, other]));
    return [
        product.title,
        ...[...traits.map((trait) => [trait]), ...pairs].map((some) => withSuffix(product.name, some)),
    ];
}

/** Rows that share a name get what differs between them in their titles: "Gabardina Negro", "Gabardina Azul". */
export function tellNamesakesApart(products: Product[]): void {
    const unsettled = products.filter(({ name, listingId, correction }) => name && !listingId && !correction.title);
    for (const namesakes of groupBy(unsettled, ({ name }) => titleKey(name)).values()) {
        if (namesakes.length === 1) continue;
        const all = namesakes.map(traitsOf);
        const suffices = new Set(all.map(({ usual }) => usual.join())).size === namesakes.length;
        const traits = all.map(({ usual, lastResort }) => (suffices ? usual : [...usual, ...lastResort]));
        const differs = (traits[0] ?? []).map((first, index) => traits.some((other) => other[index] !== first));
        namesakes.forEach((product, at) => {
            product.title = withSuffix(
                product.name,
                (traits[at] ?? []).filter((_, index) => differs[index]),
            );
        });
    }
}
