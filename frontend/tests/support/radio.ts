import { once } from 'node:events';
import net from 'node:net';

import { device } from './device';

/** The phone's way to the server: a relay that drops every connection while the phone is offline. */
export async function startRadio(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<net.Socket>();

  const relay = net.createServer((phone) => {
    if (!device.online) return void phone.destroy();
    const server = net.connect(Number(port), hostname);
    for (const [from, to] of [
      [phone, server],
      [server, phone],
    ]) {
      sockets.add(from);
      from
        .on('error', () => to.destroy())
        .on('close', () => sockets.delete(from))
        .pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    dropConnections,
    stop() {
      relay.close();
      dropConnections();
    },
  };
}
