import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { eventually } from '../../support/eventually';
import { freePort } from '../../support/ports';

async function accepts(port: number) {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.destroy();
}

const scratchFolder = () => mkdtemp(path.join(tmpdir(), 'mercado-textil-service-'));

/** A program that can be killed and started again in the same folder. */
async function service(cwd: string, [program, ...input]: string[], isReady: () => Promise<unknown>, env = {}) {
    let child: ReturnType<typeof spawn>;
    let output = '';
    async function start() {
        child = spawn(program, input, { cwd, env: { PATH: `${process.env.PATH}:/usr/sbin`, ...env } });
        for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += chunk));
        await once(child, 'spawn');
        await eventually(isReady, 90_000);
    }
    async function stop() {
        if (child.kill('SIGKILL')) await once(child, 'close');
    }
    await start();
    return {
        start,
        stop,
        output: () => output,
        remove: () => stop().then(() => rm(cwd, { recursive: true, force: true })),
    };
}

export async function startRedis() {
    const port = await freePort();
    const command = ['redis-server', '--port', `${port}`, '--bind', '127.0.0.1', '--save', ''];
    const redis = await service(await scratchFolder(), command, () => accepts(port));
    return { ...redis, variables: { REDIS_URL: `redis://127.0.0.1:${port}` } };
}

/** PgBouncer in transaction mode, in front of the database at this address. */
export async function startPgBouncer(databaseUrl: string) {
    const [folder, port, target] = [await scratchFolder(), await freePort(), new URL(databaseUrl)];
    const settings = [
        '[databases]',
        `* = host=${target.hostname} port=${target.port} user=${target.username}`,
        '[pgbouncer]',
        ...['listen_addr = 127.0.0.1', `listen_port = ${port}`, 'unix_socket_dir =', 'auth_type = any'],
        ...['pool_mode = transaction', 'default_pool_size = 3'],
        // It refuses to run as root.
        process.getuid?.() === 0 ? 'user = postgres' : '',
    ];
    await writeFile(path.join(folder, 'pgbouncer.ini'), `${settings.join('\n')}\n`);
    const pooler = await service(folder, ['pgbouncer', 'pgbouncer.ini'], () => accepts(port));
    return { ...pooler, variables: { DATABASE_URL: Object.assign(target, { port }).href } };
}

export async function startSeaweed() {
    const folder = await scratchFolder();
    const ports: Record<string, number> = {};
    for (const part of ['master', 'volume', 'filer', 's3']) {
        ports[`${part}.port`] = await freePort();
        ports[`${part}.port.grpc`] = await freePort();
    }
    const command = [
        ...['weed', 'server', '-s3', '-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-s3.port.iceberg=0'],
        ...['-master.telemetry=false', '-master.volumeSizeLimitMB=256', '-volume.max=0', '-master.electionTimeout=1s'],
        ...['filer', 's3'].map((part) => `-${part}.localSocket=${folder}/${part}.sock`),
        ...Object.entries(ports).map(([flag, port]) => `-${flag}=${port}`),
    ];
    const keys = { AWS_ACCESS_KEY_ID: 'test', AWS_SECRET_ACCESS_KEY: 'test-secret' };
    async function takesFiles() {
        await accepts(ports['s3.port']);
        // A new SeaweedFS makes one volume at once, and holds back the next for some 20 seconds.
        for (const collection of ['', 'photos']) {
            const reply = await fetch(`http://127.0.0.1:${ports['master.port']}/dir/assign?collection=${collection}`);
            expect(await reply.json()).toHaveProperty('fid');
        }
    }
    const seaweed = await service(folder, command, takesFiles, keys);
    const variables = {
        S3_ENDPOINT: `http://127.0.0.1:${ports['s3.port']}`,
        S3_BUCKET: 'photos',
        S3_ACCESS_KEY_ID: keys.AWS_ACCESS_KEY_ID,
        S3_SECRET_ACCESS_KEY: keys.AWS_SECRET_ACCESS_KEY,
    };
    return { ...seaweed, variables };
}

/** Kannel with its fake SMS centre, which prints each message that it is handed. */
export async function startKannel() {
    const folder = await scratchFolder();
    const [admin, boxes, centre, http] = [await freePort(), await freePort(), await freePort(), await freePort()];
    const groups = [
        `core\nadmin-port = ${admin}\nadmin-interface = 127.0.0.1\nadmin-password = test\nsmsbox-port = ${boxes}\nsmsbox-interface = 127.0.0.1`,
        `smsc\nsmsc = fake\nport = ${centre}\nour-host = 127.0.0.1\nconnect-allow-ip = 127.0.0.1`,
        `smsbox\nbearerbox-host = 127.0.0.1\nsendsms-port = ${http}\nsendsms-interface = 127.0.0.1\nglobal-sender = 100`,
        'sendsms-user\nusername = test\npassword = test',
    ];
    await writeFile(path.join(folder, 'kannel.conf'), groups.map((group) => `group = ${group}\n`).join('\n'));

    const bearerbox = await service(folder, ['bearerbox', 'kannel.conf'], () => accepts(boxes));
    const smsbox = await service(folder, ['smsbox', 'kannel.conf'], () => accepts(http));
    const fake = ['/usr/lib/kannel/test/fakesmsc', '-H', '127.0.0.1', '-r', `${centre}`, '-m', '0', '1 2 text none'];
    const phones = await service(folder, fake, async () => undefined);
    return {
        variables: {
            SMS_GATEWAY_URL: `http://127.0.0.1:${http}/cgi-bin/sendsms?username=test&password=test&to={to}&text={text}`,
        },
        delivered: phones.output,
        start: smsbox.start,
        stop: smsbox.stop,
        async remove() {
            for (const part of [phones, smsbox, bearerbox]) await part.remove();
        },
    };
}
