import type { api } from '@mercado-textil/domain';
import { startSession } from '../../src/services/accounts/sessions.service';
import { clientFor } from './client';
import type { startMailServer, startSmsGateway } from './gateways';
import { SMALL_LIST, csv, previewList } from './priceLists';
import { SAMPLE_OFFER } from './samples';
import type { TestServer } from './server';
import { SAMPLE_PASSWORD } from './signUp';
import { type Member, askForBadge, reportListing } from './trust';

export interface Scene {
    server: TestServer;
    sms: Awaited<ReturnType<typeof startSmsGateway>>;
    mail: Awaited<ReturnType<typeof startMailServer>>;
    moderator: Member;
    /** Owns the listing, and whatever else the call names. */
    owner: Member;
    listing: { id: string; ownerId: string };
    /** Who makes the call. They are still an ordinary member while the scene is set. */
    caller: Member;
}

interface Input {
    /** For the path's parameter. The listing's by default. */
    id?: string;
    /** For a path that names a member as well. */
    userId?: string;
    query?: object;
    body?: object;
}

async function mailedCode({ server, mail, caller }: Scene) {
    const email = `${caller.id}@example.com`;
    await server.db.updateTable('users').set({ authId: email }).where('id', '=', caller.id).execute();
    await server.guest.post('/auth/password/request', { email }).expect(200);
    return { email, password: SAMPLE_PASSWORD, code: mail.codeFor(email) };
}

const heldToken = async ({ server, caller }: Scene) => ({ body: await startSession(server.context, caller.id) });
const theImport = async ({ owner }: Scene) => ({ id: (await previewList(owner, csv(SMALL_LIST))).id });
const theOwner = ({ owner }: Scene) => ({ id: owner.id });
const pendingRequest = async ({ owner }: Scene) => ({ id: (await askForBadge(owner)).body.id });

async function viewed({ server, listing }: Scene) {
    await server.guest.post('/events', { listingId: listing.id, type: 'view', installId: 'phone' }).expect(200);
}

async function contacted({ server, listing }: Scene) {
    const buyer = await server.member();
    await buyer.post('/events', { listingId: listing.id, type: 'contact_whatsapp', allowReply: true }).expect(200);
    return { userId: buyer.id };
}

/** What makes each call valid, so that only who is calling can be the reason for a refusal. */
export const SCENES: Partial<Record<keyof typeof api, (scene: Scene) => Input | Promise<Input | undefined>>> = {
    requestSmsCode: ({ caller }) => ({ body: { phone: caller.user.authId } }),
    async verifySmsCode({ server, sms, caller }) {
        const phone = caller.user.authId;
        await server.guest.post('/auth/sms/request', { phone }).expect(200);
        return { body: { phone, code: sms.codeFor(phone) } };
    },
    async login(scene) {
        const { code, ...body } = await mailedCode(scene);
        const { accessToken } = (await scene.server.guest.post('/auth/password/reset', { ...body, code })).body;
        // The reset has ended the caller's earlier sign-in.
        Object.assign(scene.caller, clientFor(scene.server.url, accessToken));
        return { body };
    },
    requestPasswordReset: ({ caller }) => ({ body: { email: `${caller.id}@example.com` } }),
    resetPassword: async (scene) => ({ body: await mailedCode(scene) }),
    refresh: heldToken,
    logout: heldToken,
    updateMe: () => ({ body: { municipality: 'Puebla' } }),
    municipalities: () => ({ query: { state: 'PUE' } }),

    createListing: () => ({ body: SAMPLE_OFFER }),
    updateListing: () => ({ body: { price: 75 } }),
    getPoster: theOwner,
    getImport: theImport,
    importRows: theImport,
    correctImport: theImport,
    publishImport: theImport,
    deleteImport: theImport,
    changeListings: ({ listing }) => ({ body: { ids: [listing.id], pricePercent: 5 } }),
    suggestions: () => ({ query: { q: 'mez' } }),
    priceRange: () => ({ query: SAMPLE_OFFER }),
    saveSearch: () => ({ body: { filters: { q: 'lino' } } }),
    deleteSavedSearch: async ({ owner }) => (await owner.post('/saved-searches', { filters: { q: 'lino' } })).body,
    recordEvent: ({ listing }) => ({ body: { listingId: listing.id, type: 'contact_whatsapp' } }),
    listingLeads: contacted,
    replyToLead: contacted,

    settleWrite: () => ({ body: { path: '/listings', key: 'one' } }),
    recordSale: () => ({ body: { quantity: 1 } }),
    deleteSale: async ({ owner, listing }) =>
        (await owner.post(`/listings/${listing.id}/sales`, { quantity: 1 })).body.sale,
    generateSummary: viewed,
    async lastSummary(scene) {
        await viewed(scene);
        await scene.owner.post('/ai-summary').expect(201);
    },

    setDigest: () => ({ body: { enabled: true } }),

    report: ({ owner, listing }) => ({ body: { targetUserId: owner.id, listingId: listing.id, reason: 'spam' } }),
    block: ({ owner }) => ({ body: { userId: owner.id } }),
    unblock: theOwner,
    requestVerification: () => ({ body: { rfc: 'XAXX010101000' } }),
    verificationDocument: pendingRequest,
    reviewVerification: async (scene) => ({ ...(await pendingRequest(scene)), body: { status: 'approved' } }),
    dismissReports: async ({ server, listing }) => (await reportListing(await server.member(), listing)).body,
    async clearFlags({ server, owner }) {
        await owner.publish({ description: 'Pido anticipo' });
        return server.db.selectFrom('flags').select('id').where('userId', '=', owner.id).executeTakeFirstOrThrow();
    },
    async restoreListing({ moderator, listing }) {
        await moderator.put(`/moderation/hidden/${listing.id}`).expect(204);
    },
    suspendMember: theOwner,
    reinstateMember: theOwner,
    addSynonym: () => ({ body: { words: 'trapo azul', alsoFinds: 'mezclilla' } }),
    async liftBar({ server, moderator }) {
        const { id, user } = await server.member();
        await moderator.put(`/moderation/suspended/${id}`).expect(204);
        return { body: { identity: user.whatsapp } };
    },
};
