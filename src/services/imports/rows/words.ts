import {
    type Condition,
    type Pack,
    STATE_CODES,
    type StateCode,
    type Unit,
    stateAliases,
    stateName,
} from '@mercado-textil/domain';
import { plainWords } from '../tables/labels';
import type { Cell } from '../types';

export interface SoldBy {
    unit: Unit;
    pack: Pack | null;
}

const byWord = <Value>(entries: [words: string, value: Value][]) =>
    new Map(entries.flatMap(([words, value]) => words.split(', ').map((word) => [word, value] as const)));

const loose = (unit: Unit): SoldBy => ({ unit, pack: null });
const packed = (pack: Pack): SoldBy => ({ unit: 'piece', pack });

// MTR, KGM, H87 and E48 are the tax office's codes, which invoicing programs export.
const UNIT_WORDS = byWord([
    ['m, mt, mts, mtr, mtrs, mto, ml, metro, metros, meter, meters, metre', loose('meter')],
    ['k, kg, kgs, kgm, kilo, kilos, kilogramo, kilogramos', loose('kilo')],
    ['pz, pzs, pza, pzas, pieza, piezas, piece, pieces, pc, pcs, h87', loose('piece')],
    ['u, un, ud, uds, und, unid, unidad, unidades, unit, cu, uno, una, prenda, prendas', loose('piece')],
    ['juego, juegos, jgo, set, kit, carrete, carretes, madeja, madejas, tubo, tubos', loose('piece')],
    ['rollo, rollos, rll, rllo, roll, rolls', loose('roll')],
    ['servicio, servicios, serv, service, e48', loose('service')],
    ['docena, docenas, doc, dna, dz, dozen', packed('dozen')],
    ['gruesa, gruesas, grs, gsa, gross', packed('gross')],
    ['millar, millares, mill, mll, thousand', packed('thousand')],
    ['caja, cajas, cja, cj, box', packed('box')],
    ['paquete, paquetes, paq, pqt, pqte, pack, package, bolsa, bolsas, ciento, cientos', packed('package')],
    ['cono, conos, cone', packed('cone')],
    ['lote, lotes, lot', packed('lot')],
]);

/** "MTS", "por kilo", "c/u", "Rollo de 100 m". A leading count, as in "100 m", is not a unit. */
export const readUnit = (cell: Cell | undefined): SoldBy | undefined =>
    UNIT_WORDS.get(
        plainWords(cell)
            .replace(/^(?:(?:por|x|el|la|cada|c|per|1) )+/, '')
            .split(' ')[0] ?? '',
    );

/** A unit whose words say more than the listing's unit will: "juego", "ciento", "caja con 100". */
export const isDetailedUnit = (cell: Cell) =>
    /\D \d|\b(?:juego|jgo|set|kit|carrete|madeja|tubo|bolsa|ciento)/.test(plainWords(cell));

/** No listing is sold by the pair, so the seller says whether a pair is a piece or a package. */
export const namesPair = (cell: Cell | undefined) => /\bpar(?:es)?\b/.test(plainWords(cell));

/** The unit that a label or a note names: "PRECIO X METRO", "Existencia (kg)", "Precios por kilo". */
export function unitIn(text: string): SoldBy | undefined {
    const words = plainWords(text)
        .replace(/\b(?:m n|p u)\b/g, '')
        .split(' ');
    return words.map((word) => UNIT_WORDS.get(word)).find(Boolean);
}

const YES_OR_NO = byWord([
    ['si, s, yes, true, verdadero, 1, x, ok, hay, disponible, en existencia, en stock, in stock, instock', true],
    ['activo, activa, active, publicado, sobre pedido, bajo pedido, backorder, available for order, preorder', true],
    ['no, n, false, falso, 0, no hay, no disponible, agotado, agotada, sin existencia, sin stock, out of stock', false],
    [
        'outofstock, pausado, paused, inactivo, draft, borrador, archived, descontinuado, discontinued, vendido, baja',
        false,
    ],
]);

/** WooCommerce writes -1 for a draft. */
export const readYesNo = (cell: Cell | undefined) =>
    /^'?-1\b/.test(`${cell}`) ? false : YES_OR_NO.get(plainWords(`${cell ?? ''}`.replace(/[.,]0+$/, '')));

const CONDITION_WORDS = byWord<Condition>([
    ['nuevo, nueva, nuevos, nuevas, new', 'new'],
    [
        'usado, usada, usados, usadas, used, seminuevo, seminueva, semi nuevo, semi nueva, como nuevo, como nueva',
        'used',
    ],
    ['reacondicionado, reacondicionada, refurbished, segunda mano, de uso', 'used'],
]);

export const readCondition = (cell: Cell | undefined) => CONDITION_WORDS.get(plainWords(cell));

const STATES = new Map(
    STATE_CODES.flatMap((code) =>
        [code, stateName(code), ...stateAliases(code)].map((name) => [plainWords(name), code]),
    ),
);

export const readState = (cell: Cell | undefined): StateCode | undefined => STATES.get(plainWords(cell));

/** Whether a text says that prices are before tax or after it, if it says either. */
export function plusVatIn(text: string): boolean | undefined {
    const words = plainWords(text).replace(/\bi v a\b/g, 'iva');
    if (/\b(?:mas|sin|s|antes de|no incluyen?)(?: el)? iva\b|\biva no incluido/.test(words)) return true;
    return /\b(?:con|c|incluyen?)(?: el)? iva\b|\biva incluido/.test(words) ? false : undefined;
}

export const namesForeignMoney = (text: string) =>
    /\b(?:usd|dll?s|dolar(?:es)?|dollars?|eur|euros?|cop|clp|ars)\b/.test(plainWords(text));

/** What people type in a cell that has nothing to say. */
export const isFiller = (cell: Cell) =>
    typeof cell === 'string' && /^(?:[-–—_.]+|#?n\/[ad]|s\/[nc]|nan|null)$/i.test(cell);
