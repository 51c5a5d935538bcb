const os = require('node:os');

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
};

// These packages ship only ES modules, which jest cannot require untransformed.
const SERVER_ESM_PACKAGES = 'jose|@tus|srvx|archiver|zip-stream|compress-commons|crc32-stream|is-stream';
const APP_SOURCE_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|lucide-react-native|@shopify/flash-list';

function createAppProject(platform) {
  // `watchPlugins` is not a per-project option.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } };
  return {
    ...preset,
    displayName: platform,
    rootDir: 'apps/mobile',
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${APP_SOURCE_PACKAGES}))`],
    setupFilesAfterEnv: ['<rootDir>/test/set-up-native-preset.ts'],
  };
}

module.exports = {
  globalSetup: './apps/server/test/check-database.js',
  // The first app test of a run waits for Babel to transform React Native.
  testTimeout: 240_000,
  // More than four test servers can exceed PostgreSQL's default limit of 100 connections.
  maxWorkers: Math.min(os.availableParallelism(), 4),
  // jest reports a leak when a worker takes over 500 ms to exit, which freeing a larger heap can.
  workerIdleMemoryLimit: '600MB',
  projects: [
    { ...nodeProject, displayName: 'domain', rootDir: 'packages/domain' },
    {
      ...nodeProject,
      displayName: 'domain-santiago',
      rootDir: 'packages/domain',
      testEnvironment: '<rootDir>/test/time-zone-environment.js',
      // West of UTC, and its DST skips midnight.
      testEnvironmentOptions: { timeZone: 'America/Santiago' },
    },
    {
      ...nodeProject,
      displayName: 'server',
      rootDir: 'apps/server',
      transformIgnorePatterns: [`/node_modules/(?!(${SERVER_ESM_PACKAGES}))`],
    },
    {
      ...nodeProject,
      displayName: 'app-logic',
      rootDir: 'apps/mobile',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/src/adapters/', '/test/browser/', '/test/bundle/'],
    },
    createAppProject('ios'),
    createAppProject('android'),
    {
      ...nodeProject,
      displayName: 'browser',
      rootDir: 'apps/mobile',
      testMatch: ['<rootDir>/test/browser/*.test.ts'],
      globalSetup: '<rootDir>/test/browser/global-setup.js',
      globalTeardown: '<rootDir>/test/browser/global-teardown.js',
    },
    { ...nodeProject, displayName: 'bundle', rootDir: 'apps/mobile', testMatch: ['<rootDir>/test/bundle/*.test.ts'] },
  ],
};
