import { sql } from 'kysely';

/**
 * The contacts made about a member's listings, with each listing's status. `offset 0` has them looked up listing by
 * listing, where the planner would read the whole market's contacts for a large seller.
 */
export const contactsReceivedBy = (ownerId: string) => sql`(
    select received.*, listings.status from listings, lateral (
        select user_id, listing_id, contacted_at from contacts where listing_id = listings.id offset 0) received
    where listings.owner_id = ${ownerId})`;
