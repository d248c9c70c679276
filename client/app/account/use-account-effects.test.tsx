import { submitReceiptEndpoint } from '@sparegryde/domain/api/subscription';
import { createSamplePlan, createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { act, screen } from '@testing-library/react-native';
import { planWeeksResource } from '../../stores/plan-store';
import { profileResource } from '../../stores/profile-store';
import {
  buildFamilyProfile,
  buildSubscriberProfile,
  createBillingMock,
  TEST_ENTITLEMENT,
} from '../../testing/account';
import { createFakeServices, type FakeServices } from '../../testing/fake-services';
import { renderScreen, setIsOnline } from '../../testing/render-screen';
import { useAccountEffects } from './use-account-effects';

function AccountEffects(): null {
  useAccountEffects();
  return null;
}

function createServicesWithEntitlement(): FakeServices {
  const services = createFakeServices({
    billing: createBillingMock({ currentEntitlement: async () => TEST_ENTITLEMENT }),
  });
  services.api.setHandler(submitReceiptEndpoint, () => buildSubscriberProfile());
  return services;
}

async function renderMemberWithPlan(): Promise<void> {
  await renderScreen(AccountEffects, {
    profile: buildFamilyProfile('member'),
    seedStores: () => planWeeksResource.setData([createSamplePlanWeek(createSamplePlan())]),
  });
}

test("useAccountEffects submits the store's receipt at start", async () => {
  await renderScreen(AccountEffects, { services: createServicesWithEntitlement() });

  expect(profileResource.getData()?.tier).toBe('pro');
});

test('useAccountEffects submits the receipt when the connection returns', async () => {
  await setIsOnline(false);
  await renderScreen(AccountEffects, { services: createServicesWithEntitlement() });
  expect(profileResource.getData()?.tier).toBe('free');

  await setIsOnline(true);

  expect(profileResource.getData()?.tier).toBe('pro');
});

test('useAccountEffects shows nothing when the receipt belongs to another account', async () => {
  const services = createServicesWithEntitlement();
  services.api.setFailure(submitReceiptEndpoint, 'receipt-in-use');

  await renderScreen(AccountEffects, { services });

  expect(services.api.getRequests(submitReceiptEndpoint)).toHaveLength(1);
  expect(screen.queryByText(/another account/)).toBeNull();
});

test('useAccountEffects deletes the cached plan when the household changes', async () => {
  await renderMemberWithPlan();

  await act(async () => profileResource.setData(buildSubscriberProfile()));

  expect(planWeeksResource.getData()).toBeNull();
});

test('useAccountEffects keeps the cached plan while the household is the same', async () => {
  await renderMemberWithPlan();

  await act(async () => profileResource.setData(buildFamilyProfile('member')));

  expect(planWeeksResource.getData()).toHaveLength(1);
});
