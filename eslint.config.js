const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_ROOT = 'packages/mobile';
const PRODUCTION_FILES = [`${APP_ROOT}/{app,src}/**`, `${APP_ROOT}/index.ts`];
const TEST_FILES = ['**/__tests__/**'];

// Each layer may import only from the layers after it.
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/state', 'src/services', 'src/domain'];

const layerZones = LAYERS.flatMap((layer, index) =>
    LAYERS.slice(0, index).map((upperLayer) => ({
        target: `${APP_ROOT}/${layer}`,
        from: `${APP_ROOT}/${upperLayer}`,
        except: ['./api.generated.ts'],
        message: `${layer} must not import from ${upperLayer}.`,
    }))
);

const productionZones = ['dev', 'test', 'e2e'].map((directory) => ({
    target: APP_ROOT,
    from: `${APP_ROOT}/${directory}`,
    message: `Production code must not import from ${directory}/.`,
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', '**/test-results', '**/expo-env.d.ts', '**/api.generated.ts', 'server']),
    expoConfig,
    {
        settings: { 'import/resolver': { typescript: { project: `${APP_ROOT}/tsconfig.json` } } },
        linterOptions: { reportUnusedDisableDirectives: 'error' },
        rules: {
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
                    pathGroups: [{ pattern: '{@,@dev,@test}/**', group: 'internal' }],
                    pathGroupsExcludedImportTypes: ['builtin'],
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
            // TypeScript checks namespace members, and this rule parses every imported package to do the same.
            'import/namespace': 'off',
            'no-nested-ternary': 'error',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {
        files: PRODUCTION_FILES,
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': ['error', { zones: [...layerZones, ...productionZones] }],
            'no-console': 'error',
            'no-restricted-globals': [
                'error',
                { name: 'crypto', message: HERMES_MESSAGE },
                { name: '__DEV__', message: 'Development behaviour belongs in the dev entry point.' },
            ],
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: HERMES_MESSAGE },
                ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: HERMES_MESSAGE })),
                ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
                    object: 'Intl',
                    property,
                    message: HERMES_MESSAGE,
                })),
            ],
            'no-restricted-syntax': [
                'error',
                { selector: "Property[key.name='notation'][value.value='compact']", message: HERMES_MESSAGE },
                {
                    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
                    message: 'Browser behaviour belongs in the dev entry point.',
                },
            ],
        },
    },
    {
        files: [`${APP_ROOT}/src/domain/**`],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^(react|expo|axios|@reduxjs)', message: 'Domain rules use no React, Redux or I/O.' }] },
            ],
        },
    },
]);
