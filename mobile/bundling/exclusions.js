/**
 * Modules that a library imports and the app never calls. Metro would bundle them all the same, so metro.config.js
 * resolves each of these `requests`, when made under `importer`, to an empty module or to a `standIn`.
 * Each entry saves over 10 kB gzipped, as listed in docs/app-speed.md.
 */
exports.EXCLUSIONS = [
    { name: 'zod’s translated messages', importer: 'zod/v4/', requests: ['../locales/index.js'] },
    {
        name: 'zod’s compiler and schema converters',
        importer: 'zod/v4/',
        requests: [
            './compile.js',
            './serialize.js',
            '../core/serialize.js',
            './deserialize.js',
            './from-json-schema.js',
        ],
    },
    {
        name: 'Animated’s lists',
        importer: 'react-native-web/dist/vendor/react-native/Animated/',
        requests: ['./components/AnimatedFlatList', './components/AnimatedSectionList'],
    },
    {
        name: 'the components that FlashList does not use',
        importer: '@shopify/flash-list/dist/',
        // In a web build, Babel has turned its `require('react-native')` into this.
        requests: ['react-native-web/dist/index'],
        standIn: require.resolve('./flashListImports'),
    },
    {
        name: 'Sentry’s session replay for browsers',
        importer: '@sentry/browser/build/npm/',
        requests: ['@sentry-internal/replay', '@sentry-internal/replay-canvas'],
    },
];
