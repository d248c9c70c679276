import {
  getEndpointPath,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
} from '@sparegryde/domain/api/endpoint';
import type { ApiClient } from '../services/api/api-client';
import { AppError, type AppErrorCode } from '../services/app-error';
import { getIsOnline } from '../stores/network-store';

type Handler<T extends Endpoint> = (
  request: EndpointRequest<T>,
) => EndpointResponse<T> | Promise<EndpointResponse<T>>;

/** An in-memory `ApiClient` that validates requests and responses with the endpoints' schemas. */
export interface FakeApi extends ApiClient {
  setHandler<T extends Endpoint>(endpoint: T, handler: Handler<T>): void;
  setFailure(endpoint: Endpoint, code: AppErrorCode): void;
  getRequests<T extends Endpoint>(endpoint: T): EndpointRequest<T>[];
}

export function createFakeApi(): FakeApi {
  const handlers = new Map<Endpoint, (request: never) => unknown>();
  const calls: { endpoint: Endpoint; request: unknown }[] = [];

  return {
    async call<T extends Endpoint>(endpoint: T, input: unknown) {
      if (!getIsOnline()) throw new AppError('offline', 'The device has no network connection');
      const request = endpoint.requestSchema.parse(input);
      calls.push({ endpoint, request });
      const handler = handlers.get(endpoint);
      if (handler === undefined) {
        throw new AppError('unreachable', `No handler is set for ${getEndpointPath(endpoint)}`);
      }
      return endpoint.responseSchema.parse(await handler(request as never)) as EndpointResponse<T>;
    },
    setHandler(endpoint, handler) {
      handlers.set(endpoint, handler);
    },
    setFailure(endpoint, code) {
      handlers.set(endpoint, () => Promise.reject(new AppError(code, `Test failure: ${code}`)));
    },
    getRequests: <T extends Endpoint>(endpoint: T) =>
      calls
        .filter((call) => call.endpoint === endpoint)
        .map((call) => call.request as EndpointRequest<T>),
  };
}
