import type { Profile } from '@sparegryde/domain/api/profile';
import { submitReceiptEndpoint } from '@sparegryde/domain/api/subscription';
import { profileResource } from '../../stores/profile-store';
import type { ApiClient } from '../api/api-client';
import { AppError } from '../app-error';
import type { Services } from '../services';
import type { Entitlement } from './billing';

/** Sends the receipt to the server, and caches the profile with the tier that it granted. */
export async function submitEntitlement(
  api: ApiClient,
  { receipt }: Entitlement,
): Promise<Profile> {
  const profile = await api.call(submitReceiptEndpoint, { receipt });
  profileResource.setData(profile);
  return profile;
}

/**
 * Reports a renewal, a lapse, or a purchase whose receipt did not reach the server. A refusal is not
 * shown: the receipt may belong to another account on this phone, and the next call sends it again.
 */
export async function synchronizeEntitlement({
  api,
  billing,
}: Pick<Services, 'api' | 'billing'>): Promise<void> {
  try {
    const entitlement = await billing.currentEntitlement();
    if (entitlement !== null) await submitEntitlement(api, entitlement);
  } catch (error) {
    if (!(error instanceof AppError)) console.warn('Synchronizing the entitlement failed', error);
  }
}
