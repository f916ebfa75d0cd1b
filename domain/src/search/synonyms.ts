import { STATE_CODES, stateAliases, stateName } from '../states';

/**
 * One line for each thing that goes by several names. Only names that a buyer would accept for one another belong
 * together: a brand is no synonym of another, nor seda of satín. A line of one phrase keeps its words from being read
 * apart, so that "cama plana" is not a "plana".
 */
const MACHINES = `
    máquina, maquinaria
    recta, plana, lockstitch
    cama plana, base plana
    overlock, over, over lock, sobrehiladora, remalladora, fileteadora, serger, orilladora
    collareta, collarete, collaretera, cover, collarín, coverstitch, cover stitch, recubridora, tapacostura, tapa costura
    dos agujas, doble aguja
    resortera, elastiquera
    multiagujas, multi agujas
    engargoladora, cerradora de codo, máquina de codo, cerradora
    ojaladora, ojaleadora, ojalera, máquina de ojal
    botonadora, botonera, pegabotón, pega botón, pegadora de botones
    presilladora, atracadora, bartack, bar tack, máquina de presilla
    zigzag, zig zag, zigzadora, zigzagueadora
    dobladilladora, bastilladora
    puntada invisible, puntada ciega, blindstitch
    casera, familiar, doméstica
    semiindustrial, semi industrial
    bordadora, máquina de bordar, máquina de bordado
    cortadora, máquina de corte, máquina de cortar
    tejedora, máquina de tejer
    cortahilo, corta hilo
    cortabies, corta bies
    plancha de calor, plancha transfer, plancha térmica, prensa térmica, termofijadora, prensa de calor
    caldera, generador de vapor
    tendedora, carro tendedor, extendedora
    servomotor, servo, servo motor, motor ahorrador
    clutch, embrague
    refacción, repuesto
    prensatelas, prensa telas, patita, pisacostura
    garfio, gancho rotatorio, gancho rotativo, cangrejo
    bobina, carretel, canilla
    caja de bobina, portabobina, porta bobina, cajita de bobina
    cuchilla, navaja
    looper, áncora
    impelente, dientes de arrastre, transportador
    placa de aguja, planchuela, plancha de aguja
    devanador, bobinador
    descosedor, abreojales, descosturador
    presecadora, presecador
    horno, túnel de secado
    rasero, racleta
    Heavy Duty, HD
    computarizada, computadorizada
    folder, embudo
    direct drive, motor directo, motor integrado
`;

const FABRICS = `
    mezclilla, denim
    sarga, twill
    dril, drill
    popelina, poplin
    lino, linen
    cárdigan, rib, rip, canalé, acanalado
    polar, fleece
    micropolar, micro polar
    french terry, felpa francesa
    franela, flannel
    licra, lycra, spandex, elastano
    stretch, elástica, elastizada
    dry fit, dri fit, dryfit, drifit
    sportok, sport tok
    mesh, malla deportiva
    microfibra, micro fibra
    powernet, power net
    ripstop, rip stop
    rayón, viscosa
    chalis, challis
    crepé, crep
    satín, satén, raso, satinado
    chifón, chiffon
    tafeta, tafetán
    guipur, guipure
    pana, corduroy, cotelé
    scuba, escuba
    peluche, plush
    sherpa, borrega, corderito
    terciopelo, velvet
    poquetín, pocketing
    nylon, nailon, nilón
    poliéster, polyester
    algodón, cotton
    ignífuga, retardante al fuego, antiflama
    antifluidos, anti fluidos
    lona, canvas
    blackout, black out
    no tejida, non woven, nonwoven
    piel, cuero
    piel de durazno, piel durazno
    piel de ángel
    res, vacuno, bovino
    cerdo, puerco, porcino
    nobuck, nubuck
    vinipiel, vinil piel, vini piel, tactopiel, tacto piel, curpiel, piel sintética, cuero sintético, ecopiel, eco piel, polipiel, cuerina, ecocuero, imitación piel
    hilaza, hilado
    retazo, retacería, pedacería, retal
    saldo, sobrante
`;

const TRIMS = `
    avíos, habilitación, mercería
    cierre, zipper, cremallera
    corredera, deslizador, cursor
    broche de presión, botón de presión, snap
    ojillo, ojalillo, ojal metálico, ojete
    estoperol, tachuela
    resorte, elástico, cinta elástica
    resorte de tensión
    bies, sesgo
    reflejante, reflectivo, reflectante
    contactel, velcro, contac tel, gancho y felpa, cinta de contacto
    entretela, entre tela, pellón
    fusionable, termoadherible, termo adherible, termoadhesivo, adherible
    hule espuma, goma espuma
    hang tag, hangtag, etiqueta colgante
    pedrería, strass
    hotfix, hot fix
    brasier, brassiere, sostén
    plastiflecha, plasti flecha
    gis, tiza, greda, jaboncillo
    chaquira, mostacilla
    tallero, indicador de talla, etiqueta de talla, marcador de talla
    jaladera, tirador
    vinil, vinilo
    metálico, metal
`;

const SERVICES = `
    paquete completo, full package, full pack

    maquila, maquilador, maquiladora, maquilero, maquilar, maquilamos, maquile, maquilen, maquilan, maquilo
    confección, costura, confeccionar, confeccionamos, confecciona, confeccionan, confeccione
    jeans, pantalón de mezclilla
    playera, camiseta
    sudadera, hoodie
    chamarra, chaqueta
    leggings, mallones
    ropa interior, ropa íntima
    mandil, delantal
    gorra, cachucha
    suéter, sweater
    dama, mujer
    caballero, hombre
    niño, niña, infantil
    sastre, sastrería
    curtido, curtiduría, tenería
    patronaje, patronista, patrones, moldes
    graduación, escalado
    diseño, diseñador, diseñadora
    ficha técnica, tech pack
    bordado, bordar, bordamos, borda, bordan
    corte, cortar, cortamos
    plisado, plisar
    planchado, planchar
    serigrafía, serigrafiado, screen
    sublimación, sublimado, sublimar, sublimable, sublimamos, sublima, sublime
    estampado, estampar, estampamos, estampan, estampe
    stone wash, stonewash
    teñido, teñir, teñimos, tiñe, tiña
    deshebrado, deshebre
    reparación, reparar, reparo, repara, reparan, repare, reparamos, arregla, arreglan, arregle, compostura, componer, compone, componga
    curso, capacitación
    asesoría, consultoría
    flete, transporte
    renta, alquiler, rento, rentar, rentan, rentamos, alquilar
`;

const GENERAL = `
    usado, segunda mano, seminuevo, semi nuevo, medio uso
    café, marrón
    oscuro, obscuro
    beige, beis
    caqui, kaki, khaki
    fucsia, fiusha
    Guadalajara, GDL
    Monterrey, MTY
    Nezahualcóyotl, Neza
`;

export const synonymGroups = (): string[][] => [
    ...[MACHINES, FABRICS, TRIMS, SERVICES, GENERAL].flatMap((list) =>
        list
            .trim()
            .split(/\n\s*/)
            .map((line) => line.split(', ')),
    ),
    ...STATE_CODES.map((code) => [stateName(code), ...stateAliases(code)]),
];
