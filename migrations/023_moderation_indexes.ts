export const moderationIndexes = `
create index users_moderators on users (id) where role = 'moderator';
create index users_by_age on users (created_at) where business_name is not null;
create index listings_drafts on listings (created_at) where status = 'draft';
`;
