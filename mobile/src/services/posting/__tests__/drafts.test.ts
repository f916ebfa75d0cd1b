import { disk, picture } from '../../../../testing/photoModules';
import { UNITS, quantityPlaces } from '@mercado-textil/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { launchImageLibraryAsync } from 'expo-image-picker';
import fc from 'fast-check';
import { localServer } from '../../../../testing/localServer';
import { ownListing } from '../../../../testing/ownListing';
import { signInAs } from '../../../../testing/render';
import { sampleUser } from '../../../../testing/samples';
import { useAttempts } from '../../../stores/attempts';
import {
    draftsRestored,
    findDraft,
    slotOf,
    storeDraft,
    updateDraft,
    useDraftStorage,
    useDrafts,
} from '../../../stores/drafts';
import { ApiError } from '../../ApiError';
import { Unconfirmed } from '../../attempts';
import * as client from '../../client';
import { checkForm } from '../draftForm';
import { choosePhotos, removePhoto } from '../draftPhotos';
import { discardDraftsOf, editDraft, fieldsOf, holdsWork, newDraft, photoUrls } from '../drafts';
import { readyToSend, submitDraft } from '../submitDraft';
import { keepOriginal, retryUploads, useTransfers } from '../uploads';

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
    await Promise.all([signInAs(), draftsRestored]);
    useDrafts.setState({ drafts: [newDraft(user, fieldsOf(listing))] });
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

describe('with no reply', () => {
    const settles = (applied) =>
        server.on('POST /idempotency-keys/settle', () => ({
            body: { applied, result: applied ? { id: listing.id } : null },
        }));
    const keys = () => server.received('POST /listings').map(({ headers }) => headers['idempotency-key']);
    beforeEach(() => {
        useAttempts.setState({ attempts: [] });
        for (const route of ['POST /listings', patchRoute, 'POST /idempotency-keys/settle'])
            server.on(route, () => 'drop');
    });

    test('Publish asks the server, and succeeds if the listing arrived', async () => {
        settles(true);
        expect(await submit(slot)).toBe(listing.id);
        expect(server.received('POST /idempotency-keys/settle')).toMatchObject([
            { body: { path: '/listings', key: keys()[0] } },
        ]);
    });

    test('Publish fails if it did not, and the next try has a new key', async () => {
        settles(false);
        for (let tries = 0; tries < 2; tries++) await expect(submit(slot)).rejects.not.toBeInstanceOf(Unconfirmed);
        expect(new Set(keys()).size).toBe(2);
    });

    test('nothing more is sent while the server cannot be asked, and a second tap finds the draft done', async () => {
        await expect(submit(slot)).rejects.toBeInstanceOf(Unconfirmed);
        await expect(readyToSend(findDraft(slot))).rejects.toMatchObject({ kind: 'offline' });
        settles(true);
        expect(await readyToSend(findDraft(slot))).toBeUndefined();
        expect([findDraft(slot), keys().length]).toEqual([undefined, 1]);
    });

    test('an edit that did arrive can be taken back', async () => {
        const draft = editDraft(user, listing);
        await storeDraft(draft.slot, draft);
        await change(draft.slot, { quantity: '60' });
        await expect(submit(draft.slot)).rejects.toBeInstanceOf(Unconfirmed);
        await change(draft.slot, { quantity: '50' });
        settles(true);
        server.on(patchRoute, () => ({ body: listing }));
        await readyToSend(findDraft(draft.slot));
        await submit(draft.slot);
        expect(server.received(patchRoute).at(-1).body).toEqual({ quantity: 50, expectedQuantity: 60 });
    });
});

test('a draft whose listing another tab published, and its owner then deleted, is published anew', async () => {
    const replies = [{ ...listing, id: 'old', status: 'removed' }, listing];
    server.on('POST /listings', () => ({ body: replies.shift() }));
    expect(await submit(slot)).toBe(listing.id);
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
            const name = /(\w)(-original\.jpg)?\?/.exec(file.uri)[1];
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

    test('that a closed app left unprepared resume once from their originals, or else give way to the next', async () => {
        for (const id of 'xy') await keepOriginal(id, { uri: picture(id).uri, bytes: 1000, pixels: 1000 });
        const photos = [{ id: 'x' }, { id: 'y', resumed: true }, { id: 'z' }];
        await updateDraft(slot, () => ({ photos: photos.map((photo) => ({ ...photo, url: null, local: true })) }));
        await retryUploads(slot);
        expect(states()).toEqual(['x', 'interrupted', 'interrupted']);
        await add('a');
        expect(states()).toEqual(['x', 'a']);
        expect([...disk.keys()].filter((uri) => uri.endsWith('-original.jpg'))).toEqual([]);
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
