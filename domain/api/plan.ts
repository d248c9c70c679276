import { z } from 'zod';
import { catalogIdSchema, localizedTextSchema, oreSchema, weekIdSchema } from '../schemas/common';
import { namedDishFeedbackSchema, SKIP_COUNT_TO_HIDE } from '../schemas/feedback';
import { restrictionSchema, weekGoalSchema } from '../schemas/plan-notice';
import { storeIdSchema } from '../schemas/store';
import {
  DISH_POSITIONS,
  dishPositionSchema,
  planStatusSchema,
  weekAdjustmentsSchema,
  weekPlanSchema,
} from '../schemas/week-plan';
import { defineEndpoint } from './endpoint';

// Every endpoint that can run the planner is on one of the planner's own functions, so that its CPU
// time never delays a request to `handleApiRequest`.

/** One week as the caller may see it. */
export const planWeekSchema = z.object({
  weekId: weekIdSchema,
  status: planStatusSchema,
  /** `plan` is null unless this is `planned`. */
  state: z.enum(['planned', 'no-offers', 'no-feasible-plan']),
  plan: weekPlanSchema.nullable(),
  /** For `no-feasible-plan`: the restrictions to loosen, the most effective first. */
  blockingRestrictions: z.array(restrictionSchema),
  /** The caller's own marks. */
  cookedRecipeIds: z.array(catalogIdSchema),
  /** True when the household or its settings have changed since the plan was made. */
  isOutdated: z.boolean(),
  /** True when the plan was made after Monday and the owner has not chosen a start day. */
  shouldAskStartDay: z.boolean(),
});
export type PlanWeek = z.infer<typeof planWeekSchema>;

const weekRequestSchema = z.strictObject({ weekId: weekIdSchema });
const weekResponseSchema = z.object({ week: planWeekSchema });
const feedbackResponseSchema = z.object({ feedback: z.array(namedDishFeedbackSchema) });

const plansResponseSchema = z.object({
  /** The current week and, on Sunday, the next. A user who is new on Sunday gets only the next. */
  weeks: z.array(planWeekSchema).min(1),
});
export type PlansResponse = z.infer<typeof plansResponseSchema>;

/** Returns the visible weeks, and first makes any plan that is missing for the caller's tier. */
export const getPlansEndpoint = defineEndpoint({
  functionName: 'generatePlan',
  method: 'GET',
  path: '/plans',
  access: 'user',
  requestSchema: z.strictObject({}),
  responseSchema: plansResponseSchema,
});

/** Makes or regenerates a plan. `isChanged` is false when the inputs gave the stored plan again. */
export const generatePlanEndpoint = defineEndpoint({
  functionName: 'generatePlan',
  method: 'POST',
  path: '/',
  access: 'user',
  isOwnerOnly: true,
  requestSchema: weekRequestSchema.extend({
    /** Asks for dishes other than this revision's. Has no effect once the plan has changed. */
    rejectedRevision: z.int().positive().optional(),
  }),
  responseSchema: weekResponseSchema.extend({ isChanged: z.boolean() }),
});

const swapAlternativeSchema = z.object({
  recipeId: catalogIdSchema,
  name: localizedTextSchema,
  isFromFreezer: z.boolean(),
  /** The change to what is left to pay for the week; negative when the week gets cheaper. */
  totalChangeOre: z.int(),
  pricePerPortionOre: oreSchema,
  kcalPerPortion: z.number(),
  /** The number of the dish's ingredients that are bought on offer. */
  dealCount: z.int().nonnegative(),
  isLiked: z.boolean(),
  /** The goals that the week meets now and would miss after the swap. */
  missedGoals: z.array(weekGoalSchema),
});
export type SwapAlternative = z.infer<typeof swapAlternativeSchema>;

export const getSwapAlternativesEndpoint = defineEndpoint({
  functionName: 'swapDish',
  method: 'GET',
  path: '/alternatives',
  access: 'paid',
  isOwnerOnly: true,
  requestSchema: weekRequestSchema.extend({ position: dishPositionSchema }),
  responseSchema: z.object({
    alternatives: z.array(swapAlternativeSchema),
    /** True when `fishTwice` limits the alternatives to fish dishes. */
    isFishRequired: z.boolean(),
    /** Frozen dishes with too few portions left for this position. */
    insufficientStock: z.array(z.object({ name: localizedTextSchema, portions: z.number() })),
  }),
});

/** Fails with `conflict` when the recipe is not a valid alternative for the stored plan. */
export const swapDishEndpoint = defineEndpoint({
  functionName: 'swapDish',
  method: 'POST',
  path: '/',
  access: 'paid',
  isOwnerOnly: true,
  requestSchema: weekRequestSchema.extend({
    position: dishPositionSchema,
    recipeId: catalogIdSchema,
    isFromFreezer: z.boolean().default(false),
  }),
  responseSchema: weekResponseSchema,
});

/** `savedOre` is 0, and the plan is kept, when no cheaper plan fits the goals. */
export const cheapestWeekEndpoint = defineEndpoint({
  functionName: 'cheapestWeek',
  method: 'POST',
  path: '/',
  access: 'paid',
  isOwnerOnly: true,
  requestSchema: weekRequestSchema,
  responseSchema: weekResponseSchema.extend({ savedOre: oreSchema }),
});

/** Reverts the swap or cheapest week that produced `revision`. */
export const undoPlanChangeEndpoint = defineEndpoint({
  functionName: 'swapDish',
  method: 'POST',
  path: '/undo',
  access: 'paid',
  isOwnerOnly: true,
  requestSchema: weekRequestSchema.extend({ revision: z.int().positive() }),
  responseSchema: weekResponseSchema,
});

/** Replaces the week's adjustments. The dishes stay, and the amounts follow. */
export const adjustWeekEndpoint = defineEndpoint({
  functionName: 'swapDish',
  method: 'PUT',
  path: '/adjustments',
  access: 'user',
  isOwnerOnly: true,
  requestSchema: weekRequestSchema.extend({ adjustments: weekAdjustmentsSchema.strict() }),
  responseSchema: weekResponseSchema,
});

const storeCountOptionSchema = z.object({
  storeIds: z.array(storeIdSchema),
  totalOre: oreSchema,
  totalChangeOre: z.int(),
});
const storeComparisonSchema = z.object({
  /** Null when the plan has one store. */
  oneFewer: storeCountOptionSchema.nullable(),
  /** Null when no further selected store has a flyer. */
  oneMore: storeCountOptionSchema.nullable(),
});
export type StoreComparison = z.infer<typeof storeComparisonSchema>;

/** Prices the plan's dishes in the best set of one more and one fewer of the selected stores. */
export const compareStoreCountsEndpoint = defineEndpoint({
  functionName: 'cheapestWeek',
  method: 'GET',
  path: '/store-comparison',
  access: 'paid',
  requestSchema: weekRequestSchema,
  responseSchema: storeComparisonSchema,
});

/** Lists the caller's liked, skipped and hidden dishes. */
export const getFeedbackEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/feedback',
  access: 'user',
  requestSchema: z.strictObject({}),
  responseSchema: feedbackResponseSchema,
});

/** Sets absolute values, so a repeated request counts once. An omitted field keeps its value. */
export const setFeedbackEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'PUT',
  path: '/feedback',
  access: 'user',
  requestSchema: z.strictObject({
    recipeId: catalogIdSchema,
    isLiked: z.boolean().optional(),
    skipCount: z.int().min(0).max(SKIP_COUNT_TO_HIDE).optional(),
  }),
  responseSchema: feedbackResponseSchema,
});

export const setCookedEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'PUT',
  path: '/cooked',
  access: 'user',
  requestSchema: weekRequestSchema.extend({
    recipeIds: z.array(catalogIdSchema).min(1).max(DISH_POSITIONS.length),
    isCooked: z.boolean(),
  }),
  responseSchema: z.object({ cookedRecipeIds: z.array(catalogIdSchema) }),
});
