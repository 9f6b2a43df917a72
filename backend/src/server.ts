import { buildApp } from './api/app';
import type { Config } from './config';
import { openContext, type Context, type Surroundings } from './context';
import { hasCode, SetupError } from './errors';

const SWEEP_MS = 100;
const GRACE_MS = 3_000;

interface Server {
  url: string;
  context: Context;
  /** Gives the calls in progress and any other work a moment to end, then closes the database. */
  stop(otherWork?: Promise<unknown>): Promise<void>;
}

function explainListenError(error: unknown, { host, port }: Config) {
  if (hasCode(error, 'EADDRINUSE')) {
    return new SetupError(`Port ${port} is already in use. Stop what uses it, or set PORT.`);
  }
  if (hasCode(error, 'EACCES')) {
    return new SetupError(`This user may not listen on port ${port}. Set PORT to 1024 or more.`);
  }
  if (['EADDRNOTAVAIL', 'ENOTFOUND', 'EAI_AGAIN'].some((code) => hasCode(error, code))) {
    return new SetupError(`HOST ${host} is not an address of this machine.`);
  }
  return error;
}

export async function startServer(config: Config, surroundings?: Surroundings): Promise<Server> {
  const context = await openContext(config, surroundings);
  const app = await buildApp(context);
  const stop = async (otherWork?: Promise<unknown>) => {
    // A connection that goes idle only after closing began would hold the server for over a minute.
    const sweeping = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
    const cutOff = setTimeout(() => {
      // A stalled upload never goes idle, nor does a connection that a browser opened in advance.
      app.server.closeAllConnections();
      void context.interrupt();
    }, GRACE_MS);
    await Promise.allSettled([app.close(), otherWork]);
    clearInterval(sweeping);
    clearTimeout(cutOff);
    await context.close();
  };
  try {
    return { url: await app.listen({ host: config.host, port: config.port }), context, stop };
  } catch (error) {
    await stop();
    throw explainListenError(error, config);
  }
}
