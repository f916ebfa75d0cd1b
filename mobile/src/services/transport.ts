import type { RouteName } from '@mercado-textil/domain';
import { ROUTES } from '@mercado-textil/domain/api/routes';
import axios, { isAxiosError } from 'axios';
import { API_URL } from '../constants/server';
import { currentLanguage, currentTexts } from '../i18n';
import { ApiError, toApiError } from './ApiError';
import { type UploadFile, filePart } from './filePart';

const TIMEOUT_MS = 15_000;
// A photo needs longer than that on a weak signal.
const UPLOAD_TIMEOUT_MS = 60_000;

export interface RequestParts {
    params?: Record<string, string>;
    query?: object;
    body?: unknown;
    file?: UploadFile;
    idempotencyKey?: string;
    signal?: AbortSignal;
    /** The share of an upload that has been sent, from 0 to 1. */
    onProgress?: (share: number) => void;
}

export const http = axios.create({
    baseURL: API_URL,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
});

/** Values as text, with lists joined by commas. Half an emoji is dropped, since it cannot be encoded. */
const textEntries = (values: object) =>
    Object.entries(values)
        .filter(([, value]) => value != null)
        .map(([name, value]) => [name, String(value).replace(/\p{Cs}/gu, '')] as const);

async function multipart(file: UploadFile, fields: unknown): Promise<FormData> {
    const form = new FormData();
    for (const [name, value] of textEntries(fields ?? {})) form.append(name, value);
    form.append('file', await filePart(file));
    return form;
}

/** One HTTP exchange. */
export async function send<Reply>(name: RouteName, parts: RequestParts, accessToken?: string): Promise<Reply> {
    const route = ROUTES[name];
    const { params, query = {}, body, file, idempotencyKey, signal, onProgress } = parts;
    const sentAt = Date.now();
    try {
        const response = await http.request({
            method: route.method,
            url: route.path.replace(/:(\w+)/g, (_, param: string) => encodeURIComponent(params?.[param] ?? '')),
            params: Object.fromEntries(textEntries(query)),
            data: file ? await multipart(file, body) : body,
            headers: {
                'Accept-Language': currentLanguage(),
                ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
                ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
                // Left to itself, axios labels form data as url-encoded on Android.
                ...(file && { 'Content-Type': 'multipart/form-data' }),
            },
            ...(file && { timeout: UPLOAD_TIMEOUT_MS }),
            ...('download' in route && { responseType: 'arraybuffer', timeout: UPLOAD_TIMEOUT_MS }),
            signal,
            onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
        });
        if (response.status === 204) return undefined as Reply;
        // A Wi-Fi portal, or a carrier out of data, answers with a page of its own.
        if (typeof response.data !== 'object')
            throw new ApiError(currentTexts().common.errors.offline, { kind: 'offline' });
        return response.data;
    } catch (error) {
        throw isAxiosError(error) ? toApiError(error, Date.now() - sentAt) : error;
    }
}
