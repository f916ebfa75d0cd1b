export const statistics = `
create table daily_stats (
    listing_id uuid not null references listings on delete cascade,
    day date not null,
    owner_id uuid not null,
    views integer not null default 0,
    contacts integer not null default 0,
    sold_value numeric not null default 0,
    primary key (listing_id, day)
);
create index daily_stats_by_owner on daily_stats (owner_id, day) include (listing_id, views, contacts, sold_value);

-- A seller's count for one state and day is spread over eight rows, so that views of different listings seldom
-- wait for each other.
create table state_stats (
    owner_id uuid not null references users on delete cascade,
    day date not null,
    state text not null,
    shard smallint not null,
    views integer not null,
    contacts integer not null,
    primary key (owner_id, day, state, shard)
);

-- Events are only ever added or anonymized, so counting inserts is enough. Whoever writes an event or a sale has
-- locked its listing first, so the two cannot deadlock over its figures.
create function roll_up_events() returns trigger language plpgsql as $$
begin
    insert into daily_stats as kept (listing_id, day, owner_id, views, contacts)
    select listing_id, day, owner_id, count(*) filter (where type = 'view'), count(*) filter (where type <> 'view')
    from added where type <> 'favorite' and listing_id is not null and owner_id is not null
    group by 1, 2, 3
    on conflict (listing_id, day)
    do update set views = kept.views + excluded.views, contacts = kept.contacts + excluded.contacts;

    insert into state_stats as kept (owner_id, day, state, shard, views, contacts)
    select owner_id, day, coalesce(actor_state::text, 'unknown'), get_byte(uuid_send(listing_id), 15) % 8,
        count(*) filter (where type = 'view'), count(*) filter (where type <> 'view')
    from added where type <> 'favorite' and listing_id is not null and owner_id is not null
    group by 1, 2, 3, 4 order by 1, 2, 3, 4
    on conflict (owner_id, day, state, shard)
    do update set views = kept.views + excluded.views, contacts = kept.contacts + excluded.contacts;
    return null;
end $$;
create trigger roll_up_events after insert on events
referencing new table as added for each statement execute function roll_up_events();

create function roll_up_sale() returns trigger language plpgsql as $$
begin
    if tg_op = 'DELETE' then
        update daily_stats set sold_value = sold_value - old.total where listing_id = old.listing_id and day = old.day;
    elsif new.listing_id is not null and new.owner_id is not null then
        insert into daily_stats as kept (listing_id, day, owner_id, sold_value)
        values (new.listing_id, new.day, new.owner_id, new.total)
        on conflict (listing_id, day) do update set sold_value = kept.sold_value + excluded.sold_value;
    end if;
    return null;
end $$;
create trigger roll_up_sale after insert or delete on sales for each row execute function roll_up_sale();

create table ai_summaries (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    period_days integer not null,
    markdown text not null,
    writer text not null check (writer in ('model', 'rules')),
    created_at timestamptz(3) not null default now()
);
create index ai_summaries_by_user on ai_summaries (user_id, created_at);

-- Held while a summary is being written. It lapses by itself if its server dies.
create table summary_leases (
    user_id uuid primary key references users on delete cascade,
    expires_at timestamptz(3) not null
);
`;
