// docs/search.md explains this layout. All but saved_searches is derived, and reindexAll rebuilds it.
export const search = `
create function search_rank(featured boolean, posted timestamptz) returns bigint language sql immutable
    return (case when featured then 1 else 2 end::bigint << 44) - 1 - (extract(epoch from posted) * 1000)::bigint;

create function search_slot(kind text, rank bigint, shift integer) returns bigint language sql immutable
    return ((rank >> shift) << 7) + (shift << 1) + (kind = 'offer')::integer;

create function search_slots(kind text, rank bigint) returns bigint[] language sql immutable
    return array(
        select search_slot(kind, rank, shift) from unnest('{14,16,18,20,22,24,26,28,30,32,34}'::integer[]) shift);

-- Declared to return one row, because a search seldom takes all its steps. A higher guess would switch on the JIT compiler.
create function search_steps(buckets jsonb)
returns table (bucket integer, written text, floor bigint, shift integer, covered integer)
language plpgsql immutable rows 1 as $$
begin
    return query
    select given.bucket, given.query, given.floor, shifts[rung], shifts[rung - 1]
    from jsonb_to_recordset(buckets) as given (bucket integer, query text, floor bigint, shifts integer[]),
        generate_series(1, cardinality(shifts) + 1) rung;
end $$;

create table search_entries (
    id uuid primary key references listings on delete cascade,
    owner_id uuid not null,
    newest bigint not null,
    price_asc bigint not null,
    price_desc bigint not null,
    kind text not null,
    status text not null,
    category text not null,
    subcategory text not null,
    amounts jsonb not null,
    terms tsvector not null,
    slots bigint[] not null generated always as (search_slots(kind, newest)) stored
);
alter table search_entries alter terms set storage main;
create index search_by_terms on search_entries using gin (slots, terms) with (fastupdate = off) where status = 'active';
create index search_by_newest on search_entries (kind, newest, id) where status = 'active';
create index search_by_price_asc on search_entries (kind, price_asc, id) where status = 'active';
create index search_by_price_desc on search_entries (kind, price_desc, id) where status = 'active';

create function search_follow_listing() returns trigger language plpgsql as $$
begin
    update search_entries set status = new.status, newest = search_rank(newest >> 44 = 0, new.created_at)
    where id = new.id;
    return null;
end $$;
create trigger search_follows after update of status, created_at on listings for each row
    when ((old.status, old.created_at) <> (new.status, new.created_at))
    execute function search_follow_listing();
create index listings_by_age on listings (created_at, id);
create index users_verified on users (id) where verified = 'verified';

create table search_words (
    listing_id uuid not null references search_entries on delete cascade,
    key text collate "C" not null,
    sound text collate "C" not null,
    spelling text not null,
    primary key (listing_id, key)
);
create index search_words_by_key on search_words (key);
create index search_words_by_sound on search_words (sound);

-- Changes are appended and summed, so that posters never wait on a shared counter.
create table search_tallies (kind text not null, category text not null, subcategory text not null, change integer not null);

create function search_tally() returns trigger language plpgsql as $$
begin
    insert into search_tallies
    select kind, category, subcategory, count(*) * tg_argv[0]::integer from changed where status = 'active' group by 1, 2, 3;
    return null;
end $$;
create trigger tally_added after insert on search_entries
    referencing new table as changed execute function search_tally('1');
create trigger tally_after_change after update on search_entries
    referencing new table as changed execute function search_tally('1');
create trigger tally_before_change after update on search_entries
    referencing old table as changed execute function search_tally('-1');
create trigger tally_removed after delete on search_entries
    referencing old table as changed execute function search_tally('-1');

create table search_version (version integer not null);

create table saved_searches (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    filters jsonb not null,
    created_at timestamptz(3) not null default now()
);
create index saved_searches_by_user on saved_searches (user_id, created_at, id);

create table search_anchors (
    saved_search_id uuid not null references saved_searches on delete cascade,
    anchor text collate "C" not null,
    facets tsquery not null,
    primary key (saved_search_id, anchor)
);
create index search_anchors_by_anchor on search_anchors (anchor);
`;
