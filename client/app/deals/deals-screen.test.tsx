import { getDealsEndpoint, type WeekDeals } from '@sparegryde/domain/api/deals';
import { createTestOffer } from '@sparegryde/domain/testing/builders';
import { createTestDeal, createTestWeekDeals } from '@sparegryde/domain/testing/deal-builder';
import { createSamplePlan, createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { dealsResource } from '../../stores/deals-store';
import { planWeeksResource } from '../../stores/plan-store';
import { profileResource } from '../../stores/profile-store';
import { createFakeServices } from '../../testing/fake-services';
import { buildProfile } from '../../testing/profile-builder';
import { renderScreen, setIsOnline } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { DealsScreen } from './deals-screen';
import { useDealsEffects } from './use-deals-effects';

const CARROTS = createTestDeal({
  productName: 'Gulerødder',
  category: 'produce',
  priceOre: 600,
  referencePrice: { priceOre: 1000, isEstimate: false },
});
const MILK = createTestDeal({ productName: 'Letmælk', category: 'dairy', storeId: 'rema-1000' });
const LIDL_RICE = createTestDeal({ productName: 'Jasminris', storeId: 'lidl' });
const WEEK_DEALS = createTestWeekDeals([CARROTS, MILK, LIDL_RICE]);

async function renderDeals(
  weekDeals: WeekDeals,
  options: Parameters<typeof renderScreen>[1] = {},
): ReturnType<typeof renderScreen> {
  const services = createFakeServices();
  services.api.setHandler(getDealsEndpoint, () => ({ weekDeals }));
  return renderScreen(DealsScreen, { services, ...options });
}

function seedCachedDeals(): void {
  dealsResource.setData(WEEK_DEALS);
}

test('DealsScreen shows price, store, size, validity, unit price and discount', async () => {
  await renderDeals(WEEK_DEALS);
  const name = 'Gulerødder, 6,00 kr., Netto · 500 g · until Fri, 12,00 kr./kg, −40%';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test("DealsScreen lists another store's deal only after All stores is chosen", async () => {
  await renderDeals(WEEK_DEALS);
  await screen.findByText('Gulerødder');
  expect(screen.queryByText('Jasminris')).toBeNull();
  await fireEvent.press(screen.getByRole('checkbox', { name: 'All stores' }));
  expect(screen.getByText('Jasminris')).toBeOnTheScreen();
});

test.each(['REMA 1000', 'Dairy'])('DealsScreen filters by the chip %s', async (name) => {
  await renderDeals(WEEK_DEALS);
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
  expect(screen.getByText('Letmælk')).toBeOnTheScreen();
  expect(screen.queryByText('Gulerødder')).toBeNull();
});

test('DealsScreen offers a wider search when the query matches only outside the filters', async () => {
  await renderDeals(WEEK_DEALS);
  await fireEvent.changeText(await screen.findByPlaceholderText('Search deals'), 'ris');
  await pressButton('Search all deals');
  expect(screen.getByText('Jasminris')).toBeOnTheScreen();
});

test('DealsScreen lists an ended deal last', async () => {
  await renderDeals(createTestWeekDeals([{ ...CARROTS, validTo: '2027-01-10' }, MILK]));
  const rows = await screen.findAllByRole('button', { name: /kr\./ });
  expect(rows.at(-1)).toHaveAccessibleName(/^Gulerødder.*Ended/);
});

test('DealsScreen marks a deal that the plan buys', async () => {
  const { sourceId, validFrom, validTo } = CARROTS;
  const offer = createTestOffer({
    sourceId,
    validFrom,
    validTo,
    ingredientId: 'carrot',
    priceOre: 100,
  });
  const plan = createSamplePlan({ weekId: WEEK_DEALS.weekId, offers: [offer] });
  await renderDeals(WEEK_DEALS, {
    profile: buildProfile({ tier: 'pro' }),
    seedStores: () => planWeeksResource.setData([createSamplePlanWeek(plan)]),
  });
  expect(
    await screen.findByRole('button', { name: /^Gulerødder.*In your plan/ }),
  ).toBeOnTheScreen();
});

test('DealsScreen opens DealDetail when a deal is pressed', async () => {
  const { onNavigate } = await renderDeals(WEEK_DEALS);
  await fireEvent.press(await screen.findByText('Gulerødder'));
  expect(onNavigate).toHaveBeenCalledWith('DealDetail', { dealId: CARROTS.id });
});

test('DealsScreen opens the paywall from the teaser for locked prices', async () => {
  const { onNavigate } = await renderDeals({
    ...WEEK_DEALS,
    lockedPriceCounts: { netto: 12, meny: 3 },
  });
  await fireEvent.press(await screen.findByText('Unlock 12 app prices'));
  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});

test('DealsScreen names only the missing chains that the store filter covers', async () => {
  await renderDeals({ ...WEEK_DEALS, missingStoreIds: ['netto', 'meny'] });
  expect(await screen.findByText('No flyer from Netto this week.')).toBeOnTheScreen();
});

test('DealsScreen shows the empty state before the first import', async () => {
  await renderDeals(createTestWeekDeals([]));
  expect(await screen.findByText('No deals yet')).toBeOnTheScreen();
});

test('DealsScreen loads the deals on retry after a failure', async () => {
  const { services } = await renderScreen(DealsScreen);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  services.api.setHandler(getDealsEndpoint, () => ({ weekDeals: WEEK_DEALS }));
  await fireEvent.press(retryButton);
  expect(await screen.findByText('Gulerødder')).toBeOnTheScreen();
});

test('DealsScreen shows the cached deals while offline', async () => {
  await renderScreen(DealsScreen, { seedStores: seedCachedDeals });
  await setIsOnline(false);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('Gulerødder')).toBeOnTheScreen();
});

test('DealsScreen keeps the cached deals when their revision is still current', async () => {
  const services = createFakeServices();
  services.api.setHandler(getDealsEndpoint, () => ({ weekDeals: null }));
  await renderScreen(DealsScreen, { services, seedStores: seedCachedDeals });
  expect(services.api.getRequests(getDealsEndpoint)).toEqual([{ revision: WEEK_DEALS.revision }]);
  expect(dealsResource.getData()).toBe(WEEK_DEALS);
});

test('useDealsEffects deletes cached loyalty prices when the tier lapses', async () => {
  function DealsWithEffects(): ReactElement {
    useDealsEffects();
    return <DealsScreen />;
  }
  await renderScreen(DealsWithEffects, {
    profile: buildProfile({ tier: 'pro' }),
    seedStores: () =>
      dealsResource.setData(createTestWeekDeals([{ ...CARROTS, loyaltyOnly: true }, MILK])),
  });
  expect(screen.getByText('App price')).toBeOnTheScreen();
  await act(async () => profileResource.setData(buildProfile({ tier: 'free' })));
  expect(dealsResource.getData()?.deals).toEqual([MILK]);
});
