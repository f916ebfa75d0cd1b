import { io } from 'socket.io-client';

/** Connects as a member, and collects the notifications that arrive. */
export async function listenAs(url: string, accessToken?: string) {
    const socket = io(url, { transports: ['websocket'], auth: { token: accessToken }, reconnection: false });
    const received: { id: string; type: string; listingId: string | null; text: string; alert: boolean }[] = [];
    socket.on('notification', (event) => received.push(event));
    await new Promise<void>((connected, refused) => socket.on('connect', connected).on('connect_error', refused));
    return {
        /** Everything received, once there are at least this many. */
        async next(count: number) {
            while (received.length < count) await new Promise((arrived) => socket.once('notification', arrived));
            return received;
        },
        close: () => void socket.close(),
    };
}
