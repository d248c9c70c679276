import { z } from 'zod';
import { catalogIdSchema, entityIdSchema } from './common';
import { allergenSchema } from './ingredient';
import { mealTypeSchema } from './recipe';
import { storeIdSchema } from './store';

/** A requirement on the week as a whole. `energy` is the rule that a full plan feeds each person. */
export const weekGoalSchema = z.enum([
  'energy',
  'highProtein',
  'highFibre',
  'lowCarb',
  'highCarb',
  'moderateKcal',
  'fishTwice',
]);
export type WeekGoal = z.infer<typeof weekGoalSchema>;

/** A household setting that rules recipes out, and that the user can loosen. */
export const restrictionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('goal'), goal: z.enum(['vegetarian', 'noAddedSugar', 'fishTwice']) }),
  z.object({ kind: z.literal('allergen'), allergen: allergenSchema }),
  z.object({ kind: z.literal('ingredient'), ingredientId: catalogIdSchema }),
  z.object({ kind: z.literal('hidden-dishes') }),
]);
export type Restriction = z.infer<typeof restrictionSchema>;

export const planNoticeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('goal-missed'),
    goal: weekGoalSchema,
    personIds: z.array(entityIdSchema),
  }),
  /** The household has both `lowCarb` and `highCarb`, so neither applies. */
  z.object({ kind: z.literal('carb-goals-cancelled') }),
  /** An exclusion rules out fish, so `fishTwice` does not apply. */
  z.object({ kind: z.literal('fish-twice-ruled-out') }),
  /** These selected stores had no flyer when the plan was made. */
  z.object({ kind: z.literal('stores-missing'), storeIds: z.array(storeIdSchema) }),
  /** No recipe of this meal type fits the exclusions, so the plan leaves the meal out. */
  z.object({ kind: z.literal('meal-omitted'), meal: mealTypeSchema }),
  z.object({
    kind: z.literal('child-energy-shortfall'),
    personId: entityIdSchema,
    /** The energy of a whole day of the child's portions. */
    portionKcal: z.number(),
    kcalTarget: z.number(),
    /** The `portionFactorOverride` that reaches `kcalTarget`. */
    suggestedPortionFactor: z.number(),
  }),
]);
export type PlanNotice = z.infer<typeof planNoticeSchema>;
