import { PRICE_PLACES } from '../amounts';
import { type Figure, readingsOf } from './figures';
import { LOT, MEASURE_NAME, type Measure, measureNamed } from './measures';
import { type Span, everyMatch, words } from './passage';

/** A figure that may be what the goods cost. */
export interface PriceMention extends Span {
    readings: number[];
    /** What it is the price of, where its own words say. */
    per?: Measure;
    /** "c/u" */
    isEach: boolean;
    /** "desde $80", "hasta $80", or one end of a range. */
    isBound: boolean;
    before: string;
}

const PESOS = /^ ?(?:\$(?! ?\d)|(?:de )?pe[sz]os?\b|pesitos\b|mxn\b|m\.n\.?|mn\b|[vb]aros\b)/;
const ASIDE = /^(?: ?\(?(?:(?:\+|mas|con|sin) ?iva|iva incluido|netos?|mxn|m\.n\.?)\)?)*/;
const EACH = /^ ?,? ?(?:c\/u|c\.u|cu|cada un[oa]|por un[oa]|x un[oa])\b/;
const HAGGLING =
    /^,? ?\(?(?:a tratar|negociables?|fijos?|firmes?|o mejor oferta|lo menos|de contado|neg\b|a negociar|poco negociable)/;
const CLAUSE_ENDS =
    /^ ?(?:$|[\n|!;)]|[.,](?!\d)|(?:inf|tel|cel|whats|urge|entreg|envi|ubic|estoy|solo|ya\b|mas iva|\+ ?iva|con |y |o |en |por (?:cambio|cierre)))/;

const ASKS = words`\b(?:pre[cs]io(?: [a-z]+){0,3}|costo|cuesta|pido|pidiendo|pago|pagamos|se paga|cobro|cobramos|ofrezco|presupuesto(?: [a-z]+)?|ahora|hoy|mayoreo|menudeo
    |(?:remato|dejo|doy|vendo|sale|queda|rebajad[oa]|oferta) (?:en|a))(?: (?:a|en|de|solo|hasta))* ?[:=]? ?$`;
const LEADS_TO_PRICE = /(?<!\d |\bde \w{1,9} )\b(?:a|en|por)(?: (?:tan )?solo)? $/;
const BOUND =
    /\b(?:desde|a partir de|hasta|maximo|max|no mas de|menos de|presupuesto|entre|aprox|como en)\b[^\d$]{0,16}$/;
const RANGE_GOES_ON =
    /^ ?(?:pesos )?(?:-|a|hasta) ?\$? ?\d[\d.,]*(?![\d.,]*(?:%| ?(?:meses|msi|cm|oz|dias|m\b|mts|metros|kg|kilos|pzas|piezas|rollos|disponibles)))/;
const RANGE_CAME = /(?:^|\bde |\bentre |[:$] ?)\d[\d.,]*(?: mil)? (?:a|hasta|y|o) $|(?<![a-z]-?\d{0,5})\d-$/;

const OLD_PRICE = words`antes|anterior|costaba|me costo|nos costo|estaba|valia|valor|valuad[oa]|compre|pague|de lista|normal|regular|precio (?:original|real|de nuev[oa])
    |en tiendas?|nuev[oa]s? (?:cuestan?|valen?|estan?|andan?|salen?)|en otros? lados?|ahorr[aeo]s?|descuento de|bono`;
const PAYMENT = words`anticipo|enganche|apart[aeo][a-z]*|deposito|mensualidad(?:es)?|pagos de|abonos?|meses (?:sin intereses )?de|sueldo|salario
    |(?:compra|pedido|monto|inversion) minim[oa]|minimo de compra|(?:en|por) compras?|compras (?:mayores|arriba|de)`;
const EXTRA = words`envios?|enviamos|flete|paqueteria|guia|entrega a domicilio|instalacion|maniobra`;
/** The price when nothing else is priced, and an extra charge otherwise. */
const SET_UP = /llevo|llevamos|domicilio|traslado|ponchado|marco|muestra|revelado|digitalizacion/;
const LAST_CUE = words`\b(?:(${OLD_PRICE}|${PAYMENT})|(${EXTRA})|(${SET_UP})
    |precio|ahora|hoy|pido|remato|dejo|doy|vendo|queda|oferta|rebajad[oa]|(?:gratis|incluid[oa])(?! (?:en|a partir|desde|arriba|compr))|(?:con|incluye) (?:envio|flete|instalacion))\b`;
const DISOWNED_AFTER = words`^ ?(?:usd|us\b|dll?s|dlrs|dolar|euro|€|%|(?:(?:de|del|por|el|para|para el) )(?:envio|flete|anticipo|enganche|descuento|apartado|deposito)(?! (?:gratis|incluido|(?:es|va|corre)\b|\$))
    |extras?\b|adicional|menos\b|mensual|semanal|quincenal|a la semana|(?:para |la |lo )?apartas?r?\b|de compra)`;
const DISOWNED_BEFORE = /(?:\bus|\busd|\bdlls?|\bdolares:?|€|\+|(?<!\bo )\bmas) ?$/;
const PRICED_IN_DOLLARS = /\bprecios? (?:es |son )?en (?:dolares|usd|dlls)/;
const MEASURED =
    /\b(?:velocidad|puntadas|rpm|horas|memoria|potencia|produccion|hasta|ancho|largo|peso|gramaje|rinde|rendimiento|calibre|talla|modelo|mod|año|serie|capacidad|minimo|de|con|trae)[:.]? $/;

const PER_AFTER = words`^ ?[(,]? ?(?:(?:precio |es )?(por|x|cada|[cp]?/) ?(?:el |la |cada |un |una )?|(el|la|al) )?(${MEASURE_NAME})`;
const PER_MANY = words`^ ?(?:(?:(?:por|x) )?l[oa]s |(?:por|x|cada|/) ?)(?:\d(?![\d.,]* ?(?:%|de ancho))|dos|tres|cuatro|cinco|diez)`;
const PER_UNKNOWN =
    /^ (?:por|x|cada) (?!mayoreo|menudeo|inbox|whats|cambio|cierre|urgencia|liquid|falta|no |que|motivo|viaje|mudanza|renov|tiempo|esta|hoy|solo|ser |un[oa]\b|fin )[a-z]/;
const PER_BEFORE = words`\b(${MEASURE_NAME})(?: (?:completo|cerrad[oa]|lineal|junto|juntas))?(?: (?:esta|sale|cuesta|queda|te lo dejo|lo doy))?(?: (?:a|en|por|de|solo|desde))* ?[:=-]? ?$`;
const BARE_UNIT = /^ ?(?:metro|mt|kilo|kg|pieza|pza|rollo|cono)\b/;
const COUNTED = /(?:\d|\bmil|\bpara|\bde|\bcon|\ben|\bsu|\ba) ?$/;

/** Whether the words before a figure give it to something other than the goods. */
function isDisowned({ before, after }: Figure, hasUnit: boolean, isFirst: boolean): boolean {
    if (DISOWNED_AFTER.test(after.replace(PESOS, '')) || DISOWNED_BEFORE.test(before)) return true;
    const [, other, extra, setUp] = everyMatch(before.replace(/^.*\$ ?\d/, ''), LAST_CUE).pop() ?? [];
    return Boolean(other || (extra && !hasUnit) || (setUp && !isFirst));
}

function perAfter(rest: string): { per?: Measure; isLinked: boolean } {
    const [, by, article, name = ''] = PER_AFTER.exec(rest) ?? [];
    const per = measureNamed(name);
    const isLinked = Boolean(by || article);
    // With no linking word, only a bare unit is the price's own: "$85 metro", but not "$85, rollos de 50".
    if (
        per &&
        (isLinked ||
            (!/s$|^tod|^talla|^modelo|^maquina|^servicio/.test(name.replace(/^(mt|kg)s$/, '$1')) && !/^ ?,/.test(rest)))
    )
        return { per, isLinked };
    if (PER_MANY.test(rest)) return { per: LOT, isLinked: false };
    return { per: PER_UNKNOWN.test(rest) ? measureNamed('hora') : undefined, isLinked: false };
}

function perBefore(before: string): Measure | undefined {
    const found = PER_BEFORE.exec(before);
    if (!found || COUNTED.test(before.slice(0, found.index))) return undefined;
    const per = measureNamed(found[1]);
    // "Cierres $3" names the goods, not what the price is for.
    return per?.unit === 'piece' && !per.basis && !/^p[iz]|^unidad|^cono/.test(found[0]) ? undefined : per;
}

/** A bare round number after "usada", or in a clause of its own, unless it is one of the round model numbers. */
const isPastModel = ({ amount, before }: Figure) =>
    /(?:^|usad[oa]|nuev[oa]|funcionando|estado|completa) ?$/.test(before) &&
    (/\d{3}/.test(before) || !/^(?:[1-7]00|1900|7[23]00|8[1357]00|9000)$/.test(amount));

function isMoney(figure: Figure, isPer: boolean, isMachine: boolean): boolean {
    const { amount, before, after } = figure;
    if (figure.hasSign || PESOS.test(after) || /^ ?centavos/.test(after)) return true;
    if (/^0\d|\d{7}/.test(amount)) return false;
    const standsAlone = CLAUSE_ENDS.test(after) || HAGGLING.test(after);
    if (ASKS.test(before) && !/(?:hoy|mayoreo|menudeo)\b[^:]*$/.test(before))
        return isPer || standsAlone || BARE_UNIT.test(after);
    if (MEASURED.test(before)) return false;
    const isRound = /(?:mil|k)\b|,\d{3}/.test(amount) || (/^\d+00$/.test(amount) && isPastModel(figure));
    // After a brand, a bare number is a model whatever follows it.
    if (isMachine && !isRound && !LEADS_TO_PRICE.test(before) && before.trim()) return false;
    if (isPer || HAGGLING.test(after) || (BARE_UNIT.test(after) && /\ba $/.test(before) && !RANGE_CAME.test(before)))
        return true;
    if (!standsAlone || /^(?:19[89]\d|20[0-3]\d|110|127|220|440|100)$/.test(amount)) return false;
    if (isMachine) return isRound || (LEADS_TO_PRICE.test(before) && Number(amount) >= 200);
    return /\b(?:metros?|mts?|kilos?|kgs?|piezas|pzas?|rollos?|docena|gruesa|millar|ciento|caja) a $/.test(before);
}

/** The figures that read as money asked for the goods: not old prices, shipping, deposits or dollars. */
export function findPriceMentions(folded: string, figures: Figure[], isMachine: boolean): PriceMention[] {
    if (PRICED_IN_DOLLARS.test(folded)) return [];
    const mentions: PriceMention[] = [];
    for (const figure of figures) {
        const { start, end, before, after } = figure;
        const rest = after
            .replace(PESOS, '')
            .replace(/^ ?centavos/, '')
            .replace(ASIDE, '');
        const following = perAfter(rest);
        const isEach = EACH.test(rest);
        const per = following.per ?? perBefore(before);
        const isPer = isEach || (following.isLinked && per?.basis !== 'other');
        if (!isMoney(figure, isPer, isMachine) || isDisowned(figure, isPer, mentions.length === 0)) continue;

        const readings = readingsOf(figure, PRICE_PLACES).map((value) =>
            /^ ?centavos/.test(after) && value >= 1 ? Math.round(value) / 100 : value,
        );
        const previous = mentions[mentions.length - 1];
        // "De $70 a $62" is a cut, where "de $62 a $70" is a range.
        const isCut =
            previous &&
            /\bde $/.test(previous.before) &&
            /^(?: pesos)? a(?: solo)? $/.test(folded.slice(previous.end, start)) &&
            Number(readings[0]) < Number(previous.readings[0]);
        if (isCut) mentions.pop();
        const isBound =
            !isCut &&
            (BOUND.test(before) ||
                RANGE_GOES_ON.test(after) ||
                /^(?: pesos)? (?:de presupuesto|maximo|como maximo|max\b|aprox|en adelante)/.test(after) ||
                RANGE_CAME.test(before));
        if (readings[0]) mentions.push({ start, end, readings, per, isEach, isBound, before });
    }
    return mentions;
}
