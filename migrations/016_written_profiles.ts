// As on listings: the member's original name or municipality, where masking changed it.
export const writtenProfiles = `
alter table users add column written jsonb not null default '{}';
`;
