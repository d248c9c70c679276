import {
  getPriceAlertsEndpoint,
  removePriceAlertEndpoint,
  savePriceAlertEndpoint,
  syncAlertNotificationsEndpoint,
} from '@sparegryde/domain/api/price-alerts';
import { DAY_MS } from '@sparegryde/domain/clock';
import { addWeeks, getDateInWeek } from '@sparegryde/domain/week';
import { USER_PAGE_SIZE } from '@sparegryde/server/controllers/cycle/process-user-page';
import { startWeeklyCycle } from '@sparegryde/server/controllers/cycle/start-weekly-cycle';
import { importFlyerContent } from '@sparegryde/server/controllers/flyers/import-flyers';
import { getUser, userCollection } from '@sparegryde/server/models/users';
import { expect, test } from 'vitest';
import { startScopedBackend } from '../support/scoped-backend';
import {
  TEST_START_MS,
  TEST_WEEK_ID,
  type TestBackend,
  type TestUser,
} from '../support/test-backend';

/** Imports one offer: minced beef at 75,00 kr. per kilogram. */
async function importBeefOffer({ services }: TestBackend, weekId = TEST_WEEK_ID): Promise<void> {
  const row = {
    storeId: 'netto',
    sourceId: 'beef',
    heading: 'Hakket oksekød',
    description: '400 g. Pr. kg 75,00',
    priceOre: 3000,
    previousPriceOre: null,
    sizeFrom: 400,
    sizeTo: 400,
    unit: 'g',
    pieceCount: 1,
    validFrom: getDateInWeek(weekId, -2),
    validTo: getDateInWeek(weekId, 4),
  } as const;
  await importFlyerContent(services, weekId, { rows: [row], rowErrors: [], duplicateRows: [] }, [
    'netto',
  ]);
}

async function createUserWithAlert(
  targetOre: number,
): Promise<{ backend: TestBackend; user: TestUser }> {
  const backend = await startScopedBackend();
  const user = await backend.createUser({ tier: 'pro' });
  await user.call(savePriceAlertEndpoint, { ingredientId: 'minced-beef', targetOre });
  await importBeefOffer(backend);
  return { backend, user };
}

/** Does what a phone does, and returns the ingredient ids of the alerts that it shows. */
async function showAlerts(user: TestUser, installationId: string): Promise<string[]> {
  const { weekId, pendingAlerts } = await user.call(syncAlertNotificationsEndpoint, {
    installationId,
    shownAlerts: [],
  });
  const shownAlerts = pendingAlerts.map(({ ingredientId }) => ({ ingredientId, weekId }));
  await user.call(syncAlertNotificationsEndpoint, { installationId, shownAlerts });
  return shownAlerts.map(({ ingredientId }) => ingredientId);
}

test('getPriceAlerts shows a triggered alert as soon as the offers are imported', async () => {
  const { user } = await createUserWithAlert(7500);
  expect((await user.call(getPriceAlertsEndpoint, {})).alerts).toMatchObject([
    { isTriggered: true, bestOffer: { storeId: 'netto', unitPriceOre: 7500 } },
  ]);
});

test('an offer above the target gives no notification', async () => {
  const { user } = await createUserWithAlert(7000);
  expect(await showAlerts(user, 'phone')).toEqual([]);
});

test('an alert is shown once a week, also after a repeated weekly cycle', async () => {
  const { backend, user } = await createUserWithAlert(8000);
  await startWeeklyCycle(backend.services);
  expect(await showAlerts(user, 'phone')).toEqual(['minced-beef']);
  await startWeeklyCycle(backend.services);
  expect(await showAlerts(user, 'phone')).toEqual([]);
});

test('each installation shows the alert', async () => {
  const { user } = await createUserWithAlert(8000);
  await showAlerts(user, 'phone');
  expect(await showAlerts(user, 'tablet')).toEqual(['minced-beef']);
});

test('an alert is shown again in the next week', async () => {
  const { backend, user } = await createUserWithAlert(8000);
  await showAlerts(user, 'phone');
  backend.setTime(TEST_START_MS + 7 * DAY_MS);
  await importBeefOffer(backend, addWeeks(TEST_WEEK_ID, 1));
  expect(await showAlerts(user, 'phone')).toEqual(['minced-beef']);
});

test('the weekly cycle reaches a user beyond the first page', async () => {
  const { backend, user } = await createUserWithAlert(8000);
  const { database } = backend.services;
  const template = await getUser(database, user.userId);
  const batch = database.batch();
  for (let index = 0; index < USER_PAGE_SIZE; index += 1) {
    // These ids sort before every Firebase uid.
    const id = `0-${index}`;
    batch.set(userCollection.getDocumentReference(database, id), {
      ...template,
      id,
      tierExpiresAt: null,
    });
  }
  await batch.commit();

  await startWeeklyCycle(backend.services);
  expect((await user.call(getPriceAlertsEndpoint, {})).alerts).toMatchObject([
    { lastNotifiedWeek: TEST_WEEK_ID },
  ]);
});

test('savePriceAlert changes the target of an existing alert', async () => {
  const { user } = await createUserWithAlert(8000);
  const { alerts } = await user.call(savePriceAlertEndpoint, {
    ingredientId: 'minced-beef',
    targetOre: null,
  });
  expect(alerts).toMatchObject([{ targetOre: null }]);
});

test('removePriceAlert removes the alert', async () => {
  const { user } = await createUserWithAlert(8000);
  expect(await user.call(removePriceAlertEndpoint, { ingredientId: 'minced-beef' })).toEqual({
    alerts: [],
  });
});
