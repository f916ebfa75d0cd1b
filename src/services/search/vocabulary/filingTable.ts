import type { Category } from '@mercado-textil/domain';

/**
 * What being filed under a subcategory says about a listing, as "always | by default | other products | used for".
 *
 * A subcategory often holds several products. Its default ones are credited only to a title that names none of its
 * products, so "satín" finds a "Charmeuse" but never a "Seda natural". What it is used for counts only
 * after another word, as in "máquina para piel".
 */
export const FILING: Record<Category, Record<string, string>> = {
    machinery: {
        recta: 'máquina, coser, recta | | | pespunte',
        overlock: 'máquina, coser, overlock | | | sobrehilar, orillar, remallar, filetear',
        collareta: 'máquina, coser, collareta | | | bastilla, dobladillo, playera, recubrir',
        'dos-agujas': 'máquina, coser, dos agujas',
        multiagujas: 'máquina, coser, multiagujas | resortera, pretinadora | | resorte, pretina, pegar, poner',
        codo: 'máquina, coser, engargoladora, codo | | | engargolar, cerrar, pantalón, jeans',
        ojaladora: 'máquina, coser, ojaladora | | | ojal',
        botonadora:
            'máquina | botonadora, remachadora | brochadora, troqueladora, ojilladora, forradora | botón, broche, remache, ojillo, pegar, poner, colocar',
        presilladora: 'máquina, coser | presilladora, automática | trabillera, pegadora | presilla, trabilla, atraque',
        'zigzag-dobladillo': 'máquina, coser | zigzag, dobladilladora | puntada invisible, 20U | dobladillo, bastilla',
        'piel-calzado':
            'máquina | coser | rebajadora, suajadora | piel, calzado, trabajo, pesado, zapato, tapicería, lona, talabartería, vinipiel',
        familiar: 'máquina, coser, casera | | | casa, hogar, principiante, aprender',
        bordadora: 'máquina, bordadora | | | bordado, logo',
        corte: 'equipo | máquina, cortadora | tendedora, mesa, plotter, cortabies | corte, trazo, tela',
        planchado: 'equipo | plancha, caldera, fusionadora | vaporeta, vaporizador, mesa | planchado, ropa, vapor',
        estampado:
            'equipo | | pulpo, presecadora, horno, plancha de calor, calandra, impresora, plotter | estampado, sublimación, serigrafía, playera',
        tejido: 'máquina | tejedora | telar, urdidora, enconadora, devanadora, trenzadora, carda | tejido',
        lavanderia: 'equipo | | lavadora, secadora, centrífuga, tómbola, compactadora | lavandería, tintorería',
        motores: '| motor | mesa, estante, cubierta, pedal',
        refacciones: 'refacción | | bobina, cangrejo, garfio, looper, cuchilla, placa, prensatelas, folder, aceite',
        agujas: 'agujas',
        'equipo-taller':
            '| herramienta | tijeras, deshebradora, maniquí, rack, etiquetadora, compresor, silla, taller | taller',
        'otra-maquinaria': 'máquina',
    },
    fabrics: {
        mezclilla: 'tela, mezclilla | | | pantalón, jeans, chamarra, overol, bermuda, short, falda',
        gabardina:
            'tela | gabardina, sarga | dril, bull, ripstop | uniforme, pantalón, overol, filipina, mandil, bata, trabajo, gorra, bermuda, camisola',
        camiseria:
            'tela, camisería | popelina | oxford, dacrón, batista, cambaya, mascota, bramante | camisa, blusa, bata, sábana',
        'manta-lino': 'tela | manta, lino | ramio, yute, bambula | guayabera, camisa, blusa, bolsa, bordado',
        jersey: 'tela, punto | jersey, chifón | interlock | playera, pijama, ropa interior, bebé',
        pique: 'tela, piqué | | | polo, playera',
        rib: 'tela, cárdigan | | | puño, cuello, pretina',
        felpa: 'tela | felpa, polar | french terry, micropolar, sherpa, borrega, franela | sudadera, pants, jogger, pijama, cobija, invierno, frío',
        licra: 'tela | licra | powernet | leggings, traje, baño, bikini, faja, deportiva, ropa, gimnasio',
        deportiva:
            'tela, deportiva | | dry fit, sportok, mesh, microfibra, neopreno, scuba | sublimar, playera, uniforme, fútbol, short, pants, ropa',
        vestir: 'tela, vestir | casimir | lana, paño, tergal, poliviscosa, polilana, tweed, escocés, roma | traje, saco, pantalón, falda, uniforme, escolar, abrigo, chaleco',
        rayon: 'tela | rayón, chalis | modal, crepé | blusa, vestido, falda',
        fiesta: 'tela, fiesta | satín | seda, chifón, gasa, organza, tul, tafeta, shantung, brocado, lentejuela | vestido, novia, noche, boda, quinceañera, gala, tutú, disfraz, XV, años',
        encaje: 'tela | encaje | bordada, deshilado | vestido, novia, lencería',
        'pana-terciopelo': 'tela | pana, terciopelo, peluche | velour, velboa, suede',
        forros: 'tela, forro | | | saco, bolsillo, chamarra',
        impermeables:
            'tela | impermeable | ignífuga, antifluidos, capitonado | chamarra, rompevientos, lluvia, chaleco, uniforme, médico, filipina, bata, enfermera',
        lona: 'tela | lona, loneta | | mochila, toldo, carpa, bolsa, mandil',
        hogar: 'tela | tapicería | cortina, blackout, toalla, sábana, percal, mantelería | sala, sillón, mueble, cojín, cortina',
        'no-tejidas':
            'tela, no tejida | fieltro | SMS, spunbond, polipropileno, quirúrgica | cubrebocas, bata, desechable, bolsa',
        piel: 'piel | | | calzado, zapato, bota, bolsa, chamarra, cinturón, cartera',
        'piel-sintetica': 'vinipiel, sintético | | | tapicería, sala, sillón, mueble, asiento, bolsa, calzado',
        hilaza: '| hilaza | estambre, fibra, filamento, borra | tejido, suéter',
        saldos: 'tela, saldo | retazo | merma, desperdicio, trapo, segundas',
        'otras-telas': 'tela',
    },
    trims: {
        hilos: 'hilo | | | máquina, coser, costura',
        cierres: '| cierre | corredera, jaladera',
        botones: 'botón',
        broches: '| broche, corchete | broche de presión, gafete, gancho',
        'remaches-ojillos': '| remache, ojillo | estoperol',
        herrajes: 'herraje | hebilla | argolla, luna, bandola, mosquetón, regulador, pasador, placa',
        elasticos: 'resorte',
        cintas: '| cinta, listón, bies | popotillo, espiga, vivo',
        cordones: '| cordón, jareta | agujeta, piola, puntera, terminal, tope, tanca',
        contactel: 'contactel',
        entretelas: '| entretela | crinolina | cuello, puño, camisa',
        rellenos: '| guata, relleno, hombrera | delcrón, fibra, hule espuma | cojín, almohada, chamarra, colcha',
        etiquetas: 'etiqueta',
        'encajes-pasamaneria': 'pasamanería | encaje | tira, galón, fleco, espiguilla, borla, pompón',
        pedreria: '| pedrería, lentejuela | chaquira, canutillo, perla',
        parches: '| parche, aplicación | transfer',
        'cuellos-punos': '| cuello, puño | pretina | polo, playera',
        corseteria: 'corsetería | | copa, varilla, aro, broche, tirante',
        empaque: 'empaque | | bolsa, gancho, plastiflecha, caja, portatraje',
        'insumos-estampado':
            'insumo | | tinta, vinil, papel, film, poliamida, emulsión, marco, malla, foil, colorante | estampado, serigrafía',
        'insumos-corte': 'insumo | | papel, cartoncillo, gis, alfiler, cinta | corte, trazo',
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
        lavanderia: 'lavandería, lavado | | | industrial',
        tenido: '| teñido, acabado | blanqueo, sanforizado, afelpado, perchado | tela',
        tejido: 'tejido',
        'procesos-especiales': '| | ojal, botón, presilla, plisado, capitonado, fusionado, smock, pedrería',
        terminado: 'terminado | planchado, empaque | deshebrado, etiquetado, revisado',
        mecanico: 'mecánico | mantenimiento, reparación | afilado | máquina, coser, industrial',
        'calidad-capacitacion': '| calidad, asesoría, curso | inspección, laboratorio',
        'fletes-renta': '| flete, renta | maniobras | equipo',
        'otros-servicios': '',
    },
};
