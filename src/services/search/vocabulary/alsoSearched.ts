import { readTerms, termKey } from '@mercado-textil/domain';

/**
 * Words that should also find others, as "typed: also, also". Unlike a synonym, a line works one way, and it is applied
 * to the search and not to the listings: "listón" finds a "cinta satinada", but "cinta" is not only listón.
 */
const LINES = `
    listón: cinta satín, cinta organza, cinta falla, cinta popotillo
    cinta: listón
    pie: prensatelas
    prensatelas: pie
    banda: correa motor
    correa: banda motor
    gancho: garfio
    aro: bastidor
    jareta: cordón
    cordón: jareta
    liga: resorte
    pedrería: piedra, navette, cristal
    piedra: pedrería
    stretch: licra, licrado
    licra: licrado
    poli: poliéster
    poly: poliéster
    polialgodón: poliéster algodón, poli algodón, poly algodón
    polilicra: poliéster licra
    felpa: french terry
    costal: saco
    dobladilladora: puntada invisible
    dobladillo: bastilla
    bastilla: dobladillo
    texturizado: textura
    capitonado: acolchado
    acolchado: capitonado
    pequeño: mini, chico
    chico: mini, pequeño
    computarizado: digital, electrónico
    electrónico: mecatrónico, computarizado
    ahorrador: servomotor
    trifásico: 3 fases
    mecánico: reparación máquina, mantenimiento máquina
    mantenimiento: reparación
    reparación: mantenimiento, mecánico
    arreglar: reparación, arreglo
    arreglo: reparación
    ajuste: reparación, mantenimiento
    afinación: mantenimiento
    técnico: mecánico
    costurera: confección, maquila
    ponchado: digitalización
    digitalización: ponchado
    deslavado: lavado
    lavandería: lavado
    tintorería: teñido
    impresión: estampado
    afilar: afilado
    carrete: bobina
    lanzadera: garfio
    garfio: lanzadera
    dientes: impelente
    impelente: dientes
    bancada: mesa, estante
    mueble: mesa
    estante: bancada
    vaporeta: plancha vapor
    boiler: caldera
    sublimadora: plancha de calor, plancha sublimación
    plancha de calor: sublimadora, plancha sublimación
    cerradora: cosedora, máquina cierre
    cosedora: cerradora, máquina coser
    remachadora: brochadora, troqueladora, ojilladora
    busto: maniquí
    jean: mezclilla
    french terry: felpa
    blonda: encaje
    encaje: blonda, guipur
    gamuza: suede, ante
    suede: gamuza
    impermeable: repelente
    repelente: impermeable
    relleno: guata, delcrón
    guata: delcrón
    delcrón: guata
    esponja: hule espuma
    agujeta: cordón
    percha: gancho
    marquilla: etiqueta
    parche: aplicación bordada, escudo
    fusionable: adhesivo
    lavar: lavado
    tejer: tejido
    tapizar: tapicería
    forrar: forro
    aditamento: folder
    folder: aditamento
    ploteo: impresión trazo, impresión plotter
    cierre chamarra: cierre separable
    cierre pantalón: cierre latón, cierre metálico
    cierre jeans: cierre latón, cierre metálico
    cierre vestido: cierre invisible
    cierre falda: cierre invisible
    botón camisa: botón camisero
    botón pantalón: botón pantalonero, botón jeans
    botón jeans: botón pantalonero, botón pantalón
    hilo bordar: hilo bordadora, hilo rayón
    hilo bordadora: hilo bordar
    hilo overlock: hilo texturizado, hilaza texturizada
    hilo mezclilla: hilo pespunte, hilo jeans
    aguja recta: aguja DBx1
    aguja overlock: aguja DCx27, aguja B27
    aguja collareta: aguja UY128
    aguja punto: aguja bola
    rosa: rosado
    vino: guinda, tinto
    guinda: vino
    celeste: azul cielo
    azul cielo: celeste
    dorado: oro
    plateado: plata
`;

const keysIn = (words: string) => readTerms(words).map(termKey);

const byFirstKey = new Map<string, { typed: string[]; way: string[] }[]>();
for (const line of LINES.trim().split('\n')) {
    const [words = '', others = ''] = line.split(':');
    const typed = keysIn(words);
    const [first = ''] = typed;
    const ways = others.split(',').map((other) => ({ typed, way: keysIn(other) }));
    byFirstKey.set(first, [...(byFirstKey.get(first) ?? []), ...ways]);
}

/** The other keys that do for the `length` terms of a search that start at `at`. */
export function alsoSearchedAt(keys: string[], at: number): { length: number; way: string[] }[] {
    return (byFirstKey.get(keys[at] ?? '') ?? [])
        .filter(({ typed }) => typed.every((key, nth) => keys[at + nth] === key))
        .map(({ typed, way }) => ({ length: typed.length, way }));
}
