import { STATE_CODES, type StateCode, stateAliases, stateName } from '../states';
import { foldText } from '../text';
import { clauseBefore, everyMatch, words } from './passage';

/** The trade's towns, which people name without their state. */
const TOWNS: Partial<Record<StateCode, string>> = {
    AGU: 'ags',
    BCN: 'tijuana|mexicali',
    CMX: 'iztapalapa|iztacalco|izazaga|azcapotzalco',
    COA: 'torreon|saltillo',
    DUR: 'gomez palacio',
    GUA: 'leon|moroleon|uriangato|irapuato|celaya',
    HID: 'tulancingo|pachuca|tepeji',
    JAL: 'guadalajara|gdl|zapopan|zapotlanejo|tlaquepaque|villa hidalgo',
    MEX: 'toluca|naucalpan|ecatepec|neza|nezahualcoyotl|chiconcuac|tlalnepantla|chimalhuacan|edo\\.? (?:de )?mex(?:ico)?',
    NLE: 'monterrey|mty',
    PUE: 'tehuacan|teziutlan|texmelucan|ajalpan|cholula',
    TLA: 'chiautempan|apizaco',
    YUC: 'merida',
};

const PLACES = STATE_CODES.map((code) => {
    const names = [stateName(code), ...stateAliases(code)].map(foldText).concat(TOWNS[code] ?? []);
    return { code, names: new RegExp(`(?<!nuevo (?=leon)|villa (?=hidalgo))\\b(?:${names.join('|')})\\b(?! sur\\b)`) };
});

export const PLACE_NAME = new RegExp(PLACES.map(({ names }) => names.source).join('|'));

const NOT_THE_POSTERS = words`\b(?:env[ií]|mand[oa]|hech[oa])|\b(?:calle|av|avenida|col|colonia|miguel|vicente|color|tipo|manta|cambaya)\.? $`;

/** The state, when the message names exactly one as its own. */
export function readState(folded: string): StateCode | undefined {
    const named = PLACES.filter(({ names }) =>
        everyMatch(folded, names).some(({ index }) => !NOT_THE_POSTERS.test(clauseBefore(folded, index))),
    );
    return named.length === 1 ? named[0]?.code : undefined;
}
