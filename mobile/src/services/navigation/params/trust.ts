export type TrustParams = {
    Verification: undefined;
    Blocked: undefined;
    Moderation: undefined;
};
