import type { PriceBasis } from '../amounts';
import type { Pack, Unit } from '../listing/terms';
import { type PhraseList, phraseTable } from '../search/phrases';
import type { UnitChoice } from './types';

/** What goods are counted or priced by. A listing can be sold by it unless it has a `basis`. */
export interface Measure {
    names: PhraseList;
    unit?: Unit;
    pack?: Pack;
    basis?: PriceBasis;
    /** How many of `unit` it holds, where that is fixed. */
    size?: number;
    /** It holds other goods, as many as the seller says: "rollo de 50 m". */
    isContainer?: boolean;
}

const container = { unit: 'piece', isContainer: true } as const;

const DECLARED = {
    meter: { unit: 'meter', size: 1, names: 'metro(s), metrito(s), metro(s) lineal(es), m, mt(s), mtr(s), mto(s), ml' },
    kilo: { unit: 'kilo', size: 1, names: 'kilo(s), kilito(s), kilogramo(s), kg(s), kgr(s), kl(s), k' },
    piece: {
        unit: 'piece',
        size: 1,
        names: 'pieza(s), pz(s), pza(s), psa(s), pcs, unidad(es), ud(s), prenda(s), juego(s)',
    },
    roll: { unit: 'roll', isContainer: true, names: 'rollo(s), rollito(s)' },
    service: { unit: 'service', names: 'servicio, visita, revisión, viaje, molde, patrón, trazo, diseño, curso' },
    dozen: { unit: 'piece', pack: 'dozen', size: 12, names: 'docena(s), doc, dz' },
    gross: { unit: 'piece', pack: 'gross', size: 144, names: 'gruesa(s), gsa(s)' },
    thousand: { unit: 'piece', pack: 'thousand', size: 1000, names: 'millar(es)' },
    cone: { ...container, pack: 'cone', size: 1, names: 'cono(s)' },
    box: { ...container, pack: 'box', names: 'caja(s), cajita(s)' },
    package: {
        ...container,
        pack: 'package',
        names: 'paquete(s), paquetito(s), paq, pqt(e), bolsa(s), bolsita(s), sobre de|con, sobres, sobrecito(s)',
    },
    lot: { unit: 'piece', pack: 'lot', names: 'lote, todo el lote, lote completo' },
    hundred: { basis: 'hundred', unit: 'piece', size: 100, names: 'ciento(s)' },
    ton: { basis: 'ton', unit: 'kilo', size: 1000, names: 'tonelada(s), ton(s)' },
    yard: { basis: 'yard', unit: 'meter', size: 0.9144, names: 'yarda(s), yd(s), yda(s)' },
    decimeter: { basis: 'decimeter', names: 'decímetro(s), dm(s), dcm' },
    pair: { basis: 'pair', names: 'par(es)' },
    bale: { basis: 'pack', isContainer: true, names: 'bulto(s), paca(s), costal(es), cubeta(s)' },
    /** Several at once, which may or may not be all that there is: "$900 por los 3". */
    several: { basis: 'lot', names: 'tod@, tod@ junt@, amb@' },
    other: {
        basis: 'other',
        names: `millar(es) de? puntadas, mil|1000 puntadas, metro(s) cuadrado(s), m 2, pie(s), medio kilo|metro, cuarto,
            hora(s), hr(s), minuto(s), día(s), semana(s), mes(es), año(s), talla(s), tinta(s), litro(s), galón, libra(s), lbs,
            cm(s), centímetro(s), mm, gramo(s), gr(s), g, oz, onzas, pulgada(s), pulg, paquete completo, tramo, tira, cartón, bote, frasco, pliego`,
    },
} satisfies Record<string, Measure>;

export const MEASURES: Record<keyof typeof DECLARED, Measure> = DECLARED;

export const measureNames = phraseTable<Measure>(() =>
    Object.values(MEASURES).map((measure) => [measure.names, measure]),
);

/** The listing fields for selling by a measure. */
export function unitFields({ unit, pack, basis }: Measure): UnitChoice | undefined {
    if (basis || !unit) return undefined;
    return pack ? { unit, pack } : { unit };
}
