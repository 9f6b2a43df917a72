import { once } from 'node:events';
import net from 'node:net';

/** A device's way to the server, which drops every connection while the device is offline. */
export async function startRelay(serverUrl: string, isOnline: () => boolean) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<net.Socket>();

  const relay = net.createServer((device) => {
    if (!isOnline()) return void device.destroy();
    const server = net.connect(Number(port), hostname);
    for (const [from, to] of [
      [device, server],
      [server, device],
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
