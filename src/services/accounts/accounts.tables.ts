import type { AlertType, BusinessType, Language, StateCode, User, VerificationState } from '@mercado-textil/domain';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

interface UserTable {
    id: Generated<string>;
    authId: string;
    businessName: string | null;
    businessType: BusinessType | null;
    state: StateCode | null;
    municipality: string | null;
    about: Generated<string>;
    /** The member's originals of the texts above in which a phone number was masked. */
    written: JSONColumnType<{ businessName?: string; municipality?: string; about?: string }, string | undefined>;
    whatsapp: string | null;
    callPhone: string | null;
    logoKey: string | null;
    verified: Generated<VerificationState>;
    role: Generated<User['role']>;
    plan: Generated<User['plan']>;
    status: Generated<User['status']>;
    language: Generated<Language>;
    mutedAlerts: Generated<AlertType[]>;
    createdAt: Generated<Date>;
}
export type UserRow = Selectable<UserTable>;

interface PasswordTable {
    userId: string;
    hash: string;
}

interface SessionTable {
    id: Generated<string>;
    userId: string;
    /** The number of the newest refresh token handed out. */
    generation: Generated<number>;
    createdAt: Generated<Date>;
    refreshedAt: Generated<Date>;
}

// A `subject` is a keyed hash of a phone number, e-mail address or IP; see subjects.ts.

interface SignInCodeTable {
    subject: string;
    hash: string;
    wrongTries: Generated<number>;
    expiresAt: Date;
}

interface AllowanceTable {
    subject: string;
    scope: string;
    used: number;
    resetsAt: Date;
}

interface BarredIdentityTable {
    subject: string;
    kind: 'sign_in' | 'whatsapp';
    /** The suspended account, until it is deleted. */
    userId: string | null;
    /** When that account was opened. */
    heldSince: Date;
    lifted: Generated<boolean>;
}

export interface AccountTables {
    users: UserTable;
    passwords: PasswordTable;
    sessions: SessionTable;
    signInCodes: SignInCodeTable;
    allowances: AllowanceTable;
    dailyQuotas: { day: string; subject: string; item: string };
    barredIdentities: BarredIdentityTable;
}
