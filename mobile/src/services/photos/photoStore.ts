import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from './types';

// Not the cache, which the system empties. The path is never stored, since iOS moves it on each update.
const folder = () => new Directory(Paths.document, 'draft-photos');
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

export const photoStore: PhotoStore = {
    async keep(id, uri) {
        folder().create({ idempotent: true });
        await new File(uri).copy(fileOf(id));
    },

    async open(id) {
        const file = fileOf(id);
        return file.exists ? file.uri : null;
    },

    async remove(id) {
        const file = fileOf(id);
        if (file.exists) file.delete();
    },
};
