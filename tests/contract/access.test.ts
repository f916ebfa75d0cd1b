import { type Route, api } from '@mercado-textil/domain';
import { ENDPOINTS } from '../../src/routes';
import { SCENES, type Scene } from '../support/accessScenes';
import { startMailServer, startSmsGateway } from '../support/gateways';
import { SMALL_LIST, csv } from '../support/priceLists';
import { samplePhoto } from '../support/samples';
import { startTestServer } from '../support/server';

/** Each call names something of the owner's, who has blocked `blocked`. A deleted member still sends their token. */
const ROLES = ['guest', 'other', 'blocked', 'suspended', 'deleted', 'owner', 'moderator'] as const;
type Role = (typeof ROLES)[number];

// The status for each role, in that order. Written from the product's rules, and never derived from the contracts.
// prettier-ignore
const EXPECTED = {
    live:                  [200, 200, 200, 200, 401, 200, 200],
    ready:                 [200, 200, 200, 200, 401, 200, 200],
    serverInfo:            [200, 200, 200, 200, 401, 200, 200],
    municipalities:        [200, 200, 200, 200, 401, 200, 200],
    uploadPhoto:           [401, 201, 201, 403, 401, 201, 201],

    // A suspended member can still sign in, to delete the account. A deleted one's codes and passwords are gone.
    requestSmsCode:        [200, 200, 200, 200, 200, 200, 200],
    verifySmsCode:         [200, 200, 200, 200, 400, 200, 200],
    login:                 [200, 200, 200, 200, 400, 200, 200],
    requestPasswordReset:  [200, 200, 200, 200, 200, 200, 200],
    resetPassword:         [200, 200, 200, 200, 400, 200, 200],
    refresh:               [200, 200, 200, 200, 401, 200, 200],
    logout:                [204, 204, 204, 204, 204, 204, 204],
    me:                    [401, 200, 200, 200, 401, 200, 200],
    updateMe:              [401, 200, 200, 403, 401, 200, 200],
    deleteMe:              [401, 204, 204, 204, 401, 204, 204],

    // What a block hides is a 404, so that the block is not given away. A moderator edits nothing.
    getListing:            [200, 200, 404, 200, 401, 200, 200],
    getPoster:             [200, 200, 404, 200, 401, 200, 200],
    createListing:         [401, 201, 201, 403, 401, 201, 201],
    updateListing:         [401, 403, 404, 403, 401, 200, 403],
    deleteListing:         [401, 403, 404, 403, 401, 200, 403],
    myListings:            [401, 200, 200, 403, 401, 200, 200],
    myListingCounts:       [401, 200, 200, 403, 401, 200, 200],
    settleWrite:           [401, 200, 200, 200, 401, 200, 200],

    // Another member's import does not exist for the caller, and neither does their listing in a bulk change.
    createImport:          [401, 201, 201, 403, 401, 201, 201],
    myImports:             [401, 200, 200, 403, 401, 200, 200],
    getImport:             [401, 404, 404, 403, 401, 200, 404],
    importRows:            [401, 404, 404, 403, 401, 200, 404],
    correctImport:         [401, 404, 404, 403, 401, 200, 404],
    publishImport:         [401, 404, 404, 403, 401, 200, 404],
    deleteImport:          [401, 404, 404, 403, 401, 204, 404],
    exportListings:        [401, 200, 200, 403, 401, 200, 200],
    changeListings:        [401, 404, 404, 403, 401, 200, 404],

    browse:                [200, 200, 200, 200, 401, 200, 200],
    searchCounts:          [200, 200, 200, 200, 401, 200, 200],
    suggestions:           [200, 200, 200, 200, 401, 200, 200],
    categories:            [200, 200, 200, 200, 401, 200, 200],
    similarListings:       [200, 200, 404, 200, 401, 200, 200],
    listingMatches:        [200, 200, 404, 200, 401, 200, 200],
    listingPriceRange:     [200, 200, 404, 200, 401, 200, 200],
    priceRange:            [200, 200, 200, 200, 401, 200, 200],
    savedSearches:         [401, 200, 200, 403, 401, 200, 200],
    saveSearch:            [401, 201, 201, 403, 401, 201, 201],
    deleteSavedSearch:     [401, 404, 404, 403, 401, 204, 404],

    // The event is a contact. One's own listing cannot be contacted or saved.
    recordEvent:           [401, 200, 404, 403, 401, 403, 200],
    saveFavorite:          [401, 200, 404, 403, 401, 403, 200],
    removeFavorite:        [401, 204, 204, 403, 401, 204, 204],
    listFavorites:         [401, 200, 200, 403, 401, 200, 200],
    myMarks:               [401, 200, 200, 403, 401, 200, 200],
    myContacted:           [401, 200, 200, 403, 401, 200, 200],
    listNotifications:     [401, 200, 200, 200, 401, 200, 200],
    markNotificationsRead: [401, 200, 200, 200, 401, 200, 200],

    // The lead is another member, who allowed a reply. Even a suspended member can take that permission back.
    listingLeads:          [401, 403, 404, 403, 401, 200, 403],
    myLeads:               [401, 200, 200, 403, 401, 200, 200],
    replyToLead:           [401, 403, 404, 403, 401, 200, 403],
    forbidReply:           [401, 204, 204, 204, 401, 204, 204],

    // Only the owner has activity, and so a summary.
    recordSale:            [401, 403, 404, 403, 401, 201, 403],
    listSales:             [401, 403, 404, 403, 401, 200, 403],
    deleteSale:            [401, 404, 404, 403, 401, 200, 404],
    statistics:            [401, 200, 200, 403, 401, 200, 200],
    listingStatistics:     [401, 403, 404, 403, 401, 200, 403],
    lastSummary:           [401, 404, 404, 403, 401, 200, 404],
    summaryStatus:         [401, 200, 200, 403, 401, 200, 200],
    generateSummary:       [401, 409, 409, 403, 401, 201, 409],

    myDigest:              [401, 200, 200, 403, 401, 200, 200],
    setDigest:             [401, 200, 200, 403, 401, 200, 200],
    requestDigestCode:     [401, 204, 204, 403, 401, 204, 204],

    // Being blocked does not stop anyone from reporting, or from blocking back.
    report:                [401, 201, 201, 403, 401, 403, 201],
    counterparts:          [401, 200, 200, 403, 401, 200, 200],
    block:                 [401, 201, 201, 403, 401, 403, 201],
    blocks:                [401, 200, 200, 403, 401, 200, 200],
    unblock:               [401, 204, 204, 403, 401, 204, 204],
    myVerification:        [401, 200, 200, 403, 401, 200, 200],
    requestVerification:   [401, 201, 201, 403, 401, 201, 201],
    verificationDocument:  [401, 404, 404, 403, 401, 200, 200],

    pendingVerifications:  [401, 403, 403, 403, 401, 403, 200],
    reviewVerification:    [401, 403, 403, 403, 401, 403, 200],
    reportCases:           [401, 403, 403, 403, 401, 403, 200],
    dismissReports:        [401, 403, 403, 403, 401, 403, 204],
    flagCases:             [401, 403, 403, 403, 401, 403, 200],
    clearFlags:            [401, 403, 403, 403, 401, 403, 204],
    hiddenListings:        [401, 403, 403, 403, 401, 403, 200],
    hideListing:           [401, 403, 403, 403, 401, 403, 204],
    restoreListing:        [401, 403, 403, 403, 401, 403, 204],
    suspendedMembers:      [401, 403, 403, 403, 401, 403, 200],
    suspendMember:         [401, 403, 403, 403, 401, 403, 204],
    liftBar:               [401, 403, 403, 403, 401, 403, 204],
    reinstateMember:       [401, 403, 403, 403, 401, 403, 204],
    marketWeeks:           [401, 403, 403, 403, 401, 403, 200],
    missedSearches:        [401, 403, 403, 403, 401, 403, 200],
    synonyms:              [401, 403, 403, 403, 401, 403, 200],
    addSynonym:            [401, 403, 403, 403, 401, 403, 201],
    removeSynonym:         [401, 403, 403, 403, 401, 403, 204],
};

let world: Pick<Scene, 'server' | 'sms' | 'mail' | 'moderator'>;

beforeAll(async () => {
    const [sms, mail] = await Promise.all([startSmsGateway(), startMailServer()]);
    const server = await startTestServer({ SMS_GATEWAY_URL: sms.url, SMTP_URL: mail.url });
    world = { server, sms, mail, moderator: await server.member({ role: 'moderator' }) };
});
afterAll(() => Promise.all([world.server.stop(), world.sms.stop(), world.mail.stop()]));

async function takeRole(role: Role, { server, moderator, owner, caller }: Scene) {
    if (role === 'blocked') await owner.post('/blocks', { userId: caller.id }).expect(201);
    if (role === 'suspended') await moderator.put(`/moderation/suspended/${caller.id}`).expect(204);
    if (role === 'deleted') await caller.delete('/me').expect(204);
    return role === 'guest' ? server.guest : caller;
}

/** Makes one call in a scene of its own, so that no call depends on another. */
async function attempt(name: keyof typeof api, role: Role) {
    const { server } = world;
    await server.db.deleteFrom('allowances').execute();
    const owner = await server.member();
    const caller = role === 'owner' ? owner : await server.member(role === 'moderator' ? { role } : {});
    const scene = { ...world, owner, caller, listing: await owner.publish() };
    const { id = scene.listing.id, userId = id, query, body = {} } = (await SCENES[name]?.(scene)) ?? {};
    const client = await takeRole(role, scene);

    const route: Route = api[name];
    const path = route.path.replace(':userId', userId).replace(/:\w+/, id);
    if (route.accepts) return client.post(path).attach('file', csv(SMALL_LIST), 'lista.csv');
    if (route.upload)
        return client
            .post(path)
            .field(body)
            .attach('file', await samplePhoto('navy', 32, 32), 'a.jpg');
    return client[route.method](path, route.method === 'get' ? query : body);
}

it('has a row for every route, and a mounted endpoint for every contract', () => {
    const addresses = (routes: Route[]) => routes.map(({ method, path }) => `${method} ${path}`).sort();
    expect(Object.keys(EXPECTED).sort()).toEqual(Object.keys(api).sort());
    expect(addresses(ENDPOINTS.map(({ route }) => route))).toEqual(addresses(Object.values(api)));
});

it.each(Object.entries(EXPECTED))('%s', async (name, statuses) => {
    const answered = {};
    for (const role of ROLES) {
        const { status, body } = await attempt(name as keyof typeof api, role);
        answered[role] = status;
        if (role === 'suspended' && status === 403) expect(body.error.code).toBe('suspended');
    }
    expect(answered).toEqual(Object.fromEntries(ROLES.map((role, index) => [role, statuses[index]])));
});
