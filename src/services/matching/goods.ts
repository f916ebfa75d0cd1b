import {
    type HeadNoun,
    type Subcategory,
    findColor,
    findSubcategory,
    foldText,
    guessSubcategory,
    headNoun,
    isCatchAll,
    readTerms,
    termKey,
} from '@mercado-textil/domain';
import type { ListingRow } from '../listings/listings.tables';
import { alsoSearchedAt } from '../search/vocabulary/alsoSearched';
import { SETTING_KEYS, filingOf } from '../search/vocabulary/filing';
import { lexicon } from '../search/vocabulary/lexicon';
import { familiesIn, familyOfSubcategory, isSewing } from './garments';

// What a listing sells or seeks, read from its title first and its filing second. docs/matching.md has examples.

export type Described = Pick<ListingRow, 'kind' | 'category' | 'subcategory' | 'title' | 'description'>;

export interface Goods {
    /** A subcategory as `category/slug`, or `SEWING`. */
    group: string;
    /** One of the group's products, or `ANY`. */
    product: string;
}

/** The words name the group, but none of its products: "tela para camisa", "taller de costura". */
export const ANY = '*';
/** Filed in a group whose products it does not name, so that only a request for any of them reaches it. */
const UNLISTED = '?';
const SEWING = 'services/sewing';

/** Services whose listed products are different trades. In the others, they are steps of one. */
const MIXED_SERVICES = ['piel-calzado', 'procesos-especiales', 'calidad-capacitacion', 'fletes-renta'];
const PRINTING = ['serigrafia', 'sublimacion-dtf'];
const MOST_ITEMS = 6;
const MOST_WORDS = 4;

const EXTRAS = /\s(?:(?:con|sin|incluye)\s|c\/).*/i;
const PURPOSE = /\s(?:para\s|p\/).*/i;
const SEPARATOR = /,(?!\d)|[+;:]|\s(?:y\/o|[yeo/])\s/i;
/** Printing with no technique named. */
const ANY_PRINTING = /^(?!.*(?:serigraf|sublim|dt[fg]|vinil)).*estamp/;
const ALTERATIONS = /\b(?:compostur|arregl|ajust|bastill|zurcid|remiend|entall|entub)/;

const keysOf = (text: string) => readTerms(text).map(termKey);
const [STRETCH] = keysOf('licra');
const LEFTOVER_KEYS = keysOf('saldo, retazo, lote, remate, rollo');
/** Search tells these apart, but whoever asks for one wants to hear of the others. */
const CLOSE_PRODUCTS = [
    'gabardina, sarga, dril',
    'jersey, chifón',
    'felpa, french terry',
    'polar, micropolar',
    'rayón, chalis',
    'lona, loneta',
    'guata, relleno, delcrón',
    'cordón, jareta',
    'licra, polilicra',
    'dobladilladora, puntada invisible',
    'banda, correa',
].map(keysOf);

const productOf = (key: string) => CLOSE_PRODUCTS.find((keys) => keys.includes(key))?.[0] ?? key;
const groupOf = ({ category, slug }: Subcategory) => `${category}/${slug}`;
const isVague = ({ slug }: Subcategory) => isCatchAll(slug) || slug === 'saldos';
const isSpecific = (head?: HeadNoun): head is HeadNoun => !!head && !head.isGeneral;

/** The words that tell one thing from another where the catalog has no name for it. */
const tellingKeys = (text: string) =>
    readTerms(text)
        .filter(({ tokens: [first] }) => first?.type === 'word' && !findColor(first.text))
        .map(termKey)
        .filter((key) => !SETTING_KEYS.includes(key) && !LEFTOVER_KEYS.includes(key))
        .slice(0, MOST_WORDS);

function namedProducts({ category, slug }: Subcategory, text: string): string[] {
    const { products } = filingOf(category, slug);
    return keysOf(text)
        .filter((key) => products.has(key) && !SETTING_KEYS.includes(key))
        .map(productOf);
}

function productsIn(subcategory: Subcategory, text: string, noun: string, isOffer: boolean): string[] {
    const { category, slug } = subcategory;
    const { products, always, byDefault } = filingOf(category, slug);
    if (isCatchAll(slug)) return tellingKeys(text);
    if (products.size === 0 || (category === 'services' && !MIXED_SERVICES.includes(slug))) return [slug];
    const named = namedProducts(subcategory, text);
    const general = [...SETTING_KEYS, ...LEFTOVER_KEYS, ...always.map(termKey)];
    const own = keysOf(noun).find((key) => !general.includes(key));
    // An offer also answers to its other words: "tinta plastisol" to whoever asks for plastisol.
    const words = isOffer ? tellingKeys(text) : [];
    if (named.length > 0) return [...named, ...[...words, own ?? []].flat().map(productOf)];
    if (!own) return [];
    const otherNames = alsoSearchedAt([own], 0).flatMap(({ way }) => (way.length === 1 ? way : []));
    // As in search, a charmeuse does for whoever wants satín, but not the other way round.
    return [own, ...otherNames, ...(isOffer ? byDefault.map(termKey) : [])].map(productOf);
}

function goodsIn(subcategory: Subcategory, text: string, noun: string, isOffer: boolean): Goods[] {
    const products = productsIn(subcategory, text, noun, isOffer);
    return (products.length > 0 ? products : [ANY]).map((product) => ({ group: groupOf(subcategory), product }));
}

/** The head of one item of a title. "Retazos de mezclilla" is about its cloth. */
function headOf(text: string): HeadNoun | undefined {
    const head = headNoun(text);
    if (!head?.noun || head.subcategory.slug !== 'saldos') return head;
    const cloth = headNoun(foldText(text).replace(head.noun.split(' ')[0] ?? '', ''));
    return isSpecific(cloth) && cloth.subcategory.category === 'fabrics' ? cloth : head;
}

/** Where the words put an item, when they are surer than its filing. */
function titledSubcategory(filed: Subcategory, text: string, head?: HeadNoun): Subcategory | undefined {
    if (!head || isVague(head.subcategory) || (head.isGeneral && !isVague(filed))) return undefined;
    if (head.subcategory.category === filed.category) return head.subcategory;
    if (head.isGeneral) return undefined;
    // Mechanics file themselves under the machines that they repair.
    if (head.subcategory.slug === 'mecanico') return filed.category === 'machinery' ? head.subcategory : undefined;
    // "Encaje" is a cloth or a trim, as its poster filed it, but an entretela filed among cloths is still a trim.
    const within = guessSubcategory(text, filed.category);
    if (within && !isVague(within)) return within;
    return filed.category === 'services' || head.role === 'service' ? undefined : head.subcategory;
}

/** The first item of "popelina, gabardina y lino con licra" and each further one that is goods of the same sort. */
function itemsIn({ category }: Subcategory, title: string) {
    const plain = title.replace(EXTRAS, '');
    const [first = '', ...others] = plain.replace(PURPOSE, '').split(SEPARATOR).slice(0, MOST_ITEMS);
    const head = headOf(plain);
    const role = category === 'services' ? 'service' : head?.role === 'part' ? 'part' : 'thing';
    const further = others.flatMap((text) => {
        const other = headOf(text);
        if (!isSpecific(other) || !other.noun) return [];
        const [key] = keysOf(text.replace(/^[\s\d]+/, ''));
        // In "algodón y licra" the second is what the cloth is made of.
        const isItem = key === keysOf(other.noun)[0] && key !== STRETCH;
        return isItem && other.subcategory.category === category && other.role === role ? [{ text, head: other }] : [];
    });
    const rest = others.filter((text) => !further.some((item) => item.text === text));
    return { first: { text: [first, ...rest].join(', '), head }, further };
}

function sewingGoods({ kind, subcategory, description }: Described, title: string): Goods[] {
    if (ALTERATIONS.test(foldText(title))) return [{ group: 'services/alterations', product: 'alterations' }];
    const [named, filed] = [familiesIn(title), familyOfSubcategory(subcategory)];
    // A workshop does all that it mentions, while a request is for what it says first.
    const mentions = [named, filed, familiesIn(description)];
    const families = kind === 'offer' ? mentions.flat() : (mentions.find((some) => some.length > 0) ?? []);
    return (families.length > 0 ? families : [ANY]).map((product) => ({ group: SEWING, product }));
}

function serviceGoods(listing: Described, filed: Subcategory, title: string): Goods[] {
    const { first, further } = itemsIn(filed, title);
    // In "taller con bordado" only the extra tells the trade, while "contabilidad para talleres" has none.
    const isGeneral = !isSpecific(first.head) && familiesIn(title).length === 0;
    const main = isGeneral ? { text: title, head: headNoun(title.replace(/\spara taller.*/i, '')) } : first;
    const titled = [main, ...further].flatMap(({ text, head }) => titledSubcategory(filed, text, head) ?? []);
    // "Bordado de polos" is embroidery wherever it is filed, while "polos bordados" must be sewn too.
    const [opening = ''] = foldText(title).split(main.head?.noun || '\n');
    const saysSewing = familiesIn(opening).length > 0 || /confecc/.test(foldText(title));
    const isFiledLoosely = isCatchAll(filed.slug) || (filed.slug === 'confeccion' && !saysSewing);
    // A garment's name says what is printed or washed as well as what is sewn.
    const isSewn = isSewing(filed.slug) || isCatchAll(filed.slug) || /maquil|confecc/.test(foldText(title));
    const trades = [
        ...titled.filter(({ slug }) => isSewn || !isSewing(slug)),
        ...(isFiledLoosely && titled.length > 0 ? [] : [filed]),
    ];
    const isAnyPrinting = ANY_PRINTING.test(foldText(title)) && trades.some(({ slug }) => PRINTING.includes(slug));
    const techniques = isAnyPrinting ? PRINTING : [];
    return [...trades, ...techniques.flatMap((slug) => findSubcategory('services', slug) ?? [])].flatMap((trade) =>
        isSewing(trade.slug)
            ? sewingGoods(listing, title)
            : goodsIn(trade, title, first.head?.noun ?? '', listing.kind === 'offer'),
    );
}

function productGoods({ kind }: Described, filed: Subcategory, title: string): Goods[] {
    const isOffer = kind === 'offer';
    const { first, further } = itemsIn(filed, title);
    const { text, head } = first;
    const noun = isSpecific(head) ? head.noun : '';
    // A word such as "chifón" or "plancha" is a product of several subcategories, and its poster knows which.
    const isFiledByNoun = !noun.includes(' ') && !isVague(filed) && namedProducts(filed, noun).length > 0;
    const titled = (!isFiledByNoun && titledSubcategory(filed, title, head)) || filed;
    const goods = [
        ...goodsIn(titled, text, noun, isOffer),
        ...further.flatMap((item) => goodsIn(item.head.subcategory, item.text, item.head.noun, isOffer)),
    ];
    if (titled === filed || !isOffer || head?.role !== 'thing') return goods;
    const alsoFiled = namedProducts(filed, text);
    return [
        ...goods,
        ...(alsoFiled.length > 0 ? alsoFiled : [UNLISTED]).map((product) => ({ group: groupOf(filed), product })),
    ];
}

/** The main goods come first. */
export function goodsOf(listing: Described): Goods[] {
    const filed = findSubcategory(listing.category, listing.subcategory);
    if (!filed) return [];
    const title = lexicon.respell(listing.title);
    return (filed.category === 'services' ? serviceGoods : productGoods)(listing, filed, title);
}

/** The kind of machine that a part is for, when the title names it. A brand alone does not tell. */
export function machineOf({ category, title }: Described): string | undefined {
    const head = category === 'machinery' ? headNoun(title) : undefined;
    if (head?.role !== 'part' || !head.target) return undefined;
    const { always, products } = filingOf(category, head.target.slug);
    const names = [...always.map(termKey), ...products].filter((key) => !SETTING_KEYS.includes(key));
    // One part often fits several machines.
    const isOnlyOne = !SEPARATOR.test(PURPOSE.exec(title)?.[0] ?? title);
    return isOnlyOne && keysOf(title).some((key) => names.includes(key)) ? head.target.slug : undefined;
}
