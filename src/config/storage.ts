import path from 'node:path';
import { openDiskStore } from './diskStore';
import { openS3Store } from './s3Store';
import type { Settings } from './settings';

export const openFileStore = (settings: Settings) =>
    settings.S3_ENDPOINT ? openS3Store(settings) : openDiskStore(path.join(settings.DATA_DIR, 'photos'));
