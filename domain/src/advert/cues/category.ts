import type { Category } from '../../listing/terms';
import { namedPhrases } from '../../search/phrases';

const CLIENT = 'tú|usted|ustedes|cliente|nos|me';

/** Words that name no goods, but show what sort of goods an advert is about. */
export const categoryCues = namedPhrases<Category | 'none'>({
    machinery: `usad@, seminuev@, de|poco uso, funcionando, funciona, cosiendo, cose, a tratar, negociable,
        110|220|440, volts, w, watts, hp, corriente, trifásic@, monofásic@, ppm, rpm, 0 puntadas por minuto,
        con su? mesa|mueble|motor, probarl@, se prueba, calar, calarl@, único dueño, modelo|año 0,
        meses|año de garantía, enganche, instalación, le queda(n) a, nuevecit@, nuev@ anda|cuesta|vale, póliza,
        máquina nueva, pantalla`,
    fabrics: `ancho, 0 pesos|pesitos? el|por|x|/ metro|m|mt|kilo|kg, metro|kilo a? $, $ 0 metro|m|mt|kilo|kg,
        0 g|gr|grs|gramos|gsm|oz|onzas, gramaje, rinde, caída, 0 % algodón|poliéster, 50 / 50, 65 / 35, rollo(s),
        0 metros|mts|kilos|kg, no transparenta, no se arruga, encoge, composición`,
    trims: `millar(es), gruesa(s), ciento, docena(s),
        0 pesos|pesitos? el|por|x|/ metro|m|mt|kilo|kg|cono|paquete|rollo, metro|kilo|cono|pieza a? $, 0 conos,
        bolsa(s)|paquete(s)|caja(s) de|con 0, 0 mm, 0 yardas, rollo(s), 1|2|3|4|5|6|7|8|10|12|15 cm, niquelad@, níquel,
        latón, mercería`,
    services: `maquila(s), maquilo, maquilamos, maquilar, maquile(n), confección, confecciono, confeccionamos,
        confeccione(n), cosemos, armamos, armo, arme, hacemos, hechura, servicio(s) de, el|por servicio|visita|viaje,
        por|la|x prenda, por modelo|talla|muestra|logo|persona|playera|pantalón|camisa, mano de obra,
        busco|buscamos|busca|ocupamos|solicitamos|necesitamos trabajo|clientes|cortes|costura,
        capacidad de|para|libre|disponible, destajo, tarifa, cobramos, cobro, se cobra,
        ${CLIENT} nos|me? trae(s)|traen|manda(s)|mandan|pone(s)|ponen,
        yo|nosotros la|lo|las|los? pongo|ponemos|doy|damos|mandamos|entregamos, pongo yo, por|la semana, semanales,
        operari@, años de experiencia, cupo, te|le|les regresamos|devolvemos, días hábiles,
        tus|sus prendas|playeras|cortes, tu|su logo|marca|diseño|archivo|boceto, se avienta,
        quién|que me|nos? hace|haga, sobre tu|su prenda|tela, tu|su tela, tela|prenda|playera no está? incluida,
        no incluye la? tela|prenda|playera, manda|pone|trae el cliente`,
    none: `no|ni maquilo|maquilamos|confecciono|confeccionamos|hacemos, mi|nuestra|una|la maquila,
        para maquila|confección, hacemos envío(s)|factura|entregas, la semana pasada, no cose|funciona`,
});
