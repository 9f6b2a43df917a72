// What a phone has and this older Hermes lacks, and nothing more, so that code which needs more fails.
import 'core-js/stable/array/at';
import 'core-js/stable/array/to-reversed';
import 'core-js/stable/array/to-spliced';
import 'core-js/stable/array/with';
import 'core-js/stable/string/at';
import 'core-js/stable/typed-array/at';
import 'core-js/stable/atob';
import 'core-js/stable/btoa';
import './intl';

import './timers';
import './utf-8';
import './expo';
import '../../../frontend/src/services/files/structured-clone';
import '../../../frontend/src/services/files/text-decoder';

import { v4 } from 'uuid';

const randomBytes = () => Uint8Array.from({ length: 16 }, () => Math.random() * 256);

Object.assign(globalThis, {
  // The workbook reader asks whether its input is one.
  Blob: class {},
  self: globalThis,
  window: globalThis,
  console: { log: print, warn: print, error: print },
  crypto: { randomUUID: () => v4({ random: randomBytes() }) },
  performance: { now: Date.now },
  process: { env: {} },
});
