// A row's own columns hold what others see. `written` holds the owner's original of each field that masking changed.
export const writtenTexts = `
alter table listings add column written jsonb not null default '{}';

-- Until now, a number added to a profile was not looked for in the member's older listings.
insert into tasks (type, payload)
select 'phone_added', jsonb_build_object('ownerId', owner_id) from listings group by owner_id;
`;
