import { startLocalServer, type LocalServer } from '@sparegryde/dev/local-server';
import express, { type RequestHandler } from 'express';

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
