import { distanceKm, findPlace, locate, placeText, placesIn, placesNamed, searchAllPlaces, searchPlaces } from '..';
import { STATE_CODES } from '../../states';

it.each([
    ['PUE', 'Tehuacán', 'Tehuacán'],
    ['PUE', '  TEHUACAN ', 'Tehuacán'],
    ['PUE', 'Tehuacán, Pue.', 'Tehuacán'],
    ['PUE', 'tehuacan puebla', 'Tehuacán'],
    ['PUE', 'Col. Centro, Tehuacán, Puebla', 'Tehuacán'],
    ['PUE', 'Puebla', 'Puebla'],
    ['PUE', 'Puebla, Pue.', 'Puebla'],
    ['PUE', 'Texmelucan', 'San Martín Texmelucan'],
    ['PUE', 'Sn. Martín Texmelucan', 'San Martín Texmelucan'],
    ['PUE', 'San Isidro, Chignautla', 'Chignautla'],
    ['MEX', 'Ecatepec', 'Ecatepec de Morelos'],
    ['MEX', 'Neza', 'Nezahualcóyotl'],
    ['MEX', 'Naucalpan', 'Naucalpan de Juárez'],
    ['CHH', 'Cd. Juárez', 'Juárez'],
    ['GUA', 'León, Gto.', 'León'],
    ['GUA', 'Municipio de Moroleón', 'Moroleón'],
    ['CMX', 'Alcaldía Iztapalapa', 'Iztapalapa'],
    ['ROO', 'Cancún', 'Benito Juárez'],
] as const)('finds %s "%s" in %s', (state, text, municipality) => {
    expect(findPlace(state, text)).toMatchObject({ municipality, point: expect.any(Object) });
});

it.each([
    ['JAL', 'Tehuacán'],
    ['PUE', 'Teguacán'],
    ['PUE', 'San Isidro'],
    ['MEX', 'Valle'],
    ['PUE', ''],
    ['PUE', 'constructor'],
] as const)('claims no coordinates for %s "%s"', (state, text) => {
    expect(locate(state, text)).toBeUndefined();
});

it.each([
    ['PUE', 'Tehuacán', 'PUE', 'Puebla', 107],
    ['GUA', 'Moroleón', 'GUA', 'Uriangato', 2],
    ['JAL', 'Guadalajara', 'CMX', 'CDMX', 461],
    ['SON', 'Cajeme', 'SON', 'Ciudad Obregón', 0],
] as const)('measures from %s %s to %s %s', (state, name, otherState, otherName, km) => {
    const [from, to] = [locate(state, name), locate(otherState, otherName)];
    expect(Math.abs((from && to ? distanceKm(from, to) : NaN) - km)).toBeLessThan(3);
});

it.each([
    ['PUE', 'tehu', 'Tehuacán'],
    ['PUE', 'teguacan', 'Tehuacán'],
    ['PUE', 'tesiutlan', 'Teziutlán'],
    ['JAL', 'sapotlanejo', 'Zapotlanejo'],
    ['JAL', 'guadalajra', 'Guadalajara'],
    ['CMX', 'istapalapa', 'Iztapalapa'],
    ['MEX', 'neza', 'Nezahualcóyotl'],
    ['SIN', 'los mochi', 'Los Mochis'],
] as const)('suggests in %s for "%s" first %s', (state, typed, name) => {
    expect(searchPlaces(state, typed)[0]?.name).toBe(name);
});

it('lists a state’s municipalities before anything is typed', () => {
    expect(searchPlaces('CMX', '')).toHaveLength(16);
    expect(searchPlaces('PUE', ' ')).toHaveLength(217);
});

it('tells which states have a name', () => {
    expect(placesNamed('moroleon').map(({ state }) => state)).toEqual(['GUA']);
    expect(placesNamed('Tonalá').map(({ state }) => state)).toEqual(expect.arrayContaining(['CHP', 'JAL']));
});

it('reads back the stored text of every place in a municipality, and keeps all of them inside Mexico', () => {
    const places = STATE_CODES.flatMap((state) => placesIn(state).all);
    const lost = places.filter((place) => place.municipality && findPlace(place.state, placeText(place)) !== place);
    const abroad = places.filter(({ point }) => point && distanceKm(point, { lat: 24, lng: -102 }) > 1800);
    expect(places.length).toBeGreaterThan(9000);
    expect(lost.map(placeText)).toEqual([]);
    expect(abroad).toEqual([]);
});

it.each([
    ['tehuacan', 'PUE', 'Tehuacán'],
    ['León, Gto.', 'GUA', 'León'],
    ['moroleon guanajuato', 'GUA', 'Moroleón'],
    ['iztapalapa cdmx', 'CMX', 'Iztapalapa'],
    ['guadalaj', 'JAL', 'Guadalajara'],
    ['Puebla', 'PUE', 'Puebla'],
    ['teguacan', 'PUE', 'Tehuacán'],
])('puts first, in the whole country, what “%s” means', (typed, state, name) => {
    expect(searchAllPlaces(typed)[0]).toMatchObject({ state, name });
});
