import { PUBLIC_STATUSES } from '@mercado-textil/domain';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { UserRow } from '../accounts/accounts.tables';

// Who may see whom and what. Every query takes its answer from this file.

type Member = string | Expression<string>;
type MemberOrGuest = Pick<UserRow, 'id' | 'role'> | null;

export const notBlocked = (one: Member, other: Member) => sql<boolean>`(
    not exists (select from blocks where blocker_id = ${one} and blocked_id = ${other})
    and not exists (select from blocks where blocker_id = ${other} and blocked_id = ${one}))`;

/** The poster is not suspended, and neither they nor the viewer has blocked the other. A guest is null. */
export function posterIsOpenTo(viewer: Member | null, poster: Expression<string> = sql.ref('listings.ownerId')) {
    const inGoodStanding = sql<boolean>`not exists (
        select from users barred where barred.id = ${poster} and barred.status <> 'active')`;
    return viewer ? sql<boolean>`(${inGoodStanding} and ${notBlocked(viewer, poster)})` : inGoodStanding;
}

/** Those whom the viewer has blocked, and those who have blocked the viewer. */
export const acrossBlocksFrom = (viewer: Expression<string>) => sql`
    select blocked_id from blocks where blocker_id = ${viewer}
    union all select blocker_id from blocks where blocked_id = ${viewer}`;

/** Listings that Browse shows, and that can be contacted, saved and matched. */
export const isBrowsable = (viewer: Member | null) =>
    sql<boolean>`(listings.status = 'active' and ${posterIsOpenTo(viewer)})`;

const publicStatuses = sql.join(PUBLIC_STATUSES.map((status) => sql.lit(status)));

/** Listings that the viewer may open. */
export function isOpenable(viewer: MemberOrGuest): RawBuilder<boolean> {
    const isPublic = sql<boolean>`(listings.status in (${publicStatuses}) and ${posterIsOpenTo(viewer?.id ?? null)})`;
    if (!viewer) return isPublic;
    const isOwn = sql`(listings.owner_id = ${viewer.id} and listings.status <> 'removed')`;
    if (viewer.role !== 'moderator') return sql`(${isPublic} or ${isOwn})`;
    // No block, suspension or pause keeps a moderator from reviewing.
    const isPausedCase = sql`(listings.status = 'paused' and exists (
        select from reports where reports.listing_id = listings.id and reports.status = 'open'))`;
    return sql`(listings.status in (${publicStatuses}, 'hidden') or ${isPausedCase} or ${isOwn})`;
}

/** The same, whatever their role: a moderator saves, contacts and is notified as any member is. */
export const isOpenableAsMember = (id: string | null) => isOpenable(id === null ? null : { id, role: 'member' });
