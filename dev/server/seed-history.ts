import { ingredientMap } from '@sparegryde/catalog/ingredients';
import { resolveTier } from '@sparegryde/domain/access';
import { roundOre } from '@sparegryde/domain/money';
import { calculateRegularUnitPriceOre } from '@sparegryde/domain/price-alerts';
import { getIngredient } from '@sparegryde/domain/quantity';
import { createChange, createTickEdit, listLines } from '@sparegryde/domain/testing/sample-list';
import { addWeeks, getCurrentWeekId, getDateInWeek, getTimestamp } from '@sparegryde/domain/week';
import { importFlyerContent } from '@sparegryde/server/controllers/flyers/import-flyers';
import { loadWeek } from '@sparegryde/server/controllers/plans/get-plans';
import { savePriceAlert } from '@sparegryde/server/controllers/price-alerts/save-price-alert';
import { changeShoppingList } from '@sparegryde/server/controllers/shopping/change-shopping-list';
import { findShoppingList } from '@sparegryde/server/models/shopping-lists';
import { getUser } from '@sparegryde/server/models/users';
import type { UserContext } from '@sparegryde/server/request-context';
import type { Services } from '@sparegryde/server/services/services';
import rangeRight from 'lodash/rangeRight.js';
import { LOOPBACK_HOST } from '../addresses';
import { getSampleRows } from '../flyers/sample-rows';
import { SAMPLE_SETTINGS } from './create-account';

const PAST_WEEK_COUNT = 14;
/** One week without a tick gives a current streak of 4 and a best streak of 9. */
const INACTIVE_WEEKS_AGO = 5;
const SHOPPING_HOUR = 9;

/** `regularPriceShare` sets the target; null alerts on any offer. */
const SAMPLE_ALERTS = [
  { ingredientId: 'minced-beef', regularPriceShare: 0.95 },
  { ingredientId: 'chicken-breast', regularPriceShare: null },
  { ingredientId: 'butter', regularPriceShare: null },
  { ingredientId: 'egg', regularPriceShare: 0.9 },
  { ingredientId: 'salmon', regularPriceShare: 0.4 },
];

/** Returns what a controller receives for a request of `userId` at the time of `services.clock`. */
async function createUserContext(services: Services, userId: string): Promise<UserContext> {
  const nowMs = services.clock.now();
  const user = await getUser(services.database, userId);
  // The controllers that are called here read no claims.
  const token = { uid: userId } as UserContext['token'];
  const tier = resolveTier(user, nowMs);
  return { services, nowMs, user, tier, token, callerAddress: LOOPBACK_HOST };
}

async function tickWholeList(context: UserContext, weekId: string): Promise<void> {
  const address = { householdId: context.user.householdId, weekId };
  const list = await findShoppingList(context.services.database, address);
  if (!list) throw new Error(`no shopping list exists for weekId=${weekId}`);
  const changes = listLines(list).map((line) => createChange(createTickEdit(line), context.nowMs));
  await changeShoppingList(context, { ...address, changes });
}

async function seedAlerts(context: UserContext): Promise<void> {
  for (const { ingredientId, regularPriceShare } of SAMPLE_ALERTS) {
    const regularPriceOre = calculateRegularUnitPriceOre(
      getIngredient(ingredientMap, ingredientId),
    );
    const targetOre = regularPriceShare && roundOre(regularPriceOre * regularPriceShare);
    await savePriceAlert(context, { ingredientId, targetOre });
  }
}

/**
 * Gives paid household owners with `SAMPLE_SETTINGS`' stores plans, savings, a streak and alerts, by
 * running the real import and controllers on the Monday of each past week. The current week's
 * offers are left as they are.
 */
export async function seedHistory(services: Services, userIds: readonly string[]): Promise<void> {
  const currentWeekId = getCurrentWeekId(services.clock.now());

  for (const weeksAgo of rangeRight(1, PAST_WEEK_COUNT + 1)) {
    const weekId = addWeeks(currentWeekId, -weeksAgo);
    const mondayMs = getTimestamp(getDateInWeek(weekId, 0), SHOPPING_HOUR);
    const pastServices = { ...services, clock: { now: () => mondayMs } };
    const content = { rows: getSampleRows(weekId), rowErrors: [], duplicateRows: [] };
    await importFlyerContent(pastServices, weekId, content, SAMPLE_SETTINGS.storeIds);

    for (const userId of userIds) {
      const context = await createUserContext(pastServices, userId);
      await loadWeek(context, weekId);
      if (weeksAgo !== INACTIVE_WEEKS_AGO) await tickWholeList(context, weekId);
    }
  }

  for (const userId of userIds) await seedAlerts(await createUserContext(services, userId));
}
