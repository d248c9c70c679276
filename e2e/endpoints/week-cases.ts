import { randomUUID } from 'node:crypto';
import * as history from '@sparegryde/domain/api/history';
import * as plans from '@sparegryde/domain/api/plan';
import * as prep from '@sparegryde/domain/api/prep';
import * as alerts from '@sparegryde/domain/api/price-alerts';
import * as shopping from '@sparegryde/domain/api/shopping';
import { listPrepDishes } from '@sparegryde/domain/prep/prep-dishes';
import { createSession } from '@sparegryde/domain/prep/session';
import { NO_ADJUSTMENTS } from '@sparegryde/domain/schemas/week-plan';
import { loadNewestPlan } from '../support/plans';
import { createEmptyInput, defineCase, type EndpointCase } from './endpoint-case';
import type { HouseholdFixture } from './household-fixture';

function createWeekInput({ plan }: HouseholdFixture): { weekId: string } {
  return { weekId: plan.weekId };
}

async function createSwapInput({
  owner,
  plan,
}: HouseholdFixture): Promise<{ weekId: string; position: 'dinnerA'; recipeId: string }> {
  const target = { weekId: plan.weekId, position: 'dinnerA' } as const;
  const { alternatives } = await owner.call(plans.getSwapAlternativesEndpoint, target);
  return { ...target, recipeId: alternatives[0]?.recipeId ?? '' };
}

export const weekCases: EndpointCase[] = [
  defineCase(plans.getPlansEndpoint, 'signed-in', createEmptyInput),
  defineCase(plans.generatePlanEndpoint, 'owner', createWeekInput),
  defineCase(plans.getSwapAlternativesEndpoint, 'paid-owner', ({ plan }) => ({
    weekId: plan.weekId,
    position: 'dinnerA' as const,
  })),
  defineCase(plans.swapDishEndpoint, 'paid-owner', createSwapInput),
  defineCase(plans.undoPlanChangeEndpoint, 'paid-owner', async (fixture) => {
    await fixture.owner.call(plans.swapDishEndpoint, await createSwapInput(fixture));
    const { weekId, revision } = await loadNewestPlan(fixture.owner);
    return { weekId, revision };
  }),
  defineCase(plans.cheapestWeekEndpoint, 'paid-owner', createWeekInput),
  defineCase(plans.adjustWeekEndpoint, 'owner', ({ plan }) => ({
    weekId: plan.weekId,
    adjustments: { ...NO_ADJUSTMENTS, awayDays: [3] },
  })),
  defineCase(plans.compareStoreCountsEndpoint, 'paid', createWeekInput),
  defineCase(plans.setFeedbackEndpoint, 'signed-in', ({ plan }) => ({
    recipeId: plan.recipes[0]?.id ?? '',
    isLiked: true,
  })),
  defineCase(plans.getFeedbackEndpoint, 'signed-in', createEmptyInput),
  defineCase(plans.setCookedEndpoint, 'signed-in', async ({ owner }) => {
    const { weekId, recipes } = await loadNewestPlan(owner);
    return { weekId, recipeIds: recipes.slice(0, 1).map(({ id }) => id), isCooked: true };
  }),

  defineCase(shopping.changeShoppingListEndpoint, 'household', ({ backend, plan }) => ({
    householdId: plan.userId,
    weekId: plan.weekId,
    changes: [
      {
        id: randomUUID(),
        updatedAt: backend.services.clock.now(),
        edit: { kind: 'own-item' as const, key: randomUUID(), value: 'bleer' },
      },
    ],
  })),
  defineCase(shopping.pollShoppingListEndpoint, 'household', ({ plan }) => ({
    householdId: plan.userId,
    weekId: plan.weekId,
    revision: 0,
  })),

  defineCase(prep.savePrepSessionEndpoint, 'named-user', ({ plan }) => ({
    session: createSession({
      userId: plan.userId,
      householdId: plan.userId,
      weekPlanId: plan.id,
      weekId: plan.weekId,
      night: 1,
      dishes: listPrepDishes(plan, 1),
      timeline: [],
    }),
  })),
  defineCase(prep.getPrepSessionsEndpoint, 'paid', createWeekInput),

  defineCase(history.getStreakEndpoint, 'signed-in', createEmptyInput),
  defineCase(history.getHistoryEndpoint, 'paid', createEmptyInput),
  defineCase(history.getArchivedPlanEndpoint, 'paid', ({ archivedWeekId }) => ({
    weekId: archivedWeekId,
  })),

  defineCase(alerts.savePriceAlertEndpoint, 'paid', () => ({
    ingredientId: 'minced-beef',
    targetOre: null,
  })),
  defineCase(alerts.getPriceAlertsEndpoint, 'paid', createEmptyInput),
  defineCase(alerts.getAlertSuggestionsEndpoint, 'paid', createEmptyInput),
  defineCase(alerts.syncAlertNotificationsEndpoint, 'paid', () => ({
    installationId: 'phone',
    shownAlerts: [],
  })),
  defineCase(alerts.removePriceAlertEndpoint, 'paid', () => ({ ingredientId: 'minced-beef' })),
];
