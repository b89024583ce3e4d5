const { setupFiles, transform } = require('@react-native/jest-preset');

// These packages ship untranspiled source or ES modules only.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?firebase/',
  'image-meta',
  'linebreak',
  'lucide-react-native',
  'p-limit',
  'standard-navigation',
  'unicode-trie',
  'yocto-queue',
];

const common = {
  transform: { ...transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/.local', '<rootDir>/dist'],
};

module.exports = {
  verbose: true,
  testTimeout: 60_000,
  // Only what runs under Jest is counted: screens run in Chromium, and callables in the emulator.
  collectCoverageFrom: [
    'domain/**/*.ts',
    'frontend/src/**/*Transform.ts',
    'frontend/src/{native,shared/transforms,shared/components/prose}/**/*.{ts,tsx}',
    '!**/__tests__/**',
    '!**/*.d.ts',
  ],
  coverageReporters: ['text-summary'],
  coverageThreshold: { global: { statements: 89, branches: 83, functions: 85, lines: 89 } },
  projects: [
    {
      ...common,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,functions,scripts}/**/__tests__/*.test.ts'],
    },
    {
      ...common,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      setupFiles: [...setupFiles, 'react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.ts'],
      testMatch: ['<rootDir>/{frontend,dev}/**/__tests__/*.test.{ts,tsx}'],
    },
    {
      ...common,
      displayName: 'server',
      transformIgnorePatterns: ['node_modules/(?!image-meta|p-limit|yocto-queue)'],
      testMatch: ['<rootDir>/test/{rules,functions,contracts}/*.test.ts'],
    },
  ],
};
