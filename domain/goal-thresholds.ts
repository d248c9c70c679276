import { KCAL_PER_GRAM_CARB, KCAL_PER_GRAM_PROTEIN } from './nutrition';
import type { Nutrition } from './schemas/ingredient';

export const MAX_ADDED_SUGAR_G = 15;
export const NO_ADDED_SUGAR_MAX_G = 1;
export const MODERATE_DINNER_MAX_KCAL = 600;

const HIGH_PROTEIN_MIN_ENERGY_SHARE = 0.2;
const HIGH_FIBRE_MIN_G_PER_KCAL = 17 / 1000;
const LOW_CARB_MAX_ENERGY_SHARE = 0.3;
const HIGH_CARB_MIN_ENERGY_SHARE = 0.52;

export const RATIO_GOALS = ['highProtein', 'highFibre', 'lowCarb', 'highCarb'] as const;
export type RatioGoal = (typeof RATIO_GOALS)[number];

/**
 * Returns how many grams of the goal's nutrient `nutrition` has to spare; a negative margin misses
 * the goal. The margin is linear, so the margin of a week is the sum of its meals' margins.
 */
export function calculateGoalMargin(goal: RatioGoal, nutrition: Nutrition): number {
  const { kcal, protein, carb, fibre } = nutrition;
  switch (goal) {
    case 'highProtein':
      return protein - (kcal * HIGH_PROTEIN_MIN_ENERGY_SHARE) / KCAL_PER_GRAM_PROTEIN;
    case 'highFibre':
      return fibre - kcal * HIGH_FIBRE_MIN_G_PER_KCAL;
    case 'lowCarb':
      return (kcal * LOW_CARB_MAX_ENERGY_SHARE) / KCAL_PER_GRAM_CARB - carb;
    case 'highCarb':
      return carb - (kcal * HIGH_CARB_MIN_ENERGY_SHARE) / KCAL_PER_GRAM_CARB;
  }
}
