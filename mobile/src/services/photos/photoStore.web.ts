import type { PhotoStore } from './types';

// IndexedDB, because localStorage is too small for photos and the Cache API needs https.
const STORE_NAME = 'draft-photos';

const openDatabase = () =>
    new Promise<IDBDatabase>((resolve, reject) => {
        const request = indexedDB.open(STORE_NAME);
        request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });

async function transact<Result>(mode: IDBTransactionMode, ask: (store: IDBObjectStore) => IDBRequest<Result>) {
    const database = await openDatabase();
    return new Promise<Result>((resolve, reject) => {
        const transaction = database.transaction(STORE_NAME, mode);
        const request = ask(transaction.objectStore(STORE_NAME));
        transaction.oncomplete = () => resolve(request.result);
        transaction.onabort = () => reject(transaction.error);
    }).finally(() => database.close());
}

export const photoStore: PhotoStore = {
    async keep(id, uri) {
        // Bytes, since Safari's private tabs refuse to store a Blob.
        const bytes = await (await fetch(uri)).arrayBuffer();
        await transact('readwrite', (store) => store.put(bytes, id));
    },

    async open(id) {
        const bytes = await transact<ArrayBuffer | undefined>('readonly', (store) => store.get(id));
        return bytes ? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })) : null;
    },

    remove: (id) => transact('readwrite', (store) => store.delete(id)),
};
