import {
  getFeedbackEndpoint,
  getPlansEndpoint,
  setFeedbackEndpoint,
  type PlanWeek,
} from '@sparegryde/domain/api/plan';
import { getRecipe } from '@sparegryde/domain/pricing/needs';
import { SKIP_COUNT_TO_HIDE, type NamedDishFeedback } from '@sparegryde/domain/schemas/feedback';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { createSamplePlan, type SampleOptions } from '@sparegryde/domain/testing/sample-plan';
import { SAMPLE_RECIPES } from '@sparegryde/domain/testing/sample-recipes';
import { screen, within } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from './fake-services';

/** The week of the test clock. */
export const PLAN_WEEK_ID = '2027-W02';
const HIDDEN_UNTIL_MS = Date.parse('2027-03-08T09:00:00Z');

export function buildPlan(options: SampleOptions = {}): WeekPlan {
  return createSamplePlan({ weekId: PLAN_WEEK_ID, ...options });
}

export function buildFeedback(
  recipeId: string,
  { isLiked = false, skipCount = 0 }: Partial<NamedDishFeedback>,
): NamedDishFeedback {
  const hiddenUntil = skipCount === SKIP_COUNT_TO_HIDE ? HIDDEN_UNTIL_MS : null;
  return {
    recipeId,
    name: getRecipe(SAMPLE_RECIPES, recipeId).name,
    isLiked,
    skipCount,
    hiddenUntil,
  };
}

/** Returns services whose API serves `weeks`, and stores feedback in memory. */
export function createPlanServices(
  weeks: PlanWeek[],
  initialFeedback: NamedDishFeedback[] = [],
): FakeServices {
  const services = createFakeServices();
  const feedbackByRecipeId = new Map(initialFeedback.map((entry) => [entry.recipeId, entry]));
  const listFeedback = (): NamedDishFeedback[] => [...feedbackByRecipeId.values()];

  services.api.setHandler(getPlansEndpoint, () => ({ weeks, feedback: listFeedback() }));
  services.api.setHandler(getFeedbackEndpoint, () => ({ feedback: listFeedback() }));
  services.api.setHandler(setFeedbackEndpoint, ({ recipeId, ...changes }) => {
    feedbackByRecipeId.set(
      recipeId,
      buildFeedback(recipeId, { ...feedbackByRecipeId.get(recipeId), ...changes }),
    );
    return { feedback: listFeedback() };
  });
  return services;
}

/** Waits for the plan, and returns queries for one of its days. */
export async function findDay(day: number): Promise<ReturnType<typeof within>> {
  return within(await screen.findByTestId(`day-${day}`));
}
