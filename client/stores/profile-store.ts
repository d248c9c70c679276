import { isPaidTier } from '@sparegryde/domain/access';
import { getProfileEndpoint, profileSchema, type Profile } from '@sparegryde/domain/api/profile';
import { createContext, useContext } from 'react';
import { createResource } from './resource';

export const profileResource = createResource({
  name: 'profile',
  schemaVersion: 1,
  schema: profileSchema,
  load: (api) => api.call(getProfileEndpoint, {}),
});

/**
 * The navigator provides the profile that selected its screens. A screen therefore never renders
 * without one, which a subscription of its own would allow during sign-out.
 */
export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (profile === null) throw new Error('useProfile requires a signed-in user with a profile');
  return profile;
}

export function useIsPaid(): boolean {
  return isPaidTier(useProfile().tier);
}
