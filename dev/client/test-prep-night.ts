import { navigationRef } from '@sparegryde/client/app/navigation/root-stack';
import type { Services } from '@sparegryde/client/services/services';
import { dispatchSessionAction } from '@sparegryde/client/stores/prep-session-store';
import { profileResource } from '@sparegryde/client/stores/profile-store';
import { createOneMinuteSession } from './one-minute-session';

/** Starts a prep night whose first step has a 1-minute timer, and opens the Prep tab. */
export function startTestPrepNight({ clock }: Pick<Services, 'clock'>): void {
  const profile = profileResource.getData();
  if (profile === null) throw new Error('startTestPrepNight requires a signed-in user');
  dispatchSessionAction(createOneMinuteSession(profile), { type: 'start' }, clock.now());
  if (navigationRef.isReady()) navigationRef.navigate('Tabs', { screen: 'Prep' }, { pop: true });
}
