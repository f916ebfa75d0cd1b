import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { openS3Store } from '../s3Store';
import { readSettings } from '../settings';

// The stand-in follows the CreateBucket page of the Amazon S3 API reference.
it.each(['us-east-1', 'mx-central-1'])('creates a missing bucket in %s', async (region) => {
    let created = false;
    const aws = createServer(async (request, response) => {
        if (request.method === 'HEAD') return response.writeHead(created ? 200 : 404).end();
        const body = await text(request);
        const stated = /^<CreateBucketConfiguration [^>]*><LocationConstraint>(.*?)<\//.exec(body)?.[1];
        created = region === 'us-east-1' ? body === '' : stated === region;
        response.writeHead(created ? 200 : 400).end();
    });
    await once(aws.listen(0, '127.0.0.1'), 'listening');
    const settings = readSettings({
        S3_ENDPOINT: `http://127.0.0.1:${(aws.address() as AddressInfo).port}`,
        S3_BUCKET: 'photos',
        S3_REGION: region,
        S3_ACCESS_KEY_ID: 'test',
        S3_SECRET_ACCESS_KEY: 'test',
    });

    await openS3Store(settings).finally(() => aws.close().closeAllConnections());
    expect(created).toBe(true);
});
