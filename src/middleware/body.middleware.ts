import express, { type RequestHandler } from 'express';
import { Failure } from '../failure';

const JSON_BYTES = 64 * 1024;

const parseJson = express.json({ limit: JSON_BYTES });

export const readJson: RequestHandler = (request, response, next) => {
    if (request.is('json') === false && request.get('Content-Length') !== '0') throw new Failure('unsupported_format');
    parseJson(request, response, next);
};
