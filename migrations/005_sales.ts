export const sales = `
create table sales (
    id uuid primary key default gen_random_uuid(),
    listing_id uuid references listings on delete set null,
    owner_id uuid references users on delete set null,
    quantity numeric(12, 3) not null check (quantity > 0),
    unit_price numeric(11, 2) not null check (unit_price >= 0),
    total numeric(20, 2) not null,
    day date not null,
    created_at timestamptz(3) not null default now(),
    constraint total_is_exact check (total = round(quantity * unit_price, 2))
);
create index sales_by_listing on sales (listing_id, created_at, id);
create index sales_by_owner on sales (owner_id);

-- Apart from the sale, so that a late retry does not bring back one that was deleted.
create table sale_receipts (
    listing_id uuid not null references listings on delete cascade,
    idempotency_key text not null,
    receipt jsonb not null,
    primary key (listing_id, idempotency_key)
);
`;
