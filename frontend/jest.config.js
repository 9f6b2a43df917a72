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
  'uuid',
  'ensure-string',
  'entities',
  'unpdf',
  '@exodus/bytes',
];

const native = (name) => path.join(__dirname, 'tests/support/native', name);

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testEnvironment: '<rootDir>/tests/support/environment.ts',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transform: {
    '\\.[cm]?[jt]sx?$': ['<rootDir>/tests/support/transform.js', { platform }],
    '\\.css$': ['<rootDir>/tests/support/transform-styles.js', { platform }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^unpdf/pdfjs$': path.join(require.resolve('unpdf'), '../pdfjs.mjs'),
    '^axios$': require.resolve('axios'),
    '^\\./ExpoSQLite$': native('sqlite.ts'),
    '^expo-(camera|image-manipulator)$': native('camera.ts'),
    '^expo-file-system$': native('file-system.ts'),
    '^\\./ExpoSecureStore$': native('secure-store.ts'),
    '^expo-(document|image)-picker$': native('pickers.ts'),
    '^expo-sharing$': native('share-sheet.ts'),
    '^expo-print$': native('print.ts'),
    '^expo-image$': native('image.tsx'),
    '^expo-notifications$': native('notifications.ts'),
    '^@react-native-community/datetimepicker$': native('date-picker.tsx'),
    '^@react-native-community/netinfo$': native('netinfo.ts'),
    '^react-native-webview$': native('web-view.tsx'),
  },
});

module.exports = {
  projects: [
    project('ios', ['<rootDir>/{src,tests}/**/*.test.{ts,tsx}']),
    // The other tests run the same code on both.
    project('android', [
      '<rootDir>/tests/screens.test.tsx',
      '<rootDir>/tests/platforms/*.test.tsx',
    ]),
  ],
  testTimeout: 300_000,
  // With a cold cache, each worker compiles the whole app for itself.
  maxWorkers: 2,
  workerIdleMemoryLimit: '1.5GB',
};
