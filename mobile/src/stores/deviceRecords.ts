import AsyncStorage from '@react-native-async-storage/async-storage';

/** What is stored under a key, or undefined if that is nothing or cannot be read. */
export const readStored = (key: string): Promise<unknown> =>
    AsyncStorage.getItem(key)
        .then((text): unknown => (text === null ? undefined : JSON.parse(text)))
        .catch(() => undefined);

/**
 * Records kept on the device, each under a key of its own. Saving one never touches another, whether it belongs to a
 * second browser tab or to a release that this one cannot read.
 */
export function deviceRecords(name: string) {
    const prefix = `${name}/`;
    return {
        read: (id: string) => readStored(prefix + id),
        async readAll(): Promise<unknown[]> {
            const keys = await AsyncStorage.getAllKeys().catch(() => []);
            return Promise.all(keys.filter((key) => key.startsWith(prefix)).map(readStored));
        },
        /** Null removes it. It rejects when the device has no room. */
        write: (id: string, record: object | null) =>
            record ? AsyncStorage.setItem(prefix + id, JSON.stringify(record)) : AsyncStorage.removeItem(prefix + id),
    };
}
