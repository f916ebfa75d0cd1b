import {
    ATTRIBUTES,
    type Attribute,
    type AttributeValue,
    CONDITIONS,
    CONDITION_NAMES,
    type Term,
    type Unit,
    foldText,
    formatAttribute,
    readTerms,
    memoize,
    stateName,
    termKey,
    tokenize,
    wordKey,
} from '@mercado-textil/domain';
import { goodsTerms } from '../../matching/goodsTerms';
import { filingOf } from '../vocabulary/filing';
import { isShortNumber, lexicon } from '../vocabulary/lexicon';
import { identityOf } from './identity';
import { labelsOf } from './labels';
import type { EntrySource } from './source';
import {
    LONGEST_START,
    SPELLING,
    ZONES,
    type Zone,
    facetTerm,
    filedTerm,
    keysOfTerm,
    settingKey,
    startKey,
    useKey,
    wordTerm,
} from './terms';
import { numberVariants, wordVariants } from './variants';

const PURPOSE = /\s(?:para\s|p\/)/i;
const UNIT_WORDS: Partial<Record<Unit, string>> = { kilo: 'kilo', meter: 'metro' };

/** A poster's misspellings are put right as a searcher's are, so that each finds the other. */
export const termsIn = (text: string) => readTerms(lexicon.respell(text));

/** Towns, conditions and attributes have few values. */
const termsInField = memoize(termsIn);

const attributesOf = ({ attributes }: EntrySource) =>
    ATTRIBUTES.flatMap((attribute) => {
        const value = attributes[attribute.key];
        return value === undefined || value === false ? [] : [{ attribute, value }];
    });

function attributeText(attribute: Attribute, value: AttributeValue): string {
    if (attribute.key === 'shipsNationwide') return 'envío nacional';
    if (attribute.key === 'width') return `ancho ${value} m`;
    return attribute.type === 'number' || attribute.key === 'fits' ? '' : formatAttribute(attribute, value, 'es');
}

/** Which of its subcategory's products a listing's title names. */
function productsOf({ category, subcategory, title }: EntrySource, terms = termsIn(title)): string[] {
    const { products } = filingOf(category, subcategory);
    const subject = terms.filter((term) => !term.tokens[0]?.purpose);
    return subject.map(termKey).filter((key) => products.has(key));
}

/** Texts that find a listing without saying what it is. */
const asidesOf = ({ attributes, sku }: EntrySource) => [String(attributes.fits ?? ''), sku ?? ''];

const isMeasure = (term: Term) => term.tokens[0]?.type === 'measure';

const asWhole = (term: Term) => (term.tokens.length > 1 || isMeasure(term) ? [termKey(term)] : keysOfTerm(term));

function startsOf(terms: Term[]): string[] {
    return terms
        .flatMap((term) => term.tokens)
        .flatMap(({ type, key }) => {
            if (type === 'word') return [key.slice(0, LONGEST_START)];
            return /^\d{3,5}$/.test(key) ? [key.slice(0, 2), key.slice(0, 3)].filter((start) => start !== key) : [];
        })
        .map(startKey);
}

function keysByZone(
    listing: EntrySource,
    title: Term[],
    fieldTexts: string[],
    namesProduct: boolean,
): Record<Zone, string[]> {
    const filing = filingOf(listing.category, listing.subcategory);
    const subject = title.filter((term) => !term.tokens[0]?.purpose);
    const fields = fieldTexts.flatMap(termsInField);
    const asides = asidesOf(listing);
    const filed = [...filing.always, ...(namesProduct ? [] : filing.byDefault)];
    const setting = [...filing.setting, ...termsInField(UNIT_WORDS[listing.unit] ?? '').map(termKey)];
    // These count only as a whole: Nuevo León is neither new nor León, and vinipiel is not piel.
    const wholes = [...filed, ...termsInField(stateName(listing.state))];

    return {
        title: [
            ...subject.flatMap(keysOfTerm),
            ...startsOf(subject),
            ...numberVariants(listing.title.split(PURPOSE)[0] ?? ''),
        ],
        fields: [
            ...fields.flatMap(keysOfTerm),
            ...wholes.flatMap(asWhole),
            ...setting.map(settingKey),
            ...wordVariants(subject),
            ...[...fieldTexts, listing.sku ?? ''].flatMap(numberVariants),
            ...(['CMX', 'MEX'].includes(listing.state) ? [wordKey('mexico')] : []),
            ...startsOf([...fields, ...filed]),
        ],
        purpose: [
            ...[...title, ...asides.flatMap(termsInField)].flatMap(keysOfTerm),
            ...startsOf(title),
            ...wordVariants(title.filter((term) => !subject.includes(term))),
            ...[listing.title, ...asides].flatMap(numberVariants),
            ...filing.uses.map(useKey),
        ],
        description: [...termsIn(listing.description).flatMap(keysOfTerm), ...numberVariants(listing.description)],
    };
}

function attributeFacets(attribute: Attribute, value: AttributeValue): string[] {
    if (attribute.type !== 'text') return [facetTerm(attribute.key, value)];
    return ['', ...termsInField(String(value)).flatMap(keysOfTerm)].map((key) => facetTerm(attribute.key, key));
}

const SHORTEST_WORD = 3;

/** Words that the vocabulary lacks, and short numbers, since the 900 of a listed model is not half of 9000. */
function unknownWords(texts: string[]) {
    const spellings =
        texts
            .join(' ')
            .toLowerCase()
            .match(/\p{L}+|\d+/gu) ?? [];
    return [...new Set(spellings)].filter((spelling) => {
        if (isShortNumber(spelling)) return true;
        const folded = foldText(spelling);
        if (folded.length < SHORTEST_WORD || lexicon.has(folded)) return false;
        return tokenize(folded)[0]?.text === folded && !lexicon.soundAlike(folded);
    });
}

/** A request for goods that names no condition will take either. */
const conditionsOf = ({ kind, category, condition }: EntrySource) =>
    kind === 'request' && category !== 'services' && condition === 'na' ? CONDITIONS : [condition];

/** Everything that a listing is found by. */
export function toEntry(listing: EntrySource): string[] {
    const attributes = attributesOf(listing);
    const title = termsIn(listing.title);
    const products = productsOf(listing, title);
    const fieldTexts = [
        listing.municipality,
        listing.condition === 'na' ? '' : CONDITION_NAMES[listing.condition].es,
        ...attributes.map(({ attribute, value }) => attributeText(attribute, value)),
    ];

    const zones = new Map<string, Zone>();
    const keys = keysByZone(listing, title, fieldTexts, products.length > 0);
    for (const zone of ZONES) for (const key of keys[zone]) if (!zones.has(key)) zones.set(key, zone);

    const terms = [
        ...[...zones].map(([key, zone]) => wordTerm(zone, key)),
        ...(['kind', 'category', 'unit', 'state'] as const).map((field) => facetTerm(field, listing[field])),
        ...conditionsOf(listing).map((condition) => facetTerm('condition', condition)),
        filedTerm({ category: listing.category, slug: listing.subcategory }),
        ...(listing.photos.length > 0 ? [facetTerm('photos')] : []),
        ...goodsTerms(listing),
        ...attributes.flatMap(({ attribute, value }) => attributeFacets(attribute, value)),
        ...identityOf(listing),
        ...labelsOf(listing, new Set(keys.title)),
        ...unknownWords([listing.title, listing.description, ...fieldTexts, ...asidesOf(listing)]).map((word) =>
            facetTerm(SPELLING, word),
        ),
    ];
    return [...new Set(terms)];
}
