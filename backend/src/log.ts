import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream } from 'pino';

import type { Config } from './config';

export type Log = FastifyBaseLogger;

// Database and mail errors carry the offending values in other properties, so those stay out.
const describeError = ({ name, message, stack }: Error) => ({ type: name, message, stack });

export const createLog = (level: Config['logLevel'], output?: DestinationStream): Log =>
  pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    output,
  );
