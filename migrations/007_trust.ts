export const trust = `
create table verification_requests (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null unique references users on delete cascade,
    rfc text not null check (char_length(rfc) between 12 and 13),
    document_key text,
    status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
    reviewer_note text check (char_length(reviewer_note) <= 500),
    created_at timestamptz(3) not null default now(),
    constraint document_goes_after_review check ((document_key is not null) = (status = 'pending'))
);
create index verification_requests_pending on verification_requests (created_at, id) where status = 'pending';
create index verification_requests_by_rfc on verification_requests (rfc);

create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references users on delete cascade,
    target_user_id uuid not null references users on delete cascade,
    listing_id uuid references listings on delete cascade,
    reason text not null check (reason in ('fraud', 'spam', 'offensive', 'wrong_category', 'other')),
    note text not null check (char_length(note) <= 500),
    status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
    day date not null,
    created_at timestamptz(3) not null default now(),
    check (reporter_id <> target_user_id)
);
create unique index reports_once_a_day on reports (reporter_id, coalesce(listing_id, target_user_id), day);
create index reports_by_member on reports (target_user_id, status);
create index reports_by_listing on reports (listing_id, reporter_id) where listing_id is not null;
create index reports_open on reports (created_at, id) where status = 'open';
create index reports_open_by_target on reports (coalesce(listing_id, target_user_id), created_at, id)
    where status = 'open';

create table suspensions (
    user_id uuid primary key references users on delete cascade,
    created_at timestamptz(3) not null default now()
);
create index suspensions_by_time on suspensions (created_at, user_id);

create index listings_hidden on listings (updated_at, id) where status = 'hidden';
`;
