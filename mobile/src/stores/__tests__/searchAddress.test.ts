import { searchFilters } from '@mercado-textil/domain/api/search.api';
import fc from 'fast-check';
import { SEARCH_PARAMS, fromParams, toParams } from '../../utils/searchAddress';

it('carries every field of a search through the address', () => {
    const filters = {
        kind: 'request',
        q: 'lona & manta, 100%',
        category: 'fabrics',
        subcategory: 'mezclilla',
        priceMin: 0,
        priceMax: 1250.5,
        states: ['JAL', 'PUE'],
        near: 'PUE:Tehuacán',
        radiusKm: 25,
        sort: 'nearest',
        verified: true,
        width: 1.5,
        color: 'azul',
    };
    expect(fromParams(toParams(filters))).toStrictEqual(filters);
    expect(toParams({ kind: 'offer' })).toEqual({});
    expect([...SEARCH_PARAMS, 'ownerId'].sort()).toEqual(Object.keys(searchFilters.shape).sort());
});

it('reads any address as a search that the server accepts', () => {
    const likely = fc.constantFrom(
        '',
        'true',
        '12',
        '1.005',
        '-3',
        '999999999',
        '9e9',
        'PUE',
        'PUE:',
        'PUE:León',
        'fabrics',
        'nearest',
    );
    const params = fc.dictionary(fc.constantFrom(...SEARCH_PARAMS), fc.oneof(likely, fc.string({ maxLength: 300 })));
    fc.assert(
        fc.property(params, (address) => {
            const filters = fromParams(address);
            expect(searchFilters.safeParse(toParams(filters)).error?.issues).toBeUndefined();
            expect(fromParams(toParams(filters))).toEqual(filters);
        }),
        { seed: 15, numRuns: 500 },
    );
});
