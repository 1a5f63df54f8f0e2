// The app's users are in India, and tests of local midnight must not depend on the machine.
process.env.TZ = 'Asia/Kolkata';

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(contracts|dev|test)/(.*)$': '<rootDir>/$1/$2',
  },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

// Large CommonJS packages. Every other package is transformed, since many ship only ES modules.
const precompiledPackages = [
  '@babel',
  '@cantoo',
  '@shopify/react-native-skia/lib/commonjs',
  '@tanstack',
  '@testing-library',
  'better-sqlite3',
  'canvaskit-wasm',
  'date-fns',
  'drizzle-orm',
  'esbuild',
  'fast-check',
  'i18next',
  'playwright-core',
  'react',
  'react-test-renderer',
  'typescript',
  'zod',
].join('|');

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/skia.ts', '<rootDir>/test/setup/app.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(${precompiledPackages})/`],
    },
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/skia.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
      transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(${precompiledPackages})/`],
    },
  ],
};
