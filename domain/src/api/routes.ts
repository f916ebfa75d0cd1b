/**
 * Who may call a route.
 * - `anyone`: guests too; a token, if sent, must be good.
 * - `account`: any signed-in account, even one that is suspended or has no profile yet.
 * - `member`: signed in and not suspended.
 * - `trader`: a member with a profile.
 * - `moderator`: a member with that role.
 */
export type Access = 'anyone' | 'account' | 'member' | 'trader' | 'moderator';

export interface RouteAddress {
    method: 'get' | 'post' | 'put' | 'patch' | 'delete';
    /** Every `:parameter` is an id. */
    path: string;
    access: Access;
    /** The reply is not JSON but a file of this media type. */
    download?: string;
}

/**
 * Where each JSON route is and who may call it. Its schemas stand under the same name in the file named above it.
 * This file imports nothing, so the app can send requests without loading any schema.
 */
export const ROUTES = {
    // common.api.ts
    live: { method: 'get', path: '/health/live', access: 'anyone' },
    ready: { method: 'get', path: '/health/ready', access: 'anyone' },
    serverInfo: { method: 'get', path: '/info', access: 'anyone' },
    uploadPhoto: { method: 'post', path: '/media', access: 'member' },

    // auth.api.ts
    requestSmsCode: { method: 'post', path: '/auth/sms/request', access: 'anyone' },
    verifySmsCode: { method: 'post', path: '/auth/sms/verify', access: 'anyone' },
    login: { method: 'post', path: '/auth/login', access: 'anyone' },
    requestPasswordReset: { method: 'post', path: '/auth/password/request', access: 'anyone' },
    resetPassword: { method: 'post', path: '/auth/password/reset', access: 'anyone' },
    refresh: { method: 'post', path: '/auth/refresh', access: 'anyone' },
    logout: { method: 'post', path: '/auth/logout', access: 'anyone' },

    // profile.api.ts
    me: { method: 'get', path: '/me', access: 'account' },
    updateMe: { method: 'patch', path: '/me', access: 'member' },
    deleteMe: { method: 'delete', path: '/me', access: 'account' },
    municipalities: { method: 'get', path: '/municipalities', access: 'anyone' },

    // listings.api.ts
    getListing: { method: 'get', path: '/listings/:id', access: 'anyone' },
    createListing: { method: 'post', path: '/listings', access: 'trader' },
    updateListing: { method: 'patch', path: '/listings/:id', access: 'trader' },
    deleteListing: { method: 'delete', path: '/listings/:id', access: 'trader' },
    myListings: { method: 'get', path: '/me/listings', access: 'member' },
    myListingCounts: { method: 'get', path: '/me/listings/counts', access: 'member' },
    getPoster: { method: 'get', path: '/posters/:id', access: 'anyone' },

    // imports.api.ts
    createImport: { method: 'post', path: '/imports', access: 'trader' },
    myImports: { method: 'get', path: '/imports', access: 'member' },
    getImport: { method: 'get', path: '/imports/:id', access: 'member' },
    importRows: { method: 'get', path: '/imports/:id/rows', access: 'member' },
    correctImport: { method: 'patch', path: '/imports/:id', access: 'trader' },
    publishImport: { method: 'post', path: '/imports/:id/publish', access: 'trader' },
    deleteImport: { method: 'delete', path: '/imports/:id', access: 'member' },
    exportListings: {
        method: 'get',
        path: '/me/listings/export',
        access: 'member',
        download: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    },
    changeListings: { method: 'patch', path: '/me/listings', access: 'trader' },

    // search.api.ts
    browse: { method: 'get', path: '/listings', access: 'anyone' },
    searchCounts: { method: 'get', path: '/search/counts', access: 'anyone' },
    suggestions: { method: 'get', path: '/search/suggestions', access: 'anyone' },
    categories: { method: 'get', path: '/categories', access: 'anyone' },
    similarListings: { method: 'get', path: '/listings/:id/similar', access: 'anyone' },
    listingMatches: { method: 'get', path: '/listings/:id/matches', access: 'anyone' },
    listingPriceRange: { method: 'get', path: '/listings/:id/price-range', access: 'anyone' },
    priceRange: { method: 'get', path: '/price-range', access: 'anyone' },

    // savedSearches.api.ts
    savedSearches: { method: 'get', path: '/saved-searches', access: 'member' },
    saveSearch: { method: 'post', path: '/saved-searches', access: 'member' },
    deleteSavedSearch: { method: 'delete', path: '/saved-searches/:id', access: 'member' },

    // interest.api.ts
    recordEvent: { method: 'post', path: '/events', access: 'anyone' },
    myMarks: { method: 'get', path: '/me/marks', access: 'member' },
    myContacted: { method: 'get', path: '/me/contacted', access: 'member' },
    listFavorites: { method: 'get', path: '/favorites', access: 'member' },
    saveFavorite: { method: 'put', path: '/favorites/:listingId', access: 'member' },
    removeFavorite: { method: 'delete', path: '/favorites/:listingId', access: 'member' },
    listNotifications: { method: 'get', path: '/notifications', access: 'account' },
    markNotificationsRead: { method: 'post', path: '/notifications/read', access: 'account' },

    // leads.api.ts
    listingLeads: { method: 'get', path: '/listings/:id/leads', access: 'member' },
    myLeads: { method: 'get', path: '/me/leads', access: 'member' },
    replyToLead: { method: 'post', path: '/listings/:id/leads/:userId/reply', access: 'trader' },
    forbidReply: { method: 'delete', path: '/me/contacted/:listingId/reply', access: 'account' },

    // sales.api.ts
    recordSale: { method: 'post', path: '/listings/:id/sales', access: 'trader' },
    listSales: { method: 'get', path: '/listings/:id/sales', access: 'member' },
    deleteSale: { method: 'delete', path: '/sales/:id', access: 'trader' },

    // idempotency.api.ts
    settleWrite: { method: 'post', path: '/idempotency-keys/settle', access: 'account' },

    // statistics.api.ts
    statistics: { method: 'get', path: '/stats', access: 'member' },
    listingStatistics: { method: 'get', path: '/listings/:id/stats', access: 'member' },
    lastSummary: { method: 'get', path: '/ai-summary', access: 'member' },
    summaryStatus: { method: 'get', path: '/ai-summary/status', access: 'member' },
    generateSummary: { method: 'post', path: '/ai-summary', access: 'member' },

    // digest.api.ts
    myDigest: { method: 'get', path: '/me/digest', access: 'member' },
    setDigest: { method: 'put', path: '/me/digest', access: 'member' },
    requestDigestCode: { method: 'post', path: '/me/digest/code', access: 'member' },

    // trust.api.ts
    report: { method: 'post', path: '/reports', access: 'trader' },
    counterparts: { method: 'get', path: '/me/counterparts', access: 'member' },
    blocks: { method: 'get', path: '/blocks', access: 'member' },
    block: { method: 'post', path: '/blocks', access: 'member' },
    unblock: { method: 'delete', path: '/blocks/:userId', access: 'member' },
    myVerification: { method: 'get', path: '/verification', access: 'member' },
    requestVerification: { method: 'post', path: '/verification', access: 'trader' },
    verificationDocument: { method: 'get', path: '/verification/:id/document', access: 'member' },
    pendingVerifications: { method: 'get', path: '/moderation/verifications', access: 'moderator' },
    reportCases: { method: 'get', path: '/moderation/reports', access: 'moderator' },
    flagCases: { method: 'get', path: '/moderation/flags', access: 'moderator' },
    hiddenListings: { method: 'get', path: '/moderation/hidden', access: 'moderator' },
    suspendedMembers: { method: 'get', path: '/moderation/suspended', access: 'moderator' },
    reviewVerification: { method: 'patch', path: '/moderation/verifications/:id', access: 'moderator' },
    dismissReports: { method: 'post', path: '/moderation/reports/:id/dismiss', access: 'moderator' },
    clearFlags: { method: 'post', path: '/moderation/flags/:id/clear', access: 'moderator' },
    hideListing: { method: 'put', path: '/moderation/hidden/:listingId', access: 'moderator' },
    restoreListing: { method: 'delete', path: '/moderation/hidden/:listingId', access: 'moderator' },
    liftBar: { method: 'post', path: '/moderation/bars/lift', access: 'moderator' },
    suspendMember: { method: 'put', path: '/moderation/suspended/:userId', access: 'moderator' },
    reinstateMember: { method: 'delete', path: '/moderation/suspended/:userId', access: 'moderator' },

    marketWeeks: { method: 'get', path: '/moderation/weeks', access: 'moderator' },
    missedSearches: { method: 'get', path: '/moderation/missed-searches', access: 'moderator' },
    synonyms: { method: 'get', path: '/moderation/synonyms', access: 'moderator' },
    addSynonym: { method: 'post', path: '/moderation/synonyms', access: 'moderator' },
    removeSynonym: { method: 'delete', path: '/moderation/synonyms/:id', access: 'moderator' },
} as const satisfies Record<string, RouteAddress>;

export type RouteName = keyof typeof ROUTES;

/** A route's path with its parameters filled in. */
export const pathOf = ({ path }: RouteAddress, params: Record<string, string> = {}) =>
    path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
