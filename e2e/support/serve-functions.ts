import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '@sparegryde/dev/addresses';
import express, { type Express, type RequestHandler } from 'express';

export interface LocalServer {
  url: string;
  stop(): Promise<void>;
}

/** Listens on a free loopback port. */
export async function startLocalServer(app: Express): Promise<LocalServer> {
  const server = app.listen(0, LOOPBACK_HOST);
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

/** Serves each handler under its name, parsing request bodies as Cloud Functions does. */
export function serveFunctions(handlers: Record<string, unknown>): Promise<LocalServer> {
  const app = express();
  app.use(
    express.json({
      limit: '32mb',
      verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
    }),
  );
  for (const [name, handler] of Object.entries(handlers)) {
    app.use(`/${name}`, handler as RequestHandler);
  }
  return startLocalServer(app);
}
