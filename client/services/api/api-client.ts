import {
  getEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@sparegryde/domain/api/endpoint';
import { errorResponseSchema } from '@sparegryde/domain/api/errors';
import axios, { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';
import { AppError } from '../app-error';
import type { AuthService } from '../auth/auth-service';

/** Allows for a cold start of a function followed by a planner run. */
const REQUEST_TIMEOUT_MS = 25_000;
const UNAUTHENTICATED_STATUS = 401;

export interface ApiClient {
  /** Resolves with the validated response, or rejects with an `AppError`. */
  call<T extends Endpoint>(endpoint: T, input: EndpointInput<T>): Promise<EndpointResponse<T>>;
}

interface ApiClientOptions {
  baseUrl: string;
  auth: Pick<AuthService, 'getIdToken' | 'getCurrentUser' | 'signOut'>;
  getIsOnline: () => boolean;
  adapter?: AxiosAdapter;
}

function parseResponse<T extends Endpoint>(
  endpoint: T,
  { status, data }: AxiosResponse<unknown>,
): EndpointResponse<T> {
  const path = getEndpointPath(endpoint);
  if (status >= 400) {
    const body = errorResponseSchema.safeParse(data);
    if (body.success) throw new AppError(body.data.error.code, body.data.error.message);
    throw new AppError('internal', `${path} responded with status ${status}`);
  }
  const body = endpoint.responseSchema.safeParse(data);
  if (!body.success) {
    throw new AppError('invalid-response', `${path} returned an invalid body: ${body.error}`);
  }
  return body.data as EndpointResponse<T>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, auth, getIsOnline, adapter } = options;
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    adapter,
  });

  async function sendRequest(
    endpoint: Endpoint,
    input: unknown,
    idToken?: string,
  ): Promise<AxiosResponse<unknown>> {
    const url = getEndpointPath(endpoint);
    try {
      return await http.request({
        url,
        method: endpoint.method,
        headers: idToken === undefined ? {} : { Authorization: `Bearer ${idToken}` },
        ...(endpoint.method === 'GET' ? { params: input } : { data: input }),
      });
    } catch (error) {
      if (error instanceof AxiosError && error.code === AxiosError.ETIMEDOUT) {
        throw new AppError('timeout', `${url} did not respond within ${REQUEST_TIMEOUT_MS} ms`);
      }
      throw new AppError(getIsOnline() ? 'unreachable' : 'offline', `${url} failed: ${error}`);
    }
  }

  async function sendUserRequest(
    endpoint: Endpoint,
    input: unknown,
    { forceRefresh }: { forceRefresh: boolean },
  ): Promise<AxiosResponse<unknown>> {
    const idToken = await auth.getIdToken(forceRefresh);
    const userId = auth.getCurrentUser()?.id;
    const response = await sendRequest(endpoint, input, idToken);
    // One user's response must not reach the stores of the next user of this device.
    if (auth.getCurrentUser()?.id !== userId) {
      throw new AppError('unauthenticated', `The user signed out in mid-request (id=${userId})`);
    }
    return response;
  }

  return {
    async call(endpoint, input) {
      if (!getIsOnline()) throw new AppError('offline', 'The device has no network connection');
      if (endpoint.access === 'public') {
        return parseResponse(endpoint, await sendRequest(endpoint, input));
      }
      let response = await sendUserRequest(endpoint, input, { forceRefresh: false });
      if (response.status === UNAUTHENTICATED_STATUS) {
        response = await sendUserRequest(endpoint, input, { forceRefresh: true });
        // A new token that is refused as well belongs to a session that the server has revoked.
        if (response.status === UNAUTHENTICATED_STATUS) await auth.signOut();
      }
      return parseResponse(endpoint, response);
    },
  };
}
