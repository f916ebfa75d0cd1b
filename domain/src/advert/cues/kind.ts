import { namedPhrases } from '../../search/phrases';

const SEEK = `busco|buscamos|busca|buscan|buscando|necesito|necesitamos|necesita|necesitan|ocupo|ocupamos|ocupa|ocupan|solicito|solicitamos|solicita|solicitan|requiero|requerimos|requiere|requieren`;

/** The words with which people ask and offer. */
export const kindCues = namedPhrases({
    request: `${SEEK}, en busca de, compro, compramos, se compra(n), quiero|quisiera|queremos|quisiéramos|deseo|deseamos comprar|cotizar|conseguir|adquirir|mandar|contratar|rentar,
        me|nos gustaría comprar|cotizar|conseguir|contactar|encontrar, ando|andamos tras, habrá algún|alguna|alguien, en la? búsqueda de, solicitando, necesitando,
        me|nos interesa(n), estoy|estamos interesad@, me|nos urge(n), me|nos está urgiendo, urge(n) taller|mecánico|maquila|maquilero|costurera(s)|proveedor,
        alguien, quién(es) me|nos? vende|venda|tiene|tenga|maneja|hace|haga|surte|fabrica|maquila|puede|repara|arregla|borda|sabe|distribuye|sublima|estampa|renta,
        quién me|nos la|lo|las|los, dónde puedo|se? consigo|conseguir|consigue|compro|comprar|venden|encuentro|encontrar, recomiendan, recomienden,
        algún proveedor|taller|mecánico|contacto, tendrá(n), de casualidad, conocen|saben de? algún|alguna|un|una,
        me|nos hace(n) falta, no encuentro|encontramos|consigo, quién(es) me|nos recomienda|consigue|pasa|podría|pueda|ayuda|cose|imprime|corta|lava, me cotizan, me pueden cotizar,
        recomiéndenme, recomiéndame, requisición, invitación a cotizar, solicitud de cotización|compra, me|nos falta(n) 0, estoy|estamos por comprar, quiero|quisiera hacerme de, se lo|la|los|las compro|compramos,
        ando|andamos viendo|cazando|queriendo, estoy|estamos|ando|andamos comprando|cotizando, compraría(mos), quiero|queremos|quisiera mandarl@, dónde consiguen|compran|hay|hacen|mando, a quién|alguien le sobró|sobra(n)|sobraron,
        quién(es) me|nos? se? la|lo|las|los? avienta|anima|imprime|plisa|tiñe|teje|confecciona|cotiza|trae|da|saca|arma|conoce|trabaja, algun@ con|que,
        me|nos cotiza,
        qué|cuál distribuidor|proveedor|tienda|taller|mercería|mecánico me|nos|tiene|vende|maneja|hace,
        ando|andamos|estoy|estamos consiguiendo|ocupando|requiriendo|rastreando|localizando,
        a la busca|búsqueda|caza|cacería de, me|nos haría(n) falta, me|nos está(n) haciendo falta,
        quiero|queremos|quisiera|quisiéramos encontrar|contactar|localizar|surtirme|surtir, queremos hacernos de,
        ocuparía, necesitaría, me|nos interesaría, le(s) encargo, quién(es) de aquí|ustedes, hay algún|alguna,
        pedido urgente de, se cotiza(n) proveedores, abrimos cotización|convocatoria|licitación,
        convoca(mos) a? proveedores|talleres,
        quiero|quisiera|queremos|pido una? cotización|cotizaciones, urge(n) 0,
        algún|alguna compañer@|colega|amig@|persona|distribuidor|fabricante|tienda|negocio|fábrica, adquirirá,
        adquiriremos, comprará, compraremos, contratará, cotizo nuev@, nos falta el|la|un|una`,
    offer: `vendo, vendiendo, vendemos, se vende(n), vende, venta, remato, rematamos, remate, ofrezco, ofrecemos, ofrece, se ofrece(n),
        ofreciendo, ofrecer, ofrecerles, rematando, decidí|decidimos|tengo|tenemos que? vender,
        liquido, liquidamos, liquidación, traspaso, rento, buscas, necesitas, ocupas, llegó, llegaron, oferta, promoción,
        ${SEEK}|urge|quiero vender|venderla|venderlo|sacar|desocupar|liquidar, me|nos urge vender|venderla|venderlo|sacar|desocupar`,
    /** An offer, unless a request follows: "fabricamos uniformes y buscamos gabardina". */
    introduction: `hacemos, realizamos, manejamos, fabricamos, maquilamos, tenemos, tengo, contamos con, disponible(s), manejo, traigo, traemos, hay, saco mi|mis|un|una|est@, sale(n), vender,
        comparto, a su|sus disposición|consideración|órdenes, me|nos sobró|sobraron|sobra(n)|quedó|quedaron, me quedé con, recibimos, entró, les presento, se va(n), deshago|deshacer de,
        me|nos llegó|llegaron, resurtimos, estrena, me|nos? queda(n), quedaron, soy, somos, armamos, hago, sabemos hacer, acaba de llegar|salir`,
    /** A workshop that seeks work offers a service. */
    seeksWork: `${SEEK} más|nuevos? trabajo|chamba|cliente(s)|clientela|comprador(es)|distribuidores|marcas|pedidos|cortes,
        taller busca|solicita maquila, ${SEEK} costura|carga, le? ${SEEK} nuev@? dueñ@|hogar|casa, ${SEEK} quien me|nos dé|mande trabajo|maquila|cortes, me|nos hace falta trabajo`,
    seeksSewing: `${SEEK} maquila|producción`,
    ownWorkshop: `mi|nuestro taller, tengo|tenemos|somos|con un? taller, somos maquiladora|maquileros, soy costurera|maquilero,
        tengo|tenemos|con 0 máquinas, taller con`,
    /** A brand that offers work seeks a service. */
    offersWork: `doy|damos trabajo|maquila, se da trabajo|maquila, pago|pagamos|paga a? $, atención maquileros|costureras,
        ofrezco|ofrecemos|tengo|tenemos|hay trabajo|corte(s)|maquila para|a taller(es)|maquileros|costureras,
        doy|damos a coser|maquilar|bordar|armar|cortar`,
    neither: `${SEEK} el|la|más? espacio|dinero|lana|efectivo, no la|lo|las|los|se? ${SEEK}, la|lo|las|los|que|usted|si|quien ${SEEK},
        si|a alguien, si|a alguien le? ${SEEK}|interesa, alguien le? interesa|quiere|interesad@, alguien que le|quiera|ocupe|necesite|busque,
        se vende(n) aparte, se vende(n) por separado, se ocupa para, se ocupó, no vendo, la|lo compró, la|lo|le|les|las|los|que|nos|ya|porque|cuando compramos, me compro, les pago|pagamos $,
        requiere|necesita|ocupa aire|corriente|luz|110|220|ajuste|afinación|limpieza|cambio`,
});

/** Turns of phrase that only a buyer or only a seller uses. Several of them outweigh the first verb. */
export const kindHints = namedPhrases({
    request: `dejen|pasen|pásenme|manden|mándenme|envíen|díganme|digan|indicar|enviar|mandar|pongan su|sus|el? precio(s)|cotización|cotizaciones|costo(s)|cuánto|opciones|catálogo|propuesta(s)|tarifa,
        fotos y precio, precio y fotos, coticen, cotícenme, propuestas, mi|nuestro tope|presupuesto, presupuesto de|máximo, precio objetivo, que sea(n)|facture(n)|tenga(n)|venga|cuente, indispensable, de preferencia,
        proveedores con, cuánto cobran|sale, los leo, de antemano, échenme la mano, una ayudita, auxilio, me sirve(n), tiene|debe que? ser, pago|pagamos de contado, pagamos a|hasta? $, el pago es de, no me ofrezcan,
        por si alguien tiene|sabe|conoce, alguien de allá|aquí tiene, quien tenga,
        si alguien tiene|sabe|conoce|vende,
        agradezco|agradecería cualquier|su|sus? razón|dato(s)|contacto(s)|recomendación|información, a cómo,
        hay|traigo|tengo|pago|doy hasta, pago en cuanto, pago al momento|recibir, voy|paso por ella|él|ellos|ellas,
        no importa la? marca, cualquier marca|dato, o similar|parecid@|equivalente, como sea,
        manden|mándenme foto(s)|video(s), abstenerse revendedores|intermediarios, pago el? envío|flete,
        puest@ en mi|nuestr@, que incluya(n), me|nos autorizaron,
        me dicen|pasan|mandan|dan su|el? precio(s)|costo(s), no doy|damos anticipo(s), pago de contado hasta,
        la|lo quiera(n) vender, deben ser, se reciben propuestas|cotizaciones`,
    offer: `a tratar, negociable, pido $|0, la|lo|las|los dejo|doy|dejamos|damos a|en, menudeo, cobro, cobramos, nuestra tarifa, envíos a, aceptamos tarjeta, visítanos, tu marca|logo|diseño|pedido|tela|taller|línea,
        c / u, en adelante, te la|lo|las|los, somos cumplid@, hemos armado|trabajado, sin compromiso,
        se va(n) en, precio $|0, pedimos $|0, bajó a, se remata(n), lo menos,
        a 0 el metro|kilo, sobró, sobraron`,
});
