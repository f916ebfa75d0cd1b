import { emptyStore } from '../../tests/support/database';
import { SMALL_LIST, csv, previewList } from '../../tests/support/priceLists';
import { runCommand, spawnServer } from '../../tests/support/serverProcess';
import { signUp } from '../../tests/support/signUp';
import { askForBadge, reportListing } from '../../tests/support/trust';
import * as address from '../src/constants/server';
import { http } from '../src/services/transport';

/** Gives the member something to see on every screen. */
async function fillMarket(url: string, member) {
    const named = (businessName: string) => signUp(url, { businessName });
    const [seller, nuisance] = await Promise.all([named('Telas de prueba'), named('Negocio bloqueado')]);
    // A listing alerts once an hour, so the contact goes to another.
    const older = await member.publish({ kind: 'request', title: 'Busco tela' });
    const own = await member.publish({ title: 'Mezclilla propia', photos: [await member.upload()] });
    const other = await seller.publish({ title: 'Mezclilla ajena', photos: [await seller.upload()] });
    const request = await seller.publish({ kind: 'request', title: 'Busco mezclilla' });
    const wanted = await member.publish({ kind: 'request', title: 'Busco lino', subcategory: 'manta-lino' });
    const quote = { offerId: other.id, days: 3 };
    const replies = await Promise.all([
        seller.post('/events', { listingId: own.id, type: 'view' }),
        seller.post('/events', { listingId: older.id, type: 'contact_whatsapp' }),
        seller.post('/events', { listingId: wanted.id, type: 'contact_whatsapp', allowReply: true, quote }),
        reportListing(seller, await nuisance.publish({ title: 'Mezclilla reportada' })),
        askForBadge(seller),
        member.post('/events', { listingId: other.id, type: 'contact_whatsapp' }),
        member.put(`/favorites/${other.id}`, { note: 'Pedir muestra' }),
        member.post(`/listings/${own.id}/sales`, { quantity: 5 }),
        member.post('/saved-searches', { filters: { q: 'popelina' } }),
        member.post('/blocks', { userId: nuisance.id }),
    ]);
    expect(replies.filter(({ ok }) => !ok).map(({ body }) => body)).toEqual([]);
    const priceList = await previewList(member, csv(SMALL_LIST));
    return { member, seller, priceList, own, other, request, wanted };
}

/** Points the app at the real server, on which `member` trades and also moderates. */
export async function startRealServer() {
    const store = await emptyStore();
    const variables = { ...store.variables, TRUST_PROXY: '1' };
    const server = await spawnServer(variables);
    async function stop() {
        await server.stop('SIGKILL');
        await store.remove();
    }

    try {
        const member = await signUp(server.url);
        // The command needs the embedded database to itself.
        await server.stop();
        await runCommand(variables, 'moderator', member.email);
        await server.start();

        Object.assign(address, { API_URL: server.url });
        Object.assign(http.defaults, { baseURL: server.url, adapter: 'http', proxy: false });
        return { ...(await fillMarket(server.url, member)), stop };
    } catch (error) {
        await stop();
        throw error;
    }
}
