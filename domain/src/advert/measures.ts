import type { PriceBasis } from '../amounts';
import type { Unit } from '../listing';
import { words } from './passage';

/** What goods are counted or priced by. `size` is how many of `unit` it holds, where that is fixed. */
export interface Measure {
    names: RegExp;
    unit?: Unit;
    size?: number;
    basis?: PriceBasis;
}

export const PIECE: Measure = {
    unit: 'piece',
    names: words`pie[zs]as?|p[zs]a?s?|pcs|unidad(?:es)?|uds?|conos?|prendas?|maquinas?|juegos?|pieles|piel|cueros?|hojas?
        |playeras?|camisas?|blusas?|pantalon(?:es)?|jeans|sudaderas?|chamarras?|vestidos?|faldas?|gorras?|polos?|uniformes?
        |batas?|filipinas?|mandiles|mandil|mochilas?|leggings?|sueter(?:es)?|logos?|bordados?|impresion(?:es)?|estampados?
        |ojal(?:es)?|boton(?:es)?|cierres?|etiquetas?|parches?|madejas?|carretes?`,
};
export const OTHER: Measure = {
    basis: 'other',
    names: words`(?:millar(?:es)? de |mil |1,?000 )puntadas|metros? cuadrados?|m2|pies?|medio (?:kilo|metro)|cuarto
        |horas?|hrs?|minutos?|min|dias?|semanas?|mes|tallas?|tintas?|litros?|galon|libras?|cm|centimetros?|gramos?
        |tramo|corte|retazo|tira|carton|cartera|bote|frasco|sobre|pliego`,
};
export const LOT: Measure = { basis: 'lot', names: /lote|tod[oa]s?|amb[oa]s/ };

// Longer names come first: "metro cuadrado" is no meter.
const MEASURES: readonly Measure[] = [
    OTHER,
    { unit: 'meter', names: /metros?|mtr?o?s?|m/ },
    { unit: 'kilo', names: /[kq]u?ilos?|kilogramos?|kgr?s?|kls?|k/ },
    { unit: 'roll', names: /ro(?:ll|y)os?/ },
    { unit: 'service', names: /servicios?|visita|revision|viaje|ponchado|molde|patron|trazo|diseño|modelo|curso/ },
    { basis: 'gross', unit: 'piece', size: 144, names: /gruesas?|gruezas?|gsas?/ },
    { basis: 'thousand', unit: 'piece', size: 1000, names: /millar(?:es)?|mill?/ },
    { basis: 'hundred', unit: 'piece', size: 100, names: /cientos?|cien/ },
    { basis: 'dozen', unit: 'piece', size: 12, names: /do[cs]enas?|doc|dz/ },
    { basis: 'ton', unit: 'kilo', size: 1000, names: /toneladas?|tons?/ },
    { basis: 'yard', unit: 'meter', size: 0.9144, names: /yardas?|yds?/ },
    { basis: 'decimeter', names: /de[cs]imetros?|dc?m[2²s]?/ },
    { basis: 'pair', names: /par(?:es)?/ },
    { basis: 'box', names: /cajas?|cajitas?/ },
    {
        basis: 'pack',
        names: /paquetes?(?! completo)|paq|pqt?e?|bolsas?|bolsitas?|bultos?|pacas?|costal(?:es)?|cubetas?|kits?/,
    },
    PIECE,
    LOT,
];

export const MEASURE_NAME = new RegExp(`(?:${MEASURES.map(({ names }) => names.source).join('|')})(?![a-zñ\\d])`);

const WHOLE_NAMES = MEASURES.map((measure) => ({ measure, whole: words`^${measure.names}$` }));

export const measureNamed = (name: string | undefined) =>
    name === undefined ? undefined : WHOLE_NAMES.find(({ whole }) => whole.test(name))?.measure;
