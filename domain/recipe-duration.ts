import type { Recipe } from './schemas/recipe';

const ROUNDING_STEP_MIN = 5;

/**
 * Returns the elapsed time for one cook who starts the steps in order and works during waits,
 * rounded up to `ROUNDING_STEP_MIN`.
 */
export function calculateRecipeDurationMin({ steps }: Pick<Recipe, 'steps'>): number {
  const endMinByStepId = new Map<string, number>();
  let cookAvailableMin = 0;
  for (const { id, dependsOn, activeMin, passiveMin } of steps) {
    const dependencyEndMins = dependsOn.map((stepId) => endMinByStepId.get(stepId) ?? 0);
    cookAvailableMin = Math.max(cookAvailableMin, ...dependencyEndMins) + activeMin;
    endMinByStepId.set(id, cookAvailableMin + passiveMin);
  }
  return Math.ceil(Math.max(...endMinByStepId.values()) / ROUNDING_STEP_MIN) * ROUNDING_STEP_MIN;
}
