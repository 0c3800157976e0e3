import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface StaticServer {
  /** Uses the host name `localhost`, because WebAuthn rejects an IP address. */
  url: string;
  close(): void;
}

/** Serves an exported build on the loopback interface, with a single-page fallback. */
export async function startStaticServer(directory: string): Promise<StaticServer> {
  const server = createServer(sirv(directory, { single: true, dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
