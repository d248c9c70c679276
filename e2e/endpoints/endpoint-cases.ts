import { getEndpointPath, type Endpoint } from '@sparegryde/domain/api/endpoint';
import { accountCases } from './account-cases';
import type { EndpointCase } from './endpoint-case';
import { flyerCases } from './flyer-cases';
import { weekCases } from './week-cases';

/** Every endpoint, in an order in which one household can call them all. Account deletion is last. */
export const endpointCases: readonly EndpointCase[] = [
  ...weekCases,
  ...flyerCases,
  ...accountCases,
];

export function getEndpointLabel(endpoint: Endpoint): string {
  return `${endpoint.method} ${getEndpointPath(endpoint)}`;
}
