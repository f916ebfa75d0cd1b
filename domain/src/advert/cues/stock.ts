import { namedPhrases } from '../../search/phrases';

/** Words before a count that say what it counts. */
export const cuesBefore = namedPhrases({
    /** It overrules any other count. */
    remaining: `queda(n), quedaron, sobran, sobraron, restan, total, en total, últim@, o sea, osea, es decir, equivalen a,
        en total pesé|medí|conté|pesa(n)|mide(n)|suman|junté, suman, sumando, en conjunto, va(n) quedando, sobrando`,
    stock: `tengo, tenemos, hay, existen, son, cantidad, existencia(s), disponible(s), disponibilidad, nada más, stock,
        inventario, cuento|contamos con, tengo|tenemos|hay en piso|bodega|tienda|almacén, llegaron, entraron, juntaron,
        traigo, traemos, traje, trajimos, contamos, dispongo|disponemos de, ofrezco, ofrecemos, vendiendo, rematando,
        en|la venta, lote de, consta de, salieron, saldo de, vendo, vendemos, vende(n), remato, rematamos, liquido,
        ocupo, ocupamos, necesito, necesitamos, busco, buscamos, buscando, necesitando, me|nos hace(n) falta, compro,
        solicito, solicitamos, requiero, requerimos, urge(n), quiero, queremos, sería(n), compraría(mos),
        ocuparía(mos), necesitaría(mos), me|nos falta(n), conté, junté, juntamos, conseguimos,
        me|nos dejó|dejaron|quedé|quedamos con, volumen, se compra(n), comprar, adquirir, pedido inicial de,
        primer pedido de, list@ para embarcar|entregar|entrega, el corte es de, primer corte es? de,
        tengo|tenemos|es un corte de, pedido|orden|lote|producción|tiraje es|sería de, un pedido|tiraje de,
        una orden|producción de, para empezar|arrancar|iniciar, de entrada, list@ para llevar, exactamente, medí,
        medimos, me|nos haría(n) falta, pesé, pesamos, partida de, existencia(s)|inventario al día de hoy, me llevo,
        nos llevamos, arrancar|empezar|iniciar con, calculo, calculamos, vinieron, recibí, recibimos, surtí, conseguí,
        asignaron, mandaron, metraje, kilaje, apareció, aparecieron, encontré, resultaron,
        me|nos pidió|pidieron|piden|encargaron, primera compra, compra inicial, comparto, alcancé, por ahora,
        por el momento, hay|tengo|tenemos para entrega inmediata?, un pico|sobrante|resto|saldo de, conservo,
        conservamos, pesaron, me|nos faltaron, al menos, por lo menos|pronto, en almacén|bodega|piso, qty, cant,
        voy|vamos a ocupar|necesitar, me|nos venda(n)|surta(n)|consiga(n)|pase(n)|cotice(n)|cotiza(n)|surte, cotícenme,
        cotizar, amanecimos|amanecí con, que dan|hacen, me|nos interesa(n), acaba(n) de llegar|entrar,
        acabo|acabamos de recibir, se liquida(n)|remata(n), requiere, solicita`,
    /** Where a volume price or a minimum order starts. */
    threshold: `desde, a partir de, más de, pasando de, arriba de, mayor(es) a|de, después de, mayoreo, menudeo,
        comprando, llevando, llevándote, lleva(s), compra(s), compra(s) de, pedido(s) de, mínim@, mínim@ son,
        mínim@ de? compra|venta, máximo, min, moq, menos de, hasta, por, x, +, surtiendo, pidiendo, encargando,
        llevándose, adquiriendo, juntando,
        lo menos|mínimo que vendo|vendemos|corto|cortamos|surto|surtimos|doy son|es?`,
    other: `ancho, anchura, largo, alto, mide(n), medida(s), peso, pesa(n), gramaje, rinde(n), rendimiento, da,
        capacidad, producción, producimos, talla(s), calibre, cal, número, num, no, modelo, mod, serie, código, clave,
        línea, año, del, velocidad, cada, cortes|tramos|piezas|retazos de, taller con, eran, tenía, había, compré,
        vendí, vendieron, usé, ocupé, regalo, incluye, muestra(s), presentación, consumo, consumimos, local, bodega,
        km, ya tengo|tenemos, producción|capacidad|consumo diari@|semanal|mensual, el|del día, ayer|ya salieron,
        se fueron|llevaron, lo menos|último son|sería(n), soporte(n), aguante(n), resista(n),
        tengo|tenemos|hay|mandaron|llegaron|quedan|necesito|ocupo|busco|quiero de`,
    none: `rollo(s)|caja(s)|paquete(s)|bolsa(s)|cono(s)|pieza(s) son|pesa(n), línea de producción`,
});

/** Words right after a count. */
export const cuesAfter = namedPhrases({
    remaining: `en total, restantes, que me|nos? sobran|quedan|sobraron|quedaron, por todo, y se acabó|acaba|acaban`,
    stock: `disponible(s), en existencia|stock|bodega|inventario, iguales, nada más, list@, hech@, en piso|almacén,
        para entrega|salida inmediata, para empezar, ya hech@|list@, list@ para, a la venta, en venta|tienda|anaquel,
        los|las que ocupo|necesito|ocupamos|necesitamos|tengo|hay|quedan|busco, en exhibición|mostrador|sucursal,
        esta vez, en vitrina|físico, en el|la vitrina|bodega|tienda|taller`,
    threshold: `en adelante, o más, y más, +, para|pa arriba, mínimo, como mínimo, de mínimo,
        es? el|la|de pedido|compra|venta mínim@, es? el|lo mínimo`,
    rough: 'aprox, aproximadamente, aproximados, más o menos',
    other: `de ancho|largo|alto|capacidad|muestra|regalo|distancia|altura, ancho, x 0,
        por|x|al|cada|/ semana|día|mes|hora|quincena|color|tono|talla, a la semana|quincena, semanal(es), diari@,
        mensual(es), y medio|media|pico|cacho, de cada, ya? vendid@|apartad@, gratis, para|de prueba(s),
        para una|la? muestra(s), para probar|calar, por llegar|salir|surtir,
        en camino|tránsito|producción|proceso|aduana|tintorería, en una semana|quincena`,
    /** After meters, these give directions. */
    distance: `adelante|antes|atrás|abajo de|del,
        de la gasolinera|central|iglesia|carretera|plaza|estación|terminal|esquina,
        del mercado|metro|zócalo|centro|oxxo|puente, después|arriba de|del, pasando el|la`,
    none: 'ancho|mínimo de? 0',
});
