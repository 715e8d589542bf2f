const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist', '<rootDir>/functions/lib'],
};

/** Packages that ship ES modules only, which Jest must compile. */
const ES_MODULE_PACKAGES = 'marked|@scure';

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES}|expo/virtual)`],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/mock-native-modules.ts'],
    transform: {
      '/Root\\.tsx$': [
        'babel-jest',
        { plugins: [require.resolve('./test/phone/support/require-context-plugin')] },
      ],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES}|@?react-native|@?expo|@?firebase|@shopify|standard-navigation)`,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...nodeOptions, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.ts'] },
    { ...nodeOptions, displayName: 'backend', testMatch: ['<rootDir>/test/backend/**/*.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
