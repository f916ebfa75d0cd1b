import { type Figure, readingsOf } from './figures';
import { MEASURE_NAME, type Measure, PIECE, measureNamed } from './measures';
import { type Span, words } from './passage';
import { type Subject, namesGoods } from './subject';

/** "300 metros", "5 cajas", "3 rectas" */
export interface Count extends Span {
    amount: number;
    measure: Measure;
    /** "Rollos de 50 metros" says what each holds, not how much there is. */
    holder?: Measure;
    /** It counts the goods by their own name, as in "3 rectas". */
    isPartOfName: boolean;
}

const MEASURE_AFTER = words`^ ?(${MEASURE_NAME})`;
const HOLDER_BEFORE = words`\b(ro(?:ll|y)os?|conos?|cajas?|paquetes?|paq|bolsas?|bultos?|pacas?|piezas?|carretes?|madejas?|cubetas?)\b[^\d$]{0,40}?\b(?:de|con|c/|trae|traen)(?: aprox\.?)? ?$|\b(rollo|cono|caja|paquete|bolsa) $`;
const HOLDER_AFTER = words`^\.? ?(?:aprox\.? )?(?:c/u|cada un[oa]|(?:por|x|cada|el|/) ?(${MEASURE_NAME}))`;
const NOT_STOCK_BEFORE = words`\b(?:ancho|anchura|largo|alto|mide|medidas?|minim[oa]s?|min|desde|partir|mas de|arriba de|mayoreo|comprando|compra|llevando|llevas|rinde|rendimiento
    |capacidad|produccion|tallas?|calibre|numero|no\.|modelo|del|cortes de|tramos de|pedidos de|taller con|cada|los|las)(?: (?:de|es|compra|venta))*[:.]? ?$|\d ?[x-] ?$`;
const NOT_STOCK_AFTER = words`^\.? ?(?:de (?:ancho|largo|alto|capacidad|minimo)|ancho(?!:? (?:de )?\d)|minimo(?!:? (?:de )?\d)|en adelante|o mas|x ?\d
    |(?:[a-z]+ )?(?:(?:por|a la|al|x|cada|/) ?(?:semana|dia|mes|hora|quincena)|semanal|diari|mensual))`;
const STOCK_BEFORE =
    /\b(?:tengo|tenemos|hay|quedan?|son|cantidad|existencias?|disponibles?|stock|ocupo|necesito|ultim[oa]s)(?: (?:solo|como|unos|unas))?:? $/;
const STOCK_AFTER = /^ (?:disponibles|en existencia|en stock|iguales)\b/;
const PACK_BEFORE = /\b(?:cajas?|paquetes?|paq\.?|bolsas?) (?:de |con |c\/ ?)$/;
const FEATURE = /^ ?(?:hilos|agujas|cabez|estaciones|brazos|colores|hoyos|puntadas|pulg|hp\b|mesas)/;

const OPENS_ADVERT = /(?:^|tengo|necesito|ocupo|vendo|remato|busco|compro|venden|lote de) ?$/;
const WIDEST_CLOTH = 3.5;

interface Counted {
    measure: Measure;
    /** How much of the following text names the measure. */
    length: number;
    isPartOfName: boolean;
}

/** What a figure counts: a measure, the goods by name, or pieces left unsaid as in "tengo 3". */
function countedBy({ amount, before, after }: Figure, { category, subcategory }: Subject): Counted | undefined {
    const goods = { measure: PIECE, length: 0, isPartOfName: true };
    if (subcategory?.slug === 'empaque' && /^ (?:bolsas|cajas)/.test(after)) return goods;
    const [text = '', name = ''] = MEASURE_AFTER.exec(after) ?? [];
    const measure = measureNamed(name);
    if (measure === PIECE && !/^(?:pie[zs]|p[zsc]|u[nd]i?[ds]|cono)/.test(name)) return goods;
    if (measure) return { measure, length: text.length, isPartOfName: false };
    if (category === 'fabrics') return undefined;

    const noun = /^ ([a-zñ]{4,})/.exec(after)?.[1] ?? '';
    const isFeature = category !== 'trims' && FEATURE.test(after) && parseFloat(amount) < 25;
    if (!isFeature && (noun.endsWith('s') || OPENS_ADVERT.test(before)) && namesGoods(noun)) return goods;
    const isBare =
        STOCK_AFTER.test(after) || (STOCK_BEFORE.test(before) && /^ ?(?:$|[\n|.,!]|a \$|en \$|y )/.test(after));
    const isPackSize = PACK_BEFORE.test(before) && !/^ ?(?:x|cm|mm|")/.test(after);
    return isBare || isPackSize ? { ...goods, isPartOfName: false } : undefined;
}

function amountOf(figure: Figure, measure: Measure): number | undefined {
    const readings = readingsOf(figure, measure.size ? 3 : 2);
    // Nobody stocks "1.500 piezas" in thousandths, but kilos are weighed in them.
    const amount = readings.length > 1 && measure.unit === 'kilo' ? undefined : readings.pop();
    const isWidth = measure.unit === 'meter' && Number(amount) < WIDEST_CLOTH && !Number.isInteger(amount);
    return isWidth ? undefined : amount;
}

function holderOf(before: string, rest: string): Measure | undefined {
    const each = HOLDER_AFTER.exec(rest);
    return (
        measureNamed(HOLDER_BEFORE.exec(before)?.slice(1).join('')) ??
        (each ? (measureNamed(each[1]) ?? PIECE) : undefined)
    );
}

/** The figures that count goods: not widths, minimum orders, capacities or a machine's specifications. */
export function findCounts(figures: Figure[], subject: Subject): Count[] {
    return figures.flatMap((figure) => {
        const { start, end, before, after } = figure;
        const counted = figure.hasSign ? undefined : countedBy(figure, subject);
        if (!counted || counted.measure.basis === 'other' || counted.measure.basis === 'lot') return [];
        const { measure, length, isPartOfName } = counted;
        const isAccessory = /\b(?:con|incluye) $/.test(before) && !PACK_BEFORE.test(before);
        if (subject.category === 'machinery' && (isAccessory || (measure.unit ?? 'piece') !== 'piece')) return [];

        const rest = after.slice(length);
        const amount = amountOf(figure, measure);
        if (!amount || NOT_STOCK_BEFORE.test(before) || NOT_STOCK_AFTER.test(rest)) return [];
        const holder = holderOf(before, rest);
        return [
            {
                start,
                end: end + length,
                amount,
                measure,
                isPartOfName,
                holder: holder === measure ? undefined : holder,
            },
        ];
    });
}
