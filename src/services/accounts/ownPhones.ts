import { hideOwnPhones } from '@mercado-textil/domain';
import type { UserRow } from './accounts.tables';

export const PHONE_COLUMNS = ['authId', 'whatsapp', 'callPhone'] as const;
export type MemberPhones = Pick<UserRow, (typeof PHONE_COLUMNS)[number]>;

/** The fields, with the member's own numbers masked in the texts that `names` picks. */
export function withoutOwnPhones<Fields extends object>(
    member: MemberPhones,
    fields: Fields,
    names: readonly (keyof Fields)[],
): Fields {
    const phones = PHONE_COLUMNS.flatMap((column) => /^\+52\d{10}$/.exec(member[column] ?? '') ?? []);
    const masked = names.flatMap((name) => {
        const text = fields[name];
        return typeof text === 'string' ? [[name, hideOwnPhones(text, phones)] as const] : [];
    });
    return { ...fields, ...Object.fromEntries(masked) };
}
