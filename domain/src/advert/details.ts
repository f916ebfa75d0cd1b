import { PRICE_PLACES, fitsPlaces } from '../amounts';
import { isMachinePart } from '../catalog';
import {
    type AttributeKey,
    type AttributeValue,
    type Attributes,
    attributeTextMax,
    attributesFor,
} from '../listing/attributes';
import { joinColors } from '../listing/colors';
import type { Kind } from '../listing/terms';
import { type Found, namedPhrases, phraseTable } from '../search/phrases';
import { brandNames } from '../search/vocabulary';
import { modelOf, partNumberOf, fitsOf } from './codes';
import { colorNames } from './cues/colors';
import { readingsOf } from './figures';
import { type Passage, type Span, textOf } from './passage';

const FIBER = 'algodón|poliéster|poly|elastano|spandex|licra|nylon|lino|lana|rayón|viscosa|acrílico|seda';
const METERS = 'm|mt(s)|metro(s)|cm(s)';
const GOODS = 'pieza(s)|pza(s)|pz(s)|prendas|playeras|pantalones|camisas';

const facts = namedPhrases({
    voltage: '110|220|440 v|volt(s)|voltios, luz|corriente|voltaje 110|220|440',
    composition: `0 % de? ${FIBER}`,
    width: `ancho de? 0, 0 ${METERS}? de ancho, ancho es de 0`,
    weight: '0 oz|onzas|g|gr(s)|gramos|gsm',
    size: '0 cm|mm',
    weeklyCapacity: `0 mil? ${GOODS}? por|x semana, 0 mil? ${GOODS}? a la semana, 0 mil? ${GOODS}? semanales`,
    minimumOrder: 'mínim@ de? compra|venta? de? 0 mil?',
    shipsNationwide:
        'envío(s)|enviamos gratis? a tod@ méxico, envío(s)|enviamos gratis? a tod@ el|la país|república, envío(s) nacional(es)',
    givesInvoice: 'factura, facturo, facturamos, facturad@, facturación',
    none: `no|sin se|doy|damos|hay|incluye|manejo? factura|facturo|facturamos, factura original, no hago|hay|hacemos envío(s), ancho de? 0 "|pulgadas,
        mínim@ de? compra|venta? de? 0 mil? pesos|docena(s)|gruesa(s)|millar(es)|caja(s)|rollo(s), 0 y|a|x 0 cm|mm, $ 0`,
});

const brands = phraseTable(() => brandNames().map((name) => [name, name] as const), 'stem');

/** The one value that all the finds agree on. */
const only = <Value>(values: Value[]) => (values.every((value) => value === values[0]) ? values[0] : undefined);

function numberIn({ words }: Passage, { at, next }: Span): number | undefined {
    const digits = words.slice(at, next).filter(({ type, text }) => type === 'number' || text === 'mil');
    const [value, another] = readingsOf({ amount: digits.map(({ text }) => text).join(' ') }, PRICE_PLACES);
    return another === undefined ? value : undefined;
}

/** A width is written in meters or in centimeters. */
const inMeters = (width = 0) => (width < 4 ? width : width >= 80 && Number.isInteger(width) ? width / 100 : undefined);

function readColors({ words, mentionAt }: Passage): string {
    // Rosa is also a person's name.
    const named = colorNames
        .findAll(words)
        .filter(
            ({ at }) =>
                !/^(sra|srita|señora|con|doña|santa)$/.test(words[at - 1]?.text ?? '') &&
                mentionAt[at]?.senses[0]?.strength !== 'nouns',
        );
    return named.length > 0 ? joinColors([...new Set(named.map(({ value }) => value))]) : '';
}

const ownBrands = (passage: Passage) =>
    brands.findAll(passage.words).filter(({ at }) => passage.mentionAt[at]?.link !== 'purpose');
const written = (passage: Passage, spans: Span[]) => spans.map((span) => textOf(passage, span).toLowerCase());
const number = (passage: Passage, spans: Span[]) => only(spans.map((span) => numberIn(passage, span)));
const isPart = ({ goods }: Passage) => goods !== undefined && isMachinePart(goods);

const WITHOUT_FACTS = new Set<AttributeKey>(['brand', 'model', 'partNumber', 'fits', 'color']);

/** Each reader is given the `facts` that bear its attribute's name. Those of the brand and the model get the brands. */
const READERS: Partial<Record<AttributeKey, (passage: Passage, spans: Found<string>[]) => AttributeValue | undefined>> =
    {
        brand: (_passage, spans) => only(spans.map(({ value }) => value)),
        model: (passage, spans) => (isPart(passage) ? undefined : modelOf(passage, spans[0])),
        partNumber: (passage) => partNumberOf(passage, isPart(passage)),
        fits: (passage) => (isPart(passage) ? fitsOf(passage) : undefined),
        voltage: (passage, spans) => number(passage, spans)?.toString(),
        composition: (passage, spans) => [...new Set(written(passage, spans))].slice(0, 3).join(' '),
        width: (passage, spans) => inMeters(number(passage, spans)),
        weight: (passage, spans) => only(written(passage, spans)),
        color: readColors,
        size: (passage, spans) => only(written(passage, spans)),
        weeklyCapacity: number,
        minimumOrder: number,
        shipsNationwide: (_passage, spans) => spans.length > 0,
        givesInvoice: (_passage, spans) => spans.length > 0,
    };

/** The attributes of the goods' category that a passage states plainly. */
export function readAttributes(passage: Passage, kind: Kind): Attributes | undefined {
    const { goods } = passage;
    if (!goods) return undefined;
    const found = facts.findAll(passage.words);
    let makes: Found<string>[] | undefined;
    let stated: Attributes | undefined;
    for (const attribute of attributesFor(goods.category, kind)) {
        const spans = found.length > 0 ? found.filter((fact) => fact.value === attribute.key) : found;
        if (spans.length === 0 && !WITHOUT_FACTS.has(attribute.key)) continue;
        const isOfMake = attribute.key === 'brand' || attribute.key === 'model';
        const value = READERS[attribute.key]?.(passage, isOfMake ? (makes ??= ownBrands(passage)) : spans);
        if (!value) continue;
        const fits =
            attribute.type === 'number'
                ? Number(value) <= attribute.max && fitsPlaces(Number(value), attribute.places)
                : attribute.type !== 'text' || String(value).length <= attributeTextMax(attribute);
        if (fits) stated = { ...stated, [attribute.key]: value };
    }
    return stated;
}
