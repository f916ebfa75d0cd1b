import { en } from '../../i18n/en';
import { es } from '../../i18n/es';
import { activeFilters, filterOfFields } from '../../services/browse/activeFilters';
import { NO_FILTERS, isNarrowed } from '../../utils/searchFilters';
import { listingFromSearch } from '../../services/browse/listingFromSearch';
import { signInAs } from '../../../testing/render';
import {
    changeSearch,
    forgetSearch,
    forgetSearches,
    searchFor,
    searchIn,
    setSearch,
    undoDrop,
    useDroppedFilters,
    useRecentSearches,
    useSearch,
} from '../search';
import { currentOrigin, pickOrigin } from '../origin';
import { useSession } from '../session';

const recent = () => useRecentSearches.getState().texts;

beforeEach(() => {
    setSearch(NO_FILTERS);
    forgetSearches();
});

describe('the search of Home', () => {
    it('keeps one form for equal searches, and a price of zero', () => {
        setSearch({ kind: 'offer', q: '', condition: 'any', sort: 'newest', verified: false, states: [] });
        expect(useSearch.getState()).toStrictEqual({ kind: 'offer' });
        changeSearch({ states: ['PUE', 'JAL'], priceMin: 0 });
        expect(useSearch.getState()).toStrictEqual({ kind: 'offer', states: ['JAL', 'PUE'], priceMin: 0 });
    });

    it('is not narrowed by its order', () => {
        expect(isNarrowed({ kind: 'request', sort: 'price_asc' })).toBe(false);
        expect(isNarrowed({ kind: 'request', priceMax: 0 })).toBe(true);
    });

    it('drops what no longer applies', () => {
        const kept = { kind: 'offer', condition: 'used', givesInvoice: true };
        setSearch({ ...kept, category: 'machinery', subcategory: 'overlock', brand: 'Juki' });
        changeSearch({ category: 'fabrics' });
        expect(useSearch.getState()).toStrictEqual({ ...kept, category: 'fabrics' });
        changeSearch({ kind: 'request', category: 'services' });
        expect(useSearch.getState()).toStrictEqual({ kind: 'request', category: 'services' });
    });

    it('keeps the category that the first words are typed in', () => {
        setSearch({ kind: 'offer', category: 'fabrics', subcategory: 'mezclilla' });
        searchFor('  azul \n 14 oz ');
        expect(useSearch.getState()).toMatchObject({ q: 'azul 14 oz', category: 'fabrics', subcategory: 'mezclilla' });
        expect(useDroppedFilters.getState().fields).toEqual([]);
    });

    it('looks for another thing in every category, says so, and can put the filters back', () => {
        const filters = { kind: 'offer', category: 'fabrics', color: 'azul', states: ['PUE'] };
        setSearch({ ...filters, q: 'lona' });
        searchFor('cierres');
        expect(useSearch.getState()).toStrictEqual({ kind: 'offer', q: 'cierres', states: ['PUE'] });
        expect(useDroppedFilters.getState()).toMatchObject({ fields: ['category', 'color'], canRestore: true });
        undoDrop();
        expect(useSearch.getState()).toStrictEqual({ ...filters, q: 'cierres' });
        expect(useDroppedFilters.getState().fields).toEqual([]);
    });

    it('keeps a brand without a category, and says when a category rules it out', () => {
        changeSearch({ q: 'over', brand: 'Juki' });
        expect(useSearch.getState().brand).toBe('Juki');
        changeSearch({ category: 'fabrics' });
        expect(useDroppedFilters.getState()).toMatchObject({ fields: ['brand'], canRestore: false });
    });

    it('carries a place only while it goes by distance, and prefers a member’s own to a guest’s', async () => {
        pickOrigin('JAL:Zapopan');
        changeSearch({ radiusKm: 50 });
        expect(useSearch.getState()).toStrictEqual({ kind: 'offer', radiusKm: 50, near: 'JAL:Zapopan' });
        changeSearch({ radiusKm: undefined });
        expect(useSearch.getState()).toStrictEqual(NO_FILTERS);

        await signInAs({ state: 'PUE', municipality: 'Tehuacán' });
        expect(currentOrigin()).toBe('PUE:Tehuacán');
        pickOrigin('GTO:León');
        expect(currentOrigin()).toBe('GTO:León');
        useSession.setState({ user: null });
        expect(currentOrigin()).toBeUndefined();
    });

    it('keeps the price and the condition for the same thing, and drops them for another', () => {
        const place = { kind: 'offer', states: ['PUE'] };
        const terms = { condition: 'used', priceMin: 3000, unit: 'piece' };
        setSearch({ ...place, ...terms });
        for (const q of ['over', 'Siruba ÓVERLOCK']) {
            searchFor(q);
            expect(useSearch.getState()).toStrictEqual({ ...place, ...terms, q });
        }
        searchFor('mezclilla');
        expect(useSearch.getState()).toStrictEqual({ ...place, q: 'mezclilla' });

        setSearch({ ...place, ...terms, q: 'over' });
        searchIn({ category: 'fabrics', slug: 'mezclilla' }, 'mezc');
        expect(useSearch.getState()).toStrictEqual({ ...place, category: 'fabrics', subcategory: 'mezclilla' });
    });

    it('remembers the last eight searches once each, until the member signs out', async () => {
        await signInAs();
        for (const text of [...'abcdefg', 'satín', 'lino', 'SATIN', '  ']) searchFor(text);
        expect(recent()).toEqual(['SATIN', 'lino', ...'gfedcb']);
        forgetSearch('lino');
        expect(recent()).not.toContain('lino');

        searchFor('lona');
        useSession.setState({ user: null });
        expect([recent(), useSearch.getState()]).toEqual([[], NO_FILTERS]);
    });
});

describe('active filters', () => {
    const filters = {
        kind: 'offer',
        q: 'stretch',
        category: 'fabrics',
        subcategory: 'mezclilla',
        condition: 'new',
        priceMin: 50,
        priceMax: 1250.5,
        unit: 'meter',
        verified: true,
        states: ['JAL', 'PUE'],
        width: 1.5,
        color: 'azul',
        givesInvoice: true,
    };
    const active = activeFilters(filters, 'es', es.browse.filters);

    it('read as people say them', () => {
        expect(active.map(({ label }) => label)).toEqual([
            'Telas',
            'Mezclilla',
            'Nuevo',
            '$50 a $1,250.50',
            'Por metro',
            'Negocios verificados',
            'Jalisco',
            'Puebla',
            'Ancho: desde 1.5 m',
            'Color: azul',
            'Da factura',
        ]);
    });

    it('can be removed one by one until only the text is left', () => {
        setSearch(filters);
        for (let left = active.length; left > 0; left--) {
            const shown = activeFilters(useSearch.getState(), 'es', es.browse.filters);
            expect(shown).toHaveLength(left);
            changeSearch(shown.at(-1).removal);
        }
        expect(useSearch.getState()).toStrictEqual({ kind: 'offer', q: 'stretch' });
    });

    it('name what the server advises dropping', () => {
        expect(filterOfFields(['states'], active)).toStrictEqual({
            label: 'Jalisco, Puebla',
            removal: { states: undefined },
        });
    });
});

describe('a listing made from a search', () => {
    const make = (filters) => listingFromSearch({ kind: 'offer', ...filters }, 'es', es.browse.empty);

    it('asks for the words, under the subcategory that they name', () => {
        expect(make({ q: '¿Quién vende over Siruba?', condition: 'used', priceMax: 9000 })).toStrictEqual({
            kind: 'request',
            category: 'machinery',
            subcategory: 'overlock',
            title: 'Busco over Siruba',
            unit: 'piece',
            condition: 'used',
        });
    });

    it('prefers the chosen category, and takes facts but not limits', () => {
        expect(make({ category: 'fabrics', subcategory: 'mezclilla', color: 'negro', width: 1.5 })).toMatchObject({
            title: 'Busco mezclilla',
            unit: 'meter',
        });
        expect(make({ category: 'fabrics', color: 'negro', width: 1.5 }).attributes).toEqual({ color: 'negro' });
        expect(make({ q: 'over', category: 'trims' })).not.toHaveProperty('subcategory');
    });

    it('offers what no request asked for, within the length of a title', () => {
        const listing = listingFromSearch({ kind: 'request', q: '🧵'.repeat(100) }, 'en', en.browse.empty);
        expect(listing).toStrictEqual({ kind: 'offer', title: `Selling ${'🧵'.repeat(72)}` });
    });
});
