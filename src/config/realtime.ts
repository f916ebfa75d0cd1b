import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';

export interface SocketOwner {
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

export function createRealtime(): Realtime {
    // WebSocket only, so that several servers need no sticky routing.
    const io = new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 4096 });
    return {
        attach(server, identify) {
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
        disconnect: (room) => io.in(room).disconnectSockets(true),
        close: () => void io.engine?.close(),
    };
}
