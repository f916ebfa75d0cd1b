import type { NotificationEvent } from '@mercado-textil/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { API_URL } from '../../constants/server';
import { accessToken } from '../credentials';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

interface Listeners {
    onEvent: (event: NotificationEvent) => void;
    /** On every connection, since anything may have been missed. */
    onConnect: () => void;
    /** The server dropped it on purpose: the sign-in ended, or the member was suspended. */
    onDropped: () => void;
}

/** Keeps the member's socket connected, until the returned function is called. */
export function openNotificationSocket({ onEvent, onConnect, onDropped }: Listeners): () => void {
    let sent: string | undefined;
    let refused: string | undefined;
    let refusals = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;

    const socket = io(API_URL, {
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelay: FIRST_WAIT_MS,
        reconnectionDelayMax: LONGEST_WAIT_MS,
        async auth(send) {
            sent = await accessToken(refused).catch(() => undefined);
            send({ token: sent });
        },
    });

    function reconnect() {
        clearTimeout(retry);
        if (!socket.connected) socket.disconnect().connect();
    }

    // Socket.IO backs off by itself after a lost connection, but gives up after a refusal.
    function retryAfterRefusal() {
        refused = sent;
        clearTimeout(retry);
        retry = setTimeout(reconnect, Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** refusals++));
    }

    socket.on('notification', onEvent);
    socket.on('connect', () => {
        refusals = 0;
        onConnect();
    });
    socket.on('connect_error', () => {
        if (!socket.active) retryAfterRefusal();
    });
    socket.on('disconnect', (reason) => {
        if (reason !== 'io server disconnect') return;
        onDropped();
        retryAfterRefusal();
    });
    const watchers = [onlineManager, focusManager].map((manager) =>
        manager.subscribe((isBack) => isBack && reconnect()),
    );

    return () => {
        for (const unsubscribe of watchers) unsubscribe();
        clearTimeout(retry);
        socket.disconnect();
    };
}
