import { ALERT_TYPES, type Language, type Received, type User, type api, profileInput } from '@mercado-textil/domain';
import { type Context, transact } from '../../context';
import { Failure } from '../../failure';
import { validOrFail } from '../../validation';
import { limitLargeChange } from '../listings/largeChanges';
import { countListingsWhere, isOwnAndMatches } from '../listings/ownListings.service';
import { remaskListings } from '../listings/remasking.service';
import { photoUrl } from '../media/photoFiles';
import { claimPhotos } from '../media/photos.service';
import { removeOwnerlessPhotos } from '../media/removal.service';
import { flagProfile } from '../trust/flags.service';
import { refuseBorrowedName } from '../trust/names.service';
import { inheritReports } from '../trust/reportHistory';
import { withdrawVerification } from '../trust/verification.service';
import type { UserRow } from './accounts.tables';
import { refuseBarredPhone } from './barred';
import { asWritten, originalsOf, phonesOf, withoutPhones } from './ownPhones';

type Changes = Received<typeof api.updateMe, 'body'>;

const TEXTS = ['businessName', 'municipality', 'about'] as const;

function presentUser(context: Context, user: UserRow): User {
    const { logoKey, mutedAlerts, createdAt, written, ...row } = asWritten(user);
    const alerts = Object.fromEntries(ALERT_TYPES.map((type) => [type, !mutedAlerts.includes(type)]));
    return {
        ...row,
        logoUrl: logoKey && photoUrl(context, logoKey, row.status === 'suspended'),
        alerts: alerts as User['alerts'],
        createdAt: createdAt.toISOString(),
    };
}

const userById = ({ db }: Context, userId: string) => db.selectFrom('users').selectAll().where('id', '=', userId);
/** The account can go between the guard and the query. */
const signedOut = () => new Failure('sign_in_required');

export async function getUser(context: Context, userId: string): Promise<User> {
    return presentUser(context, await userById(context, userId).executeTakeFirstOrThrow(signedOut));
}

async function logoKeyFor(context: Context, user: UserRow, logoUrl: Changes['logoUrl']) {
    if (logoUrl === undefined) return user.logoKey;
    return logoUrl ? (await claimPhotos(context, user.id, [logoUrl], 'logoUrl'))[0] : null;
}

export async function updateUser(
    context: Context,
    userId: string,
    changes: Changes,
    language: Language,
): Promise<User> {
    const { alerts, language: chosenLanguage, ...profile } = changes;
    const { logoUrl, ...columns } = profile;
    let documentReleased = false;
    const saved = await transact(context, async (trx) => {
        const user = await userById(trx, userId).forNoKeyUpdate().executeTakeFirstOrThrow(signedOut);
        // A profile is set up whole, so the first one must name every field.
        if (user.businessName === null && Object.keys(profile).length > 0) validOrFail(profileInput, profile, language);
        for (const field of ['whatsapp', 'callPhone'] as const) {
            const phone = profile[field];
            if (phone && phone !== user[field]) await refuseBarredPhone(trx, user, phone, field);
        }
        // A new number is also masked in the texts that were already there.
        const edited = { ...user, ...columns };
        const { businessName, municipality, about } = withoutPhones(edited, edited, TEXTS);
        if (columns.businessName && businessName !== user.businessName) {
            await refuseBorrowedName(trx, user, columns.businessName);
        }
        if (businessName !== user.businessName && user.verified !== 'none') {
            await withdrawVerification(trx, userId);
            documentReleased = true;
        }
        const updated = await trx.db
            .updateTable('users')
            .set({
                ...columns,
                businessName,
                municipality,
                about,
                written: originalsOf(TEXTS, { ...asWritten(user), ...columns }, { businessName, municipality, about }),
                language: chosenLanguage,
                logoKey: await logoKeyFor(trx, user, logoUrl),
                mutedAlerts: ALERT_TYPES.filter((type) => !(alerts?.[type] ?? !user.mutedAlerts.includes(type))),
            })
            .where('id', '=', userId)
            .returningAll()
            .executeTakeFirstOrThrow();
        const hasNewPhone = phonesOf(updated).some((phone) => !phonesOf(user).includes(phone));
        // A new name has all of the member's listings indexed again, and a new number has them all masked again.
        if (hasNewPhone || businessName !== user.businessName) {
            await limitLargeChange(trx, userId, await countListingsWhere(trx, isOwnAndMatches(userId, {})));
        }
        if (hasNewPhone) await remaskListings(trx, { ownerId: userId });
        if (updated.whatsapp !== user.whatsapp) await inheritReports(trx, updated);
        await flagProfile(trx, updated);
        return presentUser(trx, updated);
    });
    if (documentReleased) await removeOwnerlessPhotos(context);
    return saved;
}
