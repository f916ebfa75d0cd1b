import AsyncStorage from '@react-native-async-storage/async-storage';
import format1 from '../../../../tests/fixtures/drafts-format-1.json';
import { UPGRADES, readDraft } from '../draftFormats';
import { draftsRestored, findDraft, restoreDrafts, storeDraft, useDraftStorage, useDrafts } from '../drafts';
import { DRAFT_VERSION } from '../draftSchema';

// Release 1.1.0's own schema reads these unchanged. Every later release must open it, so it is never regenerated.
const saved = format1.state.drafts;
const leaveFormat1 = (drafts: unknown[] = saved) =>
    AsyncStorage.setItem('drafts', JSON.stringify({ state: { drafts }, version: 0 }));

function expectWhole() {
    expect(useDrafts.getState().drafts).toHaveLength(saved.length);
    for (const { version, sent, ...draft } of saved) expect(findDraft(draft.slot)).toMatchObject(draft);
}

beforeEach(async () => {
    await draftsRestored;
    await AsyncStorage.clear();
});

test('drafts of format 1 open whole, and again after the next start', async () => {
    await leaveFormat1();
    await restoreDrafts();
    expectWhole();
    expect(await AsyncStorage.getItem('drafts')).toBeNull();
    await restoreDrafts();
    expectWhole();
});

test('a draft of format 1 that cannot be moved stays on the device until it can', async () => {
    await leaveFormat1();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await restoreDrafts();
    expectWhole();
    await restoreDrafts();
    expectWhole();
    expect(useDraftStorage.getState().failing).toBe(false);
});

test('every earlier format has an upgrade', () => {
    expect(Object.keys(UPGRADES).map(Number)).toEqual(
        Array.from({ length: DRAFT_VERSION - 1 }, (_, index) => index + 1),
    );
});

test('every field but its place and owner has a default, so adding one cannot drop a draft', () => {
    const bare = { version: DRAFT_VERSION, slot: 'owner/listing', ownerId: 'owner' };
    expect(readDraft(bare)).toMatchObject(bare);
    const parts = { form: { title: 'Sigue aquí' }, photos: [{ id: 'photo' }], editing: { id: 'listing' } };
    expect(readDraft({ ...bare, ...parts })).toMatchObject(parts);
});

test('a draft of a later format opens with the fields that this one knows, and a bad field costs only itself', () => {
    const draft = readDraft(saved[0]);
    const later = {
        ...draft,
        version: 99,
        audio: 'note.ogg',
        form: { ...draft.form, unit: 'yard' },
        photos: [7, ...draft.photos],
    };
    expect(readDraft(later)).toEqual({ ...draft, form: { ...draft.form, unit: null } });
});

test('saving a draft leaves alone what cannot be read, and what another tab has saved', async () => {
    const [draft, other] = saved.map(readDraft);
    await leaveFormat1(['unreadable']);
    await restoreDrafts();
    await AsyncStorage.setItem(`drafts/${other.slot}`, JSON.stringify(other));
    await storeDraft(draft.slot, draft);
    await restoreDrafts();
    expectWhole();
    expect(await AsyncStorage.getItem('drafts')).toContain('unreadable');
});
