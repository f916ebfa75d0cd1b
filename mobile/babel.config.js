module.exports = (api) => ({
    presets: ['babel-preset-expo'],
    // Jest loads lazy screens with `require`.
    plugins: api.env('test') ? ['./testing/requireLazily.js'] : [],
});
