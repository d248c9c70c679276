import {
  getEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@sparegryde/domain/api/endpoint';
import { ApiError, errorResponseSchema } from '@sparegryde/domain/api/errors';
import axios, { type AxiosResponse } from 'axios';

export interface ApiCaller {
  /** Returns the validated response, or throws the server's `ApiError`. */
  call<T extends Endpoint>(endpoint: T, input: EndpointInput<T>): Promise<EndpointResponse<T>>;
  /** Sends any input, valid or not, and returns the HTTP response of any status. */
  send(endpoint: Endpoint, input: unknown): Promise<AxiosResponse<unknown>>;
}

export function createApiCaller(baseUrl: string, idToken?: string): ApiCaller {
  const send: ApiCaller['send'] = (endpoint, input) =>
    axios.request({
      url: baseUrl + getEndpointPath(endpoint),
      method: endpoint.method,
      headers: idToken ? { Authorization: `Bearer ${idToken}` } : {},
      ...(endpoint.method === 'GET' ? { params: input } : { data: input }),
      validateStatus: null,
    });

  return {
    send,
    async call<T extends Endpoint>(endpoint: T, input: EndpointInput<T>) {
      const { status, data } = await send(endpoint, input);
      if (status !== 200) {
        const { error } = errorResponseSchema.parse(data);
        throw new ApiError(error.code, error.message);
      }
      return endpoint.responseSchema.parse(data) as EndpointResponse<T>;
    },
  };
}
