import type { Services } from '@sparegryde/client/services/services';
import { synchronizeEntitlement } from '@sparegryde/client/services/billing/submit-entitlement';
import { dealsResource } from '@sparegryde/client/stores/deals-store';
import { flyerStatusResource } from '@sparegryde/client/stores/flyer-status-resource';
import { planWeeksResource } from '@sparegryde/client/stores/plan-store';
import { profileResource } from '@sparegryde/client/stores/profile-store';
import { streakResource } from '@sparegryde/client/stores/streak-resource';
import type { StoreId } from '@sparegryde/domain/schemas/store';
import axios from 'axios';
import { z } from 'zod';
import { FUNCTIONS_BASE_URL } from '../emulator-urls';

const http = axios.create({ baseURL: `${FUNCTIONS_BASE_URL}/devControl`, timeout: 180_000 });

const mailMessageSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });

/** Returns the SMTP test server's mail, newest first. */
export async function fetchMailMessages(): Promise<z.infer<typeof mailMessageSchema>[]> {
  const response = await http.get('/mail');
  return z.object({ messages: z.array(mailMessageSchema) }).parse(response.data).messages;
}

export async function importFlyers(failingStoreIds: StoreId[]): Promise<void> {
  await http.post('/import', { failingStoreIds });
}

/** Reloads the screen behind the menu, which gets no focus event when the menu closes. */
export async function reloadServerData(services: Services): Promise<void> {
  if (profileResource.getData() === null) return;
  await synchronizeEntitlement(services);
  await profileResource.refresh(services.api);
  const resources = [planWeeksResource, dealsResource, flyerStatusResource, streakResource];
  await Promise.all(resources.map((resource) => resource.refresh(services.api)));
}
