import type { CatalogSection } from './subcategory';

export const TRIMS: CatalogSection = {
    usual: { unit: 'piece', condition: 'new' },
    rows: [
        ['hilos', 'Hilos', 'Threads'],
        ['cierres', 'Cierres', 'Zippers'],
        ['botones', 'Botones', 'Buttons'],
        ['broches', 'Broches y corchetes', 'Snaps and hooks'],
        ['remaches-ojillos', 'Remaches y ojillos', 'Rivets and eyelets'],
        ['herrajes', 'Hebillas y herrajes', 'Buckles and hardware'],
        ['elasticos', 'Resortes y elásticos', 'Elastics', { unit: 'roll' }],
        ['cintas', 'Cintas, listones y bies', 'Tapes, ribbons and bias binding', { unit: 'roll' }],
        ['cordones', 'Cordones y jaretas', 'Cords and drawstrings', { unit: 'roll' }],
        ['contactel', 'Contactel (velcro)', 'Hook and loop', { unit: 'roll' }],
        ['entretelas', 'Entretelas', 'Interfacings', { unit: 'meter' }],
        ['rellenos', 'Guata, rellenos y hombreras', 'Batting, filling and shoulder pads', { unit: 'meter' }],
        ['etiquetas', 'Etiquetas', 'Labels'],
        ['encajes-pasamaneria', 'Encajes y pasamanería', 'Lace and trimmings', { unit: 'meter' }],
        ['pedreria', 'Pedrería y lentejuela', 'Rhinestones and sequins'],
        ['parches', 'Parches y aplicaciones', 'Patches and appliqués'],
        ['cuellos-punos', 'Cuellos y puños tejidos', 'Knit collars and cuffs'],
        ['corseteria', 'Avíos de corsetería', 'Bra and corset supplies'],
        ['empaque', 'Empaque y ganchos', 'Packaging and hangers'],
        ['insumos-estampado', 'Tintas e insumos de estampado', 'Inks and printing supplies'],
        ['insumos-corte', 'Insumos de corte y trazo', 'Cutting and marking supplies'],
        ['otros-avios', 'Otros avíos', 'Other trims'],
    ],
};
