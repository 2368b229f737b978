const ES_MODULE_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@gorhom',
    '@shopify/flash-list',
    '@reduxjs/toolkit',
    'react-redux',
    'immer',
    'uuid',
];

function createProject(platform, testDirectories) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testEnvironment: '<rootDir>/test/environment.js',
        testMatch: [`<rootDir>/${testDirectories}/**/__tests__/**/*.test.{ts,tsx}`],
        setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
        modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
        transformIgnorePatterns: [
            `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
            '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
        ],
        moduleNameMapper: {
            '^@/(.*)$': '<rootDir>/src/$1',
            '^@dev/(.*)$': '<rootDir>/dev/$1',
            '^@test/(.*)$': '<rootDir>/test/$1',
        },
    };
}

module.exports = {
    // Rules and state have no platform-specific code, so their tests run once.
    projects: [createProject('ios', '{src,dev}'), createProject('android', 'src/{components,hooks,services}')],
    maxWorkers: '100%',
    // The first screen test of a worker also transforms React Native.
    testTimeout: 400_000,
    // A worker's heap grows with each test file, so a large worker is restarted.
    workerIdleMemoryLimit: '1500MB',
};
