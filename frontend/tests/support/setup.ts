import { configure } from '@testing-library/react-native';

import { takeStyleFaults } from './styles';

// A step ends as soon as it can, so only a failing test ever waits this long.
configure({ asyncUtilTimeout: 60_000 });

// React takes a stack trace for each element that it makes, and Jest asks for a hundred frames.
Error.stackTraceLimit = 10;

afterEach(() => expect(takeStyleFaults()).toEqual([]));

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    get expoConfig() {
      const { server, extra } = jest.requireActual('./device').device;
      return { scheme: 'bookkeeping', extra: { apiUrl: server, ...extra } };
    },
  },
}));

// jest-expo would play Expo Go, and the tests are of the built app.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

// Nothing is laid out here, so lists are told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});

// The icon font loads in the background, which would update every icon outside a test's steps.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// Gestures and the keyboard run on Reanimated's native thread.
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// expo-sqlite looks for a dev server to show its databases in.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: jest.requireActual('./native/share-sheet'),
}));

// This library trusts the built-in decoder wherever it finds Node's Buffer, which a phone lacks.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = nodeBuffer;
  return library;
});
