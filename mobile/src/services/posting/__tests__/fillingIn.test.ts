import { ownListing } from '../../../../testing/ownListing';
import { sampleUser } from '../../../../testing/samples';
import { findDraft, slotOf, storeDraft } from '../../../stores/drafts';
import { moveIntoEdit } from '../alreadyListed';
import { checkForm, conditionOf } from '../draftForm';
import { copyDraft, newDraft } from '../drafts';
import { changesForTitle, formFromAdvert } from '../fillingIn';
import { changesOf, choicesFor, openQuestions, withChanges } from '../questions';

const user = sampleUser();
const blank = newDraft(user).form;
const OVERLOCK = { category: 'machinery', subcategory: 'overlock', title: 'Overlock de 5 hilos' };
const DENIM = { category: 'fabrics', subcategory: 'mezclilla', title: 'Mezclilla 14 oz' };

describe('a pasted advert', () => {
    const first = {
        ...DENIM,
        kind: 'request',
        price: 89,
        priceTiers: [{ from: 50, price: 75 }],
        plusVat: true,
        unit: 'piece',
        pack: 'lot',
        state: 'NLE',
        municipality: 'Monterrey',
        attributes: { color: 'Negro' },
        stockQuestion: { choices: [{ quantity: 500 }] },
    };

    it('leaves nothing of the one before', () => {
        const second = { title: 'Cosas del taller' };
        const afterFirst = formFromAdvert(first, blank, user);
        expect(afterFirst).toMatchObject({ state: 'NLE', municipality: 'Monterrey', pack: 'lot' });
        expect(formFromAdvert(second, afterFirst, user)).toEqual({ ...blank, ...second, filledIn: ['title'] });
    });

    it('takes its own town in the profile’s state, and keeps the profile’s when it names only the state', () => {
        expect(formFromAdvert({ state: 'PUE', municipality: 'Atlixco' }, blank, user).municipality).toBe('Atlixco');
        expect(formFromAdvert({ state: 'PUE' }, blank, user).municipality).toBe('Tehuacán');
    });

    it('marks what it filled in, until the poster touches that field', () => {
        const form = formFromAdvert(
            { ...OVERLOCK, price: 8500, attributes: { brand: 'Juki', model: 'MO' } },
            blank,
            user,
        );
        const reviewed = withChanges(form, { price: '8000', attributes: { brand: 'Jack', model: 'MO' } });
        expect(reviewed.filledIn).toEqual(['category', 'subcategory', 'title', 'attributes.model']);
    });

    it('offers no stock in a unit other than the price’s', () => {
        const choices = [
            { quantity: 500, unit: 'meter' },
            { quantity: 5, unit: 'roll' },
        ];
        const form = formFromAdvert({ ...DENIM, price: 80, unit: 'meter', stockQuestion: { choices } }, blank, user);
        expect(choicesFor(form, 'stockQuestion', 'meter')).toEqual([choices[0]]);
    });

    it('holds Publish back for the unit and the condition, but not for the stock or the place', () => {
        const questions = {
            unitQuestion: { choices: [{ unit: 'piece', pack: 'lot' }] },
            conditionQuestion: { choices: [{ condition: 'new' }] },
            stockQuestion: { choices: [{ quantity: 3 }] },
            placeQuestion: { choices: [{ state: 'MOR' }] },
        };
        let form = formFromAdvert({ ...OVERLOCK, price: 8500, ...questions }, blank, user);
        expect(Object.keys(checkForm(form, []).errors)).toEqual(['unit', 'condition']);
        form = withChanges(form, changesOf(form.unitQuestion.choices[0]));
        form = withChanges(form, { condition: 'new' });
        expect(openQuestions(form)).toEqual(['stockQuestion', 'placeQuestion']);
        expect(checkForm(form, []).valid).toMatchObject({
            pack: 'lot',
            condition: 'new',
            quantity: null,
            state: 'PUE',
        });
    });
});

describe('a typed title', () => {
    const typed = (form, title) =>
        [...title].reduce((now, _, at) => withChanges(now, changesForTitle(now, title.slice(0, at + 1))), form);
    const machine = { ...blank, category: 'machinery', subcategory: 'recta' };

    it('fills in the brand and model letter by letter, and takes them back with the words', () => {
        const form = typed(machine, 'Recta Juki DDL-8700');
        expect(form.attributes).toMatchObject({ brand: 'Juki', model: 'DDL-8700' });
        expect(form.filledIn).toEqual(expect.arrayContaining(['attributes.brand', 'attributes.model']));
        expect(checkForm(typed(form, 'Recta industrial'), []).valid.attributes).toEqual({});
    });

    it('fills in a color', () => {
        expect(typed({ ...blank, ...DENIM }, 'Mezclilla azul marino').attributes.color).toBe('Azul marino');
    });

    it('leaves alone what the poster typed or cleared', () => {
        const own = withChanges(machine, { attributes: { brand: 'Jack' } });
        expect(typed(own, 'Recta Juki').attributes.brand).toBe('Jack');
        const cleared = withChanges(typed(machine, 'Recta Juki'), { attributes: { brand: '' } });
        expect(changesForTitle(cleared, 'Recta Juki con mesa').attributes.brand).toBe('');
    });
});

it('starts a request in either condition, and an offer in its subcategory’s usual one', () => {
    const form = { ...blank, ...OVERLOCK };
    expect([conditionOf({ ...form, kind: 'request' }), conditionOf(form)]).toEqual(['na', 'used']);
});

it('takes volume prices typed in any order, and names the row that is wrong', () => {
    const check = (...rows) =>
        checkForm({ ...blank, ...DENIM, price: '89', priceTiers: rows.map(([from, price]) => ({ from, price })) }, []);
    expect(check(['1,000', '$68'], ['', ''], ['50 m', '75']).valid.priceTiers).toEqual([
        { from: 50, price: 75 },
        { from: 1000, price: 68 },
    ]);
    expect(check(['100', '80'], ['50', '75']).errors['priceTiers.0.price']).toContain('menor que $75');
    expect(Object.keys(check(['50', '']).errors)).toEqual(['priceTiers.0.price']);
});

it('copies a listing with its terms, but without its code', () => {
    const listing = ownListing({ sku: 'M14', plusVat: true, priceTiers: [{ from: 50, price: 75 }] });
    const { valid } = checkForm(copyDraft(user, listing).form, []);
    expect(valid).toMatchObject({ sku: null, plusVat: true, priceTiers: listing.priceTiers });
});

it('moves a new draft into an edit of the listing that it repeats, without stock in the old unit', async () => {
    const listing = ownListing({ description: 'Rígida', sku: 'M14' });
    const photos = [{ id: 'new-photo', url: null, local: true }];
    const draft = { ...newDraft(user, { ...DENIM, price: 6800, unit: 'roll' }), photos };
    await storeDraft(draft.slot, draft);
    await moveIntoEdit(user, draft, listing);

    expect(findDraft(draft.slot)).toBeUndefined();
    const edit = findDraft(slotOf(user.id, listing.id));
    expect(edit.form).toMatchObject({ title: listing.title, description: 'Rígida', sku: 'M14' });
    expect(edit.form).toMatchObject({ price: '6800', unit: 'roll', quantity: '' });
    expect(edit.photos).toEqual(expect.arrayContaining(photos));
});
