import { createTestDeal, createTestWeekDeals } from '@sparegryde/domain/testing/deal-builder';
import { createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { fireEvent, screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { dealsResource } from '../stores/deals-store';
import { planWeeksResource } from '../stores/plan-store';
import { createFakeServices } from '../testing/fake-services';
import { findDay } from '../testing/plan-fixtures';
import { buildProfile } from '../testing/profile-builder';
import { renderApp } from '../testing/render-app';
import { seedSession } from '../testing/render-screen';
import { seedListCache, SHOP_LIST, SHOP_PLAN } from '../testing/render-shop';

/** Starts the app for a returning paid user, with an API whose requests stay pending. */
async function renderAppWithPendingRequests(): Promise<void> {
  await seedSession(buildProfile({ tier: 'pro' }));
  planWeeksResource.setData([createSamplePlanWeek(SHOP_PLAN)]);
  dealsResource.setData(createTestWeekDeals([createTestDeal({ productName: 'Gulerødder' })]));
  seedListCache(SHOP_LIST);
  const services = createFakeServices();
  services.api.call = () => new Promise(noop);
  await renderApp(services);
}

test('App shows the cached plan before any request finishes', async () => {
  await renderAppWithPendingRequests();

  expect((await findDay(0)).getByText('Spaghetti bolognese')).toBeOnTheScreen();
});

test.each([
  { tabLabel: 'Deals', expectedText: 'Gulerødder' },
  { tabLabel: 'Shop', expectedText: /^Prices for/ },
  { tabLabel: 'Prep', expectedText: 'Start prep night 1' },
  { tabLabel: 'Me', expectedText: 'Plan history' },
])('App opens $tabLabel before any request finishes', async ({ tabLabel, expectedText }) => {
  await renderAppWithPendingRequests();

  await fireEvent.press(await screen.findByLabelText(tabLabel));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
