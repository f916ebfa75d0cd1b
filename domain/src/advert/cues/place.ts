import { namedPhrases, phraseTable } from '../../search/phrases';
import { STATE_CODES, type StateCode, stateAliases, stateName } from '../../states';

const WEEKDAY = 'lunes|martes|miércoles|jueves|viernes|sábado(s)|domingo(s)';
const OTHERS = 'cliente(s)|proveedor(es)|prim@|herman@|hij@|compadre|socio|mecánico|maquilero';
const PREMISES =
    'negocio|taller|tallercito|domicilio|casa|bodega|local|tienda|planta|fábrica|almacén|estudio|oficina|base|puesto';

/** Words that say what the places after them are. A cue holds until the next one, or the end of the sentence. */
export const placeCues = namedPhrases({
    here: `estoy|estamos|ando|vivo|vivimos en|por|x, está(n) en, ubicad@, ubicación, ubicamos, ubico, localizad@, 📍,
        soy|somos de|d, encuentra(n), encuentras, localizamos, localiza(n), localizas, ubica(n), ubicas, radicamos,
        espero|esperamos en, guardad@ en, atiendo|atendemos en, la|lo|las|los tengo|tenemos en,
        oficina(s)|nave|mostrador|instalaciones|exhibición|matriz en, nuestra(s) nave|instalaciones|oficina(s),
        base en|es, salimos de, tiene su taller|local|bodega en, encuentro, encontramos, se recoge(n), recogen|recoges,
        verl@, probarl@, visítanos, dirección, radico, sede, sucursal, sale de, calar, calarl@, puede(n) ver,
        venir|vengan|vienen|pasar|pasan|pasas por, venir|vengan|vienen|pasar|pasan|pasas por él|ella(s)|ellos a,
        aquí|acá en|a, alcaldía, bodega|local|tienda|planta|fábrica|almacén|showroom en, la bodega|planta de,
        mi|nuestr@ ${PREMISES}, venir|venga(n)|ven|cáele|cáiganle|acudir a, presentarse, visítenos,
        se carga(n)|prueba(n)|ve(n)|muestra(n) en, pick up, viviendo, escribo|escribimos de|desde, conmigo en,
        véal@|véanl@|pruébel@|pruébal@|chécal@|checarl@|revisarl@|conócel@|conózcal@,
        pasar|pasen|pase|venir|vengan a buscar|buscarl@|ver|recoger, caigan|cáigale|cáiganme|caile|lléguenle a|en,
        presencial en, cedis en, está(n) instalad@ en, hech@ por nosotros en, trabajo en casa,
        salgo de, saludos desde, es|sería en, estamos|estoy montando|abriendo|poniendo|armando, ahora en,
        tienda|venta|bodega y entrega(s) en, ya nos cambiamos|mudamos a, puesto fijo en, lab, ubi,
        ven|venga|pasa|pase por él|ella(s)|ellos a, venir|vengan hasta,
        entrego|entregamos|entrega en mi|nuestra? bodega|tienda|local|planta|taller|almacén, ubicación actual,
        de aquí|acá de, tengo|tenemos un? puesto en, hay|ay|tiene(n)|tienes que traerl@ a,
        pasar|pasen|pase|pasan a, pasan|vienen a buscarl@|recogerl@, venirl@|pasarl@ a buscar|ver|recoger|traer|probar|calar`,
    /** The poster's own words about themselves, after which even "de" leads to their place: "somos artesanas de Tekit". */
    own: `somos, soy, nuestr@, represento, ${PREMISES}, cooperativa, boutique, empresa, escuela, mercería,
        mercado|centro|ciudad de, parque|zona|corredor industrial|textil|comercial de, comercializadora, plantel, academia, maquiladora,
        central de abasto(s) de, marca|empresa es de, tengo|tenemos una marca, parroquia, asociación, fundación`,
    /** A seller's goods are collected where the seller is, and a buyer or a workshop collects elsewhere. */
    collection: 'recoger, recogerl@, recolección|recoge|recoja|recojan|recógel@ en',
    /** A buyer has goods brought to where the buyer is. */
    destination: `puest@ en, con envío|entrega|flete a|en, incluya envío|flete a, y flete|envío a, entregad@ en,
        lugar de entrega, envío|flete es|sería|será? a|para|hasta, que|y me|nos? envíe(n)|mande(n)|entregue(n)|surta(n) a|en|hasta,
        me lo|la|los|las tendrían|tienen que mandar|enviar|traer a,
        me lo|la|los|las mandan|manden|envían|envíen|traen|traigan a, que venga(n) a,
        que pueda(n) venir|enviar|mandar a`,
    /** Like `here`, but a delivery may have these too. */
    area: 'lugar, zona, municipio, aquí, acá',
    /** "Envíos desde Moroleón" */
    origin: 'desde la|el?',
    elsewhere: `envío(s), enviamos, envía, enviar, mando, mandamos, entrega(s), entrego, entregamos, entregar, llevo,
        llevamos, reparto, surtimos, flete(s), paquetería, cobertura, ruta(s), salidas, viajo, voy, vamos,
        punto(s) medio(s), nos vemos, traíd@, traje, trajimos, viene(n), hech@, fabricad@, importad@, tejid@ en,
        comprad@, compré, compró, procedente, origen, expo, feria, estaremos, mudo, mudanza, preferencia, preferible, puede ser, igual que, trabajó, vivía, vivió, estuvo, estaba, a domicilio, paso|pasamos|puedo a? recoger|pasar,
        puedo ir, bajo|subo|salgo a, a dejar, su|tu taller|domicilio|negocio, instalación, llevarl@, entregarl@,
        enviarl@, mandarl@, enviando, entregando, surtiendo, sucursales, salimos, recolección, recojo, recogemos,
        dejamos, dejo en, los? ${WEEKDAY} estamos|estoy|ando|andamos en|por?,
        los ${WEEKDAY} me|nos encuentra(s)|encuentran|ubica(s)|ubican|pongo|ponemos,
        traíd@|importad@|viene(n)|visitan|envío|flete desde, podemos|podría|podríamos recoger|recogerl@|pasar|ir, ir,
        iré, muevo, muevo a, cubro, cubrimos, vuelta, viaja, viaje(s), llega(n), llegue, ocurre, guía, viáticos,
        cliente(s), proveedor, originari@, nací, mandar, mandado, mandando, llevar, lleve, llevan, traer, traigo, traemos,
        traía(n), compramos, compraba, cotizaron, fui, fue, estuve, trabajé, aprendí, he|hemos, stand, congreso,
        evento, cruzo, acerco, acercamos, acercarl@, fabrican, también recibimos de, facturo|facturamos|factura desde,
        si|aunque es|está(n)|estás|anda(s)|andan en|por, si|aunque se encuentra(n),
        ir|voy|vamos|paso|pasamos|iría a verl@|probarl@|calarl@|checarl@|revisarl@,
        ${OTHERS} final? está(n)|vive(n) en, ferry|importación desde, no estoy|estamos|vivo|vivimos|está(n) en,
        no soy|somos de, estábamos, agente|representante para|en, embarque, que|ni en, clienta(s), instalamos,
        consigo, conseguimos, surten, estudia, trabaja en, venden, usan, piden,
        se teje|fabrica|hace|produce|tiñe|usa en, sobrante(s)|excedente(s)|saldo(s)|salió|salieron|vino de un|una,
        no la|lo encuentra(s)|encuentran, andaré, estaré, procedencia, proviene(n), proveniente(s),
        que esté(n)|sea(n)|quede(n), vi, vio, vimos, dicen, dijeron, quién vende|tiene|maneja|hace|venda|tenga|haga en,
        busqué, pregunté, llegamos a|hasta, esta semana estoy|estamos|ando|andamos en, hoy|mañana estaré|estaremos en,
        reenviado de, aceptamos|acepto|ser talleres de, agentes|representantes en, que sale de,
        mecánico|técnico a verl@|probarl@|calarl@|checarl@|revisarl@,
        paso|pasamos también? por, boda|fiesta|desfile|graduación|concurso|festival en`,
    /** What follows is denied, over, yet to be or someone else's, even with a cue: "no tenemos sucursal en Puebla". */
    remote: `no|ni tengo|tenemos|hay|manejo|manejamos, no cuento|contamos con, tenía(n), teníamos, tuve, tuvimos,
        abriremos, tendremos, próximamente, próxima apertura, pronto, sé|dice(n)|dijo|dijeron|supe que, casi tod@,
        la mayoría, centro(s) de servicio, mandaron|enviaron|trajeron|llegó|llegaron|vino|vinieron de, confundir con, nada que ver con,
        los|las que, quienes, señor(a)|persona|chav@ que, gracias|saludos a, se vendió|vendieron|fueron, ya vendí|vendimos`,
    /** These also take back the place before them: "estoy en Toluca de visita". */
    away: `de visita|paso|viaje|vacaciones|paseo|gira|pasada|comisión, visitando, vacacionando, paseando,
        por? unos días, por trabajo, por la|una expo|feria, esta semana, temporalmente`,
    /** Like `elsewhere`, but these everyday words reach only to the end of their clause. */
    aside: `no, si, como, más car@|barat@, ideal para talleres|negocios, va(n) a|para, para un|una boda|fiesta|desfile|graduación, los ${WEEKDAY}`,
    /** The name right after one of these is a street's, a station's or a person's. */
    namesake: `calle, av, avenida, blvd, boulevard, calzada, calz, carretera, camino a, salida a, eje, esquina, esq,
        col, colonia, barrio, fracc, metro, metrobús, estación, plaza, mercado, parque, sr, sra, srita, señor, señora,
        señorita, don, doña, lic, ing, con, por, atte, atentamente, familia, hermanos, textiles, telas, marca, tipo,
        estilo, color, modelo, calle de, portal, cerca de, min|minutos|hora(s) de, rumbo|junto a, lado|parte de, dr,
        dra, doctor(a), mtro, mtra, maestr@, profr, profra, prof, profe, arq, contador(a), att, licenciad@, ingenier@,
        hnos, km|kilómetros de, pegad@ a, límites con, antes de llegar a, adelante de, atención, privada, andador,
        prolongación, cerrada, autopista a?, vía, circuito`,
    /** These only sound like a cue. */
    plain: `el|de|mi|su|buen trabajo, horario(s)|día(s) de visita, de paso les|te|vendo|aprovecho,
        no tengo|tenemos|hay factura|carro|camioneta`,
    /** These end the reach of the cue before. */
    none: 'a tod@ méxico, a tod@ el|la país|república, a nivel nacional, nacional(es), entrega inmediata, recién hech@',
});

/** Words that make a statement one about the goods, the deal or the poster. */
export const OWN_SUBJECTS = `maquina maquinas maquinita maquinaria equipo equipos tela telas material mercancia producto lote rollo
    rollos pieza piezas cajas dos inventario existencia venta trato trabajo servicio curso clases cita prueba
    estoy estamos soy somos vivo vivimos tengo tenemos vendo vendemos doy dejo necesito necesitamos ocupo ocupamos quiero
    muestro enseño puede pueden puedes recibo recibimos atiendo atendemos espero esperamos recoge recogen recoges aqui aca $ pesos`;

const ABBREVIATIONS: Partial<Record<StateCode, string>> = {
    AGU: 'Ags',
    BCN: 'BC',
    BCS: 'Baja Sur, BCS',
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
    ROO: 'Q Roo, QRoo',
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
    tab: 'TAB',
    camp: 'CAM',
    nay: 'NAY',
    col: 'COL',
};

/** What the trade means by a name that several places share, that no municipality has, or that the gazetteer lacks. */
const WELL_KNOWN: Partial<Record<StateCode, string>> = {
    BCN: 'rosarito, san quintin',
    BCS: 'cabo san lucas, san jose del cabo, ciudad constitucion',
    CAM: 'ciudad del carmen',
    CHH: 'ciudad juarez, ciudad delicias, delicias, parral',
    CHP: 'tuxtla, tuxtla gtz, comitan, san cristobal de las casas',
    CMX: `lagunilla, la lagunilla, tepito, la merced, izazaga, correo mayor, narvarte, la narvarte, polanco, tacubaya,
        coapa, agricola oriental, la doctores, la obrera, la roma, santa maria la ribera, cuajimalpa`,
    COA: 'piedras negras, parras, parras de la fuente, san pedro de las colonias, ciudad acuna, acuna, saltillo',
    DUR: 'ciudad lerdo, lerdo, victoria de durango, gomez palacio',
    GRO: 'taxco, chilpancingo, zihuatanejo, acapulco, iguala',
    GUA: 'leon, silao, san pancho del rincon, purisima del rincon, dolores hidalgo, salamanca',
    HID: 'tula, tulancingo, cuautepec, tepeji, ciudad sahagun, actopan, huejutla, progreso de obregon',
    JAL: `guadalajara, tonala, ocotlan, villa hidalgo, tlaquepaque, tlajomulco, san miguel el alto, ciudad guzman,
        zapotlan`,
    MEX: `tlalnepantla, atizapan, tultitlan, ecatepec, cuautitlan, metepec, lerma, chiconcuac, los reyes la paz,
        nicolas romero, santiago tianguistenco, tenancingo, jilotepec, naucalpan, zumpango, chalco, ciudad satelite`,
    MIC: 'zamora, la piedad, uruapan, ciudad hidalgo',
    MOR: 'cuautla, yautepec',
    NLE: 'escobedo, apodaca, cadereyta jimenez',
    OAX: 'juchitan, mitla, puerto escondido, huatulco, tuxtepec, tehuantepec, huajuapan, tlacolula',
    PUE: 'cholula, texmelucan',
    QUE: 'san juan del rio, el marques',
    ROO: 'cancun, chetumal, playa del carmen',
    SIN: 'mazatlan, los mochis, mochis, guamuchil',
    SLP: 'ciudad valles',
    SON: 'ciudad obregon, nogales',
    TAB: 'villahermosa',
    TAM: 'ciudad victoria, ciudad madero, rio bravo, valle hermoso',
    TLA: 'santa ana chiautempan, contla',
    VER: 'cordoba, poza rica, coatepec, boca del rio, minatitlan',
    YUC: 'valladolid',
    ZAC: 'fresnillo, jerez',
};

export const USUAL_STATES = new Map(
    STATE_CODES.flatMap((code) => WELL_KNOWN[code]?.split(/,\s+/).map((key) => [key, code] as const) ?? []),
);

/** Places whose names are also surnames, streets or everyday words. They count only beside their state. */
export const DOUBTFUL_NAMES = `hidalgo guerrero morelos juarez allende zaragoza madero guadalupe carmen centro progreso reforma libres rayon
    china oriental union esperanza mina marin colon isla pinos tequila lerdo garcia santiago bravo ocampo aldama abasolo mendoza
    victoria trinidad naranjo rosario salinas alvarado arteaga acuna cardenas coronado delicias frontera rosales nava perote lagos
    romita armeria arenal cedral altar mexico madera nombre asientos pabellon gracia molinos noria playas honduras marques salto
    independencia vega paraiso candela castanos nadadores canelas rodeo palmillas jesus ayala iguala anaya tala corona jala paras
    trevino constancia natividad rojas lagunas colorado pinas ingenio sitio sola honey villanueva corregidora solidaridad catorce
    ebano venado armadillo valles acosta arista ramos reyes alamos granados casas padilla castillo ignacio baca mama mani peto suma
    candelaria quiroga cepeda altamirano`;
