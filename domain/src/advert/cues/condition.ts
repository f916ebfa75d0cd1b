import { namedPhrases } from '../../search/phrases';

const NEW = 'nuev@|nuevecit@|nuevit@';

export const conditionCues = namedPhrases({
    /** These two count only when they describe the goods, and not a part or another thing. */
    new: `${NEW}, sin usar|uso|estrenar|abrir, a|para estrenar, cero uso, sellad@, en su? caja cerrada|sellada|original, de paquete,
        estrena, estrene`,
    used: 'usad@, usadit@, segunda|2da mano, reacondicionad@, reconstruid@, restaurad@',
    neverUsed: `sigue(n) en su? caja, nunca|no|ni la|lo|se estrené|estrenó|estrenamos, en su caja sin abrir, ni|nunca la|lo? abrí, no la|lo llegué a usar|ocupar, jamás se|la|lo usó|usé|ocupó|ocupé, nunca se|la|lo|las|los|fue? usó|usé|usaron|usad@|ocupó|ocupé|utilizó|utilizad@, no es|son|está? usad@|reacondicionad@,
        nunca|jamás se|la|lo|las|los? ha|he|han|hemos sido? usad@|ocupad@|estrenad@|utilizad@|armad@|cosido,
        nunca|jamás la|lo|las|los usamos|ocupamos|utilicé|utilizamos|abrimos,
        nunca|jamás|ni salió|salieron de su|la caja, nunca|jamás|ni la|lo saqué|sacamos|sacó de su|la caja,
        jamás usad@|utilizad@|ocupad@, nunca ocupad@`,
    worn: `seminuev@, semi nuev@|usad@, como|casi|prácticamente|parece(n)|quedó ${NEW}, como si fuera ${NEW}, igual que|a ${NEW}, se ve(n) ${NEW}, no es|son|está ${NEW}, ${NEW} no es|son|está,
        poco|poquito|medio|mucho|bastante uso, con uso, de segunda, año(s)|mes(es)|semanas|horas de uso|trabajo, y medio de uso, tiempo de uso, detalles|marcas|señales de uso,
        usé|usó|uso|ocupé|ocupó|ocupo muy? poco, usó|usé solo? una|un|dos|2|3|pocas vez|veces|mes(es)|año(s), ya no la|lo|las|los? uso|ocupo|usamos|ocupamos,
        casi no|ni la|lo|se? usé|usó|ocupé|ocupó, único|un dueño, única dueña,
        temporada(s)|semestre(s)|turno(s) de uso, uso ligero|moderado|normal, desgaste, por el uso, trabajad@ pero,
        un|una sol@ dueñ@, primer|segundo dueño, año(s) en servicio|operación|producción,
        la|lo|se usé|usó|ocupé|ocupó|usamos solo|nomás|como|unas? 0|una|un vez|veces|mes(es)|año(s)`,
    /** "De uso" alone means used, but not in "de uso rudo". */
    ofUse: 'de uso',
    /** Nobody says of a new machine that it still works. */
    works: `funcionando, funcional, trabajando, cosiendo, jalando, al 100|cien, funciona|cose|sirve pero, todo le? funciona, funciona todo, no falla, dejé de usar|ocupar, tiene|con ya? sus años|añitos, tiene su uso, en uso, en operación|funcionamiento, trabajó|duró|usó|ocupó 0 años|meses,
        la|lo usó|ocupó|usaron|ocupaban|trabajé|trabajamos, la|lo compré|compramos hace, sí cose|funciona|prende, no funciona|prende|enciende|cose,
        funciona(n)|trabaja(n)|cose(n)|jala(n) muy? bien|bonito|perfecto|perfectamente|excelente, tiene como? 0 años,

        buen|excelente|perfecto estado, buenas|excelentes|perfectas|óptimas condiciones, detalle(s) estético(s),
        la|lo uso|usé|usaba|usamos|usábamos|ocupamos|ocupo|ocupé|ocupaba, muy|bien cuidad@, todavía|aún cose|funciona|sirve, se le cambió|cambiaron|hizo,
        tiene 0 meses|años conmigo, recién ajustad@|afinad@|reparad@, servicio|mantenimiento recién|reciente, para refacciones|reparar,
        0 años|meses conmigo, 0 años|meses con nosotros, cosió|cosí|cosía|bordé|trabajé|trabajó con|en ella, con ella cosí|cosía|bordé|trabajé|hice|saqué, estuvo|estuvieron en producción|línea, dio|dieron servicio, salió|salieron|retirad@ de una? línea|producción, la|lo|las|los usaron|usaba(n)|usamos|usé|ocupamos|ocupaba(n)|teníamos|utilicé|utilizamos|utilizaba, se usó|usaron|usaba(n)|ocupó|ocupaba|trabajó, era|fue de mi mamá|abuela|abuelita|papá|tía|suegra|abuelo|esposa,
        sigue(n) tejiendo|bordando|cortando|imprimiendo|planchando|dando, tejiendo, bordando, imprimiendo,
        produciendo, viejit@, antigu@, aguantador(a), gotea, tira aceite, rayones, raspones, despintad@, oxidad@,
        óxido, golpecito, arrumbad@, cose(n)|corta(n)|calienta(n)|borda(n) parejito, le falta el|la|un|una,
        le cambié|cambiamos|puse|pusimos|hice|hicimos, se le puso|pusieron|invirtió|invirtieron|dio|acaba,
        le acabo|acabamos de cambiar|poner|hacer|dar,
        recién cambiad@|aceitad@|rectificad@|embobinad@|revisad@, bitácora, operó|operaron|operaba|operando,
        ya no la|lo puedo|puede usar|trabajar|ocupar, baja de activo(s), era|fue de mi|nuestr@,
        era|fue del taller|negocio, era|fue de un|una|la taller|sastrería|maquila|fábrica|planta|escuela,
        la|lo|las|los compramos en, tod@ jalan|funcionan|sirven|cosen, motor(es) viejo(s), se l@ quité|quitamos,
        me|nos costó|costaron, trabajó, trabajaron, trabajaba, cosió, bordó,
        con ella(s)|él hice|hicimos|hacía|hacíamos|sacamos|saqué|empecé|empezamos|aprendí, hice un@,
        horas|puntadas|impresiones en el? contador, contador marca|en|de|con, del uso, con sus servicios,
        me|nos salió muy? buena, nunca me|nos? falló|dio, nunca me|nos? ha fallado|dado,
        imprimió, tejió, bordaba, cosía, imprimía, estampaba, recién forrad@`,
    /** It may never have been used, so its having a past settles nothing. */
    untouched: `sellad@, emplayad@, embalad@, flejad@, en su? caja|empaque|huacal, sus plásticos, sin armar|desempacar|usar|estrenar|abrir,
        de exhibición|demostración, nunca|jamás|ni se|la|lo ha|he? armó|armé|armado|conectó|conecté|instaló|instalé|prendí|saqué|desempacó`,
    /** New when it was bought, or compared with a new one, so used unless the seller says that it never was. */
    boughtNew: `${NEW} te? cuesta(n)|vale(n)|anda(n)|sale(n)|ronda(n), ${NEW} está(n) en, ${NEW} me? costó|costaba,
        uno|una ${NEW} no|cuesta|vale|anda|sale, compré|compró|compramos|compraron|comprad@|sacamos|saqué ${NEW}`,
    either: `${NEW} o|y|u|como de? medio|poco? usad@|seminuev@|uso|segunda|deshueso|reacondicionad@, usad@|seminuev@ o|y ${NEW}, ${NEW} / usad@, ${NEW} y / o usad@, no importa si|que,
        de paquete o de? medio|poco? usad@|seminuev@|uso,
        ${NEW} y|o también de? usad@|segunda|uso, de agencia o de? medio? uso|usad@`,
    none: `nuevo León|Laredo, de nuevo, año nuevo,
        precio de? ${NEW}, de segunda calidad, entrega(n)|entregamos|entrego armada|probada? y? funcionando|trabajando,
        no ${NEW}, no la|lo uso|usé|ocupo|ocupé,
        ${NEW} colección|temporada|colores|tonos|diseños|modelos|precios|generación|versión|línea|lote|estampado(s)|llegada, tiene 0 años de garantía,
        usad@ no, nada de? usad@, no quiero|queremos|busco usad@`,
});
