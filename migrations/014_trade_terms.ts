export const tradeTerms = `
alter table listings
    add column price_tiers jsonb not null default '[]' check (jsonb_array_length(price_tiers) <= 4),
    add column plus_vat boolean not null default false,
    add column pack text check (pack in ('dozen', 'gross', 'thousand', 'box', 'package', 'cone', 'lot')),
    add column sku text check (sku <> ''),
    add column needed_by date,
    add constraint tiers_need_a_price check (price_tiers = '[]' or price is not null),
    add constraint packs_are_pieces check (pack is null or unit = 'piece'),
    add constraint only_requests_are_due check (needed_by is null or kind = 'request');

-- The code as its owner wrote it, in either case. The C collation keeps that apart from the database's locale.
create unique index listings_by_sku on listings (owner_id, upper(coalesce(written ->> 'sku', sku) collate "C"))
    where sku is not null and status <> 'removed';

alter table favorites add column known_plus_vat boolean not null default false;
alter table dropped_favorites add column known_plus_vat boolean not null default false;
`;
