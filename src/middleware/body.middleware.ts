import { PHOTO_LIMITS } from '@mercado-textil/domain';
import express, { type RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { Failure } from '../failure';

const JSON_BYTES = 64 * 1024;

const parseJson = express.json({ limit: JSON_BYTES });

export const readJson: RequestHandler = (request, response, next) => {
    if (request.is('json') === false && request.get('Content-Length') !== '0') throw new Failure('unsupported_format');
    parseJson(request, response, next);
};

const parseUpload = multer({
    limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 10, fieldSize: 1024 },
}).single('file');

export const readUpload: RequestHandler = (request, response, next) => {
    if (Number(request.get('Content-Length')) > PHOTO_LIMITS.bytes + JSON_BYTES) throw new Failure('photo_too_large');
    parseUpload(request, response, (error: unknown) => {
        if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') next(new Failure('photo_too_large'));
        else if (error) next(new Failure('unreadable_request', { field: 'file' }));
        else if (!request.file?.size) next(new Failure('photo_missing', { field: 'file' }));
        else next();
    });
};
