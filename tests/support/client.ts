import supertest from 'supertest';
import { SAMPLE_OFFER, samplePhoto } from './samples';

/** Calls a server as a guest, or as whoever holds the token. */
export function clientFor(url: string, accessToken?: string) {
    const send = (method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string) => {
        const request = supertest(url)[method](path);
        return accessToken ? request.auth(accessToken, { type: 'bearer' }) : request;
    };
    return {
        accessToken,
        get: (path: string, query: object = {}) => send('get', path).query(query),
        post: (path: string, body?: object) => send('post', path).send(body),
        put: (path: string, body?: object) => send('put', path).send(body),
        patch: (path: string, body?: object) => send('patch', path).send(body),
        delete: (path: string) => send('delete', path),
        /** Posts the sample offer with these changes, and returns the listing. */
        async publish(changes: object = {}) {
            const { status, body } = await send('post', '/listings').send({ ...SAMPLE_OFFER, ...changes });
            if (status !== 201) throw new Error(`Publishing gave ${status}: ${JSON.stringify(body)}`);
            return body;
        },
        /** Uploads a photo, and returns its address. */
        async upload(bytes?: Buffer): Promise<string> {
            const file = bytes ?? (await samplePhoto());
            return (await send('post', '/media').attach('file', file, 'photo.jpg').expect(201)).body.url;
        },
    };
}
