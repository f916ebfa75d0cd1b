/** Mexico’s 32 states by ISO 3166-2:MX code, in alphabetical order: the name, then what people also call it. */
const NAMES = {
    AGU: ['Aguascalientes'],
    BCN: ['Baja California'],
    BCS: ['Baja California Sur'],
    CAM: ['Campeche'],
    CHP: ['Chiapas'],
    CHH: ['Chihuahua'],
    CMX: ['Ciudad de México', 'CDMX', 'DF', 'Distrito Federal'],
    COA: ['Coahuila'],
    COL: ['Colima'],
    DUR: ['Durango'],
    MEX: ['Estado de México', 'Edomex', 'Edo Mex'],
    GUA: ['Guanajuato', 'Gto'],
    GRO: ['Guerrero'],
    HID: ['Hidalgo'],
    JAL: ['Jalisco'],
    MIC: ['Michoacán'],
    MOR: ['Morelos'],
    NAY: ['Nayarit'],
    NLE: ['Nuevo León', 'NL'],
    OAX: ['Oaxaca'],
    PUE: ['Puebla'],
    QUE: ['Querétaro', 'Qro'],
    ROO: ['Quintana Roo'],
    SLP: ['San Luis Potosí', 'SLP'],
    SIN: ['Sinaloa'],
    SON: ['Sonora'],
    TAB: ['Tabasco'],
    TAM: ['Tamaulipas'],
    TLA: ['Tlaxcala'],
    VER: ['Veracruz'],
    YUC: ['Yucatán'],
    ZAC: ['Zacatecas'],
} as const;

export type StateCode = keyof typeof NAMES;
export const STATE_CODES = Object.keys(NAMES) as [StateCode, ...StateCode[]];

export const stateName = (code: StateCode): string => NAMES[code][0];
export const formatPlace = ({ municipality, state }: { municipality: string; state: StateCode }) =>
    `${municipality}, ${stateName(state)}`;
export const stateAliases = (code: StateCode): readonly string[] => NAMES[code].slice(1);
