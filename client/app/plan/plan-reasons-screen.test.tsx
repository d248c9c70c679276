import { compareStoreCountsEndpoint } from '@sparegryde/domain/api/plan';
import { saveHouseholdEndpoint } from '@sparegryde/domain/api/profile';
import { createPerson } from '@sparegryde/domain/portions';
import { createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { screen } from '@testing-library/react-native';
import { planWeeksResource } from '../../stores/plan-store';
import { createFakeServices } from '../../testing/fake-services';
import { buildPlan, PLAN_WEEK_ID } from '../../testing/plan-fixtures';
import { buildProfile } from '../../testing/profile-builder';
import { renderScreen } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { PlanReasonsScreen } from './plan-reasons-screen';

const persons = [createPerson({ id: 'alma', name: 'Alma', isChild: true, age: 5 })];
const plan = buildPlan({ persons });
const profile = buildProfile({ tier: 'pro', persons });

function renderReasons(): ReturnType<typeof renderScreen> {
  const services = createFakeServices();
  services.api.setHandler(compareStoreCountsEndpoint, () => ({
    oneFewer: {
      storeIds: ['netto' as const],
      totalOre: plan.totalOre + 3100,
      totalChangeOre: 3100,
    },
    oneMore: null,
  }));
  return renderScreen(PlanReasonsScreen, {
    services,
    profile,
    params: { weekId: PLAN_WEEK_ID },
    seedStores: () => planWeeksResource.setData([createSamplePlanWeek(plan)]),
  });
}

test('PlanReasonsScreen shows what one store fewer would cost', async () => {
  await renderReasons();

  expect(await screen.findByText('+31 kr.')).toBeOnTheScreen();
});

test("PlanReasonsScreen lists a deal by the flyer's product name", async () => {
  await renderReasons();

  expect(await screen.findByText('Hakket oksekød 8-12%')).toBeOnTheScreen();
});

test("PlanReasonsScreen shows a person's energy against the target", async () => {
  await renderReasons();

  const [nutrition] = plan.personNutrition;
  expect(
    await screen.findByText(`${nutrition?.kcal} of ${nutrition?.kcalTarget} kcal`),
  ).toBeOnTheScreen();
});

test("the notice about a child's energy saves the suggested portion override", async () => {
  const { services } = await renderReasons();
  services.api.setHandler(saveHouseholdEndpoint, (household) => ({ ...profile, ...household }));

  await pressButton(/^Set Alma's portion to/);

  const [request] = services.api.getRequests(saveHouseholdEndpoint);
  expect(plan.notices).toContainEqual(
    expect.objectContaining({ suggestedPortionFactor: request?.persons[0]?.portionFactorOverride }),
  );
});
