import { LOT, MEASURE_NAME, type Measure, OTHER, measureNamed } from './measures';
import { words } from './passage';

const PER_AFTER = words`^ ?[(,]? ?(?:(?:precio |es )?(por|x|cada|[cp]?/) ?(?:el |la |cada |un |una )?|(el|la|al) )?(${MEASURE_NAME})`;
const PER_MANY = words`^ ?(?:(?:(?:por|x) )?l[oa]s |el (?=10{2,3}\b|1,000)|(?:por cada|por|x|cada|c?/) ?)(?:\d(?![\d.,]* ?(?:%|de ancho))|dos|tres|cuatro|cinco|diez)`;
const PER_UNKNOWN =
    /^ (?:por|x|cada) (?!mayoreo|menudeo|inbox|whats|cambio|cierre|urgencia|liquid|falta|no |que|motivo|viaje|mudanza|renov|tiempo|esta|hoy|solo|ser |un[oa]\b|fin )[a-z]/;
const PER_BEFORE = words`\b(${MEASURE_NAME})(?: (?:completo|cerrad[oa]|lineal|junto|juntas))?(?: (?:esta|sale|cuesta|queda|te lo dejo|lo doy))?(?: (?:a|en|por|de|solo|desde))*[ :=-]*$`;
const COUNTED = /(?:\d|\bmil|\bpara|\bde|\bcon|\ben|\bsu|\ba) ?$/;
const BEGINS_NEW_THOUGHT = /(?<!^mt|^kg)s$|^(?:tod|talla|modelo|maquina|servicio|corte|sobre|retazo|tira|carton)/;

/** The measure that follows an amount. It is linked when "el", "por" or "/" ties it to the amount. */
export function perAfter(rest: string): { per?: Measure; isLinked: boolean } {
    const [, by, article, name = ''] = PER_AFTER.exec(rest) ?? [];
    const per = measureNamed(name);
    const isLinked = Boolean(by || article);
    // With no link, only a bare unit is the price's own: "$85 metro", but not "$85 rollos de 50".
    const isBareUnit = !BEGINS_NEW_THOUGHT.test(name) && !/^ ?,/.test(rest);
    if (per && (isLinked || isBareUnit)) return { per, isLinked };
    if (PER_MANY.test(rest)) return { per: LOT, isLinked: false };
    return { per: PER_UNKNOWN.test(rest) ? OTHER : undefined, isLinked: false };
}

/** The measure that leads to an amount: "el metro a $85". */
export function perBefore(before: string): Measure | undefined {
    if (/\bl[oa]s (?:dos|tres|cuatro|\d{1,3}) (?:por|en|a) $/.test(before)) return LOT;
    const found = PER_BEFORE.exec(before);
    if (!found || COUNTED.test(before.slice(0, found.index))) return undefined;
    const per = measureNamed(found[1]);
    if (per === OTHER && !/\b(?:el|la|por|x) $/.test(before.slice(0, found.index))) return undefined;
    // "Cierres $3" names the goods, not what the price is for.
    return per?.unit === 'piece' && !per.basis && !/^p[iz]|^unidad|^cono/.test(found[0]) ? undefined : per;
}
