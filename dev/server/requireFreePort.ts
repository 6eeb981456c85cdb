import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Returns `port` if it is free on `host`, or any free port for 0. Rejects naming a busy port. */
export async function requireFreePort(port: number, host?: string): Promise<number> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop the process that listens on it and try again.`);
  });
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}
