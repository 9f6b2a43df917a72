// A phone starts with Expo's decoder and the engine's encoder.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

globalThis.TextDecoder = TextDecoder;

const LONE_SURROGATE = /[\ud800-\udfff]/gu;

globalThis.TextEncoder = class {
  encode(text) {
    const bytes = unescape(encodeURIComponent(text.replace(LONE_SURROGATE, '\ufffd')));
    return new Uint8Array(bytes.length).map((_, at) => bytes.charCodeAt(at));
  }
};
