const { withEntitlementsPlist } = require('expo/config-plugins');

/** Our alerts are local, so the app needs no push entitlement. */
module.exports = (config) =>
    withEntitlementsPlist(config, (mod) => {
        delete mod.modResults['aps-environment'];
        return mod;
    });
