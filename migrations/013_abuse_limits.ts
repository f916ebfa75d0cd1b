export const abuseLimits = `
alter table reports
    alter reporter_id drop not null,
    alter target_user_id drop not null,
    drop constraint reports_reporter_id_fkey,
    drop constraint reports_target_user_id_fkey,
    drop constraint reports_listing_id_fkey,
    add foreign key (reporter_id) references users on delete set null,
    add foreign key (target_user_id) references users on delete set null,
    add foreign key (listing_id) references listings on delete set null,
    add reporter_key text,
    add former_sign_in text,
    add former_whatsapp text;
-- SQL cannot reach the signing key. A member's next report replaces these with their keyed hash.
update reports set reporter_key = md5(reporter_id::text);
alter table reports alter reporter_key set not null;
drop index reports_once_a_day;
create index reports_by_reporter on reports (reporter_id);
create index reports_by_former_sign_in on reports (former_sign_in) where target_user_id is null;
create index reports_by_former_whatsapp on reports (former_whatsapp) where target_user_id is null;

-- Their reporters deleted their accounts, which left no case for a moderator to dismiss.
update listings set status = status_before_hiding, status_before_hiding = null, hidden_reason = null
where hidden_reason = 'reports' and not exists (select from reports where listing_id = listings.id and status = 'open');

create table takedowns (
    listing_id uuid primary key references listings on delete cascade,
    owner_id uuid not null references users on delete cascade,
    reason text not null check (reason in ('reports', 'moderator'))
);
create index takedowns_by_owner on takedowns (owner_id);
insert into takedowns select id, owner_id, hidden_reason from listings where status = 'hidden';

alter table barred_identities
    drop constraint barred_identities_pkey,
    add kind text not null default 'sign_in' check (kind in ('sign_in', 'whatsapp')),
    add user_id uuid references users on delete set null,
    add held_since timestamptz(3) not null default now(),
    add lifted boolean not null default false,
    add unique (subject, kind, user_id);
create index barred_identities_by_user on barred_identities (user_id);

create table daily_quotas (
    day date not null,
    subject text not null,
    item text not null,
    primary key (day, subject, item)
);

create table sent_notices (
    user_id uuid not null references users on delete cascade,
    dedupe_key text not null,
    type text not null,
    listing_id uuid not null references listings on delete cascade,
    primary key (user_id, dedupe_key)
);
create index sent_notices_by_listing on sent_notices (listing_id);
insert into sent_notices
select user_id, dedupe_key, type, listing_id from notifications where dedupe_key is not null and type <> 'price_drop';

alter table notifications
    drop dedupe_key,
    add group_key text,
    add count integer not null default 1 check (count > 0);
create unique index notifications_by_group on notifications (user_id, actor_id, group_key) where group_key is not null;
`;
