/** Real words beyond the catalog. Being here keeps a word from being "corrected", and lets typos be corrected to it. */
export const COMMON_WORDS = `
    tela máquina coser industrial taller algodón poliéster azul marino negro blanco rojo verde gris café amarillo rosa
    morado naranja vino beige hueso crudo dorado plateado plata oro lila violeta turquesa celeste coral menta mostaza
    olivo arena marfil crema miel salmón guinda rey cielo militar botella neón pastel claro oscuro jaspe jaspeado níquel
    cobre bronce acero aluminio hierro fierro zamak plástico madera coco concha vidrio acrílico silicón látex caucho goma
    resina cera papel cartón bambú cáñamo henequén ixtle alpaca angora mohair cachemira licrado
    liso rayado rayas cuadros lunares puntos flores floreado floral camuflaje brilloso brillante brillo mate opaco
    transparente grueso delgado ligero pesado suave rígido duro fino ancho angosto largo corto alto bajo grande chico
    mediano pequeño mini doble triple sencillo simple redondo cuadrado plano curvo recto nuevo usado viejo antiguo
    original genuino natural sintético orgánico reciclado nacional importado chino japonés italiano alemán americano
    mexicano coreano europeo artesanal manual automático electrónico eléctrico neumático digital computarizado portátil
    programable trifásico monofásico reconstruido reforzado encerado engomado laminado plastificado cardado mercerizado
    torcido trenzado tramado acolchado grabado perforado calado rasgado arrugado esmerilado lijado pintado cortado cosido
    armado surtido fijo continuo térmico lavable resistente escolar ejecutivo médico casual formal deportivo juvenil
    pantalón short saco sueter blazer top body brasier pantaleta calzón trusa calceta media bufanda guante gorro sombrero
    boina corbata moño pañuelo paliacate rebozo huipil sarape poncho jorongo chal capa manga bolsillo pretina bastilla
    dobladillo solapa sisa pinza tabla olán holán ribete alforza canesú bragueta valenciana capucha cubrebocas cofia toga
    disfraz bikini jumper jogger camisola camisón cobija cobertor frazada colchón almohada cojín funda mantel servilleta
    tapete alfombra persiana toldo carpa hamaca sala sillón sofá mueble asiento auto moto zapato bota botín tenis
    sandalia huarache suela plantilla tacón horma cartera bolso maleta morral monedero mariconera cinto correa llavero
    collar pulsera arete anillo diadema muñeco bandera pañal babero novia boda fiesta gala bebé adulto unisex chef mesero
    hospital hotel escuela restaurante empresa fábrica bodega local tienda negocio oficina casa hogar cocina baño playa
    fútbol ciclismo gimnasio yoga seguridad trabajo invierno verano navidad
    talla medida peso kilo gramaje rollo pieza par docena gruesa millar ciento paquete bulto paca lote juego kit set
    madeja carrete bola tubo tira lienzo pliego hoja lámina barra tramo corte yarda tonelada mayoreo menudeo remate remato
    liquidación promoción descuento garantía factura envío entrega nacional domicilio stock inventario pedido mínimo
    semana mes año hora capacidad producción prenda ropa moda logo logotipo nombre letra dibujo figura foto imagen
    primera segunda calidad premium estado condición uso poco funcionando trabajando completo incluye listo
    cabezal bastidor polea tensor tensión tornillo tuerca rondana engrane leva flecha eje balero palanca perilla volante
    guía lanzadera canilla devanador impelente transportador arrastre puntada velocidad lámpara foco luz pantalla panel
    tarjeta sensor cable bomba válvula manguera filtro tanque gas vapor aire agua calor frío presión prensa troquel dado
    molde regla escuadra curva dedal imán pistola navaja sierra lija piedra disco rueda rodillo rasero racleta pincel
    brocha pegamento adhesivo cemento pintura solvente cloro jabón suavizante almidón enzima pigmento químico polvo
    impresora computadora programa software báscula carrito anaquel mostrador exhibidor banco base pata tapa cajón
    trama urdimbre hebra fibra red rejilla panal panamá piola cuerda lazo mecate soga cadena cadeneta nudo trenza sedal
    crochet ganchillo macramé tejer hilar cortar planchar lavar pegar armar forrar imprimir fabricar vestir diseñar
    fabricante fabricación fabricamos fabrica fabrican fabrique fabriquen elaborar elabore produzca tutú
    arreglar instalar instalación operador operaria ayudante costurero modista bordador tejedor tapicero zapatero
    pelo pluma ante cabrito becerro cordero oveja ternera avestruz cocodrilo víbora pitón conejo venado toro vaca
    mono campana manto mando mano mata malta menta monta lana lino lona luna loma lina lima lila lata laca lada lama liga lija
    pana panda pala papa pasa pavo paja pena pino piña pila pico pito poco polo pelo palo puro puma punta
    seda sede sed sena seca seco soda suda vela tema teja tecla tina tino tono toga tora tala talle tallo calle valle
    raso vaso caso paso ramo rato rayo raya ropa roca rosca ruso forma gorra gorro torre zorro barro burro carro
    gasa masa taza grasa gala gota gata bota bote botana boca bolo bolsa balsa bata beta caja cama cana caña capa cara
    copa cola coco cono codo cubo cuna cuña cuerno cuervo cuento cuenta cuello sello suelo cielo hielo filo fila hijo higo
    miel fiel riel pie piso cierto ciervo cerro perro gato cinta quinta pinta tinto brocha coche noche leche parque
    marco barco arco banco blando cartón ratón bastón botín balón salón talón galón jalón melón colón cordel
    resorte reporte soporte deporte recorte norte porte corto costo costal postal plancha cancha mancha lancha
    receta renta resta recta secta reja aguda agua ajuste ojo hoja ojal lente diente puente fuente frente gente
    canon piquete campaña caza uña doblez rodio capaz encima veta tasa seña peña brío cena ola vano toque
    bicicleta celular teléfono refrigerador estufa televisión camión camioneta terreno comida juguete libro
    entre sobre bajo contra todo todos otro varios solo mucho cualquier mismo mejor mayor menor rápido
`;

/** Towns of the trade and large cities. */
export const TOWNS = `
    Tehuacán Ajalpan Teziutlán Texmelucan Huejotzingo Cholula Atlixco Moroleón Uriangato León Irapuato Celaya Silao
    Purísima Rincón Zapotlanejo Zapopan Tlaquepaque Tonalá Tlajomulco Chiconcuac Naucalpan Tlalnepantla Ecatepec Toluca
    Almoloya Texcoco Chimalhuacán Cuautitlán Izcalli Tultitlán Iztapalapa Iztacalco Cuauhtémoc Azcapotzalco Coyoacán
    Venustiano Carranza Tulancingo Pachuca Tepeji Cuautepec Chiautempan Apizaco Torreón Gómez Palacio Lerdo Saltillo
    Mérida Motul Tijuana Mexicali Juárez Morelia Cuernavaca Xalapa Orizaba Apodaca Guadalupe Hermosillo Culiacán Cancún
    Guadalajara GDL Monterrey MTY Nezahualcóyotl Neza
`;

/** Real words that are more often the start of a longer one, so they are completed when typed last. */
export const WORD_STARTS = `
    anti auto black collar contac corta dri dry eco entre hot in m g v w micro mini multi pega plasti power prensa res
    semi sport sobre tacto tapa termo vini zig
`;
