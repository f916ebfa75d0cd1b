import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import { PHOTO_LIMITS } from '@mercado-textil/domain';
import { Semaphore } from 'async-mutex';
import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import type { Context } from '../context';
import { Failure } from '../failure';

const FORM_OVERHEAD_BYTES = 64 * 1024;
const ABANDONED_AFTER_MS = 10 * 60_000;

// Uploads wait on disk and enter memory a few at a time, however many arrive together.
const inMemory = new Semaphore(4);

/** Also clears what a crash left there. Recent files may belong to another process. */
function waitingRoom(dataDir: string): string {
    const folder = path.join(dataDir, 'uploads');
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    for (const file of readdirSync(folder).map((name) => path.join(folder, name))) {
        const changed = statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
        if (Date.now() - changed > ABANDONED_AFTER_MS) rmSync(file, { force: true });
    }
    return folder;
}

function refuse(error: NodeJS.ErrnoException): never {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw new Failure('photo_too_large');
    throw error.syscall ? error : new Failure('unreadable_request', { field: 'file' });
}

export function readUpload({ settings }: Context): RequestHandler {
    const limits = { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 10, fieldSize: 1024 };
    const receive = promisify(multer({ dest: waitingRoom(settings.DATA_DIR), limits }).single('file'));

    return async (request, response, next) => {
        if (Number(request.get('Content-Length')) > PHOTO_LIMITS.bytes + FORM_OVERHEAD_BYTES)
            throw new Failure('photo_too_large');
        await receive(request, response).catch(refuse);
        const { file } = request;
        if (!file) throw new Failure('photo_missing', { field: 'file' });

        await inMemory.runExclusive(async () => {
            file.buffer = await readFile(file.path).finally(() => rm(file.path, { force: true }));
            if (file.size === 0) throw new Failure('photo_missing', { field: 'file' });
            next();
            await finished(response).catch(() => undefined);
        });
    };
}
