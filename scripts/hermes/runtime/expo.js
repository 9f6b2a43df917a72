// What Expo and React Native add as an app starts, from the libraries that they take it from.
import structuredClone from '@ungap/structured-clone';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { URL, URLSearchParams } from 'whatwg-url-minimum';

// An import would be dropped, because the package says that this file has no side effects.
require('expo/virtual/streams');

Object.assign(globalThis, { AbortController, AbortSignal, structuredClone, URL, URLSearchParams });
