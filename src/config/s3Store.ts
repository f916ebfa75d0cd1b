import { AwsClient } from 'aws4fetch';
import { Failure } from '../failure';
import type { Settings } from './settings';
import { StartupError } from './startupError';
import type { FileStore } from './fileStore';

const TIMEOUT_MS = 8000;

/** AWS needs a new bucket's region stated, except for us-east-1, where stating it is an error. */
function bucketConfiguration(region: string): Buffer | undefined {
    if (region === 'us-east-1') return undefined;
    return Buffer.from(
        '<CreateBucketConfiguration xmlns="http://s3.amazonaws.com/doc/2006-03-01/">' +
            `<LocationConstraint>${region}</LocationConstraint></CreateBucketConfiguration>`,
    );
}

export async function openS3Store(settings: Settings): Promise<FileStore> {
    const { S3_ENDPOINT = '', S3_BUCKET, S3_ACCESS_KEY_ID = '', S3_SECRET_ACCESS_KEY = '', S3_REGION } = settings;
    const bucket = `${S3_ENDPOINT.replace(/\/$/, '')}/${S3_BUCKET}`;
    const client = new AwsClient({
        accessKeyId: S3_ACCESS_KEY_ID,
        secretAccessKey: S3_SECRET_ACCESS_KEY,
        region: S3_REGION,
        service: 's3',
        // Its default of 10 would hold a request for most of a minute.
        retries: 1,
    });

    /** The reply's body, or null for something that does not exist. */
    async function send(method: string, url: string, body?: Buffer): Promise<Buffer | null> {
        try {
            const reply = await client.fetch(url, { method, body, signal: AbortSignal.timeout(TIMEOUT_MS) });
            const bytes = Buffer.from(await reply.arrayBuffer());
            if (reply.ok) return bytes;
            if (reply.status === 404 && method !== 'PUT') return null;
            throw new Error(`the store answered ${reply.status}`);
        } catch (cause) {
            throw new Failure('unavailable', { cause });
        }
    }

    const bucketExists = async () => (await send('HEAD', bucket)) !== null;
    try {
        if (!(await bucketExists())) {
            await send('PUT', bucket, bucketConfiguration(S3_REGION)).catch(async (error: unknown) => {
                // Another server that started at the same time may have made it.
                if (!(await bucketExists())) throw error;
            });
        }
    } catch (error) {
        throw new StartupError(`Settings S3_ENDPOINT, S3_BUCKET and their keys: ${String((error as Error).cause)}`);
    }

    return {
        put: async (name, bytes) => void (await send('PUT', `${bucket}/${name}`, bytes)),
        get: (name) => send('GET', `${bucket}/${name}`),
        remove: async (name) => void (await send('DELETE', `${bucket}/${name}`)),
    };
}
