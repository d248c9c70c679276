import promptForPassword from '@inquirer/password';
import {
  getEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@sparegryde/domain/api/endpoint';
import { ApiError, errorResponseSchema } from '@sparegryde/domain/api/errors';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { CommandError, EXIT_CODES } from './command-line';
import type { Settings } from './settings';

/** Longer than a function may run, so that the server reports a slow import itself. */
const REQUEST_TIMEOUT_MS = 180_000;

const signInResponseSchema = z.object({ idToken: z.string() });
const signInErrorSchema = z.object({ error: z.object({ message: z.string() }) });

export interface OperatorApi {
  call<T extends Endpoint>(endpoint: T, input: EndpointInput<T>): Promise<EndpointResponse<T>>;
}

async function sendRequest(
  config: AxiosRequestConfig & { url: string },
): Promise<AxiosResponse<unknown>> {
  try {
    return await axios.request({
      timeout: REQUEST_TIMEOUT_MS,
      maxBodyLength: Infinity,
      validateStatus: null,
      ...config,
    });
  } catch (error) {
    if (isAxiosError(error)) {
      throw new CommandError(`cannot reach ${new URL(config.url).origin} (${error.code})`);
    }
    throw error;
  }
}

async function getPassword({ OPERATOR_EMAIL, OPERATOR_PASSWORD }: Settings): Promise<string> {
  if (OPERATOR_PASSWORD) {
    return OPERATOR_PASSWORD;
  }
  if (!process.stdin.isTTY) {
    throw new CommandError('OPERATOR_PASSWORD must be set without a terminal', EXIT_CODES.usage);
  }
  return promptForPassword(
    { message: `Password for ${OPERATOR_EMAIL}:` },
    { output: process.stderr },
  );
}

async function requestIdToken(settings: Settings): Promise<string> {
  const email = settings.OPERATOR_EMAIL;
  const { status, data } = await sendRequest({
    method: 'POST',
    url: `${settings.AUTH_BASE_URL}/v1/accounts:signInWithPassword`,
    params: { key: settings.FIREBASE_API_KEY },
    data: { email, password: await getPassword(settings), returnSecureToken: true },
  });
  const idToken = signInResponseSchema.safeParse(data).data?.idToken;
  if (!idToken) {
    const reason = signInErrorSchema.safeParse(data).data?.error.message ?? `HTTP ${status}`;
    throw new CommandError(`sign-in as ${email} failed (${reason})`, EXIT_CODES.accessDenied);
  }
  return idToken;
}

/** The ID token is kept only in memory, so every run signs in again. */
export async function signIn(settings: Settings): Promise<OperatorApi> {
  const idToken = await requestIdToken(settings);
  return {
    async call<T extends Endpoint>(endpoint: T, input: EndpointInput<T>) {
      const url = settings.FUNCTIONS_BASE_URL + getEndpointPath(endpoint);
      const { status, data } = await sendRequest({
        method: endpoint.method,
        url,
        headers: { Authorization: `Bearer ${idToken}` },
        ...(endpoint.method === 'GET' ? { params: input } : { data: input }),
      });
      const refusal = errorResponseSchema.safeParse(data).data?.error;
      if (refusal) {
        throw new ApiError(refusal.code, refusal.message);
      }
      const response = endpoint.responseSchema.safeParse(data);
      if (!response.success) {
        throw new CommandError(`${url} sent an unexpected response (HTTP ${status})`);
      }
      return response.data as EndpointResponse<T>;
    },
  };
}
