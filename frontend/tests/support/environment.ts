// Starting a backend costs more than most test files, so each of Jest's workers keeps one.
import ReactNativeEnvironment from 'react-native/jest/react-native-env';

import { launchBackend } from '@bookkeeping/backend/launch';

let starting;

async function startBackend() {
  const backend = await launchBackend({ mail: true, webDir: 'dist' });
  backend.stopAtExit();
  return backend;
}

export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.workersBackend = starting ??= startBackend();
  }
}
