export const matching = `
alter table notifications
    drop constraint notifications_type_check,
    add constraint notifications_type_check check (type in (
        'favorite', 'contact', 'verification', 'moderation', 'match', 'saved_search', 'price_drop', 'reminder',
        'favorite_sold'));

-- A match and a saved search now share one key, so that a member hears of a listing once.
insert into sent_notices
select user_id, 'found:' || listing_id, min(type), listing_id from sent_notices
where type in ('match', 'saved_search') group by user_id, listing_id;
delete from sent_notices where type in ('match', 'saved_search') and dedupe_key not like 'found:%';

create table price_cuts (
    listing_id uuid primary key references listings on delete cascade,
    price_before numeric,
    cut_at timestamptz(3) not null
);

create function record_price_cut() returns trigger language plpgsql as $$
begin
    insert into price_cuts values (new.id, old.price, now())
    on conflict (listing_id) do update set price_before = excluded.price_before, cut_at = excluded.cut_at;
    return null;
end $$;

create trigger record_price_cut after update of price on listings for each row
when (new.price < old.price or (old.price is null and new.price is not null))
execute function record_price_cut();
`;
