import type { Generated } from 'kysely';

/** It stays when the digest is turned off, so that turning it on again cannot bring a second one that day. */
interface DigestTable {
    userId: string;
    enabled: boolean;
    /** Goes in each message, and can do nothing but turn the digest off. */
    stopToken: string;
    /** Notifications up to this instant are not told again. */
    coveredUntil: Generated<Date>;
    /** The last day on which sending was tried. */
    triedOn: string | null;
}

export interface DigestTables {
    digests: DigestTable;
    /** Accounts that have entered a code mailed to their address. */
    provedAddresses: { userId: string };
}
