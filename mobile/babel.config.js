module.exports = (api) => ({
    presets: ['babel-preset-expo'],
    plugins: [
        api.env('test') && './testing/requireLazily.js',
        api.caller((caller) => caller?.platform === 'web') && './bundling/splitDomainImports.js',
    ].filter(Boolean),
});
