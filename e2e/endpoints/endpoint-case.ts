import type { Endpoint, EndpointInput } from '@sparegryde/domain/api/endpoint';
import type { HouseholdFixture } from './household-fixture';

/**
 * Who may call an endpoint. It is stated here again, apart from the endpoint's own definition, so that
 * a change to the definition fails the access test.
 */
export type Audience =
  | 'anyone'
  | 'signed-in'
  | 'owner'
  | 'paid'
  | 'paid-owner'
  | 'family-owner'
  /** A paid member of the household that the request names. */
  | 'household'
  /** The paid user that the request names. */
  | 'named-user'
  | 'operator';

export interface EndpointCase {
  endpoint: Endpoint;
  audience: Audience;
  /** Returns an input that is valid for the fixture's owner. */
  createInput(fixture: HouseholdFixture): unknown;
}

export function defineCase<T extends Endpoint>(
  endpoint: T,
  audience: Audience,
  createInput: (fixture: HouseholdFixture) => EndpointInput<T> | Promise<EndpointInput<T>>,
): EndpointCase {
  return { endpoint, audience, createInput };
}

export function createEmptyInput(): Record<string, never> {
  return {};
}
