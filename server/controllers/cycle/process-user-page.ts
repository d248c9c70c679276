import { isPaidTier, resolveTier } from '@sparegryde/domain/access';
import { KEPT_PLAN_COUNT, listKeptWeeks } from '@sparegryde/domain/history';
import type { Offer } from '@sparegryde/domain/schemas/offer';
import type { User } from '@sparegryde/domain/schemas/user';
import { getCurrentWeekId, getPlanningWeekId } from '@sparegryde/domain/week';
import pMap from 'p-map';
import type { Database } from '../../models/collection';
import { listPriceAlerts, updatePriceAlerts } from '../../models/price-alerts';
import { deleteWeeksBefore } from '../../models/retention';
import { listUserPage } from '../../models/users';
import { loadWeekOffers } from '../../models/week-offers';
import { listWeekSummaries } from '../../models/week-summaries';
import type { Services } from '../../services/services';
import { fireTriggeredAlerts, loadAlertEvaluator } from '../price-alerts/alert-evaluation';
import { enqueueUserPage } from './start-weekly-cycle';

export const USER_PAGE_SIZE = 250;

const USER_CONCURRENCY = 20;

async function fireAlerts(
  database: Database,
  user: User,
  offers: readonly Offer[],
  nowMs: number,
): Promise<void> {
  if ((await listPriceAlerts(database, user.id)).length === 0) return;
  const evaluator = await loadAlertEvaluator(database, user, nowMs, offers);
  await updatePriceAlerts(database, user.id, (alerts) => fireTriggeredAlerts(alerts, evaluator));
}

async function deleteOldWeeks(database: Database, user: User, nowMs: number): Promise<void> {
  const keptWeeks = listKeptWeeks(
    await listWeekSummaries(database, user.id),
    getCurrentWeekId(nowMs),
  );
  const oldestKeptWeek = keptWeeks[KEPT_PLAN_COUNT - 1];
  if (oldestKeptWeek) await deleteWeeksBefore(database, user.id, oldestKeptWeek.weekId);
}

/**
 * Fires price alerts and deletes old plans for one page of users, then enqueues the next page.
 * Every step is idempotent, so the task is safe to retry. A lapsed user's data is left as it is.
 */
export async function processUserPage(services: Services, afterUserId: string): Promise<void> {
  const { database } = services;
  const nowMs = services.clock.now();
  const users = await listUserPage(database, afterUserId, USER_PAGE_SIZE);
  const { offers } = await loadWeekOffers(database, getPlanningWeekId(nowMs));

  await pMap(
    users.filter((user) => isPaidTier(resolveTier(user, nowMs))),
    async (user) => {
      await fireAlerts(database, user, offers, nowMs);
      await deleteOldWeeks(database, user, nowMs);
    },
    { concurrency: USER_CONCURRENCY },
  );

  const lastUser = users[USER_PAGE_SIZE - 1];
  if (lastUser) await enqueueUserPage(services, lastUser.id);
}
