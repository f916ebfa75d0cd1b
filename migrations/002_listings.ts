export const listings = `
create table photos (
    key text primary key,
    owner_id uuid references users on delete set null,
    private boolean not null,
    used_at timestamptz(3) not null default now()
);
create index photos_by_owner on photos (owner_id);

create table listings (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    kind text not null check (kind in ('offer', 'request')),
    category text not null check (category in ('machinery', 'fabrics', 'trims', 'services')),
    subcategory text not null,
    title text not null check (char_length(title) between 5 and 80),
    folded_title text not null,
    description text not null check (char_length(description) <= 2000),
    photos text[] not null check (cardinality(photos) <= case kind when 'offer' then 10 else 5 end),
    price numeric(11, 2) check (price >= 0),
    unit text not null check (unit in ('piece', 'meter', 'kilo', 'roll', 'service')),
    quantity_initial numeric(15, 3),
    quantity_left numeric(15, 3),
    condition text not null check (condition in ('new', 'used', 'na')),
    state mexican_state not null,
    municipality text not null check (char_length(municipality) between 1 and 80),
    attributes jsonb not null,
    featured boolean not null default false,
    status text not null check (status in ('draft', 'active', 'paused', 'sold', 'hidden', 'removed')),
    status_before_hiding text check (status_before_hiding in ('draft', 'active', 'paused', 'sold')),
    hidden_reason text check (hidden_reason in ('reports', 'moderator')),
    view_count integer not null default 0 check (view_count >= 0),
    contact_count integer not null default 0 check (contact_count >= 0),
    favorite_count integer not null default 0 check (favorite_count >= 0),
    idempotency_key text,
    created_at timestamptz(3) not null default now(),
    updated_at timestamptz(3) not null default now(),
    confirmed_at timestamptz(3) not null default now(),
    constraint stock_is_paired check ((quantity_initial is null) = (quantity_left is null)),
    constraint stock_in_range check (quantity_left between 0 and quantity_initial),
    constraint counted_stock_is_whole check (unit in ('meter', 'kilo') or quantity_left = trunc(quantity_left)),
    constraint empty_is_not_on_sale check (quantity_left > 0 or status not in ('active', 'paused')),
    constraint services_have_no_condition check (category <> 'services' or condition = 'na'),
    constraint hiding_is_explained check (
        num_nulls(status_before_hiding, hidden_reason) = case status when 'hidden' then 0 else 2 end)
) with (fillfactor = 90);
create index listings_by_owner on listings (owner_id, created_at, id);
create unique index listings_by_request on listings (owner_id, idempotency_key) where idempotency_key is not null;

create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    created_at timestamptz(3) not null default now(),
    primary key (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id, blocker_id);

create table tasks (
    id bigint generated always as identity primary key,
    type text not null,
    payload jsonb not null,
    attempts integer not null default 0,
    run_at timestamptz not null default now()
);
create index tasks_due on tasks (run_at, id);

create table job_runs (name text primary key, slot timestamptz not null);
`;
