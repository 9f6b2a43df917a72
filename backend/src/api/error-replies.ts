import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { discardBody } from './discard-body';
import { ApiError, hasCode, invalidRequest, serverBusy } from '../errors';

export const notFound = () => new ApiError(404, 'not_found', 'There is nothing at this address.');

/** What Fastify and its plugins refuse, in words that echo nothing of the request. */
function asRefusal(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (hasCode(error, 'SQLITE_BUSY')) return serverBusy();
  const [issue] = error.validation ?? [];
  if (issue) return invalidRequest(issue.instancePath.slice(1).replaceAll('/', '.'), issue.message);
  const status = error.statusCode ?? 500;
  if (status >= 500) return undefined;
  if (status === 403 || status === 404) return notFound();
  if (status === 413) return new ApiError(413, 'too_large', 'The request is too large.');
  if (status === 415) return new ApiError(415, 'unsupported_type', 'Send application/json.');
  return new ApiError(status, 'invalid_request', 'The request could not be read.');
}

/** Answers every failure as `{ error: { code, message } }`. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: error, route: request.routeOptions.url }, 'Call failed');
  const { status, code, message } =
    refusal ?? new ApiError(500, 'server_error', 'Something went wrong on the server. Try again.');
  // Closing the connection on a caller who is still sending would hide the answer from them.
  if (status === 413) reply.removeHeader('connection');
  discardBody(request.raw);
  void reply.status(status).type('application/json').send({ error: { code, message } });
}
