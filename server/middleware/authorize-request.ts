import { isHouseholdOwner, isPaidTier } from '@sparegryde/domain/access';
import type { Endpoint } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { UserContext } from '../request-context';

/** Throws unless the caller has the tier, role and ownership that `endpoint` requires. */
export function authorizeRequest(endpoint: Endpoint, { token, user, tier }: UserContext): void {
  if (endpoint.access === 'operator' && token.operator !== true) {
    throw new ApiError('operator-required', 'bearer token lacks the operator claim');
  }
  if (endpoint.access === 'paid' && !isPaidTier(tier)) {
    throw new ApiError('paid-tier-required', `endpoint requires a paid tier, received ${tier}`);
  }
  if (endpoint.isOwnerOnly && !isHouseholdOwner(user)) {
    throw new ApiError('owner-required', 'endpoint requires the owner of the household');
  }
}
