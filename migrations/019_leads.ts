// Contacts made before this migration gave no permission to reply, so `can_reply` starts false.
export const leads = `
alter table users add column about text not null default '';

alter table contacts
    add column can_reply boolean not null default false,
    add column count integer not null default 1,
    add column type text check (type in ('contact_whatsapp', 'contact_call')),
    add column question text,
    add column color text,
    add column quantity numeric(12, 3),
    add column quote jsonb,
    add column unit text,
    add column seen jsonb,
    add column replied_at timestamptz(3);

update contacts set count = total
from (
    select actor_id, listing_id, count(*) as total from events
    where type in ('contact_whatsapp', 'contact_call') group by 1, 2 having count(*) > 1
) repeats
where (repeats.actor_id, repeats.listing_id) = (contacts.user_id, contacts.listing_id);

-- A listing that is out of public view may have changed since the contact, so it gets no snapshot.
update contacts set seen = jsonb_build_object(
    'kind', kind, 'category', category, 'subcategory', subcategory, 'title', title, 'foldedTitle', folded_title,
    'condition', condition, 'state', state, 'municipality', municipality, 'cover', photos[1],
    'price', price, 'plusVat', plus_vat, 'unit', listings.unit, 'pack', pack)
from listings where listings.id = listing_id and status in ('active', 'sold');

drop index contacts_by_listing;
create index contacts_by_listing on contacts (listing_id, contacted_at, user_id);
`;
