export type TrustParams = {
    Verification: undefined;
    Blocked: undefined;
    Counterparts: undefined;
    Moderation: undefined;
    Insights: undefined;
};
