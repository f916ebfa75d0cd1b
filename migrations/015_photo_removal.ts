export const photoRemoval = `
create index listings_by_photo on listings using gin (photos) with (fastupdate = off);

-- Deleting a listing releases the photos that nothing else shows, and a task then removes their files.
create function release_listing_photos() returns trigger language plpgsql as $$
begin
    -- Locked first, so that the next statement sees a listing that was taking one of them at this moment.
    perform from photos where key = any(old.photos) order by key for no key update;
    update photos set owner_id = null
    where key = any(old.photos)
        and not exists (select from listings where listings.photos @> array[key] and status <> 'removed')
        and not exists (select from users where id = old.owner_id and logo_key = key);
    if found then insert into tasks (type, payload) values ('photos_released', '{}'); end if;
    return null;
end $$;
create trigger releases_photos after update of status on listings for each row
    when (new.status = 'removed' and old.status <> 'removed' and cardinality(old.photos) > 0)
    execute function release_listing_photos();
`;
