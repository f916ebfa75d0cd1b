const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const SCHEMES = ['whatsapp', 'tel'];

const viewIntent = (scheme) => ({
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
});

/** Both systems answer `canOpenURL` only for schemes that the app declares. */
module.exports = (config) => {
    const withIos = withInfoPlist(config, (mod) => {
        const declared = mod.modResults.LSApplicationQueriesSchemes ?? [];
        mod.modResults.LSApplicationQueriesSchemes = [...new Set([...declared, ...SCHEMES])];
        return mod;
    });
    return withAndroidManifest(withIos, (mod) => {
        const { manifest } = mod.modResults;
        const queries = ((manifest.queries ??= [])[0] ??= {});
        const others = (queries.intent ?? []).filter(({ data }) => !SCHEMES.includes(data?.[0].$['android:scheme']));
        queries.intent = [...others, ...SCHEMES.map(viewIntent)];
        return mod;
    });
};
