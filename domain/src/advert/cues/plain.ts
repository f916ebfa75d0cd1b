import { namedPhrases } from '../../search/phrases';

/** Words that change nothing about whose price or whose stock a number is. */
export const plainWords = namedPhrases({
    small: `a, al, el, la, lo, los, las, un, una, uno, unos, unas, como, aprox, aproximadamente, de, del, en, por, x,
        con, y, o, es, son, sería(n), está(n), este, esta, estos, estas, su, mi, se, te, ya, solo, solamente, tan,
        únicamente, nada más, nomás, aún, todavía, cada, c / u, muy, todo, toda, pesos, mxn, mil, nuestr@, tu, mí@,
        actualmente, ahorita, por el momento, apenas, exactamente, más o menos, todas las, entre,
        uno veinte|cuarenta|cincuenta|sesenta|setenta|ochenta|noventa, yo, va(n)`,
    goods: `máquina(s), equipo, tela, material, producto, mercancía, complet@, armad@, cabezal, suelt@, cortad@,
        enter@, cerrad@, lis@, estampad@, color(es), tono(s), surtid@, cualquier, vari@, diferentes, mism@, igual(es),
        chic@, median@, grande(s), ancho, talla(s), medida(s), general, básic@, base, sencill@, clásic@, terminad@,
        instalad@, incluid@, parej@, pura? mano de obra, hechura, proceso, trabajo, garantía, de primera, calidad,
        original(es), marca, modelo, list@, con todo, así como está, tal cual, como está, con mesa|mueble y motor,
        con mesa|mueble|motor, a escoger|elegir`,
    sale: `accesible, económic@, excelente, atractivo, para ti|usted|ustedes, puede ser tuy@, es tuy@, hoy mismo,
        llével@, lléval@, llévenl@, cobrando, manejando, ofreciendo, vendiendo, necesitando, buscando, que sobraron,
        que me|nos sobraron|quedaron, tarifa, cuota, importe, monto, con descuento,
        en piso|bodega|tienda|almacén|existencia|stock, preventa, único, especial, súper, gran, increíble, buen, mejor,
        barat@, real, unitario, actual, directo, de fábrica|introducción|lanzamiento|locura, aprovecha, aprovechen,
        oportunidad, ganga, urge, me urge, estoy, estamos, manejo, manejamos, tenemos, tengo, hay, vendo, vendemos,
        llévate, llévelo, semana, mes, enero, febrero, marzo, abril, mayo, junio, julio, agosto, septiembre, octubre,
        noviembre, diciembre, navidad, buen fin, por cierre|cambio|mudanza|viaje|urgencia,
        de taller|negocio|domicilio|giro|temporada, compra, para llevar, a domicilio, aquí, por eso,
        por ella(s)|él|ellos, sigue(n), quiero sacar|vender, le, les, me, nos, nosotros, a tratar|negociar, negociable,
        fijo, final, ojo, hola, buen@ día(s)|tardes|noches, inversión, por ser del grupo, para el grupo, el|la dueñ@,
        ando, andamos, los|las demás, al resto`,
});

/** These begin a statement about the goods, whatever came before in a message with no punctuation. */
export const statementOpeners = namedPhrases({
    price: `pido, pedimos, estoy|estamos pidiendo, precio, ahora, pero,
        la|lo|las|los estoy|estamos|está|ando? dejo|dejamos|dejando|doy|damos|dando|vendo|vendemos|vendiendo|remato|rematamos|rematando|ofrezco|paso|suelto|pago|pagamos`,
});

/** These turn from a number to another subject, so that what follows says nothing of it. */
export const subjectChanges = namedPhrases({
    terms: `parad@, guardad@, para uso|llevar, después, de un|una|mi, y, o, pero, porque, ya que, que, con, sin, incluye(n), trae(n), tiene(n), es, son, está(n), se, no, solo, ya, todo, en, ideal, sirve,
        informes, inf, info, interesad@, inbox, whats, whatsapp, wsp, tel, cel, llama, llamar, manda(r), mándame, mensaje, pregunta, gracias, saludos,
        acepto, aceptamos, facturo, facturamos, hago, hacemos, manejo, manejamos, trato, garantía, según, dependiendo, hasta agotar, urge, me urge, le urge`,
});
