import type { Figure } from './figures';
import { everyMatch, words } from './passage';

const OLD_PRICE = words`antes|anterior|costaba|me costo|nos costo|estaba|valia|valor|valuad[oa]|compre|pague|de lista|normal|regular|precio (?:original|real|de nuev[oa])
    |en tiendas?|nuev[oa]s? (?:cuestan?|valen?|estan?|andan?|salen?)|en otros? lados?|ahorr[aeo]s?|descuento de|bono
    |invert[a-z]+|gaste|le meti|liverpool|coppel|elektra|walmart|amazon|mercado ?libre|muestrario|catalogo`;
const PAYMENT = words`anticipo|enganche|apart[aeo][a-z]*|deposito|mensualidad(?:es)?|pagos de|abonos?|meses (?:sin intereses )?de|sueldo|salario
    |(?:compra|pedido|monto|inversion) minim[oa]|minimo de compra|(?:en|por) compras?|compras (?:mayores|arriba|de)`;
const EXTRA = words`envios?|enviamos|flete|paqueteria|guia|entrega a domicilio|instalacion|maniobra`;
/** The price when nothing else is priced, and an extra charge otherwise. */
const SET_UP = /llevo|llevamos|domicilio|traslado|ponchado|marco|muestra|revelado|digitalizacion/;
// The words after the three groups hand the clause back to the goods: "antes $70 ahora $62".
const LAST_CUE = words`\b(?:(${OLD_PRICE}|${PAYMENT})|(${EXTRA})|(${SET_UP})
    |precio|ahora|hoy|pido|remato|dejo|doy|vendo|queda|oferta|rebajad[oa]|(?:gratis|incluid[oa])(?! (?:en|a partir|desde|arriba|compr))|(?:con|incluye) (?:envio|flete|instalacion))\b`;
const DISOWNED_AFTER = words`^ ?(?:usd|us\b|dll?s|dlrs|dolar|euro|€|%|(?:(?:de|del|por|el|para|para el) )(?:envio|flete|anticipo|enganche|descuento|apartado|deposito|entrada)(?! (?:gratis|incluido|(?:es|va|corre)\b|\$))
    |extras?\b|adicional|menos\b|mensual|semanal|quincenal|a la semana|(?:para |la |lo )?apartas?r?\b|de compra)`;
const DISOWNED_BEFORE = /(?:\bus|\busd|\bdlls?|\bdolares:?|€|\+|(?<!\bo )\bmas) ?$/;

/** Whether an amount is an old price, a deposit, a charge on top, or in another currency. The nearest cue decides. */
export function isOtherMoney(
    { before, after }: Pick<Figure, 'before' | 'after'>,
    { hasUnit, isFirst }: { hasUnit: boolean; isFirst: boolean },
): boolean {
    if (DISOWNED_AFTER.test(after) || DISOWNED_BEFORE.test(before)) return true;
    const [, other, extra, setUp] = everyMatch(before.replace(/^.*\$ ?\d/, ''), LAST_CUE).pop() ?? [];
    return Boolean(other || (extra && !hasUnit) || (setUp && !isFirst));
}
