import { isDeepStrictEqual } from 'node:util';
import { hideOwnPhones, hidePhones } from '@mercado-textil/domain';
import type { UserRow } from './accounts.tables';

export const PHONE_COLUMNS = ['authId', 'whatsapp', 'callPhone'] as const;
export type MemberPhones = Pick<UserRow, (typeof PHONE_COLUMNS)[number]>;

export const phonesOf = (member: MemberPhones) =>
    PHONE_COLUMNS.flatMap((column) => /^\+52\d{10}$/.exec(member[column] ?? '') ?? []);

/** The fields as others may see them: in the texts that `names` picks, any phone is masked, and the member's own too. */
export function withoutPhones<Fields extends object>(
    member: MemberPhones,
    fields: Fields,
    names: readonly (keyof Fields)[],
    hideAnyPhone = hidePhones,
): Fields {
    const masked = names.flatMap((name) => {
        const text = fields[name];
        return typeof text === 'string' ? [[name, hideOwnPhones(hideAnyPhone(text), phonesOf(member))] as const] : [];
    });
    return { ...fields, ...Object.fromEntries(masked) };
}

/** A row as its owner sees it. Its own columns are masked, so code that does not call this cannot leak a number. */
export const asWritten = <Row extends { written: object }>(row: Row): Row => ({ ...row, ...row.written });

/** The value of a `written` column: the originals of those fields that masking changed. */
export function originalsOf<Name extends string>(
    names: readonly Name[],
    written: Partial<Record<Name, unknown>>,
    shown: Partial<Record<Name, unknown>>,
): string {
    const changed = names.filter((name) => !isDeepStrictEqual(written[name], shown[name]));
    return JSON.stringify(Object.fromEntries(changed.map((name) => [name, written[name]])));
}
