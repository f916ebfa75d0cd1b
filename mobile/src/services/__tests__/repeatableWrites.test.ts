import { failure, localServer } from '../../../testing/localServer';
import { signInAs } from '../../../testing/render';
import { useSentCodes } from '../../stores/sentCodes';
import { currentUser } from '../../stores/session';
import { deleteAccount } from '../account';
import { call } from '../client';
import { notingSentCode } from '../signInCodes';

const server = localServer();
const answer = (route: string, ...replies) => server.on(route, () => replies.shift());
const keysOf = (route: string) => server.received(route).map(({ headers }) => headers['idempotency-key']);
const report = (targetUserId: string) => call('report', { body: { targetUserId, reason: 'fraud' } });

beforeEach(() => signInAs());

test('a contact keeps its key until it is answered, also when it is tried again by hand', async () => {
    const contact = () => call('recordEvent', { body: { listingId: 'denim', type: 'contact_whatsapp' } });
    const link = { body: { url: 'https://wa.me/520000000001' } };
    answer('POST /events', 'drop', 'drop', link, link);
    await expect(contact()).rejects.toMatchObject({ kind: 'offline' });
    expect(await contact()).toEqual(link.body);
    await contact();
    const [first, ...later] = keysOf('POST /events');
    expect(later.map((key) => key === first)).toEqual([true, true, false]);
});

test('"already reported" is a success after a lost reply, and a refusal otherwise', async () => {
    const refusal = failure(409, 'already_reported');
    answer('POST /reports', 'drop', refusal, refusal);
    await expect(report('seller')).resolves.toBeUndefined();
    await expect(report('seller')).rejects.toMatchObject({ code: 'already_reported' });
});

test('any other refusal of a repeat is still shown', async () => {
    answer('POST /reports', 'drop', failure(404, 'listing_not_found'));
    await expect(report('another')).rejects.toMatchObject({ code: 'listing_not_found' });
});

test('an account whose deletion lost its reply ends as deleted', async () => {
    const gone = failure(401, 'sign_in_required');
    answer('DELETE /me', 'drop', gone);
    answer('POST /auth/refresh', gone);
    await deleteAccount(currentUser().id);
    expect(currentUser()).toBeNull();
});

test('a write that is not listed is sent once', async () => {
    answer('POST /ai-summary', 'drop');
    await expect(call('generateSummary', { body: {} })).rejects.toMatchObject({ kind: 'offline' });
    expect(keysOf('POST /ai-summary')).toEqual([undefined]);
});

test('a code can be entered although the request for it was never answered', async () => {
    answer('POST /auth/sms/request', 'drop', 'drop');
    const request = call('requestSmsCode', { body: { phone: '+522381234567' } });
    await expect(notingSentCode('sms', request)).rejects.toMatchObject({ kind: 'offline' });
    expect(useSentCodes.getState().sms).toBe(true);
});
