export const defences = `
create table flags (
    id uuid primary key default gen_random_uuid(),
    position bigint generated always as identity,
    user_id uuid not null references users on delete cascade,
    listing_id uuid references listings on delete set null,
    signal text not null check (signal in ('bank_number', 'deposit', 'outside_link', 'verified_name')),
    evidence text not null,
    excerpt text not null,
    cleared boolean not null default false,
    created_at timestamptz(3) not null default clock_timestamp(),
    unique (user_id, signal, evidence)
);
create index flags_open on flags (created_at, id) where not cleared;
create index flags_by_listing on flags (listing_id);
create index users_verified on users (id) where verified = 'verified';

create table digests (
    user_id uuid primary key references users on delete cascade,
    enabled boolean not null,
    stop_token text not null unique,
    covered_until timestamptz(3) not null default now(),
    tried_on date
);
create table proved_addresses (user_id uuid primary key references users on delete cascade);

alter table photos add column fingerprint text, add column withdrawn boolean not null default false;
alter table takedowns add column fingerprints text[];

-- A photo that an edit takes out stops being public. It is kept until the sweep, so the owner can still put it back.
create function withdraw_listing_photos() returns trigger language plpgsql as $$
begin
    update photos set withdrawn = true where key = any(old.photos) and key <> all(new.photos) and not withdrawn;
    return null;
end $$;
create trigger withdraws_photos after update of photos on listings for each row
    when (not new.photos @> old.photos) execute function withdraw_listing_photos();

create function withdraw_logo() returns trigger language plpgsql as $$
begin
    update photos set withdrawn = true where key = old.logo_key;
    return null;
end $$;
create trigger withdraws_logo after update of logo_key on users for each row
    when (old.logo_key is not null and old.logo_key is distinct from new.logo_key) execute function withdraw_logo();
`;
