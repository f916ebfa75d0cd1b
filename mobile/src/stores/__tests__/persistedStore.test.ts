import { idField } from '@mercado-textil/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { persistedStore, storesRestored } from '../persistedStore';
import { installId } from '../preferences';

const schema = z.object({ size: z.number().catch(1), name: z.string().catch('') });

it.each([
    ['what was saved', '{"state":{"size":3,"name":"a"},"version":0}', { size: 3, name: 'a' }],
    ['the good fields beside a bad one', '{"state":{"size":"x","name":"a"},"version":0}', { size: 1, name: 'a' }],
    ['the defaults for text that was cut short', '{"state":{"si', { size: 1, name: '' }],
])('restores %s', async (name, saved, expected) => {
    await AsyncStorage.setItem(name, saved);
    const store = persistedStore(name, schema);
    await storesRestored();
    expect(store.getState()).toEqual(expected);
});

it('makes one install id, of a form that the server takes', () => {
    expect(idField.parse(installId())).toBe(installId());
});
