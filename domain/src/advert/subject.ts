import { type Subcategory, findSubcategory } from '../catalog';
import type { Category } from '../listing';
import { matchSubcategories } from '../search';
import { words } from './passage';

/** What an advert is about. A message may tell the category and not the subcategory. */
export interface Subject {
    category?: Category;
    subcategory?: Subcategory;
}

/** Trade words in their everyday sense: "por cierre de taller" sells no zippers. */
const EVERYDAY = words`\b(?:(?:por|x) cierre|cierre de (?:taller|negocio|fabrica|maquila|año|bodega|temporada)|punto (?:medio|de (?:entrega|venta))|en (?:su )?caja
    |(?<!marca )(?:propi|privad)[oa]s?|(?:con|incluye) (?:su )?(?:(?:mesa|motor|servomotor|estante|pedal|cubierta)[, y]{0,3}){1,4}|(?:cajas?|bolsas?) (?:con|de) \d+|(?:por|la|x) (?:caja|bolsa)|(?:mi|nuestro|de un|tengo un|tenemos un) taller de [a-z]+|ropa de trabajo|fletes? (?:incluido|gratis|por)
    |(?:necesito|ocupo) (?:la )?lana\b(?= ?[,.\n]|$)|saldos? (?=de (?!tela))(?<!saldos )|tallas?(?= \d| ch| unica)|somos (?:fabricantes?|una? (?:marca|taller|fabrica|maquiladora)(?: de [a-z]+)?)(?=.{0,40}(?:busc|neces|ocup|solic|requ)))`;

/** Adverts say with a verb what the catalog says with a noun. */
const AS_NOUNS: readonly [RegExp, string][] = [
    [/(?<!maquinas? (?:de|para) |hilos? (?:de|para) |para )\bbord(?:o|amos|an?|en?|ar)\b/, 'servicio bordado'],
    [/(?<!para )\bestamp(?:o|amos|an?|en?|ar)\b/, 'servicio estampado'],
    [/(?<!para |se puede )\bsublim(?:o|amos|an?|en?|ar)\b/, 'servicio sublimación'],
    [
        /(?<!para )\b(?:repar(?:o|amos|an?|en?|ar)|(?:arregl(?:o|amos|an?|en?|ar)|compon[a-z]+|servicio (?:a|para))(?= (?:de |una |mi |tus? )?(?:maquina|over|recta)))\b/,
        'servicio reparación',
    ],
    [/\b(?:maquil(?:o|amos|an|en?|ar)|confeccion(?:o|amos|an?|en?|ar)|cosemos|me cosan?)\b/, 'maquila'],
    [/\b(?:teñimos|tiñ(?:o|en?|an?))\b/, 'servicio teñido'],
    [/\b(?:lavamos|deslavamos)\b/, 'servicio lavado'],
    [/\b(?:deshebramos|planchamos)\b/, 'servicio terminado'],
    [
        /\b(?:cortamos(?! desde)|(?:taller|hacemos|ofrezco|ofrecemos|haga) (?:de |el )?corte(?! y confec)|^\W*corte (?:de|industrial|y tendido))\b/,
        'servicio de corte',
    ],
    [/\b(?:rento|rentamos|se rentan?|rente)\b/, 'servicio renta de máquinas'],
    [/\bmaquinas? (?:de|para) (?:coser|costura)\b/, 'máquina'],
    [
        /(?<=^\W{0,3}|(?:vendo|remato|busco|compro|vende|una|\d) )plancha(?:s|dora)?\b(?= (?:para |de |tipo )?(?:sublim|estamp|gorra|taza|termic|transfer|\d\d ?x|neumat))/,
        'plancha de calor',
    ],
    [/(?<=^\W{0,3}|(?:vendo|remato|busco|compro|vende|una|\d) )planchas?\b(?! de calor)/, 'plancha industrial'],
    [/\b(?:impresora|plotter|horno)s? (?:de |para )?(?:sublima[a-z]+|serigrafia|textil)/, 'sublimadora'],
    [/\bhilos? [^,.\n]{0,24}para tej(?:er|ido)/, 'hilaza'],
    [/\b(lavadora|secadora)s?\b/, '$1 industrial'],
    [/\b(?:papel|tintas?) para sublima[a-z]+/, 'papel de sublimación'],
];

const SERVICE_CUE =
    /\b(?:ma[qk]u?ila[a-z]*|servicios?(?! recien)|taller(?:es)?(?! completo)|costurer[ao]s?|mecanico|tecnico)\b/;
const MAKER_CUE = /\b(?:hacemos|hago|se hacen?|hagan?|realiz[a-z]+|fabri(?:c|qu)[a-z]+|elabora[a-z]+)\b/;
const CATEGORY_CUES: readonly [Category, RegExp][] = [
    ['machinery', /\bma[qk]u?inas?\b|\bmaquinaria\b/],
    ['fabrics', /\btelas?\b/],
    ['services', SERVICE_CUE],
];
const FALLBACKS: Partial<Record<Category, string>> = { fabrics: 'otras-telas', services: 'confeccion' };
const GARMENT_WORK = /^(?:maquila-|uniformes|deportiva-intima|sastreria|blancos|confeccion)/;
const MACHINE_PART = /^(?:motores|refacciones|agujas)$/;
const PROCESS = /^(?:bordado|serigrafia|sublimacion-dtf|paquete-completo)$/;
/** The subject is named early; further on come uses and terms. */
const OPENING = 400;

const inCatalogWords = (folded: string) =>
    AS_NOUNS.reduce(
        (text, [verb, noun]) => text.replace(new RegExp(verb.source, 'g'), noun),
        folded.slice(0, OPENING).replace(new RegExp(EVERYDAY.source, 'g'), ' '),
    ).replace(/á/g, 'a');

const matchesIn = (text: string) => matchSubcategories(text).map(({ subcategory }) => subcategory);

export const isExact = ({ slug }: Subcategory) => !/^otr|^confeccion$/.test(slug);

export const namesGoods = (folded: string) => matchesIn(folded).length > 0;

/** The category that a message names before it names any goods: "taller para pantalón de mezclilla". */
function leadingCategory(text: string): Category | undefined {
    const [first] = CATEGORY_CUES.map(([category, cue]) => ({ category, at: text.search(cue) }))
        .filter(({ at }) => at >= 0)
        .sort((one, other) => one.at - other.at);
    if (!first || matchesIn(text.slice(0, first.at)).some(({ slug }) => !slug.startsWith('otr'))) return undefined;
    const sellsOff = first.category === 'services' && /\b(?:vendo|remato|se vende|traspaso|liquido)\b/.test(text);
    return sellsOff ? undefined : first.category;
}

export function readSubject(folded: string): Subject {
    const text = inCatalogWords(folded);
    // The catalog takes "fabricamos" for a service, but those who make buttons sell buttons.
    const matches = matchesIn(text.replace(new RegExp(MAKER_CUE.source, 'g'), ' '));
    const category = leadingCategory(text) ?? matches[0]?.category;
    if (!category)
        return MAKER_CUE.test(text) && /\b(?:ropa|prendas)\b/.test(text)
            ? { category: 'services', subcategory: findSubcategory('services', 'confeccion') }
            : {};

    const candidates = matches.filter((match) => match.category === category);
    // The motor and the pedal of a "máquina" are not what is sold.
    const isWholeMachine = leadingCategory(text) === 'machinery';
    const exact = candidates.filter((match) => isExact(match) && !(isWholeMachine && MACHINE_PART.test(match.slug)));
    const mixed = candidates.find(({ slug }) => slug === 'otra-maquinaria' && exact.length > 1);
    let subcategory = mixed ?? exact[0] ?? candidates[0] ?? findSubcategory(category, FALLBACKS[category] ?? '');
    if (category === 'services' && GARMENT_WORK.test(subcategory?.slug ?? '')) {
        const isSewing = /\b(?:maquila|confeccion|costur|fabrica)/.test(text);
        const process = exact.find(({ slug }) => PROCESS.test(slug) && (!isSewing || slug === 'paquete-completo'));
        subcategory = process ?? subcategory;
    }
    if (subcategory?.slug === 'confeccion' && /\b(?:pantalon(?:es)?|mezclilla)\b/.test(text)) {
        subcategory = findSubcategory('services', 'maquila-mezclilla');
    }
    return { category, subcategory };
}
