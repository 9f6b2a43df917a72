// Starts a worker thread from the TypeScript source. In a build, the bundled thread has this name.
import { register } from 'tsx/esm/api';

register();

export default async (order) => (await import('./worker-thread.ts')).default(order);
