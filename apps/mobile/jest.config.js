const os = require('node:os');
const path = require('node:path');

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'd3-',
  'internmap',
  'uuid',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,plugins}/**/*.test.{js,ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.(css|mp4|wav|webp)$': '<rootDir>/src/testing/asset-stub.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^lucide-react-native/icons/(.*)$': path.join(
        __dirname,
        '../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ),
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Jest's default of one less than the core count would run everything serially on two cores.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
  // The first test of a file loads the app, which is slow with a cold transform cache.
  testTimeout: 400_000,
};
