import path from 'node:path';
import { openDiskStore } from './diskStore';
import { openS3Store } from './s3Store';
import type { Settings } from './settings';

/** Where photo files live. Names are flat and made by the server. */
export interface FileStore {
    /** Once it resolves the file is whole and durable. If it fails there is no file. */
    put(name: string, bytes: Buffer): Promise<void>;
    get(name: string): Promise<Buffer | null>;
    remove(name: string): Promise<void>;
}

export const openFileStore = (settings: Settings) =>
    settings.S3_ENDPOINT ? openS3Store(settings) : openDiskStore(path.join(settings.DATA_DIR, 'photos'));
