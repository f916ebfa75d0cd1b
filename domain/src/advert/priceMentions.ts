import { PRICE_PLACES } from '../amounts';
import { type Figure, readingsOf } from './figures';
import type { Measure } from './measures';
import { isOtherMoney } from './otherMoney';
import { type Span, words } from './passage';
import { perAfter, perBefore } from './pricedBy';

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
const CENTAVOS = /^ ?centavos/;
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
const BOUND_AFTER = /^(?: pesos)? (?:de presupuesto|maximo|como maximo|max\b|aprox|en adelante)/;
const RANGE_GOES_ON =
    /^ ?(?:pesos )?(?:-|a|hasta) ?\$? ?\d[\d.,]*(?![\d.,]*(?:%| ?(?:meses|msi|cm|oz|dias|m\b|mts|metros|kg|kilos|pzas|piezas|rollos|disponibles)))/;
const RANGE_CAME = /(?:^|\bde |\bentre |[:$] ?)\d[\d.,]*(?: mil)? (?:a|hasta|y|o) $|(?<![a-z]-?\d{0,5})\d-$/;

const PRICED_IN_DOLLARS = /\bprecios? (?:es |son )?en (?:dolares|usd|dlls)/;
const MEASURED =
    /\b(?:velocidad|puntadas|rpm|horas|memoria|potencia|produccion|hasta|ancho|largo|peso|gramaje|rinde|rendimiento|calibre|talla|modelo|mod|año|serie|capacidad|minimo|de|con|trae)[:.]? $/;

const YEAR_OR_VOLTAGE = /^(?:19[89]\d|20[0-3]\d|110|127|220|440|100)$/;
const BARE_UNIT = /^ ?(?:metro|mt|kilo|kg|pieza|pza|rollo|cono)\b/;
/** A bare round number after "usada", or in a clause of its own, unless it is one of the round model numbers. */
const isPastModel = ({ amount, before }: Figure) =>
    /(?:^|usad[oa]|nuev[oa]|funcionando|estado|completa) ?$/.test(before) &&
    (/\d{3}/.test(before) || !/^(?:[1-7]00|1900|7[23]00|8[1357]00|9000)$/.test(amount));

function isMoney(figure: Figure, isPer: boolean, isMachine: boolean): boolean {
    const { amount, before, after } = figure;
    if (figure.hasSign || PESOS.test(after) || CENTAVOS.test(after)) return true;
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
    if (!standsAlone || YEAR_OR_VOLTAGE.test(amount)) return false;
    if (isMachine) return isRound || (LEADS_TO_PRICE.test(before) && Number(amount) >= 200);
    return /\b(?:metros?|mts?|kilos?|kgs?|piezas|pzas?|rollos?|docena|gruesa|millar|ciento|caja) a $/.test(before);
}

const isLimit = ({ before, after }: Figure) =>
    BOUND.test(before) || RANGE_CAME.test(before) || BOUND_AFTER.test(after) || RANGE_GOES_ON.test(after);

/** The figures that read as money asked for the goods: not old prices, shipping, deposits or dollars. */
export function findPriceMentions(folded: string, figures: Figure[], isMachine: boolean): PriceMention[] {
    if (PRICED_IN_DOLLARS.test(folded)) return [];
    const mentions: PriceMention[] = [];
    for (const figure of figures) {
        const { start, end, before, after } = figure;
        const rest = after.replace(PESOS, '').replace(CENTAVOS, '').replace(ASIDE, '');
        const following = perAfter(rest);
        const isEach = EACH.test(rest);
        const per = following.per ?? perBefore(before);
        const isPer = isEach || (following.isLinked && per?.basis !== 'other');
        if (!isMoney(figure, isPer, isMachine)) continue;
        if (isOtherMoney({ before, after: rest }, { hasUnit: isPer, isFirst: mentions.length === 0 })) continue;

        const readings = readingsOf(figure, PRICE_PLACES).map((value) =>
            CENTAVOS.test(after) && value >= 1 ? Math.round(value) / 100 : value,
        );
        const previous = mentions[mentions.length - 1];
        // "De $70 a $62" is a cut, where "de $62 a $70" is a range.
        const isCut =
            previous &&
            /\bde $/.test(previous.before) &&
            /^(?: pesos)? a(?: solo)? $/.test(folded.slice(previous.end, start)) &&
            Number(readings[0]) < Number(previous.readings[0]);
        if (isCut) mentions.pop();
        const isBound = !isCut && isLimit(figure);
        if (readings[0]) mentions.push({ start, end, readings, per, isEach, isBound, before });
    }
    return mentions;
}
