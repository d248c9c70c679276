import { isDinnerPosition } from '../planner/week-structure';
import type { DishPosition, PlanDish, WeekPlan } from '../schemas/week-plan';

export function requirePlan(plan: WeekPlan | null): WeekPlan {
  if (!plan) throw new Error('plan is null');
  return plan;
}

export function getDish({ dishes }: WeekPlan, position: DishPosition): PlanDish {
  const dish = dishes.find((other) => other.position === position);
  if (!dish) throw new Error(`plan has no dish at position=${position}`);
  return dish;
}

export function listRecipeIds({ dishes }: WeekPlan): string[] {
  return dishes.map(({ recipeId }) => recipeId);
}

export function listDinnerIds({ dishes }: WeekPlan): string[] {
  return dishes
    .filter(({ position }) => isDinnerPosition(position))
    .map(({ recipeId }) => recipeId);
}
