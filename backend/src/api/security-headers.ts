import helmet from '@fastify/helmet';

import type { Api } from './types';

const SELF = "'self'";

// The web client reaches its own backend and nothing else.
const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  // Text recognition is WebAssembly.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF, 'blob:'],
  // react-native-web writes its styles at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  // Receipts and PDFs are shown from the device's own copy.
  imgSrc: [SELF, 'blob:', 'data:'],
  mediaSrc: ['blob:'],
  frameSrc: ['blob:'],
  objectSrc: ['blob:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  fontSrc: [SELF, 'data:'],
  manifestSrc: [SELF],
  baseUri: ["'none'"],
  formAction: [SELF],
  // A blob: frame inherits this policy, so the app itself must be allowed as its parent.
  frameAncestors: [SELF],
};

export async function addSecurityHeaders(api: Api) {
  await api.register(helmet, {
    // Helmet's defaults would upgrade requests to https, which breaks plain http on a LAN.
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
  });
}
