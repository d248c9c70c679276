import { z } from 'zod';
import { oreSchema } from './common';
import { STORE_IDS, storeIdSchema } from './store';

export const DEFAULT_STUDENT_BUDGET_ORE = 45_000;
export const MIN_WEEKLY_BUDGET_ORE = 10_000;
export const MAX_WEEKLY_BUDGET_ORE = 500_000;

const storeIdListSchema = z
  .array(storeIdSchema)
  .refine((storeIds) => new Set(storeIds).size === storeIds.length, {
    error: 'store ids must be unique',
  });

/** The household owner's settings that a plan is built from. */
export const planningSettingsSchema = z.object({
  postcode: z.string().regex(/^[1-9]\d{3}$/),
  storeIds: storeIdListSchema.min(1),
  /** The chains whose loyalty app the household has. */
  loyaltyStoreIds: storeIdListSchema,
  maxStoreCount: z.int().min(1).max(STORE_IDS.length),
  /** `sunday` is the Sunday before the planned week. */
  shoppingDay: z.enum(['sunday', 'monday']),
  weeklyBudgetOre: oreSchema.min(MIN_WEEKLY_BUDGET_ORE).max(MAX_WEEKLY_BUDGET_ORE),
  /** Student mode, which is open to every tier and needs no verification. */
  isStudent: z.boolean(),
});
export type PlanningSettings = z.infer<typeof planningSettingsSchema>;

/** The settings of an account that has not completed onboarding. */
export const INITIAL_PLANNING_SETTINGS: PlanningSettings = {
  postcode: '',
  storeIds: [],
  loyaltyStoreIds: [...STORE_IDS],
  maxStoreCount: 2,
  shoppingDay: 'sunday',
  weeklyBudgetOre: 90_000,
  isStudent: false,
};

/** Returns only the planning settings of `user`, or null until onboarding is complete. */
export function findPlanningSettings(user: PlanningSettings): PlanningSettings | null {
  return user.storeIds.length === 0 ? null : planningSettingsSchema.parse(user);
}
