import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'tests/**', 'mobile/testing/**'];

/** Keeps a layer from importing what belongs to another. */
function layer(files, group, message, ignores = []) {
    return {
        files,
        ignores: [...TESTS, ...ignores],
        rules: {
            '@typescript-eslint/no-restricted-imports': [
                'error',
                {
                    patterns: [
                        { group, message },
                        { regex: '^date-fns(/locale)?$', message: 'Import one function, as date-fns/format.' },
                    ],
                },
            ],
        },
    };
}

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
    layer(['mobile/src/**'], ['axios', '../**/src/**'], 'Reach the server through services/.', [
        'mobile/src/services/**',
    ]),
    layer(
        ['mobile/src/services/**', 'mobile/src/stores/**'],
        ['**/screens/**', '**/components/**', '**/hooks/**'],
        'Services and stores know nothing of screens.',
    ),
    {
        files: [...TESTS, '**/*.js'],
        languageOptions: { globals: { ...globals.jest, ...globals.browser } },
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
);
