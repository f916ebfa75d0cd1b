import Big from 'big.js';
import { quantityPlaces } from '../amounts';
import { amountProblem } from '../input';
import type { Unit } from '../listing';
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

const MEASURE_AFTER = words`^ ?(?:de )?(${MEASURE_NAME})`;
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

export function findCounts(figures: Figure[], { category, subcategory }: Subject): Count[] {
    return figures.flatMap((figure) => {
        const { start, before, after } = figure;
        const isPackaging = subcategory?.slug === 'empaque' && /^ (?:bolsas|cajas)/.test(after);
        const [unitText = '', name] = (!isPackaging && MEASURE_AFTER.exec(after)) || [];
        const isKilos = !name && /^\d+ ?k$/.test(figure.amount) && category === 'fabrics';
        const named = isKilos
            ? measureNamed('kg')
            : unitText.includes('de ') && !/mill/.test(figure.amount)
              ? undefined
              : measureNamed(name);
        const isFeature = category !== 'trims' && FEATURE.test(after) && parseFloat(figure.amount) < 25;
        const noun = /^ (?:de )?([a-zñ]{4,})/.exec(after)?.[1] ?? '';
        const isGoods =
            named === PIECE
                ? !/^pie|^pz|^unidad|^cono/.test(name ?? '')
                : !named && !after.startsWith(' de ') && namesGoods(noun);
        const countsGoods =
            isGoods &&
            !isFeature &&
            (/^ [a-z]+s\b/.test(after) || /(?:^|vendo|remato|busco|compro|venden|lote de) ?$/.test(before));
        const isBare =
            STOCK_AFTER.test(after) || (STOCK_BEFORE.test(before) && /^ ?(?:$|[\n|.,!]|a \$|en \$|y )/.test(after));
        const isPackSize = PACK_BEFORE.test(before) && !/^ ?(?:x|cm|mm|")/.test(after);
        const measure = named ?? ((countsGoods || isBare || isPackSize) && category !== 'fabrics' ? PIECE : undefined);
        if (figure.hasSign || !measure || measure.basis === 'other' || measure.basis === 'lot') return [];
        const isSpecification =
            (measure.unit ?? 'piece') !== 'piece' || (/\b(?:con|incluye) $/.test(before) && !isPackSize);
        if (category === 'machinery' && isSpecification) return [];

        const rest = named ? after.slice(unitText.length) : after;
        const readings = isKilos ? [parseFloat(figure.amount)] : readingsOf(figure, measure.size ? 3 : 2);
        // Nobody stocks "1.500 piezas" in thousandths, but kilos are weighed in them.
        const amount = readings.length > 1 && measure.unit === 'kilo' ? undefined : readings[readings.length - 1];
        const isWidth = measure.unit === 'meter' && amount !== undefined && amount < 3.5 && !Number.isInteger(amount);
        if (!amount || isWidth || NOT_STOCK_BEFORE.test(before) || NOT_STOCK_AFTER.test(rest)) return [];

        const each = HOLDER_AFTER.exec(rest);
        const holder =
            measureNamed(HOLDER_BEFORE.exec(before)?.slice(1).join('')) ??
            (each ? (measureNamed(each[1]) ?? PIECE) : undefined);
        const end = figure.end + (named && !isGoods ? unitText.length : 0);
        return [
            { start, end, amount, measure, isPartOfName: isGoods, holder: holder === measure ? undefined : holder },
        ];
    });
}

/** How much there is, in the price's unit when there is one. */
export function readStock(counts: Count[], priceUnit?: Unit): { quantity: number; unit: Unit } | undefined {
    const stated = counts.filter(({ holder }) => !holder);
    // "4 rectas y 2 over" is no one stock.
    if (stated.filter(({ isPartOfName }) => isPartOfName).length > 1) return undefined;
    const contents = counts.find(({ holder }) => holder);
    const totals = stated.map(({ amount, measure }) => ({ amount: Big(amount), measure }));
    if (contents && stated[0] && (priceUnit || !stated[0].measure.unit)) {
        totals.push({ amount: Big(stated[0].amount).times(contents.amount), measure: contents.measure });
    }
    const total = totals.find(({ measure }) => measure.unit && (!priceUnit || measure.unit === priceUnit));
    const unit = total?.measure.unit;
    if (!total || !unit || unit === 'service') return undefined;
    const quantity = total.amount.times(total.measure.size ?? 1).toNumber();
    return amountProblem(quantity, quantityPlaces(unit)) ? undefined : { quantity, unit };
}
