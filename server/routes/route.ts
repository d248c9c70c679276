import type { Endpoint, EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import type { Request } from 'express';
import { authenticateRequest } from '../middleware/authenticate-request';
import { authorizeRequest } from '../middleware/authorize-request';
import { parseRequest } from '../middleware/parse-request';
import type { PublicContext, UserContext } from '../request-context';
import type { Services } from '../services/services';

type ContextOf<T extends Endpoint> = T['access'] extends 'public' ? PublicContext : UserContext;

export type Controller<T extends Endpoint> = (
  context: ContextOf<T>,
  request: EndpointRequest<T>,
) => Promise<EndpointResponse<T>>;

export interface Route {
  endpoint: Endpoint;
  /** Returns the response body, or throws an `ApiError`. */
  handleRequest(services: Services, request: Request): Promise<unknown>;
}

async function createContext(
  endpoint: Endpoint,
  services: Services,
  request: Request,
): Promise<PublicContext | UserContext> {
  const publicContext = { services, nowMs: services.clock.now(), callerAddress: request.ip ?? '' };
  if (endpoint.access === 'public') return publicContext;

  const context = await authenticateRequest(publicContext, request);
  authorizeRequest(endpoint, context);
  return context;
}

export function createRoute<T extends Endpoint>(endpoint: T, controller: Controller<T>): Route {
  return {
    endpoint,
    async handleRequest(services, request) {
      const context = (await createContext(endpoint, services, request)) as ContextOf<T>;
      const response = await controller(context, parseRequest(endpoint, request));
      // Parsing drops every field that the contract does not name.
      return endpoint.responseSchema.parse(response);
    },
  };
}
