import { SUBCATEGORIES, type Subcategory } from '../catalog';
import { type PhraseList, phraseTable } from './phrases';
import { entryOf } from './vocabulary';
import type { Entry } from './vocabulary/entry';
import type { Word } from './words';

export type Strength = keyof Entry;

/** One thing that a phrase may mean. */
export interface Sense {
    subcategory: Subcategory;
    strength: Strength;
}

/** A phrase of the trade vocabulary that was found in a text. */
export interface Mention {
    at: number;
    next: number;
    clause: number;
    senses: readonly Sense[];
    /** How it relates to the words before it: "para over" is a purpose, "con mesa" an extra, "y over" another item. */
    link?: Link;
}

type Link = 'purpose' | 'extra' | 'another';

const LINKS: Record<Link | 'none', PhraseList> = {
    purpose: 'para, pa, p /, compatible, compatible con, ideal, sirve, cose, for',
    extra: 'con, c /, sin, incluye, trae, regalo, with, por',
    another: 'y, o, +',
    none: 'vendo, vende, vendemos, remato, busco, buscamos, tengo, tenemos, ofrezco, cuento|contamos con, quién, libre|disponible|disponibilidad|capacidad|espacio para, para ustedes|ti|todos|quien|venta, bolsa|caja|paquete|kit|set|juego|lote con 0, necesito, ocupo, necesitamos, vendiendo, buscando, ofrecemos, para ofrecer|ofrecerles|vender, por fin|favor|aquí|eso, por ningún lado, a la venta',
};

/** In words. */
const LINK_REACH = 4;

/** Trade words in their everyday sense: "por cierre de taller" sells no zippers. */
const EVERYDAY: PhraseList = `por|x cierre,
    por|x? cierre|cambio de taller|negocio|fábrica|maquila|año|bodega|temporada|tienda|mercería,
    punto medio|entrega|venta, en su? caja, por|x caja|bolsa|cono, flete incluido|gratis|aparte, gris oxford|perla,
    mi|nuestro taller|maquila, servicio recién|reciente|hecho, mantenimiento recién|reciente, 0 puntadas por minuto,
    ocupo|necesito lana, a pie, cuello redondo|v, doble hilo, ojal automático, enhebrador automático,
    color piel|perla|cristal, a la orden, en taller, saldo a favor, tarjeta de crédito|débito,
    acepto|aceptamos tarjeta, guía de envío|rastreo, central|terminal de autobuses, atención talleres,
    onda|hola|tal|días|tardes|noches banda, mi patrón, saco mi|mis|un|una|est@, traje nada|solo|un@, corte de luz|caja,
    a la moda, al pie, a|mi|su|tu|nuestra cuenta, rento|rentamos un|una|el|la? espacio|local|casa|bodega,
    de renta pago|pagamos, pago|pagar|pagamos de|la? renta, regreso a clases, una|la banda de aquí|música|viento,
    caja seca|cerrada, ya? con marcos, marcos incluidos, carta porte, hoja membretada, en la mesa,
    ando|andamos|quedé|quedamos corto, fue|era|fui sastre|modista|costurera|mecánico,
    liquidación|remate|saldo|excedente|sobrante de maquila|maquiladora, fácil planchado, segunda|2da|primera mano,
    mano de obra, a|una|échenme mano,
    estudio|estudia|estudié|estudiaba|estudiando|estudiante|carrera|escuela de? diseño de modas,
    rompe|revienta|enreda|troza el hilo, rompe|quiebra la|las? agujas,
    espacio|lugar|cupo en pulpo|bordadora|mesa|calandra|plotter,
    cierre de taller|negocio|fábrica|maquiladora|planta|empresa|local|sucursal, cierre definitivo,
    empresa|fábrica|marca|tienda|negocio de ropa,
    cerré|cerramos|cerró mi|nuestra? camisería|sastrería|mercería|lavandería|tintorería|taller|maquila|tapicería,
    tengo|tenemos|hay terminal, sale|saliendo|viene de lavandería, cierre total|parcial,
    cierre de mes|año|temporada|inventario|bodega|tienda`;

const vocabulary = phraseTable<Sense | Link | 'none' | 'everyday'>(
    () => [
        [EVERYDAY, 'everyday'],
        ...(Object.entries(LINKS) as [Link | 'none', PhraseList][]).map(([link, list]) => [list, link] as const),
        ...SUBCATEGORIES.flatMap((subcategory) =>
            (Object.entries(entryOf(subcategory)) as [Strength, PhraseList][]).map(
                ([strength, list]) => [list, { subcategory, strength }] as const,
            ),
        ),
    ],
    'stem',
);

const isSense = (value: Sense | string) => typeof value !== 'string';

/** The trade's phrases in a text, in order. A link such as "para" applies to the phrases that follow it closely in its clause. */
export function findMentions(words: readonly Word[]): Mention[] {
    const mentions: Mention[] = [];
    let link: Link | undefined;
    let linkedClause = -1;
    let lastEnd = 0;
    for (const { at, next, value, values } of vocabulary.findAll(words)) {
        const clause = words[at]?.clause ?? 0;
        if (clause !== linkedClause || at - lastEnd > LINK_REACH) link = undefined;
        linkedClause = clause;
        lastEnd = next;
        if (typeof value !== 'string') {
            mentions.push({ at, next, clause, link, senses: values.every(isSense) ? values : values.filter(isSense) });
        } else if (value === 'another') {
            // Before any goods, "y" joins something else: "buenas tardes y bendiciones, vendo…".
            if (mentions[mentions.length - 1]?.clause === clause) link ??= value;
        } else if (value !== 'everyday') {
            link = value === 'none' ? undefined : value;
        }
    }
    return mentions;
}

export function hasStrength(mention: Mention | undefined, one: Strength, second = one, third = one): boolean {
    if (!mention) return false;
    for (const { strength } of mention.senses)
        if (strength === one || strength === second || strength === third) return true;
    return false;
}

/** Whether a mention names some goods, as a brand, a feature or a general word does not. */
export const namesGoods = (mention: Mention | undefined) => hasStrength(mention, 'nouns', 'broad');

export const mayMean = (mention: Mention | undefined, test: (subcategory: Subcategory) => boolean) =>
    mention?.senses.some(({ subcategory }) => test(subcategory)) ?? false;
