import {
    CATEGORY_NAMES,
    type Category,
    TITLE_LENGTH,
    cleanLine,
    countCharacters,
    cutText,
    foldText,
} from '@mercado-textil/domain';
import type { Product } from '../rows/products';

/** Two titles with the same key name the same thing. Signs stay, since "1/2" is not "1-2". */
export const titleKey = (title: string) =>
    foldText(title)
        .replace(/[\s.,;]+(?!\d)|\s+/g, ' ')
        .trim();

export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
    const groups = new Map<string, Item[]>();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key) ?? [];
        group.push(item);
        groups.set(key, group);
    }
    return groups;
}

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

const TELLING = [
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

function traitsOf({ details, variants }: Product): string[] {
    const texts = [...TELLING.map((key) => details[key]?.cell), variants.map(({ cell }) => cell).join(' ')];
    return texts.map((text, index) =>
        cleanLine(text && TELLING[index] === 'width' ? `ancho ${text}` : `${text ?? ''}`),
    );
}

/** Rows that share a name get what differs between them in their titles: "Gabardina Negro", "Gabardina Azul". */
export function tellNamesakesApart(products: Product[]): void {
    const unsettled = products.filter(({ name, listingId, correction }) => name && !listingId && !correction.title);
    for (const namesakes of groupBy(unsettled, ({ name }) => titleKey(name)).values()) {
        if (namesakes.length === 1) continue;
        const traits = namesakes.map(traitsOf);
        const differs = (traits[0] ?? []).map((first, index) => traits.some((other) => other[index] !== first));
        namesakes.forEach((product, at) => {
            const suffix = fitText(
                cleanLine((traits[at] ?? []).filter((_, index) => differs[index]).join(' ')),
                TITLE_LENGTH.max / 2,
            );
            product.title = cleanLine(
                `${fitText(product.name, TITLE_LENGTH.max - countCharacters(suffix) - 1)} ${suffix}`,
            );
        });
    }
}
