import type { PhotoShelf } from './types';

// IndexedDB, because localStorage is too small for photos and the Cache API needs https.
const SHELF = 'draft-photos';

const openDatabase = () =>
    new Promise<IDBDatabase>((resolve, reject) => {
        const request = indexedDB.open(SHELF);
        request.onupgradeneeded = () => request.result.createObjectStore(SHELF);
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });

async function transact<Result>(mode: IDBTransactionMode, ask: (store: IDBObjectStore) => IDBRequest<Result>) {
    const database = await openDatabase();
    return new Promise<Result>((resolve, reject) => {
        const transaction = database.transaction(SHELF, mode);
        const request = ask(transaction.objectStore(SHELF));
        transaction.oncomplete = () => resolve(request.result);
        transaction.onabort = () => reject(transaction.error);
    }).finally(() => database.close());
}

export const photoShelf: PhotoShelf = {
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
