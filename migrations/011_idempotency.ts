export const idempotency = `
-- Apart from what it wrote, so that a late retry does not bring back something that was deleted.
create table idempotency_keys (
    owner_id uuid not null references users on delete cascade,
    path text not null,
    key text not null,
    fingerprint text,
    result jsonb,
    created_at timestamptz(3) not null default now(),
    primary key (owner_id, path, key)
);

insert into idempotency_keys (owner_id, path, key, result)
select owner_id, '/listings', idempotency_key, jsonb_build_object('id', id)
from listings where idempotency_key is not null
union all
select owner_id, '/listings/' || listing_id || '/sales', sale_receipts.idempotency_key, receipt
from sale_receipts join listings on listings.id = listing_id;

drop table sale_receipts;
alter table listings drop column idempotency_key;

alter table listings add column sold_out boolean not null default false;
update listings set sold_out = true where quantity_left = 0 and quantity_initial > 0;
`;
