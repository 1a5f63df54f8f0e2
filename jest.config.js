// The app's users are in India, and tests of local midnight must not depend on the machine.
process.env.TZ = 'Asia/Kolkata';

// Large CommonJS packages. Every other package is transformed, since many ship only ES modules.
const precompiledPackages = [
  '@babel',
  '@cantoo',
  '@google-cloud',
  '@grpc',
  '@shopify/react-native-skia/lib/commonjs',
  '@tanstack',
  '@testing-library',
  'better-sqlite3',
  'canvaskit-wasm',
  'date-fns',
  'drizzle-orm',
  'esbuild',
  'fast-check',
  'firebase-admin',
  'google-gax',
  'i18next',
  'playwright-core',
  'react',
  'react-test-renderer',
  'typescript',
  'zod',
].join('|');

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@functions/(.*)$': '<rootDir>/functions/src/$1',
    '^@(contracts|dev|test)/(.*)$': '<rootDir>/$1/$2',
  },
  // Reading a global is slow in Jest's sandbox; these become local variables of each module.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: { '\\.m?[jt]sx?$': '<rootDir>/test/setup/transformer.js' },
  transformIgnorePatterns: [`/node_modules/(${precompiledPackages})/`],
};

// Projects with the same id share their transform cache.
const appConfig = {
  id: 'sihadda-app',
  ...sharedConfig,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup/skia.ts', '<rootDir>/test/setup/app.ts'],
};

const nodeConfig = {
  id: 'sihadda-node',
  ...sharedConfig,
  setupFilesAfterEnv: ['<rootDir>/test/setup/skia.ts'],
};

// Jest runs these hooks only when a test of their project is selected.
const emulatorHooks = {
  globalSetup: '<rootDir>/test/backend/globalSetup.js',
  globalTeardown: '<rootDir>/test/backend/globalTeardown.js',
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...appConfig,
      displayName: 'app',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.'],
    },
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.', '<rootDir>/src/adapters/'],
    },
    {
      ...appConfig,
      ...emulatorHooks,
      displayName: 'app+emulators',
      testMatch: ['<rootDir>/**/*.emulator.test.tsx'],
    },
    {
      ...nodeConfig,
      ...emulatorHooks,
      displayName: 'node+emulators',
      testMatch: ['<rootDir>/**/*.emulator.test.ts'],
    },
  ],
};
