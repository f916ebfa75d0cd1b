import { samplePhoto } from './samples';
import type { TestServer } from './server';

export type Member = Awaited<ReturnType<TestServer['member']>>;

export const reportListing = (reporter: Member, listing: { id: string; ownerId: string }, changes = {}) =>
    reporter.post('/reports', { targetUserId: listing.ownerId, listingId: listing.id, reason: 'fraud', ...changes });

export const askForBadge = async (member: Pick<Member, 'post'>, rfc = 'XAXX010101000', file?: Buffer) =>
    member
        .post('/verification')
        .field('rfc', rfc)
        .attach('file', file ?? (await samplePhoto()), 'document.jpg');

/** Every item of one of the moderators' lists. */
export async function readQueue(moderator: Member, name: string, limit = 50) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
        const { body } = await moderator.get(`/moderation/${name}`, { cursor, limit }).expect(200);
        items.push(...body.items);
        cursor = body.nextCursor;
    }
    return items;
}

export const notificationsOf = async (member: Member) => (await member.get('/notifications').expect(200)).body.items;
