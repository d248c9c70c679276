import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { LOOPBACK_HOST } from './addresses';

export interface LocalServer {
  url: string;
  stop(): Promise<void>;
}

/** Listens on loopback. A `port` of 0 selects a free port. */
export async function startLocalServer(app: Express, port = 0): Promise<LocalServer> {
  const server = app.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
