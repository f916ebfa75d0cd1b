import type { Section } from './entry';

export const TRIMS: Section = {
    hilos: {
        nouns: 'hilo, cono de hilo, hilaza para over|overlock, mouliné',
        general: 'cono',
        hints: '20|30|40|50|60|120 / 2|3, calibre 120, texturizado',
        brands: 'Gütermann, Coats, Madeira, Seralon, DMC',
    },
    cierres: {
        nouns: 'cierre, zipper, cremallera, corredera, deslizador, jaladera, tirador, cursor, carro para|de cierre',
        hints: 'diente de hueso, separable',
        brands: 'YKK',
    },
    botones: { nouns: 'botón, botoncito', hints: '2|4 hoyos|orificios|agujeros, nácar' },
    broches: {
        nouns: `broche, broche|botón de presión, snap, corchete, gafete, gancho para|de pantalón|falda,
            botón magnético|imán, imán para bolsa`,
    },
    'remaches-ojillos': {
        nouns: 'remache, ojillo, ojalillo, ojal metálico, ojete, ojetillo, estoperol, tachuela, tacha, ollao',
    },
    herrajes: {
        nouns: `hebilla, herraje, argolla, media luna, bandola, mosquetón, regulador, pasador, placa metálica, anilla,
            chapetón, destorcedor, tensor plástico, boquilla para monedero, broche de mochila`,
        broad: 'cadena, escalerilla',
    },
    elasticos: {
        nouns: 'resorte, elástico, cinta|cordón|banda|bies elástica, hilo elástico, liga, goma elástica',
        broad: 'tirante',
    },
    cintas: {
        nouns: `listón, bies, sesgo, popotillo, cinta palmita|espiga|falla|popotillo|reflejante, grosgrain, gros, hiladillo,
            reata, webbing, cinta de polipropileno`,
        broad: 'cinta, reflejante, reflectivo, espiga',
        hints: 'falla, vivo',
    },
    cordones: {
        nouns: 'cordón, jareta, agujeta, piola, cola de rata|ratón, puntera, tanca, cordel, cuerda, soutache, paracord',
        broad: 'tope, terminal',
    },
    contactel: { nouns: 'contactel, contac tel, velcro, gancho y felpa, cinta de contacto, abrojo, pega pega' },
    entretelas: {
        nouns: 'entretela, entre tela, pellón, crinolina, estabilizador, fliselina, interlón, tricotex',
        broad: 'fusionable',
        hints: 'adherible, termoadherible',
    },
    rellenos: {
        nouns: `guata, delcrón, relleno, fibra|algodón siliconada, hule|goma espuma, hombrera, esponja, espuma, vellón,
            napa siliconada`,
    },
    etiquetas: {
        nouns: `etiqueta, tallero, hang tag, hangtag, marquilla, indicador|marcador de talla, talla bordada|tejida|estampada,
            instrucciones de lavado`,
        hints: 'colgante',
    },
    'encajes-pasamaneria': {
        nouns: `tira bordada, pasamanería, galón, fleco, espiguilla, borla, pompón, puntilla, entredós, bolillo, madroño,
            piquillo, trencilla, mota, olán, marabú, cinta|tira de encaje, encaje de bolillo`,
        broad: 'encaje, tira, cintillo, pluma',
        leanings: '1|2|3|4|5|6|7|8|10 cm, 0 mm',
    },
    pedreria: {
        nouns: `pedrería, strass, hotfix, hot fix, lentejuela, chaquira, chaquirón, canutillo, perla, mostacilla, abalorio,
            navette, cabujón, rhinestone, gema, media perla`,
        broad: 'piedra, cristal, cuentas',
        brands: 'Swarovski, Preciosa',
    },
    parches: {
        nouns: 'parche, aplicación, aplique, escudo, insignia, codera, emblema, motivo bordado',
        broad: 'transfer, moño',
    },
    'cuellos-punos': { nouns: 'cuello, puño, pretina tejida' },
    corseteria: {
        nouns: `copa, varilla, ballena, broche|aro|tirante|extensor|gancho para|de brasier, corsetería, breteles,
            tensor para tirante`,
        broad: 'aro, tirante',
        hints: 'brasier, corsé, lencería',
    },
    empaque: {
        nouns: `bolsa de celofán|polietileno|plástico|polipropileno, polibolsa, gancho, plastiflecha, plasti flecha, percha,
            alma de cartón, caja de cartón, portatraje, cubrepolvo, cinta canela, playo, emplaye, papel china|seda`,
        broad: 'bolsa',
        general: 'caja',
    },
    'insumos-estampado': {
        nouns: `tinta, plastisol, vinil textil, vinilo textil, papel de|para sublimación|sublimar, papel transfer, film,
            película, poliamida, polvo DTF, emulsión, malla de|para serigrafía, marco de|para serigrafía,
            marco de madera|aluminio, foil, colorante, anilina, pigmento, rasero, racleta, bicromato, sensibilizador,
            desemulsionante, recuperador, solvente, retardador, pintura textil, pintura para tela, cinta térmica,
            adhesivo para paletas|mesa, tinte para ropa|tela`,
        broad: 'malla, marco, vinil, vinilo',
        hints: 'monofilamento, 0 T, serigrafía, esténcil',
        brands: 'Siser, Ulano',
    },
    'insumos-corte': {
        nouns: `papel de|para trazo|plotter|patrones|moldes, papel kraft|manila|micro|bond|calca|perforado, cartoncillo,
            greda, gis, tiza, jaboncillo, alfiler, cinta métrica, segurito, imperdible, marcador, plumón, lápiz`,
        broad: 'papel',
    },
    'otros-avios': {
        nouns: 'pegamento, silicón, cascabel',
        general: 'avíos, habilitación, mercería',
    },
};
