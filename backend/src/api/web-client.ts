import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { basename } from 'node:path';

import { notFound } from './error-replies';
import type { Api } from './types';

const CONTENT_HASH = /[.-][0-9a-f]{16,}[.@]/;

/** A name with a hash in it never changes its content. The rest are checked on every use. */
const cacheRule = (path: string) =>
  CONTENT_HASH.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache';

// A missing script must stay a 404: a page in its place would be cached as the script.
const opensScreen = ({ method, url, headers }: FastifyRequest) =>
  (method === 'GET' || method === 'HEAD') &&
  !/^[^?]*\.\w+(\?|$)/.test(url) &&
  headers.accept?.includes('text/html');

/** Serves the built web client, and its page at every screen's address. */
export async function serveWebClient(api: Api, root: string) {
  await api.register(fastifyStatic, {
    root,
    preCompressed: true,
    dotfiles: 'ignore',
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (reply, path) => reply.header('cache-control', cacheRule(path)),
  });
  api.setNotFoundHandler((request, reply) => {
    if (!opensScreen(request) || request.url === '/') throw notFound();
    return reply.status(200).sendFile('index.html');
  });
}
