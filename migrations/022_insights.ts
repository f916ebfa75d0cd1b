export const insights = `
create table synonyms (
    id uuid primary key default gen_random_uuid(),
    words text not null,
    also_finds text not null,
    -- Both texts without regard to case, accents or number.
    key text not null unique,
    created_at timestamptz(3) not null default now()
);

alter table search_changes
    drop constraint search_changes_subject_check,
    add constraint search_changes_subject_check check (subject in ('listing', 'member', 'synonym', 'trimmed'));
create trigger logs_change after insert or update or delete on synonyms for each row
    execute function search_log_change('synonym', 'id');

-- It has no member, address or time of day, so a row cannot be traced to whoever searched.
create table search_misses (
    kind text not null check (kind in ('offer', 'request')),
    key text not null,
    words text not null,
    searchers integer not null,
    last_day date not null,
    primary key (kind, key)
);

create index events_contacts_by_day on events (day) where type in ('contact_whatsapp', 'contact_call');
`;
