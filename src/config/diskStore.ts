import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from './fileStore';

async function syncFolder(folder: string): Promise<void> {
    // Windows cannot sync a folder.
    if (process.platform === 'win32') return;
    const handle = await open(folder, 'r');
    await handle.sync().finally(() => handle.close());
}

export async function openDiskStore(folder: string): Promise<FileStore> {
    await mkdir(folder, { recursive: true });
    const unfinishedCopy = (name: string) => path.join(folder, `${name}.part`);
    return {
        async put(name, bytes) {
            const unfinished = unfinishedCopy(name);
            try {
                await writeFile(unfinished, bytes, { flush: true });
                await rename(unfinished, path.join(folder, name));
            } finally {
                await rm(unfinished, { force: true });
            }
            await syncFolder(folder);
        },
        get: (name) =>
            readFile(path.join(folder, name)).catch((error: NodeJS.ErrnoException) => {
                if (error.code === 'ENOENT') return null;
                throw error;
            }),
        async remove(name) {
            for (const file of [path.join(folder, name), unfinishedCopy(name)]) await rm(file, { force: true });
        },
    };
}
