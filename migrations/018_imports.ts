export const imports = `
create table imports (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    status text not null default 'preview' check (status in ('preview', 'publishing', 'done')),
    file_name text not null,
    language text not null check (language in ('es', 'en')),
    tables json,
    corrections jsonb not null,
    revision integer not null default 0,
    overview jsonb not null,
    created_at timestamptz(3) not null default now(),
    started_at timestamptz,
    constraint only_previews_are_unstarted check ((started_at is null) = (status = 'preview'))
);
create index imports_by_owner on imports (owner_id, created_at);

create table import_rows (
    import_id uuid not null references imports on delete cascade,
    position integer not null,
    outcome text not null check (outcome in ('created', 'updated', 'unchanged', 'skipped', 'paused', 'ignored')),
    folded_text text not null,
    summary jsonb not null,
    write jsonb,
    news_of uuid,
    primary key (import_id, position)
);
create index import_rows_to_write on import_rows (import_id, position) where write is not null;
`;
