import { getPlansEndpoint } from '@sparegryde/domain/api/plan';
import { getProfileEndpoint, type Profile } from '@sparegryde/domain/api/profile';
import { createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { act } from '@testing-library/react-native';
import { planWeeksResource } from '../../stores/plan-store';
import { profileResource } from '../../stores/profile-store';
import { buildPlan } from '../../testing/plan-fixtures';
import { buildProfile, buildSettings } from '../../testing/profile-builder';
import { renderScreen } from '../../testing/render-screen';
import { usePlanEffects } from './use-plan-effects';

function PlanEffects(): null {
  usePlanEffects();
  return null;
}

test.each<[string, Partial<Profile>, number]>([
  ['tier', { tier: 'pro' }, 1],
  ['householdId', { householdId: 'owner-1' }, 1],
  ['settings', { settings: buildSettings({ maxStoreCount: 1 }) }, 1],
  ['displayName', { displayName: 'Ida Marie' }, 0],
])(
  'usePlanEffects on a change of %s to %j reloads the plan %i times',
  async (_field, changes, requestCount) => {
    const { services } = await renderScreen(PlanEffects);

    await act(async () => profileResource.setData(buildProfile(changes)));

    expect(services.api.getRequests(getPlansEndpoint)).toHaveLength(requestCount);
  },
);

test('usePlanEffects reloads the profile when a plan of another tier arrives', async () => {
  const { services } = await renderScreen(PlanEffects);

  await act(async () => planWeeksResource.setData([createSamplePlanWeek(buildPlan())]));

  expect(services.api.getRequests(getProfileEndpoint)).toHaveLength(1);
});
