import { type Category, type Term, readTerms, termKey } from '@mercado-textil/domain';

/**
 * What being filed under a subcategory says about a listing, as "always | by default | other products".
 *
 * A subcategory often holds several products. Its default ones are credited only to a title that names none of its
 * products, so "satín" finds a "Charmeuse" but never a "Seda natural".
 */
const FILING: Record<Category, Record<string, string>> = {
    machinery: {
        recta: 'máquina, coser, recta',
        overlock: 'máquina, coser, overlock',
        collareta: 'máquina, coser, collareta',
        'dos-agujas': 'máquina, coser, dos agujas',
        multiagujas: 'máquina, coser, multiagujas | resortera, pretinadora',
        codo: 'máquina, coser, engargoladora, codo',
        ojaladora: 'máquina, coser, ojaladora',
        botonadora: 'máquina | botonadora, remachadora | brochadora, troqueladora, ojilladora, forradora',
        presilladora: 'máquina, coser | presilladora, automática | trabillera, pegadora',
        'zigzag-dobladillo': 'máquina, coser | zigzag, dobladilladora | puntada invisible, 20U',
        'piel-calzado': 'máquina | coser | rebajadora, suajadora',
        familiar: 'máquina, coser, casera',
        bordadora: 'máquina, bordadora',
        corte: 'equipo | máquina, cortadora | tendedora, mesa, plotter, cortabies',
        planchado: 'equipo | plancha, caldera, fusionadora | vaporeta, vaporizador, mesa',
        estampado: 'equipo | | pulpo, presecadora, horno, plancha de calor, calandra, impresora, plotter',
        tejido: 'máquina | tejedora | telar, urdidora, enconadora, devanadora, trenzadora, carda',
        lavanderia: 'equipo | | lavadora, secadora, centrífuga, tómbola, compactadora',
        motores: '| motor | mesa, estante, cubierta, pedal',
        refacciones: 'refacción | | bobina, cangrejo, garfio, looper, cuchilla, placa, prensatelas, folder, aceite',
        agujas: 'agujas',
        'equipo-taller': '| herramienta | tijeras, deshebradora, maniquí, rack, etiquetadora, compresor, silla, taller',
        'otra-maquinaria': 'máquina',
    },
    fabrics: {
        mezclilla: 'tela, mezclilla',
        gabardina: 'tela | gabardina, sarga | dril, bull, ripstop',
        camiseria: 'tela, camisería | popelina | oxford, dacrón, batista, cambaya, mascota, bramante',
        'manta-lino': 'tela | manta, lino | ramio, yute, bambula',
        jersey: 'tela, punto | jersey, chifón | interlock',
        pique: 'tela, piqué',
        rib: 'tela, cárdigan',
        felpa: 'tela | felpa, polar | french terry, micropolar, sherpa, borrega, franela',
        licra: 'tela | licra | powernet',
        deportiva: 'tela, deportiva | | dry fit, sportok, mesh, microfibra, neopreno, scuba',
        vestir: 'tela, vestir | casimir | lana, paño, tergal, poliviscosa, polilana, tweed, escocés, roma',
        rayon: 'tela | rayón, chalis | modal, crepé',
        fiesta: 'tela, fiesta | satín | seda, chifón, gasa, organza, tul, tafeta, shantung, brocado, lentejuela',
        encaje: 'tela | encaje | bordada, deshilado',
        'pana-terciopelo': 'tela | pana, terciopelo, peluche | velour, velboa, suede',
        forros: 'tela, forro',
        impermeables: 'tela | impermeable | ignífuga, antifluidos, capitonado',
        lona: 'tela | lona, loneta',
        hogar: 'tela | tapicería | cortina, blackout, toalla, sábana, percal, mantelería',
        'no-tejidas': 'tela, no tejida | fieltro | SMS, spunbond, polipropileno, quirúrgica',
        piel: 'piel',
        'piel-sintetica': 'vinipiel',
        hilaza: '| hilaza | estambre, fibra, filamento, borra',
        saldos: 'tela, saldo | retazo | merma, desperdicio, trapo, segundas',
        'otras-telas': 'tela',
    },
    trims: {
        hilos: 'hilo',
        cierres: '| cierre | corredera, jaladera',
        botones: 'botón',
        broches: '| broche, corchete | broche de presión, gafete, gancho',
        'remaches-ojillos': '| remache, ojillo | estoperol',
        herrajes: 'herraje | hebilla | argolla, luna, bandola, mosquetón, regulador, pasador, placa',
        elasticos: 'resorte',
        cintas: '| cinta, listón, bies | popotillo, espiga, vivo',
        cordones: '| cordón, jareta | agujeta, piola, puntera, terminal, tope, tanca',
        contactel: 'contactel',
        entretelas: '| entretela | crinolina',
        rellenos: '| guata, relleno, hombrera | delcrón, fibra, hule espuma',
        etiquetas: 'etiqueta',
        'encajes-pasamaneria': 'pasamanería | encaje | tira, galón, fleco, espiguilla, borla, pompón',
        pedreria: '| pedrería, lentejuela | chaquira, canutillo, perla',
        parches: '| parche, aplicación | transfer',
        'cuellos-punos': '| cuello, puño | pretina',
        corseteria: 'corsetería | | copa, varilla, aro, broche, tirante',
        empaque: 'empaque | | bolsa, gancho, plastiflecha, caja, portatraje',
        'insumos-estampado': 'insumo | | tinta, vinil, papel, film, poliamida, emulsión, marco, malla, foil, colorante',
        'insumos-corte': 'insumo | | papel, cartoncillo, gis, alfiler, cinta',
        'otros-avios': '',
    },
    services: {
        'paquete-completo': 'paquete completo',
        confeccion: 'maquila, confección',
        'maquila-mezclilla': 'maquila, confección | pantalón, mezclilla | jeans, bermuda',
        'maquila-punto': 'maquila, confección | playera, sudadera | polo, pants',
        'maquila-plano': 'maquila, confección | camisa, blusa, vestido | falda, guayabera',
        uniformes: 'uniforme',
        'deportiva-intima': '| deportiva, ropa íntima | leggings, baño, lencería, bóxer, faja, pijama',
        sastreria: '| sastrería, chamarra | chaleco, compostura, arreglos',
        'blancos-accesorios': '| | sábana, colcha, edredón, cortina, mochila, bolsa, gorra',
        'piel-calzado': '| marroquinería, calzado, curtido | talabartería, cinturón',
        corte: 'corte',
        patronaje: '| patronaje, graduación, trazo | ploteo, digitalización',
        'diseno-muestras': '| diseño, muestra | ficha técnica',
        bordado: 'bordado',
        serigrafia: 'serigrafía, estampado',
        'sublimacion-dtf': 'estampado | sublimación, DTF, vinil | DTG',
        lavanderia: 'lavandería, lavado',
        tenido: '| teñido, acabado | blanqueo, sanforizado, afelpado, perchado',
        tejido: 'tejido',
        'procesos-especiales': '| | ojal, botón, presilla, plisado, capitonado, fusionado, smock, pedrería',
        terminado: 'terminado | planchado, empaque | deshebrado, etiquetado, revisado',
        mecanico: 'mecánico | mantenimiento, reparación | afilado',
        'calidad-capacitacion': '| calidad, asesoría, curso | inspección, laboratorio',
        'fletes-renta': '| flete, renta | maniobras',
        'otros-servicios': '',
    },
};

/** Words that people put before the thing they want: "taller de bordado", "máquina recta industrial". */
const SETTING: Record<Category, string> = {
    machinery: 'máquina, equipo, industrial, coser, costura',
    fabrics: 'tela',
    trims: '',
    services: 'maquila, taller, ropa, prenda',
};
const CATEGORY_WORDS: Record<Category, string> = { machinery: '', fabrics: '', trims: 'avíos', services: 'servicio' };

export interface Filing {
    always: Term[];
    byDefault: Term[];
    /** Keys of all the products that a title can name. */
    products: Set<string>;
    /** True of it, but too general to find it alone. */
    setting: Term[];
}

const termsIn = (list: string) => list.split(',').flatMap(readTerms);

function readFiling(category: Category, slug: string, line: string): Filing {
    const [always = '', byDefault = '', others = ''] = line.split('|');
    const setting = slug === 'familiar' ? SETTING[category].replace('industrial', '') : SETTING[category];
    return {
        always: termsIn(`${always},${CATEGORY_WORDS[category]}`),
        byDefault: termsIn(byDefault),
        products: new Set(termsIn(`${byDefault},${others}`).map(termKey)),
        setting: termsIn(setting),
    };
}

const filings = new Map<string, Filing>();
for (const [category, lines] of Object.entries(FILING) as [Category, Record<string, string>][]) {
    for (const [slug, line] of Object.entries(lines))
        filings.set(`${category}/${slug}`, readFiling(category, slug, line));
}

export const filingOf = (category: Category, slug: string): Filing =>
    filings.get(`${category}/${slug}`) ?? readFiling(category, slug, '');

/** Keys of the words that a listing's setting can answer for, the most telling first. */
export const SETTING_KEYS = termsIn(
    'maquila, costura, coser, máquina, tela, taller, ropa, prenda, equipo, industrial, kilo, metro',
).map(termKey);
