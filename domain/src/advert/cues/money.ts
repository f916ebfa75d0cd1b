import { namedPhrases } from '../../search/phrases';
import { oneOf } from '../passage';

const SHIPPING = 'envío(s)|flete(s)|paquetería|entrega(s)|instalación';
const BULK = 'rollo|caja|bulto|paca';
const PRIVATELY = 'inbox|mensaje|privado|whats|whatsapp|dm|teléfono|llamada|persona';

/** Words before an amount that say what it is. The nearest one decides. */
export const cuesBefore = namedPhrases({
    /** The price, even with no "$". */
    price: `precio(s), pido, pedimos, piden, pidiendo, quiero, queremos, queriendo, pretendo, pediría, recuperar, dame,
        denme, me conformo con, cobro, cobramos, contado, efectivo, efectivo o|y transferencia, a|por|en tan? solo,
        precio de? contado|venta|bueno|correcto, tu|su inversión, inversión por, cuota de recuperación, la cantidad de,
        costo total, échenme, écheme, ponle|pónganle|digamos que?, quien|que me|nos dé|traiga|pague|ofrezca, pidiera,
        pida, pedir, así como está, lo correcto, lo que cuesta|vale|pido, se|te la|lo lleva(n)|llevas en|por,
        valor de venta, precio de? salida|amigos|regalo|ganga|oportunidad|expo|aniversario, total a pagar,
        espero|quiero sacarle|sacar, recupero, quién me? da, honorarios, tarifa, échale, échele`,
    /** A price that replaces a higher one given earlier. */
    reduced: `ahora, hoy, oferta, promoción, promo, rebajad@, rebaja, baja a, bajó, bajé, liquidación, remate,
        nuevo|último precio, precio de? remate|oferta|especial|final|promoción|liquidación|rebajado,
        la|lo|las|los doy|damos, doy|damos a|en, dejo, dejamos, dando, dejando, remato, rematando, rematamos, ahorita`,
    /** A price that replaces the one before, even a lower one. */
    corrected: `corrijo, corrección, actualización, actualizo, precio actualizado|corregido, perdón, rectifico,
        quise decir|poner, me equivoqué|confundí, error de dedo, fe de erratas, disculpen, una disculpa, mejor dicho,
        ya subió, digo, no mejor, mejor ponle|que, pensándolo bien`,
    /** The price, given a "$" or an "a" or "en". */
    selling: `vendo, vendemos, vende(n), se remata(n)|da(n)|deja(n)|ofrece(n)|liquida(n), liquido, liquidamos,
        ofrecemos, te hacemos, se va(n), va(n) en|a, queda(n) en|a,
        la|lo|las|los manejo|manejamos|tengo|tenemos|traigo|traemos|suelto|paso|pongo|trabajo|trabajamos,
        sacar|sacando|dar|dejar|vender|vendiendo|ofreciendo|manejando|trabajando a|en, venderl@ a|en, cobrando, quiere,
        pide, la|lo cobra, respetando, obtener, el resto se ofrece|vende|va|remata, me|nos den, conmigo, con nosotros,
        llévatel@, ofrezco, pago, pagamos, paga, se pagan|cobra(n), se está yendo, con|incluye ${SHIPPING},
        ${SHIPPING} gratis|incluid@, sin ${SHIPPING}, a mi|nuestro costo, al costo, pagas solo|únicamente?, soltamos,
        suelto, despacho, despachamos, le|te|les sale(n) a|en, la|lo|las|los surto|surtimos|entrego|entregamos a|en,
        regalad@ en, marcad@ en, quedó en|a, te|se la|lo corto|cortamos a|en, metread@, soltando, acepto,
        doy|damos tod@|junt@|complet@ en|a, doy|damos todo? el lote|paquete|equipo|rollo|metro|kilo, estrénal@,
        adquiérel@, la|lo|las|los sostengo|sostenemos|mantengo|mantenemos|respeto|respetamos`,
    /** The price, unless its subject is something else: "el envío cuesta". */
    costs: 'cuesta(n), sale(n), vale(n), costo, está(n) en|a, anda(n) en, tiene un valor de',
    retail: `menudeo, público, al detalle, precio de|al? menudeo|público, al corte, kilead@, menudead@,
        público en? general, cliente(s) nuevo(s), no socios|miembros|afiliados, externos`,
    wholesale: `mayoreo, mayorista(s), por volumen|mayor|cantidad, distribuidor(es),
        precio de|a|al|por? mayoreo|mayorista(s), por|x|en rollo|caja cerrad@|complet@,
        si te|se? lleva(s)|llevan|compra(s)|compran, llevando, llevándose, llevándote, comprando, medio mayoreo,
        que lleve(n)|compre(n) 0, 0 o más, cliente(s) frecuente(s)|registrados|consentidos|vip,
        por|x pieza cerrada|completa, socios, miembros, afiliados, agremiados, revendedor(es), revendedoras,
        clientes de casa|siempre, si ya? eres|es cliente`,
    /** The price only when no other is given. */
    secondary: `normal, regular, precio normal|regular, precio? de lista, valor, con factura|iva|tarjeta, facturad@,
        a crédito|meses, lo menos, lo último, ya con iva|envío, neto, con tarjeta de crédito|débito`,
    limit: `desde, a partir de, hasta, entre, máximo, presupuesto, alrededor de, menos de, más de, no pase de, precio(s) desde`,
    other: `antes, anterior, precio anterior|original|real|nuev@, precio de|en nuev@|tienda|agencia|mercado,
        costaba(n), me|nos costó|salió, costaron, salió, estaba(n), valía,
        valor real|comercial|original|declarado|nuev@, valor de|en nuev@|mercado|tienda|agencia|factura,
        me|nos salieron, suma(n), se suma(n), contra los, nuestro|mi costo, el descuento,
        te|le|les bajo|bajamos|rebajo|descuento, pierdo, perdiendo, normalmente, me|nos la|lo|las|los dejó|deja|da,
        en el centro|tianguis cuesta(n)|vale(n)|está(n)|anda(n), les pago|pagamos, renta pago|pagamos, vi, vimos,
        la|lo|las|los encuentras|encuentran|consigues|consiguen|anuncian|ves|dan|venden, me|nos da(n)|ofrece,
        me|nos ofreció|daba, costaría, regresa|sube|subió, valuad@, cotizad@, compré, adquirí, adquirimos, saqué,
        la|lo sacó, conseguí, dieron, vendieron, compramos, compró, pagué, pagamos por, pagando,
        estaba(n) dando|vendiendo|pidiendo, actualmente pago|pagamos, pedía, tenía, daba, vendía,
        nuev@ te? cuesta(n)|vale(n)|está(n)|anda(n)|sale(n)|ronda(n), en tienda(s)|agencia|internet,
        en otro(s) lado(s)|lugar(es), Liverpool, Coppel, Elektra, Walmart, Amazon, Mercado Libre, Mercadolibre,
        Parisina, ahorra(s), ahorro, descuento de, bono, cupón, invertí, invertir, invirtió, invirtieron, invertid@,
        inversión de, gasté, gastamos, gastando, junté, perdí, pagaron, pagó, gastó, gastaron,
        le metí|puse|cambié|hice|metimos|pusimos|cambiamos|hicimos, le metieron,
        se le hizo|cambió|puso|metió|cambiaron, cobran, cobró, cobraron, cotizaron, ofrecen, ofrecieron, ofrecían,
        daban, anticipo, enganche, aparta(s), aparto, apartar, apartado, apártal@, se aparta, reserva(s), separa(s),
        sepáral@, depósito, mensualidad(es), pagos, abono(s), pago inicial, con tan? solo, meses sin? intereses? de,
        msi, semanas de, quincenas de, sueldo, salario, comisión, recargo, cargo, resto, debo,
        compra(s)|pedido(s)|monto mínim@, mínimo de compra, en|por compra(s)|pedidos,
        compras|pedidos|órdenes mayores|arriba|de|superiores, mayor(es)|superior(es) a|de, equivale(n) a,
        subió|subieron la renta, ticket|nota|recibo de|por, pasa(n) de los, costo por metro|prenda|impresión de,
        proveedor la|lo|las|los tiene|da|vende|maneja, dejaron,
        sale(n)|saliendo|saldría como en|a, gratis a partir de, gratis desde|arriba|en|comprando,
        ${SHIPPING} gratis a partir de, ${SHIPPING} gratis desde|arriba|en|comprando, muestrario, muestra(s), catálogo,
        diferencia, a cuenta, doy, damos, us, usd, dólares, dlls, €, ofertas menores|arriba|abajo,
        costo original|anterior|inicial, costo de adquisición|compra|reposición, valor de? avalúo|reposición, avalúo,
        valor en libros, adquirió|adquirieron|adquirid@, había|habíamos|tenía|estaba publicad@|anunciad@|puest@,
        publiqué, anuncié, di, dimos, fueron, querían, pedían, cobraban, el|la de primera anda|está|cuesta|vale|sale,
        no baja(n) de, descuento por, me|nos prestan|prestaron|prestaban, empeñad@, debe(n), debía(n), deuda,
        presupuestaron, revenden, revendes, andando|funcionando|reparada|arreglada vale(n), por error puse|publiqué,
        hace rato puse|publiqué, rechacé, rechazamos, una oferta de, ofertas de, ofrezcan, me|nos han ofrecido,
        en vez|lugar de, factura es|fue|dice|marca por|de?, un@|otr@ igual(es)|así|parecid@|similar(es),
        el|la de segunda, se pagó, facturad@ en|por, facturó en|por, comprad@, pagad@ en, mandarl@ a? hacer,
        hacerl@ nuev@, reponerl@, era(n) más de, la|lo|las|los pagamos en, súmale, súmele, agrégale, auméntale,
        año|mes|semana|temporada|vez pasad@, aumenta(n), incrementa, aumento|incremento de, ganancia(s), utilidad,
        en la agencia piden?, la|lo|las|los pagas|compras a|en`,
    /** A charge on top, unless it has the goods' own unit: "envíos a todo México $85 el metro". */
    extra: `${SHIPPING}, enviamos, mando, guía, maniobra(s), llevo, llevamos, traslado, a domicilio, aparte, adicional,
        extra, opcional, agrega(n), ocurre, gasolina, instalamos, instalo, precio|costo de|del ${SHIPPING},
        pagas el|la ${SHIPPING}|guía, correos, Estafeta, DHL, FedEx, Paquetexpress, Uber, Didi, o exprés,
        medida(s)|color(es)|largo(s) especial(es)`,
    /** A cost of upkeep, unless the advert offers that service. */
    upkeep: 'reparación, repararla, arreglo, arreglarla, compostura, mantenimiento, servicio, ajuste, afinación, renta',
    /** Charged once before a service. */
    setUp: 'ponchado, marco(s), revelado, digitalización, positivo(s), arte, inscripción',
    none: `no hago|hay|hacemos envío(s), servicio|mantenimiento recién hecho, servicio|mantenimiento reciente,
        meses de garantía|uso|trabajo, al resto`,
});

export type Cue = ReturnType<typeof cuesBefore.findAll>[number]['value'];

/** Words that may stand between a cue and its amount. */
export const isFiller = oneOf('a en de es son serian solo tan unicamente al el la por x unos nomas');

/** Words right after an amount and its unit. */
export const cuesAfter = namedPhrases({
    price: `a tratar, tratable(s), negociable(s), a negociar, algo|poco negociable|tratable, fijo(s), libres,
        de contado, en efectivo, precio fijo|final, o mejor oferta, me conformo, no menos, ya lo menos,
        se la|lo|las|los lleva(n), y es tuy@|suy@, y te|se la|lo llevas|lleva, para entrega inmediata,
        +|más|aparte el|los? ${SHIPPING}|gastos|bono|comisión|viáticos|refacciones|material|traslado, más o menos,
        +|más iva, iva incluido, neto(s), de|con ${SHIPPING} gratis|incluido, puest@ en|arriba|sobre, cargad@ en|a|al,
        cerrados, del águila, firm, firme(s), y platicamos|hablamos, platicable(s), a platicar, y me conformo,
        es tuy@|suy@, para que salga|se, hoy mismo, la|el que escoja(n)|elija(n)|escojas|elijas|quiera(n)|guste(n),
        parejo, de aquí a|al, solo? por hoy, refacciones|piezas|material|flete|envío aparte, +|más $? 0 de|del ${SHIPPING}|iva`,
    retail: `de|al|a|en|por? menudeo, al? público, al corte, suelta, cortada, metread@, kilead@, a|para? los|las demás`,
    wholesale: `de|al|a|en|por? mayoreo, por|x|en rollo, llevando|llevándose tod@, si se|te llevan|llevas|lleva tod@,
        si se? sale(n)|va(n) tod@, llevando|llevándose|comprando el|la|un|una? ${BULK},
        si te|se? lleva(s)|llevan|compra(s) el|la|un|una? ${BULK}|pieza`,
    secondary: 'con factura|iva|tarjeta, ya con iva, facturad@, a crédito|meses, lo menos',
    limit: 'aprox, aproximadamente, o menos, menos el? 0, máximo, de presupuesto, en adelante',
    other: `usd, us, dlls, dls, dólares, dólar, euros, €, %,
        de|del|por|el|para el? ${SHIPPING}|anticipo|enganche|descuento|apartado|depósito|entrada|diferencia|comisión,
        extra(s), adicional(es), aparte, más, menos, diari@, al día, mensual(es), semanal(es), quincenal(es),
        a la semana|quincena, al mes, por semana|mes, para|te|se? la|lo? aparta(s)|apartar|aparto|separa(s),
        para apartarl@, de compra, a mi|tu favor, a cuenta, en refacciones|piezas|accesorios|reparación, de regalo,
        queda andando|list@|funcionando|bien|jalando, se arregla|compone|repara, es tuy@|suy@ y el resto,
        y el resto en|al|a, iniciales, de luz|renta|gasolina|raya|nómina|casetas|pasaje(s)|ganancia|multa|impuestos,
        invertid@, libres cada|por|al|a la? semana|mes|día|quincena, cada semana|mes|quincena`,
    none: 'más|menos de 0',
});

/** Words beside an amount that make it the price of several. */
export const bundles = namedPhrases({ several: 'todos, todas, los|las 2|3|4|5|6, 2|3|4|5|6|10|12 por|x $' });

/** What a message says about its price as a whole. */
export const priceTerms = namedPhrases({
    undisclosed: `precio(s) solo? por|x|en|al ${PRIVATELY}, precio de la tela|máquina por|x|en|al ${PRIVATELY}, no doy|damos|publico|pongo precio(s),
        escucho|acepto|recibo ofertas, ofrezcan,
        ofrezca, hagan su? oferta(s), pregunta|pregunte|pregunten por? el? precio, precio a convenir, precio según, mejor postor`,
    plusVat:
        '+|más el? iva, no incluye(n) el? iva, sin iva, antes de iva, iva aparte, iva no incluido, se agrega|suma el? iva',
    withVat: 'iva ya? incluido, incluye(n) el? iva, con iva, neto(s)',
});
