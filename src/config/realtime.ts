import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/redis-adapter';
import { Server } from 'socket.io';
import type { Redis } from './redis';

interface SocketOwner {
    id: string;
    sessionId: string;
}

export interface Realtime {
    /** Starts taking sockets. `identify` rejects a token that may not connect. */
    attach(server: HttpServer, identify: (token: string) => Promise<SocketOwner>): void;
    emit(userId: string, event: 'notification', payload: object): void;
    /** Drops the sockets of a member, or of one sign-in. */
    disconnect(userOrSessionId: string): void;
    /** Drops this process's sockets, which would otherwise keep it from stopping. */
    close(): void;
}

function shareThroughRedis(io: Server, { commands, subscriber }: Redis): void {
    // The adapter does not handle a failed publish, which would end the process while Redis is away.
    const publisher = {
        publish: (channel: string, message: string) => commands.publish(channel, message).catch(() => undefined),
        pSubscribe: commands.pSubscribe.bind(commands),
        on: commands.on.bind(commands),
        off: commands.off.bind(commands),
    };
    io.adapter(createAdapter(publisher, subscriber));
    // Events and sign-outs were missed meanwhile. Reconnecting checks each token and has the app fetch its list.
    subscriber.on('ready', () => io.sockets.sockets.forEach((socket) => socket.conn.close()));
}

export function createRealtime(redis: Redis | undefined): Realtime {
    // WebSocket only, so that several servers need no sticky routing.
    const io = new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 4096 });
    return {
        attach(server, identify) {
            if (redis) shareThroughRedis(io, redis);
            io.use((socket, next) => {
                const { auth, headers } = socket.handshake;
                identify(String(auth.token ?? headers.authorization ?? '').replace(/^Bearer /, ''))
                    .then((owner) => socket.join([owner.id, owner.sessionId]))
                    .then(
                        () => next(),
                        () => next(new Error('sign_in_required')),
                    );
            });
            io.attach(server);
        },
        emit: (userId, event, payload) => void io.to(userId).emit(event, payload),
        disconnect(room) {
            // The second call goes by way of Redis, even for this process's sockets.
            io.local.in(room).disconnectSockets(true);
            io.in(room).disconnectSockets(true);
        },
        close: () => void io.engine?.close(),
    };
}
