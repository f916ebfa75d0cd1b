import { MAX_PHOTOS } from '@mercado-textil/domain';
import { groupBy } from '../../groupBy';
import { mapPaced } from '../../pacing';
import type { Product } from '../rows/products';
import { plainWords } from '../tables/labels';
import type { ImportPhoto } from '../types';

/** File names spell a code with any separator, or none. */
const withoutSeparators = (text = '') => plainWords(text).replaceAll(' ', '');
const stemOf = (fileName: string) => fileName.replace(/\.[a-z]{3,4}$/i, '');
const COPY_NUMBER = /(?: ?\(\d+\)|[-_ ](?:\d\d?|[a-d]))$/i;

function photoFinder(products: Product[]) {
    const entries = products.flatMap((product) =>
        [product, ...(product.combines ?? [])].map((row) => ({ row, product })),
    );
    const byCode = groupBy(entries, ({ row }) => withoutSeparators(row.sku));
    const byTitle = groupBy(entries, ({ row }) => withoutSeparators(row.title));
    const wordSets = entries.map(({ row, product }) => ({
        product,
        words: new Set(plainWords(`${row.title} ${row.details.color?.cell ?? ''} ${row.sku ?? ''}`).split(' ')),
    }));
    const only = (found: { product: Product }[] = []) =>
        found.every(({ product }) => product === found[0]?.product) ? found[0]?.product : undefined;
    const exactly = (text: string) =>
        withoutSeparators(text)
            ? (only(byCode.get(withoutSeparators(text))) ?? only(byTitle.get(withoutSeparators(text))))
            : undefined;

    function byLeadingCode(stem: string): Product | undefined {
        const [, code = ''] = /^(\S*\d[^\s_]*)[\s_]+\p{L}/u.exec(stem) ?? [];
        return code.length >= 3 ? only(byCode.get(withoutSeparators(code))) : undefined;
    }

    function byWords(stem: string): Product | undefined {
        const words = plainWords(stem).split(' ');
        if (!words.some((word) => /^\p{L}{4}/u.test(word))) return undefined;
        return only(wordSets.filter((entry) => words.every((word) => entry.words.has(word))));
    }

    return (fileName: string) => {
        const stem = stemOf(fileName);
        const bare = stem.replace(COPY_NUMBER, '');
        // "12-1" is the first photo of code 12 before it is code 121.
        const asCopy =
            /^\d+[-_ ]\d$/.test(stem) &&
            !byCode.get(withoutSeparators(stem))?.some(({ row }) => /\D/.test(row.sku ?? ''));
        return (
            (asCopy ? undefined : exactly(stem)) ??
            exactly(bare) ??
            byLeadingCode(stem) ??
            byWords(stem) ??
            byWords(bare)
        );
    };
}

/** Gives each photo to the row that its file is named after, if just one is, or to the row that the seller chose. */
export async function placePhotos(photos: ImportPhoto[], products: Product[]) {
    const placed = new Map<Product, string[]>();
    const unplaced: ImportPhoto[] = [];
    if (photos.length === 0) return { placed, unplaced };
    const find = photoFinder(products);
    const byId = new Map(products.flatMap((product) => (product.combines ?? [product]).map(({ id }) => [id, product])));
    const collator = new Intl.Collator('es', { numeric: true });
    const ordered = photos.toSorted((a, b) => collator.compare(stemOf(a.name), stemOf(b.name)));

    await mapPaced(ordered, (photo) => {
        const product = photo.row === undefined ? find(photo.name) : byId.get(photo.row);
        const keys = (product && placed.get(product)) ?? [];
        if (product && keys.length < MAX_PHOTOS[product.kind]) placed.set(product, [...keys, photo.key]);
        else unplaced.push(photo);
    });
    return { placed, unplaced };
}
