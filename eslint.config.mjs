import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'tests/**', 'mobile/testing/**'];

const ONE_DATE_FUNCTION = { regex: '^date-fns(/locale)?$', message: 'Import one function, as date-fns/format.' };

/** Forbids imports in some files. Of two entries that cover a file, only the later one applies. */
const forbid = (files, patterns) => ({
    files,
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [...patterns, ONE_DATE_FUNCTION] }] },
});

/** Keeps a layer from importing what belongs to another. */
const layer = (files, group, message) => forbid(files, [{ group, message }]);

/** The folders of mobile/src. Each may import only from those after it. */
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'services', 'i18n', 'stores', 'utils', 'constants'];

const DOMAIN_BY_FILE = {
    regex: '^@mercado-textil/domain$',
    allowTypeImports: true,
    message:
        'Import values from their file, as @mercado-textil/domain/amounts. The index would bundle the whole domain.',
};

function appPatterns(folder) {
    const above = ['App', ...APP_LAYERS.slice(0, APP_LAYERS.indexOf(folder))];
    return [
        DOMAIN_BY_FILE,
        // Within services/, "../navigation" is services/navigation.
        {
            regex: `^(\\.\\./)+(?!navigation/(navigationRef|signInFlow|types|params/))(${above.join('|')})(/|$)`,
            message: `Imports run one way: ${APP_LAYERS.join(', ')}.`,
        },
        {
            group: ['../**/src/**', ...(folder === 'services' ? [] : ['axios'])],
            message: 'Reach the server through services/.',
        },
    ];
}

const KIT_PATTERNS = [
    ...appPatterns('components'),
    {
        regex: '/(navigation/|stores/session$|services/(session|credentials|client)$)',
        message: 'The kit knows nothing of sign-in or routes.',
    },
    {
        regex: `^(\\.\\./)+(${featureFolders().join('|')})/`,
        message: 'The kit imports no feature.',
    },
];

function featureFolders() {
    return readdirSync(new URL('mobile/src/components', import.meta.url)).filter((name) => name !== 'kit');
}

/** In a literal, or in a string or template that becomes a regular expression. */
const NO_LOOKBEHIND = ['Literal[raw=', 'TemplateElement[value.raw='].map((node) => ({
    selector: `${node}/\\(\\?<[=!]/]`,
    message: 'No lookbehind: Safari before 16.4 rejects the whole script, and Hermes misreads some.',
}));

const NO_NEWER_METHODS = {
    selector:
        'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|groupBy|withResolvers|fromAsync|isWellFormed|toWellFormed)$/]',
    message: 'Safari 15.4, the oldest browser that the app supports, lacks this method.',
};

const NO_BARE_IMPORT = {
    selector: 'ImportDeclaration[specifiers.length=0]',
    message: 'Export a function that starts it, and call that.',
};

export default defineConfig(
    globalIgnores(['**/dist', '**/.expo', '.cache', 'data', 'data-demo', 'mobile/android', 'mobile/ios']),
    js.configs.recommended,
    typescript.configs.strict,
    {
        languageOptions: { globals: globals.node },
        rules: {
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
        },
    },
    {
        files: ['mobile/**/*.{ts,tsx}'],
        plugins: { 'react-hooks': reactHooks },
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
    },
    layer(
        ['domain/src/**'],
        ['node:*', 'react', 'react-native', 'expo*', 'express', 'kysely', '**/mobile/**', '../**/src/**'],
        'The domain runs on both sides and depends on neither.',
    ),
    layer(['src/routes/**'], ['kysely', 'pg', '**/services/**'], 'Routes only join a contract to its controller.'),
    layer(['src/controllers/**'], ['kysely', 'pg', '**/routes/**'], 'SQL belongs in a service.'),
    layer(
        ['src/services/**'],
        ['express', '**/controllers/**', '**/routes/**', '**/middleware/**'],
        'Services know nothing of HTTP.',
    ),
    {
        files: ['domain/src/**', 'mobile/src/**', 'mobile/public/**'],
        ignores: [...TESTS, '**/*.d.ts'],
        rules: { 'no-restricted-syntax': ['error', ...NO_LOOKBEHIND, NO_NEWER_METHODS, NO_BARE_IMPORT] },
    },
    forbid(['mobile/src/*'], [DOMAIN_BY_FILE]),
    APP_LAYERS.map((folder) => forbid([`mobile/src/${folder}/**`], appPatterns(folder))),
    forbid(['mobile/src/components/kit/**'], KIT_PATTERNS),
    {
        files: [...TESTS, '**/*.js'],
        languageOptions: { globals: { ...globals.jest, ...globals.browser } },
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
);
