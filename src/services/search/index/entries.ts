import {
    ATTRIBUTES,
    type Attribute,
    type AttributeValue,
    CONDITION_NAMES,
    type Term,
    type Unit,
    foldText,
    formatAttribute,
    readTerms,
    soundKey,
    stateName,
    termKey,
    tokenize,
    wordKey,
} from '@mercado-textil/domain';
import type { ListingRow } from '../../listings/listings.tables';
import { filingOf } from '../vocabulary/filing';
import { isShortNumber, lexicon } from '../vocabulary/lexicon';
import {
    LONGEST_START,
    PLACES,
    type Place,
    bandLexeme,
    boundLexemes,
    facetLexeme,
    keysOfTerm,
    priceBand,
    settingKey,
    shelfOf,
    startKey,
    useKey,
    wordLexeme,
} from './lexemes';

const UNIT_WORDS: Partial<Record<Unit, string>> = { kilo: 'kilo', meter: 'metro' };

/** A poster's misspellings are put right as a searcher's are, so that each finds the other. */
export const termsOf = (text: string) => readTerms(lexicon.respell(text));

const attributesOf = ({ attributes }: ListingRow) =>
    ATTRIBUTES.flatMap((attribute) => {
        const value = attributes[attribute.key];
        return value === undefined || value === false ? [] : [{ attribute, value }];
    });

function attributeText(attribute: Attribute, value: AttributeValue): string {
    if (attribute.key === 'shipsNationwide') return 'envío nacional';
    if (attribute.key === 'width') return `ancho ${value} m`;
    return attribute.type === 'number' ? '' : formatAttribute(attribute, value, 'es');
}

/** Which of its subcategory's products a listing's title names. */
export function productsOf({ category, subcategory, title }: ListingRow): string[] {
    const { products } = filingOf(category, subcategory);
    const subject = termsOf(title).filter((term) => !term.tokens[0]?.purpose);
    return subject.map(termKey).filter((key) => products.has(key));
}

const isMeasure = (term: Term) => term.tokens[0]?.type === 'measure';

function startsOf(terms: Term[]): string[] {
    return terms
        .flatMap((term) => term.tokens)
        .flatMap(({ type, key }) => {
            if (type === 'word') return [key.slice(0, 1), key.slice(0, LONGEST_START)];
            return /^\d{3,5}$/.test(key) ? [key.slice(0, 2), key.slice(0, 3)].filter((start) => start !== key) : [];
        })
        .map(startKey);
}

function keysByPlace(listing: ListingRow, fieldTexts: string[], namesProduct: boolean): Record<Place, string[]> {
    const filing = filingOf(listing.category, listing.subcategory);
    const title = termsOf(listing.title);
    const subject = title.filter((term) => !term.tokens[0]?.purpose);
    const fields = fieldTexts.flatMap(termsOf);
    const filed = [...filing.always, ...(namesProduct ? [] : filing.byDefault)];
    const setting = [...filing.setting, ...readTerms(UNIT_WORDS[listing.unit] ?? '').map(termKey)];
    // These count only as a whole: Nuevo León is neither new nor León, and vinipiel is not piel.
    const wholes = [...filed, ...readTerms(stateName(listing.state))];
    const asWhole = (term: Term) => (term.tokens.length > 1 || isMeasure(term) ? [termKey(term)] : keysOfTerm(term));

    return {
        title: [...subject.flatMap(keysOfTerm), ...startsOf(subject), ...setting.map(settingKey)],
        fields: [
            ...fields.flatMap(keysOfTerm),
            ...wholes.flatMap(asWhole),
            ...filing.uses.map(useKey),
            ...(['CMX', 'MEX'].includes(listing.state) ? [wordKey('mexico')] : []),
            ...startsOf([...fields, ...filed]),
        ],
        purpose: [...title.flatMap(keysOfTerm), ...startsOf(title)],
        description: termsOf(listing.description).flatMap(keysOfTerm),
    };
}

function attributeFacets(attribute: Attribute, value: AttributeValue): string[] {
    if (attribute.type === 'number') return boundLexemes(attribute, Number(value));
    if (attribute.type !== 'text') return [facetLexeme(attribute.key, value)];
    return termsOf(String(value))
        .flatMap(keysOfTerm)
        .map((key) => facetLexeme(attribute.key, key));
}

const SHORTEST_WORD = 3;

/** Words that the vocabulary lacks, and short numbers, since the 900 of a listed model is not half of 9000. */
function unknownWords(texts: string[]) {
    const spellings =
        texts
            .join(' ')
            .toLowerCase()
            .match(/\p{L}+|\d+/gu) ?? [];
    const words = [...new Set(spellings)].flatMap((spelling) => {
        if (isShortNumber(spelling)) return [{ key: spelling, sound: spelling, spelling }];
        const folded = foldText(spelling);
        const isWord = folded.length >= SHORTEST_WORD && tokenize(folded)[0]?.text === folded;
        if (!isWord || lexicon.has(folded) || lexicon.soundAlike(folded)) return [];
        return [{ key: wordKey(folded), sound: soundKey(folded), spelling }];
    });
    return [...new Map(words.map((word) => [word.key, word])).values()];
}

/** Everything that search knows of a listing. */
export function toEntry(listing: ListingRow) {
    const { price } = listing;
    const attributes = attributesOf(listing);
    const products = productsOf(listing);
    const fieldTexts = [
        listing.municipality,
        listing.condition === 'na' ? '' : CONDITION_NAMES[listing.condition].es,
        ...attributes.map(({ attribute, value }) => attributeText(attribute, value)),
    ];

    const places = new Map<string, Place>();
    const keys = keysByPlace(listing, fieldTexts, products.length > 0);
    for (const place of PLACES) for (const key of keys[place]) if (!places.has(key)) places.set(key, place);

    const facets = [
        ...(['kind', 'category', 'subcategory', 'condition', 'unit', 'state', 'ownerId'] as const).map((field) =>
            facetLexeme(field, listing[field]),
        ),
        ...['', listing.category, listing.subcategory].map((scope) =>
            bandLexeme(scope, price === null ? null : priceBand(price)),
        ),
        ...(listing.photos.length > 0 ? [facetLexeme('photos')] : []),
        ...(products.length > 0 ? products : ['']).map((product) => facetLexeme('product', product)),
        ...attributes.flatMap(({ attribute, value }) => attributeFacets(attribute, value)),
    ];
    const shelf = shelfOf(listing.kind, listing.featured);
    const numbers = attributes.filter(({ attribute }) => attribute.type === 'number');

    return {
        keys: [...places.keys()],
        facets,
        lexemes: [...[...places].map(([key, place]) => wordLexeme(place, key)), ...facets].map(
            (lexeme) => shelf + lexeme,
        ),
        amounts: {
            ...(price !== null && { price }),
            ...Object.fromEntries(numbers.map(({ attribute, value }) => [attribute.key, value])),
        },
        words: unknownWords([listing.title, listing.description, ...fieldTexts]),
    };
}
