import type { AlertType, BusinessType, Language, StateCode, User, VerificationState } from '@mercado-textil/domain';
import type { Generated, Selectable } from 'kysely';

interface UserTable {
    id: Generated<string>;
    authId: string;
    businessName: string | null;
    businessType: BusinessType | null;
    state: StateCode | null;
    municipality: string | null;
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

interface SessionTable {
    id: Generated<string>;
    userId: string;
    createdAt: Generated<Date>;
}

export interface AccountTables {
    users: UserTable;
    sessions: SessionTable;
}
