import type { Server } from '@/api/http';
import { readAppConfig } from '@/config/app-config';

/** The server at an address, unless the app was built with the stand-ins. */
export async function connect(url: string): Promise<Server> {
  if (!readAppConfig().standIns) return { url };
  const { createStandIn } = await import('../stand-in');
  return { url: 'the stand-in server', adapter: await createStandIn() };
}
