import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { constants as zlib } from 'node:zlib';

import { MINUTE_MS } from '../clock';
import type { Config } from '../config';
import type { Context } from '../context';
import { addDocs } from './docs';
import { notFound, replyWithError } from './error-replies';
import { requireSignIn } from './guard';
import { PUBLIC_ROUTES, SIGNED_IN_ROUTES } from './routes';
import { addSecurityHeaders } from './security-headers';
import type { Api, Routes } from './types';
import { serveWebClient } from './web-client';

/** Routes that take books or files set their own limit. */
const BODY_LIMIT = 64 * 1024;

/** Given these at its start, Fastify never loads its own compilers, which take several megabytes. */
const ZOD_COMPILERS: object = {
  buildValidator: () => validatorCompiler,
  buildSerializer: () => serializerCompiler,
};

const trustProxy = ({ trustedProxies: trusted }: Config) =>
  Array.isArray(trusted) ? trusted : trusted > 0 && ((_: string, hop: number) => hop < trusted);

/** Logs the route's pattern and nothing that the caller wrote, so no secret or amount gets there. */
function logRequests(app: Api) {
  app.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'Answered');
  });
}

/** Each group gets a scope of its own, so its hooks and parsers reach no other. */
async function addGroups(api: Api, groups: Routes[], context: Context) {
  for (const routes of groups) await api.register(async (scope: Api) => routes(scope, context));
}

async function addCalls(api: Api, context: Context) {
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    // A small compressed body could unpack into a huge one.
    globalDecompression: false,
    // At these levels a page of rows takes less time to compress than to hand to another thread.
    syncThreshold: 1024 * 1024,
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 1 },
  });
  await api.register(cookie);
  api.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));
  await addGroups(api, PUBLIC_ROUTES, context);
  await api.register(async (signedIn: Api) => {
    await requireSignIn(signedIn, context);
    await addGroups(signedIn, SIGNED_IN_ROUTES, context);
  });
}

/** Many HTTP clients send a JSON content type on every call, with or without a body. */
function acceptEmptyJson(app: Api) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null) : parseJson(request, text, done)),
  );
}

export async function buildApp(context: Context): Promise<Api> {
  const { config, log } = context;
  const app: Api = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    requestTimeout: 10 * MINUTE_MS,
    trustProxy: trustProxy(config),
    frameworkErrors: replyWithError,
    schemaController: { compilersFactory: ZOD_COMPILERS },
  });
  app.setErrorHandler(replyWithError);
  acceptEmptyJson(app);
  logRequests(app);
  await addSecurityHeaders(app);
  await app.register(rateLimit, { global: false });
  await addDocs(app);
  await app.register((api: Api) => addCalls(api, context));

  if (config.webDir && existsSync(join(config.webDir, 'index.html'))) {
    await serveWebClient(app, config.webDir);
  } else {
    app.setNotFoundHandler(() => Promise.reject(notFound()));
  }
  return app;
}
