import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** `down` closes every connection, `hanging` discards all data, and `slow` delays each reply. */
export type ProxyMode = 'up' | 'down' | 'hanging' | 'slow';

const SLOW_REPLY_DELAY_MS = 2500;
const POSTGRES_PORT = 5432;

/** Starts a loopback proxy to `targetUrl`, and returns `targetUrl` with the proxy's address. */
export async function startTcpProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const clients = new Set<Socket>();
  let mode: ProxyMode = 'up';

  function forwardConnection(client: Socket) {
    const upstream = connect({
      host: hostname,
      port: Number(port || POSTGRES_PORT),
      noDelay: true,
    });
    function closeBothSockets() {
      clients.delete(client);
      client.destroy();
      upstream.destroy();
    }

    clients.add(client);
    client.on('data', (chunk) => {
      if (mode !== 'hanging') upstream.write(chunk);
    });
    upstream.on('data', (chunk) => {
      if (mode === 'up') client.write(chunk);
      if (mode === 'slow') setTimeout(() => client.write(chunk), SLOW_REPLY_DELAY_MS).unref();
    });
    client.on('error', closeBothSockets).on('close', closeBothSockets);
    upstream.on('error', closeBothSockets).on('close', closeBothSockets);
  }

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    if (mode === 'down') clients.forEach((client) => client.destroy());
  }

  const server = createServer({ noDelay: true }, (client) =>
    mode === 'down' ? client.destroy() : forwardConnection(client),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    setMode,
    async close() {
      setMode('down');
      await once(server.close(), 'close');
    },
  };
}
