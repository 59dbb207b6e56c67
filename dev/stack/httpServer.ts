import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOST } from '../addresses';

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** Listens on loopback. Port 0 selects a free port. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
): Promise<RunningServer> {
  // Closing an idle connection would race with a client that reuses it.
  const server = createServer({ keepAliveTimeout: 0 }, listener).listen(
    port,
    HOST,
  );
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
