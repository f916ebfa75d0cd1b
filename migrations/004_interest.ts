export const interest = `
create table events (
    id bigint generated always as identity primary key,
    listing_id uuid references listings on delete set null,
    owner_id uuid references users on delete set null,
    actor_id uuid references users on delete set null,
    type text not null check (type in ('view', 'contact_whatsapp', 'contact_call', 'favorite')),
    actor_state mexican_state,
    day date not null,
    once_key text,
    created_at timestamptz(3) not null default now()
);
create unique index events_once on events (day, once_key) where once_key is not null;
create index events_by_listing on events (listing_id);
create index events_by_owner on events (owner_id);
create index events_by_actor on events (actor_id) where actor_id is not null;

create table contacts (
    user_id uuid not null references users on delete cascade,
    listing_id uuid not null references listings on delete cascade,
    day date not null,
    contacted_at timestamptz(3) not null default now(),
    primary key (user_id, listing_id)
);
create index contacts_by_time on contacts (user_id, contacted_at, listing_id);
create index contacts_by_day on contacts (user_id, day);
create index contacts_by_listing on contacts (listing_id);

create table favorites (
    user_id uuid not null references users on delete cascade,
    listing_id uuid not null references listings on delete cascade,
    note text not null default '' check (char_length(note) <= 300),
    folded_note text not null default '',
    saved jsonb not null,
    known_price numeric(11, 2),
    known_unit text not null,
    created_at timestamptz(3) not null default now(),
    primary key (user_id, listing_id)
);
create index favorites_by_time on favorites (user_id, created_at, listing_id);
create index favorites_by_listing on favorites (listing_id);

create table dropped_favorites (
    like favorites including indexes,
    dropped_at timestamptz(3) not null default now(),
    foreign key (user_id) references users on delete cascade,
    foreign key (listing_id) references listings on delete cascade
);

-- A trigger, so that the count is also right after an account's deletion has cascaded.
create function count_favorites() returns trigger language plpgsql as $$
begin
    update listings set favorite_count = favorite_count + case tg_op when 'INSERT' then total else -total end
    from (select listing_id, count(*) as total from changed group by listing_id) totals
    where listings.id = totals.listing_id;
    return null;
end $$;
create trigger favorites_added after insert on favorites
    referencing new table as changed for each statement execute function count_favorites();
create trigger favorites_removed after delete on favorites
    referencing old table as changed for each statement execute function count_favorites();

create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    type text not null check (type in (
        'favorite', 'contact', 'verification', 'moderation', 'match', 'saved_search', 'price_drop', 'reminder')),
    listing_id uuid references listings on delete cascade,
    actor_id uuid references users on delete set null,
    detail jsonb,
    dedupe_key text,
    read boolean not null default false,
    created_at timestamptz(3) not null default clock_timestamp()
);
create index notifications_by_time on notifications (user_id, created_at, id);
create index notifications_unread on notifications (user_id) where not read;
create unique index notifications_once on notifications (user_id, dedupe_key) where dedupe_key is not null;
create index notifications_by_listing on notifications (listing_id);
create index notifications_by_actor on notifications (actor_id) where actor_id is not null;

create table hourly_alerts (
    user_id uuid not null references users on delete cascade,
    listing_id uuid not null,
    sent_at timestamptz not null default now(),
    primary key (user_id, listing_id)
);

create table daily_alerts (
    user_id uuid primary key references users on delete cascade,
    day date not null,
    sent integer not null
);
`;
