import { sql } from 'kysely';
import { migrate } from '../../src/config/database';
import { readSettings } from '../../src/config/settings';
import { closeContext, openContext } from '../../src/context';
import { refuseBarredSignIn } from '../../src/services/accounts/barred';
import { subjectOf } from '../../src/services/accounts/subjects';
import { emptyStore } from '../support/database';

it('keeps the reports, bars and notices of release 1.1.0, and restores what was hidden with no case', async () => {
    const store = await emptyStore();
    const context = await openContext(readSettings({ LOG_LEVEL: 'error', ...store.variables }), '010_search_steps');
    const rows = async (query) => (await sql.raw(query).execute(context.db)).rows;
    try {
        await rows(`insert into users (auth_id) values ('seller'), ('buyer')`);
        await rows(`
            insert into listings (owner_id, kind, category, subcategory, title, folded_title, description, photos, unit,
                condition, state, municipality, attributes, status, status_before_hiding, hidden_reason)
            select id, 'offer', 'fabrics', 'mezclilla', title, title, '', '{}', 'meter', 'new', 'PUE', 'Puebla', '{}',
                'hidden', 'paused', 'reports'
            from users, unnest(array['con caso', 'sin caso']) title where auth_id = 'seller'`);
        const reported = `from users, listings where auth_id = 'buyer' and title = 'con caso'`;
        await rows(`
            insert into reports (reporter_id, target_user_id, listing_id, reason, note, day)
            select users.id, owner_id, listings.id, 'spam', 'Repetido', current_date ${reported}`);
        await rows(`
            insert into notifications (user_id, type, listing_id, dedupe_key)
            select users.id, 'match', listings.id, 'match:' || listings.id ${reported}`);
        await rows(`insert into barred_identities values ('${subjectOf(context, 'ana+1@example.com')}')`);

        await migrate(context.db);

        expect(await rows('select title, status from listings order by title')).toEqual([
            { title: 'con caso', status: 'hidden' },
            { title: 'sin caso', status: 'paused' },
        ]);
        expect(await rows('select note, status from reports')).toEqual([{ note: 'Repetido', status: 'open' }]);
        expect(await rows('select reason from takedowns')).toEqual([{ reason: 'reports' }]);
        expect(await rows('select type, count from notifications join sent_notices using (type)')).toEqual([
            { type: 'match', count: 1 },
        ]);
        await expect(refuseBarredSignIn(context, 'ana+1@example.com', 'email')).rejects.toMatchObject({ status: 403 });
    } finally {
        await closeContext(context);
        await store.remove();
    }
});
