import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { HOST, PORTS, type ServerName } from '../addresses';

export function findExecutable(name: string): string {
  const path = (process.env.PATH ?? '')
    .split(delimiter)
    .map((directory) => join(directory, name))
    .find(existsSync);
  if (!path) {
    throw new Error(
      `${name} is not on PATH; see the prerequisites in README.md`,
    );
  }
  return path;
}

export async function assertPortsFree(
  serverNames: ServerName[],
): Promise<void> {
  for (const name of serverNames) {
    const server = createServer().listen(PORTS[name], HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(
        `port ${PORTS[name]} (${name}) is in use; stop its process or set HEREABOUTS_PORT_OFFSET=20`,
      );
    });
    await once(server.close(), 'close');
  }
}
