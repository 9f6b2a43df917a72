const { availableParallelism } = require('node:os');
const path = require('node:path');

// Published as ES modules or as source, so they have to be compiled.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  '@shopify/flash-list',
  'gifted-charts-core',
  'uuid',
  'ensure-string',
  'entities',
  '@exodus/bytes',
];

const native = (name) => path.join(__dirname, 'tests/support/native', name);

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,tests}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/tests/support/transform.js', { platform }] },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  moduleNameMapper: {
    '\\.css$': native('empty.ts'),
    '^@/(.*)$': '<rootDir>/src/$1',
    '^axios$': require.resolve('axios'),
    '^\\./ExpoSQLite$': native('sqlite.ts'),
    '^expo-(camera|image-manipulator)$': native('camera.ts'),
    '^expo-file-system$': native('file-system.ts'),
    '^\\./ExpoSecureStore$': native('secure-store.ts'),
    '^expo-(document-picker|image-picker|print|sharing)$': native('system-sheets.ts'),
    '^@react-native-community/netinfo$': native('netinfo.ts'),
    '^react-native-webview$': native('web-view.tsx'),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 300_000,
  // Jest would leave one of two cores idle.
  maxWorkers: Math.max(2, Math.min(4, availableParallelism())),
  workerIdleMemoryLimit: '1GB',
};
