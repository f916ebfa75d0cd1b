export const accounts = `
create domain mexican_state as text check (value in (
    'AGU', 'BCN', 'BCS', 'CAM', 'CHP', 'CHH', 'CMX', 'COA', 'COL', 'DUR', 'MEX', 'GUA', 'GRO', 'HID', 'JAL', 'MIC',
    'MOR', 'NAY', 'NLE', 'OAX', 'PUE', 'QUE', 'ROO', 'SLP', 'SIN', 'SON', 'TAB', 'TAM', 'TLA', 'VER', 'YUC', 'ZAC'));
create domain mexican_phone as text check (value ~ '^[+]52[0-9]{10}$');

create table users (
    id uuid primary key default gen_random_uuid(),
    auth_id text not null unique,
    business_name text check (char_length(business_name) between 2 and 80),
    business_type text check (business_type in ('workshop', 'factory', 'distributor', 'supplier', 'other')),
    state mexican_state,
    municipality text check (char_length(municipality) between 1 and 80),
    whatsapp mexican_phone,
    call_phone mexican_phone,
    logo_key text,
    verified text not null default 'none' check (verified in ('none', 'pending', 'verified', 'rejected')),
    role text not null default 'member' check (role in ('member', 'moderator')),
    plan text not null default 'pro_launch',
    status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
    language text not null default 'es' check (language in ('es', 'en')),
    muted_alerts text[] not null default '{}',
    created_at timestamptz(3) not null default now(),
    constraint profile_is_whole check (num_nulls(business_name, business_type, state, municipality, whatsapp) in (0, 5))
);
create index users_barred on users (id) where status <> 'active';
create index users_by_place on users (state, municipality) where status = 'active';

create table passwords (
    user_id uuid primary key references users on delete cascade,
    hash text not null
);

create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    generation integer not null default 0,
    created_at timestamptz(3) not null default now(),
    refreshed_at timestamptz(3) not null default now()
);
create index sessions_by_user on sessions (user_id);

create table sign_in_codes (
    subject text primary key,
    hash text not null,
    wrong_tries integer not null default 0,
    expires_at timestamptz(3) not null
);

create table allowances (
    subject text not null,
    scope text not null,
    used integer not null check (used >= 0),
    resets_at timestamptz(3) not null,
    primary key (subject, scope)
);

create table barred_identities (subject text primary key);
`;
