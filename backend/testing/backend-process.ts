// The child of launch-backend.ts: a test server that takes its orders over IPC.
import { startTestServer } from './test-server';

const server = await startTestServer(JSON.parse(process.argv[2]));

process.on('message', async ({ id, method, args }) => {
  try {
    process.send({ id, result: await server[method](...args) });
  } catch (error) {
    process.send({ id, error: String(error) });
  }
});
process.on('disconnect', () => server.stop().finally(() => process.exit()));
process.send({ url: server.url });
