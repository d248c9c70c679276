import { isPaidTier } from '@sparegryde/domain/access';
import { useProfile } from '../stores/profile-store';

/** Returns true for a free user who has had a subscription, and whose paid data is therefore kept. */
export function useIsLapsed(): boolean {
  const { tier, subscription } = useProfile();
  return !isPaidTier(tier) && subscription !== null;
}
