import { namedPhrases, phraseTable } from '../../search/phrases';
import { STATE_CODES, type StateCode, stateAliases, stateName } from '../../states';

/** Words that say what the places after them are. A cue holds until the next one, or the end of the sentence. */
export const placeCues = namedPhrases({
    here: `estoy|estamos|ando|vivo|vivimos en|por|x, está(n) en, ubicad@, ubicación, ubicamos, ubico, localizad@, 📍, soy|somos de|d, encuentra(n), encuentras, localizamos, localiza(n), localizas, ubica(n), ubicas, radicamos, espero|esperamos en, guardad@ en, atiendo|atendemos en, la|lo|las|los tengo|tenemos en,
        oficina(s)|nave|mostrador|instalaciones|exhibición|matriz en, nuestra(s) nave|instalaciones|oficina(s), base en|es, salimos de, tiene su taller|local|bodega en, encuentro, encontramos,
        recoger, recoge(n)|recoges, recogerl@, verl@, probarl@, visítanos, dirección, radico, sede, sucursal, sale de, calar, calarl@, puede(n) ver, venir|vengan|vienen|pasar|pasan|pasas por,
        bodega|local|tienda|planta|fábrica|almacén|showroom en, la bodega|planta de, mi|nuestr@ negocio|taller|domicilio|casa|bodega|local|tienda|planta`,
    /** Like `here`, but a delivery may have these too. */
    area: 'lugar, zona, municipio, aquí, acá',
    /** "Envíos desde Moroleón" */
    origin: 'desde la|el?',
    elsewhere: `envío(s), enviamos, envía, enviar, mando, mandamos, entrega(s), entrego, entregamos, entregar, llevo, llevamos, reparto, surtimos,
        flete(s), paquetería, cobertura, ruta(s), salidas, viajo, voy, vamos, punto(s) medio(s), nos vemos, traíd@, traje, trajimos, viene(n),
        hech@, fabricad@, importad@, tejid@ en, comprad@, compré, compró, procedente, origen, clientes, expo, feria, estaremos, mudo, mudanza,
        preferencia, preferible, igual que, trabajó, vivía, vivió, estuvo, estaba, a domicilio,
        paso|pasamos|puedo a? recoger|pasar, puedo ir, bajo|subo|salgo a, a dejar, su|tu taller|domicilio|negocio, instalación, llevarl@, entregarl@, enviarl@, mandarl@, enviando, entregando, surtiendo, puesto en, sucursales, salimos, recolección, recojo, recogemos, dejamos, dejo en,
        lunes|martes|miércoles|jueves|viernes|sábado(s)|domingo(s) estamos|estoy en?, traíd@|importad@|viene(n) desde`,
    /** Like `elsewhere`, but these everyday words reach only to the end of their clause. */
    aside: 'no, si, como',
    /** The name right after one of these is a street's, a station's or a person's. */
    namesake: `calle, av, avenida, blvd, boulevard, calzada, calz, carretera, camino a, salida a, eje, esquina, esq, col, colonia, barrio, fracc,
        metro, metrobús, estación, plaza, mercado, parque, sr, sra, srita, señor, señora, señorita, don, doña, lic, ing, con, por, atte,
        atentamente, familia, hermanos, textiles, telas, marca, tipo, estilo, color, modelo, calle de, portal, cerca de, min|minutos|hora(s) de, rumbo|junto a, lado|parte de`,
    /** These end the reach of the cue before. */
    none: 'a tod@ méxico, a tod@ el|la país|república, a nivel nacional, nacional(es), entrega inmediata, contra entrega, recién hech@',
});

const ABBREVIATIONS: Partial<Record<StateCode, string>> = {
    AGU: 'Ags',
    BCN: 'BC',
    CHH: 'Chih',
    CHP: 'Chis',
    CMX: 'Cd de? México, Cd Mx, México DF',
    COA: 'Coah',
    DUR: 'Dgo',
    GRO: 'Gro',
    HID: 'Hgo, Estado de Hidalgo',
    JAL: 'Jal',
    MEX: 'Edo de? Mex|México, Estado de Mex',
    MIC: 'Mich',
    OAX: 'Oax',
    PUE: 'Pue',
    TAM: 'Tamps',
    TLA: 'Tlax',
    YUC: 'Yuc',
    ZAC: 'Zac',
};

export const stateNames = phraseTable<StateCode>(() =>
    STATE_CODES.map((code) => [[stateName(code), ...stateAliases(code), ABBREVIATIONS[code]].join(), code]),
);

/** These name a state only after one of its towns: "Orizaba, Ver." */
export const STATE_SUFFIXES: Record<string, StateCode> = {
    ver: 'VER',
    mor: 'MOR',
    mex: 'MEX',
    mexico: 'MEX',
    sin: 'SIN',
    son: 'SON',
};

/** Of the municipalities that share one of these names, the one that the trade means. */
export const USUAL_STATES: Record<string, StateCode> = {
    leon: 'GUA',
    guadalajara: 'JAL',
    tlalnepantla: 'MEX',
    tonala: 'JAL',
    cuautla: 'MOR',
    atizapan: 'MEX',
    tultitlan: 'MEX',
    cholula: 'PUE',
    texmelucan: 'PUE',
    ecatepec: 'MEX',
    cuautitlan: 'MEX',
    metepec: 'MEX',
    tula: 'HID',
    cancun: 'ROO',
    villahermosa: 'TAB',
    'ciudad juarez': 'CHH',
    tulancingo: 'HID',
    cuautepec: 'HID',
    ocotlan: 'JAL',
    mazatlan: 'SIN',
    fresnillo: 'ZAC',
    'san juan del rio': 'QUE',
    'villa hidalgo': 'JAL',
};

/** Places whose names are also surnames, streets or everyday words. They count only beside their state. */
export const DOUBTFUL_NAMES = `hidalgo guerrero morelos juarez allende zaragoza madero guadalupe carmen centro progreso reforma libres rayon
    china oriental union esperanza mina marin colon isla pinos tequila lerdo garcia santiago bravo ocampo aldama abasolo mendoza
    victoria trinidad naranjo rosario salinas alvarado arteaga acuna cardenas coronado delicias frontera rosales nava perote lagos
    romita armeria arenal cedral altar mexico madera nombre asientos pabellon gracia molinos noria playas honduras marques salto
    independencia vega paraiso candela castanos nadadores canelas rodeo palmillas jesus ayala iguala anaya tala corona jala paras
    trevino constancia natividad rojas lagunas colorado pinas ingenio sitio sola honey villanueva corregidora solidaridad catorce
    ebano venado armadillo valles acosta arista ramos reyes alamos granados casas padilla castillo ignacio baca mama mani peto suma
    candelaria quiroga cepeda altamirano`;
