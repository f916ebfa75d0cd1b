import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

function inbox() {
    const messages: { to: string; text: string }[] = [];
    const sentTo = (to: string) => messages.filter((message) => message.to === to).map((message) => message.text);
    return {
        messages,
        sentTo,
        codeFor: (to: string) => /(?:^|code is |digo es )(\d{6})/m.exec(sentTo(to).at(-1) ?? '')?.[1],
    };
}

/** Takes messages as Kannel does: a GET, answered with 202. */
export async function startSmsGateway() {
    const gateway = { ...inbox(), fault: null as 'refuses' | 'hangs up' | null };
    const http = createServer((request, response) => {
        if (gateway.fault === 'hangs up') return request.socket.destroy();
        if (gateway.fault === 'refuses') return response.writeHead(503).end();
        const query = new URLSearchParams(request.url?.split('?')[1]);
        gateway.messages.push({ to: query.get('to') ?? '', text: query.get('text') ?? '' });
        return response.writeHead(202).end('0: Accepted for delivery');
    }).listen(0, '127.0.0.1');
    await once(http, 'listening');
    const { port } = http.address() as AddressInfo;
    return Object.assign(gateway, {
        url: `http://127.0.0.1:${port}/cgi-bin/sendsms?password=gateway-secret&to={to}&text={text}`,
        stop: () => new Promise((closed) => http.close(closed).closeAllConnections()),
    });
}

/** A real SMTP server that keeps what it is sent. */
export async function startMailServer() {
    const mail = { ...inbox(), isDown: false };
    type Done = (error?: Error) => void;
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onConnect: (_session: unknown, done: Done) => done(mail.isDown ? new Error('Not now') : undefined),
        async onData(stream: Readable, session: { envelope: { rcptTo: { address: string }[] } }, done: Done) {
            const message = await text(stream);
            for (const { address } of session.envelope.rcptTo) mail.messages.push({ to: address, text: message });
            done();
        },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    return Object.assign(mail, {
        url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
        stop: () => new Promise<void>((closed) => smtp.close(closed)),
    });
}
