module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/assets', '<rootDir>/dev', '<rootDir>/scripts'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.js'],
    // The package declares only an "import" export condition, which Jest does not use.
    moduleNameMapper: {
        '^@solar-icons/react-native/(.+)$': '<rootDir>/node_modules/@solar-icons/react-native/dist/icons/$1.mjs'
    },
    transform: { '^.+\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
        'node_modules/(?!(@?react-native[^/]*|@react-navigation|@notifee|@solar-icons|gifted-charts-core|standard-navigation|uuid)/)'
    ],
    // The first render in a test file transforms React Native lazily, which is slow with an empty cache.
    testTimeout: 120_000
};
