/** Builds a value on first use, so that the app pays nothing for it at start. */
export function lazy<Value>(build: () => Value): () => Value {
    let value: Value | undefined;
    return () => (value ??= build());
}

export const wordsIn = (list: string) => list.trim().split(/\s+/);

/** Words that say nothing about what is wanted, folded. */
export const FILLER_WORDS: ReadonlySet<string> = new Set(
    wordsIn(`
        a al algo alguien algun alguna algunas alguno algunos alla ando aqui asi aun barata baratas barato baratos bien
        buen buena buenas bueno buenos busca buscamos buscan buscando buscar busco cada cerca como compra compramos
        comprar compro con conoce conocen conseguir consigo cotizacion cotizar cotizo cual cuales cuanto cuesta cuestan
        de del desde dia dias disponible disponibles donde e economica economicas economico economicos el en encontrar
        encuentro es esta estan estas este esto estos estoy favor gracias gustaria hace hacen hacer haga hagan
        hasta hay hola info informacion informes interesa la las le les lo los manda mande maneja manejan maneje marca
        mas me mi mis modelo muy necesita necesitamos necesito noches nos o ocupa ocupamos ocupo
        oferta ofrece ofrecemos ofrezco ofrezca para pa pero por porfa porfavor precio precios proveedor proveedora
        proveedores pueda puede puedo que quien quienes quiero quisiera recomienden recomiendan requiere requiero sabe
        saben se sea si solicita solicito son su sus surta surte tal tardes te tenemos tenga tengan tengo tiene tienen
        tipo tu un una unas uno unos urge urgente urgen venda vendan vende vendemos venden vender vendo venta y ya yo
        color tono ahorita amigo amigos bonita bonitas bonito bonitos disculpen distribuidor distribuidores esa esas ese
        eso esos excelente grupo habra hago hoy interesada interesado mayorista mejor ofertas oigan queremos quiera
        realice realizo rumbo saber saludos tendra tendran ubicada ubicado vendedor vendedores ventas ver zona
    `),
);

/** Filler only before a number: "número 18", "calibre 120". */
export const NUMBER_LABELS: ReadonlySet<string> = new Set(wordsIn('n no num numero nro cal calibre mod'));

/** Common misspellings that do not sound quite like the right word, as wrong:right. Sound-alikes need no entry. */
export const MISSPELLINGS: ReadonlyMap<string, string> = new Map(
    wordsIn(`
        abuja:aguja ahuja:aguja abujeta:agujeta broder:brother bruther:brother cloch:clutch clush:clutch
        colareta:collareta denin:denim draifit:dryfit drayfit:dryfit espandex:spandex eston:stone estras:strass
        estrech:stretch estretch:stretch strech:stretch streech:stretch flis:fleece foro:forro guipiur:guipur guterman:gütermann
        huata:guata wata:guata jins:jeans yins:jeans legins:leggings leguins:leggings luper:looper nailo:nylon
        naylon:nylon orver:over orverlock:overlock overlook:overlock overlot:overlock overlo:overlock pelon:pellón piquet:piqué
        desebrado:deshebrado shakira:chaquira shifon:chifón singuer:singer suplimado:sublimado suplimacion:sublimación
        yacar:jacquard yacard:jacquard yersey:jersey yersi:jersey yuki:juki yack:jack chiruba:siruba
    `).map((pair) => pair.split(':') as [string, string]),
);
