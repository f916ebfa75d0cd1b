import { idField } from '@mercado-textil/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isText, oneOf, persistedStore } from '../persistedStore';
import { installId } from '../preferences';

const readers = { size: oneOf(1, 2, 3), name: (stored) => (isText(stored) ? stored : '') };

it.each([
    ['what was saved', '{"state":{"size":3,"name":"a"},"version":0}', { size: 3, name: 'a' }],
    ['the good fields beside a bad one', '{"state":{"size":"x","name":"a"},"version":0}', { size: 1, name: 'a' }],
    ['the defaults for a state of another kind', '{"state":null,"version":0}', { size: 1, name: '' }],
    ['the defaults for text that was cut short', '{"state":{"si', { size: 1, name: '' }],
])('restores %s', async (name, saved, expected) => {
    await AsyncStorage.setItem(name, saved);
    const store = persistedStore(name, readers);
    await store.restored;
    expect(store.getState()).toEqual(expected);
});

it('makes one install id, of a form that the server takes', () => {
    expect(idField.parse(installId())).toBe(installId());
});
