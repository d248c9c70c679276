import type { z } from 'zod';

export const HTTP_FUNCTION_NAMES = [
  'handleApiRequest',
  'generatePlan',
  'cheapestWeek',
  'swapDish',
  'joinHousehold',
  'issueToken',
] as const;
export type HttpFunctionName = (typeof HTTP_FUNCTION_NAMES)[number];

/** `user` is any signed-in account; `paid` and `operator` add a tier or role check. */
type EndpointAccess = 'public' | 'user' | 'paid' | 'operator';

/** The contract of one HTTP endpoint, shared by the server, the app and the operator command. */
export interface Endpoint {
  functionName: HttpFunctionName;
  /** `GET` takes its input from the query string; the other methods take a JSON body. */
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  access: EndpointAccess;
  /** When true, a member of another user's household is refused. */
  isOwnerOnly?: boolean;
  /** Overrides the default limit of 256 kB on the request body. */
  maxBodyBytes?: number;
  requestSchema: z.ZodType;
  responseSchema: z.ZodType;
}

export type EndpointInput<T extends Endpoint> = z.input<T['requestSchema']>;
export type EndpointRequest<T extends Endpoint> = z.output<T['requestSchema']>;
export type EndpointResponse<T extends Endpoint> = z.output<T['responseSchema']>;

/** Checks `endpoint` against `Endpoint` while keeping its literal types. */
export function defineEndpoint<const T extends Endpoint>(endpoint: T): T {
  return endpoint;
}

/** Returns the endpoint's path relative to the base URL of the functions. */
export function getEndpointPath({ functionName, path }: Endpoint): string {
  return path === '/' ? `/${functionName}` : `/${functionName}${path}`;
}
