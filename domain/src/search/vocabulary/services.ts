import type { Section } from './entry';

const GARMENT = 'ropa|prenda|pantalón|jeans|vestido|falda|blusa|camisa|saco|traje|chamarra|uniforme';
const GARMENT_PART = 'cierre|cremallera|botón|forro|resorte|elástico|cintura|manga|cuello|largo|talla|bastilla|costura';
const MACHINE = 'máquina|recta|over|overlock|collareta|bordadora|cortadora';

export const SERVICES: Section = {
    'paquete-completo': {
        nouns: `paquete completo, full package, full pack, marca propia|privada, fabricación de ropa,
            fabricamos|producimos tu|su marca|colección, producción completa`,
    },
    confeccion: {
        general: `maquila, maquilador, maquiladora, maquilero, maquilar, maquilamos, maquilo, maquile, maquilen,
            confección, confeccionar, confeccionamos, confecciono, confeccione, taller, taller de costura, costurera,
            overlista, cosemos, ensamble, destajo, servicio|trabajo de costura, corte y confección, ropa, fabricación,
            armamos, costure, costurando`,
        nouns: 'confección|maquila|costura en general',
    },
    'maquila-mezclilla': { broad: 'pantalón, jeans, bermuda, short', leanings: 'mezclilla' },
    'maquila-punto': {
        broad: 'playera, camiseta, sudadera, hoodie, pants, jogger, maquila de punto',
        hints: 'polo',
    },
    'maquila-plano': { broad: 'camisa, blusa, vestido, falda, guayabera, ropa de dama', hints: 'tejido plano' },
    uniformes: {
        broad: 'uniforme, filipina, bata, overol, scrub, mandil, delantal, camisola, ropa de trabajo',
        hints: 'quirúrgico',
    },
    'deportiva-intima': {
        broad: `ropa deportiva|interior|íntima, leggings, mallones, traje de baño, lencería, bóxer, faja, pijama, brasier,
            pantaleta`,
    },
    sastreria: {
        nouns: `sastre, sastrería, modista, compostura, arreglos, bastilla, dobladillo, ruedo, basta de ${GARMENT},
            zurcido, remiendo, entallar, entallado, entubar, entubado, acortar, achicar, estrechar, ensanchar,
            reparación|ajuste|ajustar|arreglar|reparar de ${GARMENT}|${GARMENT_PART},
            cambio|cambiar|poner|colocación|subir de ${GARMENT_PART}, traje|vestido a la medida,
            confección a la? medida, prenda|camisa|pantalón a la? medida, alteraciones, dobladillar, alargar,
            agrandar, estrechado, recoger bajo, bajo de ${GARMENT}, transformación de ${GARMENT},
            forrar ${GARMENT}, parchado`,
        broad: `traje, saco, chamarra, chaleco, abrigo, blazer, chamarrero, cazadora`,
    },
    'blancos-accesorios': {
        broad: `sábanas, colchas, edredón, cortinas, manteles, cojines, mochilas, bolsas, tote bag, gorras, cachuchas,
            maquila de blancos, bolsitas, morrales, fundas de cojín|almohada, cosmetiqueras`,
    },
    'piel-calzado': {
        nouns: 'marroquinería, talabartería, pespuntador, curtido, curtiduría, tenería, curtimos',
        broad: 'pespunte, calzado, cinturones, carteras',
    },
    corte: {
        nouns: `servicio|maquila|taller de corte, cortador, tendido, corte láser|industrial|automático,
            corte y tendido, corte de bies, suaje, tendido y corte, maquilar el corte, tendemos, tender y cortar,
            tienda y corte, mesa libre, cortamos|corto tu|su tela|producción|prenda, corte de prendas,
            quién me|nos? corte|corta`,
        broad: 'corte de tela',
        leanings: 'corte, cortamos',
    },
    patronaje: {
        nouns: `patronaje, patronista, graduación, graduar, escalado, ploteo, digitalización de patrones|moldes,
            moldería, trazo de patrones|moldes, impresión de trazos|moldes|patrones, tizado, gradúo, graduamos, gradúa,
            gradúe, escalamos, modelista`,
        broad: 'patrones, moldes, trazo',
        brands: 'Audaces, Optitex, AccuMark',
    },
    'diseno-muestras': {
        nouns: `diseño de modas, diseñador, diseñadora, ficha técnica, tech pack, muestrista, prototipo,
            desarrollo de muestras, hago|hacemos|confección|elaboración de muestras, diseño|diseñamos tu|su colección`,
        leanings: 'muestra, diseño',
    },
    bordado: {
        nouns: `bordado, bordamos, bordo, borda, borde, bordar, bordador, ponchado, digitalización de logo, bordarles,
            bordarle, borden, bordadora desocupada|libre|disponible para maquila`,
        brands: 'Wilcom',
    },
    serigrafia: {
        nouns: `serigrafía, serigrafiado, serigrafista, serigrafiamos, serigrafiar`,
        broad: `estampado, estampamos, estampo, estampa, estampe, estampar, imprimimos, imprimo`,
        hints: 'screen',
    },
    'sublimacion-dtf': {
        nouns: `sublimación, sublimamos, sublimo, sublima, sublime, DTF, DTG, impresión textil|digital, corte de vinil,
            estampado digital|textil en vinil, impresión de playeras|telas, planchado de vinil`,
        broad: 'sublimado, sublimar, impresión',
        hints: 'vinil, vinil textil',
    },
    lavanderia: {
        nouns: `lavandería, deslavado, deslavamos, lavamos, stone wash, stonewash, desengome,
            lavar su|tu pantalón|mezclilla|prenda|producción, acabados|procesos para mezclilla,
            quién me|nos? lave|deslave`,
        broad: 'lavado',
        hints: 'prelavado, suavizado, desgaste',
    },
    tenido: {
        nouns: `teñido, teñimos, teñir, tiña, tintorería, blanqueo, sanforizado, acabado de tela, reteñir, reteñirlo,
            teñirlo, teñirla, tiñe, reteñimos, reteñido, pintamos tu|su tela|prenda`,
        hints: 'tinte, afelpado, perchado',
    },
    tejido: {
        nouns: `maquila|servicio de tejido, tejido circular|rectilíneo, tejemos, hilatura, urdido, mandar a? tejer,
            quién me? teje|teja`,
        broad: 'suéter, sweater, calcetín',
    },
    'procesos-especiales': {
        nouns: `ojal y botón, pegado|forrado de botón|pedrería|broche, se hacen ojales,
            plisamos, servicio|maquila de ojal|presilla,
            smock, plisa, plise, plisar,
            pegamos|ponemos|forramos|aplicamos|colocamos botón|broche|ojillo|remache|pedrería, presillado, presillamos,
            maquila de resorte|botón|broche, servicio|maquila de capitonado|acolchado, capitonamos,
            quién me|nos? pegue|pega|ponga|forre|forra botón|broche|remache|ojillo|pedrería`,
        broad: 'plisado, fusionado, ojal',
        hints: 'presilla',
        leanings: 'capitonado',
    },
    terminado: {
        nouns: `deshebrado, deshebre, deshebramos, planchado, planchamos, etiquetado, plancha y empaque,
            doblado y embolsado|empaque, empacamos tu|su producción|prenda, quién me|nos? planche`,
        broad: 'terminado',
        hints: 'empaque, revisado, plancha',
    },
    mecanico: {
        nouns: `mecánico, reparación, reparamos, reparo, repara, repare, reparar, mantenimiento, afilado, afinación,
            quién me? lo? arregle|componga, servicio técnico, técnico en|de ${MACHINE}, servicio a|para|de ${MACHINE},
            compostura|ajuste|arreglo|arregle|arregla|arreglamos|componga de una|mi? ${MACHINE}, afilo, afilamos,
            compongo|componemos|reparan|arreglan ${MACHINE}, embobinado de motores,
            venga|vaya a revisarla|arreglarla|repararla|ajustarla|componerla, ponga|poner|puesta a tiempo`,
        broad: 'técnico',
    },
    'calidad-capacitacion': {
        nouns: `control|auditoría|revisión de calidad, inspección, laboratorio textil, consultoría, asesoría,
            tiempos y movimientos, curso, clases, capacitación, auditor|auditora|inspector|inspectora de calidad,
            inspeccionamos, auditamos, enseño|enseñamos a coser, ingeniería de métodos, diplomado`,
    },
    'fletes-renta': {
        nouns: `flete, fletero, maniobras, renta, rento, rentamos, alquiler, transportista, fletera,
            mudanza de taller|maquinaria, muevo|movemos|transporto|transportamos|trasladamos tu|su|tus|sus, acarreo,
            viajes en camioneta, fletes y mudanzas, rentan ${MACHINE},
            camioneta|camión|torton|grúa|montacargas para mover|trasladar|llevar|transportar|bajar|subir`,
        broad: 'transporte',
    },
    'otros-servicios': {
        general: 'servicio',
        nouns: 'fotografía de producto|ropa|prenda|moda, fotografía|fotos para catálogo, fotógrafo, fotógrafa',
    },
};
