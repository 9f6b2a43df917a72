import type { FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';

import type { Context } from '../context';
import type { Log } from '../log';

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  Log,
  ZodTypeProvider
>;

/** A group of routes. They check their input by schema and leave the work to a service. */
export type Routes = (api: Api, context: Context) => void | Promise<void>;
