// docs/speed.md explains the cache that search_changes keeps true.
export const speed = `
-- Answers a seller's counts, and the listings that category counts leave out, without reading the table.
create index listings_by_owner_and_status on listings (owner_id, status) include (kind, category, subcategory);

-- The sum of the marks changes with every commit that could change a search's reply.
create table search_changes (
    id uuid primary key default gen_random_uuid(),
    mark bigint not null default hashtextextended(gen_random_uuid()::text, 0)
);

-- Takes any row that no other transaction holds, or adds one, so that writers never wait for each other here.
create function search_mark_change() returns trigger language plpgsql as $$
begin
    if current_setting('search.marked', true) = 'yes' then return null; end if;
    perform set_config('search.marked', 'yes', true);
    update search_changes set mark = default
    where id = (select id from search_changes limit 1 for update skip locked);
    if not found then insert into search_changes default values; end if;
    return null;
end $$;

create trigger marks_change after insert or update or delete on search_entries
    execute function search_mark_change();
create trigger marks_change after insert or update or delete on blocks
    execute function search_mark_change();
create trigger marks_change after update of status, verified on users for each row
    when ((old.status, old.verified) <> (new.status, new.verified))
    execute function search_mark_change();
create trigger marks_change after update on listings for each row
    when (to_jsonb(old) - '{view_count,contact_count,favorite_count}'::text[]
        <> to_jsonb(new) - '{view_count,contact_count,favorite_count}'::text[])
    execute function search_mark_change();
`;
