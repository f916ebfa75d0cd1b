import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { IMPORT_LIMITS, PHOTO_LIMITS, type Route } from '@mercado-textil/domain';
import { Semaphore } from 'async-mutex';
import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import type { Context } from '../context';
import { Failure } from '../failure';
import { memberQueue } from '../services/memberQueue';
import { viewerOf } from './guard.middleware';

const FILES = {
    photo: { bytes: PHOTO_LIMITS.bytes, missing: 'photo_missing', tooLarge: 'photo_too_large' },
    priceList: { bytes: IMPORT_LIMITS.bytes, missing: 'list_missing', tooLarge: 'list_too_large' },
} as const;

const FORM_OVERHEAD_BYTES = 64 * 1024;
const ABANDONED_AFTER_MS = 10 * 60_000;

// Uploads wait on disk and enter memory a few at a time, however many arrive together.
const inMemory = new Semaphore(4);
const memberShare = memberQueue(2);

/** One member never has every slot, nor more than their share of the line for them. */
const inSlot = (memberId: string | undefined, work: () => Promise<void>) =>
    memberShare(memberId, () => inMemory.runExclusive(work));

/** Creates the folder, and clears what a crash left there. Recent files may belong to another process. */
function prepareUploadFolder(dataDir: string): string {
    const folder = path.join(dataDir, 'uploads');
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    for (const file of readdirSync(folder).map((name) => path.join(folder, name))) {
        const changed = statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
        if (Date.now() - changed > ABANDONED_AFTER_MS) rmSync(file, { force: true });
    }
    return folder;
}

/** Runs `handler` with the file in memory. Its slot lasts exactly as long as that work, whatever the socket does. */
export function withUpload({ settings }: Context, { accepts }: Route, handler: RequestHandler): RequestHandler {
    const { bytes, missing, tooLarge } = FILES[accepts ?? 'photo'];
    const limits = { fileSize: bytes, files: 1, fields: 10, fieldSize: 1024 };
    const receive = promisify(
        multer({ dest: prepareUploadFolder(settings.DATA_DIR), limits, defParamCharset: 'utf8' }).single('file'),
    );

    function refuse(error: NodeJS.ErrnoException): never {
        if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw new Failure(tooLarge);
        throw error.syscall ? error : new Failure('unreadable_request', { field: 'file' });
    }

    return async (request, response, next) => {
        if (Number(request.get('Content-Length')) > bytes + FORM_OVERHEAD_BYTES) throw new Failure(tooLarge);
        await receive(request, response).catch(refuse);
        const { file } = request;
        if (!file) throw new Failure(missing, { field: 'file' });

        await inSlot(viewerOf(response)?.id, async () => {
            try {
                if (request.socket.destroyed) return;
                if (file.size === 0) throw new Failure(missing, { field: 'file' });
                file.buffer = await readFile(file.path);
            } finally {
                await rm(file.path, { force: true });
            }
            try {
                await handler(request, response, next);
            } finally {
                // The request lives on for as long as its reply is unsent, and must not keep the bytes.
                file.buffer = Buffer.alloc(0);
            }
        });
    };
}
