// Importing this gives a test file a real backend, and each of its tests a new phone.
import { act, cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import { resolve } from 'node:path';
import { Dimensions } from 'react-native';

import { createOwner, TEST_NOW } from '@bookkeeping/backend/owner';
import { startRelay } from '@bookkeeping/backend/relay';

import { device, eraseDevice } from './device';
import { networkState } from './native/netinfo';
import { fill, press } from './screen';
import { stopTimers } from './timers';

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

export const routes = requireContext(resolve('app'));

const REAL_TIMERS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

export let backend;
let radio;

beforeAll(async () => {
  // Real storage and a real server answer when they will, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  backend = await globalThis.workersBackend;
  radio = await startRelay(backend.url, () => device.online);
  device.server = radio.url;
});

beforeEach(() => setClocks(TEST_NOW));

afterEach(async () => {
  await cleanupAsync();
  eraseDevice();
});

afterAll(() => {
  jest.useRealTimers();
  radio.stop();
  stopTimers();
});

/** Sets the phone's clock and the server's. */
export async function setClocks(now: string) {
  jest.useFakeTimers({ now: Date.parse(now), advanceTimers: true, doNotFake: REAL_TIMERS });
  await backend.setNow(now);
}

export function setOnline(online: boolean) {
  device.online = online;
  if (!online) radio.dropConnections();
  act(() => device.networkListeners.forEach((listener) => listener(networkState())));
}

/** Starts the app, or starts it again on what it has stored. */
export function launchApp() {
  if (!screen.isDetached) screen.unmount();
  // On Android the router goes back to its last screen when it is given the same routes again.
  render(<ExpoRoot context={requireContext(resolve('app'))} location="/" />);
}

export async function signIn({ email, password }) {
  await fill('Email', email);
  await fill('Password', password);
  await press('Sign in');
}

/** Follows a link inside the app. */
export const visit = (path: string) => act(() => router.navigate(path));

/** Makes an onboarded owner with the given profile and rows, signs in, and opens `path`. */
export async function openApp({ path, now = TEST_NOW, ...books } = {}) {
  await setClocks(now);
  const owner = await createOwner(backend.url, { now, ...books });
  launchApp();
  await signIn(owner);
  await screen.findByRole('tab', { name: 'Home' });
  if (path) visit(path);
  return owner;
}

/** Waits until the server holds these rows, and no others, in one of the owner's tables. */
export const expectStored = (owner, table: string, rows: object[]) =>
  waitFor(async () => expect(await owner.stored(table)).toMatchObject(rows));
