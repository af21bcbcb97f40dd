const reactNativeConfig = require('@react-native/eslint-config/flat');
const jsdoc = require('eslint-plugin-jsdoc');

const TEST_FILES = ['**/__tests__/**', '**/*.{test,bench}.js'];

const NATIVE_PACKAGES = [
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    'react-native-background-fetch',
    'react-native-config',
    'react-native-device-info',
    'react-native-keychain',
    'react-native-webview'
];

const MISSING_INTL_CLASSES = ['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'];
const MISSING_METHODS = ['groupBy', 'toSorted', 'withResolvers'];

const forbidImports = (prefixes, message) => ({ regex: `^(${prefixes.join('|')})(/|$)`, message });

const SOURCE_RESTRICTIONS = [
    forbidImports(['dev', 'react-dom', 'react-native-web'], 'The app must not depend on development tooling.'),
    forbidImports(['\\.\\./\\.\\.'], 'Import from the source root, as in "ui/components/Button".')
];

const ADAPTER_RESTRICTION = forbidImports(['services', ...NATIVE_PACKAGES], 'Read native adapters with useServices().');

/** Maps each directory to the import prefixes of the layers above it. */
const UPPER_LAYERS = {
    src: [],
    'src/ui/widgets': ['ui/screens'],
    'src/ui/components': ['ui/screens', 'ui/widgets'],
    'src/ui/primitives': ['ui/screens', 'ui/widgets', 'ui/components'],
    'src/api': ['ui'],
    'src/stores': ['ui'],
    'src/domain': ['ui', 'app', 'api', 'stores', 'react', 'react-native']
};

const layerConfigs = Object.entries(UPPER_LAYERS).map(([directory, upperLayers]) => {
    const layerRestrictions = upperLayers.map((layer) =>
        forbidImports([layer], `${directory} must not import ${layer}.`)
    );
    const patterns = [...SOURCE_RESTRICTIONS, ADAPTER_RESTRICTION, ...layerRestrictions];
    return {
        files: [`${directory}/**/*.js`],
        ignores: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns }] }
    };
});

const asGlobals = (names) => Object.fromEntries(names.map((name) => [name, 'readonly']));

module.exports = [
    { ignores: ['android/', 'build/', 'coverage/', 'ios/', 'server/', 'src/api/schema.d.ts'] },
    ...reactNativeConfig,
    {
        plugins: { jsdoc },
        rules: {
            'no-var': 'error',
            'prefer-const': 'error',
            'react/react-in-jsx-scope': 'off',
            'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
            'jsdoc/require-jsdoc': [
                'error',
                {
                    publicOnly: true,
                    enableFixer: false,
                    require: { FunctionDeclaration: true, ArrowFunctionExpression: true, ClassDeclaration: true }
                }
            ]
        }
    },
    ...layerConfigs,
    {
        files: ['src/services/**/*.js'],
        ignores: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns: SOURCE_RESTRICTIONS }] }
    },
    {
        // Node and Chromium have these APIs and Hermes does not.
        files: ['index.js', 'src/**/*.js', 'assets/**/*.js'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', 'crypto', 'Buffer'],
            'no-restricted-properties': [
                'error',
                ...MISSING_INTL_CLASSES.map((property) => ({ object: 'Intl', property })),
                ...MISSING_METHODS.map((property) => ({ property }))
            ]
        }
    },
    {
        files: [...TEST_FILES, 'dev/**/*.js'],
        languageOptions: {
            globals: asGlobals([
                'afterAll',
                'afterEach',
                'beforeAll',
                'beforeEach',
                'describe',
                'expect',
                'it',
                'jest',
                'test'
            ])
        }
    },
    {
        files: [...TEST_FILES, 'dev/**/*.js', 'e2e/**/*.js', 'scripts/**/*.js'],
        languageOptions: { globals: asGlobals(['Buffer', 'performance', 'structuredClone']) }
    },
    {
        // Playwright names its fixture callback "use", and requires a destructuring pattern even when it is empty.
        files: ['e2e/**/*.js'],
        rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' }
    }
];
