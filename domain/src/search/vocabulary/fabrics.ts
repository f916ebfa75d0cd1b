import type { Section } from './entry';

export const FABRICS: Section = {
    mezclilla: { nouns: 'mezclilla, denim, chambray', hints: 'jean', brands: 'Kaltex', leanings: 'índigo, onzas' },
    gabardina: {
        nouns: 'gabardina, sarga, twill, dril, drill, bull, ripstop, rip stop, gabardín, grafa',
        hints: 'uniforme, pantalón, overol',
    },
    camiseria: {
        nouns: `popelina, popelín, poplin, dacrón, batista, cambaya, bramante, camisería, vichy, cuadrillé, mil rayas,
            voile, viyela, fil a fil, seersucker, crea, tela mascota`,
        broad: 'oxford',
        hints: 'camisa, mascota, camisera',
    },
    'manta-lino': {
        nouns: 'manta, lino, linen, ramio, yute, bambula, lienzo, tocuyo, arpillera, muselina, cabeza de indio',
        hints: 'guayabera',
    },
    jersey: {
        nouns: `jersey, interlock, tela de punto, tejido de punto, algodón peinado|pima, brush, waffle, viscolicra,
            punto liso|inglés, ponti, devoré, flamé, pima, jersey licra, full licra`,
        broad: 'chifón, tubular',
        hints: 'playera, camiseta, peinado, cardado, punto, 0 / 1',
    },
    pique: { nouns: 'piqué, lacoste', hints: 'polo' },
    rib: { nouns: 'cárdigan, rib, canalé, morley', broad: 'acanalado', hints: 'puño' },
    felpa: {
        nouns: `felpa, french terry, terry, fleece, polar, micropolar, micro polar, sherpa, borrega, franela, flannel,
            frisa, corderito, moletón, burda, ovejero, chiporro, piel de conejo`,
        hints: 'sudadera, pants, perchado, afelpado',
    },
    licra: {
        nouns: 'licra, lycra, spandex, supplex, powernet, power net, polilicra',
        hints: 'elastano, leggings, traje de baño',
        leanings: 'stretch',
    },
    deportiva: {
        nouns: `dry fit, dri fit, drifit, dryfit, sportok, sport tok, mesh, microfibra, micro fibra, neopreno, scuba,
            escuba, mallatex, piel de durazno, micropanal, micro panal, coolmax, kiana, tricot, malla deportiva`,
        broad: 'malla',
        hints: 'deportiva, sublimar, sublimación, sublimable, sport, panal',
    },
    vestir: {
        nouns: `casimir, cashmere, paño, tergal, poliviscosa, polilana, tweed, escocés, punto roma|milano, ponte de roma,
            bengalina, lanilla, tartán, pata de gallo, príncipe de gales, minimat, tropical mecánico, stretch de vestir,
            bistretch, gabardina de lana`,
        broad: 'lana',
        hints: 'vestir, escolar, traje, sastre',
    },
    rayon: {
        nouns: 'rayón, viscosa, chalis, challis, modal, crepé, crep, crepón, fibrana, tencel, lyocell, koshibo, cupro',
    },
    fiesta: {
        nouns: `satín, satén, raso, seda, charmeuse, chiffon, gasa, organza, organdí, tul, tafeta, tafetán, shantung,
            brocado, georgette, lamé, mikado, piel de ángel, tornasol, tela de? lentejuela, lúrex, yoryu`,
        broad: 'chifón',
        hints: 'fiesta, novia, lentejuela, metálica, glitter, satinada',
    },
    encaje: {
        nouns: 'blonda, guipur, guipure, chantilly, tela bordada, deshilado, broderie, bordado inglés|suizo',
        broad: 'encaje',
    },
    'pana-terciopelo': {
        nouns: `pana, corduroy, terciopelo, velvet, velour, peluche, velboa, suede, plush, minky, cotelé, gamuzina,
            corderoy, antelina, chifú`,
    },
    forros: { nouns: 'forro, forrería, acetato, poquetín, pocketing, bemberg, pongee', hints: 'bolsillo' },
    impermeables: {
        nouns: `rompevientos, taslán, softshell, soft shell, antifluidos, anti fluidos, cordura, tactel, ignífuga,
            silver, nomex, ciré`,
        broad: 'nylon, nailon, impermeable, capitonado',
        hints: 'repelente, retardante, chamarra, reflejante',
    },
    lona: { nouns: 'lona, loneta, canvas, poliéster 600', hints: 'mochila, toldo, 600 D' },
    hogar: {
        nouns: `jacquard, chenille, blackout, black out, percal, tapiz, gobelino, damasco, bouclé, cretona, visillo,
            cotí, tela de? toalla`,
        broad: 'tapicería, toalla, mantelería',
        hints: 'cortina, sábana, mantel, tapizar, sala, colchón, decoración',
    },
    'no-tejidas': {
        nouns: 'no tejida, non woven, nonwoven, SMS, spunbond, fieltro, cambrel, friselina, TNT, paño lenci, notex',
        broad: 'polipropileno',
        hints: 'quirúrgica, cubrebocas, ecológica',
    },
    piel: {
        nouns: `napa, gamuza, carnaza, nobuck, nubuck, vaqueta, charol, oscaria, badana, zalea, crazy horse, floter,
            piel de res|borrego|cabra|cerdo|becerro, piel exótica, cuero curtido`,
        broad: 'piel, cuero',
        hints: 'res, vacuno, cabra, cerdo, decímetro, curtido vegetal',
    },
    'piel-sintetica': {
        nouns: `vinipiel, vinil|vini|tacto|eco piel, tactopiel, curpiel, piel|cuero sintética, ecopiel, ecocuero,
            eco cuero, polipiel, cuerina, imitación piel|cuero, vinil para tapicería, cuerotex, piel vegana`,
        hints: 'PU, sintético',
    },
    hilaza: {
        nouns: `hilaza, hilado, hilo para tejer|tejido, hilo de algodón|acrílico para tejer|tejido, estambre, acrilán,
            filamento, borra, trapillo, ovillo, lana para tejer`,
        broad: 'fibra',
        hints: 'tejer, madeja',
    },
    saldos: {
        nouns: `retazo, retacería, pedacería, retal, merma, desperdicio, trapo, lote|saldo|sobrante de tela,
            tela de segunda`,
        general: 'saldo, sobrante',
    },
    'otras-telas': {
        general: 'tela, algodón, poliéster, poly, polialgodón',
        leanings: 'textil, gsm, ancho',
    },
};
