import { ApiError } from '@sparegryde/domain/api/errors';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import { limitRequestRate } from './middleware/limit-request-rate';
import { limitBodySize } from './middleware/parse-request';
import { sendError } from './middleware/send-error';
import type { Route } from './routes/route';
import type { Services } from './services/services';

const EXPRESS_METHODS = { GET: 'get', POST: 'post', PUT: 'put' } as const;
const PREFLIGHT_MAX_AGE_SECONDS = 3600;

export function createHttpApp(routes: readonly Route[], getServices: () => Services): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  // Google's front end appends the caller's address to X-Forwarded-For; earlier entries are untrusted.
  app.set('trust proxy', 1);
  app.use(cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS }), limitRequestRate(), compression());

  for (const { endpoint, handleRequest } of routes) {
    const method = EXPRESS_METHODS[endpoint.method];
    app[method](endpoint.path, limitBodySize(endpoint), async (request, response) => {
      const body = await handleRequest(getServices(), request);
      response.set('Cache-Control', 'no-store').json(body);
    });
  }

  app.use((request) => {
    throw new ApiError('not-found', `no endpoint matches ${request.method} ${request.path}`);
  });
  app.use(sendError);
  return app;
}
