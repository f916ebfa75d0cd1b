module.exports = (api) => ({
    presets: ['babel-preset-expo'],
    plugins: api.env('test')
        ? ['./testing/requireLazily.js']
        : [
              ['./bundling/inlineEndpoints.js', { endpoints: require('./bundling/domainPart').endpoints }],
              './bundling/splitDomainImports.js',
          ],
});
