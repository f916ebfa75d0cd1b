import { disk, picture } from '../../../../testing/photoModules';
import { UNITS, quantityPlaces } from '@mercado-textil/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { launchImageLibraryAsync } from 'expo-image-picker';
import fc from 'fast-check';
import { failure, localServer } from '../../../../testing/localServer';
import { ownListing } from '../../../../testing/ownListing';
import { signInAs } from '../../../../testing/render';
import { sampleUser } from '../../../../testing/samples';
import { findDraft, slotOf, storeDraft, updateDraft, useDraftStorage, useDrafts } from '../../../stores/drafts';
import { ApiError } from '../../ApiError';
import * as client from '../../client';
import { checkForm } from '../draftForm';
import { choosePhotos, removePhoto } from '../draftPhotos';
import { discardDraftsOf, editDraft, fieldsOf, holdsWork, newDraft, photoUrls } from '../drafts';
import { submitDraft } from '../submitDraft';
import { retryUploads, useTransfers } from '../uploads';

const server = localServer();
const user = sampleUser();
const slot = slotOf(user.id);
const listing = ownListing();
const patchRoute = `PATCH /listings/${listing.id}`;

const change = (at, changes) => updateDraft(at, ({ form }) => ({ form: { ...form, ...changes } }));
function submit(at) {
    const draft = findDraft(at);
    return submitDraft(draft, checkForm(draft.form, photoUrls(draft)).valid);
}

beforeEach(async () => {
    await signInAs();
    await useDrafts.setState({ drafts: [newDraft(user, fieldsOf(listing))] });
    disk.clear();
});

describe('a draft', () => {
    test('reads back as exactly the listing that it was opened from', () => {
        const amount = (places, max = 999_999_999) =>
            fc.integer({ min: 1, max }).map((units) => Number((units / 10 ** places).toFixed(places)));
        const terms = fc.constantFrom(...UNITS).chain((unit) =>
            fc.record({
                unit: fc.constant(unit),
                price: fc.option(fc.oneof(fc.constant(0), amount(2), amount(0))),
                quantityLeft: fc.option(amount(quantityPlaces(unit))),
                attributes: fc.record({ width: amount(2, 1000), minimumOrder: amount(3) }, { requiredKeys: [] }),
            }),
        );
        fc.assert(
            fc.property(terms, ({ quantityLeft, ...rest }) => {
                const draft = editDraft(user, ownListing({ ...rest, quantityLeft }));
                expect(checkForm(draft.form, []).valid).toMatchObject({ ...rest, quantity: quantityLeft });
                expect(holdsWork(draft)).toBe(false);
            }),
        );
    });

    test('of an edit keeps what was changed, and takes the rest from the listing as it is now', () => {
        const begun = editDraft(user, listing);
        begun.form = { ...begun.form, title: 'Mi título nuevo', quantity: '60' };
        const resumed = editDraft(user, { ...listing, price: 70, quantityLeft: 30 }, begun);
        expect(resumed.form).toMatchObject({ title: 'Mi título nuevo', quantity: '60', price: '70' });
        expect(resumed.editing.expectedQuantity).toBe(50);
    });

    test('outlives a damaged field and an unreadable neighbour', async () => {
        const draft = findDraft(slot);
        const drafts = [{ version: 99 }, { ...draft, form: { ...draft.form, unit: 'yard' } }];
        await AsyncStorage.setItem('drafts', JSON.stringify({ state: { drafts }, version: 0 }));
        await useDrafts.persist.rehydrate();
        expect(useDrafts.getState().drafts).toEqual([{ ...draft, form: { ...draft.form, unit: null } }]);
    });

    test('that the device cannot save is still shown, with a warning', async () => {
        AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
        await change(slot, { title: 'Sigue aquí' });
        expect([findDraft(slot).form.title, useDraftStorage.getState().failing]).toEqual(['Sigue aquí', true]);
    });

    test('goes with its account, and leaves those of others', async () => {
        const other = newDraft(sampleUser({ id: 'other' }));
        await storeDraft(other.slot, other);
        await discardDraftsOf(user.id);
        expect(useDrafts.getState().drafts).toEqual([other]);
    });
});

describe('after a lost reply', () => {
    async function loseFirstReply(replayed) {
        server.on('POST /listings', () => 'drop');
        await expect(submit(slot)).rejects.toMatchObject({ kind: 'offline' });
        server.on('POST /listings', () => ({ body: replayed.shift() }));
        server.on(patchRoute, () => ({ body: listing }));
    }
    const keys = () => server.received('POST /listings').map(({ headers }) => headers['idempotency-key']);

    test('Publish repeats its key and sends what changed since, leaving a sale alone', async () => {
        await loseFirstReply([{ ...listing, quantityLeft: 30 }]);
        await change(slot, { price: '75' });
        await submit(slot);
        expect(keys()).toEqual([findDraft(slot).idempotencyKey, findDraft(slot).idempotencyKey]);
        expect(server.received(patchRoute).map(({ body }) => body)).toEqual([{ price: 75 }]);
    });

    test('a listing that its owner has since deleted is published anew', async () => {
        await loseFirstReply([{ ...listing, status: 'removed' }, listing]);
        expect((await submit(slot)).status).toBe('active');
        expect(keys()[2]).not.toBe(keys()[0]);
    });

    test('an edit of the stock that did arrive is no conflict', async () => {
        const draft = editDraft(user, listing);
        await storeDraft(draft.slot, draft);
        await change(draft.slot, { quantity: '60' });
        const saved = { body: { ...listing, quantityLeft: 60 } };
        server.on(patchRoute, ({ body }) => ('expectedQuantity' in body ? failure(409, 'stale_stock') : saved));
        server.on(`GET /listings/${listing.id}`, () => saved);
        expect((await submit(draft.slot)).quantityLeft).toBe(60);
    });
});

// Jest sends no file bytes, so the browser tests cover the request itself.
describe('uploads', () => {
    let sent, answer;
    const settle = () => jest.runAllTimersAsync();
    const states = () =>
        findDraft(slot).photos.map(({ id, url, problem }) => url ?? problem ?? useTransfers.getState()[id].phase);
    async function add(...names) {
        launchImageLibraryAsync.mockResolvedValueOnce({ assets: names.map((name) => picture(name)) });
        await choosePhotos(findDraft(slot), 'gallery');
        await settle();
    }

    beforeEach(() => {
        jest.useFakeTimers();
        sent = [];
        answer = (url) => ({ url });
        jest.spyOn(client, 'call').mockImplementation(async (_, { file }) => {
            const name = /(\w)\?/.exec(file.uri)[1];
            sent.push(name);
            return answer(name);
        });
    });
    afterEach(() => {
        client.call.mockRestore();
        jest.useRealTimers();
    });

    test('go in order, and one that fails is tried three more times before it waits for Retry', async () => {
        answer = (url) => (url === 'b' ? Promise.reject(new ApiError('', { kind: 'timeout' })) : { url });
        await add('a', 'b', 'c');
        expect(sent.join('')).toBe('abbbbc');
        expect(states()).toEqual(['a', 'failed', 'c']);

        answer = (url) => ({ url });
        await retryUploads(slot);
        expect(states()).toEqual(['a', 'b', 'c']);
    });

    test('that the server refuses are not tried again', async () => {
        answer = () => Promise.reject(new ApiError('', { kind: 'refused', status: 400, code: 'photo_damaged' }));
        await add('a');
        expect([sent, states(), photoUrls(findDraft(slot))]).toEqual([['a'], ['damaged'], []]);
    });

    test('wait for a connection, and for their owner to be the one signed in', async () => {
        onlineManager.setOnline(false);
        await add('a');
        await signInAs({ id: 'other' });
        onlineManager.setOnline(true);
        await retryUploads(slot);
        expect(sent).toEqual([]);
        await signInAs();
        await retryUploads(slot);
        expect(states()).toEqual(['a']);
    });

    test('stop at five for a request, and a removed photo frees its file', async () => {
        const kept = () => [...disk.keys()].filter((uri) => uri.startsWith('file:///documents/'));
        await change(slot, { kind: 'request' });
        await add(...'abcdef');
        expect(states().join('')).toBe('abcde');
        expect(kept()).toHaveLength(5);

        const [first] = findDraft(slot).photos;
        await Promise.all([removePhoto(slot, first), removePhoto(slot, first)]);
        expect(states().join('')).toBe('bcde');
        expect(kept()).toHaveLength(4);
    });
});
